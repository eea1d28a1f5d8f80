export { daysOf } from './calendars';
export * from './feed';
export { readFeed, startFeed } from './readFeed';
export { createSkipLog, type Skipped } from './skips';
export { notUtf8 } from './zip';
