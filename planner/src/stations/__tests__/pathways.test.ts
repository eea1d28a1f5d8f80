import { decodePath } from '@halto/contract';
import { describe, expect, test } from 'vitest';
import { feedFiles, pointAt, readFiles } from '../../__tests__/support';
import { spot, town } from '../../journeys/__tests__/support/town';

const [WALKWAY, STAIRS, ESCALATOR, LIFT, EXIT_GATE] = [1, 2, 4, 5, 7];

const STATION = [
  'stop upper x=0 parent_station=S',
  'stop lower x=10 parent_station=S',
  'in: A 08:00, upper 08:20',
  'soon: lower 08:23, C 08:40',
  'later: lower 08:28, C 08:45',
  'last: lower 08:40, C 08:57',
];

const way = (from: string, to: string, mode: number | string, more = '') =>
  `pathways from_stop_id=${from} to_stop_id=${to} pathway_mode=${mode} is_bidirectional=1 ${more}`;
const door = (id: string, x: number, more = '') =>
  `stop ${id} x=${x} location_type=2 parent_station=S ${more}`;

function change(lines: string[], options = {}) {
  const [, walk, ride] = town(...STATION, ...lines).first('A', 'C', '07:55', options)?.legs ?? [];
  return walk && { seconds: walk.durationSeconds, stepFree: walk.stepFree, onto: ride.line };
}

describe('a change', () => {
  const stairs = way('upper', 'lower', STAIRS, 'traversal_time=360');

  test('takes the time of its pathways, at the pace of the rider', () => {
    expect(change([])).toMatchObject({ onto: 'soon' });
    expect(change([stairs])).toEqual({ seconds: 360, stepFree: false, onto: 'later' });
    expect(change([stairs], { walkSpeed: 'slow' })).toMatchObject({ seconds: 480, onto: 'last' });
  });

  test.each([
    [WALKWAY, 'length=250', 200],
    [STAIRS, 'length=10 stair_count=-50', 48],
    [LIFT, '', 68],
  ])('of mode %i with %s and no time takes %i s', (mode, more, seconds) => {
    expect(change([way('upper', 'lower', mode, more)]).seconds).toBeCloseTo(seconds, -0.5);
  });

  test('without steps takes the lift, and neither stairs nor an escalator', () => {
    const escalator = way('upper', 'lower', ESCALATOR, 'traversal_time=30');
    const lift = [
      'stop hall stop_lat= stop_lon= location_type=3 parent_station=S',
      way('upper', 'hall', WALKWAY, 'traversal_time=300'),
      way('hall', 'lower', LIFT, 'traversal_time=200'),
    ];

    expect(change([stairs, escalator], { stepFree: true })).toBeUndefined();
    expect(change([escalator, ...lift])).toMatchObject({ seconds: 30 });
    expect(change([escalator, ...lift], { stepFree: true })).toEqual({
      seconds: 500,
      stepFree: true,
      onto: 'last',
    });
  });

  test('without steps may lead out of one entrance and in at another', () => {
    const round = [
      door('north', 100),
      door('south', 200),
      way('upper', 'north', LIFT, 'traversal_time=60'),
      way('south', 'lower', LIFT, 'traversal_time=60'),
    ];
    expect(change([stairs, ...round], { stepFree: true })).toMatchObject({
      seconds: 60 + 104 + 60,
    });
  });

  test('keeps to one-way pathways, and reaches a platform by its boarding areas', () => {
    const lines = [
      'stop front location_type=4 parent_station=lower',
      way('front', 'upper', ESCALATOR, 'traversal_time=20 is_bidirectional=0'),
      way('upper', 'front', STAIRS, 'traversal_time=240'),
    ];
    expect(change(lines)).toMatchObject({ seconds: 240, onto: 'later' });
  });

  test('follows the signs', () => {
    const { first, read } = town(
      ...STATION,
      way('lower', 'upper', STAIRS, 'length=40 reversed_signposted_as=Metro'),
    );
    expect(read(first('A', 'C', '07:55').id).legs[1].steps).toMatchObject([
      { turn: 'start', sign: 'Metro', stairs: true, distanceMetres: 40 },
    ]);
  });
});

describe('the way in', () => {
  const near = [door('near', -100), way('near', 'lower', STAIRS, 'traversal_time=240')];
  const far = [door('far', 300), way('far', 'lower', LIFT, 'traversal_time=120')];
  const walkIn = (lines: string[], options = {}) =>
    town(...STATION, ...lines).first(spot(-200), 'C', '08:00', options)?.legs[0];

  test('leads through the entrance that is quickest in all', () => {
    expect(walkIn([...near, ...far])).toMatchObject({
      durationSeconds: 104 + 240,
      stepFree: false,
    });
  });

  test('without steps needs an entrance that has none', () => {
    const barred = [door('far', 300, 'wheelchair_boarding=2'), far[1]];

    expect(walkIn([...near, ...far], { stepFree: true })).toMatchObject({
      durationSeconds: 520 + 120,
    });
    expect(walkIn([...near, ...barred], { stepFree: true })).toBeUndefined();
  });

  test('is never an exit gate, which the way out may be', () => {
    const gate = [door('gate', -190), way('lower', 'gate', EXIT_GATE, 'traversal_time=40')];
    const { first } = town(...STATION, 'back: C 09:00, lower 09:20', ...near, ...gate);

    expect(walkIn([...near, ...gate])).toMatchObject({ durationSeconds: 104 + 240 });
    expect(first('C', spot(-200), '08:55').legs[1].durationSeconds).toBeLessThan(60);
  });

  test('is drawn through its entrance', () => {
    const { first, read } = town(...STATION, ...far);
    const path = decodePath(read(first(spot(-200), 'C', '08:00').id).legs[0].path!);
    expect(path.map(({ lon }) => lon)).toEqual(
      [-200, 300, 10].map(x => expect.closeTo(pointAt(x).lon, 4)),
    );
  });

  test('comes straight from the street where no entrance leads to the platform', () => {
    expect(walkIn([way('upper', 'lower', STAIRS)])).toEqual(walkIn([]));
  });
});

test('a malformed pathway is skipped and counted, and harms nothing else', () => {
  const lines = [
    way('upper', 'nowhere', WALKWAY),
    way('upper', 'S', WALKWAY),
    way('upper', 'lower', 9),
    way('upper', 'lower', 'stairs'),
    way('upper', 'lower', WALKWAY, 'traversal_time=-5'),
    way('upper', 'lower', WALKWAY, 'is_bidirectional='),
    way('upper', 'A', WALKWAY),
    way('upper', 'lower', STAIRS, 'traversal_time=360'),
  ];
  const { skipped } = readFiles(feedFiles(...STATION, ...lines));

  expect(skipped.flatMap(({ examples }) => examples.map(({ line }) => line))).toEqual([
    2, 3, 4, 5, 6, 7, 8,
  ]);
  expect(change(lines)).toMatchObject({ seconds: 360 });
});
