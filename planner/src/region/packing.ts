import { crc32 } from 'node:zlib';
import { bytesOf, putTogether, takeApart } from '../serialising';
import { sharedArray } from '../sharedArrays';

/*
 * A value as a run of bytes. Its typed arrays follow the rest, so that neither packing nor
 * unpacking needs a second copy of them. Each part is followed by its CRC-32:
 *
 *   [length of the rest] [the rest, as V8 serialises it] [typed array] [typed array] …
 */

export function* pack(value: object): Generator<Uint8Array> {
  const { arrays, rest } = takeApart(value);

  for (const part of [Uint32Array.of(rest.length), rest, ...arrays]) {
    yield bytesOf(part);
    yield bytesOf(Uint32Array.of(crc32(bytesOf(part))));
  }
}

/** Gives each typed array a buffer that threads share. Throws if the bytes are cut short or damaged. */
export async function unpack(packed: AsyncIterable<Uint8Array>): Promise<unknown> {
  const chunks = packed[Symbol.asyncIterator]();
  let chunk: Uint8Array = new Uint8Array();

  async function fill<Part extends ArrayBufferView>(part: Part): Promise<Part> {
    for (let empty = bytesOf(part); empty.length > 0;) {
      if (chunk.length === 0) {
        const next = await chunks.next();
        if (next.done) throw new Error('The packed region is cut short.');
        chunk = next.value;
      }
      const count = Math.min(chunk.length, empty.length);
      empty.set(chunk.subarray(0, count));
      [chunk, empty] = [chunk.subarray(count), empty.subarray(count)];
    }
    return part;
  }

  async function read<Part extends ArrayBufferView>(part: Part): Promise<Part> {
    await fill(part);
    const [checksum] = await fill(new Uint32Array(1));
    if (checksum !== crc32(bytesOf(part))) throw new Error('The packed region is damaged.');
    return part;
  }

  try {
    const [length] = await read(new Uint32Array(1));
    const arrays: ArrayBufferView[] = [];
    const value = putTogether(await read(new Uint8Array(length)), (Type, count) => {
      const array = sharedArray(Type, count);
      arrays.push(array);
      return array;
    });

    for (const array of arrays) await read(array);
    return value;
  } finally {
    await chunks.return?.();
  }
}
