import { useEffect } from 'react';
import { create } from 'zustand';
import { useDevice, type Notifications } from '../device';
import { useOnResume } from './useConnection';

/** Whether scheduled notifications come on time. When it changes, they must be scheduled again. */
export const useCanScheduleExactAlarms = create<boolean>(() => true);

async function check(notifications: Notifications): Promise<void> {
  useCanScheduleExactAlarms.setState(await notifications.canScheduleExactAlarms(), true);
}

/** Asks the phone at the start, and whenever the rider may be back from its settings. */
export function useExactAlarmsSync(): void {
  const { notifications } = useDevice();

  useEffect(() => void check(notifications), [notifications]);
  useOnResume(() => void check(notifications));
}
