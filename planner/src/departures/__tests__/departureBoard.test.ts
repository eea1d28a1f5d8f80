import { savedStopId } from '@halto/contract';
import { delayMinutes } from '@halto/contract';
import { describe, expect, test } from 'vitest';
import { departureBoard } from '..';
import { clockOf, instantAt, timeAt, timetableOf } from '../../__tests__/support';
import {
  alert,
  cancelled,
  delayed,
  DELETED,
  liveOf,
  SKIPPED,
  update,
} from '../../live/__tests__/messages';

const station = timetableOf(
  'bus trip_headsign=Harbour: A 09:00, P2 09:20, B 09:30, C 09:40',
  'train: P5 09:25, C 09:45',
  'ending: A 09:05, P2 09:22',
  'dropOff: A 09:06, P2 09:23 pickup_type=1, B 09:33',
  'stop S location_type=1 stop_name=Central',
  'stop P2 parent_station=S platform_code=2',
  'stop P5 parent_station=S platform_code=5',
  'calendar service_id=daily start_date=20270310 end_date=20270310',
);

function boardOf(timetable, stop, instant, ...entities) {
  const now = new Date(instant);
  return departureBoard(timetable, `test:${stop}`, now, {
    now,
    live: liveOf(timetable, ...entities),
  });
}

const atStation = (clock, ...entities) => boardOf(station, 'S', instantAt(clock), ...entities);

function rows({ departures }) {
  return departures.map(row =>
    [
      row.line,
      clockOf(row.plannedDep),
      row.liveDep && clockOf(row.liveDep),
      row.cancelled && 'cancelled',
      row.skipped && 'here alone',
    ]
      .filter(Boolean)
      .join(' '),
  );
}

describe('by the timetable', () => {
  test('lists all platforms, but no run that ends here or takes no one on', () => {
    expect(atStation('09:00')).toMatchObject({
      stop: { id: 'test:S', name: 'Central' },
      liveAt: null,
      departures: [
        {
          tripId: 'test:bus',
          direction: 'Harbour',
          platform: '2',
          liveDep: null,
          cancelled: false,
        },
        { tripId: 'test:train', direction: 'C', platform: '5' },
      ],
    });
  });

  test("takes a platform's id for its station", () => {
    expect(boardOf(station, 'P5', instantAt('09:00'))).toEqual(atStation('09:00'));
  });

  test('keeps a departure until its minute is over', () => {
    expect(rows(atStation('09:20:59'))).toEqual(['bus 09:20', 'train 09:25']);
    expect(rows(atStation('09:21'))).toEqual(['train 09:25']);
  });

  test("starts with yesterday's night runs and goes on through the days until it has 20", () => {
    const village = timetableOf(
      'night: A 24:40, B 24:50',
      'early: A 00:45, B 00:55',
      'day: A 12:00, B 12:10',
    );
    const board = boardOf(village, 'A', instantAt('00:30'));

    expect(rows(board).slice(0, 4)).toEqual([
      'night 00:40',
      'early 00:45',
      'day 12:00',
      'night 00:40',
    ]);
    expect(board.departures).toHaveLength(20);
    expect(board.departures[19].plannedDep).toBe(instantAt('00:45', '2027-03-16'));
  });

  test('lists both calls of a loop line', () => {
    const loop = timetableOf('loop: A 08:00, B 08:10, A 08:20, C 08:30');
    expect(rows(boardOf(loop, 'A', instantAt('08:00'))).slice(0, 2)).toEqual([
      'loop 08:00',
      'loop 08:20',
    ]);
  });

  test('finds a saved stop by its name and position', () => {
    const now = new Date(instantAt('09:00'));
    const board = atStation('09:00');

    expect(
      departureBoard(station, savedStopId(board.stop), now, { now, live: liveOf(station) }),
    ).toEqual(board);
  });

  test('names an unknown stop or a date outside the timetable', () => {
    expect(() => boardOf(station, 'nowhere', instantAt('09:00'))).toThrow(
      'We do not know this stop',
    );
    expect(() => boardOf(station, 'S', instantAt('09:00', '2028-01-01'))).toThrow(/timetable/);
    expect(atStation('23:00').departures).toEqual([]);
  });
});

describe('with live data', () => {
  test('a late 09:20 stays until it really leaves, behind what leaves before it', () => {
    const late = delayed('bus', 600);
    expect(rows(atStation('09:24', late))).toEqual(['train 09:25', 'bus 09:20 09:30']);
    expect(rows(atStation('09:31', late))).toEqual([]);
    expect(atStation('09:24', late).liveAt).toBe(instantAt('08:00'));
  });

  test("the day's last run stays when it is late past midnight", () => {
    const last = timetableOf('last: A 23:50, B 23:55');
    const late = delayed({ tripId: 'last', startDate: '20270309' }, 3600);
    expect(rows(boardOf(last, 'A', instantAt('00:30'), late))[0]).toBe('last 23:50 00:50');
  });

  test('an early run shows as early and is gone once it has left', () => {
    const [{ plannedDep, liveDep }] = atStation('09:10', delayed('bus', -120)).departures;
    expect(delayMinutes(plannedDep, liveDep, 'departure')).toBe(-2);
    expect(rows(atStation('09:19', delayed('bus', -120)))).toEqual(['train 09:25']);
  });

  test('a cancelled run stays and a deleted one is hidden', () => {
    const deleted = update({ tripId: 'train', scheduleRelationship: DELETED });
    expect(rows(atStation('09:00', cancelled('bus'), deleted))).toEqual(['bus 09:20 cancelled']);
  });

  test('a run that skips this stop, or all after it, is cancelled here', () => {
    const skipping = (...stops) =>
      update(
        'bus',
        stops.map(stopId => ({ stopId, scheduleRelationship: SKIPPED })),
      );

    expect(rows(atStation('09:00', skipping('P2')))[0]).toBe('bus 09:20 cancelled here alone');
    expect(rows(atStation('09:00', skipping('B', 'C')))[0]).toBe('bus 09:20 cancelled');
    expect(rows(atStation('09:00', skipping('B')))[0]).toBe('bus 09:20');
  });

  test('a changed platform comes with the former one', () => {
    const moved = update('bus', [
      { stopSequence: 2, stopTimeProperties: { assignedStopId: 'P5' } },
    ]);
    const [bus, train] = atStation('09:00', moved).departures;

    expect(bus).toMatchObject({ platform: '5', formerPlatform: '2' });
    expect(train).not.toHaveProperty('formerPlatform');
  });

  test('a notice about the stop stands once, and any other on the departures it concerns', () => {
    const board = atStation(
      '09:00',
      alert('Lift broken', [{ agencyId: 'town', stopId: 'S' }]),
      alert('Diversion', [{ routeId: 'bus' }]),
      alert('Hall closes', [{ stopId: 'S' }], { activePeriod: [{ start: timeAt('09:23') }] }),
    );
    const titles = ({ notices }) => notices.map(notice => notice.title);

    expect(titles(board)).toEqual(['Lift broken']);
    expect(board.departures.map(titles)).toEqual([['Diversion'], ['Hall closes']]);
  });
});
