export * from './directWays';
