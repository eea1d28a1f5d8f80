import { z } from 'zod';
import { doneSchema, instantSchema, typedText } from '../basics';
import { endpoint } from '../endpoint';
import { t } from '../language';
import { queryNumber } from '../query';

const MAX_CHAT_MESSAGE_LENGTH = 2000;
export const CHAT_PAGE_SIZE = 50;

export const chatBodySchema = typedText(MAX_CHAT_MESSAGE_LENGTH).min(1, {
  error: () => t('chat.refusal.empty'),
});

const messageNumberSchema = z.int32().nonnegative();

const chatMessageSchema = z.object({
  id: z.uuid(),
  conversationId: z.uuid(),
  /** Its place in the conversation: 1, 2, 3, with no gaps. */
  number: messageNumberSchema,
  sender: z.enum(['user', 'agent']),
  body: z.string(),
  sentAt: instantSchema,
  /** A rider's message is delivered once staff can read it, an agent's once the app has shown it. */
  delivered: z.boolean(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** Message numbers, both left out of the range. */
export const chatRangeSchema = z.object({
  after: queryNumber(messageNumberSchema).optional(),
  before: queryNumber(messageNumberSchema).optional(),
});
export type ChatRange = z.infer<typeof chatRangeSchema>;

const chatPageSchema = z.object({
  messages: z.array(chatMessageSchema),
  agentTyping: z.boolean(),
  /** The last message that the app has shown. */
  readNumber: messageNumberSchema,
});
export type ChatPage = z.infer<typeof chatPageSchema>;

const chatStatusSchema = z.object({
  unread: z.int().nonnegative(),
  latestUnread: chatMessageSchema.nullable(),
  /** Stays set for a while after an answer, since an agent often adds to it. */
  awaitingReply: z.boolean(),
});
export type ChatStatus = z.infer<typeof chatStatusSchema>;

export const chatApi = {
  list: endpoint({
    method: 'get',
    path: '/chat/messages',
    summary: `The latest ${CHAT_PAGE_SIZE} messages of a range, oldest first`,
    access: 'customer',
    query: chatRangeSchema,
    response: chatPageSchema,
  }),
  send: endpoint({
    method: 'post',
    path: '/chat/messages',
    summary: 'Write to customer service, once for each id however often it is sent',
    access: 'customer',
    body: z.object({ id: z.uuid().optional(), body: chatBodySchema }),
    response: chatMessageSchema,
    status: 201,
  }),
  status: endpoint({
    method: 'get',
    path: '/chat/status',
    summary: 'Whether a reply has come or is awaited',
    access: 'customer',
    response: chatStatusSchema,
  }),
  markRead: endpoint({
    method: 'put',
    path: '/chat/read',
    summary: 'Note that the messages up to a number were shown',
    access: 'customer',
    body: z.object({ number: messageNumberSchema }),
    response: doneSchema,
  }),
};
