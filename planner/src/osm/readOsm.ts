import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { RegionFileError } from '../errors';
import { collectMap } from './collectMap';
import { decodePbf, MapFault } from './decodePbf';
import type { OsmMap } from './osmMap';

/** An import takes up to 30 times the file's size in memory. */
const MAX_MAP_MEGABYTES = 100;

export async function readOsm(path: string): Promise<OsmMap> {
  try {
    const { size } = await stat(path);
    if (size === 0) throw new MapFault('is empty');
    if (size > MAX_MAP_MEGABYTES * 2 ** 20) {
      throw new MapFault(
        `is larger than ${MAX_MAP_MEGABYTES} MB; "osmium extract" cuts it to the region`,
      );
    }

    return collectMap(await decodePbf(await readFile(path)));
  } catch (cause) {
    throw new RegionFileError(`${basename(path)} ${describeFault(cause)}.`, { cause });
  }
}

function describeFault(cause: unknown): string {
  if (cause instanceof MapFault) return cause.message;

  const { syscall, code } = cause as NodeJS.ErrnoException;
  if (syscall) return `cannot be opened (${code})`;
  return 'is damaged, cut short or not an OpenStreetMap PBF file with zlib compression';
}
