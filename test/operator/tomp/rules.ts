import { millisecondsInMinute } from 'date-fns/constants';
import { HTTPException } from 'hono/http-exception';
import { HOLD_MS, type Ledger, type LedgerBooking, type Span } from '../Ledger';
import type { OperatorState } from '../state';
import type { Move } from '../switches';
import { cancellationBill, tripBill } from './tariff';

const POSTPONED_MS = 30 * millisecondsInMinute;

/** TOMP gives 404, 409 and 410 no body. */
export function refusal(
  status: 400 | 401 | 403 | 404 | 409 | 410 | 428 | 501 | 503,
  title?: string,
): HTTPException {
  const res = title ? Response.json({ title, status }, { status }) : new Response(null, { status });
  return new HTTPException(status, { res });
}

function requireState(booking: LedgerBooking, ...states: LedgerBooking['state'][]): void {
  if (!states.includes(booking.state)) throw refusal(403, `The booking is ${booking.state}`);
}

export function reassign(ledger: Ledger, booking: LedgerBooking, what: Move): void {
  if (what === 'time') {
    booking.from += POSTPONED_MS;
    booking.until += POSTPONED_MS;
    return;
  }

  const { site, model } = booking.car;
  const free = ledger.fleet.cars.filter(car => ledger.isFree(car, booking));
  const others = free.filter(car =>
    what === 'station' ? car.site !== site : car.model.carClass !== model.carClass,
  );
  // As little else changes as the fleet allows.
  booking.car =
    others.find(car => car.site === site || car.model === model) ?? others[0] ?? booking.car;
  booking.plateToFollow = true;
}

export function hold({ ledger, switches }: OperatorState, offer: LedgerBooking): LedgerBooking {
  if (switches.blocksCustomer) throw refusal(428, 'The customer is blocked');
  if (offer.state !== 'NEW' || offer.takenUp) throw refusal(409);

  if (switches.takesCar) ledger.add({ ...offer, customerId: null, state: 'CONFIRMED' });
  if (!ledger.isFree(offer.car, offer)) throw refusal(409);

  const booking = switches.renamesBookings ? ledger.add(offer) : offer;
  offer.takenUp = true;
  booking.state = switches.confirms === 'atOnce' ? 'CONFIRMED' : 'PENDING';
  booking.expiresAt = ledger.now() + (switches.expiresHolds ? 0 : HOLD_MS);

  if (switches.holds === 'dearer') booking.raisedPrice = true;
  if (switches.holds === 'otherStation') reassign(ledger, booking, 'station');
  if (switches.holds === 'otherClass') reassign(ledger, booking, 'car');
  return booking;
}

export function commit({ switches }: OperatorState, booking: LedgerBooking): void {
  requireState(booking, 'PENDING');
  booking.state = switches.confirms === 'later' ? 'CONDITIONAL_CONFIRMED' : 'CONFIRMED';
}

export function cancel({ ledger }: OperatorState, booking: LedgerBooking): void {
  requireState(booking, 'PENDING', 'CONDITIONAL_CONFIRMED', 'CONFIRMED');

  if (booking.state === 'CONFIRMED') booking.bill = cancellationBill(booking, ledger.now());
  booking.state = booking.state === 'PENDING' ? 'RELEASED' : 'CANCELLED';
}

function move({ ledger }: OperatorState, booking: LedgerBooking, span: Span): void {
  if (!ledger.isFree(booking.car, span, booking)) throw refusal(400, 'The car is booked then');
  Object.assign(booking, span);
}

export function change(state: OperatorState, booking: LedgerBooking, span: Span): void {
  requireState(booking, 'CONFIRMED');
  move(state, booking, span);
}

export function extend(state: OperatorState, booking: LedgerBooking, until: number): void {
  requireState(booking, 'CONFIRMED', 'STARTED');
  if (until <= booking.until) throw refusal(400, 'That is no extension');
  move(state, booking, { from: booking.from, until });
}

export function operateDoors(
  { ledger, switches }: OperatorState,
  booking: LedgerBooking,
  event: 'SET_IN_USE' | 'PAUSE' | 'FINISH',
): void {
  const mayStart = event === 'SET_IN_USE' && ledger.now() >= booking.from;
  requireState(booking, 'STARTED', mayStart ? 'CONFIRMED' : 'STARTED');
  if (switches.jamsLock) throw refusal(503);

  booking.state = event === 'FINISH' ? 'FINISHED' : 'STARTED';
  booking.locked = event !== 'SET_IN_USE';
  if (event === 'FINISH') booking.bill = tripBill(booking);
}
