import { randomUUID } from 'node:crypto';
import { chatApi, type ChatMessage, type ChatRange } from '@halto/contract';
import type { Feature, Services } from '../../feature';
import type { Api } from '../../http/api';
import { markRead, readPage, readStatus, sendAsRider } from './rider';
import {
  listConversations,
  markDone,
  noteTyping,
  readConversation,
  sendAsAgent,
  type Conversation,
  type ConversationList,
} from './staff';
import type { Draft } from './thread';

export type { Conversation, ListedConversation } from './staff';

/** Besides the rider's calls, what the console needs. */
export interface Chat extends Feature {
  /** Those that have waited longest, then the rest by their last message. Pages count from 1. */
  listConversations(page: number): Promise<ConversationList>;
  readConversation(id: string, range: ChatRange): Promise<Conversation>;
  /** Safe to repeat. A rider who has written since `seenNumber` keeps waiting. */
  reply(conversationId: string, draft: Draft, seenNumber?: number): Promise<ChatMessage>;
  /** The rider sees it for the next few seconds, whichever server they ask. */
  noteTyping(conversationId: string): Promise<void>;
  /** Ends the wait with no reply, unless a message has come since `seenNumber`. */
  markDone(conversationId: string, seenNumber: number): Promise<void>;
}

export function createChat(services: Services): Chat {
  const { db } = services;

  function routes(api: Api): void {
    api.serve(chatApi.list, ({ customer, query }) => readPage(services, customer.id, query));
    api.serve(chatApi.status, ({ customer }) => readStatus(services, customer.id));
    api.serve(chatApi.send, ({ customer, body: { id = randomUUID(), body } }) =>
      sendAsRider(services, customer.id, { id, body }),
    );
    api.serve(chatApi.markRead, async ({ customer, body }) => {
      await markRead(db, customer.id, body.number);
      return {};
    });
  }

  return {
    listConversations: page => listConversations(db, page),
    readConversation: (id, range) => readConversation(db, id, range),
    reply: (conversationId, draft, seenNumber) =>
      sendAsAgent(services, conversationId, draft, seenNumber),
    noteTyping: conversationId => noteTyping(services, conversationId),
    markDone: (conversationId, seenNumber) => markDone(db, conversationId, seenNumber),
    routes,
  };
}
