export { buildGazetteer, PlaceCollector } from './gazetteer';
export { PlaceFinder, type PlaceQuery } from './PlaceFinder';
export { resolvePlace } from './resolvePlace';
