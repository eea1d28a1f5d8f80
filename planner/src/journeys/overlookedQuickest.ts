import { JOURNEYS_PER_PAGE } from '@halto/contract';
import { FORWARD, MINUTE, RangeSearch } from '../search';
import type { JourneyChooser } from './choice/JourneyChooser';
import { weightsFor, type Candidate } from './choice/rule';
import { weigh } from './choice/weigh';
import { optimisePath } from './optimisePath';
import { raptorRequestFor } from './raptorRequest';
import { alightingCall, boardingCall } from './rideCalls';

const WORTH_A_CARD = 5 * MINUTE;

/**
 * The search counts a journey's last walk against its end, but no other walk. So one with long walks
 * elsewhere can push out one that ends much sooner for no more effort. On a first page that would
 * cost the soonest arrival, which this looks for by the clock.
 */
export function overlookedQuickest(
  chooser: JourneyChooser,
  working: readonly Candidate[],
): Candidate | undefined {
  const { context, request, accessEgress, occasion } = chooser;
  const best = working.toSorted(byEndWithEffort).at(0);
  if (!best || occasion.all || uncountedEffort(chooser, best) <= WORTH_A_CARD) return undefined;

  const { start } = occasion.limits;
  const end = Math.min(...working.map(journey => journey.end)) - WORTH_A_CARD;
  const byClock = raptorRequestFor(context, request, accessEgress, occasion.direction);
  const limited = { ...byClock, limits: { start, end } };

  return new RangeSearch(context.router, limited, context.live.overlay)
    .next(start, JOURNEYS_PER_PAGE)
    .map(path =>
      weigh(context, chooser, byClock, optimisePath(context, byClock, accessEgress, path)),
    )
    .sort(byEndWithEffort)
    .find(
      journey =>
        // One that starts later may be on the next page.
        journey.start <= best.start &&
        byEndWithEffort(best, journey) > WORTH_A_CARD &&
        chooser.isWorthRiding(journey),
    );
}

function byEndWithEffort(a: Candidate, b: Candidate): number {
  return a.end + a.effort - (b.end + b.effort);
}

function uncountedEffort(
  { context, request, accessEgress, occasion }: JourneyChooser,
  { rides, transfers, effort }: Candidate,
): number {
  const { transfer, street } = weightsFor(request.preferences);
  const lastWay =
    occasion.direction === FORWARD
      ? accessEgress.egress.get(alightingCall(context, rides[rides.length - 1]).stop)
      : accessEgress.access.get(boardingCall(context, rides[0]).stop);
  return effort - transfers * transfer - street * (lastWay?.seconds ?? 0);
}
