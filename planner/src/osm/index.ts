export type { MapFeature, MapNode, MapWay, OsmMap, Tags } from './osmMap';
export { readOsm } from './readOsm';
