import { taxiBusAnswerDue } from '@halto/contract';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../db/database';
import type { Services } from '../../feature';
import { enqueue, handleTask, type TaskHandler } from '../../jobs/tasks';
import { mailTime } from '../../mail/mailTime';
import { queueMail } from '../../mail/outbox';
import { bookingNumber } from './records';
import { taxiBusBookings as bookings, type BookingRow } from './tables';

const SUBJECTS: Record<BookingRow['status'], string> = {
  requested: 'Your taxi-bus is requested',
  confirmed: 'Your taxi-bus is confirmed',
  rejected: 'Your taxi-bus request was rejected',
  cancelled: 'Your taxi-bus is cancelled',
};

function factsOf(services: Services, row: BookingRow): string {
  return [
    `Line: ${row.line}`,
    `Pick-up: ${row.pickupStop}, ${mailTime(services, row.pickupAt)}`,
    `Drop-off: ${row.dropOffStop}, ${mailTime(services, row.dropOffAt)}`,
    `Passengers: ${row.passengers}${row.bike ? ', with a bike' : ''}`,
    `Booking number: ${bookingNumber(row.number)}`,
  ].join('\n');
}

function adviceFor(services: Services, row: BookingRow): string {
  switch (row.status) {
    case 'requested':
      return `It is not confirmed yet. You will have an answer by ${mailTime(services, taxiBusAnswerDue(row.pickupAt))}.`;
    case 'confirmed':
      return 'Be at the stop in good time. If your plans change, please cancel in Halto.';
    case 'rejected':
      return `Reason: ${row.reason}`;
    case 'cancelled':
      return row.reason
        ? `You will not be picked up. Reason: ${row.reason}`
        : 'You will not be picked up.';
  }
}

export async function mailRider(services: Services, tx: Queryable, row: BookingRow): Promise<void> {
  if (!row.userId) return;

  const subject = SUBJECTS[row.status];
  const text = [`${subject}.`, adviceFor(services, row), factsOf(services, row)].join('\n\n');

  await queueMail(tx, { aboutUserId: row.userId, subject, text });
}

export async function askStaff(services: Services, tx: Queryable, row: BookingRow): Promise<void> {
  if (!row.userId) return;

  const { staffEmails, publicUrl } = services.settings;
  const subject = `Taxi-bus request ${bookingNumber(row.number)}`;
  const due = mailTime(services, taxiBusAnswerDue(row.pickupAt));
  const text = `${factsOf(services, row)}\n\nConfirm or reject it by ${due}:\n${publicUrl}/console/taxi-bus`;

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
