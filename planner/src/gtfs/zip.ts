import { readFile } from 'node:fs/promises';
import { posix } from 'node:path';
import { pipeline } from 'node:stream';
import { crc32, createInflateRaw } from 'node:zlib';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { RegionFileError } from '../errors';

const MOST_UNPACKED_GB = 4;
const MOST_ENTRIES = 10_000;
/** Each inflated chunk means a wait for another thread. */
const INFLATED_BYTES = 1 << 20;
/** A text of this size is still cheap for V8 to make and to collect. */
const PIECE_BYTES = 120_000;
const STORED = 0;
const END_RECORD = { signature: 'PK\x05\x06', length: 22 };

/** The text files of one feed, by their lower-case names. */
export interface FeedArchive {
  has(file: string): boolean;
  text(file: string): AsyncIterable<string>;
}

export async function openArchive(path: string): Promise<FeedArchive> {
  const zip = await openZip(path).catch(refuseZip);
  const entries = await feedEntries(zip).catch(refuseZip);

  return {
    has: file => entries.has(file),
    async *text(file) {
      const entry = entries.get(file);
      if (entry) yield* decode(unpack(zip, entry, file), file);
    },
  };
}

/** Some download portals append a web page to their zips. yauzl accepts nothing after the end. */
async function openZip(path: string): Promise<ZipFile> {
  const bytes = await readFile(path);
  const record = bytes.lastIndexOf(END_RECORD.signature, -END_RECORD.length);
  if (record < 0) throw new Error('it is cut off, or is another kind of file');

  const commentLength = bytes.readUInt16LE(record + END_RECORD.length - 2);
  return yauzl.fromBufferPromise(bytes.subarray(0, record + END_RECORD.length + commentLength));
}

function refuseZip(error: unknown): never {
  if (error instanceof RegionFileError) throw error;
  throw new RegionFileError(`It cannot be read as a zip file (${causeOf(error)}).`);
}

function causeOf(error: unknown): string {
  return (error instanceof Error ? error.message : String(error)).replace(/\.$/, '');
}

const fileOf = (entry: Entry): string => posix.basename(entry.fileName).toLowerCase();
const folderOf = (entry: Entry): string => posix.dirname(entry.fileName);

/** The feed lies where its stops.txt does: at the top, or in the folder that someone zipped. */
async function feedEntries(zip: ZipFile): Promise<Map<string, Entry>> {
  if (zip.entryCount > MOST_ENTRIES) {
    throw new RegionFileError(`It holds more than the limit of ${MOST_ENTRIES} files.`);
  }

  const all: Entry[] = [];
  for await (const entry of zip.eachEntry()) {
    if (fileOf(entry).endsWith('.txt') && !entry.fileName.includes('__MACOSX/')) all.push(entry);
  }

  const folders = all.filter(entry => fileOf(entry) === 'stops.txt').map(folderOf);
  if (folders.length > 1 && !folders.includes('.')) {
    throw new RegionFileError(
      `It holds several feeds (${folders.join(', ')}). Give each a zip of its own.`,
    );
  }

  const folder = folders.includes('.') ? '.' : (folders[0] ?? all.map(folderOf)[0]);
  const entries = all.filter(entry => folderOf(entry) === folder);

  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MOST_UNPACKED_GB * 1e9) {
    throw new RegionFileError(`It unpacks to more than the limit of ${MOST_UNPACKED_GB} GB.`);
  }
  return new Map(entries.map(entry => [fileOf(entry), entry]));
}

async function* unpack(zip: ZipFile, entry: Entry, file: string): AsyncGenerator<Buffer> {
  let size = 0;
  let checksum = 0;

  try {
    for await (const bytes of await inflate(zip, entry)) {
      size += bytes.length;
      if (size > entry.uncompressedSize) throw new Error('it is larger than it declares');
      checksum = crc32(bytes, checksum);
      yield bytes;
    }
    if (checksum !== entry.crc32) throw new Error('its checksum is wrong');
  } catch (error) {
    throw new RegionFileError(`${file} cannot be unpacked (${causeOf(error)}).`);
  }
}

/** yauzl's own inflating waits on another thread for every 16 kB, and checks no checksum. */
async function inflate(zip: ZipFile, entry: Entry): Promise<AsyncIterable<Buffer>> {
  if (entry.isEncrypted()) throw new Error('it has a password');
  if (!entry.canDecodeFileData())
    throw new Error('it is not packed with the usual method, Deflate');

  const packed = await zip.openReadStreamPromise(entry, { decodeFileData: false });
  if (entry.compressionMethod === STORED) return packed;

  const sizes = { chunkSize: INFLATED_BYTES, readableHighWaterMark: 2 * INFLATED_BYTES };
  // A failure reaches whoever reads the last stream.
  return pipeline(packed, createInflateRaw(sizes), () => {});
}

async function* decode(chunks: AsyncIterable<Buffer>, file: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const bytes of chunks) {
      for (let start = 0; start < bytes.length; start += PIECE_BYTES)
        yield decoder.decode(bytes.subarray(start, start + PIECE_BYTES), { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    throw error instanceof RegionFileError ? error : notUtf8(file);
  }
}

export function notUtf8(file: string): RegionFileError {
  return new RegionFileError(`${file} is not UTF-8 text. Save it as UTF-8.`);
}
