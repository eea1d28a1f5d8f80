import { useEffect } from 'react';
import { create } from 'zustand';
import { useDevice, type Notifications } from '../device';
import { useOnResume } from './useConnection';

/** What the phone allows. When it changes, notifications must be scheduled again. */
export const useNotificationAccess = create(() => ({
  /** Null until the system has said. */
  mayNotify: null as boolean | null,
  exactAlarms: true,
}));

export async function checkNotificationAccess(notifications: Notifications): Promise<void> {
  useNotificationAccess.setState({
    exactAlarms: await notifications.canScheduleExactAlarms(),
    mayNotify: await notifications.hasPermission(),
  });
}

export async function askToNotify(notifications: Notifications): Promise<boolean> {
  // No screen should say that notifications are off behind the system's prompt.
  useNotificationAccess.setState(known => ({ mayNotify: known.mayNotify || null }));
  const mayNotify = await notifications.requestPermission();
  useNotificationAccess.setState({ mayNotify });
  return mayNotify;
}

/** Asks the phone at the start, and whenever the rider may be back from its settings. */
export function useNotificationAccessSync(): void {
  const { notifications } = useDevice();

  useEffect(() => void checkNotificationAccess(notifications), [notifications]);
  useOnResume(() => void checkNotificationAccess(notifications));
}
