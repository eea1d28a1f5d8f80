import type { FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { inflate } from 'node:zlib';
import { PbfReader } from 'pbf';
import { MapFault } from './features';

// Limits and field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format
const MAX_HEADER_BYTES = 64 * 2 ** 10;
const MAX_BLOCK_BYTES = 32 * 2 ** 20;
const BLOB_HEADER = { type: 1, size: 3 };
const BLOB = { raw: 1, zlib: 3 };
const FILE_HEADER = { requiredFeature: 4 };
const KNOWN_FEATURES = new Set(['OsmSchema-V0.6', 'DenseNodes']);

/** zlib unpacks these on other threads while a block is decoded. */
const BLOCKS_AHEAD = 4;
/** Most blocks fit, so that zlib need not wait for this thread to hand it more room. */
const UNPACKED_BYTES_AT_ONCE = 2 * 2 ** 20;

interface Blob {
  type: string;
  content: Promise<Uint8Array>;
  /** Where it ends in the file. */
  end: number;
}

/** The unpacked data blocks of an .osm.pbf, of which only a few are in memory at a time. */
export async function* readBlocks(
  file: FileHandle,
  size: number,
): AsyncGenerator<{ bytes: Uint8Array; end: number }> {
  const header = await readBlob(file, 0);
  if (header.type !== 'OSMHeader') throw new Error('The file has no header.');
  checkFeatures(await header.content);

  const ahead = [header];
  let position = header.end;
  for (let blob; (blob = ahead.shift());) {
    while (position < size && ahead.length < BLOCKS_AHEAD) {
      ahead.push(await readBlob(file, position));
      position = ahead[ahead.length - 1].end;
    }
    if (blob.type === 'OSMData') yield { bytes: await blob.content, end: blob.end };
  }
}

async function readBlob(file: FileHandle, start: number): Promise<Blob> {
  let end = start;
  async function next(length: number, limit: number): Promise<Buffer> {
    if (length > limit) throw new Error('A block is larger than the format allows.');
    const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, end);
    if (bytesRead < length) throw new Error('The file ends inside a block.');
    end += length;
    return buffer;
  }

  const header = new PbfReader(await next((await next(4, 4)).readUInt32BE(), MAX_HEADER_BYTES));
  let [type, size] = ['', 0];
  for (let field; (field = header.nextField());) {
    if (field === BLOB_HEADER.type) type = header.readString();
    else if (field === BLOB_HEADER.size) size = header.readVarint();
  }

  const content = unpack(new PbfReader(await next(size, MAX_BLOCK_BYTES)));
  // A failure counts when the block's turn comes, and that may be never.
  content.catch(() => {});
  return { type, content, end };
}

async function unpack(blob: PbfReader): Promise<Uint8Array> {
  for (let field; (field = blob.nextField());) {
    if (field === BLOB.raw) return blob.readBytes();
    if (field === BLOB.zlib) {
      return promisify(inflate)(blob.readBytes(), {
        chunkSize: UNPACKED_BYTES_AT_ONCE,
        maxOutputLength: MAX_BLOCK_BYTES,
      });
    }
  }
  throw new Error('A block has another compression than zlib.');
}

function checkFeatures(header: Uint8Array): void {
  const pbf = new PbfReader(header);
  for (let field; (field = pbf.nextField());) {
    if (field !== FILE_HEADER.requiredFeature) continue;

    const feature = pbf.readString();
    if (!KNOWN_FEATURES.has(feature)) throw new MapFault(`uses "${feature}", which cannot be read`);
  }
}
