import { DefaultDeserializer, DefaultSerializer } from 'node:v8';
import { crc32 } from 'node:zlib';
import { sharedArray } from '../sharedArrays';

/*
 * A value as a run of bytes. Its typed arrays follow the rest, so that neither packing nor
 * unpacking needs a second copy of them. Each part is followed by its CRC-32:
 *
 *   [length of the rest] [the rest, as V8 serialises it] [typed array] [typed array] …
 */

const ARRAY_TYPES = [
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
];

class Packer extends DefaultSerializer {
  readonly arrays: ArrayBufferView[] = [];

  _writeHostObject(array: Int32Array): void {
    this.writeUint32(ARRAY_TYPES.findIndex(Type => array instanceof Type));
    this.writeUint32(array.length);
    this.arrays.push(array);
  }
}

class Unpacker extends DefaultDeserializer {
  readonly arrays: ArrayBufferView[] = [];

  _readHostObject(): ArrayBufferView {
    const Type = ARRAY_TYPES[this.readUint32()] as Int32ArrayConstructor;
    const array = sharedArray(Type, this.readUint32());
    this.arrays.push(array);
    return array;
  }
}

export function* pack(value: object): Generator<Uint8Array> {
  const packer = new Packer();
  packer.writeHeader();
  packer.writeValue(value);
  const rest = packer.releaseBuffer();

  for (const part of [Uint32Array.of(rest.length), rest, ...packer.arrays]) {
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
    const unpacker = new Unpacker(await read(new Uint8Array(length)));
    unpacker.readHeader();

    const value: unknown = unpacker.readValue();
    for (const array of unpacker.arrays) await read(array);
    return value;
  } finally {
    await chunks.return?.();
  }
}

function bytesOf({ buffer, byteOffset, byteLength }: ArrayBufferView): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}
