import {
  isWalk,
  JOURNEYS_PER_PAGE,
  type ErrorBody,
  type Journey,
  type JourneyPage,
  type JourneyQuery,
} from '@halto/contract';
import { BACKWARD, ceilMinute, FORWARD, MINUTE } from '../search';
import { DAY_SECONDS, instantOf } from '../timetable/layout';
import { cutAt } from './choice/CandidateList';
import { JourneyChooser, type Occasion } from './choice/JourneyChooser';
import { isCancelled, type Candidate } from './choice/rule';
import type { DirectWay } from './directWays';
import { because, isInTimetable, outsideTimetable, whyNoJourney } from './emptyReasons';
import { endOfNight } from './endOfNight';
import { cursorAtStart, decodeCursor, encodeCursor, type Cursor } from './ids/cursors';
import { timeSchema } from './ids/tokens';
import { departureOf, EARLY_START, getsThrough, lookAhead, withLastTonight } from './lastTonight';
import { directJourney, transitJourney } from './legs/journeys';
import { shownSeconds } from './legs/streetLegs';
import { overlookedQuickest } from './overlookedQuickest';
import { isSamePlace, resolveRequest, type PlanningContext } from './request';
import { findCarWay } from './sharedCar';

const LONGEST_WAIT_FOR_SERVICE = 3 * DAY_SECONDS;

type PageQuery = JourneyQuery & Pick<Occasion, 'workingOnly'>;

export function planPage(context: PlanningContext, query: PageQuery): JourneyPage {
  const { timetable } = context;
  const request = resolveRequest(timetable, query);
  if (!request.via && isSamePlace(request.from, request.to)) return emptyPage(because('samePlace'));

  const occasion = occasionOf(context, query);
  if (query.cursor) {
    const { cursor, limits } = decodeCursor(query.cursor, occasion.direction);
    return furtherPage(new JourneyChooser(context, request, { ...occasion, limits }), cursor);
  }

  const time = occasion.direction * occasion.limits.start;
  if (!timeSchema.safeParse(time).success) return emptyPage(outsideTimetable(timetable));

  const chooser = new JourneyChooser(context, request, occasion);
  if (!isInTimetable(timetable, time, { overnight: true }))
    return { ...emptyPage(outsideTimetable(timetable)), direct: directJourneys(chooser) };
  return (query.lastTonight ? lastPageTonight(chooser) : null) ?? firstPage(chooser);
}

function occasionOf(context: PlanningContext, query: Partial<PageQuery>): Occasion {
  const direction = query.arriveBy && !query.lastTonight ? BACKWARD : FORWARD;
  const now = context.now.getTime() / 1000;
  const time = query.at ? Date.parse(query.at) / 1000 : now;

  const start = ceilMinute(direction * time);
  const isDeadlineAhead = direction === BACKWARD && time > now;
  const end = isDeadlineAhead ? Math.max(start, -ceilMinute(now)) : Infinity;
  return {
    direction,
    limits: { start, end },
    all: query.all ?? false,
    workingOnly: query.workingOnly,
  };
}

function firstPage(chooser: JourneyChooser): JourneyPage {
  const { direction, limits, all } = chooser.occasion;
  const rest = chooser.withinLimits();
  const chosen = takePage(rest);
  const working = chosen.filter(journey => !isCancelled(journey));
  const quickest = overlookedQuickest(chooser, working);
  if (quickest) working.push(quickest);

  const direct = directJourneys(chooser);
  const walk = direct.find(isWalk);
  const hasBike = direct.some(({ legs }) => legs[0].mode === 'bike');
  const walkEnd = walk && !hasBike && !all ? limits.start + walk.durationMin * MINUTE : null;
  const walkFirst = walkEnd !== null && working.every(journey => walkEnd <= journey.end);

  const late = working.length === 0 ? latePage(chooser, direct) : null;
  const stillRunning = isFull(chosen) && working.length === 0 && bestWorking(chooser);

  const hasDeadline = limits.end < Infinity;
  const otherCards = [walkFirst, stillRunning, quickest].filter(Boolean).length;
  const shown = chosen.slice(0, JOURNEYS_PER_PAGE - otherCards);
  const [before, after] = cursorsAround(chooser, shown);
  const following = direction === FORWARD && isFull(shown) ? rest : undefined;
  const page = {
    ...pageOf(
      chooser,
      shown.concat(quickest ?? []),
      before,
      hasDeadline || isFull(chosen) ? after : null,
      following,
    ),
    direct,
    ...(walkFirst && { walkFirst }),
    ...(stillRunning && { stillRunning }),
  };

  if (late && !walk)
    return {
      ...page,
      soonest: soonestOf(late),
      emptyReason: chosen.length > 0 ? null : because('tooLate'),
    };
  if (chosen.length > 0) return page;
  if (late) return { ...page, emptyReason: because('onlyOnFoot') };

  const empty = emptyPage(whyNoJourney(chooser));
  return empty.emptyReason?.code === 'outside_region' ? empty : { ...page, ...empty, direct };
}

/** In a strike, the first ride that works may be many pages away. */
function bestWorking({ context, request, occasion }: JourneyChooser): Journey | undefined {
  const chooser = new JourneyChooser(context, request, { ...occasion, workingOnly: true });
  const best = takePage(chooser.withinLimits())
    .sort((a, b) => a.end - b.end)
    .at(0);
  return best && transitJourney(context, chooser, best, 'summary');
}

