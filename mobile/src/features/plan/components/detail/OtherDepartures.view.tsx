import { changesOf, isRide, t, type Journey, type Leg } from '@halto/contract';
import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Remote } from '../../../../api';
import { describeTime, LineBadge, LiveTime, QueryState } from '../../../../components/common';
import { Card, Divider, OptionalText, Summary, Text, Touchable } from '../../../../components/ui';
import { useNow } from '../../../../hooks';
import { radii, sizes, spacing } from '../../../../theme/tokens';
import { themedStyles } from '../../../../theme/useTheme';
import {
  aloud,
  cancellationLabel,
  describeCancellation,
  formatLine,
  riskOf,
} from '../../../../utils';
import { departureOf, ridesBefore } from '../../../../whereabouts';
import { describeArrival, describeCost, describeGain } from '../../utils/wayWords';

const ROOM_FOR_ICONS = 360;

/** A journey, and its ride between the two stops. */
type Choice = [Journey, Leg];

function flawOf([{ legs }, ride]: Choice): string | null {
  if (ride.cancelled) return cancellationLabel(ride);

  const cancelled = legs.find(leg => leg.cancelled);
  if (cancelled) return describeCancellation(cancelled);
  return changesOf(legs).some(change => riskOf(change) === 'lost')
    ? t('plan.others.missesChange')
    : null;
}

interface ChoiceRowProps {
  choice: Choice;
  present: Choice;
  onSwap: (other: Journey) => void;
}

function ChoiceRow({ choice, present, onSwap }: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const now = useNow(60_000);
  const [journey, ride] = choice;
  const isPresent = choice === present;
  const time = { planned: ride.plannedDep, live: ride.liveDep, event: 'departure' } as const;

  const flaw = flawOf(choice);
  const outcome = flaw ?? describeArrival(journey, present[0], now);
  const describeEffect = (): string | false =>
    !flaw &&
    !isPresent &&
    (describeGain(choice, present) ?? describeCost(journey, present[0].arriveAt));
  const cost = describeEffect();

  return (
    <Touchable
      role="radio"
      aria-checked={isPresent}
      onPress={isPresent ? undefined : () => onSwap(journey)}
      style={isPresent && styles.present}
    >
      <Summary
        sentence={aloud(() => [describeTime(time), formatLine(ride), outcome, describeEffect()])}
        style={styles.row}
      >
        <LiveTime {...time} stacked cancelled={ride.cancelled} />
        <LineBadge ride={ride} hideIcon={width < ROOM_FOR_ICONS} />
        <View style={styles.outcome}>
          <Text variant="caption" color={flaw ? 'danger' : 'text'} style={styles.words}>
            {outcome}
          </Text>
          <OptionalText variant="caption" style={styles.words}>
            {cost}
          </OptionalText>
        </View>
      </Summary>
    </Touchable>
  );
}

interface OtherDeparturesViewProps {
  journey: Journey;
  ride: Leg;
  others: Remote<{ journeys: Journey[] }>;
  onSwap: (other: Journey) => void;
}

/** The departures around a ride, and what each does to the arrival. */
export function OtherDeparturesView({
  journey,
  ride,
  others,
  onSwap,
}: OtherDeparturesViewProps): ReactElement {
  const styles = useStyles();
  const present: Choice = [journey, ride];
  const position = ridesBefore(journey.legs, ride).length;

  function choicesAmong(journeys: Journey[]): Choice[] {
    return journeys
      .map((other): Choice => [other, other.legs.filter(isRide)[position]])
      .concat([present])
      .sort(
        ([, one], [, other]) =>
          departureOf(one) - departureOf(other) || one.plannedDep.localeCompare(other.plannedDep),
      );
  }

  return (
    <QueryState query={others} compact>
      {({ journeys }) =>
        journeys.length === 0 ? (
          <Text variant="caption">{t('plan.others.none')}</Text>
        ) : (
          <Card
            flush
            role="radiogroup"
            aria-label={t('plan.others.list', { stop: ride.from.name })}
            style={styles.list}
          >
            {choicesAmong(journeys).map((choice, index) => (
              <Fragment key={choice[0].id}>
                {index > 0 && <Divider />}
                <ChoiceRow choice={choice} present={present} onSwap={onSwap} />
              </Fragment>
            ))}
          </Card>
        )
      }
    </QueryState>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  list: { borderRadius: radii.m },
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.s,
    paddingHorizontal: spacing.s,
    paddingVertical: spacing.xs,
  },
  present: { backgroundColor: colors.primaryTint },
  outcome: { flexGrow: 1, flexShrink: 1, flexBasis: 74 },
  words: { textAlign: 'right' },
}));
