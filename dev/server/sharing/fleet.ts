import type { CarModel, Fleet, FleetCar } from '../../../test/operator/fleet';
import { CAR_STATION_SITES, DEMO_TIME_ZONE } from '../../demo-region/landmarks';

const SMALL = { carClass: 'Small', seats: 5, centsPerHour: 240, centsPerKm: 28 };
const MIDDLE = { seats: 5, centsPerHour: 320, centsPerKm: 31, gearbox: 'automatic' } as const;
const LARGE = { centsPerHour: 400, centsPerKm: 35, gearbox: 'manual', fuel: 'diesel' } as const;

const MODELS = {
  zoe: {
    ...SMALL,
    id: 'zoe',
    make: 'Renault',
    model: 'Zoe',
    gearbox: 'automatic',
    fuel: 'electric',
    rangeKm: 280,
  },
  corsa: {
    ...SMALL,
    id: 'corsa',
    make: 'Opel',
    model: 'Corsa',
    gearbox: 'manual',
    fuel: 'petrol',
    rangeKm: 700,
  },
  corolla: {
    ...MIDDLE,
    id: 'corolla',
    make: 'Toyota',
    model: 'Corolla',
    carClass: 'Estate',
    fuel: 'hybrid',
    rangeKm: 850,
  },
  id3: {
    ...MIDDLE,
    id: 'id3',
    make: 'VW',
    model: 'ID.3',
    carClass: 'Compact',
    fuel: 'electric',
    rangeKm: 380,
  },
  caddy: {
    ...LARGE,
    id: 'caddy',
    make: 'VW',
    model: 'Caddy',
    carClass: 'Van',
    seats: 7,
    rangeKm: 900,
  },
  transit: {
    ...LARGE,
    id: 'transit',
    make: 'Ford',
    model: 'Transit',
    carClass: 'Cargo van',
    seats: 3,
    rangeKm: 800,
  },
} satisfies Record<string, CarModel>;

type ParkedCar = [model: keyof typeof MODELS, number: number, ...busyHours: FleetCar['busyHours']];

const CARS_BY_SITE: Record<string, ParkedCar[]> = {
  theaterplatz: [
    ['zoe', 214, [19.5, 22]],
    ['caddy', 310, [9.75, 11.5]],
    ['corolla', 122, [11, 15.5]],
  ],
  hauptbahnhof: [
    ['zoe', 215],
    ['id3', 260],
    ['corsa', 105, [7, 17.5]],
    ['transit', 402, [13, 18]],
  ],
  weststadt: [
    ['corsa', 108, [8, 10], [16, 19]],
    ['corolla', 124],
  ],
  suedstadt: [['zoe', 219, [6.5, 18]]],
  technologiepark: [
    ['id3', 261, [9, 12], [14, 16.5]],
    ['corolla', 127, [8.5, 17]],
  ],
  campus: [
    ['corsa', 111, [17, 23]],
    ['caddy', 314],
  ],
};

export const DEMO_FLEET: Fleet = {
  timeZone: DEMO_TIME_ZONE,
  cars: CAR_STATION_SITES.flatMap(site =>
    CARS_BY_SITE[site.id].map(([name, number, ...busyHours]) => ({
      id: `${name}-${number}`,
      plate: `LI-LA ${number}${MODELS[name].fuel === 'electric' ? 'E' : ''}`,
      model: MODELS[name],
      site,
      busyHours,
    })),
  ),
};
