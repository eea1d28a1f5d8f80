export * from './feedText';
export * from './runText';
export * from './times';
export * from './timetables';
