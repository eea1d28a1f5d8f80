export * from './feedText';
export * from './times';
export * from './timetables';
