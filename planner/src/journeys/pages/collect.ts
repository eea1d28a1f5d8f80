import { JOURNEYS_PER_PAGE } from '@halto/contract';
import { Barrier, MINUTE, Sweep, type Connection, type Span } from '../../search';
import { DAY_SECONDS } from '../../timetable/layout';
import type { World } from '../errand';
import type { Cursor } from '../ids/cursors';
import type { PageSearch } from './pageSearch';
import { polish } from './polish';
import { isWorthRiding } from './worthRiding';

const MOST_POINTLESS_IN_A_ROW = 40;

export interface Collected {
  /** Nearest to the cursor first. */
  connections: Connection[];
  /** Some rides were left out because walking serves better. */
  metPointless: boolean;
}

export function bySpan(a: Span, b: Span): number {
  return a.start - b.start || a.end - b.end;
}

/** The best journeys that work, and among them those that would be best but for a cancellation. */
export function collectPage(world: World, search: PageSearch, cursor: Cursor): Collected {
  const request = { ...search.request, avoid: search.request.avoid & ~Barrier.cancelled };
  const hopeful = collect(world, { ...search, request }, cursor);
  if (!hopeful.metCancellation) return hopeful;

  const working = collect(world, search, cursor);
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
  search: PageSearch,
  cursor: Cursor,
): Collected & { metCancellation: boolean } {
  const sweep = new Sweep(world.router, search.request, world.live.overlay);
  const candidates =
    cursor.side === 'from' ? sweep.from(cursor.start) : sweep.before(cursor.start + MINUTE);
  const connections: Connection[] = [];
  let pointless: Connection[] = [];

  for (const candidate of candidates) {
    const side = bySpan(candidate, cursor) < 0 ? 'before' : 'from';
    if (side !== cursor.side) continue;

    const connection = polish(world, search.request, search.approaches, candidate);
    if (isWorthRiding(world, search, connection)) {
      connections.push(connection);
      pointless = [];
    } else {
      pointless.push(connection);
    }
    if (connections.length === JOURNEYS_PER_PAGE || isHopeless(pointless)) break;
  }
  return {
    connections,
    metPointless: pointless.length > 0,
    metCancellation: sweep.metCancellation,
  };
}

/** Between neighbours every ride may be pointless, and there is no use in trying them all. */
function isHopeless(pointless: readonly Connection[]): boolean {
  const starts = pointless.map(connection => connection.start);
  return (
    starts.length >= MOST_POINTLESS_IN_A_ROW ||
    Math.max(...starts) - Math.min(...starts) >= DAY_SECONDS
  );
}
