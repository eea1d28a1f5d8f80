import { t, type ChatMessage } from '@halto/contract';
import type { Push } from '../../../device';
import { navigationRef } from '../../../navigation';
import { createStoredStore } from '../../../store';

const useAnnouncements = createStoredStore({
  name: 'chatAnnouncements',
  version: 1,
  initial: { isRegistered: false, knownNumber: 0 },
  owner: 'account',
});

/** Registers whatever the rider answers, since they can allow notifications in Settings later. */
export async function registerOnce(push: Push | null): Promise<void> {
  if (!push || useAnnouncements.getState().isRegistered) return;

  useAnnouncements.setState({ isRegistered: true });
  try {
    await push.requestPermission();
    await push.register();
  } catch {
    // The chat works without it, and the next message tries again.
    useAnnouncements.setState({ isRegistered: false });
  }
}

/** False if the rider knows of this message already. */
export function noteKnown({ number }: ChatMessage): boolean {
  const isNews = number > useAnnouncements.getState().knownNumber;
  if (isNews) useAnnouncements.setState({ knownNumber: number });
  return isNews;
}

export function announce(push: Push | null, reply: ChatMessage): void {
  const isInChat = navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Chat';

  if (noteKnown(reply) && !isInChat)
    void Promise.allSettled([push?.show({ title: t('chat.notificationTitle'), body: reply.body })]);
}
