import { useEffect } from 'react';
import { useDevice } from '../../../device';
import { useChatStatus } from '../hooks/useChatStatus';
import { announce } from '../services/announcements';
import { chatSender, useUnsent } from '../services/unsent';

/** Announces replies, and sends what is left over as soon as it can, on any screen. */
export function ChatBackground(): null {
  const { push } = useDevice();
  const reply = useChatStatus()?.latestUnread;

  useEffect(() => {
    if (reply) announce(push, reply);
  }, [push, reply]);

  chatSender.useRetries(useUnsent(state => state.unsent.length));

  return null;
}
