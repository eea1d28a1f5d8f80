import { metresBetween, type Point } from '@halto/contract';
import type { Feed, FeedNode, FeedPathway, FeedStop } from '../gtfs';
import { walkSeconds } from '../streets';
import { NONE, type Pathway, type StopIndex, type Timetable } from './layout';

/** Added to the walk where a feed gives no time. A lift has to be waited for. */
const EXTRA_SECONDS: Record<FeedPathway['mode'], number> = {
  walkway: 0,
  stairs: 20,
  travelator: 0,
  escalator: 30,
  lift: 60,
  fareGate: 5,
  exitGate: 5,
};
const SECONDS_PER_STAIR = 0.8;

/** Numbers the ends of all pathways: the stops keep their indexes, and the entrances come next. */
export function numberPathways(
  feeds: readonly Feed[],
  stopIndexes: ReadonlyMap<FeedStop, StopIndex>,
): Pick<Timetable, 'entrances' | 'pathways'> {
  const rows = feeds.flatMap(feed => feed.pathways);
  const nodes = [...new Set(rows.flatMap(({ from, to }) => [from, to]))].filter(isNode);
  const entrances = nodes.filter(node => node.isEntrance);

  const indexes = new Map<FeedStop | FeedNode, number>(stopIndexes);
  for (const node of new Set([...entrances, ...nodes])) indexes.set(node, indexes.size);

  return {
    entrances: entrances.map(pointOf),
    pathways: rows.map(row => ({
      from: indexes.get(row.from) ?? NONE,
      to: indexes.get(row.to) ?? NONE,
      ...measure(row),
    })),
  };
}

function isNode(end: FeedStop | FeedNode): end is FeedNode {
  return 'isEntrance' in end;
}

function pointOf({ lat, lon }: Point): Point {
  return { lat, lon };
}

function measure(row: FeedPathway): Omit<Pathway, 'from' | 'to'> {
  const { from, to, mode, stairCount } = row;
  const metres = row.metres ?? metresBetween(from, to);
  const stairs = mode === 'stairs' || (stairCount > 0 && mode === 'walkway');
  const extra = stairs && stairCount > 0 ? stairCount * SECONDS_PER_STAIR : EXTRA_SECONDS[mode];
  const hasStepAtDoor = [from, to].some(end => isNode(end) && end.stepFree === false);

  return {
    start: pointOf(from),
    end: pointOf(to),
    // Platforms above each other are no distance apart, yet it is a walk.
    metres: Math.max(1, Math.round(metres)),
    seconds: Math.ceil(row.seconds ?? walkSeconds(metres, 'normal') + extra),
    stairs,
    stepFree: !stairs && mode !== 'escalator' && !hasStepAtDoor,
    sign: row.sign || null,
  };
}
