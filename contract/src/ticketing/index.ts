export * from './months';
export * from './payments';
export * from './products';
export * from './subscriptions';
export * from './tickets';
export * from './validity';
