import { t, type ChatMessage, type ChatRange } from '@halto/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { and, desc, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { users } from '../../db/tables';
import { ApiError } from '../../errors';
import type { Services } from '../../feature';
import { conversations, messages } from './tables';
import { appendMessage, readMessages, type Draft } from './thread';

const PAGE_SIZE = 50;
const EXCERPT_LENGTH = 200;
const TYPING_SECONDS = 6;
const RESEND_MINUTES = 10;

interface ConversationSummary {
  id: string;
  email: string;
  displayName: string;
  waitingSince: Date | null;
}

export type Conversation = ConversationSummary & { messages: ChatMessage[] };

export type ListedConversation = ConversationSummary & {
  lastSentAt: Date;
  lastSender: ChatMessage['sender'];
  excerpt: string;
};

export interface ConversationList {
  conversations: ListedConversation[];
  waiting: number;
  hasMore: boolean;
}

const RIDER = { email: users.email, displayName: users.displayName };
const QUEUE_ORDER = [conversations.waitingSince, desc(conversations.lastSentAt), conversations.id];

function unknownConversation(): ApiError {
  return new ApiError(404, 'unknown_conversation', t('chat.refusal.unknownConversation'));
}

export async function listConversations(db: Queryable, page: number): Promise<ConversationList> {
  // Choosing the ids first spares the joins for the rows that a late page skips.
  const idsOnPage = db
    .select({ id: conversations.id })
    .from(conversations)
    .orderBy(...QUEUE_ORDER)
    .offset((page - 1) * PAGE_SIZE)
    .limit(PAGE_SIZE + 1);

  const rows = await db
    .select({
      ...RIDER,
      id: conversations.id,
      waitingSince: conversations.waitingSince,
      lastSentAt: conversations.lastSentAt,
      lastSender: messages.sender,
      excerpt: sql<string>`left(${messages.body}, ${EXCERPT_LENGTH})`,
    })
    .from(conversations)
    .innerJoin(users, eq(users.id, conversations.userId))
    .innerJoin(
      messages,
      and(
        eq(messages.conversationId, conversations.id),
        eq(messages.number, conversations.lastNumber),
      ),
    )
    .where(inArray(conversations.id, idsOnPage))
    .orderBy(...QUEUE_ORDER);

  return {
    conversations: rows.slice(0, PAGE_SIZE),
    waiting: await db.$count(conversations, isNotNull(conversations.waitingSince)),
    hasMore: rows.length > PAGE_SIZE,
  };
}

export async function readConversation(
  db: Queryable,
  id: string,
  range: ChatRange,
): Promise<Conversation> {
  const [found] = await db
    .select({ ...RIDER, row: conversations })
    .from(conversations)
    .innerJoin(users, eq(users.id, conversations.userId))
    .where(eq(conversations.id, id));
  if (!found) throw unknownConversation();

  const { row, ...rider } = found;
  return {
    ...rider,
    id,
    waitingSince: row.waitingSince,
    messages: await readMessages(db, row, range),
  };
}

/** A form that is loaded again has a new id, so a reply that is sent again is known by its words. */
function findResent(thread: ChatMessage[], { body }: Draft, now: Date): ChatMessage | undefined {
  return thread
    .slice(thread.findLastIndex(message => message.sender === 'user') + 1)
    .find(reply => reply.body === body && differenceInMinutes(now, reply.sentAt) < RESEND_MINUTES);
}

export function sendAsAgent(
  { db, clock }: Services,
  id: string,
  draft: Draft,
  seenNumber = Infinity,
): Promise<ChatMessage> {
  return db.transaction(async tx => {
    const [row] = await tx
      .select()
      .from(conversations)
      .where(eq(conversations.id, id))
      .for('update');
    if (!row) throw unknownConversation();

    const sentAt = clock.now();
    const thread = await readMessages(tx, row, {});
    const hasUnseen = thread.some(({ sender, number }) => sender === 'user' && number > seenNumber);
    const wait = { waitingSince: hasUnseen ? row.waitingSince : null, typingUntil: null };

    return (
      findResent(thread, draft, sentAt) ??
      appendMessage(tx, row, { ...draft, sender: 'agent', sentAt }, wait)
    );
  });
}

export async function noteTyping({ db, clock }: Services, id: string): Promise<void> {
  await db
    .update(conversations)
    .set({ typingUntil: addSeconds(clock.now(), TYPING_SECONDS) })
    .where(eq(conversations.id, id));
}

export async function markDone(db: Queryable, id: string, seenNumber: number): Promise<void> {
  const { rowCount } = await db
    .update(conversations)
    .set({ waitingSince: null })
    .where(and(eq(conversations.id, id), eq(conversations.lastNumber, seenNumber)));
  if (rowCount === 0) throw new ApiError(409, 'new_message', t('chat.refusal.newMessage'));
}
