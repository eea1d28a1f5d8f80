export { buildStreetNetwork } from './compile/buildStreetNetwork';
export { stopSites } from './compile/stopSites';
export { StreetCollector } from './compile/StreetCollector';
export type { StreetMap, StreetNetwork } from './network';
export { PointIndex } from './PointIndex';
export { StreetNames } from './StreetNames';
export { StreetRouter } from './StreetRouter';
export * from './travel';
