export * from './dates';
export * from './languages';
export * from './numbers';
export * from './translate';
