import { readFile } from 'node:fs/promises';
import { mobilityStationSchema } from '@halto/contract';
import { createLog, listen } from '@halto/server';
import { expect, onTestFinished, test } from 'vitest';
import { startSharingOperators } from '../../dev/server/sharing';
import { systemClock } from '../../server/src/clock';
import { GbfsFeed } from '../../server/src/features/stations/gbfs/GbfsFeed';
import { listingsOf } from '../../server/src/features/stations/gbfs/listings';
import { dataPath } from './realData';
import { createValidator, readStandard } from './schemas';

/** Serves a captured feed on loopback, with its index pointing there. */
async function serveSample(sample: string) {
  const host = await listen(
    async request => {
      const { origin, pathname } = new URL(request.url);
      const text = await readFile(dataPath('samples/gbfs', sample, pathname), 'utf8');
      if (pathname !== '/gbfs.json') return new Response(text);

      return Response.json(
        JSON.parse(text, (_, value) =>
          value?.url ? { ...value, url: `${origin}/${value.name}.json` } : value,
        ),
      );
    },
    { host: '127.0.0.1', port: 0 },
  );
  onTestFinished(host.close);
  return host.url;
}

const fetchJson = async (url: string) => (await fetch(url)).json();

test.each([
  [
    'stadtmobil',
    'carshare',
    'station_information',
    {
      operator: 'Stadtmobil Stuttgart',
      name: 'Adalbert-Stifter-Straße',
      available: null,
      open: true,
    },
  ],
  [
    'getaround',
    'carshare',
    'vehicle_status',
    { operator: 'Getaround', freeFloating: true, offerUrl: expect.stringMatching(/^https:/) },
  ],
  [
    'lillestrom',
    'bike',
    'station_information',
    { operator: 'Lillestrøm bysykkel', available: 10, updatedAt: '2021-09-10T07:23:51.000Z' },
  ],
] as const)('the feed of %s loads with every row', async (id, kind, mainFile, first) => {
  const url = await serveSample(id);
  const source = { id, kind, url: `${url}/gbfs.json`, bookable: false };
  const feed = new GbfsFeed(source, { clock: systemClock, log: createLog('silent') });

  await feed.poll(new AbortController().signal);

  const stations = [...listingsOf(source, feed.files).values()].map(({ station }) =>
    mobilityStationSchema.parse(station),
  );
  const { data } = await fetchJson(`${url}/${mainFile}.json`);
  const expected =
    data.stations ?? data.vehicles.filter(car => !car.is_reserved && !car.is_disabled);

  expect(feed.health()).toMatchObject({ up: true, matchedShare: 1 });
  expect(stations).toHaveLength(expected.length);
  expect(stations[0]).toMatchObject({ ...first, kind });
});

test("every file of the stand-in operators passes its version's schema", async () => {
  const operators = await startSharingOperators({
    clock: systemClock,
    publicUrl: 'https://localhost',
  });
  onTestFinished(operators.close!);

  const urls = [operators.settings!.CARSHARE_AVAILABILITY_URL!];
  for (const { url } of operators.feeds!.gbfs!) {
    const { data } = await fetchJson(url);
    urls.push(url, ...(data.en ?? data).feeds.map(file => file.url));
  }
  expect(urls).toHaveLength(11);

  for (const url of urls) {
    const file = await fetchJson(url);
    const validate = createValidator().compile(
      await readStandard('gbfs', `v${file.version}`, url.split('/').at(-1)!),
    );

    validate(file);
    expect(validate.errors, url).toBeNull();
  }
});
