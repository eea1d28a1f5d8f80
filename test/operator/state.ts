import type { HttpBindings } from '@hono/node-server';
import type { OperatorCustomer, Partner } from './company';
import type { Ledger } from './Ledger';
import type { Switches } from './switches';

export type Step =
  | 'signIn'
  | 'token'
  | 'revoke'
  | 'inquiry'
  | 'offers'
  | 'hold'
  | 'commit'
  | 'cancel'
  | 'read'
  | 'list'
  | 'change'
  | 'legEvent'
  | 'support'
  | 'supportStatus'
  | 'journal';

export interface Fault {
  step: Step;
  /** Whether the call takes effect before it goes wrong. */
  when: 'before' | 'after';
  /** A status to answer with, or a change to make at that moment. */
  effect: 'hang' | 'drop' | 401 | 403 | 503 | (() => void);
  /** How many calls it strikes; one unless given. */
  times?: number;
  /** Strikes only this customer's TOMP calls. */
  customerId?: string;
}

export interface Exchange {
  step: Step;
  customerId?: string;
  method: string;
  /** As TOMP names it, such as `/bookings/{id}`. */
  route: string;
  headers: Record<string, string>;
  body: unknown;
  status?: number;
  answer?: unknown;
  /** How long the stand-in worked on it. */
  milliseconds?: number;
}

export interface OperatorState {
  ledger: Ledger;
  partner: Partner;
  customers: OperatorCustomer[];
  switches: Switches;
  faults: Fault[];
  /** The latest calls, oldest first. */
  exchanges: Exchange[];
  accessTokenSeconds: number;
}

export interface OperatorEnvironment {
  Bindings: HttpBindings;
  Variables: { customerId: string | undefined };
}

/** The id by which the booking API knows a customer. */
export function customerNumberOf({ switches }: OperatorState, accountId: string): string {
  return switches.signIn === 'customerClaim' ? `K-${accountId}` : accountId;
}
