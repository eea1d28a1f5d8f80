import { z } from 'zod';

export const switchesSchema = z.strictObject({
  /** Anything but `ask` skips the pages and ends the link that way, for the first customer. */
  consent: z.enum(['ask', 'linked', 'expired', 'refused']),
  /** Of sign-in and booking. The station feeds stay up. */
  service: z.enum(['up', 'slow', 'hanging', 'down']),
  commitReply: z.enum(['sent', 'dropped', 'droppedThenDown']),
  /** With `later`, bookings wait until this is switched back. */
  confirms: z.enum(['onCommit', 'atOnce', 'later']),
  /** Another customer gets each car just as it is being held. */
  takesCar: z.boolean(),
  raisesPrices: z.boolean(),
  expiresHolds: z.boolean(),
  blocksCustomer: z.boolean(),
  jamsLock: z.boolean(),
  /** How a hold differs from its offer. */
  holds: z.enum(['asOffered', 'otherStation', 'otherClass', 'dearer']),

  // The rest are choices that the standards leave to an operator.
  repeatsFare: z.boolean(),
  renamesBookings: z.boolean(),
  listsBookings: z.boolean(),
  /** From the first option of each answer, and from every booking. */
  omitsCurrency: z.boolean(),
  /** The journal marks it in `details` alone. */
  takesDeposit: z.boolean(),
  inclusiveScales: z.boolean(),
  apiVersion: z.enum(['1.6.1', '1.5.0']),
  /** What its sign-in service wants or lacks. */
  signIn: z.enum([
    'usual',
    'noOfflineScope',
    'audience',
    'secretInBody',
    'secretInBodyUnannounced',
    'customerClaim',
    'noRevocation',
  ]),
  /** What the token endpoint answers every request with. */
  tokenError: z.enum([
    'none',
    'invalid_scope',
    'interaction_required',
    'consent_required',
    'access_denied',
  ]),
});
export type Switches = z.infer<typeof switchesSchema>;

export const USUAL_SWITCHES: Switches = {
  consent: 'ask',
  service: 'up',
  commitReply: 'sent',
  confirms: 'onCommit',
  takesCar: false,
  raisesPrices: false,
  expiresHolds: false,
  blocksCustomer: false,
  jamsLock: false,
  holds: 'asOffered',
  repeatsFare: false,
  renamesBookings: false,
  listsBookings: true,
  omitsCurrency: false,
  takesDeposit: false,
  inclusiveScales: false,
  apiVersion: '1.6.1',
  signIn: 'usual',
  tokenError: 'none',
};

/** What the operator may change about a booking of its own accord. */
export const moveSchema = z.enum(['station', 'car', 'time']);
export type Move = z.infer<typeof moveSchema>;
