export { buildGazetteer, type Gazetteer } from './gazetteer';
export { PlaceFinder } from './PlaceFinder';
export { findGroup, resolvePlace, stopPlace, type ResolvedPlace } from './resolvePlace';
