import { placeIdSchema, routingPreferencesSchema } from '@halto/contract';
import { z } from 'zod';
import { PlanningError } from '../../errors';
import type { Rides } from '../../search';
import type { Timetable } from '../../timetable/layout';
import { directChoiceSchema, type DirectChoice } from '../direct';
import { resolveErrand, type Errand } from '../errand';
import { findRide, nameRide, rideNameSchema } from './rideNames';
import { decodeToken, encodeToken, timeSchema } from './tokens';

/** All that a journey id says. */
export type Recipe =
  | ({ kind: 'timed'; errand: Errand } & Rides)
  | ({ kind: 'rides' } & Pick<Rides, 'rides'>)
  | { kind: 'direct'; errand: Errand; choice: DirectChoice; start: number };

const MOST_RIDES = 40;

const places = [placeIdSchema, placeIdSchema.nullable(), placeIdSchema] as const;
const { modes, bikeCarriage, stepFree, walkSpeed, maxTransfers } = routingPreferencesSchema.shape;

/** From, via, to and the preferences by name. An id lacks those that are newer than it is. */
const namedSchema = z.tuple([...places, routingPreferencesSchema.partial()]);
type RequestKey = z.infer<typeof namedSchema>;

/** The form that release 1.0 issued, which phones still hold. It takes no further preference. */
const positionalSchema = z
  .tuple([...places, modes, bikeCarriage, stepFree, walkSpeed, maxTransfers])
  .transform(([from, via, to, modes, bikeCarriage, stepFree, walkSpeed, maxTransfers]) => {
    const preferences = { modes, bikeCarriage, stepFree, walkSpeed, maxTransfers };
    return [from, via, to, preferences] satisfies RequestKey;
  });

const errandSchema = namedSchema.or(positionalSchema);
const ridesSchema = z.array(rideNameSchema).min(1).max(MOST_RIDES);

const idSchema = z.union([
  z
    .tuple([z.literal('timed'), errandSchema, ridesSchema, z.int().min(0).nullable()])
    .refine(([, , rides, ridesBeforeVia]) => (ridesBeforeVia ?? 0) <= rides.length),
  z.tuple([z.literal('rides'), ridesSchema]),
  z.tuple([z.literal('direct'), errandSchema, directChoiceSchema, timeSchema]),
]);

export function encodeJourneyId(timetable: Timetable, recipe: Recipe): string {
  return encodeToken(contentOf(timetable, recipe));
}

export function decodeJourneyId(timetable: Timetable, id: string): Recipe {
  const content = decodeToken(idSchema, id);
  if (!content) {
    throw new PlanningError(
      'unknown_journey',
      'We cannot find this journey, so please search again.',
    );
  }

  if (content[0] === 'rides') return { kind: 'rides', rides: findRides(timetable, content[1]) };

  const errand = findErrand(timetable, content[1]);
  return content[0] === 'direct'
    ? { kind: 'direct', errand, choice: content[2], start: content[3] }
    : {
        kind: 'timed',
        errand,
        rides: findRides(timetable, content[2]),
        ridesBeforeVia: content[3],
      };
}

function contentOf(timetable: Timetable, recipe: Recipe): z.infer<typeof idSchema> {
  if (recipe.kind === 'direct')
    return ['direct', nameErrand(recipe.errand), recipe.choice, recipe.start];

  const rides = recipe.rides.map(ride => nameRide(timetable, ride));
  return recipe.kind === 'rides'
    ? ['rides', rides]
    : ['timed', nameErrand(recipe.errand), rides, recipe.ridesBeforeVia];
}

function nameErrand({ from, via, to, preferences }: Errand): RequestKey {
  return [from.place.id, via?.place.id ?? null, to.place.id, preferences];
}

function findErrand(timetable: Timetable, [from, via, to, preferences]: RequestKey): Errand {
  try {
    return resolveErrand(timetable, { from, via, to, ...preferences });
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
  return new PlanningError(
    'journey_outdated',
    'This journey is from an older timetable, so please search again.',
  );
}
