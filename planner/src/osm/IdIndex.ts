import { Columns } from '../gtfs/columns';

export const UNKNOWN = -1;

/** Numbers OpenStreetMap ids from 0 as they come. A region has more than a `Map` can hold. */
export class IdIndex {
  private readonly rows = new Columns(rows => ({ id: new Float64Array(rows) }));
  private sorted = true;
  /** The number of each row, once ids that came out of order have been sorted. */
  private numbers: Int32Array | null = null;
  private lastFound = 0;

  /** All ids are added before the first is looked up. */
  add(id: number): void {
    const row = this.rows.addRow();
    const ids = this.rows.arrays.id;
    ids[row] = id;
    if (row > 0 && id < ids[row - 1]) this.sorted = false;
  }

  numberOf(id: number): number {
    if (!this.sorted) this.sort();
    const { length } = this.rows;
    const ids = this.rows.arrays.id;

    // The nodes of a way were mostly drawn one after another, so it pays to look nearby first.
    let low = Math.max(this.lastFound - 16, 0);
    let high = Math.min(this.lastFound + 16, length - 1);
    if (id < ids[low]) low = 0;
    if (id > ids[high]) high = length - 1;

    while (low < high) {
      const middle = (low + high) >>> 1;
      if (ids[middle] < id) low = middle + 1;
      else high = middle;
    }
    if (low >= length || ids[low] !== id) return UNKNOWN;

    this.lastFound = low;
    return this.numbers ? this.numbers[low] : low;
  }

  private sort(): void {
    const ids = this.rows.arrays.id.subarray(0, this.rows.length);
    this.numbers = Int32Array.from(ids.keys()).sort((a, b) => ids[a] - ids[b]);
    ids.sort();
    this.sorted = true;
  }
}
