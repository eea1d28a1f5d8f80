import {
  JOURNEYS_PER_PAGE,
  type ErrorBody,
  type JourneyPage,
  type JourneyQuery,
} from '@halto/contract';
import { BACKWARD, ceilMinute, FORWARD, type Direction } from '../search';
import { bySpan, JourneyChooser, type Chosen } from './choice';
import { findDirectWays, type DirectWay } from './directWays';
import {
  isInTimetable,
  NO_MORE_JOURNEYS,
  outsideTimetable,
  SAME_PLACE,
  whyNoJourney,
} from './emptyReasons';
import { decodeCursor, encodeCursor, type Cursor } from './ids/cursors';
import { timeSchema } from './ids/tokens';
import { directJourney, transitJourney } from './legs/journeys';
import { shownSeconds } from './legs/streetLegs';
import { isSamePlace, resolveRequest, type PlanningContext } from './request';
import { findCarWay } from './sharedCar';

export function planPage(context: PlanningContext, query: JourneyQuery): JourneyPage {
  const { timetable, streets } = context;
  const request = resolveRequest(timetable, query);
  if (!request.via && isSamePlace(request.from, request.to)) return emptyPage(SAME_PLACE);

  const direction = query.arriveBy ? BACKWARD : FORWARD;
  const pageAt = (cursor: Cursor, whyEmpty: typeof whyNoJourney): JourneyPage =>
    transitPage(new JourneyChooser(context, request, direction), cursor, whyEmpty);
  if (query.cursor) return pageAt(decodeCursor(query.cursor, direction), () => NO_MORE_JOURNEYS);

  const time = (query.at ? Date.parse(query.at) : context.now.getTime()) / 1000;
  const start = ceilMinute(direction * time);
  const page = isInTimetable(timetable, time, { overnight: true })
    ? pageAt({ side: 'from', start, end: start }, whyNoJourney)
    : emptyPage(outsideTimetable(timetable));

  const isSaneTime = timeSchema.safeParse(direction * start).success;
  if (!isSaneTime || page.emptyReason?.code === 'outside_region') return page;

  const leavesAt = (way: DirectWay): number =>
    direction === FORWARD ? start : -start - shownSeconds(way.legs);
  const direct = findDirectWays(streets, request)
    .concat(findCarWay(context, request, leavesAt) ?? [])
    .map(way => directJourney(context, request, way, leavesAt(way)));
  return { ...page, direct };
}

function transitPage(
  chooser: JourneyChooser,
  cursor: Cursor,
  whyEmpty: typeof whyNoJourney,
): JourneyPage {
  const { context, request, accessEgress, direction } = chooser;
  const chosen = chooser.choose(cursor);
  if (chosen.paths.length === 0) return emptyPage(whyEmpty(chooser, cursor, chosen));

  const journeys = chosen.paths
    .map(path => transitJourney(context, { request, accessEgress }, path, 'summary'))
    .sort((a, b) => a.departAt.localeCompare(b.departAt) || a.arriveAt.localeCompare(b.arriveAt));
  return { journeys, direct: [], ...cursorsAround(chosen, cursor, direction), emptyReason: null };
}

function cursorsAround(
  { paths }: Chosen,
  { side }: Cursor,
  direction: Direction,
): Pick<JourneyPage, 'earlier' | 'later'> {
  const inOrder = paths.toSorted(bySpan);
  const first = inOrder[0];
  const last = inOrder[inOrder.length - 1];
  const cursorAt = (cut: Cursor): string | null =>
    cut.side === side && paths.length < JOURNEYS_PER_PAGE ? null : encodeCursor(cut, direction);

  const before = cursorAt({ side: 'before', start: first.start, end: first.end });
  const from = cursorAt({ side: 'from', start: last.start, end: last.end + 1 });
  return direction === FORWARD
    ? { earlier: before, later: from }
    : { earlier: from, later: before };
}

function emptyPage(emptyReason: ErrorBody): JourneyPage {
  return { journeys: [], direct: [], earlier: null, later: null, emptyReason };
}
