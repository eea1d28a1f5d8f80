import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { RegionFileError } from '../errors';

const LONGEST_FEED_ID = 90;

/** The paths of a region's files. */
export interface RegionFolder {
  feeds: { id: string; path: string }[];
  map: string | null;
  zones: string | null;
  config: string | null;
}

export async function listFolder(dir: string): Promise<RegionFolder> {
  const names = await readdir(dir).catch(({ code }: NodeJS.ErrnoException) => {
    const faults: Record<string, string> = { ENOENT: 'does not exist', ENOTDIR: 'is not a folder' };
    throw new RegionFileError(
      `The region ${dir} ${faults[code ?? ''] ?? `cannot be read (${code})`}.`,
    );
  });

  // A Mac leaves a `._name` beside each file that it copies.
  const visible = names.filter(name => !name.startsWith('.')).sort();
  const onlyOne = (pattern: RegExp): string | null => {
    const found = visible.filter(name => pattern.test(name));
    if (found.length > 1)
      throw new RegionFileError(`The region ${dir} may hold only one of ${found.join(' and ')}.`);
    return found.length === 0 ? null : join(dir, found[0]);
  };

  const zips = visible.filter(name => /\.zip$/i.test(name));
  if (zips.length === 0) {
    throw new RegionFileError(
      `The region ${dir} holds no GTFS feed: put in at least one .zip file.`,
    );
  }

  return {
    feeds: zips.map(name => ({ id: feedIdOf(name, zips), path: join(dir, name) })),
    map: onlyOne(/\.pbf$/i),
    zones: onlyOne(/^zones\.geojson$/i),
    config: onlyOne(/^region\.json$/i),
  };
}

/** Changes whenever one of the region's files does. It reads none of them. */
export async function stampOfFolder(dir: string): Promise<string> {
  return listFolder(dir).then(stampOfFiles, String);
}

export async function stampOfFiles({ feeds, map, zones, config }: RegionFolder): Promise<string> {
  const paths = [...feeds.map(feed => feed.path), map, zones, config].filter(path => path !== null);
  const stamps = paths.map(path =>
    stat(path).then(({ size, mtimeMs, ctimeMs }) => [path, size, mtimeMs, ctimeMs], String),
  );
  return JSON.stringify(await Promise.all(stamps));
}

function feedIdOf(name: string, zips: string[]): string {
  const idOf = (zip: string): string => zip.slice(0, -'.zip'.length).normalize().trim();
  const id = idOf(name);

  if (
    id.includes(':') ||
    id.length > LONGEST_FEED_ID ||
    zips.some(other => other !== name && idOf(other) === id)
  ) {
    throw new RegionFileError(
      `${name} needs a name of its own, of at most ${LONGEST_FEED_ID} characters and with no colon.`,
    );
  }
  return id;
}
