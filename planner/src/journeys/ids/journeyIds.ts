import { placeIdSchema, routingPreferencesSchema, t } from '@halto/contract';
import { z } from 'zod';
import { PlanningError } from '../../errors';
import type { Rides } from '../../search';
import type { Timetable } from '../../timetable/layout';
import { directChoiceSchema, type DirectChoice } from '../directWays';
import { resolveRequest, type JourneyRequest } from '../request';
import { findRide, rideKeyOf, rideKeySchema } from './rideKeys';
import { decodeToken, encodeToken, timeSchema } from './tokens';

/** All that a journey id says. */
export type JourneyKey =
  | ({ kind: 'timed'; request: JourneyRequest } & Rides)
  | ({ kind: 'rides' } & Pick<Rides, 'rides'>)
  | { kind: 'direct'; request: JourneyRequest; choice: DirectChoice; start: number };

const MOST_RIDES = 40;

const places = [placeIdSchema, placeIdSchema.nullable(), placeIdSchema] as const;
const { modes, bikeCarriage, stepFree, walkSpeed, maxTransfers } = routingPreferencesSchema.shape;

/** From, via, to and the preferences by name. An id lacks those that are newer than it is. */
const namedSchema = z.tuple([...places, routingPreferencesSchema.partial()]);
type RequestKey = z.infer<typeof namedSchema>;

/** The form that release 1.0.0 issued, which phones still hold. It takes no further preference. */
const positionalSchema = z
  .tuple([...places, modes, bikeCarriage, stepFree, walkSpeed, maxTransfers])
  .transform(([from, via, to, modes, bikeCarriage, stepFree, walkSpeed, maxTransfers]) => {
    const preferences = { modes, bikeCarriage, stepFree, walkSpeed, maxTransfers };
    return [from, via, to, preferences] satisfies RequestKey;
  });

const requestKeySchema = namedSchema.or(positionalSchema);
const ridesSchema = z.array(rideKeySchema).min(1).max(MOST_RIDES);

const idSchema = z.union([
  z
    .tuple([z.literal('timed'), requestKeySchema, ridesSchema, z.int().min(0).nullable()])
    .refine(([, , rides, ridesBeforeVia]) => (ridesBeforeVia ?? 0) <= rides.length),
  z.tuple([z.literal('rides'), ridesSchema]),
  z.tuple([z.literal('direct'), requestKeySchema, directChoiceSchema, timeSchema]),
]);

export function encodeJourneyId(timetable: Timetable, key: JourneyKey): string {
  return encodeToken(contentOf(timetable, key));
}

export function decodeJourneyId(timetable: Timetable, id: string): JourneyKey {
  const content = decodeToken(idSchema, id);
  if (!content) {
    throw new PlanningError('unknown_journey', t('planning.refusal.unknownJourney'));
  }

  if (content[0] === 'rides') return { kind: 'rides', rides: findRides(timetable, content[1]) };

  const request = findRequest(timetable, content[1]);
  return content[0] === 'direct'
    ? { kind: 'direct', request, choice: content[2], start: content[3] }
    : {
        kind: 'timed',
        request,
        rides: findRides(timetable, content[2]),
        ridesBeforeVia: content[3],
      };
}

function contentOf(timetable: Timetable, key: JourneyKey): z.infer<typeof idSchema> {
  if (key.kind === 'direct') return ['direct', requestKeyOf(key.request), key.choice, key.start];

  const rides = key.rides.map(ride => rideKeyOf(timetable, ride));
  return key.kind === 'rides'
    ? ['rides', rides]
    : ['timed', requestKeyOf(key.request), rides, key.ridesBeforeVia];
}

function requestKeyOf({ from, via, to, preferences }: JourneyRequest): RequestKey {
  return [from.place.id, via?.place.id ?? null, to.place.id, preferences];
}

function findRequest(
  timetable: Timetable,
  [from, via, to, preferences]: RequestKey,
): JourneyRequest {
  try {
    return resolveRequest(timetable, { from, via, to, ...preferences });
  } catch (error) {
    throw error instanceof PlanningError ? outdatedJourney() : error;
  }
}

function findRides(timetable: Timetable, names: z.infer<typeof ridesSchema>): Rides['rides'] {
  return names.map((name, index) => {
    const ride = findRide(timetable, name);
    if (!ride) throw outdatedJourney();
    return { ...ride, seated: ride.seated && index > 0 };
  });
}

export function outdatedJourney(): PlanningError {
  return new PlanningError('journey_outdated', t('planning.refusal.outdatedJourney'));
}
