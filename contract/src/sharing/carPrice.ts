import { z } from 'zod';

const MOST_PRICE_PARTS = 50;

const measureSchema = z.enum(['minutes', 'km']);

const partBasics = z.object({
  name: z.string().nullable(),
  /** The stretch of a rental that the part is for, such as the kilometres past 100. */
  scale: z.object({ of: measureSchema, from: z.number(), to: z.number().nullable() }).nullable(),
});

// Here cents may be fractions (28.5 a kilometre) or negative (a discount).
const carPricePartSchema = z.discriminatedUnion('kind', [
  partBasics.extend({ kind: z.literal('fixed'), cents: z.number() }),
  partBasics.extend({
    kind: z.literal('rate'),
    cents: z.number(),
    every: z.number().positive(),
    of: measureSchema,
  }),
  partBasics.extend({ kind: z.literal('percent'), percent: z.number() }),
  partBasics.extend({
    kind: z.literal('cap'),
    cents: z.number(),
    /** Null for a cap on the whole rental. */
    everyMinutes: z.number().positive().nullable(),
  }),
]);
export type CarPricePart = z.infer<typeof carPricePartSchema>;

export const carPriceSchema = z.object({
  currency: z.string().regex(/^[A-Z]{3}$/),
  parts: z.array(carPricePartSchema).max(MOST_PRICE_PARTS),
});
export type CarPrice = z.infer<typeof carPriceSchema>;

export type CarUsage = Record<z.infer<typeof measureSchema>, number>;

export type CarCostLine = { name: string | null; cents: number } & (
  | { kind: 'time'; minutes: number; centsPerHour: number }
  | { kind: 'distance'; km: number; centsPerKm: number }
  | { kind: 'fixed' | 'percent' | 'cap' }
);

export interface CarCost {
  /** They add up to the total: a discount or a cap is a negative line. */
  lines: CarCostLine[];
  totalCents: number;
}

// Keeps 3.0000000000000004 units from being charged as four.
const ROUNDING_SLACK = 1e-9;

function sumOf(lines: CarCostLine[]): number {
  return lines.reduce((sum, line) => sum + line.cents, 0);
}

/** How much of the rental, from 0 to 1, lies on the part's scale. */
function shareOnScale({ scale }: CarPricePart, usage: CarUsage): number {
  if (!scale) return 1;

  const used = usage[scale.of];
  if (used === 0) return scale.from === 0 ? 1 : 0;
  return Math.max(0, Math.min(used, scale.to ?? used) - scale.from) / used;
}

function chargeLines(part: CarPricePart, usage: CarUsage): CarCostLine[] {
  const { name } = part;
  const share = shareOnScale(part, usage);
  if (part.kind === 'fixed' && share > 0) {
    return [{ kind: 'fixed', name, cents: Math.round(part.cents) }];
  }
  if (part.kind !== 'rate') return [];

  const begunUnits = Math.ceil((usage[part.of] * share) / part.every - ROUNDING_SLACK);
  if (begunUnits <= 0) return [];

  const cents = Math.round(begunUnits * part.cents);
  const amount = begunUnits * part.every;
  return part.of === 'km'
    ? [{ kind: 'distance', name, cents, km: amount, centsPerKm: part.cents / part.every }]
    : [
        {
          kind: 'time',
          name,
          cents,
          minutes: amount,
          centsPerHour: (part.cents * 60) / part.every,
        },
      ];
}

function percentLines(part: CarPricePart, usage: CarUsage, chargedCents: number): CarCostLine[] {
  if (part.kind !== 'percent') return [];

  const cents = Math.round((chargedCents * shareOnScale(part, usage) * part.percent) / 100);
  return cents === 0 ? [] : [{ kind: 'percent', name: part.name, cents }];
}

function capOf(part: CarPricePart, usage: CarUsage): number {
  if (part.kind !== 'cap' || shareOnScale(part, usage) === 0) return Infinity;
  if (part.scale && usage[part.scale.of] > (part.scale.to ?? Infinity)) return Infinity;

  const periods = part.everyMinutes ? Math.ceil(usage.minutes / part.everyMinutes) : 1;
  return Math.round(part.cents * periods);
}

/** Every unit that is begun counts in full, so that the estimate errs on the high side. */
export function carCost({ parts }: CarPrice, usage: CarUsage): CarCost {
  const charges = parts.flatMap(part => chargeLines(part, usage));
  const lines = [...charges, ...parts.flatMap(part => percentLines(part, usage, sumOf(charges)))];

  const sum = sumOf(lines);
  const totalCents = Math.max(0, Math.min(sum, ...parts.map(part => capOf(part, usage))));
  if (totalCents !== sum) lines.push({ kind: 'cap', name: null, cents: totalCents - sum });

  return { lines, totalCents };
}

/** What a rental costs before the car has moved. */
export function timePriceCents(price: CarPrice, minutes: number): number {
  return carCost(price, { minutes, km: 0 }).totalCents;
}

/** False when the operator priced the time as one sum, which says nothing about other times. */
export function hasTimeRate({ parts }: CarPrice): boolean {
  return parts.some(part => part.kind === 'rate' && part.of === 'minutes');
}

/** The order and the wording of the parts make no difference to what is paid. */
export function isSameCarPrice(one: CarPrice, other: CarPrice): boolean {
  const figuresOf = ({ parts }: CarPrice): string =>
    parts
      // Parsing puts the keys in one order.
      .map(part => JSON.stringify(carPricePartSchema.parse({ ...part, name: null })))
      .sort()
      .join();

  return one.currency === other.currency && figuresOf(one) === figuresOf(other);
}

const LONG_DRIVE_KM = 1000;

/** The distance is only the rider's guess, so a price must be no dearer for a short or long drive either. */
export function isDearerCarPrice(price: CarPrice, agreed: CarPrice, usage: CarUsage): boolean {
  const costsMore = (km: number): boolean =>
    carCost(price, { ...usage, km }).totalCents > carCost(agreed, { ...usage, km }).totalCents;

  return price.currency !== agreed.currency || [0, usage.km, LONG_DRIVE_KM].some(costsMore);
}
