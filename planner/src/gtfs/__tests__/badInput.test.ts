import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  feedFiles,
  readFiles,
  regionOfFeeds,
  runsOn,
  type FeedFiles,
} from '../../__tests__/support';
import { RegionFileError } from '../../errors';
import { buildTimetable } from '../../timetable/buildTimetable';
import { callCountOf } from '../../timetable/layout';

const GOOD = 'good: A 08:00, B 08:10';

function outcomeOf(files: FeedFiles) {
  const { feed, skipped } = readFiles(files);
  const reported = skipped.flatMap(({ file, reason, examples }) =>
    examples.map(({ line }) => `${file} ${line}: ${reason}`),
  );
  return { runs: runsOn(buildTimetable([feed])), reported };
}

describe('one bad row is skipped and reported by file and line', () => {
  test.each([
    ['B 9h10', 'arrival_time is not a time such as 08:05:00'],
    ['B 09:70', 'arrival_time is not a time such as 08:05:00'],
    ['B 07:10', 'the time is before that of the stop before'],
    ['B 19:10', 'the time is after those of the next stops'],
    ['B 29:10', 'the time is after those of the next stops'],
    ['B 09:10/09:05', 'departure_time is before arrival_time'],
    ['B 09:10 stop_sequence=1', 'stop_sequence is used by an earlier row'],
    ['B 09:10 pickup_type=no', 'pickup_type is not a whole number from 0 to 3'],
    ['B 09:10 stop_sequence=2.000', 'stop_sequence is not a whole number from 0 to 4294967295'],
    ['B 09:10 trip_id=ghost', 'trip_id is not in trips.txt'],
    ['B start_pickup_drop_off_window=09:00:00', 'the row has a time window and no times'],
  ])('the call %s', (call, reason) => {
    expect(outcomeOf(feedFiles(`t: A 09:00, ${call}, C 09:20, D 09:30`))).toEqual({
      runs: ['t: A 09:00, C 09:20, D 09:30'],
      reported: [`stop_times.txt 3: ${reason}`],
    });
  });

  test('a trip whose ends have no time', () => {
    expect(outcomeOf(feedFiles('t: A, B 09:10, C 09:20, D'))).toEqual({
      runs: ['t: B 09:10, C 09:20'],
      reported: [
        "stop_times.txt 2: the trip's first stop has no time",
        "stop_times.txt 5: the trip's last stop has no time",
      ],
    });
  });

  test('a stop with no position takes its calls with it', () => {
    expect(outcomeOf(feedFiles(GOOD, 't: A 09:00, X 09:10', 'stop X stop_lat='))).toEqual({
      runs: [GOOD],
      reported: [
        'stops.txt 2: stop_lat is not a number from -90 to 90',
        'stop_times.txt 5: stop_id is not in stops.txt',
        'trips.txt 3: the trip has fewer than two usable stop times',
      ],
    });
  });

  test.each([
    ['stops.txt', 'A,Again,49,9', 'stops.txt 4: stop_id is used by an earlier row'],
    [
      'stops.txt',
      'X,Gate,1,49,9',
      'stops.txt 4: the row has more values than the header has columns',
    ],
    ['stops.txt', 'X,"Gate,49,9', 'stops.txt 4: a quote is never closed'],
    ['stops.txt', 'X,Gate,0,0', 'stops.txt 4: stop_lat and stop_lon are both 0'],
    ['routes.txt', 'X,X,1100', 'routes.txt 3: route_type is not a kind of bus, train or ferry'],
    [
      'trips.txt',
      't,good,never',
      'trips.txt 3: service_id is not in calendar.txt or calendar_dates.txt',
    ],
    [
      'calendar.txt',
      '1,1,1,1,1,1,1,20270230,20271231,s',
      'calendar.txt 3: start_date is not a date such as 20270131',
    ],
  ])('%s: %s', (file, row, report) => {
    const files = feedFiles(GOOD);
    expect(outcomeOf({ ...files, [file]: files[file] + row })).toEqual({
      runs: [GOOD],
      reported: [report],
    });
  });

  test('a trip that runs on no day', () => {
    const files = feedFiles(
      GOOD,
      't service_id=s: A 09:00, B 09:10',
      'calendar_dates service_id=s date=20270310 exception_type=2',
    );
    expect(outcomeOf(files)).toEqual({
      runs: [GOOD],
      reported: ['trips.txt 3: the trip runs on no day'],
    });
  });

  test('a bad detail is reported and costs no row', () => {
    expect(
      outcomeOf(feedFiles(GOOD, 'route good route_color=red', 'stop A wheelchair_boarding=ramp')),
    ).toEqual({
      runs: [GOOD],
      reported: [
        'stops.txt 2: wheelchair_boarding is not 0, 1 or 2, so it counts as empty',
        'routes.txt 2: route_color is not six hex digits, so it counts as empty',
      ],
    });
  });
});

