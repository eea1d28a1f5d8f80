import { groupBy } from '../groupBy';
import type { MapFeature, MapNode } from './features';

export function isRing(line: readonly MapNode[]): boolean {
  return line.length > 3 && line[0].node === line[line.length - 1].node;
}

/** An area's lines, joined end to end. Each that closes into a ring has the area on its right. */
export function outlineOf({ lines, innerLines }: MapFeature): MapNode[][] {
  const inner = new Set(innerLines);
  const turned = (clockwise: boolean) => (line: MapNode[]) =>
    isClockwise(line) === clockwise ? line : line.toReversed();

  return [
    ...joinLines(lines.filter(line => !inner.has(line))).map(turned(true)),
    ...joinLines(innerLines).map(turned(false)),
  ];
}

function joinLines(lines: readonly MapNode[][]): MapNode[][] {
  const ends = lines.flatMap(line =>
    [line[0], line[line.length - 1]].map(({ node }) => ({ node, line })),
  );
  const endsAt = groupBy(ends, end => end.node);
  const left = new Set(lines);

  function lengthen(joined: MapNode[]): MapNode[] {
    while (!isRing(joined)) {
      const { node } = joined[joined.length - 1];
      const next = endsAt.get(node)?.find(end => left.has(end.line))?.line;
      if (!next) break;

      left.delete(next);
      for (const point of (next[0].node === node ? next : next.toReversed()).slice(1))
        joined.push(point);
    }
    return joined;
  }

  const joined: MapNode[][] = [];
  for (const line of left) {
    left.delete(line);
    joined.push(lengthen(lengthen([...line]).reverse()));
  }
  return joined;
}

function isClockwise(ring: readonly MapNode[]): boolean {
  let area = 0;
  for (let at = 1; at < ring.length; at++)
    area += (ring[at].lon - ring[at - 1].lon) * (ring[at].lat + ring[at - 1].lat - 2 * ring[0].lat);
  return area > 0;
}
