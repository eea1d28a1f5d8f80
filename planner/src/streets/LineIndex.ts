import Flatbush from 'flatbush';
import type { Lines } from './network';
import { bearing, type Spot } from './plane';

/** The place on a line that is closest to a spot. */
export interface Projection extends Spot {
  line: number;
  metres: number;
  /** From 0 at the line's start to 1 at its end. */
  share: number;
  /** The line's last point before it. */
  after: number;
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

  /** Every line that enters the box between two corners, and some that do not. */
  inBox(a: Spot, b: Spot): number[] {
    const [west, south] = [Math.min(a.x, b.x), Math.min(a.y, b.y)];
    return this.boxes?.search(west, south, Math.max(a.x, b.x), Math.max(a.y, b.y)) ?? [];
  }

  /** The lines within a distance, nearest first. Given flags, only those that have one of them. */
  near(spot: Spot, metres: number, flags?: number): Projection[] {
    const { x, y } = spot;
    return this.inBox({ x: x - metres, y: y - metres }, { x: x + metres, y: y + metres })
      .filter(line => flags === undefined || this.lines.flags[line] & flags)
      .map(line => this.project(line, spot))
      .filter(projection => projection.metres <= metres)
      .sort((a, b) => a.metres - b.metres);
  }

  project(line: number, spot: Spot): Projection {
    const { start, x, y } = this.lines;
    const first = start[line];
    const closest = { line, x: x[first], y: y[first], metres: 0, share: 0, after: first };
    let closestSquared = (x[first] - spot.x) ** 2 + (y[first] - spot.y) ** 2;
    let closestAlong = 0;
    let passed = 0;

    for (let at = first; at < start[line + 1] - 1; at++) {
      const east = x[at + 1] - x[at];
      const north = y[at + 1] - y[at];
      const length = Math.sqrt(east * east + north * north);
      const ahead = (spot.x - x[at]) * east + (spot.y - y[at]) * north;
      const share = length > 0 ? Math.min(Math.max(ahead / length ** 2, 0), 1) : 0;
      const squared = (x[at] + east * share - spot.x) ** 2 + (y[at] + north * share - spot.y) ** 2;

      if (squared < closestSquared) {
        closestSquared = squared;
        closestAlong = passed + length * share;
        closest.x = x[at] + east * share;
        closest.y = y[at] + north * share;
        closest.after = at;
      }
      passed += length;
    }

    closest.metres = Math.sqrt(closestSquared);
    closest.share = passed > 0 ? closestAlong / passed : 0;
    return closest;
  }

  bearingAt({ after }: Projection): number {
    const { x, y } = this.lines;
    return bearing({ x: x[after], y: y[after] }, { x: x[after + 1], y: y[after + 1] });
  }
}
