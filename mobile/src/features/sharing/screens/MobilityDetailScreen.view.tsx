import {
  metresBetween,
  t,
  type MobilityStation,
  type NearbyStation,
  type Point,
  type RentalTimes,
} from '@halto/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Route from 'lucide-react-native/icons/route';
import { useMemo, type ReactElement } from 'react';
import type { Remote } from '../../../api';
import { MapPreview, QueryState } from '../../../components/common';
import { Button, IconButton, Row, Screen, Text } from '../../../components/ui';
import { useOpenPage } from '../../../hooks';
import { dotted, formatDistance } from '../../../utils';
import { AvailabilityLine, StationFacts } from '../components/choice/Availability';
import { CarChooser } from '../components/choice/CarChooser';
import type { CarChoice } from '../hooks/useCarChoice';
import { describeTimes } from '../utils/carWords';
import { styles } from './MobilityDetailScreen.styles';

interface MobilityDetailScreenViewProps {
  station: Remote<MobilityStation>;
  /** Its state shows at a bookable station for as long as `choice` is null. */
  operator: Remote<unknown>;
  choice: CarChoice | null;
  position: Point | null;
  offersLink: boolean;
  booking: boolean;
  onTimes: (times: RentalTimes) => void;
  onOpenStation: (station: NearbyStation) => void;
  onPlanJourney: (station: MobilityStation) => void;
  onBook: () => void;
  onLink: () => void;
}

function StationMap(props: { station: MobilityStation; position: Point | null }): ReactElement {
  const { id, kind, name, lat, lon } = props.station;
  const camera = useMemo(() => ({ centre: { lat, lon }, spanMetres: 300 }), [lat, lon]);

  return (
    <MapPreview
      height={props.station.bookable ? 100 : 220}
      camera={camera}
      position={props.position}
      pins={[{ id, kind, lat, lon, label: name, selected: true }]}
      accessibilityLabel={t('sharing.station.map', { station: name })}
    />
  );
}

function BookingFooter(props: MobilityDetailScreenViewProps): ReactElement {
  const { choice, operator, offersLink, booking, onBook, onLink } = props;
  // Cars that are still those of the former times must not be booked.
  const { fetching, error } = choice?.offers ?? operator;

  return (
    <>
      {choice?.selected && (
        <Text variant="caption" color="text" centred numberOfLines={2}>
          {dotted(choice.selected.car.name, describeTimes(choice.times))}
        </Text>
      )}
      <Row wrap>
        {offersLink && (
          <Button
            label={t('sharing.station.link')}
            variant="secondary"
            onPress={onLink}
            style={styles.action}
          />
        )}
        <Button
          label={t('sharing.station.book')}
          busy={booking || (fetching && !error)}
          onPress={onBook}
          style={styles.action}
        />
      </Row>
    </>
  );
}

function Body(props: MobilityDetailScreenViewProps): ReactElement {
  const { station, operator, choice, onTimes, onOpenStation } = props;

  if (!station.data?.bookable) {
    return (
      <QueryState query={station} asOf={null}>
        {found => <StationFacts station={found} />}
      </QueryState>
    );
  }

  return (
    <>
      <AvailabilityLine station={station.data} />
      {choice ? (
        <CarChooser choice={choice} onTimes={onTimes} onOpenStation={onOpenStation} />
      ) : (
        <QueryState query={operator} asOf={null} />
      )}
    </>
  );
}

export function MobilityDetailScreenView(props: MobilityDetailScreenViewProps): ReactElement {
  const { position, onPlanJourney } = props;
  const openPage = useOpenPage();
  const station = props.station.data;
  const offerUrl = station?.offerUrl;
  const distance = station && position && formatDistance(metresBetween(position, station));

  const offerButton = offerUrl ? (
    <Button
      label={t('sharing.station.openOffer')}
      icon={ExternalLink}
      onPress={() => openPage(offerUrl)}
    />
  ) : null;

  return (
    <Screen
      title={station?.name ?? t('sharing.label.station')}
      subtitle={dotted(station?.operator, station?.address, distance)}
      actions={
        station && (
          <IconButton
            icon={Route}
            label={t('sharing.station.wayThere')}
            onPress={() => onPlanJourney(station)}
          />
        )
      }
      hero={station && <StationMap station={station} position={position} />}
      footer={station?.bookable ? <BookingFooter {...props} /> : offerButton}
    >
      <Body {...props} />
    </Screen>
  );
}
