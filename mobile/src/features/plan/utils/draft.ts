import type { Place, Point } from '@halto/contract';
import type { PlanDraft } from '../../../store';
import { isMyLocation, myLocation } from '../../../utils';

/** "My location" follows the rider, and is the start unless they have chosen otherwise. */
export function atPosition({ from, via, to, time }: PlanDraft, position: Point | null): PlanDraft {
  const here = position && myLocation(position);
  const follow = (place: Place | null): Place | null =>
    place && isMyLocation(place) ? here : place;

  const usualStart = to && isMyLocation(to) ? null : here;
  return { from: follow(from) ?? usualStart, via: follow(via), to: follow(to), time };
}
