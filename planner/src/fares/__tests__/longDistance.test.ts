import { expect, test } from 'vitest';
import { feedFiles } from '../../__tests__/support';
import { folderOf, zipOf } from '../../__tests__/support/folders';
import { townOf } from '../../journeys/__tests__/support/town';
import { loadRegion } from '../../region';

const single = { code: 'single', name: 'Single', validMinutes: 90, centsByZonesTouched: [200] };
const tariff = { currency: 'EUR', zones: ['1'], products: [single] };

async function townWith(routeType: number, longDistance: string[]) {
  const files = feedFiles(
    'stop A zone_id=1',
    'stop B zone_id=1',
    `route train route_type=${routeType}`,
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

test('an entry that names no line is refused', async () => {
  await expect(townWith(2, ['test:rail'])).rejects.toThrow(/"test:rail" under longDistance/);
});
