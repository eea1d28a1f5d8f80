// The app's own rules for a journey under way, without React, for tests that run the real planner.
import {
  decodePath,
  expectedArrival,
  expectedDeparture,
  metresAlong,
  metresBetween,
  type Journey,
  type Leg,
  type Point,
} from '@halto/contract';
import './withoutPhone';
import { cuesOf } from '../../../mobile/src/features/companion/utils/cues';
import { NO_TRAIL, whereaboutsOf } from '../../../mobile/src/whereabouts';

export { rememberRegion } from '../../../mobile/src/store/region';
export * from '../../../mobile/src/whereabouts';

/** Each call is one moment of the companion's, and gives what it says then. */
export function companion(trail = NO_TRAIL) {
  let given: string[] = [];

  return (journey: Journey, now: number, position: Point | null) => {
    const whereabouts = whereaboutsOf({ journey, now, position }, trail);
    const cues = cuesOf(whereabouts, given);
    [trail, given] = [whereabouts.trail, cues.given];
    return { whereabouts, said: cues.due.map(cue => cue.title) };
  };
}

/** The points of a leg's path, each with the time at which it is passed. */
function trackOf(leg: Leg) {
  const path = decodePath(leg.path!);
  const track = [{ ...leg.from, at: Date.parse(expectedDeparture(leg)) }];

  for (const call of [...(leg.intermediateStops ?? []), { ...leg, ...leg.to }]) {
    const last = track.at(-1)!;
    const gaps = path.map(point => metresBetween(point, call));
    const points = [last, ...path.splice(0, gaps.indexOf(Math.min(...gaps))), call];
    const msPerMetre = (Date.parse(expectedArrival(call)) - last.at) / (metresAlong(points) || 1);

    for (const point of points.slice(1)) {
      const before = track.at(-1)!;
      track.push({ ...point, at: before.at + metresBetween(before, point) * msPerMetre });
    }
    if (!('index' in call)) track.push({ ...call, at: Date.parse(expectedDeparture(call)) });
  }
  return track;
}

/** Where somebody is at any time who travels these legs exactly as they say. */
export function travelling(legs: Leg[]): (now: number) => Point {
  const track = legs.flatMap(trackOf);

  return now => {
    const index = Math.max(
      0,
      track.findLastIndex(({ at }) => at <= now),
    );
    const [from, to = from] = [track[index], track[index + 1]];
    const share = to.at > from.at ? Math.max(0, (now - from.at) / (to.at - from.at)) : 0;
    return {
      lat: from.lat + share * (to.lat - from.lat),
      lon: from.lon + share * (to.lon - from.lon),
    };
  };
}
