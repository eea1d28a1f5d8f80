export { tariffZoneOf } from './area';
export { dayFare, type TripMade } from './dayFare';
export { fareFor, zonesTouched } from './fare';
export { fewestZonesBetween } from './fewestZones';
export { productsFor } from './prices';
export { fitHop } from './ridden/fitHop';
export type { Halt, Hop, RideMade } from './ridden/hops';
export { explainHops } from './ridden/rides';
export {
  shownProductName,
  standardProducts,
  tariffSchema,
  type Product,
  type Tariff,
} from './tariff';
export { zoneAt, zonesSchema } from './zones';
