export { compilerVersion } from './compileRegion';
export type { RegionConfig } from './config';
export { describeRegion } from './describeRegion';
export { loadRegion, type LoadedRegion } from './loadRegion';
