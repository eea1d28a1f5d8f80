/** The `first…` column of a list of lists with these lengths. */
export function firstsOf(lengths: ArrayLike<number>): Int32Array {
  const firsts = new Int32Array(lengths.length + 1);
  for (let list = 0; list < lengths.length; list++) firsts[list + 1] = firsts[list] + lengths[list];
  return firsts;
}

/** The rows of one list, given the `first…` column. */
export function rangeOf(firsts: Int32Array, list: number): number[] {
  const rows: number[] = [];
  for (let row = firsts[list]; row < firsts[list + 1]; row++) rows.push(row);
  return rows;
}

/** The rows of a sorted column that hold a value. */
export function rowsWith(sorted: Int32Array, value: number): number[] {
  let low = 0;
  for (let high = sorted.length; low < high;) {
    const middle = (low + high) >> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }

  const rows: number[] = [];
  while (low < sorted.length && sorted[low] === value) rows.push(low++);
  return rows;
}

export function getOrCompute<Key, Value>(
  known: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  make: () => NoInfer<Value>,
): Value {
  let value = known.get(key);
  if (value === undefined) known.set(key, (value = make()));
  return value;
}
