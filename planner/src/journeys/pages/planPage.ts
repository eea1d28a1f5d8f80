import {
  DEFAULT_ROUTING_PREFERENCES,
  JOURNEYS_PER_PAGE,
  type ErrorBody,
  type Journey,
  type JourneyPage,
  type JourneyQuery,
} from '@halto/contract';
import { BACKWARD, ceilMinute, FORWARD, type Direction } from '../../search';
import { REACH_METRES } from '../../streets';
import { findApproaches } from '../approaches';
import { findDirectWays } from '../direct';
import { directRequestOf, isSamePlace, resolveErrand, type Errand, type World } from '../errand';
import { decodeCursor, encodeCursor, type Cursor } from '../ids/cursors';
import { timeSchema } from '../ids/tokens';
import { directJourney, timedJourney } from '../legs/journeys';
import { shownSeconds } from '../legs/streetLegs';
import { searchRequestFor } from '../searchRequest';
import { bySpan, collectPage, type Collected } from './collect';
import {
  isInTimetable,
  NO_MORE_JOURNEYS,
  NO_RIDE_NEEDED,
  outsideTimetable,
  SAME_PLACE,
  whyNoJourney,
} from './emptyReasons';
import { shorterThanWholeWay, withoutFarStops } from './worthRiding';

type TimedPage = Omit<JourneyPage, 'direct'>;

export function planPage(world: World, query: JourneyQuery): JourneyPage {
  const errand = resolveErrand(world.timetable, errandOf(query));
  if (!errand.via && isSamePlace(errand.from, errand.to))
    return { ...emptyPage(SAME_PLACE), direct: [] };

  const direction = query.arriveBy ? BACKWARD : FORWARD;
  if (query.cursor)
    return {
      ...timedPage(
        world,
        errand,
        direction,
        decodeCursor(query.cursor, direction),
        () => NO_MORE_JOURNEYS,
      ),
      direct: [],
    };

  const time = (query.at ? Date.parse(query.at) : world.now.getTime()) / 1000;
  const start = ceilMinute(direction * time);
  const page = isInTimetable(world.timetable, time, { overnight: true })
    ? timedPage(world, errand, direction, { side: 'from', start, end: start }, () =>
        whyNoJourney(world, errand, direction, start),
      )
    : emptyPage(outsideTimetable(world.timetable));

  const canGoDirect =
    page.emptyReason?.code !== 'outside_region' && timeSchema.safeParse(direction * start).success;
  return { ...page, direct: canGoDirect ? directJourneys(world, errand, direction, start) : [] };
}

function errandOf(query: JourneyQuery): Errand<string> {
  const usual = DEFAULT_ROUTING_PREFERENCES;
  const preferences = {
    modes: [...new Set(query.modes ?? usual.modes)],
    bikeCarriage: query.bikeCarriage ?? usual.bikeCarriage,
    stepFree: query.stepFree ?? usual.stepFree,
    walkSpeed: query.walkSpeed ?? usual.walkSpeed,
    maxTransfers: query.maxTransfers ?? usual.maxTransfers,
  };
  return { from: query.from, via: query.via ?? null, to: query.to, preferences };
}

function timedPage(
  world: World,
  errand: Errand,
  direction: Direction,
  cursor: Cursor,
  whyEmpty: () => ErrorBody,
): TimedPage {
  const isShorter = shorterThanWholeWay(world, errand);
  const approaches = withoutFarStops(findApproaches(world, errand), isShorter);
  const request = searchRequestFor(world, errand, approaches, direction);
  const collected = collectPage(world, { request, approaches, isShorter, cursor });

  const journeys = collected.connections
    .map(connection => timedJourney(world, { errand, approaches }, connection, 'summary'))
    .sort((a, b) => a.departAt.localeCompare(b.departAt) || a.arriveAt.localeCompare(b.arriveAt));
  if (journeys.length > 0)
    return { journeys, ...cursorsAround(collected, cursor, direction), emptyReason: null };

  const reason = whyEmpty();
  const areNeighbours = collected.metPointless || !isShorter(REACH_METRES.walk);
  return emptyPage(reason.code === 'no_route' && areNeighbours ? NO_RIDE_NEEDED : reason);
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
  return findDirectWays(world.streets, directRequestOf(errand), world.carStations).map(way =>
    directJourney(
      world,
      errand,
      way,
      direction === FORWARD ? start : -start - shownSeconds(way.legs),
    ),
  );
}

function emptyPage(emptyReason: ErrorBody): TimedPage {
  return { journeys: [], earlier: null, later: null, emptyReason };
}
