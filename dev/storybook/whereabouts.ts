import type { Journey, Point } from '@halto/contract';
import { whereaboutsOf, type Whereabouts } from '../../mobile/src/whereabouts';
import { at } from '../../test/fixtures';

/** A rider of whom nothing was known before this time. */
export function during(journey: Journey, time: string, position: Point | null = null): Whereabouts {
  return whereaboutsOf({ journey, now: Date.parse(at(time)), position });
}
