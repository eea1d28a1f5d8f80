export * from './calls';
export * from './days';
export * from './indexes';
export * from './overlay';
export * from './scopes';
export * from './signs';
export * from './timetable';
export * from './trips';
