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

/** Android fixes sound and vibration for a whole channel, so each pairing has its own. */
function channelFor({ sound, vibrate }: LocalNotification): Promise<string> {
  const signals = [sound && 'sound', vibrate && 'vibration'].filter(Boolean);

  return notifee.createChannel({
    id: ['alerts', ...signals].join('-'),
    name: signals.length > 0 ? `Alerts with ${signals.join(' and ')}` : 'Silent alerts',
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

    schedule(notification, inMilliseconds) {
      const dueAt = Date.now() + inMilliseconds;
      return inTurn(() => createTrigger(notification, dueAt));
    },

    clearShown: () => inTurn(() => notifee.cancelDisplayedNotifications()),

    cancel: idPrefix =>
      inTurn(async () => {
        const ids = (await notifee.getTriggerNotificationIds()).filter(id =>
          id.startsWith(idPrefix),
        );
        if (ids.length > 0) await notifee.cancelTriggerNotifications(ids);
      }),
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
  // The service has no work of its own, and runs until it is stopped.
  notifee.registerForegroundService(() => new Promise(() => undefined));

  return {
    async show(notice) {
      const channelId = await notifee.createChannel({
        id: 'trip',
        name: 'Trip under way',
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

    stop: () => notifee.stopForegroundService(),
  };
}
