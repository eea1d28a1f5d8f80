import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../../../../components/common';
import { Button, Text } from '../../../../components/ui';
import { spacing } from '../../../../theme/tokens';
import { formatDay } from '../../../../utils';
import type { Direction, FoundJourneys, MoreJourneys } from '../../hooks/useJourneySearch';
import { JourneyCard, type JourneyCardProps } from './JourneyCard';

const BUTTONS = {
  earlier: { label: 'Earlier', icon: ChevronUp },
  later: { label: 'Later', icon: ChevronDown },
};

function MoreButton({
  direction,
  more,
}: {
  direction: Direction;
  more: MoreJourneys | null;
}): ReactElement | null {
  if (!more) return null;
  if (more.error) return <ErrorBanner error={more.error} onRetry={more.load} />;

  return (
    <Button
      {...BUTTONS[direction]}
      variant="link"
      busy={more.loading}
      onPress={more.load}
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
  const days = [at, ...found.journeys.map(journey => journey.departAt)].map(formatDay);

  return (
    <View style={styles.list}>
      <MoreButton direction="earlier" more={found.earlier} />
      {found.journeys.length === 0 && empty}
      {found.journeys.map((journey, index) => (
        <Fragment key={journey.id}>
          {days[index + 1] !== days[index] && (
            <Text variant="section" role="heading" style={styles.day}>
              {days[index + 1]}
            </Text>
          )}
          <JourneyCard journey={journey} {...card} />
        </Fragment>
      ))}
      <MoreButton direction="later" more={found.later} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.s },
  day: { marginTop: spacing.s },
  earlier: { marginTop: -10, marginBottom: -6 },
  later: { marginTop: -6 },
});
