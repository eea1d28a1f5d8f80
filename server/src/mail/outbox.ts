import { pickLanguage } from '@halto/contract';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../db/database';
import { users } from '../db/tables';
import type { Services } from '../feature';
import { enqueue, handleTask, type CronJob, type TaskHandler } from '../jobs/tasks';
import { inLanguage } from '../language';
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
  await enqueue(transaction, sendMailTask, queued, queued.id);
}

/** Queues what `write` words, if anything, in the customer's own language, whoever is asking. */
export async function mailCustomer(
  transaction: Queryable,
  userId: string,
  write: () => Omit<Mail, 'to'> | null,
): Promise<void> {
  const [{ email, language }] = await transaction.select().from(users).where(eq(users.id, userId));
  const mail = inLanguage(pickLanguage([language]), write);
  if (mail) await queueMail(transaction, { ...mail, to: email, aboutUserId: userId });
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

/** A mail that will never be sent still holds an address and a rider's affairs. */
export function dropFailedMail({ db, log }: Services): CronJob {
  const keysStillTried = sql`
    select key from graphile_worker.jobs
    where key is not null and (attempts < max_attempts or locked_at is not null)`;

  return {
    name: 'drop_failed_mail',
    cron: '20 2 * * *',
    async run() {
      const { rowCount } = await db
        .delete(outgoingMail)
        .where(sql`${outgoingMail.id}::text not in (${keysStillTried})`);
      if (rowCount) log.warn({ count: rowCount }, 'Mail that could not be sent was deleted');
    },
  };
}
