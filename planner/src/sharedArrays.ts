interface NumberArray {
  set(values: ArrayLike<number>): void;
}

interface NumberArrayType<Numbers extends NumberArray> {
  readonly BYTES_PER_ELEMENT: number;
  readonly prototype: Numbers;
  new (buffer: SharedArrayBuffer): NoInfer<Numbers>;
}

/** A typed array of zeros, on memory that worker threads share instead of copying. */
export function sharedArray<Numbers extends NumberArray>(
  Type: NumberArrayType<Numbers>,
  length: number,
): Numbers {
  return new Type(new SharedArrayBuffer(length * Type.BYTES_PER_ELEMENT));
}

export function sharedCopy<Numbers extends NumberArray>(
  Type: NumberArrayType<Numbers>,
  values: ArrayLike<number>,
): Numbers {
  const copy = sharedArray(Type, values.length);
  copy.set(values);
  return copy;
}
