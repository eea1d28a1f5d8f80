import type { Leg, Place } from '@halto/contract';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/ui';
import { spacing } from '../../../../theme/tokens';
import { colorOfLine } from '../../../../utils';
import type { Needs } from '../../utils/flags';
import { timelineOf, type TimelineEntry } from '../../utils/timeline';
import { ChangeRow } from './ChangeRow';
import { RideRows } from './RideRows';
import { StreetRows } from './StreetRows';
import { DOTTED, type Track } from './TimelineRow';
import { WaypointRow } from './WaypointRow';

function trackOf(entry: TimelineEntry | undefined): Track {
  if (!entry) return null;
  return entry.kind === 'ride' ? colorOfLine(entry.leg) : DOTTED;
}

interface TimelineProps {
  legs: Leg[];
  needs: Needs;
  onOpenStop: (stop: Place) => void;
  onBookTaxiBus?: (ride: Leg) => void;
}

export function Timeline({ legs, needs, onOpenStop, onBookTaxiBus }: TimelineProps): ReactElement {
  const entries = timelineOf(legs);

  function draw(entry: TimelineEntry, index: number): ReactElement {
    switch (entry.kind) {
      case 'waypoint':
        return (
          <WaypointRow
            waypoint={entry}
            above={trackOf(entries[index - 1])}
            below={trackOf(entries[index + 1])}
            onOpenStop={onOpenStop}
          />
        );
      case 'street':
        return <StreetRows leg={entry.leg} needsStepFree={needs.stepFree} />;
      case 'ride':
        return <RideRows ride={entry.leg} needs={needs} onBook={onBookTaxiBus} />;
      case 'change':
        return <ChangeRow change={entry.change} />;
    }
  }

  return (
    <Card style={styles.card}>
      {entries.map((entry, index) => (
        <Fragment key={index}>{draw(entry, index)}</Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.s } });
