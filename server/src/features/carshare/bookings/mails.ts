import {
  cancellationCost,
  carCost,
  formatMoney,
  rentalMinutes,
  type OperatorChange,
} from '@halto/contract';
import type { Mail } from '../../../mail/mailer';
import { mailTime } from '../../../mail/mailTime';
import type { Context } from '../context';
import { describeFailure } from '../refusals';
import type { BookingRow } from '../tables';
import { operatorChangesBetween } from './differences';
import type { Lease } from './lease';
import { timesOf } from './queries';

type BookingMail = Omit<Mail, 'to'>;

function costsOf(context: Context, row: BookingRow): string {
  const { operator, price, distanceKm } = row;
  const money = (cents: number): string => formatMoney(cents, price.currency);

  const { totalCents } = carCost(price, { minutes: rentalMinutes(timesOf(row)), km: distanceKm });
  const estimate = `The estimated price is ${money(totalCents)} for ${distanceKm} km. ${operator} bills the distance you really drive.`;

  const cost = cancellationCost({ ...row, ...timesOf(row) }, context.clock.now());
  if (!cost) return `${estimate} If you cancel, ${operator}'s terms apply.`;
  if (cost.feeCents > 0) return `${estimate} Cancelling costs ${money(cost.feeCents)}.`;
  if (cost.lateFeeCents === 0) return `${estimate} Cancelling is free.`;
  return `${estimate} Cancelling is free until ${mailTime(context, cost.freeUntil)}.`;
}

function compose(
  context: Context,
  row: BookingRow,
  subject: string,
  paragraphs: string[],
): BookingMail {
  const facts = [
    `Car: ${[row.car.name, row.plate].filter(Boolean).join(', ')}`,
    `Station: ${[row.station.name, row.station.address].filter(Boolean).join(', ')}`,
    `Pick up: ${mailTime(context, row.pickUpAt)}`,
    `Return: ${mailTime(context, row.returnAt)}`,
    `Booking number: ${row.reference}`,
  ];
  const help = `For help, call ${row.operator} on ${row.operatorPhone}.`;

  return { subject, text: [`${subject}.`, facts.join('\n'), ...paragraphs, help].join('\n\n') };
}

function describeChanges(context: Context, before: BookingRow, row: BookingRow): string[] {
  const formerCar = [before.car.name, before.plate].filter(Boolean).join(', ');
  const sentences: Record<OperatorChange, () => string> = {
    station: () => `The station is now ${row.station.name}, and no longer ${before.station.name}.`,
    car: () => `You get another car in place of the ${formerCar}.`,
    times: () =>
      `The times have changed. They were ${mailTime(context, before.pickUpAt)} to ${mailTime(context, before.returnAt)}.`,
    price: () => 'The price has gone up.',
  };
  return operatorChangesBetween(before, row).map(change => sentences[change]());
}

export function expiryMail(context: Context, open: BookingRow[]): BookingMail {
  const { name, phone } = context.profile;
  const subject = `Your link to ${name} has expired`;
  const bookings = open.map(
    row => `${row.car.name} at ${row.station.name}, ${mailTime(context, row.pickUpAt)}`,
  );

  const paragraphs = [
    `${subject}, so Halto no longer checks these bookings:`,
    bookings.join('\n'),
    `They are not cancelled by this, but we cannot tell you if ${name} changes or cancels them. Link your account again under Sharing in the app.`,
    `For help, call ${name} on ${phone}.`,
  ];
  return { subject, text: paragraphs.join('\n\n') };
}

/** What the rider is mailed when a booking changes, if anything. Instructions never go by mail. */
export function mailAbout(context: Context, before: Lease, row: BookingRow): BookingMail | null {
  const changes = describeChanges(context, before, row);
  if (before.status !== 'confirming' && changes.length > 0) {
    const costs = row.status === 'confirmed' ? [costsOf(context, row)] : [];
    return compose(context, row, `${row.operator} has changed your booking`, [
      ...changes,
      ...costs,
    ]);
  }
  if (before.status === row.status || row.refusedAtOnce) return null;

  if (row.failure) {
    return compose(context, row, 'Your car could not be booked', [
      describeFailure(row.failure, row.operator).message,
    ]);
  }
  if (before.status === 'confirming') {
    const paragraphs = [...changes, 'Return the car to the same station.', costsOf(context, row)];
    return compose(context, row, 'Your car is booked', paragraphs);
  }
  if (row.status !== 'cancelled') return null;

  // A rider whose request got no answer does not know yet that it worked.
  if (row.cancelAskedAt)
    return before.riderWaits ? null : compose(context, row, 'Your booking is cancelled', []);

  const advice = 'If you still need a car, you can book another in Halto.';
  return compose(context, row, `${row.operator} has cancelled your booking`, [advice]);
}
