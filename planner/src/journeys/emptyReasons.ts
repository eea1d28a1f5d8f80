import {
  DEFAULT_ROUTING_PREFERENCES,
  formatDate,
  MOST_TRANSFERS,
  t,
  type ErrorBody,
  type Mode,
  type RoutingPreferences,
  type TextValues,
} from '@halto/contract';
import { fromZonedTime } from 'date-fns-tz';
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

const CODES = {
  samePlace: 'same_place',
  noRideNeeded: 'no_ride_needed',
  cyclingIsBetter: 'no_ride_needed',
  onlyOnFoot: 'no_ride_needed',
  tooLate: 'too_late',
  tooManyTransfers: 'too_many_transfers',
  noMoreJourneys: 'no_more_journeys',
  noRoute: 'no_route',
  noRouteOverVia: 'no_route',
  startCutOff: 'no_route',
  destinationCutOff: 'no_route',
  outsideTimetable: 'outside_timetable',
  outsideOnlyDay: 'outside_timetable',
  startOutsideRegion: 'outside_region',
  viaOutsideRegion: 'outside_region',
  destinationOutsideRegion: 'outside_region',
  preferences: 'preferences',
  rideCancelled: 'ride_cancelled',
  rideOver: 'ride_over',
  allCancelled: 'all_cancelled',
};

/** More than any way through one region takes. */
const ANY_TRANSFERS = 12;

export function because(reason: keyof typeof CODES, values?: TextValues): ErrorBody {
  return { code: CODES[reason], message: t(`planning.empty.${reason}`, values) };
}

export function outsideTimetable({ calendar }: Timetable): ErrorBody {
  const first = dateInWords(calendar.firstDay);
  const last = dateInWords(calendar.firstDay + calendar.dayCount - 1);
  return because(calendar.dayCount === 1 ? 'outsideOnlyDay' : 'outsideTimetable', { first, last });
}

/** With `overnight`, the hours count in which the last day's runs are still under way. */
export function isInTimetable(
  { calendar, timeZone }: Timetable,
  time: number,
  { overnight }: { overnight: boolean },
): boolean {
  const { firstDay, dayCount, latestTime } = calendar;
  const hasBegun =
    time >= serviceDayStart(timeZone, firstDay + 1) ||
    time >= fromZonedTime(dateOfDay(firstDay), timeZone).getTime() / 1000;
  const extraSeconds = overnight ? Math.max(0, latestTime - DAY_SECONDS) : 0;
  return hasBegun && time <= serviceDayStart(timeZone, firstDay + dayCount) + extraSeconds;
}

/** Why a first page is empty. Something is blamed only if a search without it finds a journey. */
export function whyNoJourney(chooser: JourneyChooser): ErrorBody {
  const { context, request, occasion, directWays } = chooser;
  const { timetable } = context;
  const time = occasion.direction * occasion.limits.start;
  if (!isInTimetable(timetable, time, { overnight: false })) return outsideTimetable(timetable);

  const preferences = DEFAULT_ROUTING_PREFERENCES;
  const remote = remotePlace(chooser);
  if (remote) return because(`${remote}OutsideRegion`);

  if (chooser.metPointless && directWays.allowed().some(way => way.choice.mode === 'bike'))
    return because('cyclingIsBetter');

  const worksWith = (change: Partial<JourneyRequest>): boolean =>
    new JourneyChooser(context, { ...request, ...change }, occasion).hasJourney();

  const limits = limitsOf(request.preferences);
  if (limits.length > 0 && worksWith({ preferences })) {
    const culprit = limits.find(
      ({ lifted }) =>
        limits.length === 1 || worksWith({ preferences: { ...request.preferences, ...lifted } }),
    );
    const words = (culprit ? [culprit] : limits).map(limit => limit.words).join(', ');
    return because('preferences', { limits: words });
  }
  if (chooser.metPointless || directWays.isSoShort('walk', way => way.metres <= REACH_METRES.walk))
    return because('noRideNeeded');
  if (chooser.cutOff) return because(`${chooser.cutOff}CutOff`);
  if (worksWith({ preferences: { ...preferences, maxTransfers: ANY_TRANSFERS } }))
    return because('tooManyTransfers', { most: MOST_TRANSFERS });
  return because(
    request.via && worksWith({ preferences, via: null }) ? 'noRouteOverVia' : 'noRoute',
  );
}

type Role = 'start' | 'via' | 'destination';

/** An island that no ferry serves is in the region, though no stop can be reached from it. */
function remotePlace({ context, request: { from, via, to } }: JourneyChooser): Role | null {
  const { firstOfStop } = context.timetable.visits;
  const isRemote = ({ place }: JourneyRequest['from']): boolean =>
    !context.streets.isInRegion(place, stop => firstOfStop[stop] < firstOfStop[stop + 1]);

  if (isRemote(from)) return 'start';
  if (isRemote(to)) return 'destination';
  return via && isRemote(via) ? 'via' : null;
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
    maxTransfers === 0
      ? t('planning.limit.noTransfers')
      : t('planning.limit.transfers', { count: maxTransfers });

  return [
    without('bus', t('planning.limit.noBus')),
    without('rail', t('planning.limit.noRail')),
    without('taxibus', t('planning.limit.noTaxiBus')),
    !longDistance && { words: t('planning.limit.noLongDistance'), lifted: { longDistance: true } },
    maxTransfers < MOST_TRANSFERS && { words: transfers, lifted: { maxTransfers: MOST_TRANSFERS } },
    bikeCarriage && { words: t('planning.limit.bikeCarriage'), lifted: { bikeCarriage: false } },
    stepFree && { words: t('planning.limit.stepFree'), lifted: { stepFree: false } },
  ].filter(limit => limit !== false);
}

function dateInWords(day: Day): string {
  return formatDate(new Date(day * DAY_SECONDS * 1000), 'UTC', 'longDay');
}
