export { buildGazetteer, type Gazetteer } from './gazetteer';
export { PlaceFinder } from './PlaceFinder';
export { resolvePlace } from './resolvePlace';
