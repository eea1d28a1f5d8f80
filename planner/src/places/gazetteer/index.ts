export { buildGazetteer } from './buildGazetteer';
export * from './gazetteer';
export { TownLocator } from './towns';
