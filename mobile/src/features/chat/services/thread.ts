import { chatApi, type ChatMessage, type ChatPage } from '@halto/contract';
import { call, queryKeyOf } from '../../../api';
import { queryClient } from '../../../api/queryClient';
import { joinMessages } from '../utils/thread';

/** Holds every page that was loaded, joined into one. */
export const THREAD_KEY = queryKeyOf(chatApi.list);

function knownMessages(): ChatMessage[] {
  return queryClient.getQueryData<ChatPage>(THREAD_KEY)?.messages ?? [];
}

function addToThread(messages: ChatMessage[]): void {
  queryClient.setQueryData<ChatPage>(
    THREAD_KEY,
    thread => thread && { ...thread, messages: joinMessages(thread.messages, messages) },
  );
}

export async function fetchNewMessages(signal: AbortSignal): Promise<ChatPage> {
  const after = knownMessages().at(-1)?.number;
  const page = await call(chatApi.list, { query: { after } }, signal);
  return { ...page, messages: joinMessages(knownMessages(), page.messages) };
}

export async function loadEarlier(before: number): Promise<void> {
  addToThread((await call(chatApi.list, { query: { before } })).messages);
}

/** If a reply came in between, the next poll brings both. */
export function addSent(message: ChatMessage): void {
  if (message.number === (knownMessages().at(-1)?.number ?? 0) + 1) addToThread([message]);
}
