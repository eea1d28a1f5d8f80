export * from './bookingRules';
export * from './bookings';
export * from './carPrice';
export * from './links';
export * from './offers';
export * from './refusals';
export * from './rentalTimes';
export * from './stations';
