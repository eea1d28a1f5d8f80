import Flatbush from 'flatbush';
import { sharedCopy } from '../sharedArrays';
import type { Lines } from './network';
import { bearing, type Spot } from './plane';

/** The place on a line that is closest to a spot. */
interface Projection {
  metres: number;
  /** From 0 at the line's start to 1 at its end. */
  share: number;
  bearing: number;
}

export function packLines(lines: readonly (readonly Spot[])[]): Lines {
  const start = [0];
  const x: number[] = [];
  const y: number[] = [];
  const boxes = lines.length > 0 ? new Flatbush(lines.length, 16, Float32Array) : null;

  for (const line of lines) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const spot of line) {
      x.push(spot.x);
      y.push(spot.y);
      [west, east] = [Math.min(west, spot.x), Math.max(east, spot.x)];
      [south, north] = [Math.min(south, spot.y), Math.max(north, spot.y)];
    }
    boxes?.add(west, south, east, north);
    start.push(x.length);
  }
  boxes?.finish();

  return {
    start: sharedCopy(Int32Array, start),
    x: sharedCopy(Float32Array, x),
    y: sharedCopy(Float32Array, y),
    boxes: sharedCopy(Uint8Array, boxes ? new Uint8Array(boxes.data) : []),
  };
}

/** Answers questions of geometry about packed lines. */
export class LineIndex {
  private readonly boxes: Flatbush | null;

  constructor(private readonly lines: Lines) {
    const { buffer, byteOffset, length } = lines.boxes;
    this.boxes = length > 0 ? Flatbush.from(buffer, byteOffset) : null;
  }

  spots(line: number): Spot[] {
    const { start, x, y } = this.lines;
    const spots: Spot[] = [];
    for (let at = start[line]; at < start[line + 1]; at++) spots.push({ x: x[at], y: y[at] });
    return spots;
  }

  /** Every line that comes within a distance of a spot, and some that do not. */
  around({ x, y }: Spot, metres: number): number[] {
    return this.boxes?.search(x - metres, y - metres, x + metres, y + metres) ?? [];
  }

  project(line: number, spot: Spot): Projection {
    const { start, x, y } = this.lines;
    let passed = 0;
    let closestSquared = Infinity;
    let closestAlong = 0;
    let closest = start[line];

    for (let at = start[line]; at < start[line + 1] - 1; at++) {
      const east = x[at + 1] - x[at];
      const north = y[at + 1] - y[at];
      const length = Math.sqrt(east * east + north * north);
      const ahead = (spot.x - x[at]) * east + (spot.y - y[at]) * north;
      const share = length > 0 ? Math.min(Math.max(ahead / length ** 2, 0), 1) : 0;
      const squared = (x[at] + east * share - spot.x) ** 2 + (y[at] + north * share - spot.y) ** 2;

      if (squared < closestSquared) {
        closestSquared = squared;
        closestAlong = passed + length * share;
        closest = at;
      }
      passed += length;
    }

    return {
      metres: Math.sqrt(closestSquared),
      share: passed > 0 ? closestAlong / passed : 0,
      bearing: bearing({ x: x[closest], y: y[closest] }, { x: x[closest + 1], y: y[closest + 1] }),
    };
  }

  /** Whether the straight line between two spots crosses any of the lines. */
  separates(from: Spot, to: Spot): boolean {
    const near = this.boxes?.search(
      Math.min(from.x, to.x),
      Math.min(from.y, to.y),
      Math.max(from.x, to.x),
      Math.max(from.y, to.y),
    );

    return (near ?? []).some(line =>
      this.spots(line).some(
        (spot, at, spots) =>
          at > 0 &&
          isLeftOf(from, to, spots[at - 1]) !== isLeftOf(from, to, spot) &&
          isLeftOf(spots[at - 1], spot, from) !== isLeftOf(spots[at - 1], spot, to),
      ),
    );
  }
}

function isLeftOf(from: Spot, to: Spot, spot: Spot): boolean {
  return (to.x - from.x) * (spot.y - from.y) > (to.y - from.y) * (spot.x - from.x);
}
