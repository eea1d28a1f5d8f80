export { compilerVersion, importFolder } from './compileRegion';
export type { RegionConfig } from './config';
export { describeRegion } from './describeRegion';
export type { RegionFolder } from './folder';
export { loadRegion, type LoadedRegion } from './loadRegion';
export { READERS } from './readers';
