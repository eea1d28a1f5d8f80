import {
  DEFAULT_ROUTING_PREFERENCES,
  NIGHT_ENDS_HOUR,
  type Journey,
  type RoutingPreferences,
} from '@halto/contract';
import { subHours } from 'date-fns/subHours';
import type { PlanTime } from '../../../store';
import { countOf, daysBetween, formatDay, formatTime, hasLeft } from '../../../utils';

/** "Today, depart 08:00" or "Tue 12 Jan, arrive by 09:30". Null for now. */
export function describePlanTime({ at, arriveBy, lastTonight }: PlanTime): string | null {
  if (lastTonight) return 'Last one tonight';
  if (!at) return null;

  const [day, time] = [formatDay(at), formatTime(at)];
  return arriveBy ? `${day}, arrive by ${time}` : `${day}, depart ${time}`;
}

/** The answer to "Last one tonight", from the first page of that search. */
export function describeTonight(journeys: Journey[], searchedAt: string, now: Date): string | null {
  const last = journeys.filter(journey => journey.lastTonight).at(-1);
  if (last && hasLeft(last, now)) return 'The last one tonight has left.';
  if (last) return `Leave by ${formatTime(last.departAt)} for the last one tonight.`;

  const running = journeys.filter(journey => !journey.cancelled).map(journey => journey.departAt);
  if (running.length === 0) return null;

  // The page reaches into the morning only if the night had nothing left.
  const nightOf = (instant: string): Date => subHours(instant, NIGHT_ENDS_HOUR);
  return daysBetween(nightOf(searchedAt), nightOf(running[running.length - 1])) > 0
    ? `Nothing more leaves tonight. The next journey starts at ${formatTime(running[0])}.`
    : 'There is no last one: journeys run all night.';
}

/** What the rider has changed that narrows or alters a search. */
export function changedPreferences(preferences: RoutingPreferences): string[] {
  const { modes, stepFree, bikeCarriage, walkSpeed, maxTransfers, longDistance } = preferences;
  const usual = DEFAULT_ROUTING_PREFERENCES;
  const transferLimit =
    maxTransfers === 0 ? 'no transfers' : `up to ${countOf(maxTransfers, 'transfer')}`;

  return [
    stepFree && 'step-free',
    (bikeCarriage && 'bike on board') || (modes.includes('bike') && 'with cycling'),
    walkSpeed !== usual.walkSpeed && `${walkSpeed} walking`,
    maxTransfers !== usual.maxTransfers && transferLimit,
    usual.modes.some(mode => !modes.includes(mode)) && 'some modes off',
    !longDistance && 'no long-distance trains',
  ].filter(words => words !== false);
}
