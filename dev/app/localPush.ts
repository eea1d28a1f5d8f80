import type { Notifications, Push } from '../../mobile/src/device';

/** Push with no vendor: a message is shown as a local notification, in place of the last one. */
export function createLocalPush(notifications: Notifications): Push {
  return {
    requestPermission: () => notifications.requestPermission(),
    // There is nobody to register with.
    register: () => Promise.resolve(),
    show: message => notifications.show({ ...message, id: 'push', sound: true, vibrate: true }),
  };
}
