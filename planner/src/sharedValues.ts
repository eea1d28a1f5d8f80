import { randomUUID } from 'node:crypto';
import { Deserializer, Serializer } from 'node:v8';
import { getOrCompute } from './timetable/lists';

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

const ARRAY_TYPES = [Int8Array, Uint8Array, Uint16Array, Int32Array, Uint32Array, Float64Array];
const ALIGNMENT = Float64Array.BYTES_PER_ELEMENT;

const blocks = new WeakMap<object, Shared<object>>();

/**
 * Shared memory is freed once every thread has collected its garbage, but V8 does not count it when
 * it decides whether to. So each opened value holds as much ordinary memory, which is never touched
 * and thus costs only addresses. Without it, a large region's old schedules pile up by the gigabyte.
 */
const weights = new WeakMap<object, Buffer>();

class Writer extends Serializer {
  readonly arrays: { offset: number; bytes: Uint8Array }[] = [];
  arraysEnd = 0;

  constructor() {
    super();
    this._setTreatArrayBufferViewsAsHostObjects(true);
  }

  declare _setTreatArrayBufferViewsAsHostObjects: (flag: boolean) => void;

  _writeHostObject(array: Int32Array): void {
    const { buffer, byteOffset, byteLength } = array;
    this.writeUint32(ARRAY_TYPES.findIndex(Type => array instanceof Type));
    this.writeUint32(this.arraysEnd);
    this.writeUint32(array.length);

    this.arrays.push({
      offset: this.arraysEnd,
      bytes: new Uint8Array(buffer, byteOffset, byteLength),
    });
    this.arraysEnd += Math.ceil(byteLength / ALIGNMENT) * ALIGNMENT;
  }
}

class Reader extends Deserializer {
  constructor(private readonly block: Shared<object>) {
    super(new Uint8Array(block.bytes, block.arraysEnd));
  }

  _readHostObject(): ArrayBufferView {
    const Type = ARRAY_TYPES[this.readUint32()] as Int32ArrayConstructor;
    return new Type(this.block.bytes, this.readUint32(), this.readUint32());
  }
}

/** Copies a value to shared memory, unless it was shared before or was opened from there. */
export function share<Value extends object>(value: Value): Shared<Value> {
  return getOrCompute(blocks, value, () => {
    const writer = new Writer();
    writer.writeHeader();
    writer.writeValue(value);

    const { arrays, arraysEnd } = writer;
    const rest = writer.releaseBuffer();
    const memory = new Uint8Array(new SharedArrayBuffer(arraysEnd + rest.length));
    for (const { offset, bytes } of arrays) memory.set(bytes, offset);
    memory.set(rest, arraysEnd);
    return { key: randomUUID(), bytes: memory.buffer, arraysEnd };
  }) as Shared<Value>;
}

/** The value, with its typed arrays still on the shared memory. */
export function openShared<Value extends object>(block: Shared<Value>): Value {
  const reader = new Reader(block);
  reader.readHeader();

  const value = reader.readValue() as Value;
  blocks.set(value, block);
  weights.set(value, Buffer.allocUnsafeSlow(block.bytes.byteLength));
  return value;
}
