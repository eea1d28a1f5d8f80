export type * from './billing';
export type * from './device';
export type * from './location';
export type * from './map';
export type * from './signals';
export type * from './views';
export { DeviceContext, useDevice } from './DeviceContext';
