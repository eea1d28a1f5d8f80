import Papa from 'papaparse';

/** The text of a feed's files, by name. */
export type FeedFiles = Record<string, string>;
type Row = Record<string, string>;

export const TEST_ZONE = 'Europe/Berlin';

const ORIGIN = { lat: 49, lon: 9 };
const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;
const WEEK = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

/** The point `x` metres east and `y` metres north of the test town's middle. */
export function pointAt(x: number, y = 0) {
  const metresPerDegreeEast = METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);
  return { lat: ORIGIN.lat + y / METRES_PER_DEGREE, lon: ORIGIN.lon + x / metresPerDegreeEast };
}

/**
 * Writes a GTFS feed from a few lines. Every `column=value` is a column of GTFS itself.
 *
 *   slow: A 08:00, B 08:10/08:12, C, D 08:50          a trip; B has a wait and C a blank time
 *   t1 route_id=S1 block_id=7: A 08:00 pickup_type=2, B 08:10:30
 *   stop A x=0 y=250 stop_name="Main Square"          x and y are metres east and north
 *   route S1 route_type=2
 *   transfers from_stop_id=A to_stop_id=B transfer_type=3      a row of any other file
 *
 * Unless told otherwise, a trip is a bus line of its own that runs on every day of 2027, and stops
 * lie 10 km apart in a row, from 20 km north.
 */
export function feedFiles(...lines: string[]): FeedFiles {
  const tables: Record<string, Row[]> = { stops: [], routes: [], trips: [], stop_times: [] };
  const add = (table: string, row: Row) => (tables[table] ??= []).push(row);

  for (const line of lines.flatMap(text => text.split('\n')).filter(text => text.trim())) {
    const [head, calls] = line.split(': ');
    const { words, row } = readWords(head);

    if (calls) {
      add('trips', { trip_id: words[0], route_id: words[0], service_id: 'daily', ...row });
      calls.split(',').forEach((call, index) => add('stop_times', stopTime(words[0], call, index)));
    } else if (words[0] === 'stop' || words[0] === 'route') {
      add(`${words[0]}s`, { [`${words[0]}_id`]: words[1], ...row });
    } else {
      add(words[0], row);
    }
  }

  return Object.fromEntries(
    Object.entries(withDefaults(tables)).map(([table, rows]) => {
      const columns = [...new Set(rows.flatMap(row => Object.keys(row)))];
      return [`${table}.txt`, `${Papa.unparse(rows, { columns, newline: '\n' })}\n`];
    }),
  );
}

function readWords(text: string) {
  const words: string[] = [];
  const row: Row = {};

  for (const [word, column, value] of text.matchAll(/(\w+)=("[^"]*"|\S*)|\S+/g)) {
    if (column) row[column] = value.replaceAll('"', '');
    else words.push(word);
  }
  return { words, row };
}

function stopTime(trip_id: string, call: string, index: number): Row {
  const { words, row } = readWords(call);
  const [arrival_time = '', departure_time = arrival_time] =
    words[1]?.split('/').map(time => time.replace(/^\d+:\d\d$/, '$&:00')) ?? [];

  return {
    trip_id,
    arrival_time,
    departure_time,
    stop_id: words[0],
    stop_sequence: `${index + 1}`,
    ...row,
  };
}

function withDefaults(tables: Record<string, Row[]>): Record<string, Row[]> {
  const { agency = [{}], calendar = [], routes, trips, stops, stop_times } = tables;
  const everyDay = Object.fromEntries(WEEK.map(day => [day, '1']));
  const stations = stops
    .filter(stop => stop.parent_station && stop.location_type !== '4')
    .map(({ parent_station, x, y }) => ({ stop_id: parent_station, location_type: '1', x, y }));

  return {
    ...tables,
    agency: agency.map(row => ({
      agency_id: 'town',
      agency_name: 'Town Transit',
      agency_url: 'https://example.org',
      agency_timezone: TEST_ZONE,
      ...row,
    })),
    calendar: merged('service_id', calendar, [{ service_id: 'daily' }]).map(row => ({
      ...everyDay,
      start_date: '20270101',
      end_date: '20271231',
      ...row,
    })),
    routes: merged(
      'route_id',
      routes,
      trips.map(({ route_id }) => ({ route_id })),
    ).map(row => ({
      route_id: row.route_id,
      route_short_name: row.route_id,
      route_type: '3',
      ...row,
    })),
    stops: merged(
      'stop_id',
      stops,
      stations,
      stop_times.map(({ stop_id }) => ({ stop_id })),
    ).map(placed),
  };
}

/** One row for each id. Earlier rows win. */
function merged(idColumn: string, ...lists: Row[][]): Row[] {
  const rows = new Map<string, Row>();
  for (const row of lists.flat()) rows.set(row[idColumn], { ...row, ...rows.get(row[idColumn]) });
  return [...rows.values()];
}

function placed({ x, y, ...row }: Row, index: number): Row {
  const { lat, lon } =
    x || y ? pointAt(Number(x ?? 0), Number(y ?? 0)) : pointAt(0, 20_000 + index * 10_000);
  return {
    stop_id: row.stop_id,
    stop_name: row.stop_id,
    stop_lat: lat.toFixed(7),
    stop_lon: lon.toFixed(7),
    ...row,
  };
}
