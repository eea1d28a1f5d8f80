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

const RIDE_MODES = [
  ['bus', 'bus'],
  ['rail', 'rail'],
  ['taxibus', 'taxi-bus'],
] as const;

/** "By bus, rail or taxi-bus". */
export function describeRideModes({ modes }: RoutingPreferences): string {
  const names = RIDE_MODES.filter(([mode]) => modes.includes(mode)).map(([, name]) => name);
  if (names.length === 0) return 'Bus and rail are switched off';

  return `By ${names.join(', ').replace(/, ([^,]+)$/, ' or $1')}`;
}
