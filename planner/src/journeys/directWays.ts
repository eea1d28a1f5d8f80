import { metresBetween, type Place, type RoutingPreferences } from '@halto/contract';
import { z } from 'zod';
import { ceilMinute } from '../search';
import {
  CYCLING_METRES_PER_SECOND,
  walkingMetresPerSecond,
  type RouteSummary,
  type StreetRoute,
  type StreetRouter,
} from '../streets';
import type { WholeWay } from './choice/rule';
import { carStationSchema, type JourneyRequest } from './request';
import { profileOf, secondsFor, streetModes, type StreetMode } from './streetWays';

/** With the request, this is all that it takes to find a direct way again. */
export const directChoiceSchema = z.union([
  z.object({ mode: z.enum(['walk', 'bike']) }),
  z.object({ mode: z.literal('carshare'), station: carStationSchema }),
]);
export type DirectChoice = z.infer<typeof directChoiceSchema>;

/** A walk, or a way by bike or car, that has a length but no time of day yet. */
export interface StreetLeg extends RouteSummary, Partial<Pick<StreetRoute, 'path' | 'steps'>> {
  mode: DirectChoice['mode'];
  from: Place;
  to: Place;
  seconds: number;
  stationId?: string;
}

/** A journey with no timetable in it. Its legs follow each other without a wait. */
export interface DirectWay {
  choice: DirectChoice;
  legs: StreetLeg[];
}

type FindRoute = StreetRouter['measure'];

const MAX_DIRECT_SECONDS = 2 * 60 * 60;
const CAR_METRES_PER_SECOND_AT_BEST = 35;

/** A request's ways without a ride. Each is measured once, and only if it is needed. */
export class DirectWays {
  private readonly measured = new Map<StreetMode, DirectWay | null>();
  private readonly measure: FindRoute;
  private readonly straightMetres: number;

  constructor(
    streets: StreetRouter,
    private readonly request: JourneyRequest,
  ) {
    this.measure = streets.measure.bind(streets);
    this.straightMetres = straightMetres(request);
  }

  /** Walking and cycling, as far as the preferences allow each. */
  allowed(): DirectWay[] {
    const { preferences } = this.request;
    return streetModes(preferences, 'beforeRides')
      .filter(mode => mode === 'bike' || preferences.modes.includes(mode))
      .flatMap(mode => this.by(mode) ?? []);
  }

  /** Takes a test that a way passes by being short. Most fail by the straight line alone. */
  isSoShort(mode: StreetMode, test: (way: WholeWay) => boolean): boolean {
    const metres = this.straightMetres;
    if (!test({ mode, metres, seconds: metres / bestSpeed(mode, this.request.preferences) }))
      return false;

    const legs = this.by(mode)?.legs;
    if (!legs) return metres < 1;
    return test({
      mode,
      metres: legs.reduce((sum, leg) => sum + leg.metres, 0),
      seconds: legs.reduce((sum, leg) => sum + ceilMinute(leg.seconds), 0),
    });
  }

  private by(mode: StreetMode): DirectWay | null {
    const { measured, measure, request } = this;
    if (!measured.has(mode)) measured.set(mode, buildWay(measure, request, { mode }));
    return measured.get(mode) ?? null;
  }
}

export function straightMetres({ from, via, to }: JourneyRequest): number {
  const middle = (via ?? from).place;
  return metresBetween(from.place, middle) + metresBetween(middle, to.place);
}

/** A way that was found before, now with paths and steps. */
export function traceDirectWay(
  streets: StreetRouter,
  request: JourneyRequest,
  choice: DirectChoice,
): DirectWay | null {
  return buildWay(streets.route.bind(streets), request, choice);
}

export function buildWay(
  find: FindRoute,
  request: JourneyRequest,
  choice: DirectChoice,
): DirectWay | null {
  const { from, via, to, preferences } = request;
  const station: Place | null =
    choice.mode === 'carshare' ? { ...choice.station, kind: 'poi' } : null;
  const places = [from.place, station, via?.place, to.place].filter(place => place != null);

  const legs: StreetLeg[] = [];
  let secondsLeft = MAX_DIRECT_SECONDS;
  for (let at = 1; at < places.length; at++) {
    const mode = places[at] === station ? 'walk' : choice.mode;
    const maxMetres = secondsLeft * bestSpeed(mode, preferences);
    const summary = find(places[at - 1], places[at], profileOf(mode, preferences), maxMetres);
    if (!summary) return null;
    if (summary.metres === 0) continue;

    const seconds = secondsFor(summary, mode, preferences);
    const stationId = mode === 'carshare' ? station?.id : undefined;
    legs.push({ ...summary, mode, from: places[at - 1], to: places[at], seconds, stationId });
    secondsLeft -= seconds;
  }

  const usesItsMode = legs.some(leg => leg.mode === choice.mode);
  return usesItsMode && secondsLeft >= 0 ? { choice, legs } : null;
}

function bestSpeed(mode: StreetLeg['mode'], { walkSpeed }: RoutingPreferences): number {
  if (mode === 'walk') return walkingMetresPerSecond(walkSpeed);
  return mode === 'bike' ? CYCLING_METRES_PER_SECOND : CAR_METRES_PER_SECOND_AT_BEST;
}
