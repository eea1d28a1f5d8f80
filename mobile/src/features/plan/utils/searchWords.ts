import {
  DEFAULT_ROUTING_PREFERENCES,
  NIGHT_ENDS_HOUR,
  t,
  type Journey,
  type RoutingPreferences,
} from '@halto/contract';
import { subHours } from 'date-fns/subHours';
import type { PlanTime } from '../../../store';
import { daysBetween, formatDay, formatTime, hasLeft } from '../../../utils';

/** "Today, depart 08:00" or "Tue 12 Jan, arrive by 09:30". Null for now. */
export function describePlanTime({ at, arriveBy, lastTonight }: PlanTime): string | null {
  if (lastTonight) return t('plan.time.last');
  if (!at) return null;

  const [day, time] = [formatDay(at), formatTime(at)];
  return t(arriveBy ? 'plan.chosenTime.arrive' : 'plan.chosenTime.depart', { day, time });
}

/** The answer to "Last one tonight", from the first page of that search. */
export function describeTonight(journeys: Journey[], searchedAt: string, now: Date): string | null {
  const last = journeys.filter(journey => journey.lastTonight).at(-1);
  if (last && hasLeft(last, now)) return t('plan.tonight.left');
  if (last) return t('plan.tonight.leaveBy', { time: formatTime(last.departAt) });

  const running = journeys.filter(journey => !journey.cancelled).map(journey => journey.departAt);
  if (running.length === 0) return null;

  // The page reaches into the morning only if the night had nothing left.
  const nightOf = (instant: string): Date => subHours(instant, NIGHT_ENDS_HOUR);
  return daysBetween(nightOf(searchedAt), nightOf(running[running.length - 1])) > 0
    ? t('plan.tonight.none', { time: formatTime(running[0]) })
    : t('plan.tonight.allNight');
}

/** What the rider has changed that narrows or alters a search. */
export function changedPreferences(preferences: RoutingPreferences): string[] {
  const { modes, stepFree, bikeCarriage, walkSpeed, maxTransfers, longDistance } = preferences;
  const usual = DEFAULT_ROUTING_PREFERENCES;
  const transferLimit =
    maxTransfers === 0
      ? t('plan.changed.noTransfers')
      : t('plan.changed.transfers', { count: maxTransfers });

  return [
    stepFree && t('plan.changed.stepFree'),
    (bikeCarriage && t('plan.changed.bikeCarriage')) ||
      (modes.includes('bike') && t('plan.changed.cycling')),
    walkSpeed === 'slow' && t('plan.changed.slowWalking'),
    walkSpeed === 'fast' && t('plan.changed.fastWalking'),
    maxTransfers !== usual.maxTransfers && transferLimit,
    usual.modes.some(mode => !modes.includes(mode)) && t('plan.changed.modesOff'),
    !longDistance && t('plan.changed.noLongDistance'),
  ].filter(words => words !== false);
}
