import { DefaultDeserializer, DefaultSerializer } from 'node:v8';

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

/** Gives the next of a value's typed arrays, which may be of any type. */
type ArraySource = (Type: Int32ArrayConstructor, length: number) => ArrayBufferView;

class Writer extends DefaultSerializer {
  readonly arrays: Uint8Array[] = [];

  _writeHostObject(array: Int32Array): void {
    this.writeUint32(ARRAY_TYPES.findIndex(Type => array instanceof Type));
    this.writeUint32(array.length);
    this.arrays.push(bytesOf(array));
  }
}

class Reader extends DefaultDeserializer {
  constructor(
    rest: Uint8Array,
    private readonly nextArray: ArraySource,
  ) {
    super(rest);
  }

  _readHostObject(): ArrayBufferView {
    return this.nextArray(
      ARRAY_TYPES[this.readUint32()] as Int32ArrayConstructor,
      this.readUint32(),
    );
  }
}

/** The bytes of a value's typed arrays, not copied, and the rest of it as V8 serialises that. */
export function takeApart(value: object): { arrays: Uint8Array[]; rest: Uint8Array } {
  const writer = new Writer();
  writer.writeHeader();
  writer.writeValue(value);
  return { arrays: writer.arrays, rest: writer.releaseBuffer() };
}

export function putTogether(rest: Uint8Array, nextArray: ArraySource): unknown {
  const reader = new Reader(rest, nextArray);
  reader.readHeader();
  return reader.readValue();
}

export function bytesOf({ buffer, byteOffset, byteLength }: ArrayBufferView): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}
