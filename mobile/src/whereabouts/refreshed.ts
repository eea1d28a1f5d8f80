import { expectedArrival, isRide, type Journey, type Leg } from '@halto/contract';
import { isBefore } from 'date-fns/isBefore';
import { withChosenNames } from '../utils/places';
import { legKey } from './rides';

function hasNews({ liveDep, liveArr, cancelled }: Leg): boolean {
  return liveDep !== null || liveArr !== null || !!cancelled;
}

/**
 * Feeds drop the stops that a vehicle has passed, and fall silent. Neither undoes a delay, a
 * cancellation or a changed platform.
 */
export function refreshedJourney(known: Journey, fresh: Journey): Journey {
  const knownLegs = new Map(known.legs.map(leg => [legKey(known.legs, leg), leg]));

  function refreshedLeg(leg: Leg): Leg {
    const before = knownLegs.get(legKey(fresh.legs, leg));
    if (!before) return leg;

    const { index, notices, ifMissed } = leg;
    if (isRide(leg) && hasNews(before) && !hasNews(leg))
      return { ...leg, ...before, index, notices, ifMissed };

    // A run that is called off after the rider has left it is no concern of theirs.
    const wasOver = isBefore(expectedArrival(before), known.fetchedAt);
    return {
      ...leg,
      liveDep: leg.liveDep ?? before.liveDep,
      liveArr: leg.liveArr ?? before.liveArr,
      cancelled: wasOver ? before.cancelled : leg.cancelled,
    };
  }

  const legs = fresh.legs.map(refreshedLeg);
  const cancelled = legs.some(leg => leg.cancelled);
  return withChosenNames(
    { ...fresh, legs, cancelled, liveAt: fresh.liveAt ?? known.liveAt },
    known.legs.flatMap(leg => [leg.from, leg.to]),
  );
}
