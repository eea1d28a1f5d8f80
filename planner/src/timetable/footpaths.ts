import {
  buildStreetNetwork,
  stopSites,
  StreetRouter,
  type StopWalk,
  type StreetMap,
  type StreetNetwork,
} from '../streets';
import { NO_STEP_FREE_WAY, type Footpaths, type StopIndex, type Timetable } from './layout';
import { firstsOf } from './lists';

/** Ties a timetable's stops to the map's streets, and gives it the walks between them. */
export function joinStreets(
  timetable: Timetable,
  map: StreetMap | null,
): { timetable: Timetable; streets: StreetNetwork } {
  const streets = buildStreetNetwork(map, stopSites(timetable));
  const footpaths = findFootpaths(timetable, new StreetRouter(streets));

  return { timetable: { ...timetable, footpaths }, streets };
}

/** An idle platform of a served station keeps its walks, since live data may send a train there. */
function findFootpaths({ stops, groups }: Timetable, streets: StreetRouter): Footpaths {
  const isServed = (stop: StopIndex): boolean => groups[stops[stop].group].callCount > 0;

  return packFootpaths(
    stops.map((_, from) =>
      isServed(from) ? streets.walksFromStop(from).filter(walk => isServed(walk.stop)) : [],
    ),
  );
}

export function packFootpaths(walksByStop: readonly StopWalk[][]): Footpaths {
  const walks = walksByStop.flat();

  return {
    firstOfStop: firstsOf(walksByStop.map(list => list.length)),
    to: new Int32Array(walks.map(walk => walk.stop)),
    metres: new Uint16Array(walks.map(walk => walk.metres)),
    stepFreeMetres: new Uint16Array(walks.map(walk => walk.stepFreeMetres ?? NO_STEP_FREE_WAY)),
  };
}
