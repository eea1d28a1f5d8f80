import type { Point } from '@halto/contract';

export interface Site {
  id: string;
  name: string;
  address: string;
  position: Point;
}

export interface CarModel {
  id: string;
  make: string;
  model: string;
  carClass: string;
  seats: number;
  gearbox: 'manual' | 'automatic';
  fuel: keyof typeof FUEL_NAMES;
  rangeKm: number;
  centsPerHour: number;
  centsPerKm: number;
}

export interface FleetCar {
  id: string;
  plate: string;
  model: CarModel;
  site: Site;
  /** The hours of each day, such as 9.75 to 11.5, for which other customers have it. */
  busyHours: [from: number, until: number][];
}

export interface Fleet {
  timeZone: string;
  cars: FleetCar[];
}

export const FUEL_NAMES = {
  electric: { gbfs: 'electric', tomp: 'ELECTRIC' },
  hybrid: { gbfs: 'hybrid', tomp: 'HYBRID_GASOLINE' },
  petrol: { gbfs: 'combustion', tomp: 'GASOLINE' },
  diesel: { gbfs: 'combustion_diesel', tomp: 'DIESEL' },
};
