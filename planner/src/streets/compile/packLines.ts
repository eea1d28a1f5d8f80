import Flatbush from 'flatbush';
import type { LineList } from '../../osm';
import { sharedArray, sharedCopy } from '../../sharedArrays';
import type { Lines, Plane } from '../network';
import { planeAround, toSpot } from '../plane';

/** The first and last point of each line, among those of a `LineList`. */
type Spans = Record<'first' | 'last', Int32Array>;

export function planeOf(lines: LineList): Plane {
  if (lines.length === 0) return planeAround([]);

  let nearestPole = lines.nodeAt(0);
  for (let point = 0, { length } = lines.nodes; point < length; point++) {
    const node = lines.nodeAt(point);
    if (Math.abs(node.lat) > Math.abs(nearestPole.lat)) nearestPole = node;
  }
  return planeAround([[lines.nodeAt(0), nearestPole]]);
}

/** A line's kind becomes its flags. */
export function packList(list: LineList, plane: Plane): Lines {
  const lines = new Int32Array(list.length);
  const spans = {
    first: lines.map((_, line) => list.firstPoint(line)),
    last: lines.map((_, line) => list.lastPoint(line)),
  };
  return packLines(
    list,
    plane,
    spans,
    lines.map((_, line) => list.kindOf(line)),
  );
}

export function packLines(
  list: LineList,
  plane: Plane,
  { first, last }: Spans,
  flags: ArrayLike<number>,
): Lines {
  const start = sharedArray(Int32Array, first.length + 1);
  for (let line = 0; line < first.length; line++)
    start[line + 1] = start[line] + last[line] - first[line] + 1;

  const x = sharedArray(Float32Array, start[first.length]);
  const y = sharedArray(Float32Array, start[first.length]);
  const boxes = first.length > 0 && new Flatbush(first.length, 16, Float32Array, SharedArrayBuffer);

  for (let line = 0; boxes && line < first.length; line++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let at = start[line], point = first[line]; point <= last[line]; at++, point++) {
      ({ x: x[at], y: y[at] } = toSpot(plane, list.nodeAt(point)));
      west = Math.min(west, x[at]);
      east = Math.max(east, x[at]);
      south = Math.min(south, y[at]);
      north = Math.max(north, y[at]);
    }
    boxes.add(west, south, east, north);
  }
  if (boxes) boxes.finish();

  return {
    start,
    x,
    y,
    flags: sharedCopy(Uint16Array, flags),
    boxes: boxes ? new Uint8Array(boxes.data) : sharedArray(Uint8Array, 0),
  };
}
