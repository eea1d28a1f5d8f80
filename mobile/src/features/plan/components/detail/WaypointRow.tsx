import { isRide, t, type Place } from '@halto/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  BEYOND,
  describeTime,
  LiveTime,
  PlatformBadge,
  TimelineStop,
  type Track,
} from '../../../../components/common';
import { Row, TappableSummary, Text } from '../../../../components/ui';
import { useTheme } from '../../../../theme/useTheme';
import {
  aloud,
  cancellationLabel,
  colorOfLine,
  formatPlatform,
  placeName,
} from '../../../../utils';
import type { Waypoint } from '../../utils/timeline';

interface WaypointRowProps {
  waypoint: Waypoint;
  above: Track;
  below: Track;
  onOpenStop: (stop: Place) => void;
}

export function WaypointRow({
  waypoint,
  above,
  below,
  onOpenStop,
}: WaypointRowProps): ReactElement {
  const theme = useTheme();
  const { leg, isLeft, event, place, planned, live, platform, formerPlatform } = waypoint;
  const endColor = below === BEYOND ? theme.colors.primary : theme.colors.text;
  const color = isRide(leg) ? colorOfLine(leg, theme) : endColor;

  const sentence = aloud(() => [
    leg.cancelled && cancellationLabel(leg),
    t(isLeft ? 'plan.detail.leave' : 'plan.detail.reach', {
      place: placeName(place),
      time: describeTime(waypoint),
    }),
    platform && formatPlatform(platform, formerPlatform, leg.vehicle),
  ]);

  const tap = {
    accessibilityHint: t('journey.showsDepartures'),
    onPress: () => onOpenStop(place),
    style: styles.stop,
  };

  return (
    <TappableSummary tap={place.kind === 'stop' ? tap : undefined} sentence={sentence}>
      <TimelineStop
        above={above}
        below={below}
        color={color}
        time={
          <LiveTime stacked planned={planned} live={live} event={event} cancelled={leg.cancelled} />
        }
      >
        <Row spread wrap gap="xs" style={styles.place}>
          <Text variant="strong" style={styles.name}>
            {placeName(place)}
          </Text>
          <PlatformBadge platform={platform} former={formerPlatform} vehicle={leg.vehicle} />
        </Row>
      </TimelineStop>
    </TappableSummary>
  );
}

const styles = StyleSheet.create({
  // Reaches into the rows around it, to be large enough for a thumb without stretching the chain.
  stop: { zIndex: 1, marginVertical: -7, paddingVertical: 7 },
  place: { marginVertical: -2 },
  name: { flexShrink: 1, paddingVertical: 2 },
});
