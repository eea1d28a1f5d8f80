import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Tariff } from '../fares';
import { markLongDistance } from '../fares/longDistance';
import type { Credit } from '../gtfs';
import { dateOfDay } from '../timetable/layout';
import { groupBy } from '../groupBy';
import { checkMapSize } from '../osm';
import { readCache, writeCache } from './cache';
import { compilerVersion, importFolder, type CompiledRegion } from './compileRegion';
import { readConfig, type RegionConfig, type SecretSource } from './config';
import { listFolder, type RegionFolder } from './folder';
import { refuseUnreadable } from './jsonFile';
import { unpack } from './packing';
import type { Progress } from './readers';

const HASHED_BYTES_AT_ONCE = 1 << 20;

export interface LoadedRegion extends CompiledRegion {
  timeZone: string;
  /** The first and last service day, as `2027-01-07`. */
  firstDay: string;
  lastDay: string;
  config: RegionConfig;
  tariff: Tariff | null;
}

export interface LoadOptions {
  cacheDir: string;
  /** Hears of each step of an import. A region from the cache has none. */
  onProgress?: Progress;
  /** By default, secrets are environment variables. */
  secretOf?: SecretSource;
  /** Lets `importFolder` run somewhere else than on this thread. */
  runImport?: typeof importFolder;
}

/** Throws `RegionFileError` for a file that cannot be used. The folder is only read. */
export async function loadRegion(dir: string, options: LoadOptions): Promise<LoadedRegion> {
  const folder = await listFolder(dir);
  const { name, credits, tariff, longDistance, ...config } = await readConfig(
    folder,
    options.secretOf ?? (variable => process.env[variable]),
  );
  const compiled = await compileOnce(folder, options);
  const { timeZone, calendar } = compiled.timetable;
  markLongDistance(compiled.timetable, longDistance);

  return {
    ...compiled,
    name: name ?? compiled.name,
    credits: distinct([...credits, ...compiled.credits]),
    timeZone,
    firstDay: dateOfDay(calendar.firstDay),
    lastDay: dateOfDay(calendar.firstDay + calendar.dayCount - 1),
    config,
    tariff,
  };
}

async function compileOnce(
  folder: RegionFolder,
  { cacheDir, onProgress = () => {}, runImport = importFolder }: LoadOptions,
): Promise<CompiledRegion> {
  if (folder.map !== null) await checkMapSize(folder.map);

  const key = await cacheKeyOf(folder);
  const cached = await readCache(cacheDir, key);
  if (cached) return cached as CompiledRegion;

  const compiled = (await unpack(runImport(folder, onProgress))) as CompiledRegion;
  await writeCache(cacheDir, key, compiled).catch(({ code }: NodeJS.ErrnoException) => {
    onProgress(`The cache ${cacheDir} cannot be written (${code}), so each start imports again`);
  });
  return compiled;
}

/** region.json is no part of the key: a new price or feed address needs no import. */
async function cacheKeyOf({ feeds, map, zones }: RegionFolder): Promise<string> {
  const key = createHash('sha256').update(compilerVersion());

  for (const path of [...feeds.map(feed => feed.path), map, zones].filter(path => path !== null)) {
    const content = createHash('sha256');
    const bytes = createReadStream(path, { highWaterMark: HASHED_BYTES_AT_ONCE });
    await pipeline(bytes, content).catch(refuseUnreadable(path));
    key.update(basename(path)).update(content.digest());
  }
  return key.digest('hex');
}

function distinct(credits: Credit[]): Credit[] {
  const named = credits.filter(credit => credit.name !== '');
  return Array.from(groupBy(named, credit => credit.name).values(), ([first]) => first);
}
