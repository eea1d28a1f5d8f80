import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId } from '../../db/tables';

/** One for each customer. Its row lock puts the messages in order. */
export const conversations = pgTable(
  'chat_conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerId().notNull().unique('chat_conversations_user'),
    lastNumber: integer().notNull().default(0),
    lastSentAt: timestamp({ withTimezone: true }).notNull(),
    /** The last message that the rider was shown. */
    readNumber: integer().notNull().default(0),
    /** Set while staff owe an answer. */
    waitingSince: timestamp({ withTimezone: true }),
    typingUntil: timestamp({ withTimezone: true }),
  },
  table => [
    index('chat_conversations_queue').on(
      table.waitingSince,
      table.lastSentAt.desc().nullsFirst(),
      table.id,
    ),
  ],
);

export const messages = pgTable(
  'chat_messages',
  {
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    /** Chosen by the sender, so that sending again adds nothing. */
    id: uuid().notNull(),
    sender: text({ enum: ['user', 'agent'] }).notNull(),
    body: text().notNull(),
    sentAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.conversationId, table.number] }),
    unique('chat_messages_once').on(table.conversationId, table.id),
    index('chat_messages_rate')
      .on(table.conversationId, table.sentAt)
      .where(sql`sender = 'user'`),
  ],
);

export type ConversationRow = typeof conversations.$inferSelect;
export type MessageRow = typeof messages.$inferSelect;
