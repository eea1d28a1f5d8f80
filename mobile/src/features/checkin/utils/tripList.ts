import { tripDeadline, type CheckInTrip } from '@halto/contract';

export interface TripDay {
  tariffDay: string;
  trips: CheckInTrip[];
}

/** With no signal the list may be old, so the deadline is checked here too. */
export function activeTrip(trips: CheckInTrip[], now: Date): CheckInTrip | null {
  return trips.find(trip => trip.status === 'active' && now < tripDeadline(trip.startAt)) ?? null;
}

export function pastDays(trips: CheckInTrip[]): TripDay[] {
  const past = trips.filter(trip => trip.status !== 'active');

  return [...new Set(past.map(trip => trip.tariffDay))].map(tariffDay => ({
    tariffDay,
    trips: past.filter(trip => trip.tariffDay === tariffDay),
  }));
}
