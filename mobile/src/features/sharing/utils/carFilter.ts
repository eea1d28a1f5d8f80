import type { Car } from '@halto/contract';

export interface CarFilter {
  /** Any class, if empty. */
  classes: string[];
  electric: boolean;
  automatic: boolean;
}

export const ANY_CAR: CarFilter = { classes: [], electric: false, automatic: false };

export function passesFilter(car: Car, { classes, electric, automatic }: CarFilter): boolean {
  return (
    (classes.length === 0 || classes.includes(car.carClass ?? '')) &&
    (!electric || car.fuel === 'electric') &&
    (!automatic || car.gearbox === 'automatic')
  );
}
