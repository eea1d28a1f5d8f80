export * from './feedText';
export * from './languages';
export * from './runText';
export * from './times';
export * from './timetables';
