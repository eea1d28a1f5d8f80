export type Column = Uint8Array | Int32Array | Uint32Array | Float32Array | Float64Array;

/** A table of millions of rows, one typed array for each column. */
export class Columns<Arrays extends Record<keyof Arrays, Column>> {
  length = 0;
  arrays: Arrays;
  private capacity = 64;

  constructor(private readonly allocate: (rows: number) => Arrays) {
    this.arrays = allocate(this.capacity);
  }

  /** Returns the new row's number. Read `arrays` afterwards, since growing replaces them. */
  addRow(): number {
    if (this.length === this.capacity) {
      // Long strides leave less garbage, and rows that are never written take no memory.
      this.capacity *= 4;
      const larger = this.allocate(this.capacity);
      for (const name in larger) larger[name].set(this.arrays[name]);
      this.arrays = larger;
    }
    return this.length++;
  }

  /** Sorts the rows by owner, then sequence. Returns where each owner's rows start, and the end. */
  sort(owner: Int32Array, sequence: Uint32Array, ownerCount: number): Int32Array {
    const starts = new Int32Array(ownerCount + 1);
    for (let row = 0; row < this.length; row++) starts[owner[row] + 1]++;
    for (let index = 0; index < ownerCount; index++) starts[index + 1] += starts[index];

    const order = new Int32Array(this.length);
    const next = starts.slice();
    const unsorted = new Set<number>();
    let hasMoved = false;
    for (let row = 0; row < this.length; row++) {
      const place = next[owner[row]]++;
      order[place] = row;
      hasMoved ||= place !== row;
      if (place > starts[owner[row]] && sequence[order[place - 1]] > sequence[row])
        unsorted.add(owner[row]);
    }

    for (const index of unsorted) {
      order
        .subarray(starts[index], starts[index + 1])
        .sort((a, b) => sequence[a] - sequence[b] || a - b);
    }
    if (hasMoved || unsorted.size > 0) this.reorder(order);
    return starts;
  }

  copyRow(from: number, to: number): void {
    for (const name in this.arrays) this.arrays[name][to] = this.arrays[name][from];
  }

  private reorder(order: Int32Array): void {
    const before = new Float64Array(this.length);
    for (const name in this.arrays) {
      const column = this.arrays[name];
      before.set(column.subarray(0, this.length));
      for (let place = 0; place < order.length; place++) column[place] = before[order[place]];
    }
  }
}
