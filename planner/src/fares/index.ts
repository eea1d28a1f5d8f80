export { dayFare, type TripMade } from './dayFare';
export { fareFor, zonesTouched } from './fare';
export { productsFor } from './prices';
export { tariffSchema, type Product, type Tariff } from './tariff';
export { zoneAt, zonesSchema } from './zones';
