import { sharedCopy } from '../sharedArrays';

type Column = Uint8Array | Int32Array | Uint32Array | Float32Array | Float64Array;

/** The first rows of some columns, on memory that threads share. */
export function sharedColumns<Arrays extends Record<keyof Arrays, Column>>(
  arrays: Arrays,
  rows: number,
): Arrays {
  const copies = Object.entries<Column>(arrays).map(([name, column]) => [
    name,
    sharedCopy(column.constructor as Int32ArrayConstructor, column.subarray(0, rows)),
  ]);
  return Object.fromEntries(copies) as Arrays;
}
