import { JOURNEYS_PER_PAGE } from '@halto/contract';
import {
  Barrier,
  MINUTE,
  Sweep,
  type Connection,
  type SearchRequest,
  type Span,
} from '../../search';
import type { Approaches } from '../approaches';
import type { World } from '../errand';
import type { Cursor } from '../ids/cursors';
import { polish } from './polish';
import { streetMetres, type IsShorter } from './worthRiding';

/** Between neighbours every ride may be pointless, and there is no use in trying them all. */
const MOST_POINTLESS_IN_A_ROW = 40;

export interface PageSearch {
  request: SearchRequest;
  approaches: Approaches;
  isShorter: IsShorter;
  cursor: Cursor;
}

export interface Collected {
  /** Nearest to the cursor first. */
  connections: Connection[];
  /** Some rides were left out because they take more walking than they save. */
  metPointless: boolean;
}

export function bySpan(a: Span, b: Span): number {
  return a.start - b.start || a.end - b.end;
}

/** The best journeys that work, and among them those that would be best but for a cancellation. */
export function collectPage(world: World, page: PageSearch): Collected {
  const { request, cursor } = page;
  const hopeful = collect(world, {
    ...page,
    request: { ...request, avoid: request.avoid & ~Barrier.cancelled },
  });
  if (!hopeful.metCancellation) return hopeful;

  const working = collect(world, page);
  const lost = hopeful.connections.filter(
    connection =>
      connection.cancelled && !working.connections.some(other => bySpan(other, connection) === 0),
  );

  const connections = [...working.connections, ...lost].sort(bySpan);
  if (cursor.side === 'before') connections.reverse();
  return { ...working, connections: connections.slice(0, JOURNEYS_PER_PAGE) };
}

function collect(
  world: World,
  { request, approaches, isShorter, cursor }: PageSearch,
): Collected & { metCancellation: boolean } {
  const sweep = new Sweep(world.router, request, world.live.overlay);
  const isFrom = cursor.side === 'from';
  const connections: Connection[] = [];
  let pointlessInARow = 0;

  for (const found of isFrom ? sweep.from(cursor.start) : sweep.before(cursor.start + MINUTE)) {
    if (bySpan(found, cursor) >= 0 !== isFrom) continue;

    const connection = polish(world, request, approaches, found);
    if (
      isShorter(streetMetres(world, request, approaches, connection)) &&
      !boardsTwice(connection)
    ) {
      connections.push(connection);
      pointlessInARow = 0;
    } else {
      pointlessInARow++;
    }
    if (connections.length === JOURNEYS_PER_PAGE || pointlessInARow === MOST_POINTLESS_IN_A_ROW)
      break;
  }
  return { connections, metPointless: pointlessInARow > 0, metCancellation: sweep.metCancellation };
}

/** Only a detour to a via can lead back to a run that was left. */
function boardsTwice({ rides }: Connection): boolean {
  return new Set(rides.map(({ run, day }) => `${run} ${day}`)).size < rides.length;
}
