import { open, type FileHandle } from 'node:fs/promises';
import { basename } from 'node:path';
import { RegionFileError } from '../errors';
import { decodeBlock } from './decodeBlock';
import { FeatureAssembler } from './FeatureAssembler';
import { MapFault, type FeatureListener } from './features';
import { readBlocks } from './readBlocks';

const MAX_MAP_GIGABYTES = 2;

/** Streams a map's features: nodes, then ways, then areas. `onProgress` hears the share that is read. */
export async function readOsm(
  path: string,
  onFeature: FeatureListener,
  onProgress: (share: number) => void = () => {},
): Promise<void> {
  await withMap(path, async (file, size) => {
    const assembler = new FeatureAssembler(onFeature);
    for await (const { bytes, end } of readBlocks(file, size)) {
      decodeBlock(bytes, assembler);
      onProgress(end / size);
    }
  });
}

/** Refuses a map for its size, without reading it. */
export async function checkMapSize(path: string): Promise<void> {
  await withMap(path, async () => {});
}

async function withMap(
  path: string,
  read: (file: FileHandle, size: number) => Promise<void>,
): Promise<void> {
  let file: FileHandle | undefined;
  try {
    file = await open(path);
    const { size } = await file.stat();
    if (size === 0) throw new MapFault('is empty');
    if (size > MAX_MAP_GIGABYTES * 2 ** 30) {
      throw new MapFault(
        `is larger than ${MAX_MAP_GIGABYTES} GB; "osmium extract" cuts it to the region`,
      );
    }
    await read(file, size);
  } catch (cause) {
    // A lack of memory is no fault of the file.
    if (cause instanceof RangeError && cause.message.includes('allocation failed')) throw cause;
    throw new RegionFileError(`${basename(path)} ${describeFault(cause)}.`, { cause });
  } finally {
    await file?.close();
  }
}

function describeFault(cause: unknown): string {
  if (cause instanceof MapFault) return cause.message;

  const { syscall, code } = cause as NodeJS.ErrnoException;
  if (syscall) return `cannot be opened (${code})`;
  return 'is damaged, cut short or not an OpenStreetMap PBF file with zlib compression';
}
