export { compilerVersion } from './compileRegion';
export type { RegionConfig } from './config';
export { describeRegion } from './describeRegion';
export type { RegionFolder } from './folder';
export { importFolder, loadRegion, type LoadedRegion } from './loadRegion';
