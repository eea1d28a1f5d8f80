import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Calls back when the app comes to the front and when the connection returns. */
export function useOnResume(callback: () => void): void {
  const onChange = useEffectEvent((isBack: boolean) => isBack && callback());

  useEffect(() => focusManager.subscribe(isInFront => onChange(isInFront)), []);
  useEffect(() => onlineManager.subscribe(isOnline => onChange(isOnline)), []);
}
