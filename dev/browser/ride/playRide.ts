import {
  decodePath,
  expectedArrival,
  expectedDeparture,
  isRide,
  metresAlong,
  metresBetween,
  pointId,
  type Journey,
  type Leg,
  type Point,
} from '@halto/contract';
import { addSeconds, differenceInSeconds } from 'date-fns';
import { control } from '../control';
import { movePhone, readPhone, skipTime } from '../phone/store';
import { findPlace, readApi, readRegion, readStartPoint } from '../region';
import { Trace } from './Trace';

export interface RideWish {
  to: string;
  walksAway: boolean;
}

/** Metres a second. */
const PACE = { walk: 1.4, slowestRide: 8, fastestRide: 45 };
const DWELL_SECONDS = 25;
const DWELL_FIXES = 6;
const WALK_AWAY_DEGREES = 0.013;
const MS_PER_FIX = 20;

const secondsPerFix = (metresPerSecond: number): number => Math.min(20, 120 / metresPerSecond);

async function findJourney(from: Point, to: string): Promise<Journey> {
  const query = `from=${pointId(from)}&to=${pointId(await findPlace(to))}`;
  const { journeys } = await readApi<{ journeys: Journey[] }>(`/journeys?${query}`);

  const found = journeys.find(journey => !journey.cancelled && journey.legs.some(isRide));
  if (!found) throw new Error(`Nothing runs from here to "${to}".`);
  return readApi(`/journeys/${encodeURIComponent(found.id)}`);
}

/** Keeps to the timetable, and halts at every stop. */
function ride(trace: Trace, leg: Leg, start: Date): void {
  const secondsUntil = (instant: Date | string): number =>
    differenceInSeconds(instant, start) - trace.last.second;
  const ahead = decodePath(leg.path ?? '');
  const calls = (leg.intermediateStops ?? []).filter(call => !call.skipped);

  trace.follow([leg.from], PACE.walk);
  trace.wait(secondsUntil(expectedDeparture(leg)));

  for (const call of [...calls, { ...leg, ...leg.to }]) {
    const gaps = ahead.map(point => metresBetween(point, call));
    const path = [...ahead.splice(0, gaps.indexOf(Math.min(...gaps))), call];
    const seconds = Math.max(1, secondsUntil(expectedArrival(call)) - DWELL_SECONDS);
    const pace = metresAlong([trace.last, ...path]) / seconds;

    trace.follow(path, Math.min(PACE.fastestRide, Math.max(PACE.slowestRide, pace)));
    // The app needs several fixes to believe in a halt.
    for (let fix = 0; fix < DWELL_FIXES; fix++) trace.wait(DWELL_SECONDS / DWELL_FIXES);
    trace.wait(secondsUntil(expectedArrival(call)));
  }
}

function traceOf(from: Point, { legs }: Journey, start: Date): Trace {
  const trace = new Trace(from, secondsPerFix);

  for (const leg of legs.slice(0, legs.findLastIndex(isRide) + 1)) {
    if (isRide(leg)) ride(trace, leg, start);
    else trace.follow(decodePath(leg.path ?? ''), PACE.walk);
  }
  return trace;
}

/** Takes the phone on the next journey from where it is, and moves the clock by as long. */
export async function playRide({ to, walksAway }: RideWish): Promise<void> {
  const from = readPhone().position ?? (await readStartPoint());
  const journey = await findJourney(from, to);
  const start = new Date((await readRegion()).now);
  const phoneStart = Date.now();

  const trace = traceOf(from, journey, start);
  if (walksAway)
    trace.follow([{ ...trace.last, lat: trace.last.lat + WALK_AWAY_DEGREES }], PACE.walk);

  // The server goes first, since it takes no stop from the future. The app hears of it last, since
  // until then the fixes' own timestamps run ahead.
  await control('PUT', '/clock', { now: addSeconds(start, trace.last.second) });
  for (const waypoint of trace.waypoints) {
    movePhone({ ...waypoint, timestamp: phoneStart + waypoint.second * 1000 });
    await new Promise(resolve => setTimeout(resolve, MS_PER_FIX));
  }
  skipTime(trace.last.second * 1000);
}
