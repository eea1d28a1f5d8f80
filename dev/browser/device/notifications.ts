import type { LocalNotification, Notifications } from '../../../mobile/src/device';
import { logEvent, readPhone, updatePhone } from '../phone/store';

function isAllowed(): boolean {
  return readPhone().notificationPermission === 'granted';
}

function unschedule(matches: (id: string) => boolean): void {
  updatePhone(phone => ({
    scheduled: phone.scheduled.filter(({ notification }) => !matches(notification.id)),
  }));
}

function deliver(notification: LocalNotification): void {
  unschedule(id => id === notification.id);
  if (!isAllowed()) return;

  logEvent({ kind: 'notified', text: `${notification.title}: ${notification.body}`, notification });
}

export function deliverDueNotifications(): void {
  readPhone()
    .scheduled.filter(({ dueAt }) => dueAt <= Date.now())
    .sort((a, b) => a.dueAt - b.dueAt)
    .forEach(({ notification }) => deliver(notification));
}

export const notifications: Notifications = {
  hasPermission: async () => isAllowed(),

  async requestPermission() {
    const { notificationPermission, allowsWhenAsked } = readPhone();
    if (notificationPermission === 'undetermined') {
      updatePhone({ notificationPermission: allowsWhenAsked ? 'granted' : 'denied' });
    }
    return isAllowed();
  },

  isPunctual: async () => true,
  openAlarmSettings: async () => logEvent({ kind: 'opened', text: 'Settings' }),

  show: async notification => deliver(notification),

  async schedule(notification, inMilliseconds) {
    unschedule(id => id === notification.id);
    updatePhone(phone => ({
      scheduled: [...phone.scheduled, { notification, dueAt: Date.now() + inMilliseconds }],
    }));
  },

  cancel: async idPrefix => unschedule(id => id.startsWith(idPrefix)),
};