describe('a missing file or column fails the feed by name', () => {
  test.each(['agency', 'stops', 'routes', 'trips', 'stop_times', 'calendar'])('%s.txt', table => {
    const { [`${table}.txt`]: _, ...files } = feedFiles(GOOD);
    expect(() => readFiles(files)).toThrow(`no ${table}.txt`);
  });

  test.each([
    ['agency.txt', 'agency_timezone'],
    ['stops.txt', 'stop_lon'],
    ['routes.txt', 'route_short_name'],
    ['stop_times.txt', 'stop_id'],
    ['stop_times.txt', 'departure_time'],
    ['calendar.txt', 'sunday'],
  ])('%s without %s', (file, column) => {
    const files = feedFiles(GOOD);
    expect(() => readFiles({ ...files, [file]: files[file].replace(column, 'other') })).toThrow(
      `${file} has no column ${column}.`,
    );
  });

  test('a file that is needed must not be empty, while any other may', () => {
    expect(() => readFiles({ ...feedFiles(GOOD), 'stops.txt': '\n' })).toThrow(
      'stops.txt is empty.',
    );
    expect(outcomeOf({ ...feedFiles(GOOD), 'transfers.txt': '' })).toEqual({
      runs: [GOOD],
      reported: [],
    });
  });

  test('an unknown time zone', () => {
    expect(() => readFiles(feedFiles(GOOD, 'agency agency_timezone=Europe/Lindach'))).toThrow(
      /agency\.txt .* agency_timezone/,
    );
  });
});

test('damaged text gives a sound timetable or a refusal that names the file', () => {
  const files = feedFiles(
    't1 block_id=b shape_id=s: A 08:00, B, C 08:20/08:22, D 08:30',
    't2 block_id=b: D 08:35, A 09:00',
    't3: A 23:50, C 24:10',
    'stop A x=0 parent_station=S',
    'stop B x=200',
    'frequencies trip_id=t3 start_time=06:00:00 end_time=07:00:00 headway_secs=1800',
    'calendar_dates service_id=daily date=20270311 exception_type=2',
    'transfers from_stop_id=S to_stop_id=B transfer_type=2 min_transfer_time=300',
    'shapes shape_id=s shape_pt_lat=49 shape_pt_lon=9 shape_pt_sequence=1',
    'shapes shape_id=s shape_pt_lat=49.1 shape_pt_lon=9 shape_pt_sequence=2',
  );
  const damage = fc.record({
    file: fc.constantFrom(...Object.keys(files), 'stop_times.txt', 'stop_times.txt'),
    at: fc.noBias(fc.nat(1000)),
    cut: fc.nat(3),
    insert: fc.constantFrom('', '"', ',', '\n', '\0', '-', '0', '9', '1e99', ':', 'A', '__proto__'),
  });

  fc.assert(
    fc.property(fc.array(damage, { minLength: 1, maxLength: 3 }), damages => {
      const damaged = { ...files };
      for (const { file, at, cut, insert } of damages) {
        const place = at % files[file].length;
        damaged[file] = damaged[file].slice(0, place) + insert + damaged[file].slice(place + cut);
      }

      try {
        const { timetable } = regionOfFeeds([readFiles(damaged).feed]);
        expect(timetable.patterns.stop.every(stop => timetable.stops[stop])).toBe(true);

        for (const [run, row] of timetable.runs.timingRow.entries()) {
          const times = timetable.runs.timings.slice(row, row + 2 * callCountOf(timetable, run));
          expect(times).toEqual(times.toSorted());
          expect(times.length).toBeGreaterThanOrEqual(4);
        }
      } catch (error) {
        if (!(error instanceof RegionFileError)) throw error;
        expect(error.message).toMatch(/^\w+\.txt /);
      }
    }),
    { numRuns: 400 },
  );
});
