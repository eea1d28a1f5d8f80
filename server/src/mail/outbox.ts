import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../db/database';
import type { Services } from '../feature';
import { enqueue, handleTask, type TaskHandler } from '../jobs/tasks';
import { MailError, type Mail } from './mailer';
import { outgoingMail } from './tables';

const sendMailTask = { name: 'send_mail', payload: z.object({ id: z.uuid() }) };

/** Sends the mail once the transaction commits, and keeps trying while the mail server is down. */
export async function queueMail(
  transaction: Queryable,
  mail: Mail & { aboutUserId: string },
): Promise<void> {
  const [queued] = await transaction
    .insert(outgoingMail)
    .values(mail)
    .returning({ id: outgoingMail.id });
  await enqueue(transaction, sendMailTask, queued);
}

export function sendQueuedMail({ db, mailer, log }: Services): TaskHandler {
  return handleTask(sendMailTask, async ({ id }) => {
    const [mail] = await db.select().from(outgoingMail).where(eq(outgoingMail.id, id));
    if (!mail) return;

    try {
      await mailer.send(mail);
    } catch (error) {
      if (!(error instanceof MailError && error.addressRefused)) throw error;
      log.warn({ err: error }, 'The mail server refused an address');
    }
    await db.delete(outgoingMail).where(eq(outgoingMail.id, id));
  });
}
