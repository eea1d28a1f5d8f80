import { formatMoney, formatMonth } from '@halto/contract';
import { html } from 'hono/html';
import type { FoundTrip } from '../../checkin';
import type { FoundSubscription } from '../../subscriptions';
import type { Site } from '../site';
import { entry, type Html, type Status } from './parts';

const MONTHLY_STATUSES: Record<FoundSubscription['status'], Status> = {
  pending: ['Not paid yet', 'warning'],
  active: ['Active', 'good'],
  cancelling: ['Cancelled', 'warning'],
  ended: ['Ended', 'neutral'],
  payment_failed: ['Payment failed', 'danger'],
};

const TRIP_STATUSES: Record<FoundTrip['status'], Status> = {
  active: ['Under way', 'good'],
  ended: ['Not billed yet', 'neutral'],
  billed: ['Billed', 'good'],
  disputed: ['Disputed', 'warning'],
};

export function monthlyTicketCard(found: FoundSubscription): Html {
  return entry({
    title: `${found.productName} ${found.number}`,
    status: MONTHLY_STATUSES[found.status],
    facts: {
      Rider: found.email ?? 'Account deleted',
      'First month': formatMonth(found.startMonth),
      'Paid up to': found.lastPaidMonth && formatMonth(found.lastPaidMonth),
      Price: `${formatMoney(found.priceCents, found.currency)} a month`,
    },
    actions: false,
  });
}

export function tripCard(site: Site, trip: FoundTrip): Html {
  const { status, endAt, endPlace, fareCents } = trip;

  return entry({
    title: `Check-in trip ${trip.number}`,
    status: trip.owed ? ['Not paid', 'danger'] : TRIP_STATUSES[status],
    facts: {
      Rider: trip.email,
      'Checked in': `${site.time(trip.startAt)} · ${trip.startPlace.name}`,
      Ended: endAt && endPlace && `${site.time(endAt)} · ${endPlace.name}`,
      Fare: fareCents === null ? null : formatMoney(fareCents, trip.currency),
    },
    actions:
      status === 'disputed' &&
      html`<a href="${site.link('/check-ins')}">Settle it under Check-ins</a>`,
  });
}
