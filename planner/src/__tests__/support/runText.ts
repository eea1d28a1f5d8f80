import {
  callCountOf,
  dayOfDate,
  EMPTY_OVERLAY,
  readCall,
  runsOnDay,
  type Timetable,
} from '../../timetable/layout';
import { clockOf, TEST_DATE } from './times';

export const bareId = (id: string) => id.replace(/^test:/, '');

/** The runs of a service day, written as `feedFiles` takes them, in order of trip and start. */
export function runsOn(timetable: Timetable, date = TEST_DATE) {
  const { runs, calendar, stops, tripIds } = timetable;
  const day = dayOfDate(date);

  const describeCall = (run: number, position: number) => {
    const call = readCall(timetable, EMPTY_OVERLAY, { run, day }, position);
    const times = new Set([call.plannedArrival, call.plannedDeparture].map(clockOf));
    return `${bareId(stops[call.stop].id)} ${[...times].join('/')}`;
  };

  return [...runs.start.keys()]
    .filter(run => runsOnDay(calendar, runs.service[run], day))
    .map(run => {
      const calls = Array.from({ length: callCountOf(timetable, run) }, (_, at) =>
        describeCall(run, at),
      );
      return `${bareId(tripIds[runs.trip[run]])}: ${calls.join(', ')}`;
    })
    .sort();
}
