import { readFileSync } from 'node:fs';
import { fromZonedTime } from 'date-fns-tz';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';

type Row = Record<string, string>;

const WEEK = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const HOUR_MS = 3_600_000;

const millisecondsOf = (clock: string) =>
  1000 * clock.split(':').reduce((seconds, part) => 60 * seconds + Number(part), 0);

/** Some trips of a GTFS zip, read with none of the importer's code. */
export function readRawFeed(path: string, tripIds: Set<string>) {
  const zip = readFileSync(path);

  function rowsOf(
    file: string,
    wanted = (row: Row) => !('trip_id' in row) || tripIds.has(row.trip_id),
  ) {
    const rows: Row[] = [];
    const bytes = unzipSync(zip, { filter: entry => entry.name === file })[file];
    Papa.parse<Row>(new TextDecoder().decode(bytes), {
      header: true,
      skipEmptyLines: true,
      step: ({ data }) => wanted(data) && rows.push(data),
    });
    return rows;
  }

  const [agencies, trips, stopTimes, frequencies, calendar, exceptions] = [
    'agency',
    'trips',
    'stop_times',
    'frequencies',
    'calendar',
    'calendar_dates',
  ].map(name => rowsOf(`${name}.txt`));

  function runsOn(serviceId: string, date: string) {
    const digits = date.replaceAll('-', '');
    const exception = exceptions.find(row => row.service_id === serviceId && row.date === digits);
    if (exception) return exception.exception_type === '1';

    const weekday = WEEK[new Date(date).getUTCDay()];
    return calendar.some(
      row =>
        row.service_id === serviceId &&
        row[weekday] === '1' &&
        row.start_date <= digits &&
        digits <= row.end_date,
    );
  }

  /** The calls of each run that a trip makes on a service date, with times in epoch milliseconds. */
  return function runsOf(tripId: string, date: string) {
    const trip = trips.find(row => row.trip_id === tripId);
    if (!trip || !runsOn(trip.service_id, date)) return [];

    const rows = stopTimes
      .filter(row => row.trip_id === tripId)
      .sort((a, b) => Number(a.stop_sequence) - Number(b.stop_sequence));
    const firstDeparture = millisecondsOf(rows[0].departure_time);
    const dayStart =
      fromZonedTime(`${date}T12:00`, agencies[0].agency_timezone).getTime() - 12 * HOUR_MS;

    const starts = frequencies.filter(row => row.trip_id === tripId).flatMap(startsOf);
    return (starts.length > 0 ? starts : [firstDeparture]).map(start =>
      rows.map(row => ({
        stopId: row.stop_id,
        arrival: dayStart + start - firstDeparture + millisecondsOf(row.arrival_time),
        departure: dayStart + start - firstDeparture + millisecondsOf(row.departure_time),
        mayBoard: row.pickup_type !== '1',
        mayAlight: row.drop_off_type !== '1',
      })),
    );
  };
}

function startsOf({ start_time, end_time, headway_secs }: Row) {
  const starts: number[] = [];
  for (
    let start = millisecondsOf(start_time);
    start < millisecondsOf(end_time);
    start += 1000 * Number(headway_secs)
  )
    starts.push(start);
  return starts;
}
