import { FUEL_NAMES } from '../fleet';
import type { LedgerBooking } from '../Ledger';
import { fareOf } from './tariff';

type Option = Omit<LedgerBooking, 'expiresAt'>;

const LEG_SUFFIX = '.1';

export function bookingIdOf(legId: string): string {
  return legId.endsWith(LEG_SUFFIX) ? legId.slice(0, -LEG_SUFFIX.length) : '';
}

function tripOf({ car: { site }, from, until }: Option): object {
  const place = {
    stationId: site.id,
    name: site.name,
    coordinates: { lat: site.position.lat, lng: site.position.lon },
  };
  return { from: place, to: place, departureTime: new Date(from), arrivalTime: new Date(until) };
}

function legStateOf({ state, locked }: Option): string {
  if (state === 'STARTED') return locked ? 'PAUSED' : 'IN_USE';
  return state === 'FINISHED' || state === 'CANCELLED' ? state : 'NOT_STARTED';
}

export function legMessage(option: Option): object {
  const { id, plate, model } = option.car;

  return {
    id: option.id + LEG_SUFFIX,
    ...tripOf(option),
    state: legStateOf(option),
    assetType: {
      id: model.id,
      assetClass: 'CAR',
      assetSubClass: model.carClass,
      sharedProperties: {
        name: `${model.make} ${model.model}`,
        persons: model.seats,
        gearbox: model.gearbox.toUpperCase(),
        fuel: FUEL_NAMES[model.fuel].tomp,
      },
    },
    asset: { id, licensePlate: option.state === 'NEW' ? undefined : plate },
  };
}

export function bookingMessage(option: Option): object {
  return {
    id: option.id,
    state: option.state,
    ...tripOf(option),
    customer: option.customerId ? { id: option.customerId } : undefined,
    pricing: fareOf(option),
    legs: [legMessage(option)],
  };
}

export function journalMessage({ id, bill }: LedgerBooking): object[] {
  if (!bill) return [];

  const entry = {
    journalId: id + LEG_SUFFIX,
    state: 'TO_INVOICE',
    amount: bill.cents / 100,
    currencyCode: 'EUR',
  };
  return bill.km
    ? [{ ...entry, category: 'FARE', distance: bill.km, distanceType: 'KM' }]
    : [{ ...entry, category: 'OTHER', comment: 'Late cancellation' }];
}
