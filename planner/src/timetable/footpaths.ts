import { levelMetres, StationRouter } from '../stations';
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
  const streets = buildStreetNetwork(map, [...stopSites(timetable), ...timetable.entrances]);
  const footpaths = findFootpaths(timetable, new StreetRouter(streets));

  return { timetable: { ...timetable, footpaths }, streets };
}

type Footpath = Pick<StopWalk, 'stop' | 'metres' | 'stepFreeMetres'>;

/** An idle stop keeps its walks to and from served ones, since live data may send a vehicle there. */
function findFootpaths(timetable: Timetable, streets: StreetRouter): Footpaths {
  const { stops, groups } = timetable;
  const router = new StationRouter(timetable, streets);
  const isServed = (stop: StopIndex): boolean => groups[stops[stop].group].callCount > 0;

  const walksFrom = (stop: StopIndex): Footpath[] =>
    timetable.pathways.length === 0 ? streets.walksFromStop(stop) : footpathsFrom(router, stop);

  const ofServed = stops.map((_, from) => (isServed(from) ? walksFrom(from) : []));
  const idle = new Set(
    ofServed.flatMap(walks => walks.map(({ stop }) => stop).filter(stop => !isServed(stop))),
  );

  return packFootpaths(
    ofServed.map((walks, from) =>
      idle.has(from) ? walksFrom(from).filter(({ stop }) => isServed(stop)) : walks,
    ),
  );
}

function footpathsFrom(router: StationRouter, from: StopIndex): Footpath[] {
  const { any, stepFree } = router.walksFromStop(from);

  return Array.from(any, ([stop, walk]) => {
    const level = stepFree.get(stop);
    return { stop, metres: levelMetres(walk), stepFreeMetres: level ? levelMetres(level) : null };
  });
}

export function packFootpaths(walksByStop: readonly Footpath[][]): Footpaths {
  const walks = walksByStop.flat();

  return {
    firstOfStop: firstsOf(walksByStop.map(list => list.length)),
    to: new Int32Array(walks.map(walk => walk.stop)),
    metres: new Uint16Array(walks.map(walk => walk.metres)),
    stepFreeMetres: new Uint16Array(walks.map(walk => walk.stepFreeMetres ?? NO_STEP_FREE_WAY)),
  };
}
