import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { PbfWriter } from 'pbf';
import { afterAll, describe, expect, test } from 'vitest';
import { RegionFileError } from '../../errors';
import { buildGazetteer } from '../../places';
import { buildStreetNetwork, StreetRouter } from '../../streets';
import { readOsm } from '..';
import { collectMap } from '../collectMap';

const folder = mkdtempSync(join(tmpdir(), 'halto-map-'));
const path = join(folder, 'town.osm.pbf');
afterAll(() => rmSync(folder, { recursive: true }));

function message(write: (pbf: PbfWriter) => void) {
  const pbf = new PbfWriter();
  write(pbf);
  return Buffer.from(pbf.finish());
}

function blob(type: string, content: Buffer) {
  const body = message(pbf => pbf.writeBytesField(3, deflateSync(content)));
  const header = message(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, body.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, body]);
}

function file(blocks: Buffer[], feature = 'DenseNodes') {
  const header = blob(
    'OSMHeader',
    message(pbf => pbf.writeStringField(4, feature)),
  );
  return Buffer.concat([header, ...blocks.map(content => blob('OSMData', content))]);
}

function block(groupField: number, write: (pbf: PbfWriter) => void) {
  const strings = ['', 'highway', 'residential', 'name', 'Mühlweg', 'barrier', 'gate'];
  return message(pbf => {
    pbf.writeBytesField(
      1,
      message(table => strings.forEach(text => table.writeStringField(1, text))),
    );
    pbf.writeBytesField(
      2,
      message(group => group.writeBytesField(groupField, message(write))),
    );
  });
}

function nodes({ tags = [0, 5, 6, 0, 0], lat = 49e7 } = {}) {
  return block(2, pbf => {
    pbf.writePackedSVarint(1, [1, 1, 1]);
    pbf.writePackedSVarint(8, [lat, 10_000, 10_000]);
    pbf.writePackedSVarint(9, [9e7, 0, 0]);
    pbf.writePackedVarint(10, tags);
  });
}

const street = block(3, pbf => {
  pbf.writeVarintField(1, 1);
  pbf.writePackedVarint(2, [1, 3]);
  pbf.writePackedVarint(3, [2, 4]);
  pbf.writePackedSVarint(8, [1, 1, 1]);
});
const sound = file([nodes(), street]);

function read(bytes: Buffer | string) {
  writeFileSync(path, bytes);
  return readOsm(path);
}

describe('a sound map', () => {
  test('gives its ways and barriers', async () => {
    const map = await read(sound);

    expect(map.ways).toMatchObject([
      { tags: { name: 'Mühlweg' }, nodes: [{ lat: 49 }, { lat: 49.001 }, { lat: 49.002 }] },
    ]);
    expect([...map.barriers]).toEqual([[2, { barrier: 'gate' }]]);
  });

  const loose = [5, 1, 4, 2].map(id => ({ type: 'node' as const, id, lat: id, lon: 0 }));

  test('may lack the nodes beyond its border, and list the others in any order', () => {
    const { ways } = collectMap([
      ...loose,
      { type: 'way', id: 1, refs: [1, 2, 3, 4, 5], tags: { highway: 'path' } },
    ]);
    expect(ways.map(way => way.nodes.map(node => node.id))).toEqual([
      [1, 2],
      [4, 5],
    ]);
  });

  test('puts an area of several ways at its middle', () => {
    const { features } = collectMap([
      ...loose,
      { type: 'way', id: 1, refs: [1, 2] },
      { type: 'way', id: 2, refs: [4, 5] },
      {
        type: 'relation',
        id: 1,
        members: [1, 2].map(ref => ({ type: 'way', ref, role: 'outer' })),
        tags: { type: 'multipolygon', name: 'Park' },
      },
    ]);
    expect(features).toMatchObject([{ tags: { name: 'Park' }, lat: 3, lon: 0 }]);
  });
});

describe('a broken map', () => {
  test.each([
    ['is empty', ''],
    ['is damaged, cut short or not an OpenStreetMap PBF', '<?xml version="1.0"?><osm></osm>'],
    ['is damaged, cut short', sound.subarray(0, -5)],
    ['uses "HistoricalInformation"', file([nodes()], 'HistoricalInformation')],
    ['is not sorted', file([street, nodes()])],
    ['puts node 1 outside the globe', file([nodes({ lat: 95e7 })])],
    ['has nodes whose tags do not end', file([nodes({ tags: [0, 5, 6] })])],
  ])('%s', async (cause, bytes) => {
    await expect(read(bytes)).rejects.toThrow(`town.osm.pbf ${cause}`);
  });

  test('is missing', async () => {
    await expect(readOsm(join(folder, 'gone.osm.pbf'))).rejects.toThrow(
      'gone.osm.pbf cannot be opened (ENOENT).',
    );
  });

  test('is too large', async () => {
    writeFileSync(path, sound);
    truncateSync(path, 101 * 2 ** 20);
    await expect(readOsm(path)).rejects.toThrow(/town.osm.pbf is larger than \d+ MB/);
  });

  test('is refused by name or can be routed on, whatever the damage', async () => {
    const changes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 3 });
    const damaged = (bytes: Buffer) =>
      changes.map(list => {
        const copy = Buffer.from(bytes);
        for (const [at, value] of list) copy[at % copy.length] = value;
        return copy;
      });
    const files = fc.oneof(
      damaged(sound),
      damaged(nodes()).map(content => file([content, street])),
      damaged(street).map(content => file([nodes(), content])),
    );

    await fc.assert(
      fc.asyncProperty(files, async bytes => {
        const map = await read(bytes).catch((error: Error) => error);
        if (map instanceof Error)
          return map instanceof RegionFileError && map.message.startsWith('town.osm.pbf ');

        buildGazetteer(map);
        const streets = new StreetRouter(buildStreetNetwork(map, { lat: [], lon: [] }));
        return streets.route({ lat: 49, lon: 9 }, { lat: 49.002, lon: 9 }, 'walk')!.metres >= 222;
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
