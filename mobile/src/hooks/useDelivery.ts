import { useEffect, useEffectEvent } from 'react';
import { useUser } from '../store';
import { useIsOnline, useOnResume } from './useConnection';

const RETRY_MS = 10_000;

/** Keeps calling `send` while something waits on the phone and the server could take it. */
export function useDelivery(waiting: number, send: () => void): void {
  const isOnline = useIsOnline();
  const canSend = useUser() !== null && isOnline && waiting > 0;
  const sendNow = useEffectEvent(send);

  useOnResume(() => canSend && send());

  useEffect(() => {
    if (!canSend) return;

    sendNow();
    const timer = setInterval(() => sendNow(), RETRY_MS);
    return () => clearInterval(timer);
  }, [canSend, waiting]);
}
