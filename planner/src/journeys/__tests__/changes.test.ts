import { changesOf, spareSeconds } from '@halto/contract';
import { describe, expect, test } from 'vitest';
import { town } from './support/town';

/** The first run caught at a stop that has one every minute, after arriving at B at 08:10. */
function caught(stop: string, lines: string[], options = {}) {
  const onward = Array.from(
    { length: 20 },
    (_, minute) => `t${minute} route_id=out: ${stop} 08:${10 + minute}, C 09:${10 + minute}`,
  );
  const { first } = town('stop B x=0', 'in: A 08:00, B 08:10', ...onward, ...lines);
  return first('A', 'C', '07:55', options)?.legs.at(-1)!.tripId;
}

describe('the time to change', () => {
  test('is at least 2 min', () => {
    expect(caught('B', [])).toBe('test:t2');
  });

  test.each([
    ['slow', 'test:t8'],
    ['normal', 'test:t7'],
    ['fast', 'test:t6'],
  ])('is the walk at %s speed plus 1 min', (walkSpeed, trip) => {
    expect(caught('B2', ['stop B2 x=300'], { walkSpeed })).toBe(trip);
  });

  test('never covers a walk of more than 600 m', () => {
    expect(caught('B2', ['stop B2 x=460'])).toBe('test:t9');
    expect(caught('B2', ['stop B2 x=465'])).toBeUndefined();
  });

  test.each([
    ['transfer_type=1', 'test:t0'],
    ['transfer_type=2 min_transfer_time=60', 'test:t1'],
    ['transfer_type=2 min_transfer_time=600', 'test:t10'],
    ['transfer_type=3', undefined],
    ['transfer_type=3 from_route_id=in to_route_id=out', undefined],
    ['transfer_type=3 from_route_id=out to_route_id=in', 'test:t2'],
    ['transfer_type=3 from_trip_id=in to_trip_id=t2', 'test:t3'],
    ['transfer_type=1 from_trip_id=in to_trip_id=t1', 'test:t1'],
  ])('follows a row of transfers.txt with %s', (row, trip) => {
    expect(caught('B', [`transfers from_stop_id=B to_stop_id=B ${row}`])).toBe(trip);
  });

  test('follows the most precise row', () => {
    const rows = [
      'transfer_type=3',
      'transfer_type=2 min_transfer_time=900 to_route_id=out',
      'transfer_type=1 to_trip_id=t4',
    ];
    expect(
      caught(
        'B',
        rows.map(row => `transfers from_stop_id=B to_stop_id=B ${row}`),
      ),
    ).toBe('test:t4');
  });

  test("gives a slow walker more than the feed's minimum", () => {
    const lines = [
      'stop B2 x=300',
      'transfers from_stop_id=B to_stop_id=B2 transfer_type=2 min_transfer_time=360',
    ];

    expect(caught('B2', lines, { walkSpeed: 'fast' })).toBe('test:t6');
    expect(caught('B2', lines, { walkSpeed: 'slow' })).toBe('test:t8');
  });

  test('does not make a timed transfer look lost', () => {
    const { first } = town(
      'stop B x=0',
      'stop B2 x=100',
      'in: A 08:00, B 08:10',
      'out: B2 08:11, C 08:20',
      'transfers from_stop_id=B to_stop_id=B2 transfer_type=1',
    );
    expect(changesOf(first('A', 'C', '07:55').legs).map(spareSeconds)).toEqual([0]);
  });
});

test.each([false, true])('changes where the walk is shortest (arrive by: %s)', arriveBy => {
  const { today } = town(
    'stop B x=0',
    'stop B2 x=200',
    'stop D x=9000',
    'stop D2 x=9100',
    'in: A 08:00, B 08:10, C 08:20, D 08:30',
    'out: B2 08:20, C 08:30, D2 08:40, E 08:50',
  );
  expect(today('A', 'E', arriveBy ? '09:00' : '07:55', { arriveBy })).toEqual([
    'A 08:00 in C 08:20, C 08:30 out E 08:50',
  ]);
});

describe('staying seated', () => {
  test.each([
    ['a block', ['in block_id=7: A 08:00, B 08:10', 'out block_id=7: B 08:10, C 08:20']],
    [
      'a transfer of type 4',
      [
        'in: A 08:00, B 08:10',
        'out: B 08:10, C 08:20',
        'transfers from_trip_id=in to_trip_id=out transfer_type=4',
      ],
    ],
  ])('in %s is a leg of its own and no transfer', (_, lines) => {
    const { today, first } = town(...lines);
    const expected = ['A 08:00 in B 08:10, seated B 08:10 out C 08:20'];

    expect(today('A', 'C', '07:55', { maxTransfers: 0 })).toEqual(expected);
    expect(today('A', 'C', '08:30', { maxTransfers: 0, arriveBy: true })).toEqual(expected);
    expect(first('A', 'C', '07:55').transfers).toBe(0);
  });

  test('ends after a wait of 10 min', () => {
    const { first } = town('in block_id=7: A 08:00, B 08:10', 'out block_id=7: B 08:21, C 08:30');
    expect(first('A', 'C', '07:55').transfers).toBe(1);
  });

  test('is worth letting an earlier run go', () => {
    const { today } = town(
      'feeder: Z 07:40, A 07:50',
      'ends route_id=in: A 08:00, B 08:10',
      'goes route_id=in block_id=7: A 08:10, B 08:20',
      'out block_id=7: B 08:22, C 08:30',
    );
    expect(today('Z', 'C', '07:30')).toEqual([
      'Z 07:40 feeder A 07:50, A 08:10 in B 08:20, seated B 08:22 out C 08:30',
    ]);
  });

  test('passes a stop with steps', () => {
    const { first } = town(
      'stop B wheelchair_boarding=2',
      'in block_id=7: A 08:00, B 08:10',
      'out block_id=7: B 08:10, C 08:20',
    );
    expect(first('A', 'C', '07:55', { stepFree: true }).legs.map(leg => leg.stepFree)).toEqual([
      null,
      null,
    ]);
  });
});
