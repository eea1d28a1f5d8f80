import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createSkipLog, readFeed } from '..';
import { feedFiles, readFiles } from '../../__tests__/support';
import { folderOf, zipOf } from '../../__tests__/support/folders';
import { RegionFileError } from '../../errors';
import { buildTimetable } from '../../timetable/buildTimetable';

describe('a zip', () => {
  const files = feedFiles('t: A 08:00, B 08:10', 'stop A stop_name=Mühle');
  const renamed = (rename: (name: string) => string) =>
    Object.fromEntries(Object.entries(files).map(([name, text]) => [rename(name), text]));

  async function read(zip: Uint8Array) {
    const path = join(folderOf({ 'town.zip': zip }), 'town.zip');
    return buildTimetable([await readFeed('test', path, createSkipLog().skip)]);
  }

  function withDeclaredSize(size: number) {
    const zip = zipOf(files);
    // The size stands 22 bytes before the name in the zip's directory.
    zip.writeUInt32LE(size, zip.lastIndexOf('stops.txt') - 22);
    return zip;
  }

  test.each([
    ['a BOM', zipOf({ ...files, 'stops.txt': `\uFEFF${files['stops.txt']}` })],
    [
      'a folder, zipped on a Mac',
      zipOf({ ...renamed(name => `__MACOSX/gtfs/._${name}`), ...renamed(name => `gtfs/${name}`) }),
    ],
    ['a folder with backslashes', zipOf(renamed(name => `gtfs\\${name}`))],
    ['capital letters', zipOf(renamed(name => name.toUpperCase()))],
    ['no compression', zipOf(files, { level: 0 })],
    ['a web page after its end', Buffer.concat([zipOf(files), Buffer.from('<html></html>')])],
  ])('with %s reads like a clean one', async (_, zip) => {
    expect(await read(zip)).toEqual(buildTimetable([readFiles(files).feed]));
  });

  test.each([
    [
      'Latin-1 text',
      zipOf({ ...files, 'stops.txt': Buffer.from(files['stops.txt'], 'latin1') }),
      'town.zip: stops.txt is not UTF-8 text.',
    ],
    [
      'UTF-16 text',
      zipOf({ ...files, 'trips.txt': Buffer.from(`\uFEFF${files['trips.txt']}`, 'utf16le') }),
      'town.zip: trips.txt is not UTF-8 text.',
    ],
    [
      'its end cut off',
      zipOf(files).subarray(0, 500),
      'town.zip: It cannot be read as a zip file (it is cut off',
    ],
    [
      'a changed digit',
      Buffer.from(
        zipOf(files, { level: 0 }).toString('latin1').replace('08:10', '08:09'),
        'latin1',
      ),
      'stop_times.txt cannot be unpacked (its checksum is wrong).',
    ],
    [
      'two feeds',
      zipOf({ ...renamed(name => `bus/${name}`), ...renamed(name => `rail/${name}`) }),
      'It holds several feeds (bus, rail).',
    ],
    [
      'too much in it',
      withDeclaredSize(4_100_000_000),
      'It unpacks to more than the limit of 4 GB.',
    ],
    [
      'more in it than it declares',
      withDeclaredSize(10),
      'stops.txt cannot be unpacked (it is larger than it declares).',
    ],
  ])('with %s is refused with the cause', async (_, zip, message) => {
    await expect(read(zip)).rejects.toThrow(message);
  });

  test('with a damaged byte is read as before or refused by name', async () => {
    const sound = zipOf(files);
    const expected = await read(sound);

    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat(sound.length - 1)),
        fc.integer({ min: 1, max: 255 }),
        async (at, flips) => {
          const outcome = await read(sound.with(at, sound[at] ^ flips)).catch(error => error);

          if (outcome instanceof RegionFileError) expect(outcome.message).toMatch(/^town\.zip: /);
          else expect(outcome).toEqual(expected);
        },
      ),
      { numRuns: 200 },
    );
  });
});
