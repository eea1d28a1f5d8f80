import { decodePath } from '@halto/contract';
import { expect, test } from 'vitest';
import { feedFiles, readFiles, regionOfFeeds } from '../../__tests__/support';
import { mapOf } from '../../streets/__tests__/tinyMap';
import { spot, townOf } from './support/town';

const feed = () =>
  readFiles(
    feedFiles(
      'stop A x=0',
      'stop B x=10000',
      'stop B2 x=10000 y=100',
      'in: A 08:00, B 08:10',
      'soon: B2 08:13, C 08:30',
      'later: B2 08:20, C 08:37',
    ),
  ).feed;

const HOME = ['-300,400 -300,0 name="Mill Lane"', '-1000,0 -300,0 0,0 name="High Street"'];
const STAIRS = [
  '9000,0 10000,0 10200,0',
  '9000,100 10000,100 10200,100',
  '10000,0 10000,100 highway=steps',
];
const RAMP = '10200,0 10200,100';

const townWith = (...ways: string[]) =>
  townOf(regionOfFeeds([feed()], mapOf(...HOME, ...STAIRS, ...ways)));

test('a walk follows the streets, with its path and steps once it is read', () => {
  const { first, read } = townWith();
  const journey = first(spot(-300, 400), 'C', '07:30');
  const [walk] = read(journey.id).legs;

  expect(journey.legs[0]).toMatchObject({
    distanceMetres: expect.closeTo(700, -1),
    estimated: false,
  });
  expect(journey.legs[0].path).toBeUndefined();
  expect(walk.steps).toMatchObject([
    { street: 'Mill Lane' },
    { turn: 'left', street: 'High Street' },
  ]);
  expect(decodePath(walk.path!).length).toBeGreaterThan(2);
});

test('a step-free change goes round the stairs, and takes the time for it', () => {
  const { today, first } = townWith(RAMP);

  expect(today('A', 'C', '07:55')).toEqual([
    'A 08:00 in B 08:10, walk 100 m, B2 08:13 soon C 08:30',
  ]);
  expect(first('A', 'C', '07:55').legs[1].stepFree).toBe(false);
  expect(today('A', 'C', '07:55', { stepFree: true })).toEqual([
    'A 08:00 in B 08:10, walk 500 m, B2 08:20 later C 08:37',
  ]);
});

test('where only stairs lead, there is no step-free change', () => {
  expect(townWith().page('A', 'C', '07:55', { stepFree: true }).emptyReason?.code).toBe(
    'preferences',
  );
});

test('a place that only stairs lead out of is inside the region', () => {
  const { page } = townWith('-300,400 -300,450 highway=steps', '-300,450 -300,2000');

  expect(page(spot(-300, 900), 'B', '07:30').journeys).not.toEqual([]);
  expect(page(spot(-300, 900), 'B', '07:30', { stepFree: true }).emptyReason?.code).toBe(
    'preferences',
  );
});

test('a place across a river with no bridge is named as the cause of an empty page', () => {
  const { page } = townWith('-20000,900 20000,900 waterway=river', '-3000,1500 3000,1500');

  expect(page('A', spot(0, 1500), '07:30').emptyReason?.message).toBe(
    'No way on foot links the destination to a stop.',
  );
});
