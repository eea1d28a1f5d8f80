export { Barrier, barriersAt, barriersFor } from './barriers';
export * from './clock';
export { directRides, type DirectRide } from './directRides';
export { RangeSearch, type SearchWindow } from './RangeSearch';
export type * from './request';
export { Router } from './Router';
export type { StopLink, TransferTimes } from './TransferTimes';
