import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { describeRegion, loadRegion } from '..';
import { feedFiles, pointAt, runsOn } from '../../__tests__/support';
import { folderOf, zipOf } from '../../__tests__/support/folders';
import { RegionFileError } from '../../errors';
import { codeFingerprint } from '../codeFingerprint';

const TRIP = 't: A 08:00, B 08:10, C 08:20';
const town = (...lines: string[]) => ({ 'test.zip': zipOf(feedFiles(TRIP, ...lines)) });

async function load(dir: string, cacheDir = folderOf(), secrets: Record<string, string> = {}) {
  const steps: string[] = [];
  const region = await loadRegion(dir, {
    cacheDir,
    onProgress: step => steps.push(step),
    secretOf: name => secrets[name],
  });
  return { region, steps };
}

async function loadWith(config: object | string | Buffer, secrets = {}) {
  const text =
    typeof config === 'string' || config instanceof Buffer ? config : JSON.stringify(config);
  return (await load(folderOf({ ...town(), 'region.json': text }), folderOf(), secrets)).region;
}

describe('a folder', () => {
  test('with one zip is a region', async () => {
    const { region } = await load(
      folderOf({ ...town('stop A x=0', 'stop B x=900', 'stop C x=90000'), '._test.zip': 'litter' }),
    );

    expect(region).toMatchObject({
      name: 'Town Transit',
      timeZone: 'Europe/Berlin',
      centre: { lon: expect.closeTo(pointAt(900).lon, 5) },
      firstDay: '2027-01-01',
      lastDay: '2027-12-31',
      credits: [{ name: 'Town Transit', url: 'https://example.org' }],
      config: { realtime: [], gbfs: [] },
      tariff: null,
    });
    expect(region.timetable.runs.timings.buffer).toBeInstanceOf(SharedArrayBuffer);
  });

  test('gives a stop the zone of its polygon, unless it has a zone_id', async () => {
    const geometry = {
      type: 'Polygon',
      coordinates: [
        [
          [8.9, 48.9],
          [9.1, 48.9],
          [9, 49.1],
        ],
      ],
    };
    const zones = JSON.stringify({ features: [{ properties: { zone_id: 'inner' }, geometry }] });
    const { region } = await load(
      folderOf({ ...town('stop A x=0', 'stop B x=900 zone_id=own'), 'zones.geojson': zones }),
    );

    expect(region.timetable.stops.map(stop => stop.zone)).toEqual(['inner', 'own', null]);
  });

  test('is described with what was found and skipped', async () => {
    const rows = Array.from({ length: 12 }, (_, index) => `stop X${index} stop_lat=north`);
    const report = describeRegion((await load(folderOf(town(...rows)))).region);

    expect(report).toContain('3 stops, 1 route, 1 trip, 3 stop times');
    expect(report).toContain(
      'test.zip, stops.txt line 2: stop_lat is not a number from -90 to 90 ("north")',
    );
    expect(report).toContain('test.zip, stops.txt: 12 such rows in all');
  });

  test.each([
    ['no feed', { 'stops.txt': '' }, 'holds no GTFS feed'],
    [
      'two maps',
      { ...town(), 'a.osm.pbf': '', 'b.osm.pbf': '' },
      'only one of a.osm.pbf and b.osm.pbf',
    ],
    ['a broken map', { ...town(), 'town.osm.pbf': '<osm></osm>' }, /^town\.osm\.pbf is /],
    ['a colon in a name', { 'a:b.zip': '' }, 'a:b.zip needs a name'],
    [
      'nothing to ride',
      town('route t route_type=bus'),
      /^No trip in test\.zip .*\ntest\.zip, routes\.txt line 2/,
    ],
  ])('with %s is refused', async (_, files, message) => {
    await expect(load(folderOf(files))).rejects.toThrow(message);
  });

  test('that does not exist is named', async () => {
    await expect(load(join(folderOf(), 'nowhere'))).rejects.toThrow(/nowhere does not exist\.$/);
  });
});

