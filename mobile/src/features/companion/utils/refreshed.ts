import { expectedArrival, type Journey, type Leg } from '@halto/contract';
import { isBefore } from 'date-fns/isBefore';
import { withChosenNames } from '../../../utils';
import { legKey } from './legKeys';

/** Feeds drop the stops that a vehicle has passed, and fall silent. Neither undoes a delay. */
export function refreshedJourney(known: Journey, fresh: Journey): Journey {
  const knownLegs = new Map(known.legs.map(leg => [legKey(known.legs, leg), leg]));

  function refreshedLeg(leg: Leg): Leg {
    const before = knownLegs.get(legKey(fresh.legs, leg));
    if (!before) return leg;

    // A run that is called off after the rider has left it is no concern of theirs.
    const wasOver = isBefore(expectedArrival(before), known.fetchedAt);
    return {
      ...leg,
      liveDep: leg.liveDep ?? before.liveDep,
      liveArr: leg.liveArr ?? before.liveArr,
      cancelled: wasOver ? before.cancelled : leg.cancelled,
    };
  }

  return withChosenNames(
    { ...fresh, legs: fresh.legs.map(refreshedLeg), liveAt: fresh.liveAt ?? known.liveAt },
    known.legs.flatMap(leg => [leg.from, leg.to]),
  );
}
