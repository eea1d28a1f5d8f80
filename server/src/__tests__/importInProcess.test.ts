import { loadRegion, RegionFileError } from '@halto/planner';
import { expect, test } from 'vitest';
import { feedFiles, runsOn } from '../../../planner/src/__tests__/support';
import { folderOf, zipOf } from '../../../planner/src/__tests__/support/folders';
import { importInProcess } from '../importInProcess';

const TRIP = 't: A 08:00, B 08:10';

function load(zip: Uint8Array | string, steps: string[] = []) {
  return loadRegion(folderOf({ 'test.zip': zip }), {
    cacheDir: folderOf(),
    runImport: importInProcess,
    onProgress: step => steps.push(step),
  });
}

test('an import in its own process gives the region and tells of its steps', async () => {
  const steps: string[] = [];
  const { timetable } = await load(zipOf(feedFiles(TRIP)), steps);

  expect(runsOn(timetable)).toEqual([TRIP]);
  expect(steps[0]).toBe('Reading test.zip');
});

test('a broken file stays a fault of the setup', async () => {
  await expect(load('no zip')).rejects.toThrow(RegionFileError);
});
