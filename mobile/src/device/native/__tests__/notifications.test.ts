import { AppRegistry, NativeModules, Platform } from 'react-native';
import { speakOneOf } from '../../../language';

// notifee's own JavaScript validates every call before it reaches this native module.
const triggers = new Map();
const settings = { authorizationStatus: 1, android: { alarm: 1 } };
const native = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => undefined),
  displayNotification: jest.fn(async () => undefined),
  cancelDisplayedNotifications: jest.fn(async () => undefined),
  stopForegroundService: jest.fn(async () => undefined),
  getNotificationSettings: async () => settings,
  requestPermission: async () => settings,
  getTriggerNotificationIds: async () => [...triggers.keys()],
  createTriggerNotification: async ({ id }, trigger) => triggers.set(id, trigger),
  cancelAllNotificationsWithIds: jest.fn(async ids => ids.forEach(id => triggers.delete(id))),
};
Platform.OS = 'android';
NativeModules.NotifeeApiModule = native;
const headlessTasks = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, task) => headlessTasks.set(name, task));
const { createForegroundService, createNotifications } = jest.requireActual('../notifications');

const notifications = createNotifications();
const cue = { id: 'cue:1', title: 'Get off soon', body: 'Marktplatz', sound: true, vibrate: true };
const later = id => ({ ...cue, id, inMilliseconds: 60_000 });

beforeEach(() => {
  speakOneOf(['en']);
  jest.clearAllMocks();
  triggers.clear();
});

test('each pairing of sound and vibration has its own channel', async () => {
  await notifications.show({ ...cue, vibrate: false });
  await notifications.show({ ...cue, sound: false });

  const [[ringing], [buzzing]] = native.createChannel.mock.calls;
  expect([ringing.sound, ringing.vibration]).toEqual(['default', false]);
  expect([buzzing.sound, buzzing.vibration]).toEqual([undefined, true]);
  expect(ringing.id).not.toBe(buzzing.id);
  expect(native.displayNotification.mock.lastCall[0].android.channelId).toBe(buzzing.id);
});

test("a channel keeps its id, and so the rider's settings, in another language", async () => {
  await notifications.show(cue);
  speakOneOf(['de']);
  await notifications.show(cue);

  expect(native.createChannel.mock.calls.flat()).toMatchObject([
    { id: 'alerts-sound-vibration', name: 'Alerts with sound and vibration' },
    { id: 'alerts-sound-vibration', name: 'Hinweise mit Ton und Vibration' },
  ]);
});

test('text stays text', async () => {
  await notifications.show({ ...cue, body: '<b>Park & Ride' });

  expect(native.displayNotification.mock.lastCall[0].body).toBe('&lt;b>Park &amp; Ride');
});

test('showing a notification replaces its scheduled twin', async () => {
  await notifications.reschedule('cue:', [{ ...cue, inMilliseconds: 0 }]);
  expect(triggers.size).toBe(1);

  await notifications.show(cue);
  expect(triggers.size).toBe(0);
});

test('replaces by prefix, in the order of the calls, and never cancels an id that stays', async () => {
  await Promise.all([
    notifications.reschedule('cue:', [later('cue:1'), later('cue:2')]),
    notifications.reschedule('car:', [later('car:1')]),
    notifications.reschedule('cue:', [later('cue:2'), later('cue:3')]),
  ]);

  expect([...triggers.keys()]).toEqual(['cue:2', 'car:1', 'cue:3']);
  expect(native.cancelAllNotificationsWithIds.mock.calls.map(([ids]) => ids)).toEqual([['cue:1']]);
});

test('what was shown can be cleared', async () => {
  await notifications.clearShown();
  expect(native.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
});

test.each([
  [1, { type: 3 }],
  [0, { type: 1 }],
])('with the alarm permission at %d, the alarm is %j', async (alarm, alarmManager) => {
  settings.android.alarm = alarm;
  const before = Date.now();
  await notifications.reschedule('cue:', [later(cue.id)]);

  expect(await notifications.canScheduleExactAlarms()).toBe(alarm === 1);
  expect(triggers.get(cue.id).alarmManager).toEqual(alarmManager);
  expect(triggers.get(cue.id).timestamp).toBeGreaterThanOrEqual(before + 60_000);
});

test.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])('authorisation status %d is a permission: %s', async (status, allowed) => {
  settings.authorizationStatus = status;

  expect(await notifications.hasPermission()).toBe(allowed);
  expect(await notifications.requestPermission()).toBe(allowed);
});

test('the foreground service is of the location type', async () => {
  const service = createForegroundService();
  await service.show('Checked in');
  await service.stop();

  expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'Checked in',
    android: { asForegroundService: true, foregroundServiceTypes: [8] },
  });
  expect(native.stopForegroundService).toHaveBeenCalled();
});

test("the service's task ends with each trip, also when Android starts it late", async () => {
  const service = createForegroundService();
  const startTask = () => headlessTasks.get('app.notifee.foreground-service-headless-task')()({});

  for (const notice of ['First trip', 'Second trip']) {
    const ended = jest.fn();
    await service.show(notice);
    const task = startTask().then(ended);
    await service.show('Another notice');
    expect(ended).not.toHaveBeenCalled();

    await service.stop();
    await task;
  }
  await expect(startTask()).resolves.toBeUndefined();
});
