export type { MapFeature, MapNode, Tags } from './features';
export { checkMapSize, readOsm } from './readOsm';
export { LineList } from './LineList';
export { isRing, outlineOf } from './rings';
