import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { PbfWriter } from 'pbf';
import { afterAll, describe, expect, test } from 'vitest';
import { RegionFileError } from '../../errors';
import { buildStreetNetwork, StreetCollector, StreetRouter } from '../../streets';
import { readOsm, type MapFeature } from '..';
import { FeatureAssembler } from '../FeatureAssembler';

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
  const strings = ' highway residential name Mühlweg barrier gate type multipolygon inner'.split(
    ' ',
  );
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

async function read(bytes: Buffer | string) {
  const features: MapFeature[] = [];
  writeFileSync(path, bytes);
  await readOsm(path, feature => features.push(feature));
  return features;
}

describe('a sound map', () => {
  const gate = { type: 'node', tags: { barrier: 'gate' }, lat: 49.001, lon: 9 };

  test('gives its tagged nodes and ways', async () => {
    expect(await read(sound)).toMatchObject([
      { ...gate, node: 1 },
      { tags: { name: 'Mühlweg' }, lines: [[{ lat: 49 }, { node: 1 }, { lat: 49.002 }]] },
    ]);
  });

  test('gives a relation its ways, and no node that has the same id as one', async () => {
    const area = block(4, pbf => {
      pbf.writePackedVarint(2, [7]);
      pbf.writePackedVarint(3, [8]);
      pbf.writePackedVarint(8, [9, 0]);
      pbf.writePackedSVarint(9, [1, 0]);
      pbf.writePackedVarint(10, [0, 1]);
    });
    const [, way, relation] = await read(file([nodes(), street, area]));

    expect([relation.lines, relation.innerLines]).toEqual([way.lines, []]);
  });

  test('may have single nodes, on a grid of its own', async () => {
    const node = block(1, pbf => {
      pbf.writeSVarintField(1, 2 ** 40);
      pbf.writePackedVarint(2, [5]);
      pbf.writePackedVarint(3, [6]);
      pbf.writeSVarintField(8, 1000);
      pbf.writeSVarintField(9, 1e7);
    });
    const grid = message(pbf => {
      pbf.writeVarintField(17, 1000);
      pbf.writeVarintField(19, 49e9);
      pbf.writeVarintField(20, -1e9);
    });
    expect(await read(file([Buffer.concat([node, grid])]))).toMatchObject([gate]);
  });

  test('is read block by block, with the share that is done', async () => {
    const heard: (string | number)[] = [];
    writeFileSync(path, file([nodes(), ...Array(9).fill(street)]));
    await readOsm(
      path,
      ({ type }) => heard.push(type),
      share => heard.push(share),
    );

    expect(heard).toHaveLength(20);
    expect(heard.slice(0, 3)).toEqual(['node', expect.closeTo(0.15, 1), 'way']);
    expect(heard.at(-1)).toBe(1);
  });

  function assembled(add: (assembler: FeatureAssembler) => void) {
    const features: MapFeature[] = [];
    const assembler = new FeatureAssembler(feature => features.push(feature));
    for (const id of [5, 1, 4, 2]) assembler.node(id, id, 0, null);
    add(assembler);
    return features;
  }

  test('may lack the nodes beyond its border, and list the others in any order', () => {
    const features = assembled(map => {
      map.way(1, [1, 2, 3, 4, 5], { highway: 'path' });
      map.way(2, [2, 3, 6], { highway: 'path' });
    });
    expect(features.map(way => way.lines.map(line => line.map(node => node.lat).join()))).toEqual([
      ['1,2', '4,5'],
    ]);
  });

  test('puts an area of several ways at its middle', () => {
    const [park] = assembled(map => {
      map.way(1, [1, 2], null);
      map.way(2, [4, 5], null);
      map.relation(
        [1, 2, 3].map(id => ({ id, role: 'outer' })),
        { type: 'multipolygon', name: 'Park' },
      );
    });
    expect([park.tags.name, park.lat, park.lon]).toEqual(['Park', 3, 0]);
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
    await expect(readOsm(join(folder, 'gone.osm.pbf'), () => {})).rejects.toThrow(
      'gone.osm.pbf cannot be opened (ENOENT).',
    );
  });

  test('is too large', async () => {
    writeFileSync(path, sound);
    truncateSync(path, 2 ** 31 + 1);
    await expect(readOsm(path, () => {})).rejects.toThrow('town.osm.pbf is larger than 2 GB');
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
        const features = await read(bytes).catch((error: Error) => error);
        if (features instanceof Error)
          return (
            features instanceof RegionFileError && features.message.startsWith('town.osm.pbf ')
          );

        const map = new StreetCollector();
        for (const feature of features) map.add(feature);
        const streets = new StreetRouter(buildStreetNetwork(map.finish(), []));
        return streets.route({ lat: 49, lon: 9 }, { lat: 49.002, lon: 9 }, 'walk')!.metres >= 222;
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
