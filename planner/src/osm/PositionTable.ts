import type { Point } from '@halto/contract';
import type { MapNode } from './osmMap';

const ROW = 3;

/** Positions by OpenStreetMap id. A region has more nodes than a `Map` can hold. */
export class PositionTable {
  /** id, lat, lon, id, lat, lon, … */
  private rows = new Float64Array(1024 * ROW);
  private count = 0;
  private sorted = true;

  add(id: number, { lat, lon }: Point): void {
    const at = this.count++ * ROW;
    if (at === this.rows.length) {
      const larger = new Float64Array(at * 2);
      larger.set(this.rows);
      this.rows = larger;
    }

    if (at > 0 && id < this.rows[at - ROW]) this.sorted = false;
    this.rows[at] = id;
    this.rows[at + 1] = lat;
    this.rows[at + 2] = lon;
  }

  find(id: number): MapNode | null {
    if (!this.sorted) this.sort();

    let low = 0;
    let high = this.count;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const at = middle * ROW;
      if (this.rows[at] === id) return { id, lat: this.rows[at + 1], lon: this.rows[at + 2] };
      if (this.rows[at] < id) low = middle + 1;
      else high = middle;
    }
    return null;
  }

  private sort(): void {
    const unsorted = this.rows.slice();
    Uint32Array.from({ length: this.count }, (_, row) => row * ROW)
      .sort((a, b) => unsorted[a] - unsorted[b])
      .forEach((at, row) => this.rows.set(unsorted.subarray(at, at + ROW), row * ROW));
    this.sorted = true;
  }
}
