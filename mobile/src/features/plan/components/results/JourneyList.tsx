import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../../../../components/common';
import { Button, Text } from '../../../../components/ui';
import { spacing } from '../../../../theme/tokens';
import { formatDay } from '../../../../utils';
import type { Direction } from '../../hooks/useJourneyPages';
import type { FoundJourneys } from '../../hooks/useJourneySearch';
import { JourneyCard, type JourneyCardProps } from './JourneyCard';

const FIRST_SCREENFUL = 4;

const BUTTONS = {
  earlier: { label: 'Earlier', icon: ChevronUp },
  later: { label: 'Later', icon: ChevronDown },
};

function More({
  direction,
  found,
}: {
  direction: Direction;
  found: FoundJourneys;
}): ReactElement | null {
  const end = found[direction];
  if ('reason' in end) {
    return end.reason && found.journeys.length > 0 ? (
      <Text variant="caption" centred>
        {end.reason}
      </Text>
    ) : null;
  }
  if (end.error && !end.loading) return <ErrorBanner error={end.error} onRetry={end.load} />;

  return (
    <Button
      {...BUTTONS[direction]}
      variant="link"
      busy={end.loading}
      onPress={end.load}
      style={styles[direction]}
    />
  );
}

interface JourneyListProps extends Omit<JourneyCardProps, 'journey'> {
  found: FoundJourneys;
  /** The time that was asked for. Journeys on any other day stand under a heading. */
  at: string;
  empty: ReactNode;
}

export function JourneyList({ found, at, empty, ...card }: JourneyListProps): ReactElement {
  // The cards below the fold follow a moment after those that the rider can see.
  const drawn = found.journeys.slice(0, useDeferredValue(Infinity, FIRST_SCREENFUL));
  const days = [at, ...drawn.map(journey => journey.departAt)].map(formatDay);

  return (
    <View style={styles.list}>
      <More direction="earlier" found={found} />
      {found.journeys.length === 0 && empty}
      {drawn.map((journey, index) => (
        <Fragment key={journey.id}>
          {days[index + 1] !== days[index] && (
            <Text variant="section" role="heading" style={styles.day}>
              {days[index + 1]}
            </Text>
          )}
          <JourneyCard journey={journey} {...card} />
        </Fragment>
      ))}
      {drawn.length === found.journeys.length && <More direction="later" found={found} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.s },
  day: { marginTop: spacing.s },
  earlier: { marginTop: -10, marginBottom: -6 },
  later: { marginTop: -6 },
});
