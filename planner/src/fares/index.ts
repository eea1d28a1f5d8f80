export { dayFare, type TripMade } from './dayFare';
export { fareFor, zonesTouched } from './fare';
export { priceLevel, productsFor } from './prices';
export { tariffSchema, type Product, type Tariff } from './tariff';
export { zoneAt, zonesSchema, type Zones } from './zones';
