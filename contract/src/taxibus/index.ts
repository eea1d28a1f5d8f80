export * from './bookings';
export * from './rules';
