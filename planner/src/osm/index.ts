export type { MapFeature, MapNode, Tags } from './features';
export { OsmMap, type MapWay } from './osmMap';
export { checkMapSize, readOsm } from './readOsm';
