export { buildGazetteer } from './buildGazetteer';
export * from './gazetteer';
export { PlaceCollector } from './PlaceCollector';
export { Ruler } from './points';