/** The page for a rider who sets off now, if it is the deadline that leaves no journey. */
function latePage(chooser: JourneyChooser, directInTime: Journey[]): JourneyPage | null {
  const { context, request, occasion } = chooser;
  const { limits, all } = occasion;
  if (limits.end - limits.start > LONGEST_WAIT_FOR_SERVICE) return null;

  const page = firstPage(
    new JourneyChooser(context, request, occasionOf(context, { all, workingOnly: true })),
  );
  if (page.emptyReason?.code === 'no_ride_needed')
    return directInTime.length === 0 && page.direct.length > 0 ? page : null;
  if (page.emptyReason) return !chooser.metPointless && chooser.hasJourney() ? page : null;

  const deadline = instantOf(-limits.start);
  return page.journeys.every(next => next.cancelled || next.arriveAt > deadline) ? page : null;
}

function soonestOf({ journeys, direct, walkFirst }: JourneyPage): Journey | undefined {
  const working = journeys.filter(journey => !journey.cancelled);
  if (walkFirst || working.length === 0) return direct.at(0);
  return working.reduce((best, other) => (other.arriveAt < best.arriveAt ? other : best));
}

/** Null when nothing more leaves tonight. */
function lastPageTonight(chooser: JourneyChooser): JourneyPage | null {
  const pageUpTo = (start: number): JourneyPage => {
    const chosen = takePage(chooser.withinLimits(cursorAtStart(start, -1))).reverse();
    return pageOf(chooser, chosen, ...cursorsAround(chooser, chosen));
  };

  const morning = endOfNight(chooser.context, chooser.occasion.limits.start);
  const latest = pageUpTo(morning - MINUTE);
  const working = latest.journeys.filter(getsThrough);
  const last = working.findLast(journey => journey.lastTonight);
  if (!last && working.every(journey => departureOf(journey) >= morning - EARLY_START)) return null;

  const isFollowed = last && last !== latest.journeys.findLast(journey => !journey.cancelled);
  const page = isFollowed ? pageUpTo(departureOf(last)) : latest;
  return { ...page, direct: directJourneys(chooser) };
}

function furtherPage(chooser: JourneyChooser, cursor: Cursor): JourneyPage {
  const chosen = takePage(chooser.beyond(cursor));
  if (chosen.length === 0) return emptyPage(because('noMoreJourneys'));

  if (cursor.side < 0) chosen.reverse();
  const [before, after] = cursorsAround(chooser, chosen).map(next =>
    next.side !== cursor.side || isFull(chosen) ? next : null,
  );
  return pageOf(chooser, chosen, before, after);
}

/** The rest can still be taken afterwards. */
function takePage(journeys: Iterator<Candidate>): Candidate[] {
  const page: Candidate[] = [];
  for (let next = journeys.next(); !next.done; next = journeys.next())
    if (page.push(next.value) === JOURNEYS_PER_PAGE) break;
  return page;
}

function isFull(page: readonly Candidate[]): boolean {
  return page.length === JOURNEYS_PER_PAGE;
}

function cursorsAround({ occasion }: JourneyChooser, chosen: Candidate[]): [Cursor, Cursor] {
  const cuts = chosen.length > 0 ? chosen.map(cutAt) : [cursorAtStart(occasion.limits.start, 1)];
  return [
    { ...cuts[0], side: -1 },
    { ...cuts[cuts.length - 1], side: 1 },
  ];
}

function pageOf(
  chooser: JourneyChooser,
  chosen: readonly Candidate[],
  before: Cursor | null,
  after: Cursor | null,
  following?: Iterable<Candidate>,
): JourneyPage {
  const { context, request, occasion } = chooser;
  const { direction, limits } = occasion;
  const [earlier, later] = (direction === FORWARD ? [before, after] : [after, before]).map(
    cursor => cursor && encodeCursor(cursor, limits, direction),
  );

  const described = chosen.map(path => transitJourney(context, chooser, path, 'summary'));
  const inOrder = described.toSorted(
    (a, b) => a.departAt.localeCompare(b.departAt) || a.arriveAt.localeCompare(b.arriveAt),
  );
  const afterPage = following && lookAhead(chooser, following);
  const journeys = inOrder.map(journey =>
    withLastTonight(
      context,
      request,
      journey,
      chosen[described.indexOf(journey)],
      inOrder,
      afterPage,
    ),
  );
  return { journeys, direct: [], earlier, later, emptyReason: null };
}

function directJourneys({ context, request, occasion, directWays }: JourneyChooser): Journey[] {
  const { direction, limits } = occasion;
  const endOf = (way: DirectWay): number => limits.start + shownSeconds(way.legs);
  const leavesAt = (way: DirectWay): number => (direction === FORWARD ? limits.start : -endOf(way));

  return directWays
    .allowed()
    .concat(findCarWay(context, request, leavesAt) ?? [])
    .filter(way => endOf(way) <= limits.end)
    .map(way => directJourney(context, request, way, leavesAt(way)));
}

function emptyPage(emptyReason: ErrorBody): JourneyPage {
  return { journeys: [], direct: [], earlier: null, later: null, emptyReason };
}
