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
};
