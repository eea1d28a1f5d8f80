import { chatApi, type ChatMessage } from '@halto/contract';
import { randomUUID } from 'node:crypto';
import { chatMessage } from '../../fixtures/chat';
import type { StandIn } from '../standIn';

interface ChatControls {
  messages: ChatMessage[];
  add(sender: ChatMessage['sender'], body: string, id?: string): ChatMessage;
}

export function install({ on, now }: StandIn): ChatControls {
  const messages: ChatMessage[] = [];
  let readNumber = 0;

  function add(
    sender: ChatMessage['sender'],
    body: string,
    id: string = randomUUID(),
  ): ChatMessage {
    const message = { ...chatMessage(messages.length + 1, sender, body, now().toISOString()), id };
    messages.push(message);
    return message;
  }

  on(chatApi.list, () => ({ messages, agentTyping: false, readNumber }));
  on(chatApi.send, ({ body: { id, body } }) => add('user', body, id));

  on(chatApi.status, () => {
    const unread = messages.slice(readNumber).filter(message => message.sender === 'agent');
    return {
      unread: unread.length,
      latestUnread: unread.at(-1) ?? null,
      awaitingReply: messages.at(-1)?.sender === 'user',
    };
  });

  on(chatApi.markRead, ({ body }) => {
    readNumber = body.number;
    return {};
  });

  return { messages, add };
}
