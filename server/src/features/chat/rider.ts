import {
  t,
  type ChatMessage,
  type ChatPage,
  type ChatRange,
  type ChatStatus,
} from '@halto/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import type { Services } from '../../feature';
import { conversations, messages, type ConversationRow } from './tables';
import { appendMessage, readMessages, toMessage, type Draft } from './thread';

const FOLLOW_UP_MINUTES = 30;

async function conversationOf(db: Queryable, userId: string): Promise<ConversationRow | undefined> {
  const [found] = await db.select().from(conversations).where(eq(conversations.userId, userId));
  return found;
}

export async function readPage(
  { db, clock }: Services,
  userId: string,
  range: ChatRange,
): Promise<ChatPage> {
  const conversation = await conversationOf(db, userId);
  if (!conversation) return { messages: [], agentTyping: false, readNumber: 0 };

  const { typingUntil, readNumber } = conversation;
  return {
    messages: await readMessages(db, conversation, range),
    agentTyping: typingUntil !== null && typingUntil > clock.now(),
    readNumber,
  };
}

export async function readStatus({ db, clock }: Services, userId: string): Promise<ChatStatus> {
  const conversation = await conversationOf(db, userId);
  if (!conversation) return { unread: 0, latestUnread: null, awaitingReply: false };

  const { id, readNumber, waitingSince, lastSentAt } = conversation;
  const [latest] = await db
    .select({ row: messages, unread: sql`count(*) over ()`.mapWith(Number) })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, id),
        eq(messages.sender, 'agent'),
        gt(messages.number, readNumber),
      ),
    )
    .orderBy(desc(messages.number))
    .limit(1);

  return {
    unread: latest?.unread ?? 0,
    latestUnread: latest ? toMessage(latest.row, conversation) : null,
    awaitingReply: waitingSince !== null || lastSentAt > subMinutes(clock.now(), FOLLOW_UP_MINUTES),
  };
}

export async function sendAsRider(
  { db, clock, settings }: Services,
  userId: string,
  draft: Draft,
): Promise<ChatMessage> {
  if (settings.staffEmails.length === 0)
    throw new ApiError(409, 'not_offered', t('chat.refusal.notOffered'));

  return db.transaction(async tx => {
    await tx
      .insert(conversations)
      .values({ userId, lastSentAt: clock.now() })
      .onConflictDoNothing();
    const [conversation] = await tx
      .select()
      .from(conversations)
      .where(eq(conversations.userId, userId))
      .for('update');
    if (!conversation) throw new ApiError(401, 'signed_out', t('refusal.accountDeleted'));

    const sentAt = clock.now();
    const waitingSince = conversation.waitingSince ?? sentAt;
    return appendMessage(tx, conversation, { ...draft, sender: 'user', sentAt }, { waitingSince });
  });
}

export async function markRead(db: Queryable, userId: string, number: number): Promise<void> {
  await db
    .update(conversations)
    .set({ readNumber: sql`least(${number}, ${conversations.lastNumber})` })
    .where(and(eq(conversations.userId, userId), lt(conversations.readNumber, number)));
}
