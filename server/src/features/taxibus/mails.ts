import { DEFAULT_LANGUAGE, t, taxiBusAnswerDue } from '@halto/contract';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../db/database';
import type { Services } from '../../feature';
import { enqueue, handleTask, type TaskHandler } from '../../jobs/tasks';
import { inLanguage } from '../../language';
import { mailTime } from '../../mail/mailTime';
import { mailCustomer, queueMail } from '../../mail/outbox';
import { bookingNumber, reasonOf, withShownNames } from './records';
import { taxiBusBookings as bookings, type BookingRow } from './tables';

function factsOf(services: Services, row: BookingRow): string {
  const { line, passengers } = row;

  return [
    t('taxiBus.mail.line', { line }),
    t('taxiBus.mail.pickup', { stop: row.pickupStop, time: mailTime(services, row.pickupAt) }),
    t('taxiBus.mail.dropOff', { stop: row.dropOffStop, time: mailTime(services, row.dropOffAt) }),
    t(row.bike ? 'taxiBus.mail.passengersWithBike' : 'taxiBus.mail.passengers', { passengers }),
    t('taxiBus.mail.number', { number: bookingNumber(row.number) }),
  ].join('\n');
}

function adviceFor(services: Services, row: BookingRow): string {
  const reason = reasonOf(row) ?? '';

  switch (row.status) {
    case 'requested':
      return t('taxiBus.mail.answerDue', {
        due: mailTime(services, taxiBusAnswerDue(row.pickupAt)),
      });
    case 'confirmed':
      return t('taxiBus.mail.beThere');
    case 'rejected':
      return t('taxiBus.mail.reason', { reason });
    case 'cancelled':
      return reason ? t('taxiBus.mail.calledOff', { reason }) : t('taxiBus.mail.noPickup');
  }
}

export async function mailRider(services: Services, tx: Queryable, row: BookingRow): Promise<void> {
  if (!row.userId) return;

  await mailCustomer(tx, row.userId, () => {
    const shown = withShownNames(row);
    const subject = t(`taxiBus.news.${row.status}`);
    const text = [`${subject}.`, adviceFor(services, shown), factsOf(services, shown)].join('\n\n');
    return { subject, text };
  });
}

export async function askStaff(services: Services, tx: Queryable, row: BookingRow): Promise<void> {
  if (!row.userId) return;

  const { staffEmails, publicUrl } = services.settings;
  const subject = `Taxi-bus request ${bookingNumber(row.number)}`;
  const text = inLanguage(DEFAULT_LANGUAGE, () => {
    const due = mailTime(services, taxiBusAnswerDue(row.pickupAt));
    return `${factsOf(services, row)}\n\nConfirm or reject it by ${due}:\n${publicUrl}/console/taxi-bus`;
  });

  for (const to of staffEmails) await queueMail(tx, { aboutUserId: row.userId, to, subject, text });
}

// Queued mail goes with its customer's account, and this news has to outlive it.
const callOffTask = {
  name: 'call_off_pickup',
  payload: z.object({ number: z.int(), staffIndex: z.int() }),
};

export async function callOffPickup(
  { settings }: Services,
  tx: Queryable,
  { number }: BookingRow,
): Promise<void> {
  for (const staffIndex of settings.staffEmails.keys())
    await enqueue(tx, callOffTask, { number, staffIndex });
}

export function sendCallOffs(services: Services): TaskHandler {
  const { db, mailer, settings } = services;

  return handleTask(callOffTask, async ({ number, staffIndex }) => {
    const to = settings.staffEmails.at(staffIndex);
    if (!to) return;

    const [row] = await db.select().from(bookings).where(eq(bookings.number, number));
    const details = row?.userId
      ? factsOf(services, row)
      : `The rider has deleted their account. The stop and the time are in the mail "Taxi-bus request ${bookingNumber(number)}".`;

    await mailer.send({
      to,
      subject: `Taxi-bus ${bookingNumber(number)} is cancelled`,
      text: `This pick-up is off.\n\n${details}`,
    });
  });
}
