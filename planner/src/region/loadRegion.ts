import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { RegionFileError } from '../errors';
import type { Tariff } from '../fares';
import { markLongDistance } from '../fares/longDistance';
import type { Credit } from '../gtfs';
import { dateOfDay } from '../timetable/layout';
import { groupBy } from '../groupBy';
import { checkMapSize } from '../osm';
import { readCache, writeCache } from './cache';
import { compilerVersion, importFolder, type CompiledRegion } from './compileRegion';
import { readConfig, type RegionConfig, type RegionJson, type SecretSource } from './config';
import { listFolder, stampOfFiles, type RegionFolder } from './folder';
import { refuseUnreadable } from './jsonFile';
import { unpack } from './packing';
import type { Progress } from './readers';

const HASHED_BYTES_AT_ONCE = 1 << 20;

/** With the cache, enough to open a region again when its files are gone. */
interface RegionOrigin {
  cacheKey: string;
  json: RegionJson;
}

export interface LoadedRegion extends CompiledRegion {
  timeZone: string;
  /** The first and last service day, as `2027-01-07`. */
  firstDay: string;
  lastDay: string;
  config: RegionConfig;
  tariff: Tariff | null;
  origin: RegionOrigin;
}

export interface LoadOptions {
  cacheDir: string;
  /** Hears of each step of an import. A region from the cache has none. */
  onProgress?: Progress;
  /** By default, secrets are environment variables. */
  secretOf?: SecretSource;
  /** Lets `importFolder` run somewhere else than on this thread. */
  runImport?: (folder: RegionFolder, onProgress: Progress) => AsyncIterable<Uint8Array>;
}

/** Throws `RegionFileError` for a file that cannot be used. The folder is only read. */
export async function loadRegion(dir: string, options: LoadOptions): Promise<LoadedRegion> {
  const folder = await listFolder(dir);
  const json = await readConfig(folder, options.secretOf ?? (variable => process.env[variable]));
  if (folder.map !== null) await checkMapSize(folder.map);

  const { cacheKey, compiled } = await compileOnce(folder, options);
  return complete(compiled, { cacheKey, json });
}

/** Null if the cache no longer has it. */
export async function reopenRegion(
  origin: RegionOrigin,
  cacheDir: string,
): Promise<LoadedRegion | null> {
  const compiled = await readCache(cacheDir, origin.cacheKey);
  return compiled ? complete(compiled as CompiledRegion, origin) : null;
}

function complete(compiled: CompiledRegion, origin: RegionOrigin): LoadedRegion {
  const { name, credits, tariff, longDistance, ...config } = origin.json;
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
    origin,
  };
}

async function compileOnce(
  folder: RegionFolder,
  { cacheDir, onProgress = () => {}, runImport = importFolder }: LoadOptions,
): Promise<{ cacheKey: string; compiled: CompiledRegion }> {
  const stamp = await stampOfFiles(folder);
  const cacheKey = await cacheKeyOf(folder);
  const cached = await readCache(cacheDir, cacheKey);
  if (cached) return { cacheKey, compiled: cached as CompiledRegion };

  const compiled = (await unpack(runImport(folder, onProgress))) as CompiledRegion;
  // The cache would otherwise hold it under the key of files that it was not made from.
  if (stamp !== (await stampOfFiles(folder)))
    throw new RegionFileError("The region's files changed while they were being read.");

  await writeCache(cacheDir, cacheKey, compiled).catch(({ code }: NodeJS.ErrnoException) => {
    onProgress(`The cache ${cacheDir} cannot be written (${code}), so each start imports again`);
  });
  return { cacheKey, compiled };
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
