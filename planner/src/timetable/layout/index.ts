export * from './calls';
export * from './days';
export * from './indexes';
export * from './overlay';
export * from './timetable';
export * from './trips';
