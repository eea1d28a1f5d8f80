export * from './products';
export * from './validity';
