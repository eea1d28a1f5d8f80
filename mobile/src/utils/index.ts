export * from './amounts';
export * from './fares';
export * from './lineColors';
export * from './places';
export * from './streetSteps';
export * from './time';
export * from './words';
