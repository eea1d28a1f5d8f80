import { NativeModules } from 'react-native';

const entries = new Map();
const keychain = {
  setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) =>
    entries.set(service, { username, password }),
  ),
  getGenericPasswordForOptions: jest.fn(async ({ service }) => entries.get(service) ?? false),
  resetGenericPasswordForOptions: async ({ service }) => entries.delete(service),
};
NativeModules.RNKeychainManager = keychain;
const { keystore } = jest.requireActual('../keystore');

test('keeps the token where a locked phone can read it, until it is cleared', async () => {
  await keystore.write('a-token');

  expect(await keystore.read()).toBe('a-token');
  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0].accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );

  await keystore.clear();
  expect(await keystore.read()).toBeNull();
});

test('a token that cannot be unsealed is no token', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce({ code: 'E_INTERNAL_ERROR' });

  expect(await keystore.read()).toBeNull();
});

test('a refused write is an error', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(keystore.write('a-token')).rejects.toThrow('could not keep your sign-in');
});
