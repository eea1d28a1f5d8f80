import { deserialize, serialize } from 'node:v8';

/** A value on shared memory, so that every task can carry it along for nothing. */
export interface Parcel {
  version: number;
  bytes: SharedArrayBuffer;
}

/** Packs a value again only when it is another one than last time. */
export function createPacker(): (value: object) => Parcel {
  let last: { value: object; parcel: Parcel } | undefined;

  return value => {
    if (last?.value !== value) {
      const packed = serialize(value);
      const bytes = new SharedArrayBuffer(packed.length);
      packed.copy(new Uint8Array(bytes));
      last = { value, parcel: { version: (last?.parcel.version ?? 0) + 1, bytes } };
    }
    return last.parcel;
  };
}

/** Unpacks each parcel of one packer once. */
export function createUnpacker<Value>(): (parcel: Parcel) => Value {
  let last: { version: number; value: Value } | undefined;

  return ({ version, bytes }) => {
    if (last?.version !== version)
      last = { version, value: deserialize(Buffer.from(bytes)) as Value };
    return last.value;
  };
}
