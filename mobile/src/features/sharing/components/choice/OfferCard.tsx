import { rentalMinutes, t, timePriceCents, type CarOffer, type RentalTimes } from '@halto/contract';
import type { ReactElement } from 'react';
import { Badge, Summary, Text, Touchable } from '../../../../components/ui';
import { radii, spacing } from '../../../../theme/tokens';
import { themedStyles } from '../../../../theme/useTheme';
import { aloud, formatMoney } from '../../../../utils';
import { describeCar, timeSeenFrom } from '../../utils/carWords';
import { describeKmRate } from '../../utils/priceWords';
import { BusyStrip } from '../BusyStrip';
import { CarHeading } from '../CarHeading';

interface OfferCardProps {
  offer: CarOffer;
  times: RentalTimes;
  selected: boolean;
  onPress: () => void;
}

/** What the strip shows at a glance. */
function describeFreeUntil({ busyTimes }: CarOffer, { pickUpAt }: RentalTimes): string | null {
  const next = busyTimes?.find(({ from }) => Date.parse(from) > Date.parse(pickUpAt));
  return next ? t('sharing.station.freeUntil', { time: timeSeenFrom(pickUpAt, next.from) }) : null;
}

export function OfferCard({ offer, times, selected, onPress }: OfferCardProps): ReactElement {
  const styles = useStyles();
  const { car, price, busyTimes, nextFree } = offer;
  const minutes = rentalMinutes(times);

  const cost = price && formatMoney(timePriceCents(price, minutes), price.currency);
  const kmRate = price && describeKmRate(price, minutes);
  const wait = nextFree
    ? t('sharing.station.freeFrom', { time: timeSeenFrom(times.pickUpAt, nextFree.pickUpAt) })
    : t('sharing.station.notFree');
  const state = price ? [cost, kmRate, describeFreeUntil(offer, times)] : [wait];

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={!price && !nextFree}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      <Summary
        sentence={aloud(() => [car.name, ...describeCar(car), ...state])}
        style={styles.content}
      >
        <CarHeading
          name={car.name}
          details={describeCar(car)}
          note={kmRate}
          mark={
            cost ? <Text variant="heading">{cost}</Text> : <Badge label={wait} tone="warning" />
          }
        />
        {busyTimes && <BusyStrip times={times} busyTimes={busyTimes} />}
      </Summary>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    padding: spacing.card,
    paddingVertical: spacing.m,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.l,
  },
  selected: {
    padding: spacing.card - 1,
    paddingVertical: spacing.m - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  content: { gap: spacing.s },
}));
