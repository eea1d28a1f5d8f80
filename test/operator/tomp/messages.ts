import { COMPANY } from '../company';
import { FUEL_NAMES } from '../fleet';
import type { LedgerBooking } from '../Ledger';
import { customerNumberOf, type OperatorState } from '../state';
import type { Switches } from '../switches';
import { fareOf } from './tariff';

type Option = Omit<LedgerBooking, 'expiresAt'>;

const LEG_SUFFIX = '.1';
const CHARGE_PERCENT = 64;
const DEPOSIT = { amount: 500, currencyCode: 'EUR' };

const DAMAGES = [
  { vehicleComponent: 'REAR', vehicleComponentName: 'Bumper', description: 'scratch, about 10 cm' },
  { vehicleComponent: 'LEFT', description: "Small dent in the driver's door" },
];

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

function instructionsOf({ car, from, until }: Option): object {
  const text =
    car.model.fuel === 'electric'
      ? 'The charging card is in the glove box. Plug the car in when you return it.'
      : 'The fuel card is in the glove box. Return the car at least a quarter full.';

  return {
    assetAccessData: {
      validFrom: new Date(from),
      validUntil: new Date(until),
      tokenType: 'tokenDefault',
      tokenData: { tokenType: 'tokenDefault', keySafePin: COMPANY.keySafePin },
    },
    userCommunication: [
      { type: 'PLAIN_TEXT', goal: 'INSTRUCTIONS', text },
      { type: 'URL', goal: 'INSTRUCTIONS', url: `${COMPANY.website}/cars/${car.model.id}` },
    ],
  };
}

export function legMessage(option: Option): object {
  const { id, plate, model } = option.car;
  const isBooked = option.state === 'CONFIRMED' || option.state === 'STARTED';
  const hasPlate = option.state === 'STARTED' || (option.state !== 'NEW' && !option.plateToFollow);
  const stateOfCharge = model.fuel === 'electric' ? CHARGE_PERCENT : undefined;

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
    asset: {
      id,
      licensePlate: hasPlate ? plate : undefined,
      ...(isBooked && { damages: DAMAGES, stateOfCharge }),
    },
    ...(isBooked && instructionsOf(option)),
  };
}

export function bookingMessage(
  state: OperatorState,
  option: Option,
  switches = state.switches,
): object {
  const pricing = fareOf(option, switches);

  return {
    id: option.id,
    state: option.state,
    ...tripOf(option),
    customer: option.customerId ? { id: customerNumberOf(state, option.customerId) } : undefined,
    pricing,
    legs: [{ ...legMessage(option), ...(switches.repeatsFare && { pricing }) }],
  };
}

export function journalMessage({ id, bill }: LedgerBooking, { takesDeposit }: Switches): object[] {
  if (!bill) return [];

  const entry = {
    journalId: id + LEG_SUFFIX,
    state: 'TO_INVOICE',
    amount: bill.cents / 100,
    currencyCode: 'EUR',
  };
  const charge = bill.km
    ? { ...entry, category: 'FARE', distance: bill.km, distanceType: 'KM' }
    : { ...entry, category: 'OTHER', comment: 'Late cancellation' };
  const details = { ...DEPOSIT, category: 'DEPOSIT', description: 'Deposit' };

  return takesDeposit ? [charge, { ...entry, ...DEPOSIT, details }] : [charge];
}
