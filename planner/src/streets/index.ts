export { buildStreetNetwork } from './buildStreetNetwork';
export type { StreetNetwork } from './network';
export { PointIndex } from './PointIndex';
export { StreetNames } from './StreetNames';
export { StreetRouter } from './StreetRouter';
export * from './travel';
