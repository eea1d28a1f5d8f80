import { and, eq } from 'drizzle-orm';
import { users } from '../../../db/tables';
import { mailCustomer } from '../../../mail/outbox';
import type { Context } from '../context';
import { linkOf } from '../link/access';
import { unseal } from '../link/sealed';
import { linkedAccounts } from '../tables';
import { expiryMail } from './mails';
import { openBookingRows } from './queries';

/** Tells a rider, once for each link, that their bookings are no longer followed. */
export function mailAboutExpiry(context: Context, userId: string): Promise<void> {
  const isUntold = and(linkOf(context, userId), eq(linkedAccounts.expiryMailed, false));

  return context.db.transaction(async transaction => {
    // The customer's row comes first, as it does when an account is deleted: no deadlock.
    await transaction.select().from(users).where(eq(users.id, userId)).for('key share');
    const [link] = await transaction.select().from(linkedAccounts).where(isUntold).for('update');
    // The rider may have linked again meanwhile.
    if (!link || unseal(context.secrets, 'link tokens', link.sealedTokens)) return;

    await transaction.update(linkedAccounts).set({ expiryMailed: true }).where(isUntold);
    const open = await openBookingRows(transaction, userId, context.clock.now());
    if (open.length > 0) await mailCustomer(transaction, userId, () => expiryMail(context, open));
  });
}
