import {
  DEFAULT_ROUTING_PREFERENCES,
  MOST_TRANSFERS,
  type ErrorBody,
  type RoutingPreferences,
} from '@halto/contract';
import { fromZonedTime } from 'date-fns-tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { REACH_METRES } from '../streets';
import {
  dateOfDay,
  DAY_SECONDS,
  serviceDayStart,
  type Day,
  type Timetable,
} from '../timetable/layout';
import { findAccessEgress, type AccessEgress } from './accessEgress';
import { JourneyChooser, type Chosen } from './choice';
import type { Cursor } from './ids/cursors';

export const SAME_PLACE: ErrorBody = {
  code: 'same_place',
  message: 'The start and the destination are the same place.',
};

const NO_RIDE_NEEDED: ErrorBody = {
  code: 'no_ride_needed',
  message: 'These places are so close that no ride would shorten the way.',
};

export const NO_MORE_JOURNEYS: ErrorBody = {
  code: 'no_more_journeys',
  message: 'There are no more journeys within three days of these.',
};

const NO_ROUTE: ErrorBody = {
  code: 'no_route',
  message: 'No bus or train links these places within three days of this time.',
};

export function outsideTimetable({ calendar }: Timetable): ErrorBody {
  const first = dateInWords(calendar.firstDay);
  const last = dateInWords(calendar.firstDay + calendar.dayCount - 1);
  const dates = first === last ? `only ${first}` : `${first} to ${last}`;
  return {
    code: 'outside_timetable',
    message: `This date is outside the timetable, which covers ${dates}.`,
  };
}

/** With `overnight`, the hours count in which the last day's runs are still under way. */
export function isInTimetable(
  { calendar, timeZone }: Timetable,
  time: number,
  { overnight }: { overnight: boolean },
): boolean {
  const { firstDay, dayCount, latestTime } = calendar;
  const midnight = fromZonedTime(dateOfDay(firstDay), timeZone).getTime() / 1000;
  const extraSeconds = overnight ? Math.max(0, latestTime - DAY_SECONDS) : 0;
  return time >= midnight && time <= serviceDayStart(timeZone, firstDay + dayCount) + extraSeconds;
}

/** Why a first page is empty. Preferences are blamed only if a search without them finds something. */
export function whyNoJourney(chooser: JourneyChooser, cursor: Cursor, chosen: Chosen): ErrorBody {
  const { context, request, direction } = chooser;
  const { timetable } = context;
  const isCovered = isInTimetable(timetable, direction * cursor.start, { overnight: false });
  if (!isCovered) return outsideTimetable(timetable);

  const easy = { ...request, preferences: DEFAULT_ROUTING_PREFERENCES };
  const remote = remotePlace(findAccessEgress(context, easy));
  if (remote) {
    const message = `The ${remote} is outside this region, with no stop within reach.`;
    return { code: 'outside_region', message };
  }

  const limits = limitsOf(request.preferences).join(', ');
  if (limits && new JourneyChooser(context, easy, direction).choose(cursor).paths.length > 0) {
    return { code: 'preferences', message: `No journey fits your preferences (${limits}).` };
  }

  return chosen.metPointless || !chooser.isShorter(REACH_METRES.walk) ? NO_RIDE_NEEDED : NO_ROUTE;
}

function remotePlace({ access, egress, via }: AccessEgress): string | null {
  if (access.size === 0) return 'start';
  if (egress.size === 0) return 'destination';
  return via?.inbound.size === 0 ? 'via point' : null;
}

function limitsOf({ modes, stepFree, bikeCarriage, maxTransfers }: RoutingPreferences): string[] {
  const limits: string[] = [];
  if (!modes.includes('bus')) limits.push('no bus');
  if (!modes.includes('rail')) limits.push('no rail');
  if (!modes.includes('taxibus')) limits.push('no taxi-bus');
  if (stepFree) limits.push('step-free only');
  if (bikeCarriage) limits.push('bike on board');
  if (maxTransfers === 0) limits.push('no transfers');
  else if (maxTransfers < MOST_TRANSFERS)
    limits.push(`at most ${maxTransfers} ${maxTransfers === 1 ? 'transfer' : 'transfers'}`);
  return limits;
}

function dateInWords(day: Day): string {
  return format(parseISO(dateOfDay(day)), 'd MMMM yyyy');
}
