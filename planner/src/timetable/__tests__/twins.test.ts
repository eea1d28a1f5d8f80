import { describe, expect, test } from 'vitest';
import { feedFiles, instantAt, readFiles, regionOfFeeds } from '../../__tests__/support';
import { inWords, townOf } from '../../journeys/__tests__/support/town';
import { NO_LIVE_DATA } from '../../live';
import { boardOf } from '../../live/__tests__/boards';
import {
  callsAt,
  cancelled,
  liveOf,
  noService,
  REPLACEMENT,
  update,
} from '../../live/__tests__/messages';

const STOPS = ['stop A x=0', 'stop B x=5000', 'stop C x=10000', 'stop D x=15000'];
const feedOf = (id: string, lines: string[]) => readFiles(feedFiles(...lines, ...STOPS), id).feed;

/** Live data is for the second feed. */
const regionWith = (state: string[], test: string[]) =>
  regionOfFeeds([feedOf('state', state), feedOf('test', test)]);

const BUS = 'bus route_id=7: A 08:00, B 08:10, C 08:20';

describe('a run in two feeds', () => {
  const boardWith = (lines: string[], date?: string) =>
    boardOf(regionWith(lines, [BUS]).timetable, NO_LIVE_DATA, 'B', date);

  test.each([
    ['is the same', ['x route_id=7: A 08:00, B 08:10, C 08:20']],
    ['has seconds', ['x route_id=7: A 07:59:40, B 08:10:30, C 08:20']],
    [
      'has a longer name',
      ['x route_id=r: A 08:00, B 08:10, C 08:20', 'route r route_short_name="Bus 7"'],
    ],
    ['goes further', ['x route_id=7: A 08:00, B 08:10, C 08:20, D 08:30']],
    ['is cut short', ['x route_id=7: B 08:10, C 08:20']],
    [
      'names its stops otherwise',
      ['x route_id=7: A 08:00, Market 08:10, C 08:20', 'stop Market x=5040'],
    ],
  ])('shows once if the other %s', (_, lines) => {
    expect(boardWith(lines)).toHaveLength(1);
  });

  test.each([
    ['is another line', ['x route_id=8: A 08:00, B 08:10, C 08:20']],
    ['is a tram', ['x route_id=7: A 08:00, B 08:10, C 08:20', 'route 7 route_type=0']],
    ['arrives later', ['x route_id=7: A 08:00, B 08:10, C 08:23']],
    ['goes elsewhere', ['x route_id=7: A 08:00, B 08:10, D 08:20']],
  ])('is two runs if the other %s', (_, lines) => {
    expect(boardWith(lines)).toHaveLength(2);
  });

  test('still runs on the days that only one feed has', () => {
    const lines = [
      'x route_id=7 service_id=short: A 08:00, B 08:10, C 08:20, D 08:30',
      'calendar service_id=short end_date=20270310',
    ];
    expect(['2027-03-10', '2027-03-11'].map(date => boardWith(lines, date))).toEqual([
      ['08:10 7'],
      ['08:10 7'],
    ]);
  });

  test('may belong to two service days', () => {
    const region = regionWith(
      ['x route_id=N: A 28:00, B 28:10'],
      ['y route_id=N: A 04:00, B 04:10'],
    );
    const live = liveOf(
      region.timetable,
      update({ ...cancelled('y').tripUpdate.trip, startDate: '20270310' }),
    );
    expect(boardOf(region.timetable, live, 'A')).toEqual(['04:00 N cancelled']);
  });

  test('is not merged within one feed, where it is two vehicles', () => {
    const { timetable } = regionOfFeeds([feedOf('test', [BUS, BUS.replace('bus', 'second')])]);
    expect(boardOf(timetable, NO_LIVE_DATA, 'A')).toHaveLength(2);
  });
});

describe('the copy that is not shown', () => {
  const COPY = [
    'bus route_id=7 direction_id=0 wheelchair_accessible=2 block_id=1: B 08:10, C 08:20, D 08:30',
    'on block_id=1: D 08:31, A 08:50',
  ];
  const region = regionWith(
    ['x route_id=7 direction_id=1: A 08:00, B 08:10, C 08:20, D 08:30'],
    COPY,
  );

  test.each([
    ['cancellation', cancelled('bus'), '08:20 7 cancelled'],
    ['delay', update('bus', [{ stopSequence: 2, departure: { delay: 300 } }]), '08:25 7'],
    [
      'replacement',
      update({ tripId: 'bus', scheduleRelationship: REPLACEMENT }, callsAt('C 08:22, D 08:32')),
      '08:22 7',
    ],
    ['closed direction', noService([{ routeId: '7', directionId: 0 }]), '08:20 7 cancelled'],
    ['other closed direction', noService([{ routeId: '7', directionId: 1 }]), '08:20 7'],
    ['closed stop', noService([{ stopId: 'C' }]), '08:20 7 skipped'],
  ])('lends its %s', (_, entity, row) => {
    expect(boardOf(region.timetable, liveOf(region.timetable, entity), 'C')).toEqual([row]);
  });

  test('lends its vehicle and the run that it goes on as', () => {
    expect(townOf(region).first('B', 'A', '08:05').legs).toMatchObject([
      { tripId: 'state:x', stepFree: false },
      { tripId: 'test:on', staySeated: true },
    ]);
  });

  test('lends its transfer rules', () => {
    const waiting = [
      'on: C 08:20, D 08:40',
      'transfers from_stop_id=C to_stop_id=C from_route_id=7 transfer_type=1',
    ];
    const { legs } = townOf(regionWith([BUS], [BUS, ...waiting])).first('A', 'D', '07:55');
    expect([legs[0].tripId, legs.at(-1).plannedArr]).toEqual(['state:bus', instantAt('08:40')]);
  });

  test('still opens the journeys that were saved on it', () => {
    const { id } = townOf(regionOfFeeds([feedOf('test', COPY)])).first('B', 'D', '08:05');
    expect(inWords(townOf(region).read(id))).toBe('B 08:10 7 D 08:30');
  });
});
