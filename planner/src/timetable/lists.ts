/** The `first…` column of a list of lists with these lengths. */
export function firstsOf(lengths: ArrayLike<number>): Int32Array {
  const firsts = new Int32Array(lengths.length + 1);
  for (let list = 0; list < lengths.length; list++) firsts[list + 1] = firsts[list] + lengths[list];
  return firsts;
}

export function getOrCompute<Key, Value>(
  known: Map<Key, Value>,
  key: Key,
  make: () => NoInfer<Value>,
): Value {
  let value = known.get(key);
  if (value === undefined) known.set(key, (value = make()));
  return value;
}
