export { buildGazetteer } from './buildGazetteer';
export type { Category } from './categories';
export * from './gazetteer';
export { PlaceCollector } from './PlaceCollector';
export { Ruler } from './points';
