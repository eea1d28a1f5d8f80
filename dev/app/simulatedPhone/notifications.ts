import type { LocalNotification, Notifications } from '../../../mobile/src/device';
import type { PhoneControls } from './controls';

function isAllowed(phone: PhoneControls): boolean {
  return phone.read().notificationPermission === 'granted';
}

function unschedule(phone: PhoneControls, matches: (id: string) => boolean): void {
  phone.update(({ scheduled }) => ({
    scheduled: scheduled.filter(({ notification }) => !matches(notification.id)),
  }));
}

function deliver(phone: PhoneControls, notification: LocalNotification): void {
  unschedule(phone, id => id === notification.id);
  if (!isAllowed(phone)) return;

  const text = `${notification.title}: ${notification.body}`;
  phone.log({ kind: 'notified', text, notification });
}

export function deliverDueNotifications(phone: PhoneControls): void {
  const due = phone.read().scheduled.filter(({ dueAt }) => dueAt <= Date.now());
  for (const entry of due.sort((a, b) => a.dueAt - b.dueAt)) deliver(phone, entry.notification);
}

export function simulateNotifications(phone: PhoneControls): Notifications {
  return {
    hasPermission: async () => isAllowed(phone),

    async requestPermission() {
      const { notificationPermission, allowsWhenAsked } = phone.read();
      if (notificationPermission === 'undetermined') {
        phone.update({ notificationPermission: allowsWhenAsked ? 'granted' : 'denied' });
      }
      return isAllowed(phone);
    },

    canScheduleExactAlarms: async () => phone.read().exactAlarms,

    async openAlarmSettings() {
      phone.log({ kind: 'opened', text: 'Settings' });
      if (phone.read().allowsWhenAsked) phone.update({ exactAlarms: true });
    },

    show: async notification => deliver(phone, notification),

    async reschedule(idPrefix, notifications) {
      const entries = notifications.map(({ inMilliseconds, ...notification }) => ({
        notification,
        dueAt: Date.now() + inMilliseconds,
      }));

      unschedule(phone, id => id.startsWith(idPrefix));
      phone.update(({ scheduled }) => ({ scheduled: [...scheduled, ...entries] }));
    },

    clearShown: async () =>
      phone.update(({ log }) => ({ log: log.filter(entry => entry.kind !== 'notified') })),
  };
}
