import NetInfo from '@react-native-community/netinfo';
import { nativeDevice } from '..';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@notifee/react-native', () => ({
  onBackgroundEvent: jest.fn(),
  registerForegroundService: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-tts', () => ({}));
jest.mock('react-native-webview', () => ({}));

test('has a map only with a key, and never a Billing or Push of its own', () => {
  expect(nativeDevice(false).Map).toBeNull();
  expect(nativeDevice(true)).toMatchObject({
    Map: expect.any(Function),
    billing: null,
    push: null,
  });
});

test('asks no outside address whether the phone is online', () => {
  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test('counts an unknown connection as online', () => {
  const listener = jest.fn();
  nativeDevice(false).watchConnection(listener);
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  [null, false, true].forEach(isConnected => report({ isConnected }));

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
