import { LineIndex } from './LineIndex';
import { Obstacle, WATERS_EDGE, type Lines } from './network';
import { bearing, between, crossingShare, distance, isLeftOf, type Spot } from './plane';

/** A door in a wall, or a path that ends at a fence, is on both sides of it. */
const TOUCHING_METRES = 0.3;
/** A long line is looked along in stretches, since its box would hold half the town. */
const STRETCH_METRES = 150;
const SECTOR_DEGREES = 5;
const DIRECTIONS = 8;

/** Tells what stands in the way of someone who leaves the mapped ways. */
export class Obstacles {
  private readonly index: LineIndex;
  /** By direction. Questions come in their hundreds from one spot, and mostly have one answer. */
  private readonly lastInTheWay = new Int32Array(360 / SECTOR_DEGREES + 1);

  constructor(private readonly lines: Lines) {
    this.index = new LineIndex(lines);
  }

  /** Whether the straight line crosses any `Obstacle` but the `passable` ones. */
  separate(from: Spot, to: Spot, passable = 0): boolean {
    if (this.lines.flags.length === 0) return false;

    const blocks = (line: number): boolean => (this.crossed(line, from, to) & ~passable) !== 0;
    const direction = Math.round(bearing(from, to) / SECTOR_DEGREES) + 180 / SECTOR_DEGREES;
    if (blocks(this.lastInTheWay[direction])) return true;

    const stretches = Math.ceil(distance(from, to) / STRETCH_METRES);
    for (let stretch = 0; stretch < stretches; stretch++) {
      const start = between(from, to, stretch / stretches);
      const line = this.index
        .inBox(start, between(from, to, (stretch + 1) / stretches))
        .find(blocks);
      if (line === undefined) continue;

      this.lastInTheWay[direction] = line;
      return true;
    }
    return false;
  }

  /** Whether there is one within a distance in every direction. */
  surround(spot: Spot, metres: number): boolean {
    for (let direction = 0.5; direction < DIRECTIONS; direction++) {
      const angle = (2 * Math.PI * direction) / DIRECTIONS;
      const end = { x: spot.x + Math.sin(angle) * metres, y: spot.y + Math.cos(angle) * metres };
      if (!this.separate(spot, end)) return false;
    }
    return true;
  }

  private crossed(line: number, from: Spot, to: Spot): number {
    const { start, x, y, flags } = this.lines;
    const margin = TOUCHING_METRES / distance(from, to);
    let obstacles = 0;

    for (let at = start[line] + 1; at < start[line + 1]; at++) {
      const a = { x: x[at - 1], y: y[at - 1] };
      const b = { x: x[at], y: y[at] };
      const share = crossingShare(from, to, a, b);
      if (!(share > margin && share < 1 - margin)) continue;

      const entersWater = flags[line] & WATERS_EDGE && isLeftOf(a, b, from);
      obstacles |= entersWater ? Obstacle.water : flags[line];
    }
    return obstacles;
  }
}
