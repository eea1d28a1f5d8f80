import type { Car, CarBooking, CarPrice, Point, RentalTimes } from '@halto/contract';

export type FaultKind =
  /** No usable answer came, so the call may or may not have taken effect. */
  | 'unavailable'
  | 'unauthorized'
  | 'invalid'
  | 'forbidden'
  | 'notFound'
  | 'conflict'
  | 'gone'
  | 'customerBlocked'
  | 'consentDeclined'
  | 'grantEnded';

/** The only error that an operator throws. Its message is for the log. */
export class OperatorFault extends Error {
  constructor(
    readonly kind: FaultKind,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function isFault(error: unknown, ...kinds: FaultKind[]): boolean {
  return error instanceof OperatorFault && kinds.includes(error.kind);
}

export interface LinkChecks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** In real time, as milliseconds since the epoch. Null when the operator did not say. */
  expiresAt: number | null;
}

/** A customer's leave to act on their account. */
export interface Grant {
  externalId: string;
  tokens: Tokens;
}

export interface Caller {
  externalId: string;
  accessToken: string;
  deadline: AbortSignal;
}

export interface Rental extends RentalTimes {
  /** With the operator's own id. */
  station: Point & { id: string; name: string };
}

export interface CarOption {
  car: Car;
  /** Set when the option is for any car of a class. */
  classId: string | null;
  price: CarPrice;
}

export interface BookableOption extends CarOption {
  /** Becomes the booking's. */
  reference: string;
}

/** What the operator leaves out is undefined, and stays as it was. */
export interface OperatorBooking {
  state:
    | 'held'
    | 'undecided'
    | 'confirmed'
    | 'started'
    | 'finished'
    | 'cancelled'
    | 'rejected'
    | 'lapsed';
  legId?: string;
  pickUpAt?: Date;
  returnAt?: Date;
  car?: Car;
  plate?: string;
  price?: CarPrice;
  doors?: CarBooking['doors'];
}

export interface OperatorAccounts {
  authorizationUrl(checks: LinkChecks): Promise<string>;
  redeem(callbackUrl: URL, checks: LinkChecks): Promise<Grant>;
  refresh(refreshToken: string): Promise<Tokens>;
  revoke(refreshToken: string): Promise<void>;
}

export type LegCommand = 'extend' | 'unlock' | 'lock' | 'return';

export interface OperatorBookings {
  inquire(rental: Rental, deadline: AbortSignal): Promise<CarOption[]>;
  offer(caller: Caller, rental: Rental): Promise<BookableOption[]>;
  hold(caller: Caller, reference: string): Promise<OperatorBooking>;
  commit(caller: Caller, reference: string): Promise<OperatorBooking>;
  cancel(caller: Caller, reference: string): Promise<OperatorBooking>;
  /** Null when the operator knows no such booking. */
  read(caller: Caller, reference: string): Promise<OperatorBooking | null>;
  change(caller: Caller, reference: string, times: RentalTimes): Promise<OperatorBooking>;
  /** `time` is the new end for `extend`, and otherwise the present. */
  command(caller: Caller, legId: string, command: LegCommand, time: Date): Promise<void>;
  finalCost(caller: Caller, legId: string): Promise<CarBooking['finalCost']>;
}

/** All that the server asks of a car-sharing operator. */
export interface CarshareOperator extends OperatorAccounts, OperatorBookings {}
