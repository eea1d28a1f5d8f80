import { DEFAULT_LANGUAGE, MAX_TICKET_PASSENGERS, type Validity } from '@halto/contract';
import { z } from 'zod';
import { allNames, shownName, type Named } from '../timetable/layout';

export const SMALLEST_GROUP = 2;

const MOST_CENTS = 100_000_000;
const MOST_VALID_MINUTES = 31 * 24 * 60;

export interface Product extends Named {
  code: string;
  validity: Validity;
  /** The price levels. The last one also covers any more zones. */
  centsByZonesTouched: number[];
  /** How many passengers one price covers. Null when each pays the price. */
  groupSize: number | null;
  /** Whether only some may use it, such as children. Null where the tariff does not say. */
  concession: boolean | null;
}

/** Plain data, so that it can be handed to worker threads. */
export interface Tariff {
  currency: string;
  /** The tariff area. None for a flat fare, which holds at every stop. */
  zones: string[];
  products: Product[];
  monthly: (Named & { cents: number }) | null;
}

const name = z.string().trim().normalize().min(1, 'It is empty').max(80);
const cents = z.int('It must be a whole number of cents, such as 280').min(1).max(MOST_CENTS);

const namesByLanguage = z
  .record(z.string(), name)
  .refine(names => Object.keys(names).length > 0, 'It is empty')
  .refine(
    names => Object.keys(names).every(language => /^[a-z]{2,3}$/.test(language)),
    'Each language must be a plain code in lower case, such as en or de',
  );

const productName = z.union(
  [name, namesByLanguage],
  'It must be a name, or one for each language, such as { "en": "Day ticket", "de": "Tageskarte" }',
);

/** The name that is stored, and that riders of any other language see, is the English or the first. */
function named(written: z.infer<typeof productName>): Named {
  if (typeof written === 'string') return { name: written };
  return { name: written[DEFAULT_LANGUAGE] ?? Object.values(written)[0], translations: written };
}

/** Zones are often numbers, which people and GIS tools write without quotes. */
export const zoneNameSchema = z
  .union([z.string(), z.number()], 'It must be the name or number of a zone')
  .transform(String)
  .pipe(name);

const timeOfDay = z
  .string()
  .trim()
  .regex(/^(([01]?\d|2[0-3]):[0-5]\d|24:00)(:00)?$/, 'It must be a time of day, such as 03:00')
  .transform(time => {
    const [hour, minute] = time.split(':');
    return `${String(Number(hour) % 24).padStart(2, '0')}:${minute}`;
  });

const productSchema = z
  .strictObject({
    code: z
      .string()
      .trim()
      .regex(/^[\w-]{1,40}$/, 'It must be up to 40 letters, digits, - or _'),
    name: productName,
    validMinutes: z.int().min(1).max(MOST_VALID_MINUTES).nullish(),
    validUntil: timeOfDay.nullish(),
    centsByZonesTouched: z
      .array(cents)
      .min(1, 'It needs at least one price')
      .max(100)
      .refine(neverFalls, 'More zones must not cost less than fewer'),
    groupSize: z.int().min(SMALLEST_GROUP).max(MAX_TICKET_PASSENGERS).nullable().default(null),
    concession: z.boolean('It must be true or false').nullable().default(null),
  })
  .transform(({ validMinutes: minutes, validUntil: until, ...terms }, context): Product => {
    const product = { ...terms, ...named(terms.name) };
    if (minutes && !until) return { ...product, validity: { minutes } };
    if (until && !minutes) return { ...product, validity: { until } };

    context.addIssue('It needs either validMinutes or validUntil');
    return z.NEVER;
  });

export const tariffSchema: z.ZodType<Tariff> = z
  .strictObject({
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'It must be a code such as EUR'),
    zones: z.array(zoneNameSchema).max(5000).default([]),
    products: z
      .array(productSchema)
      .max(20)
      .refine(haveOwnCodes, 'Each product needs a code of its own')
      .superRefine(askWhichIsConcession, { when: ({ issues }) => issues.length === 0 })
      .default([]),
    monthly: z
      .strictObject({ name: productName, cents })
      .transform(terms => ({ ...terms, ...named(terms.name) }))
      .nullable()
      .default(null),
  })
  .refine(({ zones, products }) => zones.length > 0 || products.every(hasOnePrice), {
    path: ['zones'],
    error: 'It must list the zones in which the products are valid, unless each has one price',
  });

/** Those that anyone may buy for themselves, and that can therefore be a fare. */
export function standardProducts({ products }: Tariff): Product[] {
  return products.filter(product => product.groupSize === null && !product.concession);
}

/** A stored name in the reader's language, as long as the tariff has a product of that name. */
export function shownProductName(tariff: Tariff | null, storedName: string): string {
  const sold = tariff ? [...tariff.products, tariff.monthly] : [];
  const product = sold.find(other => other && allNames(other).includes(storedName));
  return product ? shownName(product) : storedName;
}

function hasOnePrice(product: Product): boolean {
  return product.centsByZonesTouched.length === 1;
}

function differInPriceAlone(a: Product, b: Product): boolean {
  const terms = ({ validity, groupSize }: Product): string => JSON.stringify([validity, groupSize]);
  return terms(a) === terms(b) && a.centsByZonesTouched.join() !== b.centsByZonesTouched.join();
}

/** Left alone, the cheaper of two such products would become everybody's fare. */
function askWhichIsConcession(products: Product[], context: z.RefinementCtx): void {
  const open = products.filter(product => !product.concession);

  for (const unmarked of open.filter(product => product.concession === null)) {
    const rival = open.find(other => differInPriceAlone(unmarked, other));
    if (!rival) continue;

    return context.addIssue(
      `"${unmarked.name}" and "${rival.name}" differ in price alone. Which is a concession, such as a child ticket? Give it "concession": true, or give both "concession": false if anyone may use either`,
    );
  }
}

function neverFalls(prices: number[]): boolean {
  return prices.slice(1).every((price, before) => price >= prices[before]);
}

function haveOwnCodes(products: Product[]): boolean {
  return new Set(products.map(product => product.code)).size === products.length;
}
