export * from './rules';
export * from './trips';
