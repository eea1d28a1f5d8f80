import { isDeepStrictEqual } from 'node:util';
import {
  carPriceSchema,
  isSameCarPrice,
  type CarBooking,
  type CarPrice,
  type CarPricePart,
} from '@halto/contract';
import { z } from 'zod';
import { oneLine } from '../../../../feeds/oneLine';
import { detail } from './fields';

const KM_PER_MILE = 1.609344;

const UNITS = {
  KM: { of: 'km', size: 1 },
  MILE: { of: 'km', size: KM_PER_MILE },
  SECOND: { of: 'minutes', size: 1 / 60 },
  MINUTE: { of: 'minutes', size: 1 },
  HOUR: { of: 'minutes', size: 60 },
} as const;

const moneySchema = z.object({
  amount: z.number(),
  currencyCode: z.string().toUpperCase().nullish(),
});

const farePartSchema = moneySchema.extend({
  type: z.enum(['FIXED', 'FLEX', 'MAX']).nullish(),
  name: z.string().transform(oneLine).nullish(),
  unitType: z.enum(['KM', 'MILE', 'SECOND', 'MINUTE', 'HOUR', 'PERCENTAGE']).nullish(),
  units: z.number().nullish(),
  scaleType: z.enum(['KM', 'MILE', 'MINUTE', 'HOUR']).nullish(),
  scaleFrom: z.number().nullish(),
  scaleTo: z.number().nullish(),
  assetState: z.string().nullish(),
});
type FarePart = z.infer<typeof farePartSchema>;

export const fareSchema = z.object({ parts: z.array(farePartSchema) });

/** 0.29 * 100 is 28.999999999999996. */
function toCents(amount: number): number {
  return Math.round(amount * 1e6) / 1e4;
}

function scaleUnitOf(part: FarePart): (typeof UNITS)[keyof typeof UNITS] | null {
  const unit = part.scaleType ?? part.unitType;
  return unit && unit !== 'PERCENTAGE' ? UNITS[unit] : null;
}

/**
 * TOMP's wiki counts `scaleTo` in (minutes 0 to 59, then from 60), and its schema's examples do
 * not (hours 0 to 1, then from 1). Where the next part starts shows which is meant, and failing
 * that, an end just short of a round number.
 */
function scaleOf(part: FarePart, fare: FarePart[]): CarPricePart['scale'] {
  const unit = scaleUnitOf(part);
  const { scaleFrom, scaleTo } = part;
  if (!unit || (!scaleFrom && scaleTo == null)) return null;

  const { of, size } = unit;
  const from = (scaleFrom ?? 0) * size;
  if (scaleTo == null) return { of, from, to: null };

  const isFollowedAt = (start: number): boolean =>
    start * size > from &&
    fare.some(other => {
      const otherUnit = scaleUnitOf(other);
      return otherUnit?.of === of && (other.scaleFrom ?? 0) * otherUnit.size === start * size;
    });
  const isShortOfRound = unit !== UNITS.HOUR && scaleTo > 5 && (scaleTo + 1) % 5 === 0;
  const isInclusive = !isFollowedAt(scaleTo) && (isFollowedAt(scaleTo + 1) || isShortOfRound);

  return { of, from, to: (isInclusive ? scaleTo + 1 : scaleTo) * size };
}

function toPricePart(part: FarePart, fare: FarePart[]): CarPricePart | null {
  const basics = { name: part.name || null, scale: scaleOf(part, fare) };
  if (part.unitType === 'PERCENTAGE') return { ...basics, kind: 'percent', percent: part.amount };

  const cents = toCents(part.amount);
  const unit = part.unitType && UNITS[part.unitType];
  const every = (part.units ?? 1) * (unit?.size ?? 1);

  switch (part.type) {
    case 'FLEX':
      return unit ? { ...basics, kind: 'rate', cents, every, of: unit.of } : null;
    case 'MAX':
      return { ...basics, kind: 'cap', cents, everyMinutes: unit?.of === 'minutes' ? every : null };
    default:
      return { ...basics, kind: 'fixed', cents };
  }
}

/** `usual` is for amounts that name no currency. */
export function oneCurrency(
  amounts: z.infer<typeof moneySchema>[],
  usual: string | undefined,
): string | undefined {
  const [currency = usual, ...others] = new Set(
    amounts.flatMap(amount => amount.currencyCode ?? []),
  );
  return others.length > 0 ? undefined : carPriceSchema.shape.currency.safeParse(currency).data;
}

/** Null unless every part is understood: a price with a part left out would be a wrong one. */
export function toPrice(
  ofBooking: FarePart[],
  ofLeg: FarePart[],
  usualCurrency: string | undefined,
): CarPrice | null {
  const currency = oneCurrency([...ofBooking, ...ofLeg], usualCurrency);
  const [booking, leg] = [ofBooking, ofLeg].map(fare => {
    // A rate for pauses stands in place of the one for driving, not on top of it.
    const parts = fare.filter(part => part.assetState !== 'PAUSED');
    return carPriceSchema.safeParse({
      currency,
      parts: parts.map(part => toPricePart(part, parts)),
    }).data;
  });
  if (!booking || !leg || booking.parts.length + leg.parts.length === 0) return null;

  // TOMP says that the two add up, but its reference implementation repeats one on the other.
  if (isSameCarPrice(booking, leg)) return booking;
  const further = leg.parts.filter(
    part => !booking.parts.some(same => isDeepStrictEqual(same, part)),
  );
  return carPriceSchema.safeParse({ currency, parts: [...booking.parts, ...further] }).data ?? null;
}

export const journalSchema = z.array(
  moneySchema.extend({
    category: z.string().nullish(),
    details: detail(z.object({ category: z.string() })),
    distance: z.number().nullish(),
    distanceType: z.enum(['KM', 'MILE']).nullish(),
  }),
);

export function toFinalCost(
  journal: z.infer<typeof journalSchema>,
  usualCurrency?: string,
): CarBooking['finalCost'] {
  const entries = journal.filter(
    ({ category, details }) => category !== 'DEPOSIT' && details?.category !== 'DEPOSIT',
  );
  const currency = oneCurrency(entries, usualCurrency);
  if (!currency || entries.length === 0) return null;

  const [distanceKm = null] = entries.flatMap(({ distance, distanceType }) =>
    distance == null ? [] : distance * UNITS[distanceType ?? 'KM'].size,
  );
  const cents = Math.round(entries.reduce((sum, entry) => sum + toCents(entry.amount), 0));
  return { cents, currency, distanceKm };
}
