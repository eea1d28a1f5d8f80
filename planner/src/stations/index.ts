export { indoorMetres, levelMetres, StationRouter, type StationWay } from './StationRouter';
export { traceWay } from './traceWay';
