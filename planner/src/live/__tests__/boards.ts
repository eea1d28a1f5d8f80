import { clockOf, instantAt, TEST_DATE } from '../../__tests__/support';
import { departureBoard } from '../../departures';

/** A day's departures from a stop, such as `08:05 7` or `08:05 7 cancelled`. */
export function boardOf(timetable, live, stop: string, date = TEST_DATE) {
  const now = new Date(instantAt('03:00', date));
  const id = stop.includes(':') ? stop : `test:${stop}`;

  return departureBoard(timetable, id, now, { now, live })
    .departures.filter(({ plannedDep }) => plannedDep.startsWith(date))
    .map(({ plannedDep, liveDep, line, cancelled, skipped }) =>
      [clockOf(liveDep ?? plannedDep), line, skipped ? 'skipped' : cancelled && 'cancelled']
        .filter(Boolean)
        .join(' '),
    );
}