describe('region.json', () => {
  const realtime = [
    {
      feed: 'test',
      url: 'https://example.org/live?key=${KEY}',
      headers: { Authorization: 'Bearer ${KEY}' },
    },
  ];

  test('may have a BOM, comments, trailing commas and nulls', async () => {
    const region = await loadWith(
      '\uFEFF{\r\n// ours\r\n"name": " Lindach ", "gbfs": null, "credits": [{"name": "Archive"},],}',
    );
    expect(region).toMatchObject({
      name: 'Lindach',
      credits: [{ name: 'Archive', url: null }, { name: 'Town Transit' }],
    });
  });

  test('takes secrets from outside the file', async () => {
    expect((await loadWith({ realtime }, { KEY: 's3cret' })).config.realtime).toEqual([
      {
        feed: 'test',
        url: 'https://example.org/live?key=s3cret',
        headers: { Authorization: 'Bearer s3cret' },
      },
    ]);
  });

  test('takes links as people paste them', async () => {
    const links = { imprint: ' HTTPS://Example.org/über uns ', terms: null };
    expect((await loadWith({ links })).config.links).toEqual({
      imprint: 'https://example.org/%C3%BCber%20uns',
    });
  });

  test.each(['http://example.org', 'example.org/terms', 'javascript:alert(1)', '', 7])(
    'refuses the link %j by name',
    async terms => {
      await expect(loadWith({ links: { terms } })).rejects.toThrow(
        'region.json: "links.terms" is not valid. It must be an https address.',
      );
    },
  );

  test.each([
    [{ links: { agb: 'https://example.org' } }, 'region.json: "links.agb" is not a known key.'],
    [{ tarif: {} }, 'region.json: "tarif" is not a known key.'],
    [{ gbfs: [{ id: 'cars', kind: 'carshare' }] }, 'region.json: "gbfs[0].url" is missing.'],
    [
      { realtime: [{ feed: 'rail', url: 'https://example.org' }] },
      'It must name a zip of the region: test.',
    ],
    [
      { realtime: [{ feed: 'test', url: 'ftp://example.org' }] },
      'It must be an http or https address.',
    ],
    [{ realtime }, 'It needs the environment variable KEY, which is not set.'],
    ['{\n"name": "A"\n"gbfs": []}', /^region\.json is not valid JSON: .* in line 3, column 1\.$/],
    [Buffer.from('{"name": "Mühle"}', 'latin1'), 'region.json is not UTF-8 text.'],
  ])('is refused with the cause (%#)', async (config, message) => {
    await expect(loadWith(config)).rejects.toThrow(message);
  });

  test('of any content is read or refused by name', async () => {
    const [dir, cacheDir] = [folderOf(town()), folderOf()];
    const key = fc.constantFrom('name', 'realtime', 'gbfs', 'tariff', 'credits', 'links');

    await fc.assert(
      fc.asyncProperty(
        fc.oneof(
          fc.string(),
          fc.json(),
          fc.dictionary(key, fc.jsonValue()).map(value => JSON.stringify(value)),
        ),
        async text => {
          writeFileSync(join(dir, 'region.json'), text);
          const outcome = await load(dir, cacheDir).catch(error => error);

          if (outcome instanceof RegionFileError) expect(outcome.message).toMatch(/^region\.json/);
          else expect(runsOn(outcome.region.timetable)).toEqual([TRIP]);
        },
      ),
    );
  });
});

describe('the cache', () => {
  test('gives the same region without an import, whatever region.json says', async () => {
    const cacheDir = folderOf();
    const first = await load(folderOf(town()), cacheDir);
    const second = await load(folderOf({ ...town(), 'region.json': '{"name": "New"}' }), cacheDir);

    expect(first.steps).toContain('Reading test.zip');
    const origin = { ...first.region.origin, json: { ...first.region.origin.json, name: 'New' } };
    expect(second).toEqual({ region: { ...first.region, name: 'New', origin }, steps: [] });
  });

  test('is not used for a feed that has changed', async () => {
    const [dir, cacheDir] = [folderOf(town()), folderOf()];
    await load(dir, cacheDir);
    writeFileSync(join(dir, 'test.zip'), town('u: C 09:00, A 09:20')['test.zip']);

    expect(runsOn((await load(dir, cacheDir)).region.timetable)).toHaveLength(2);
  });

  test.each<[string, (bytes: Buffer) => Uint8Array]>([
    ['empty', () => Buffer.alloc(0)],
    ['half-written', bytes => bytes.subarray(0, bytes.length / 2)],
    ['damaged', bytes => bytes.with(200, bytes[200] ^ 1)],
  ])('is rebuilt when it is %s', async (_, damage) => {
    const [dir, cacheDir] = [folderOf(town()), folderOf()];
    const first = await load(dir, cacheDir);
    const file = join(cacheDir, readdirSync(cacheDir)[0]);
    writeFileSync(file, damage(readFileSync(file)));

    expect(await load(dir, cacheDir)).toEqual(first);
    expect((await load(dir, cacheDir)).steps).toEqual([]);
  });

  test('is one whole file after servers have started side by side', async () => {
    const [dir, cacheDir] = [folderOf(town()), folderOf()];
    await Promise.all([1, 2, 3].map(() => load(dir, cacheDir)));

    expect(readdirSync(cacheDir)).toHaveLength(1);
    expect((await load(dir, cacheDir)).steps).toEqual([]);
  });

  test('keeps twelve regions, and leaves other files alone', async () => {
    const cacheDir = folderOf({ 'notes.txt': '' });
    for (let edition = 0; edition < 14; edition++)
      await load(folderOf(town(`stop X${edition}`)), cacheDir);

    expect(readdirSync(cacheDir)).toHaveLength(13);
    expect(readdirSync(cacheDir)).toContain('notes.txt');
  });

  test('that cannot be written is reported, and the region still loads', async () => {
    const { region, steps } = await load(folderOf(town()), join(folderOf({ file: '' }), 'file'));

    expect(runsOn(region.timetable)).toEqual([TRIP]);
    expect(steps.at(-1)).toContain('cannot be written');
  });

  test('is keyed by the code behind the importer, and by no other', () => {
    const dir = folderOf({
      'main.ts': "import {\n  a,\n} from './a';",
      'a.ts': "export * from './b';",
      'b.ts': '1',
      'other.ts': '1',
    });
    const fingerprint = () => codeFingerprint(pathToFileURL(join(dir, 'main.ts')).href);
    const before = fingerprint();

    writeFileSync(join(dir, 'other.ts'), '2');
    expect(fingerprint()).toBe(before);
    writeFileSync(join(dir, 'b.ts'), '2');
    expect(fingerprint()).not.toBe(before);
  });
});
