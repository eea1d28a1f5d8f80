import { describe, expect, test } from 'vitest';
import { clockOf, TEST_DATE, timeAt, timetableOf } from '../../__tests__/support';
import { callCountOf, dayOfDate, readCall, runsOfTrip } from '../../timetable/layout';
import { delayed, liveOf, NO_DATA, SKIPPED, update } from './messages';

const timetable = timetableOf(
  'bus: A 08:00, B 08:10, C 08:20/08:22, D 08:30',
  'gaps: A 09:00 stop_sequence=0, B 09:10 stop_sequence=2, C 09:20 stop_sequence=7',
  'loop: A 10:00, B 10:10, A 10:20, C 10:30',
  'train: A 11:00, P2 11:10, D 11:20',
  'stop P2 parent_station=S',
  'stop P5 parent_station=S',
);

/** Each call with its live times, or "-" where it has none. */
function callsOf(trip, ...entities) {
  const { overlay } = liveOf(timetable, ...entities);
  const dated = { run: runsOfTrip(timetable, `test:${trip}`)[0], day: dayOfDate(TEST_DATE) };

  return Array.from({ length: callCountOf(timetable, dated.run) }, (_, position) => {
    const call = readCall(timetable, overlay, dated, position);
    const times = [call.liveArrival, call.liveDeparture].map(time => (time ? clockOf(time) : '-'));
    return `${timetable.stops[call.stop].id.slice(5)} ${call.skipped ? 'skipped' : [...new Set(times)].join('/')}`;
  }).join(', ');
}

const after = (trip, ...stops) => callsOf(trip, update(trip, stops));
const late = (stopId, minutes) => ({ stopId, arrival: { delay: minutes * 60 } });

describe('a run', () => {
  test('with no update has no live times, which differs from being on time', () => {
    expect(callsOf('bus', delayed('gaps', 60))).toBe('A -, B -, C -, D -');
    expect(callsOf('bus', update('bus'))).toBe('A -, B -, C -, D -');
    expect(callsOf('bus', delayed('bus', 0))).toBe('A 08:00, B 08:10, C 08:20/08:22, D 08:30');
  });

  test('keeps its own delay until a stop has one', () => {
    expect(callsOf('bus', update('bus', [late('C', 1)], 180))).toBe(
      'A 08:03, B 08:13, C 08:21/08:23, D 08:31',
    );
  });
});

describe('a delay', () => {
  test('gives way to a time', () => {
    expect(after('bus', { stopId: 'D', arrival: { delay: 60, time: timeAt('08:37') } })).toContain(
      'D 08:37',
    );
  });

  test('carries forward to the next update and never backward', () => {
    expect(after('bus', late('B', 5), late('D', 1))).toBe('A -, B 08:15, C 08:25/08:27, D 08:31');
  });

  test('carries over a skipped stop', () => {
    const skipped = { ...late('B', 0), scheduleRelationship: SKIPPED };
    expect(after('bus', late('A', 4), skipped)).toBe('A 08:04, B skipped, C 08:24/08:26, D 08:34');
  });

  test('ends at NO_DATA, and a later update starts anew', () => {
    const unknown = { stopId: 'B', scheduleRelationship: NO_DATA };
    expect(after('bus', late('A', 4), unknown, late('D', 2))).toBe('A 08:04, B -, C -, D 08:32');
  });

  test('that is absent is not 0, and neither is a time', () => {
    const expected = 'A 08:04, B 08:14, C 08:24/08:26, D 08:34';
    expect(after('bus', late('A', 4), { stopId: 'B', arrival: { uncertainty: 30 } })).toBe(
      expected,
    );
    expect(after('bus', late('A', 4), { stopId: 'B', arrival: { time: 0 } })).toBe(expected);
  });

  test('can be made up during a wait', () => {
    expect(after('bus', { ...late('C', 2), departure: { delay: 0 } })).toBe(
      'A -, B -, C 08:22, D 08:30',
    );
  });

  test('is used when the time beside it is in milliseconds', () => {
    expect(
      after('bus', { stopId: 'D', arrival: { delay: 60, time: timeAt('08:31') * 1000 } }),
    ).toContain('D 08:31');
  });
});

describe('times that run backwards', () => {
  test('are moved up to the time before them', () => {
    expect(after('bus', late('B', 15), late('C', 0), late('D', 1))).toBe(
      'A -, B 08:25, C 08:25, D 08:31',
    );
  });

  test('yield to a stated time if they were only carried', () => {
    expect(after('bus', late('A', 15), late('D', 2))).toBe('A 08:15, B 08:25, C 08:32, D 08:32');
  });
});

describe('a call', () => {
  test('is found by stop_sequence, which has gaps and may be 0', () => {
    expect(after('gaps', { stopSequence: 2, arrival: { delay: 60 } })).toBe(
      'A -, B 09:11, C 09:21',
    );
    expect(after('gaps', { stopSequence: 0, departure: { delay: 60 } })).toBe(
      'A 09:01, B 09:11, C 09:21',
    );
    expect(after('gaps', { stopSequence: 1, arrival: { delay: 60 } })).toBe('A -, B -, C -');
  });

  test('is found by its stop when stop_sequence is absent or names another', () => {
    expect(after('gaps', late('C', 1))).toBe('A -, B -, C 09:21');
    expect(after('gaps', { ...late('C', 1), stopSequence: 2 })).toBe('A -, B -, C 09:21');
  });

  test('is found when the updates are out of order', () => {
    expect(after('bus', late('D', 1), late('B', 5))).toBe(after('bus', late('B', 5), late('D', 1)));
  });

  test('on a loop is told from the other by sequence, order or time', () => {
    expect(after('loop', { ...late('A', 3), stopSequence: 3 })).toBe('A -, B -, A 10:23, C 10:33');
    expect(after('loop', late('B', 1), late('A', 3))).toBe('A -, B 10:11, A 10:23, C 10:33');
    expect(after('loop', { stopId: 'A', arrival: { time: timeAt('10:23') } })).toBe(
      'A -, B -, A 10:23, C 10:33',
    );
  });

  test('moves to another platform of its station', () => {
    const assigned = {
      stopSequence: 2,
      scheduleRelationship: NO_DATA,
      stopTimeProperties: { assignedStopId: 'P5' },
    };
    expect(after('train', assigned)).toBe('A -, P5 -, D -');
    expect(after('train', late('P5', 1))).toBe('A -, P5 11:11, D 11:21');
  });

  test('keeps its platform when the update names the station', () => {
    expect(after('train', late('S', 1))).toBe('A -, P2 11:11, D 11:21');
  });
});
