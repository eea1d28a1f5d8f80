import { useEffect } from 'react';
import { useDevice } from '../../../device';
import { useOnResume } from '../../../hooks';
import { useUser } from '../../../store';
import { useChatStatus } from '../hooks/useChatStatus';
import { announce } from '../services/announcements';
import { sendUnsent } from '../services/outbox';

/** Announces replies, and sends what is left over as soon as it can, on any screen. */
export function ChatBackground(): null {
  const { push } = useDevice();
  const isSignedIn = useUser() !== null;
  const reply = useChatStatus()?.latestUnread;

  useEffect(() => {
    if (reply) announce(push, reply);
  }, [push, reply]);

  useEffect(() => void sendUnsent(), [isSignedIn]);
  useOnResume(() => void sendUnsent());

  return null;
}
