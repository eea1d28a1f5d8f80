import { chatApi, chatBodySchema } from '@halto/contract';
import { create } from 'zustand';
import { call, refresh, toApiError } from '../../../api';
import { createStoredStore } from '../../../store';
import { randomUuid } from '../../../utils/randomUuid';
import type { Failure, Unsent } from '../utils/thread';
import { addSent } from './thread';

/** One store, so that a text moves from the draft to the unsent messages in one write. */
export const useOutbox = createStoredStore<{ draft: string; unsent: Unsent[] }>({
  name: 'chatOutbox',
  version: 1,
  initial: { draft: '', unsent: [] },
  owner: 'account',
  signOutWarning: ({ draft, unsent }) =>
    draft.trim() || unsent.length > 0
      ? 'A chat message has not been sent, and will be lost.'
      : null,
});

export const useDelivery = create<{ isSending: boolean; failure: Failure }>(() => ({
  isSending: false,
  failure: null,
}));

export function setDraft(draft: string): void {
  useOutbox.setState({ draft });
}

export function dropUnsent(messages: { id: string }[]): void {
  const { unsent } = useOutbox.getState();
  const rest = unsent.filter(({ id }) => !messages.some(message => message.id === id));
  if (rest.length < unsent.length) useOutbox.setState({ unsent: rest });
}

async function sendInOrder(): Promise<void> {
  const [next] = useOutbox.getState().unsent;
  if (!next) return;

  addSent(await call(chatApi.send, { body: next }));
  dropUnsent([next]);
  void refresh(chatApi.list, chatApi.status);
  await sendInOrder();
}

/** Stops at the first failure, so that no message overtakes another. */
export async function sendUnsent(): Promise<void> {
  if (useDelivery.getState().isSending || useOutbox.getState().unsent.length === 0) return;

  useDelivery.setState({ isSending: true, failure: null });
  try {
    await sendInOrder();
    useDelivery.setState({ isSending: false });
  } catch (error) {
    const { noConnection, message } = toApiError(error);
    useDelivery.setState({ isSending: false, failure: noConnection ? 'No connection.' : message });
  }
}

/** It reads the store and not the screen, so a second tap finds the draft empty. */
export async function sendDraft(): Promise<void> {
  const { draft, unsent } = useOutbox.getState();
  const body = chatBodySchema.safeParse(draft).data;
  if (!body) return;

  useOutbox.setState({ draft: '', unsent: [...unsent, { id: randomUuid(), body }] });
  await sendUnsent();
}
