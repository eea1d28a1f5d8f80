import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// The library's own JavaScript runs, on top of this native module.
const gps = {
  setConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCGeolocation = gps;
const { createLocationService } = jest.requireActual('../location');

const settle = () => jest.advanceTimersByTimeAsync(0);
const service = { show: jest.fn(), stop: jest.fn() };
let permission, permissionChanged, location;

async function setPermission(next) {
  permission = next;
  permissionChanged(next);
  await settle();
}

async function setAppState(state) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
  await settle();
}

async function watch(notice?) {
  const listener = jest.fn();
  const stop = location.watch(listener, notice && { background: { notice } });
  await settle();
  return { listener, stop: () => (stop(), settle()) };
}

function sendFix({ speed = 8, ageMs = 0 } = {}) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 49.55, longitude: 10.2, accuracy: 12, speed },
    timestamp: Date.now() - ageMs,
  });
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  Platform.OS = 'ios';
  AppState.currentState = 'active';
  permission = 'whileUsing';
  location = createLocationService(
    {
      permission: async () => permission,
      onPermissionChange: listener => (permissionChanged = listener),
    },
    service,
  );
});

afterEach(async () => {
  await setPermission('denied');
  jest.useRealTimers();
});

test('watchers share one watch, which ends with the last of them', async () => {
  const first = await watch();
  const second = await watch();
  await first.stop();
  sendFix();

  expect(gps.startObserving).toHaveBeenCalledTimes(1);
  expect(gps.startObserving.mock.calls[0][0]).toMatchObject({ distanceFilter: 0 });
  expect(first.listener).not.toHaveBeenCalled();
  expect(second.listener.mock.calls).toEqual([
    [{ lat: 49.55, lon: 10.2, accuracyMetres: 12, metresPerSecond: 8, timestamp: Date.now() }],
  ]);

  await second.stop();
  expect(gps.stopObserving).toHaveBeenCalledTimes(1);
});

test('asking for the position leaves a running watch alone', async () => {
  const { listener } = await watch();
  const position = location.current();
  await settle();
  sendFix({ speed: -1 });

  expect(await position).toMatchObject({ lat: 49.55, metresPerSecond: null });
  await settle();
  sendFix();
  expect(listener).toHaveBeenCalledTimes(2);
  expect(gps.getCurrentPosition).not.toHaveBeenCalled();
});

test('a running watch that has gone quiet gives its last fix, while that is fresh', async () => {
  await watch();
  sendFix({ ageMs: 20_000 });

  for (const expected of [expect.objectContaining({ lat: 49.55 }), null]) {
    const position = location.current();
    await jest.advanceTimersByTimeAsync(8000);
    expect(await position).toEqual(expected);
  }
});

test('an old fix is no position, and the search gives up', async () => {
  const position = location.current();
  await settle();
  sendFix({ ageMs: 3_600_000 });
  await jest.advanceTimersByTimeAsync(8000);

  expect(await position).toBeNull();
  expect(gps.stopObserving).toHaveBeenCalled();
});

test('a watch waits for the permission and never prompts', async () => {
  await setPermission('undetermined');
  await watch('Checked in');
  expect(await location.current()).toBeNull();
  expect(gps.startObserving).not.toHaveBeenCalled();
  expect(gps.requestAuthorization).not.toHaveBeenCalled();

  await setPermission('whileUsing');
  expect(gps.startObserving).toHaveBeenCalled();
  expect(gps.setConfiguration.mock.calls[0][0]).toMatchObject({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
  });
});

test('on iOS a trip switches background updates on, and alone keeps the watch alive there', async () => {
  await watch();
  const trip = await watch('Checked in');
  await setAppState('background');

  expect(gps.requestAuthorization).toHaveBeenCalled();
  expect(gps.stopObserving).not.toHaveBeenCalled();
  expect(service.show).not.toHaveBeenCalled();

  await trip.stop();
  expect(gps.stopObserving).toHaveBeenCalled();
});

test('a watch that failed starts again when the app comes to the front', async () => {
  await watch('Checked in');
  DeviceEventEmitter.emit('geolocationError', { code: 2 });
  await setAppState('active');

  expect(gps.startObserving).toHaveBeenCalledTimes(2);
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  test('check-in and companion share the foreground service', async () => {
    const trip = await watch('Checked in');
    const companion = await watch('Companion on');
    await trip.stop();

    expect(service.show.mock.calls).toEqual([['Checked in'], ['Companion on']]);
    expect(service.stop).not.toHaveBeenCalled();

    await setAppState('background');
    await companion.stop();
    expect(service.stop).toHaveBeenCalledTimes(1);
  });

  test('the service starts only with the permission and the app on screen', async () => {
    await setPermission('denied');
    await watch('Companion on');
    await setAppState('background');
    await setPermission('whileUsing');
    expect(service.show).not.toHaveBeenCalled();

    await setAppState('active');
    expect(service.show).toHaveBeenCalledTimes(1);
  });
});
