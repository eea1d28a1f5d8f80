import {
  JOURNEYS_PER_PAGE,
  type ErrorBody,
  type Journey,
  type JourneyPage,
  type JourneyQuery,
} from '@halto/contract';
import { BACKWARD, ceilMinute, FORWARD, type Direction } from '../../search';
import { findDirectWays } from '../direct';
import { directRequestOf, isSamePlace, resolveErrand, type Errand, type World } from '../errand';
import { decodeCursor, encodeCursor, type Cursor } from '../ids/cursors';
import { timeSchema } from '../ids/tokens';
import { directJourney, timedJourney } from '../legs/journeys';
import { shownSeconds } from '../legs/streetLegs';
import { bySpan, collectPage, type Collected } from './collect';
import {
  isInTimetable,
  NO_MORE_JOURNEYS,
  outsideTimetable,
  SAME_PLACE,
  whyNoJourney,
} from './emptyReasons';
import { pageSearchFor, type PageSearch } from './pageSearch';

type WhyEmpty = (search: PageSearch, collected: Collected) => ErrorBody;

export function planPage(world: World, query: JourneyQuery): JourneyPage {
  const errand = resolveErrand(world.timetable, query);
  if (!errand.via && isSamePlace(errand.from, errand.to)) return emptyPage(SAME_PLACE);

  const direction = query.arriveBy ? BACKWARD : FORWARD;
  if (query.cursor) {
    const cursor = decodeCursor(query.cursor, direction);
    return timedPage(world, errand, direction, cursor, () => NO_MORE_JOURNEYS);
  }

  const time = (query.at ? Date.parse(query.at) : world.now.getTime()) / 1000;
  return firstPage(world, errand, direction, time);
}

function firstPage(world: World, errand: Errand, direction: Direction, time: number): JourneyPage {
  const start = ceilMinute(direction * time);
  const cursor: Cursor = { side: 'from', start, end: start };
  const whyEmpty: WhyEmpty = (search, collected) => whyNoJourney(world, search, cursor, collected);

  const page = isInTimetable(world.timetable, time, { overnight: true })
    ? timedPage(world, errand, direction, cursor, whyEmpty)
    : emptyPage(outsideTimetable(world.timetable));

  const isSaneTime = timeSchema.safeParse(direction * start).success;
  if (!isSaneTime || page.emptyReason?.code === 'outside_region') return page;
  return { ...page, direct: directJourneys(world, errand, direction, start) };
}

function timedPage(
  world: World,
  errand: Errand,
  direction: Direction,
  cursor: Cursor,
  whyEmpty: WhyEmpty,
): JourneyPage {
  const search = pageSearchFor(world, errand, direction);
  const collected = collectPage(world, search, cursor);
  if (collected.connections.length === 0) return emptyPage(whyEmpty(search, collected));

  const journeys = collected.connections
    .map(connection => timedJourney(world, search, connection, 'summary'))
    .sort((a, b) => a.departAt.localeCompare(b.departAt) || a.arriveAt.localeCompare(b.arriveAt));
  return {
    journeys,
    direct: [],
    ...cursorsAround(collected, cursor, direction),
    emptyReason: null,
  };
}

function cursorsAround(
  { connections }: Collected,
  { side }: Cursor,
  direction: Direction,
): Pick<JourneyPage, 'earlier' | 'later'> {
  const inOrder = connections.toSorted(bySpan);
  const first = inOrder[0];
  const last = inOrder[inOrder.length - 1];
  const exhausted = connections.length < JOURNEYS_PER_PAGE ? side : null;

  const before =
    exhausted === 'before'
      ? null
      : encodeCursor({ side: 'before', start: first.start, end: first.end }, direction);
  const from =
    exhausted === 'from'
      ? null
      : encodeCursor({ side: 'from', start: last.start, end: last.end + 1 }, direction);
  return direction === FORWARD
    ? { earlier: before, later: from }
    : { earlier: from, later: before };
}

function directJourneys(
  world: World,
  errand: Errand,
  direction: Direction,
  start: number,
): Journey[] {
  return findDirectWays(world.streets, directRequestOf(errand), world.carStations).map(way => {
    const leaves = direction === FORWARD ? start : -start - shownSeconds(way.legs);
    return directJourney(world, errand, way, leaves);
  });
}

function emptyPage(emptyReason: ErrorBody): JourneyPage {
  return { journeys: [], direct: [], earlier: null, later: null, emptyReason };
}
