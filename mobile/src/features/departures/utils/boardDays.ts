import { expectedDeparture, type Departure, type Notice } from '@halto/contract';
import { formatDay } from '../../../utils';

interface BoardRow {
  /** The same from one refresh to the next, so that a row keeps a screen reader's focus. */
  key: string;
  departure: Departure;
  /** The notices that no row above has. */
  newNotices: Notice[];
}

interface BoardDay {
  day: string;
  rows: BoardRow[];
}

function rowOf(departure: Departure, above: readonly Departure[]): BoardRow {
  const { tripId, plannedDep, notices } = departure;
  // A run can call at two of a stop's platforms within the same minute.
  const twins = above.filter(other => other.tripId === tripId && other.plannedDep === plannedDep);
  const known = new Set(above.flatMap(other => other.notices.map(notice => notice.id)));

  return {
    key: [tripId, plannedDep, twins.length].join(),
    departure,
    newNotices: notices.filter(notice => !known.has(notice.id)),
  };
}

/** The rows under the days on which they really leave. */
export function boardDays(departures: readonly Departure[]): BoardDay[] {
  const days = new Map<string, BoardRow[]>();

  for (const [index, departure] of departures.entries()) {
    const day = formatDay(expectedDeparture(departure));
    days.set(day, [...(days.get(day) ?? []), rowOf(departure, departures.slice(0, index))]);
  }
  return [...days].map(([day, rows]) => ({ day, rows }));
}
