import Flatbush from 'flatbush';
import type { Lines } from './network';
import { bearing, distance, type Spot } from './plane';

/** A place where a line comes closest to a spot. */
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

  /**
   * Where lines pass within a distance, nearest first. One that winds may pass several times.
   * Given flags, only the lines that have one of them count.
   */
  near(spot: Spot, metres: number, flags?: number): Projection[] {
    const { x, y } = spot;
    const found: Projection[] = [];

    for (const line of this.inBox(
      { x: x - metres, y: y - metres },
      { x: x + metres, y: y + metres },
    )) {
      if (flags === undefined || this.lines.flags[line] & flags)
        this.addPasses(found, line, spot, metres);
    }
    return found.sort(byDistance);
  }

  project(line: number, spot: Spot): Projection {
    const found: Projection[] = [];
    this.addPasses(found, line, spot, Infinity);
    return found.sort(byDistance)[0];
  }

  bearingAt({ after }: Projection): number {
    const { x, y } = this.lines;
    return bearing({ x: x[after], y: y[after] }, { x: x[after + 1], y: y[after + 1] });
  }

  /** Adds each place where a line stops coming closer. */
  private addPasses(found: Projection[], line: number, spot: Spot, maxMetres: number): void {
    const { start, x, y } = this.lines;
    const last = start[line + 1] - 1;
    const firstFound = found.length;
    let passed = 0;

    // The last point counts as a segment of no length.
    for (let at = start[line], isNearing = true; at <= last; at++) {
      const east = at < last ? x[at + 1] - x[at] : 0;
      const north = at < last ? y[at + 1] - y[at] : 0;
      const length = Math.sqrt(east * east + north * north);
      const ahead =
        length > 0 ? ((spot.x - x[at]) * east + (spot.y - y[at]) * north) / length ** 2 : 0;

      if (ahead < 1 && (ahead > 0 || isNearing)) {
        const part = Math.max(ahead, 0);
        const foot = { x: x[at] + east * part, y: y[at] + north * part };
        const metres = distance(spot, foot);
        const [share, after] = [passed + length * part, Math.min(at, last - 1)];
        if (metres <= maxMetres) found.push({ line, x: foot.x, y: foot.y, metres, share, after });
      }
      isNearing = ahead >= 1;
      passed += length;
    }
    for (let at = firstFound; at < found.length; at++) found[at].share /= passed || 1;
  }
}

function byDistance(a: Projection, b: Projection): number {
  return a.metres - b.metres;
}
