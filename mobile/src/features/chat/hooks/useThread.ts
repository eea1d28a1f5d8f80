import { chatApi, type ChatPage } from '@halto/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call, refresh, useRemote, type Remote } from '../../../api';
import { useIsVisible } from '../../../hooks';
import { useUser } from '../../../store';
import { noteKnown } from '../services/announcements';
import { dropUnsent } from '../services/unsent';
import { fetchNewMessages, THREAD_KEY } from '../services/thread';

const POLL_MS = 2000;

async function reportShown({ messages, readNumber }: ChatPage): Promise<void> {
  dropUnsent(messages);

  const lastReply = messages.filter(message => message.sender === 'agent').at(-1);
  if (!lastReply || lastReply.number <= readNumber) return;

  noteKnown(lastReply);
  await call(chatApi.markRead, { body: { number: lastReply.number } });
  await refresh(chatApi.status);
}

/** Follows the conversation while its screen is visible, and reports what was shown as read. */
export function useThread(): Remote<ChatPage> {
  const isVisible = useIsVisible();
  const isWatched = useUser() !== null && isVisible;

  const query = useQuery({
    queryKey: THREAD_KEY,
    queryFn: ({ signal }) => fetchNewMessages(signal),
    enabled: isWatched,
    staleTime: 0,
    refetchInterval: POLL_MS,
  });

  // It runs after every poll, which repeats a report that did not get through.
  const { data, dataUpdatedAt } = query;
  useEffect(() => {
    if (data && isWatched) void Promise.allSettled([reportShown(data)]);
  }, [data, dataUpdatedAt, isWatched]);

  return useRemote(query);
}
