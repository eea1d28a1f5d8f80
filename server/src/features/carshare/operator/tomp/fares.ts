import { carPriceSchema, type CarBooking, type CarPrice, type CarPricePart } from '@halto/contract';
import { z } from 'zod';
import { oneLine } from '../../../../feeds/oneLine';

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

function scaleOf(part: FarePart): CarPricePart['scale'] {
  const unit = part.scaleType ?? part.unitType;
  if (!unit || unit === 'PERCENTAGE' || (!part.scaleFrom && part.scaleTo == null)) return null;

  const { of, size } = UNITS[unit];
  return {
    of,
    from: (part.scaleFrom ?? 0) * size,
    to: part.scaleTo == null ? null : part.scaleTo * size,
  };
}

function toPricePart(part: FarePart): CarPricePart | null {
  const basics = { name: part.name || null, scale: scaleOf(part) };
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

/** Undefined unless every part is understood: a price with a part left out would be a wrong one. */
export function toPrice(fareParts: FarePart[]): CarPrice | undefined {
  // A rate for pauses stands in place of the one for driving, not on top of it.
  const parts = fareParts.filter(part => part.assetState !== 'PAUSED');
  return carPriceSchema.safeParse({ currency: oneCurrency(parts), parts: parts.map(toPricePart) })
    .data;
}

function oneCurrency(amounts: z.infer<typeof moneySchema>[]): string | undefined {
  const currencies = [...new Set(amounts.flatMap(amount => amount.currencyCode ?? []))];
  return currencies.length === 1
    ? carPriceSchema.shape.currency.safeParse(currencies[0]).data
    : undefined;
}

const journalEntrySchema = moneySchema.extend({
  category: z.string().nullish(),
  distance: z.number().nullish(),
  distanceType: z.enum(['KM', 'MILE']).nullish(),
});

export const journalSchema = z
  .array(journalEntrySchema)
  .transform((journal): CarBooking['finalCost'] => {
    const entries = journal.filter(entry => entry.category !== 'DEPOSIT');
    const currency = oneCurrency(entries);
    if (!currency) return null;

    const [distanceKm = null] = entries.flatMap(({ distance, distanceType }) =>
      distance == null ? [] : distance * UNITS[distanceType ?? 'KM'].size,
    );
    const cents = Math.round(entries.reduce((sum, entry) => sum + toCents(entry.amount), 0));
    return { cents, currency, distanceKm };
  });
