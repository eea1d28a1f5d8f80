import { decodePath, t, type CarBooking, type Leg } from '@halto/contract';
import Flag from 'lucide-react-native/icons/flag';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useMemo, type ReactElement } from 'react';
import { MapPreview, QueryState } from '../../../components/common';
import { EmptyState, List, ListRow, Screen, Text } from '../../../components/ui';
import { useTheme } from '../../../theme/useTheme';
import { describeStep, dotted, formatDistance } from '../../../utils';
import { ReturnBanner } from '../components/booking/ReturnBanner';
import type { WayBack } from '../hooks/useWayBack';

interface WayBackScreenViewProps {
  booking: CarBooking;
  way: WayBack;
  onChooseStart: () => void;
  onExtend: (minutes: number) => void;
}

function DriveMap({
  booking: { station },
  way,
  path,
}: WayBackScreenViewProps & { path: string }): ReactElement {
  const { tones } = useTheme();
  const camera = useMemo(() => ({ fit: decodePath(path) }), [path]);

  return (
    <MapPreview
      height={240}
      camera={camera}
      position={way.from}
      lines={[{ id: 'drive', points: camera.fit, color: tones.car.text, dotted: false }]}
      pins={[{ ...station, kind: 'carshare', label: station.name, selected: true }]}
      accessibilityLabel={t('sharing.wayBack.map', { station: station.name })}
    />
  );
}

function Directions({
  booking,
  drive,
  onExtend,
}: WayBackScreenViewProps & { drive: Leg }): ReactElement {
  const { name, address } = booking.station;

  return (
    <>
      <ReturnBanner booking={booking} drive={drive} onExtend={onExtend} />
      <List>
        {drive.steps?.map((step, index) => (
          <ListRow
            key={index}
            title={describeStep(step)}
            trailing={formatDistance(step.distanceMetres)}
          />
        ))}
        <ListRow
          icon={Flag}
          title={t('sharing.wayBack.park', { station: name })}
          subtitle={address}
        />
      </List>
      <Text variant="caption">
        {drive.estimated ? t('sharing.wayBack.guessed') : t('sharing.wayBack.noTraffic')}
      </Text>
    </>
  );
}

function Body(props: WayBackScreenViewProps): ReactElement {
  const { booking, way, onChooseStart } = props;

  if (!way.from)
    return (
      <EmptyState
        icon={LocateOff}
        title={t('sharing.wayBack.noPosition')}
        message={t('sharing.wayBack.noPositionText')}
        action={{ label: t('sharing.wayBack.chooseStart'), onPress: onChooseStart }}
      />
    );
  if (way.atStation)
    return (
      <EmptyState
        icon={Flag}
        tone="good"
        title={t('sharing.wayBack.arrived', { station: booking.station.name })}
        message={t('sharing.wayBack.arrivedText')}
      />
    );

  return (
    <QueryState query={way.drive} asOf={null}>
      {drive => <Directions {...props} drive={drive} />}
    </QueryState>
  );
}

export function WayBackScreenView(props: WayBackScreenViewProps): ReactElement {
  const { name, address } = props.booking.station;
  const path = props.way.drive.data?.path;

  return (
    <Screen
      title={t('sharing.wayBack.title')}
      subtitle={dotted(name, address)}
      hero={path ? <DriveMap {...props} path={path} /> : null}
    >
      <Body {...props} />
    </Screen>
  );
}
