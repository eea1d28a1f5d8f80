import { expect, test } from 'vitest';
import { feedFiles } from '../../__tests__/support';
import { folderOf, zipOf } from '../../__tests__/support/folders';
import { townOf } from '../../journeys/__tests__/support/town';
import { loadRegion } from '../../region';

const single = { code: 'single', name: 'Single', validMinutes: 90, centsByZonesTouched: [200] };
const tariff = { currency: 'EUR', zones: ['1'], products: [single] };

async function townWith(routeType: number, longDistance?: string[], name = 'train') {
  const files = feedFiles(
    'stop A zone_id=1',
    'stop B zone_id=1',
    `route train route_type=${routeType} route_short_name="${name}"`,
    'train: A 08:00, B 08:10',
  );
  const dir = folderOf({
    'test.zip': zipOf(files),
    'region.json': JSON.stringify({ tariff, longDistance }),
  });
  return townOf(await loadRegion(dir, { cacheDir: folderOf() }));
}

test.each([
  [101, []],
  [202, []],
  [2, ['test']],
  [2, ['test:town']],
])('route type %i with %j listed is long-distance, and has no fare', async (type, listed) => {
  const { first, page } = await townWith(type, listed);

  expect(first('A', 'B', '07:55')).toMatchObject({ fare: null, legs: [{ longDistance: true }] });
  expect(page('A', 'B', '07:55', { longDistance: false }).emptyReason).toEqual({
    code: 'preferences',
    message: expect.stringContaining('no long-distance trains'),
  });
});

test('a regional train keeps its fare', async () => {
  const { first } = await townWith(106, []);
  expect(first('A', 'B', '07:55', { longDistance: false }).fare?.priceCents).toBe(200);
});

test.each([
  ['IC 2017', 2, undefined, true],
  ['ICE5', 100, undefined, true],
  ['IC 2017', 2, [], undefined],
  ['IC 2017', 106, undefined, undefined],
  ['EN 1', 3, undefined, undefined],
  ['ENZ', 2, undefined, undefined],
  ['NJ Coast', 2, undefined, undefined],
])('%s of route type %i, with %j listed, is long-distance: %s', async (name, type, listed, is) => {
  const { first } = await townWith(type, listed, name);
  expect(first('A', 'B', '07:55').legs[0].longDistance).toBe(is);
});

test('an entry that names no line is refused', async () => {
  await expect(townWith(2, ['test:rail'])).rejects.toThrow(/"test:rail" under longDistance/);
});
