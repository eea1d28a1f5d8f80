import type { LegalPage } from '@halto/contract';
import { z } from 'zod';
import { tariffSchema, type Tariff } from '../fares';
import type { Credit } from '../gtfs';
import type { RegionFolder } from './folder';
import { readJsonFile } from './jsonFile';

interface RemoteFeed {
  url: string;
  headers?: Record<string, string>;
}

/** For the server alone: the feeds that it polls, with their secrets filled in, and its links. */
export interface RegionConfig {
  realtime: (RemoteFeed & { feed: string })[];
  gbfs: (RemoteFeed & { id: string; kind: 'carshare' | 'bike' })[];
  links: Partial<Record<LegalPage, string>>;
}

export interface RegionJson extends RegionConfig {
  name: string | null;
  tariff: Tariff | null;
  /** Feeds, and agencies as `feed:agency_id`, all of whose lines are long-distance. */
  longDistance: string[] | null;
  credits: Credit[];
}

/** Gives the value of a `${NAME}` in a feed's address or header. */
export type SecretSource = (name: string) => string | undefined;

const text = z.string().trim().normalize().min(1, 'It is empty').max(200);
const webAddress = z.url({ protocol: /^https?$/, error: 'It must be an http or https address' });

// Normalised, since a phone may not open an address with a space or an umlaut in it.
const link = z
  .url({ protocol: /^https$/, normalize: true, error: 'It must be an https address' })
  .nullish()
  .transform(url => url ?? undefined);

export async function readConfig(
  { config, feeds }: RegionFolder,
  secretOf: SecretSource,
): Promise<RegionJson> {
  const schema = configSchema(
    feeds.map(feed => feed.id),
    secretOf,
  );
  return config ? readJsonFile(config, schema) : schema.parse({});
}

function configSchema(feedIds: string[], secretOf: SecretSource): z.ZodType<RegionJson> {
  const withSecrets = textWithSecrets(secretOf);
  const remoteFeed = z.strictObject({
    url: withSecrets.pipe(webAddress),
    headers: z
      .record(
        z.string().regex(/^[\w-]+$/),
        withSecrets.pipe(z.string().regex(/^[ -~]+$/, 'It must be one line of ASCII')),
      )
      .optional(),
  });
  const feed = text.refine(
    id => feedIds.includes(id),
    `It must name a zip of the region: ${feedIds.join(', ')}`,
  );

  return z.strictObject({
    name: text.nullable().default(null),
    realtime: list(remoteFeed.extend({ feed })),
    gbfs: list(
      remoteFeed.extend({
        id: text.regex(/^[^:]*$/, 'It must have no colon'),
        kind: z.enum(['carshare', 'bike']),
      }),
    ).refine(
      systems => new Set(systems.map(system => system.id)).size === systems.length,
      'Each entry needs an id of its own',
    ),
    tariff: tariffSchema.nullable().default(null),
    longDistance: z.array(text).nullable().default(null),
    credits: list(z.strictObject({ name: text, url: webAddress.nullable().default(null) })),
    links: z
      .strictObject({ imprint: link, privacy: link, terms: link, accessibility: link })
      .nullish()
      .transform(links => links ?? {}),
  });
}

function list<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(item)
    .nullish()
    .transform(items => items ?? []);
}

function textWithSecrets(secretOf: SecretSource): z.ZodType<string> {
  return z
    .string()
    .trim()
    .transform((value, context) =>
      value.replace(/\$\{(\w+)}/g, (_, name: string) => {
        const secret = secretOf(name)?.trim() ?? '';
        if (secret === '')
          context.addIssue(`It needs the environment variable ${name}, which is not set`);
        return secret;
      }),
    );
}
