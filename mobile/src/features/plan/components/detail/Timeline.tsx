import type { Leg, Place } from '@halto/contract';
import { Fragment, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BEYOND, DOTTED, DottedLine, type Track } from '../../../../components/common';
import { Card } from '../../../../components/ui';
import { spacing, type Theme } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { colorOfLine } from '../../../../utils';
import type { FlagContext } from '../../utils/flags';
import { timelineOf, type TimelineEntry } from '../../utils/timeline';
import { ChangeRow } from './ChangeRow';
import { RideRows, type RideActions } from './RideRows';
import { StreetRows } from './StreetRows';
import { WaypointRow } from './WaypointRow';

const FIRST_SCREENFUL = 11;

function trackOf(entry: TimelineEntry | undefined, theme: Theme): Track {
  if (!entry) return BEYOND;
  return entry.kind === 'ride' ? colorOfLine(entry.leg, theme) : DOTTED;
}

export interface TimelineActions extends RideActions {
  onOpenStop: (stop: Place) => void;
  onOpenFallback: (journeyId: string) => void;
}

interface TimelineProps extends TimelineActions {
  legs: Leg[];
  context: FlagContext;
}

export function Timeline({
  legs,
  context,
  onOpenStop,
  onOpenFallback,
  ...actions
}: TimelineProps): ReactElement {
  const theme = useTheme();
  const entries = timelineOf(legs);
  const drawn = entries.slice(
    0,
    useDeferredValue(entries.length, Math.min(entries.length, FIRST_SCREENFUL)),
  );

  function draw(entry: TimelineEntry, index: number): ReactElement {
    switch (entry.kind) {
      case 'waypoint':
        return (
          <WaypointRow
            waypoint={entry}
            above={trackOf(entries[index - 1], theme)}
            below={trackOf(entries[index + 1], theme)}
            onOpenStop={onOpenStop}
          />
        );
      case 'street':
        return <StreetRows leg={entry.leg} needsStepFree={context.needs.stepFree} />;
      case 'ride':
        return <RideRows ride={entry.leg} context={context} {...actions} />;
      case 'change':
        return <ChangeRow ride={entry.leg} change={entry.change} onOpenFallback={onOpenFallback} />;
    }
  }

  return (
    <Card style={styles.card}>
      <View>
        <DottedLine />
        {drawn.map((entry, index) => (
          <Fragment key={index}>{draw(entry, index)}</Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.s } });
