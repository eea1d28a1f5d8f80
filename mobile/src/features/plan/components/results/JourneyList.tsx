import { t } from '@halto/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ErrorBanner } from '../../../../components/common';
import { Button, OptionalText, Row, Text } from '../../../../components/ui';
import type { PlanTime } from '../../../../store';
import { spacing } from '../../../../theme/tokens';
import { themedStyles } from '../../../../theme/useTheme';
import type { Direction } from '../../hooks/useJourneyPages';
import type { FoundJourneys } from '../../hooks/useJourneySearch';
import { headingsOf, type ResultHeading } from '../../utils/resultHeadings';
import type { CardContext } from './JourneyCard';
import { ResultCard } from './ResultCard';

const FIRST_SCREENFUL = 3;

function More({
  direction,
  found,
}: {
  direction: Direction;
  found: FoundJourneys;
}): ReactElement | null {
  const styles = useStyles();
  const end = found[direction];
  if ('reason' in end) {
    return end.reason && end.reason !== found.emptyReason?.message ? (
      <Text variant="caption" centred>
        {end.reason}
      </Text>
    ) : null;
  }
  if (end.error && !end.loading) return <ErrorBanner error={end.error} onRetry={end.load} />;

  return (
    <Button
      label={t(`plan.results.more.${direction}`)}
      icon={direction === 'earlier' ? ChevronUp : ChevronDown}
      variant="link"
      busy={end.loading}
      onPress={end.load}
      style={styles.more}
    />
  );
}

function Heading({ day, gap }: ResultHeading): ReactElement {
  const styles = useStyles();

  return (
    <Row spread wrap gap="xxs" style={styles.heading}>
      <Text variant="strong" role="heading">
        {day}
      </Text>
      <OptionalText variant="caption">{gap}</OptionalText>
    </Row>
  );
}

interface JourneyListProps extends CardContext {
  /** Undefined until the search is answered. */
  found: FoundJourneys | undefined;
  time: PlanTime;
  /** What scrolls above the cards, and below them. */
  header: ReactNode;
  footer: ReactNode;
}

/** It scrolls by itself, since only a scroll view's own children can stick to its top. */
export function JourneyList({
  found,
  time,
  now,
  header,
  footer,
  ...card
}: JourneyListProps): ReactElement {
  const styles = useStyles();
  const journeys = found?.journeys ?? [];
  // The cards below the fold follow a moment after those that the rider can see.
  const drawn = journeys.slice(
    0,
    useDeferredValue(found ? Infinity : FIRST_SCREENFUL, FIRST_SCREENFUL),
  );
  const headings = headingsOf(drawn, now, time.arriveBy || time.lastTonight ? undefined : time.at);

  const rows = drawn.flatMap((journey, index) => {
    const heading = headings[index];
    const row = (
      <View key={journey.id} style={styles.block}>
        <ResultCard journey={journey} arriveBy={time.arriveBy} {...card} />
      </View>
    );
    return heading ? [<Heading key={`above ${journey.id}`} {...heading} />, row] : row;
  });

  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={styles.list}
      // The header is child 0.
      stickyHeaderIndices={rows.flatMap((row, index) => (row.type === Heading ? index + 1 : []))}
    >
      <View style={styles.block}>
        {header}
        {found && <More direction="earlier" found={found} />}
      </View>
      {rows}
      {found && drawn.length === journeys.length && (
        <View style={styles.block}>
          {footer}
          {!found.soonest && <More direction="later" found={found} />}
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { paddingTop: spacing.s, paddingBottom: spacing.l },
  block: { gap: spacing.s, paddingHorizontal: spacing.l, paddingBottom: spacing.s },
  heading: {
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    backgroundColor: colors.page,
  },
  more: { marginVertical: -6 },
}));
