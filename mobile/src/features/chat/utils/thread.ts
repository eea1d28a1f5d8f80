import type { ChatMessage } from '@halto/contract';

/** A message that the server has not confirmed. */
export interface Unsent {
  id: string;
  body: string;
}

/** Null while it is on its way. */
export type Failure = string | null;

export type ThreadItem = ChatMessage | (Unsent & { sender: 'user'; failure: Failure });

/** A thread has no holes: it is the latest message, and as many before it as follow on. */
export function joinMessages(known: ChatMessage[], fetched: ChatMessage[]): ChatMessage[] {
  const byNumber = new Map([...known, ...fetched].map(message => [message.number, message]));
  const all = [...byNumber.values()].sort((a, b) => a.number - b.number);

  const last = all.length - 1;
  return all.filter((message, index) => all[last].number - message.number === last - index);
}

/** A message whose answer was lost is in both lists, and is shown once. */
export function threadItems(
  messages: ChatMessage[],
  unsent: Unsent[],
  failure: Failure,
): ThreadItem[] {
  const waiting = unsent.filter(({ id }) => !messages.some(message => message.id === id));
  return [
    ...messages,
    ...waiting.map(message => ({ ...message, sender: 'user' as const, failure })),
  ];
}
