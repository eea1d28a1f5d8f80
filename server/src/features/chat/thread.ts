import { CHAT_PAGE_SIZE, t, type ChatMessage, type ChatRange } from '@halto/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, gt, lt } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import { conversations, messages, type ConversationRow, type MessageRow } from './tables';

export type Draft = Pick<MessageRow, 'id' | 'body'>;

const RIDER_LIMITS = [
  { most: 300, minutes: 24 * 60, retry: 'tomorrow' },
  { most: 20, minutes: 1, retry: 'inAMinute' },
] as const;

export function toMessage(row: MessageRow, { readNumber }: ConversationRow): ChatMessage {
  return {
    ...row,
    sentAt: row.sentAt.toISOString(),
    delivered: row.sender === 'user' || row.number <= readNumber,
  };
}

export async function readMessages(
  db: Queryable,
  conversation: ConversationRow,
  { after = 0, before }: ChatRange,
): Promise<ChatMessage[]> {
  // Most polls end here.
  if (after >= conversation.lastNumber) return [];

  const rows = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversation.id),
        gt(messages.number, after),
        lt(messages.number, before ?? conversation.lastNumber + 1),
      ),
    )
    .orderBy(desc(messages.number))
    .limit(CHAT_PAGE_SIZE);
  return rows.reverse().map(row => toMessage(row, conversation));
}

async function enforceRiderLimits(tx: Queryable, conversationId: string, now: Date): Promise<void> {
  const isRiders = and(eq(messages.conversationId, conversationId), eq(messages.sender, 'user'));

  for (const { most, minutes, retry } of RIDER_LIMITS) {
    const isRecent = gt(messages.sentAt, subMinutes(now, minutes));
    if ((await tx.$count(messages, and(isRiders, isRecent))) >= most)
      throw new ApiError(429, 'too_many_messages', t(`chat.refusal.tooMany.${retry}`));
  }
}

/** `tx` must hold the conversation's row lock. `wait` is stored only if the message is new. */
export async function appendMessage(
  tx: Queryable,
  conversation: ConversationRow,
  message: Omit<MessageRow, 'conversationId' | 'number'>,
  wait: Partial<Pick<ConversationRow, 'waitingSince' | 'typingUntil'>>,
): Promise<ChatMessage> {
  const { id: conversationId, lastNumber } = conversation;
  const { id, sender, body, sentAt } = message;

  const [earlier] = await tx
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), eq(messages.id, id)));
  // PostgreSQL has stored half an emoji as U+FFFD.
  if (earlier?.sender === sender && earlier.body === body.toWellFormed())
    return toMessage(earlier, conversation);
  if (earlier) throw new ApiError(409, 'id_reused', t('chat.refusal.idReused'));
  if (sender === 'user') await enforceRiderLimits(tx, conversationId, sentAt);

  const row = { ...message, conversationId, number: lastNumber + 1 };
  await tx.insert(messages).values(row);
  await tx
    .update(conversations)
    .set({ ...wait, lastNumber: row.number, lastSentAt: sentAt })
    .where(eq(conversations.id, conversationId));
  return toMessage(row, conversation);
}
