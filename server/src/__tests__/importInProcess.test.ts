import { randomBytes } from 'node:crypto';
import { loadRegion, RegionFileError } from '@halto/planner';
import { describe, expect, test, vi } from 'vitest';
import { feedFiles } from '../../../planner/src/__tests__/support';
import { folderOf, zipOf } from '../../../planner/src/__tests__/support/folders';
import { importInProcess } from '../importInProcess';

const TRIP = 't: A 08:00, B 08:10';

function load(files: Parameters<typeof folderOf>[0], steps: string[] = []) {
  return loadRegion(folderOf(files), {
    cacheDir: folderOf(),
    runImport: importInProcess,
    onProgress: step => steps.push(step),
  });
}

/** Large enough for a thread of its own. */
const padded = (files: Record<string, string>, megabytes: number) =>
  zipOf({ ...files, 'padding.txt': randomBytes(megabytes * 2 ** 20).toString('base64') });

test('an import in its own process reads feeds side by side, and tells of its steps', async () => {
  const steps: string[] = [];
  const { timetable } = await load(
    {
      'rail.zip': padded(feedFiles('u: C 09:00, D 09:20'), 2.1),
      'test.zip': padded(feedFiles(TRIP), 2.2),
    },
    steps,
  );

  expect(timetable.runs.start.toSorted()).toEqual(Int32Array.of(8 * 3600, 9 * 3600));
  expect(timetable.runs.start.buffer).toBeInstanceOf(SharedArrayBuffer);
  expect(steps).toEqual(expect.arrayContaining(['Reading rail.zip', 'Reading test.zip']));
});

test('a file that is found broken on a thread stays a fault of the setup', async () => {
  const files = { 'test.zip': zipOf(feedFiles(TRIP)), 'town.osm.pbf': Buffer.alloc(3 * 2 ** 20) };
  const error = await load(files).catch((thrown: Error) => thrown);

  expect(error).toBeInstanceOf(RegionFileError);
  expect(error).toHaveProperty('message', expect.stringMatching(/^town.osm.pbf is damaged/));
});

describe('an import that runs out of memory ends in a sentence', () => {
  const expectSentence = () =>
    expect(load({ 'test.zip': zipOf(feedFiles(TRIP)) })).rejects.toThrow(
      /^The import ran out of memory\.[^\n]*$/,
    );

  test('when its heap is full', async () => {
    vi.stubEnv('NODE_OPTIONS', '--max-old-space-size=8');
    await expectSentence();
  });

  test.runIf(process.platform === 'linux')("before it reaches the container's limit", async () => {
    vi.spyOn(process, 'constrainedMemory').mockReturnValue(2 ** 20);
    await expectSentence();
  });
});
