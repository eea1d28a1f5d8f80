import { t } from '@halto/contract';
import notifee, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { themes } from '../../theme/tokens';
import { createQueue } from '../../utils/queue';
import type { LocalNotification, Notifications } from '../signals';

/** Keeps Android from stopping the app's location updates. */
export interface ForegroundService {
  /** Starts the service, or changes its notice. Needs the location permission. */
  show(notice: string): Promise<void>;
  stop(): Promise<void>;
}

// notifee refuses a trigger that is not in the future by the time it looks.
const SHORTEST_DELAY_MS = 1000;

const androidLook = {
  smallIcon: 'ic_notification',
  color: themes.light.colors.primary,
  pressAction: { id: 'default' },
};

function channelName(sound: boolean, vibrate: boolean): string {
  if (sound) return t(vibrate ? 'phone.channels.soundAndVibration' : 'phone.channels.sound');
  return t(vibrate ? 'phone.channels.vibration' : 'phone.channels.silent');
}

/** Android fixes sound and vibration for a whole channel, so each pairing has its own. */
function channelFor({ sound, vibrate }: LocalNotification): Promise<string> {
  const signals = [sound && 'sound', vibrate && 'vibration'].filter(Boolean);

  return notifee.createChannel({
    id: ['alerts', ...signals].join('-'),
    name: channelName(sound, vibrate),
    importance: AndroidImportance.HIGH,
    vibration: vibrate,
    ...(sound && { sound: 'default' }),
  });
}

async function toNotifee(notification: LocalNotification): Promise<Notification> {
  const { id, title, body, sound } = notification;

  return {
    id,
    title: plainText(title),
    body: plainText(body),
    android: { ...androidLook, channelId: await channelFor(notification) },
    ios: sound ? { sound: 'default' } : {},
  };
}

/** On Android, notifee reads titles and bodies as HTML. */
function plainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function isAllowed({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export function createNotifications(): Notifications {
  // A cancel must not overtake the schedule before it, nor remove the one after it.
  const inTurn = createQueue();

  // A tap only opens the app, but notifee wants a handler for it.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    hasPermission: async () => isAllowed(await notifee.getNotificationSettings()),
    requestPermission: async () => isAllowed(await notifee.requestPermission()),
    canScheduleExactAlarms,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    show: notification =>
      inTurn(async () => {
        await notifee.cancelTriggerNotification(notification.id);
        await notifee.displayNotification(await toNotifee(notification));
      }),

    reschedule(idPrefix, notifications) {
      const askedAt = Date.now();
      // notifee answers a cancel before it has deleted the record, which may by then be that of a
      // new alarm with the same id. An id that stays is therefore only overwritten.
      const isDropped = (id: string): boolean =>
        id.startsWith(idPrefix) && !notifications.some(kept => kept.id === id);

      return inTurn(async () => {
        const dropped = (await notifee.getTriggerNotificationIds()).filter(isDropped);
        if (dropped.length > 0) await notifee.cancelTriggerNotifications(dropped);

        await Promise.all(
          notifications.map(one => createTrigger(one, askedAt + one.inMilliseconds)),
        );
      });
    },

    clearShown: () => inTurn(() => notifee.cancelDisplayedNotifications()),
  };
}

async function createTrigger(notification: LocalNotification, dueAt: number): Promise<void> {
  const content = await toNotifee(notification);
  // notifee drops an exact alarm that is not allowed, and with no alarm a dozing phone stays silent.
  const type = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  await notifee.createTriggerNotification(content, {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(dueAt, Date.now() + SHORTEST_DELAY_MS),
    alarmManager: { type },
  });
}

export function createForegroundService(): ForegroundService {
  let task = Promise.resolve();
  let endTask: (() => void) | undefined;

  // The task has no work of its own. Until it ends, the app's timers run on in the background.
  notifee.registerForegroundService(() => task);

  return {
    async show(notice) {
      if (!endTask) task = new Promise(resolve => (endTask = resolve));

      const channelId = await notifee.createChannel({
        id: 'trip',
        name: t('phone.channels.trip'),
        importance: AndroidImportance.LOW,
        vibration: false,
      });

      await notifee.displayNotification({
        id: 'trip-under-way',
        title: plainText(notice),
        android: {
          ...androidLook,
          channelId,
          ongoing: true,
          autoCancel: false,
          asForegroundService: true,
          foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
        },
      });
    },

    stop() {
      endTask?.();
      endTask = undefined;
      return notifee.stopForegroundService();
    },
  };
}
