import { DEFAULT_ROUTING_PREFERENCES, type RoutingPreferences } from '@halto/contract';
import type { PlanTime } from '../../../store';
import { countOf, formatDay, formatTime } from '../../../utils';

/** "Today, depart 08:00" or "Tue 12 Jan, arrive by 09:30". */
export function describePlanTime({ at, arriveBy }: PlanTime): string {
  return `${formatDay(at)}, ${arriveBy ? 'arrive by' : 'depart'} ${formatTime(at)}`;
}

/** What the rider has changed that narrows or alters a search. */
export function changedPreferences(preferences: RoutingPreferences): string[] {
  const { modes, stepFree, bikeCarriage, walkSpeed, maxTransfers } = preferences;
  const usual = DEFAULT_ROUTING_PREFERENCES;
  const transferLimit =
    maxTransfers === 0 ? 'no transfers' : `up to ${countOf(maxTransfers, 'transfer')}`;

  return [
    stepFree && 'step-free',
    (bikeCarriage && 'bike on board') || (modes.includes('bike') && 'with cycling'),
    walkSpeed !== usual.walkSpeed && `${walkSpeed} walking`,
    maxTransfers !== usual.maxTransfers && transferLimit,
    usual.modes.some(mode => !modes.includes(mode)) && 'some modes off',
  ].filter(words => words !== false);
}
