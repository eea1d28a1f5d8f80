import { chatApi, chatBodySchema, t } from '@halto/contract';
import { call, createSender, refresh } from '../../../api';
import { createStoredStore } from '../../../store';
import { randomUuid } from '../../../utils/randomUuid';
import type { Unsent } from '../utils/thread';
import { addSent } from './thread';

/** One store, so that a text moves from the draft to the unsent messages in one write. */
export const useUnsent = createStoredStore<{ draft: string; unsent: Unsent[] }>({
  name: 'chatOutbox',
  version: 1,
  initial: { draft: '', unsent: [] },
  owner: 'account',
  signOutWarning: ({ draft, unsent }) =>
    draft.trim() || unsent.length > 0 ? t('chat.signOutWarning') : null,
});

export function setDraft(draft: string): void {
  useUnsent.setState({ draft });
}

export function dropUnsent(messages: { id: string }[]): void {
  const { unsent } = useUnsent.getState();
  const rest = unsent.filter(({ id }) => !messages.some(message => message.id === id));
  if (rest.length < unsent.length) useUnsent.setState({ unsent: rest });
}

/** Stops at the first failure, so that no message overtakes another. */
async function sendInOrder(): Promise<void> {
  const [next] = useUnsent.getState().unsent;
  if (!next) return;

  addSent(await call(chatApi.send, { body: next }));
  dropUnsent([next]);
  void refresh(chatApi.list, chatApi.status);
  await sendInOrder();
}

export const chatSender = createSender(sendInOrder);

/** It reads the store and not the screen, so a second tap finds the draft empty. */
export async function sendDraft(): Promise<void> {
  const { draft, unsent } = useUnsent.getState();
  const body = chatBodySchema.safeParse(draft).data;
  if (!body) return;

  useUnsent.setState({ draft: '', unsent: [...unsent, { id: randomUuid(), body }] });
  await chatSender.sendNow();
}

/** For a screen that opens the chat about something. What the rider has typed stays. */
export function addToDraft(text: string): void {
  useUnsent.setState(({ draft }) => ({
    draft: draft.includes(text) ? draft : [draft, text].filter(Boolean).join('\n'),
  }));
}
