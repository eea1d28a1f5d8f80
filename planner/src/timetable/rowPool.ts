import { getOrCompute } from './lists';

/** Rows of integers laid end to end, with each distinct row stored once. */
export class RowPool {
  private values = new Int32Array(256);
  private rowStart = 0;
  private end = 0;
  private hash = 0;
  private readonly rowsByHash = new Map<number, { start: number; length: number }[]>();

  push(value: number): void {
    if (this.end === this.values.length) {
      const larger = new Int32Array(2 * this.end);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.end++] = value;
    this.hash = (Math.imul(this.hash, 0x01000193) + value + 1) | 0;
  }

  /** Ends the row of the values pushed so far, and returns where it or its equal starts. */
  endRow(): number {
    const row = { start: this.rowStart, length: this.end - this.rowStart };
    const candidates = getOrCompute(this.rowsByHash, this.hash, () => []);
    const equal = candidates.find(
      ({ start, length }) => length === row.length && this.repeats(start),
    );

    if (equal) this.end = this.rowStart;
    else candidates.push(row);

    this.rowStart = this.end;
    this.hash = 0;
    return (equal ?? row).start;
  }

  toArray(): Int32Array {
    return this.values.slice(0, this.end);
  }

  private repeats(start: number): boolean {
    const { values, rowStart, end } = this;
    for (let at = rowStart; at < end; at++) {
      if (values[at] !== values[start + at - rowStart]) return false;
    }
    return true;
  }
}
