import type {
  Car,
  CarBooking,
  CarDamage,
  CarInstruction,
  CarPrice,
  CarProblem,
  Point,
  RentalTimes,
} from '@halto/contract';

export type FaultKind =
  /** No usable answer came, so the call may or may not have taken effect. */
  | 'unavailable'
  | 'unauthorized'
  | 'invalid'
  | 'forbidden'
  | 'notFound'
  | 'conflict'
  | 'gone'
  | 'unsupported'
  | 'customerBlocked'
  | 'consentDeclined'
  | 'grantEnded';

/** The only error that an operator throws. Its message is for the log. */
export class OperatorFault extends Error {
  /** The call left, and the operator itself said neither yes nor no. */
  readonly replyLost: boolean;

  constructor(
    readonly kind: FaultKind,
    message: string,
    options?: ErrorOptions & { replyLost?: boolean },
  ) {
    super(message, options);
    this.replyLost = options?.replyLost ?? false;
  }
}

/** A `catch` handler that gives an operator's fault as a value. */
export function asFault(error: unknown): OperatorFault {
  if (error instanceof OperatorFault) return error;
  throw error;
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
  /** For the operator's own words. */
  language: string;
  deadline: AbortSignal;
}

export interface Rental extends RentalTimes {
  /** With the operator's own id. */
  station: Point & { id: string; name: string };
}

export interface OperatorCar {
  car: Car;
  typeId: string;
  /** Any car of the type, until the operator assigns one. */
  anyOfType: boolean;
}

/** The id of a car that stands for any of its type. */
export function anyCarId(typeId: string | null): string {
  return `class:${typeId}`;
}

export interface CarOption extends OperatorCar {
  price: CarPrice;
}

export interface BookableOption extends CarOption {
  /** The offer's id. The booking may get another. */
  reference: string;
}

/** An operator may send one kind without the other, and each only once. */
export type Instructions = Partial<Record<'access' | 'advice', CarInstruction[]>>;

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
  reference?: string;
  legId?: string;
  /** With the operator's own id. */
  station?: Partial<Point> & { id: string; name?: string; address?: string };
  pickUpAt?: Date;
  returnAt?: Date;
  vehicle?: OperatorCar;
  plate?: string | null;
  /** Null for a price that cannot be understood. */
  price?: CarPrice | null;
  doors?: CarBooking['doors'];
  instructions?: Instructions;
  damages?: CarDamage[];
  chargePercent?: number;
}

export interface OperatorAccounts {
  authorizationUrl(checks: LinkChecks): Promise<string>;
  redeem(callbackUrl: URL, checks: LinkChecks): Promise<Grant>;
  refresh(refreshToken: string): Promise<Tokens>;
  revoke(refreshToken: string): Promise<void>;
}

export type LegCommand = 'extend' | 'unlock' | 'lock' | 'return';

export interface ProblemReport extends CarProblem {
  reference: string;
  at: string;
}

export interface OperatorBookings {
  inquire(rental: Rental, deadline: AbortSignal): Promise<CarOption[]>;
  offer(caller: Caller, rental: Rental): Promise<BookableOption[]>;
  hold(caller: Caller, reference: string): Promise<OperatorBooking>;
  commit(caller: Caller, reference: string): Promise<OperatorBooking>;
  cancel(caller: Caller, reference: string): Promise<OperatorBooking>;
  /** Cancels what the rider never agreed to. */
  giveBack(caller: Caller, reference: string): Promise<OperatorBooking>;
  /** Null when the operator knows no such booking. */
  read(caller: Caller, reference: string): Promise<OperatorBooking | null>;
  /** The customer's bookings around these times. Null when the operator does not list them. */
  list(caller: Caller, times: RentalTimes): Promise<OperatorBooking[] | null>;
  change(caller: Caller, reference: string, times: RentalTimes): Promise<OperatorBooking>;
  /** `time` is the new end for `extend`, and otherwise the present. */
  command(caller: Caller, legId: string, command: LegCommand, time: Date): Promise<Instructions>;
  report(caller: Caller, report: ProblemReport): Promise<void>;
  /** Null when the operator's answer does not tell. */
  hasReport(caller: Caller, report: ProblemReport): Promise<boolean | null>;
  finalCost(caller: Caller, legId: string): Promise<CarBooking['finalCost']>;
}

/** All that the server asks of a car-sharing operator. */
export interface CarshareOperator extends OperatorAccounts, OperatorBookings {}
