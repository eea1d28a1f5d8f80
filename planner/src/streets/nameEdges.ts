import type { Tags } from '../osm';
import { isRoad, wayKind } from './access';
import type { DraftEdge } from './cutEdges';
import type { LineIndex } from './LineIndex';
import { lengthOf, spotAlong, turnAngle } from './plane';

const PAVEMENT_KINDS = new Set(['footway', 'cycleway', 'path']);
const PAVEMENT_METRES = 20;
const PARALLEL_DEGREES = 25;

/** A name for each edge, or ''. A pavement that is mapped apart takes that of its street. */
export function nameEdges(edges: readonly DraftEdge[], lines: LineIndex): string[] {
  const names = edges.map(({ tags }) => ownName(tags));
  const isStreet = edges.map(({ tags }) => Boolean(tags.name) && isRoad(tags) && !tags.tunnel);

  function streetBeside(edge: number): string {
    const spots = lines.spots(edge);
    const middle = spotAlong(spots, lengthOf(spots) / 2);
    const course = lines.project(edge, middle).bearing;

    let nearest = { name: '', metres: PAVEMENT_METRES };
    for (const street of lines.around(middle, PAVEMENT_METRES).filter(near => isStreet[near])) {
      const { metres, bearing } = lines.project(street, middle);
      const angle = Math.abs(turnAngle(course, bearing));
      const parallel = Math.min(angle, 180 - angle) <= PARALLEL_DEGREES;
      if (parallel && metres < nearest.metres) nearest = { name: names[street], metres };
    }
    return nearest.name;
  }

  return edges.map(({ tags }, edge) => {
    const mayBePavement = PAVEMENT_KINDS.has(wayKind(tags)) && tags.tunnel !== 'yes';
    return names[edge] || (mayBePavement ? streetBeside(edge) : '');
  });
}

function ownName(tags: Tags): string {
  return tags.name ?? (isRoad(tags) ? tags.ref?.replaceAll(';', ' / ') : undefined) ?? '';
}
