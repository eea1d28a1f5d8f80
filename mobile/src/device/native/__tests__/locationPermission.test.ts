import { waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { check, PERMISSIONS, request, requestMultiple } from 'react-native-permissions';
import { createLocationPermission } from '../locationPermission';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { LOCATION_ALWAYS: ALWAYS, LOCATION_WHEN_IN_USE: IN_USE } = PERMISSIONS.IOS;
const {
  ACCESS_BACKGROUND_LOCATION: BACKGROUND,
  ACCESS_COARSE_LOCATION: COARSE,
  ACCESS_FINE_LOCATION: FINE,
} = PERMISSIONS.ANDROID;

function phone(system, statuses, answers = {}) {
  const asked = [];
  const ask = name => {
    asked.push(name);
    return (statuses[name] ??= answers[name]) ?? 'denied';
  };

  Platform.OS = system;
  jest.mocked(check).mockImplementation(async name => statuses[name] ?? 'denied');
  jest.mocked(request).mockImplementation(async name => ask(name));
  jest
    .mocked(requestMultiple)
    .mockImplementation(async names => Object.fromEntries(names.map(name => [name, ask(name)])));

  return { ...createLocationPermission(), asked };
}

test.each([
  ['ios', 'undetermined', {}],
  ['ios', 'denied', { [IN_USE]: 'blocked', [ALWAYS]: 'blocked' }],
  ['ios', 'whileUsing', { [IN_USE]: 'granted', [ALWAYS]: 'blocked' }],
  ['ios', 'always', { [IN_USE]: 'granted', [ALWAYS]: 'granted' }],
  ['android', 'undetermined', { [BACKGROUND]: 'unavailable' }],
  ['android', 'whileUsing', { [COARSE]: 'granted' }],
  ['android', 'always', { [COARSE]: 'granted', [BACKGROUND]: 'granted' }],
  ['android', 'always', { [COARSE]: 'granted', [BACKGROUND]: 'unavailable' }],
])('%s reads as %s with %j', async (system, expected, statuses) => {
  expect(await phone(system, statuses).permission()).toBe(expected);
});

test.each([
  ['ios', [IN_USE, ALWAYS]],
  ['android', [FINE, COARSE, BACKGROUND]],
])('%s asks for "while using" before "always"', async (system, order) => {
  const { requestPermission, asked } = phone(
    system,
    {},
    Object.fromEntries(order.map(name => [name, 'granted'])),
  );

  expect(await requestPermission('always')).toBe('always');
  expect(asked).toEqual(order);
});

test('Android asks no further after a refusal, and remembers it across a restart', async () => {
  const { requestPermission, asked } = phone('android', {});

  expect(await requestPermission('always')).toBe('denied');
  expect(asked).not.toContain(BACKGROUND);
  expect(await phone('android', {}).permission()).toBe('denied');
});

test("reports a change made in the system's settings", async () => {
  const statuses = { [IN_USE]: 'blocked' };
  const { permission, onPermissionChange } = phone('ios', statuses);
  const listener = jest.fn();
  await permission();
  onPermissionChange(listener);

  statuses[IN_USE] = 'granted';
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');

  await waitFor(() => expect(listener.mock.calls).toEqual([['whileUsing']]));
});
