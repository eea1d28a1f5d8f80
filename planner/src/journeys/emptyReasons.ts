import {
  DEFAULT_ROUTING_PREFERENCES,
  MOST_TRANSFERS,
  type ErrorBody,
  type Mode,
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
import { JourneyChooser } from './choice/JourneyChooser';
import type { JourneyRequest } from './request';

export const SAME_PLACE: ErrorBody = {
  code: 'same_place',
  message: 'The start and the destination are the same place.',
};

const NO_RIDE_NEEDED: ErrorBody = {
  code: 'no_ride_needed',
  message: 'These places are so close that no ride would shorten the way.',
};

const CYCLING_IS_BETTER: ErrorBody = {
  code: 'no_ride_needed',
  message: 'Cycling all the way is about as quick as any journey with a bus or train.',
};

export const ONLY_ON_FOOT: ErrorBody = {
  code: 'no_ride_needed',
  message: 'No bus or train gets you there in time any more, but walking does.',
};

export const TOO_LATE: ErrorBody = {
  code: 'too_late',
  message: 'No bus or train gets you there in time any more.',
};

const TOO_MANY_TRANSFERS: ErrorBody = {
  code: 'too_many_transfers',
  message: `This journey would take more than ${MOST_TRANSFERS} transfers.`,
};

const NO_ROUTE_OVER_VIA: ErrorBody = {
  code: 'no_route',
  message: 'No bus or train passes the via on the way within three days of this time.',
};

/** More than any way through one region takes. */
const ANY_TRANSFERS = 12;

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

/** Why a first page is empty. Something is blamed only if a search without it finds a journey. */
export function whyNoJourney(chooser: JourneyChooser): ErrorBody {
  const { context, request, occasion, directWays } = chooser;
  const { timetable } = context;
  const time = occasion.direction * occasion.limits.start;
  if (!isInTimetable(timetable, time, { overnight: false })) return outsideTimetable(timetable);

  const preferences = DEFAULT_ROUTING_PREFERENCES;
  const remote = remotePlace(chooser);
  if (remote) {
    const message = `The ${remote} is outside this region, with no stop within reach.`;
    return { code: 'outside_region', message };
  }

  if (chooser.metPointless && directWays.allowed().some(way => way.choice.mode === 'bike'))
    return CYCLING_IS_BETTER;

  const worksWith = (change: Partial<JourneyRequest>): boolean =>
    new JourneyChooser(context, { ...request, ...change }, occasion).hasJourney();

  const limits = limitsOf(request.preferences);
  if (limits.length > 0 && worksWith({ preferences })) {
    const culprit = limits.find(
      ({ lifted }) =>
        limits.length === 1 || worksWith({ preferences: { ...request.preferences, ...lifted } }),
    );
    const words = (culprit ? [culprit] : limits).map(limit => limit.words).join(', ');
    return { code: 'preferences', message: `No journey fits your preferences (${words}).` };
  }
  if (chooser.metPointless || directWays.isSoShort('walk', way => way.metres <= REACH_METRES.walk))
    return NO_RIDE_NEEDED;
  if (chooser.cutOff)
    return { code: 'no_route', message: `No way on foot links the ${chooser.cutOff} to a stop.` };
  if (worksWith({ preferences: { ...preferences, maxTransfers: ANY_TRANSFERS } }))
    return TOO_MANY_TRANSFERS;
  return request.via && worksWith({ preferences, via: null }) ? NO_ROUTE_OVER_VIA : NO_ROUTE;
}

/** An island that no ferry serves is in the region, though no stop can be reached from it. */
function remotePlace({ context, request: { from, via, to } }: JourneyChooser): string | null {
  const { firstOfStop } = context.timetable.visits;
  const isRemote = ({ place }: JourneyRequest['from']): boolean =>
    !context.streets.isInRegion(place, stop => firstOfStop[stop] < firstOfStop[stop + 1]);

  if (isRemote(from)) return 'start';
  if (isRemote(to)) return 'destination';
  return via && isRemote(via) ? 'via point' : null;
}

interface Limit {
  words: string;
  lifted: Partial<RoutingPreferences>;
}

function limitsOf(preferences: RoutingPreferences): Limit[] {
  const { modes, stepFree, bikeCarriage, maxTransfers, longDistance } = preferences;
  const without = (mode: Mode, words: string): Limit | false =>
    !modes.includes(mode) && { words, lifted: { modes: [...modes, mode] } };
  const transfers =
    ['no transfers', 'at most 1 transfer'].at(maxTransfers) ?? `at most ${maxTransfers} transfers`;

  return [
    without('bus', 'no bus'),
    without('rail', 'no rail'),
    without('taxibus', 'no taxi-bus'),
    !longDistance && { words: 'no long-distance trains', lifted: { longDistance: true } },
    maxTransfers < MOST_TRANSFERS && { words: transfers, lifted: { maxTransfers: MOST_TRANSFERS } },
    bikeCarriage && { words: 'bike on board', lifted: { bikeCarriage: false } },
    stepFree && { words: 'step-free only', lifted: { stepFree: false } },
  ].filter(limit => limit !== false);
}

function dateInWords(day: Day): string {
  return format(parseISO(dateOfDay(day)), 'd MMMM yyyy');
}
