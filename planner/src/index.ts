export * from './departures';
export * from './errors';
export * from './fares';
export * from './journeys';
export * from './live';
export * from './places';
export * from './region';
export * from './runs';
export { shownName, type Translations } from './timetable/layout';
