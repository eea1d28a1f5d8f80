export { compilerVersion, importFolder } from './compileRegion';
export type { RegionConfig } from './config';
export { describeRegion } from './describeRegion';
export { stampOfFolder, type RegionFolder } from './folder';
export { loadRegion, reopenRegion, type LoadedRegion } from './loadRegion';
export { READERS } from './readers';
