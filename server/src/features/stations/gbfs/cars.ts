import { t, type Car, type MobilityKind } from '@halto/contract';
import { translated } from './fields';
import type { Row } from './files';

/** In milliseconds since the epoch. `until` is Infinity for a slot with no end. */
export interface TimeSlot {
  from: number;
  until: number;
}

export interface StationCar {
  car: Car;
  typeId: string | null;
  freeSlots: TimeSlot[];
}

const FUELS = new Map<string | null, Car['fuel']>([
  ['electric', 'electric'],
  ['combustion', 'petrol'],
  ['combustion_diesel', 'diesel'],
  ['hybrid', 'hybrid'],
  ['plug_in_hybrid', 'hybrid'],
  ['hydrogen_fuel_cell', 'hydrogen'],
]);

const GEARBOXES = ['automatic', 'manual'] as const;

export function modelName(type: Row<'vehicle_types'> | undefined, kind: MobilityKind): string {
  const model = [type?.make, type?.model].flatMap(part => (part ? translated(part) : []));
  return model.join(' ') || translated(type?.name ?? t(`carBooking.unnamed.${kind}`));
}

/** Feeds may cut one free time into several slots, such as one for each day. */
function joinedSlots({ availabilities }: Row<'vehicle_availability'>): TimeSlot[] {
  const slots = availabilities
    .map(({ from, until }) => ({ from: from.getTime(), until: until?.getTime() ?? Infinity }))
    .sort((one, other) => one.from - other.from);

  const joined: TimeSlot[] = [];
  for (const slot of slots) {
    const last = joined.at(-1);
    if (last && slot.from <= last.until) last.until = Math.max(last.until, slot.until);
    else joined.push(slot);
  }
  return joined;
}

export function toStationCar(
  vehicle: Row<'vehicle_availability'>,
  type: Row<'vehicle_types'> | undefined,
): StationCar {
  const name = modelName(type, 'carshare');
  const typeName = type?.name ? translated(type.name) : null;

  return {
    car: {
      id: vehicle.vehicle_id,
      name,
      carClass: typeName === name ? null : typeName,
      seats: type?.rider_capacity || null,
      gearbox: GEARBOXES.find(gearbox => type?.vehicle_accessories?.includes(gearbox)) ?? null,
      fuel: FUELS.get(type?.propulsion_type ?? null) ?? null,
      rangeKm: type?.max_range_meters ? Math.round(type.max_range_meters / 1000) : null,
    },
    typeId: vehicle.vehicle_type_id,
    freeSlots: joinedSlots(vehicle),
  };
}
