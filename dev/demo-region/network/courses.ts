import { metresBetween, type Point } from '@halto/contract';
import { along, blocksBetween, keyOf, pointAt, type Spot } from '../grid';
import { LINES, type Line } from './lines';
import { roadPath } from './roadPath';
import { stopNamed, STOPS, type Stop } from './stops';

export interface Platform {
  id: string;
  stop: Stop;
  code: string;
  position: Point;
}

export interface Call {
  platform: Platform;
  /** Rises in tens: real feeds have gaps too. */
  sequence: number;
  metres: number;
  /** Minutes after the run's start. */
  arrival: number;
  departure: number;
}

/** One direction of a line. */
export interface Course {
  id: string;
  routeId: string;
  line: Line;
  direction: 0 | 1;
  headsign: string;
  shape: (Point & { metres: number })[];
  calls: Call[];
}

interface Itinerary {
  path: Spot[];
  halts: { platform: Platform; step: number }[];
}

const KERB_BLOCKS = 0.06;
const TRACK_SPACING_BLOCKS = 0.05;
const HUB = 'Hauptbahnhof';

const stopsBySpot = new Map(STOPS.map(stop => [keyOf(stop.spot), stop]));

function platformOf(stop: Stop, code: string, spot: Spot): Platform {
  return { id: `${stop.id}:${code}`, stop, code, position: pointAt(spot) };
}

/** Buses that leave a stop the same way share a kerb. Kerbs are lettered as they come into use. */
function kerbAt(stop: Stop, towards: Spot, kerbs: Map<string, Platform>): Platform {
  const key = `${stop.id} ${keyOf(towards)}`;
  const letter = 'ABCDEF'[[...kerbs.values()].filter(kerb => kerb.stop === stop).length];
  const kerb =
    kerbs.get(key) ?? platformOf(stop, letter, along(stop.spot, towards, 0.25, KERB_BLOCKS));

  kerbs.set(key, kerb);
  return kerb;
}

function byRoad(via: Stop[], kerbs: Map<string, Platform>): Itinerary {
  const stretches = via.slice(1).flatMap((to, index) => roadPath(via[index].spot, to.spot));
  const path = [via[0].spot, ...stretches];

  const halts = path.flatMap((spot, step) => {
    const stop = stopsBySpot.get(keyOf(spot));
    return stop ? [{ platform: kerbAt(stop, path[step + 1] ?? path[step - 1], kerbs), step }] : [];
  });
  return { path, halts };
}

function byRail(via: Stop[], track: Spot[], code: string): Itinerary {
  const steps = via.map(stop => {
    const distances = track.map(spot => blocksBetween(spot, stop.spot));
    return distances.indexOf(Math.min(...distances));
  });
  const stretch = track.slice(Math.min(...steps), Math.max(...steps) + 1);
  const aside = (2.5 - Number(code)) * TRACK_SPACING_BLOCKS;

  return {
    path: steps[0] < steps[1] ? stretch : stretch.reverse(),
    halts: steps.map((step, index) => ({
      platform: platformOf(via[index], code, along(track[step], track[step + 1], 0, aside)),
      step: Math.abs(step - steps[0]),
    })),
  };
}

function secondsToCover(metres: number, { kind }: Line): number {
  if (kind === 'rail') return 75 + metres / (metres > 5000 ? 30 : 21);
  return 25 + metres / (metres > 800 ? 14 : 8);
}

function measured(path: Spot[]): Course['shape'] {
  let metres = 0;
  return path.map(pointAt).map((point, step, points) => {
    metres += metresBetween(points[step - 1] ?? point, point);
    return { ...point, metres: Math.round(metres) };
  });
}

function timedCalls(line: Line, { halts }: Itinerary, shape: Course['shape']): Call[] {
  const calls: Call[] = [];
  let seconds = 0;

  for (const [index, { platform, step }] of halts.entries()) {
    const { metres } = shape[step];
    const previous = calls.at(-1);
    if (previous) seconds += Math.max(60, secondsToCover(metres - previous.metres, line));

    const arrival = Math.round(seconds / 60);
    if (platform.stop.name === HUB && previous && index < halts.length - 1) seconds += 60;
    calls.push({
      platform,
      sequence: 10 * (index + 1),
      metres,
      arrival,
      departure: Math.round(seconds / 60),
    });
  }
  return calls;
}

function courseOf(line: Line, direction: 0 | 1, kerbs: Map<string, Platform>): Course {
  const outward = line.via.split(' > ').map(stopNamed);
  const via = direction === 0 ? outward : outward.toReversed();
  const { rail } = line;
  const itinerary = rail ? byRail(via, rail.track, rail.platforms[direction]) : byRoad(via, kerbs);

  const routeId = line.name.replace(' ', '');
  const terminus = via[via.length - 1];
  const shape = measured(itinerary.path);

  return {
    id: `${routeId}-${direction}`,
    routeId,
    line,
    direction,
    headsign: terminus === via[0] ? `Ring via ${via[1].name}` : terminus.name,
    shape,
    calls: timedCalls(line, itinerary, shape),
  };
}

function allCourses(): Course[] {
  const kerbs = new Map<string, Platform>();
  return LINES.flatMap(line => [courseOf(line, 0, kerbs), courseOf(line, 1, kerbs)]);
}

export const COURSES = allCourses();
