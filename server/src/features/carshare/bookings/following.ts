import { pickLanguage } from '@halto/contract';
import { inLanguage } from '../../../language';
import type { Context } from '../context';
import { seal, unseal } from '../link/sealed';
import { carWithRange } from '../offers/rentals';
import { anyCarId, type Instructions, type OperatorBooking } from '../operator/CarshareOperator';
import type { BookingRow } from '../tables';
import { ENDED, type Changes } from './changes';
import { isOtherClass, operatorChangesBetween } from './differences';

/** What held for one car, and would mislead at another. */
const OF_THE_FORMER_CAR: Changes = {
  plate: null,
  damages: null,
  chargePercent: null,
  sealedInstructions: null,
};

function statusChanges(
  { status, returnAt }: BookingRow,
  state: OperatorBooking['state'],
  now: Date,
): Changes {
  if (ENDED.includes(status) || state === 'held' || state === 'undecided') return {};
  if (state === 'confirmed' || state === 'started' || state === 'finished')
    return { status: state };

  if (status === 'confirming') {
    return { status: 'failed', failure: state === 'lapsed' ? 'hold_expired' : 'booking_rejected' };
  }

  // Not every operator reports the start of a rental.
  const hasRun = status === 'started' || now >= returnAt;
  return { status: hasRun && state === 'lapsed' ? 'finished' : 'cancelled' };
}

function stationChanges(
  { stations, profile }: Context,
  row: BookingRow,
  { station }: OperatorBooking,
): Changes {
  const id = `${profile.provider}:${station?.id}`;
  if (!station || id === row.station.id) return {};

  const listed = inLanguage(pickLanguage([row.language]), () => stations.find(id));
  // The feed may not list a station that is new or makeshift.
  const {
    name = station.id,
    address = null,
    lat = row.station.lat,
    lon = row.station.lon,
  } = listed?.station ?? station;
  return { station: { id, name, address, lat, lon }, sealedInstructions: null };
}

function carChanges(
  { stations }: Context,
  row: BookingRow,
  { vehicle }: OperatorBooking,
  stationId: string,
): Changes {
  const hasMoved = stationId !== row.station.id;
  if (!vehicle) return hasMoved ? OF_THE_FORMER_CAR : {};

  // Our description of the car is the fuller one, until the operator assigns another.
  const isUnsaid = vehicle.anyOfType && !hasMoved;
  if ((isUnsaid || vehicle.car.id === row.car.id) && !isOtherClass(row, vehicle)) return {};

  const car = carWithRange(vehicle, stations.find(stationId)?.cars ?? []);
  const isFirstCar = row.car.id === anyCarId(row.typeId);
  return { ...(!isFirstCar && OF_THE_FORMER_CAR), car, typeId: vehicle.typeId };
}

export function addInstructions(
  { secrets }: Context,
  { sealedInstructions }: BookingRow,
  given: Instructions = {},
): Changes {
  if (!given.access && !given.advice) return {};

  const known = unseal(secrets, 'car instructions', sealedInstructions);
  return { sealedInstructions: seal(secrets, 'car instructions', { ...known, ...given }) };
}

/** The booking's ids, where they are not those of its offer. */
export function idChanges(row: BookingRow, { reference, legId }: OperatorBooking): Changes {
  return reference && reference !== row.reference ? { reference, legId: legId ?? reference } : {};
}

/** What it takes to make our row say what the operator says. */
export function changesFrom(context: Context, row: BookingRow, booking: OperatorBooking): Changes {
  const now = context.clock.now();
  const { legId, pickUpAt, returnAt, plate, doors, damages, chargePercent } = booking;
  const details = { legId, pickUpAt, returnAt, plate, doors, damages, chargePercent };
  const given = Object.entries(details).filter(([, value]) => value !== undefined);

  const station = stationChanges(context, row, booking);
  const changes: Changes = {
    ...idChanges(row, booking),
    ...station,
    ...carChanges(context, row, booking, (station.station ?? row.station).id),
    ...Object.fromEntries(given),
    ...statusChanges(row, booking.state, now),
    price: booking.price ?? row.price,
    checkedAt: now,
  };

  const after = { ...row, ...changes };
  return {
    ...changes,
    ...addInstructions(context, after, booking.instructions),
    operatorChanges: [...new Set([...row.operatorChanges, ...operatorChangesBetween(row, after)])],
    // Whatever the rider asked for has now either happened or not. Later changes are the operator's.
    cancelAskedAt: after.status === 'cancelled' ? row.cancelAskedAt : null,
    askedTimes: null,
  };
}
