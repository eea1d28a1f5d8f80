export { buildGazetteer, PlaceCollector } from './gazetteer';
export { PlaceFinder } from './PlaceFinder';
export { resolvePlace } from './resolvePlace';
