import { join } from 'node:path';
import { loadRegion, type LoadedRegion } from '@halto/planner';
import { inject } from 'vitest';

declare module 'vitest' {
  interface ProvidedContext {
    dataDir: string;
  }
}

/** A morning on which each region's timetable runs. */
export const REGION_MORNINGS = {
  'rhein-neckar': '2016-11-04T08:00:00+01:00',
  helsinki: '2022-02-22T08:00:00+02:00',
  bydgoszcz: '2020-06-02T08:00:00+02:00',
  'new-york': '2026-10-07T08:00:00-04:00',
};

/** A path inside the folder that was handed to `npm run test:feeds`. */
export function dataPath(...parts: string[]): string {
  return join(inject('dataDir'), ...parts);
}

/** Takes a folder such as `regions/helsinki` or `samples/on-demand`. */
export function loadRealRegion(folder: string): Promise<LoadedRegion> {
  return loadRegion(dataPath(folder), { cacheDir: '.cache/real-regions' });
}
