import { decodePath, metresBetween, type Leg, type Point, type StreetStep } from '@halto/contract';
import { arrivalOf } from './stages';

/** Nearer than this, a phone cannot tell two places apart. */
export const NEAR_METRES = 25;
const TURN_NOTICE_SECONDS = 10;
/** How much longer than the straight line the way between two stops may be. */
const WINDING = 1.5;

function metresPerSecond({ distanceMetres, durationSeconds }: Leg): number {
  return distanceMetres && durationSeconds ? distanceMetres / durationSeconds : 1;
}

function metresVia(position: Point, from: Point, to: Point): number {
  return metresBetween(from, position) + metresBetween(position, to);
}

/** Whether a way of so many metres between two points can lead through the position. */
function canPass(position: Point, from: Point, to: Point, metres: number): boolean {
  return metresVia(position, from, to) <= metres + 2 * NEAR_METRES;
}

/** The first step, from `first` on, whose way can lead through the position. -1 if none can. */
function stepAt({ steps, from, to, distanceMetres = 0 }: Leg, position: Point, first = 0): number {
  const stretches = steps?.length ? steps : [{ ...from, distanceMetres }];

  return stretches.findIndex(
    (step, index) =>
      index >= first && canPass(position, step, stretches.at(index + 1) ?? to, step.distanceMetres),
  );
}

/** How long the rest of a street leg takes. Null at its end, and away from its way. */
export function streetMsLeft(leg: Leg, position: Point): number | null {
  const metres = metresBetween(position, leg.to);
  if (metres <= NEAR_METRES || stepAt(leg, position) < 0) return null;

  return (metres / metresPerSecond(leg)) * 1000;
}

/** The turn that the rider is about to reach, among the steps after `lastTaken`. */
export function turnAhead(
  leg: Leg,
  position: Point,
  lastTaken: number,
): { index: number; step: StreetStep } | null {
  const index = stepAt(leg, position, lastTaken) + 1;
  const step = leg.steps?.at(index);
  const noticeMetres = Math.max(NEAR_METRES, metresPerSecond(leg) * TURN_NOTICE_SECONDS);

  return index > 0 && step && metresBetween(position, step) <= noticeMetres
    ? { index, step }
    : null;
}

function isOnPath({ path = '' }: Leg, position: Point): boolean {
  return decodePath(path).some((to, index, points) => {
    const from = points[Math.max(0, index - 1)];
    return canPass(position, from, to, metresBetween(from, to) + 2 * NEAR_METRES);
  });
}

type Time = [planned: string, live: string | null];

/** Feeds drop the stops behind a vehicle, and a planned time beside a live one would add the delay. */
function msBetween([plannedFrom, liveFrom]: Time, [plannedTo, liveTo]: Time): number {
  return liveFrom && liveTo
    ? Date.parse(liveTo) - Date.parse(liveFrom)
    : Date.parse(plannedTo) - Date.parse(plannedFrom);
}

/** How long a ride takes from the position to its end. Null away from its line. */
export function rideMsLeft(ride: Leg, position: Point, now: number): number | null {
  const { plannedDep, liveDep, plannedArr, liveArr, intermediateStops = [] } = ride;
  const starts = [{ ...ride.from, plannedDep, liveDep }, ...intermediateStops];
  const ends = [...intermediateStops, { ...ride.to, plannedArr, liveArr }];

  const hops = starts.map((start, index) => {
    const end = ends[index];
    const straight = metresBetween(start, end);
    const via = metresVia(position, start, end);
    const shareLeft = metresBetween(position, end) / Math.max(1, via);
    const arrives: Time = [end.plannedArr, end.liveArr];

    return {
      isNear: canPass(position, start, end, straight * WINDING),
      detour: via - straight,
      msLeft:
        shareLeft * msBetween([start.plannedDep, start.liveDep], arrives) +
        msBetween(arrives, [plannedArr, liveArr]),
    };
  });
  if (!hops.some(hop => hop.isNear) && !isOnPath(ride, position)) return null;

  // Where a line passes one spot twice, the clock tells which time this is.
  const leastDetour = Math.min(...hops.map(hop => hop.detour));
  const byClock = arrivalOf(ride) - now;
  return hops
    .filter(hop => hop.detour <= leastDetour + 2 * NEAR_METRES)
    .map(hop => hop.msLeft)
    .sort((one, other) => Math.abs(one - byClock) - Math.abs(other - byClock))[0];
}
