import type { Point } from '@halto/contract';
import Flatbush from 'flatbush';

/** A border as its straight pieces in any order: lon, lat, lon, lat of each. */
export type Outline = Float64Array;

const PIECE = 4;

/** Null unless the lines close, which they do not where the edge of the map cuts them. */
export function outlineOf(lines: readonly (readonly Point[])[]): Outline | null {
  const looseEnds = new Set<string>();
  for (const { lat, lon } of lines.flatMap(line => [line[0], line[line.length - 1]])) {
    if (!looseEnds.delete(`${lat} ${lon}`)) looseEnds.add(`${lat} ${lon}`);
  }

  const pieces = lines.flatMap(line =>
    line.slice(1).flatMap((to, at) => [line[at].lon, line[at].lat, to.lon, to.lat]),
  );
  return looseEnds.size === 0 && pieces.length > 0 ? new Float64Array(pieces) : null;
}

/** Finds the outlines around a point. Holes and exclaves count, by the even-odd rule. */
export class OutlineIndex {
  private readonly pieces: Flatbush[];
  private readonly boxes: Flatbush | null;

  constructor(private readonly outlines: readonly Outline[]) {
    this.pieces = outlines.map(indexBoxes);
    const boxes = this.pieces.flatMap(({ minX, minY, maxX, maxY }) => [minX, minY, maxX, maxY]);
    this.boxes = boxes.length > 0 ? indexBoxes(boxes) : null;
  }

  /** The first of the outlines that holds the point. */
  firstAround(point: Point): number | undefined {
    return this.boxes
      ?.search(point.lon, point.lat, point.lon, point.lat)
      .sort((a, b) => a - b)
      .find(outline => this.holds(outline, point));
  }

  private holds(outline: number, { lat, lon }: Point): boolean {
    const crossings = this.pieces[outline].search(lon, lat, Infinity, lat, piece => {
      const [x0, y0, x1, y1] = this.outlines[outline].subarray(piece * PIECE, (piece + 1) * PIECE);
      return y0 > lat !== y1 > lat && lon < x0 + ((lat - y0) / (y1 - y0)) * (x1 - x0);
    });
    return crossings.length % 2 === 1;
  }
}

function indexBoxes(corners: ArrayLike<number>): Flatbush {
  const index = new Flatbush(corners.length / PIECE);
  for (let at = 0; at < corners.length; at += PIECE) {
    const [x0, y0, x1, y1] = [corners[at], corners[at + 1], corners[at + 2], corners[at + 3]];
    index.add(Math.min(x0, x1), Math.min(y0, y1), Math.max(x0, x1), Math.max(y0, y1));
  }
  index.finish();
  return index;
}
