import type { Rides, TransferTimes } from '../search';
import { shownSeconds, streetLegsBefore, type JourneyEnds } from './legs/streetLegs';
import type { PlanningContext } from './request';
import { alightingCall, arrivesAt, boardingCall, leavesAt, vehicleOf } from './rideCalls';

/** Whether there is time to get from the ride before an index to the ride at it. */
export function canChange(
  context: PlanningContext,
  transferTimes: TransferTimes,
  journey: Rides & { ends: JourneyEnds },
  index: number,
): boolean {
  const [off, onto] = journey.rides.slice(index - 1);
  const [alighting, boarding] = [alightingCall(context, off), boardingCall(context, onto)];
  const gap = leavesAt(boarding) - arrivesAt(alighting);
  if (gap < 0) return false;

  const seconds =
    index === journey.ridesBeforeVia
      ? shownSeconds(streetLegsBefore(context, journey.ends, journey, index)) +
        transferTimes.policy.slackSeconds
      : transferTimes.secondsBetween(
          vehicleOf(context, off, alighting.stop),
          vehicleOf(context, onto, boarding.stop),
        );
  return seconds <= gap;
}
