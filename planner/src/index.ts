export * from './departures';
export * from './errors';
export * from './fares';
export * from './journeys';
export * from './live';
export * from './places';
export * from './region';
export * from './runs';
export { shownName } from './timetable/layout';
