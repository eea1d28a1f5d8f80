import {
  cancellationCost,
  carCost,
  formatMoney,
  formatNumber,
  rentalMinutes,
  t,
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

type News = 'booked' | 'failed' | 'changed' | 'cancelled' | 'cancelledByOperator';

function listed(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(', ');
}

function cancellationTerms(context: Context, row: BookingRow): string {
  const cost = cancellationCost({ ...row, ...timesOf(row) }, context.clock.now());
  if (!cost) return t('carBooking.mail.cancelling.byTerms', { operator: row.operator });

  const fee = formatMoney(cost.feeCents, row.price.currency);
  if (cost.feeCents > 0) return t('carBooking.mail.cancelling.costs', { fee });
  if (cost.lateFeeCents === 0) return t('carBooking.mail.cancelling.free');
  return t('carBooking.mail.cancelling.freeUntil', { time: mailTime(context, cost.freeUntil) });
}

function costsOf(context: Context, row: BookingRow): string {
  const { operator, price, distanceKm: km } = row;
  const { totalCents } = carCost(price, { minutes: rentalMinutes(timesOf(row)), km });
  const total = formatMoney(totalCents, price.currency);

  const estimate = t('carBooking.mail.estimate', { operator, total, km: formatNumber(km) });
  return `${estimate} ${cancellationTerms(context, row)}`;
}

function compose(context: Context, row: BookingRow, news: News, paragraphs: string[]): BookingMail {
  const { operator, operatorPhone: phone, reference } = row;
  const subject = t(`carBooking.mail.subject.${news}`, { operator });
  const facts = t('carBooking.mail.facts', {
    car: listed(row.car.name, row.plate),
    station: listed(row.station.name, row.station.address),
    pickUp: mailTime(context, row.pickUpAt),
    back: mailTime(context, row.returnAt),
    reference,
  });
  const help = t('carBooking.mail.help', { operator, phone });

  return { subject, text: [`${subject}.`, facts, ...paragraphs, help].join('\n\n') };
}

function describeChanges(context: Context, before: BookingRow, row: BookingRow): string[] {
  return operatorChangesBetween(before, row).map(change =>
    t(`carBooking.mail.change.${change}`, {
      station: row.station.name,
      formerStation: before.station.name,
      formerCar: listed(before.car.name, before.plate),
      formerPickUp: mailTime(context, before.pickUpAt),
      formerReturn: mailTime(context, before.returnAt),
    }),
  );
}

export function expiryMail(context: Context, open: BookingRow[]): BookingMail {
  const { name: operator, phone } = context.profile;
  const bookings = open.map(({ car, station, pickUpAt }) =>
    t('carBooking.mail.expiry.booking', {
      car: car.name,
      station: station.name,
      pickUp: mailTime(context, pickUpAt),
    }),
  );

  const paragraphs = [
    t('carBooking.mail.expiry.lead', { operator }),
    bookings.join('\n'),
    t('carBooking.mail.expiry.advice', { operator }),
    t('carBooking.mail.help', { operator, phone }),
  ];
  return {
    subject: t('carBooking.mail.expiry.subject', { operator }),
    text: paragraphs.join('\n\n'),
  };
}

/** What the rider is mailed when a booking changes, if anything. Instructions never go by mail. */
export function mailAbout(context: Context, before: Lease, row: BookingRow): BookingMail | null {
  const changes = describeChanges(context, before, row);
  if (before.status !== 'confirming' && changes.length > 0) {
    const costs = row.status === 'confirmed' ? [costsOf(context, row)] : [];
    return compose(context, row, 'changed', [...changes, ...costs]);
  }
  if (before.status === row.status || row.refusedAtOnce) return null;

  if (row.failure)
    return compose(context, row, 'failed', [describeFailure(row.failure, row.operator).message]);
  if (before.status === 'confirming') {
    const paragraphs = [...changes, t('carBooking.mail.sameStation'), costsOf(context, row)];
    return compose(context, row, 'booked', paragraphs);
  }
  if (row.status !== 'cancelled') return null;

  // A rider whose request got no answer does not know yet that it worked.
  if (row.cancelAskedAt) return before.riderWaits ? null : compose(context, row, 'cancelled', []);
  return compose(context, row, 'cancelledByOperator', [t('carBooking.mail.bookAnother')]);
}
