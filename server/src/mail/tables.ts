import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../db/tables';

/** Mail waits here and not in the job's payload, so that it goes when its customer does. */
export const outgoingMail = pgTable(
  'outgoing_mail',
  {
    id: uuid().primaryKey().defaultRandom(),
    aboutUserId: ownerId().notNull(),
    to: text().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
  },
  table => [index('outgoing_mail_user').on(table.aboutUserId)],
);
