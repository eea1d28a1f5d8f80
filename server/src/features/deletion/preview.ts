import { monthAt, type DeletionPreview, type Month, type Subscription } from '@halto/contract';
import type { DeletionParts } from './parts';

function monthsAtStake(
  subscription: Subscription | null,
  currentMonth: Month,
): DeletionPreview['monthlyTicket'] {
  if (!subscription) return null;

  const { status, tickets, refundMonth } = subscription;
  if (status === 'ended' && !refundMonth) return null;

  const paidMonths = tickets.map(ticket => ticket.month);
  return {
    lostMonth: paidMonths.includes(currentMonth) ? currentMonth : null,
    refundMonth: paidMonths.find(month => month > currentMonth) ?? refundMonth,
  };
}

export async function previewDeletion(
  parts: DeletionParts,
  userId: string,
): Promise<DeletionPreview> {
  const [validTickets, subscription, carBookings, taxiBusBookings, checkIn] = await Promise.all([
    parts.tickets.countUsable(userId),
    parts.subscriptions.read(userId),
    parts.carshare.openBookingsOf(userId),
    parts.taxiBus.countOpen(userId),
    parts.checkIn.readOpen(userId),
  ]);

  const currentMonth = monthAt(parts.clock.now(), parts.region.timeZone);
  const monthlyTicket = monthsAtStake(subscription, currentMonth);
  return { validTickets, monthlyTicket, carBookings, taxiBusBookings, checkIn };
}
