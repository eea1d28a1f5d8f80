import { cancellationCost, carCost, formatMoney, rentalMinutes } from '@halto/contract';
import type { Mail } from '../../../mail/mailer';
import { mailTime } from '../../../mail/mailTime';
import type { Context } from '../context';
import { refusalMessage } from '../refusals';
import type { BookingRow } from '../tables';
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

/** What the rider is mailed when a booking goes from one state to another, if anything. */
export function mailAbout(
  context: Context,
  before: BookingRow,
  row: BookingRow,
): BookingMail | null {
  if (before.status === row.status || row.refusedAtOnce) return null;

  if (row.failure) {
    return compose(context, row, 'Your car could not be booked', [
      refusalMessage(row.failure, row.operator),
    ]);
  }
  if (before.status === 'confirming') {
    const paragraphs = ['Return the car to the same station.', costsOf(context, row)];
    return compose(context, row, 'Your car is booked', paragraphs);
  }
  if (row.status === 'cancelled' && !row.cancelAskedAt) {
    const advice = 'If you still need a car, you can book another in Halto.';
    return compose(context, row, `${row.operator} has cancelled your booking`, [advice]);
  }
  return null;
}
