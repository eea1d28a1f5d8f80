import { randomInt } from 'node:crypto';
import type { Clock } from '@halto/server';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { getTimezoneOffset } from 'date-fns-tz';
import type { Fleet, FleetCar } from './fleet';

/** In milliseconds since the epoch. */
export interface Span {
  from: number;
  until: number;
}

export interface LedgerBooking extends Span {
  id: string;
  /** Null for the other customers. */
  customerId: string | null;
  car: FleetCar;
  /** NEW is an offer that nobody has taken up. */
  state:
    | 'NEW'
    | 'PENDING'
    | 'CONDITIONAL_CONFIRMED'
    | 'CONFIRMED'
    | 'STARTED'
    | 'FINISHED'
    | 'CANCELLED'
    | 'REJECTED'
    | 'RELEASED'
    | 'EXPIRED';
  /** Of the offer, then of the hold. */
  expiresAt: number;
  raisedPrice?: boolean;
  locked?: boolean;
  /** The car has been swapped, and its plate is given out only when the rental starts. */
  plateToFollow?: boolean;
  /** An offer can be held once, even if the booking gets another id. */
  takenUp?: boolean;
  reports?: { comment: string }[];
  bill?: { cents: number; km?: number };
}

const BINDING: LedgerBooking['state'][] = [
  'PENDING',
  'CONDITIONAL_CONFIRMED',
  'CONFIRMED',
  'STARTED',
];
const DAYS_OTHERS_BOOK_AHEAD = 14;

export const HOLD_MS = 5 * millisecondsInMinute;

/** Who has which car when. */
export class Ledger {
  private bookings = new Map<string, LedgerBooking>();
  // Halto's database outlives this process, so its old booking numbers must not come up again.
  private lastNumber = randomInt(100_000, 900_000);

  constructor(
    readonly fleet: Fleet,
    private readonly clock: Clock,
  ) {}

  now(): number {
    return this.clock.now().getTime();
  }

  add(booking: Omit<LedgerBooking, 'id' | 'expiresAt'>): LedgerBooking {
    const added = { ...booking, id: `LA-${++this.lastNumber}`, expiresAt: this.now() + HOLD_MS };
    this.bookings.set(added.id, added);
    return added;
  }

  find(id: string): LedgerBooking | undefined {
    this.expireHolds();
    return this.bookings.get(id);
  }

  /** Every booking that was ever held, oldest first. */
  all(): LedgerBooking[] {
    this.expireHolds();
    return [...this.bookings.values()].filter(booking => booking.state !== 'NEW');
  }

  clear(): void {
    this.bookings.clear();
  }

  isFree(car: FleetCar, { from, until }: Span, apartFrom?: LedgerBooking): boolean {
    return !this.busySpans(car).some(
      busy => busy !== apartFrom && busy.from < until && busy.until > from,
    );
  }

  /** From now on. The last one has no end. */
  freeSpans(car: FleetCar): Span[] {
    const free: Span[] = [];
    let from = this.now();

    for (const busy of this.busySpans(car).sort((one, other) => one.from - other.from)) {
      if (busy.from > from) free.push({ from, until: busy.from });
      from = Math.max(from, busy.until);
    }
    return [...free, { from, until: Infinity }];
  }

  private busySpans(car: FleetCar): Span[] {
    const booked = this.all().filter(
      booking => booking.car === car && BINDING.includes(booking.state),
    );
    if (car.busyHours.length === 0) return booked;

    const offset = getTimezoneOffset(this.fleet.timeZone, this.now());
    const today = Math.floor((this.now() + offset) / millisecondsInDay);
    const at = (day: number, hour: number): number =>
      (today + day) * millisecondsInDay + hour * millisecondsInHour - offset;

    const regular = Array.from({ length: DAYS_OTHERS_BOOK_AHEAD }, (_, day) =>
      car.busyHours.map(([from, until]) => ({ from: at(day, from), until: at(day, until) })),
    );
    return [...booked, ...regular.flat()];
  }

  private expireHolds(): void {
    const now = this.now();

    for (const booking of this.bookings.values()) {
      if (booking.expiresAt > now) continue;
      if (booking.state === 'NEW') this.bookings.delete(booking.id);
      if (booking.state === 'PENDING') booking.state = 'EXPIRED';
    }
  }
}
