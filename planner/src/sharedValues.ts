import { randomUUID } from 'node:crypto';
import { putTogether, takeApart } from './serialising';
import { firstsOf, getOrCompute } from './timetable/lists';

/**
 * A value in one block of shared memory, which passes between threads for nothing.
 *
 *   bytes  [typed array | typed array | … | everything else, as V8 serialises it]
 */
export interface Shared<Value> {
  key: string;
  bytes: SharedArrayBuffer;
  arraysEnd: number;
  /** Never set: it only carries the type. */
  value?: Value;
}

const ALIGNMENT = Float64Array.BYTES_PER_ELEMENT;

const blocks = new WeakMap<object, Shared<object>>();

/**
 * Shared memory is freed once every thread has collected its garbage, but V8 does not count it when
 * it decides whether to. So each opened value holds as much ordinary memory, which is never touched
 * and thus costs only addresses. Without it, a large region's old schedules pile up by the gigabyte.
 */
const weights = new WeakMap<object, Buffer>();

function padded(bytes: number): number {
  return Math.ceil(bytes / ALIGNMENT) * ALIGNMENT;
}

/** Copies a value to shared memory, unless it was shared before or was opened from there. */
export function share<Value extends object>(value: Value): Shared<Value> {
  return getOrCompute(blocks, value, () => {
    const { arrays, rest } = takeApart(value);
    const offsets = firstsOf(arrays.map(array => padded(array.length)));
    const arraysEnd = offsets[arrays.length];

    const memory = new Uint8Array(new SharedArrayBuffer(arraysEnd + rest.length));
    arrays.forEach((array, place) => memory.set(array, offsets[place]));
    memory.set(rest, arraysEnd);
    return { key: randomUUID(), bytes: memory.buffer, arraysEnd };
  }) as Shared<Value>;
}

/** The value, with its typed arrays still on the shared memory. */
export function openShared<Value extends object>(block: Shared<Value>): Value {
  let offset = 0;
  const value = putTogether(new Uint8Array(block.bytes, block.arraysEnd), (Type, length) => {
    const array = new Type(block.bytes, offset, length);
    offset += padded(array.byteLength);
    return array;
  }) as Value;

  blocks.set(value, block);
  weights.set(value, Buffer.allocUnsafeSlow(block.bytes.byteLength));
  return value;
}

/** Opens a block again only when it is another one than last time. */
export function createOpener<Value extends object>(): (block: Shared<Value>) => Value {
  let last: { key: string; value: Value } | undefined;

  return block => {
    if (last?.key !== block.key) last = { key: block.key, value: openShared(block) };
    return last.value;
  };
}
