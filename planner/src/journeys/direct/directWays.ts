import { metresBetween, placeSchema, type Place, type RoutingPreferences } from '@halto/contract';
import { z } from 'zod';
import {
  CYCLING_METRES_PER_SECOND,
  walkingMetresPerSecond,
  type StreetRoute,
  type StreetRouter,
  type Stretch,
} from '../../streets';
import { profileOf, secondsFor } from '../streetWays';

const carStationSchema = placeSchema.omit({ kind: true });
/** A station that has a car. */
export type CarStation = z.infer<typeof carStationSchema>;

/** With the request, this is all that it takes to find a direct way again. */
export const directChoiceSchema = z.union([
  z.object({ mode: z.enum(['walk', 'bike']) }),
  z.object({ mode: z.literal('carshare'), station: carStationSchema }),
]);
export type DirectChoice = z.infer<typeof directChoiceSchema>;

export interface DirectRequest {
  from: Place;
  via?: Place;
  to: Place;
  preferences: RoutingPreferences;
}

export interface DirectLeg extends Stretch, Partial<Pick<StreetRoute, 'path' | 'steps'>> {
  mode: DirectChoice['mode'];
  from: Place;
  to: Place;
  seconds: number;
  stationId?: string;
}

/** A journey with no timetable in it. Its legs follow each other without a wait. */
export interface DirectWay {
  choice: DirectChoice;
  legs: DirectLeg[];
}

type FindStretch = StreetRouter['measure'];

const MAX_DIRECT_SECONDS = 2 * 60 * 60;
const MAX_STATION_WALK_METRES = 1500;
/** The nearest station as the crow flies is not always the nearest on foot. */
const STATIONS_TRIED = 4;
const CAR_METRES_PER_SECOND_AT_BEST = 35;

/** Walking, cycling and a shared car all the way, as far as the preferences allow each. */
export function findDirectWays(
  streets: StreetRouter,
  request: DirectRequest,
  carStations: readonly CarStation[],
): DirectWay[] {
  const { modes, bikeCarriage } = request.preferences;
  const measure: FindStretch = streets.measure.bind(streets);

  const choices: DirectChoice[] = [];
  if (modes.includes('walk')) choices.push({ mode: 'walk' });
  if (modes.includes('bike') || bikeCarriage) choices.push({ mode: 'bike' });

  const station = modes.includes('carshare') ? nearestStation(measure, request, carStations) : null;
  if (station) choices.push({ mode: 'carshare', station });

  return choices.flatMap(choice => buildWay(measure, request, choice) ?? []);
}

/** One of the ways that `findDirectWays` gave, now with paths and steps. */
export function traceDirectWay(
  streets: StreetRouter,
  request: DirectRequest,
  choice: DirectChoice,
): DirectWay | null {
  return buildWay(streets.route.bind(streets), request, choice);
}

function nearestStation(
  measure: FindStretch,
  request: DirectRequest,
  stations: readonly CarStation[],
): CarStation | null {
  const { from, via = from, to, preferences } = request;
  const nearest = stations
    .map(station => ({ station, metres: metresBetween(from, station) }))
    .sort((a, b) => a.metres - b.metres)
    .slice(0, STATIONS_TRIED);

  // A car is no help if it stands further off than the destination.
  let maxMetres = Math.min(
    MAX_STATION_WALK_METRES,
    metresBetween(from, via) + metresBetween(via, to),
  );
  let best: CarStation | null = null;
  for (const { station } of nearest) {
    const walk = measure(from, station, profileOf('walk', preferences), maxMetres);
    if (!walk) continue;
    best = { id: station.id, name: station.name, lat: station.lat, lon: station.lon };
    maxMetres = walk.metres - 1;
  }
  return best;
}

function buildWay(
  find: FindStretch,
  request: DirectRequest,
  choice: DirectChoice,
): DirectWay | null {
  const { from, via, to, preferences } = request;
  const station: Place | null =
    choice.mode === 'carshare' ? { ...choice.station, kind: 'poi' } : null;
  const places = [from, station, via, to].filter(place => place != null);

  const legs: DirectLeg[] = [];
  let secondsLeft = MAX_DIRECT_SECONDS;
  for (let at = 1; at < places.length; at++) {
    const mode = places[at] === station ? 'walk' : choice.mode;
    const maxMetres = secondsLeft * bestSpeed(mode, preferences);
    const stretch = find(places[at - 1], places[at], profileOf(mode, preferences), maxMetres);
    if (!stretch) return null;
    if (stretch.metres === 0) continue;

    const seconds = secondsFor(stretch, mode, preferences);
    const stationId = mode === 'carshare' ? station?.id : undefined;
    legs.push({ ...stretch, mode, from: places[at - 1], to: places[at], seconds, stationId });
    secondsLeft -= seconds;
  }

  const usesItsMode = legs.some(leg => leg.mode === choice.mode);
  return usesItsMode && secondsLeft >= 0 ? { choice, legs } : null;
}

function bestSpeed(mode: DirectLeg['mode'], { walkSpeed }: RoutingPreferences): number {
  if (mode === 'walk') return walkingMetresPerSecond(walkSpeed);
  return mode === 'bike' ? CYCLING_METRES_PER_SECOND : CAR_METRES_PER_SECOND_AT_BEST;
}
