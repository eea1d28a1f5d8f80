import {
  metresBetween,
  NEARBY_STOP_METRES,
  t,
  UNNAMED_POINT,
  type Place,
  type Point,
} from '@halto/contract';
import { shownName, type StopGroup } from '../timetable/layout';
import { mapPlace } from './placeIds';

/** In ids, which are the same in every language. */
const NEAR = 'Near ';

/** A point where the map has nothing to lend it a name. */
export function barePoint(point: Point, stop: StopGroup | undefined): Place {
  const place = mapPlace('address', stop ? NEAR + stop.name : UNNAMED_POINT, point);
  return { ...place, name: nameBeside(stop) };
}

/** Words a bare point that was read from its id. Any other place keeps its name. */
export function inRidersWords(place: Place, groups: readonly StopGroup[]): Place {
  // An id's position is rounded, and a stop may have moved since.
  const isNamed = (group: StopGroup): boolean =>
    NEAR + group.name === place.name && metresBetween(place, group) <= 2 * NEARBY_STOP_METRES;

  const stop = place.name.startsWith(NEAR) ? groups.find(isNamed) : undefined;
  return stop || place.name === UNNAMED_POINT ? { ...place, name: nameBeside(stop) } : place;
}

function nameBeside(stop: StopGroup | undefined): string {
  return stop ? t('planning.point.nearStop', { stop: shownName(stop) }) : t('common.unnamedPoint');
}
