import { Readable } from 'node:stream';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pack, unpack } from '../packing';

const anyValue = fc.record({
  names: fc.array(fc.string()),
  columns: fc.array(fc.oneof(fc.int8Array(), fc.uint16Array(), fc.int32Array(), fc.float64Array())),
  part: fc.float32Array().map(whole => whole.subarray(1)),
});

function inChunks(bytes: Uint8Array, size: number) {
  const starts = [...bytes.keys()].filter(at => at % size === 0);
  return Readable.from(starts.map(at => bytes.subarray(at, at + size)));
}

test('a value comes back on shared memory, however its bytes are split', async () => {
  await fc.assert(
    fc.asyncProperty(anyValue, fc.integer({ min: 1, max: 200 }), async (value, size) => {
      const copy = (await unpack(inChunks(Buffer.concat([...pack(value)]), size))) as typeof value;

      expect(copy).toEqual(value);
      expect(copy.part.buffer).toBeInstanceOf(SharedArrayBuffer);
    }),
  );
});

test('a changed or missing byte is noticed, wherever it is', async () => {
  await fc.assert(
    fc.asyncProperty(anyValue, fc.nat(), async (value, place) => {
      const bytes = Buffer.concat([...pack(value)]);
      const at = place % bytes.length;

      await expect(unpack(inChunks(bytes.with(at, bytes[at] ^ 1), 64))).rejects.toThrow('damaged');
      await expect(unpack(inChunks(bytes.subarray(0, at), 64))).rejects.toThrow('cut short');
    }),
  );
});
