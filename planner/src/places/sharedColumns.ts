import type { Column } from '../gtfs/columns';
import { sharedCopy } from '../sharedArrays';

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
