import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStoredStore, loadStoredStores, wipeAccountStores } from '../storedStore';

async function loadWallet(text, versioning) {
  await AsyncStorage.setItem('halto.wallet', text);
  const store = createStoredStore({
    name: 'wallet',
    initial: { tickets: [] },
    owner: 'account',
    ...versioning,
  });
  await loadStoredStores();
  return store;
}

const onDisk = async () => JSON.parse(await AsyncStorage.getItem('halto.wallet'));

test('carries data over from an older version', async () => {
  const older = JSON.stringify({ version: 1, state: { ticket: 'single' } });

  await loadWallet(older, { version: 2, migrate: stored => ({ tickets: [stored.ticket] }) });

  expect(await onDisk()).toEqual({ version: 2, state: { tickets: ['single'] } });
});

test('never writes over what a newer app stored', async () => {
  const newer = { version: 2, state: { passes: ['day'] } };
  const store = await loadWallet(JSON.stringify(newer), { version: 1 });

  await store.setState({ tickets: ['single'] });

  expect(store.getState()).toEqual({ tickets: ['single'] });
  expect(await onDisk()).toEqual(newer);
});

test('starts afresh from a file that was cut short', async () => {
  const store = await loadWallet('{"version":1,"sta', { version: 1 });

  expect(store.getState()).toEqual({ tickets: [] });
});

test('never writes over what it failed to read', async () => {
  const stored = { version: 1, state: { tickets: ['day'] } };
  jest.spyOn(AsyncStorage, 'getItem').mockRejectedValueOnce(new Error('The disk is busy.'));
  const store = await loadWallet(JSON.stringify(stored), { version: 1 });

  await store.setState({ tickets: ['single'] });

  expect(await onDisk()).toEqual(stored);
});

test('a slow write does not undo the one after it', async () => {
  const store = await loadWallet('{"version":1,"state":{}}', { version: 1 });
  jest.spyOn(AsyncStorage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve));
    await AsyncStorage.setItem(key, value);
  });

  await Promise.all([store.setState({ tickets: ['old'] }), store.setState({ tickets: ['new'] })]);

  expect((await onDisk()).state).toEqual({ tickets: ['new'] });
});

const saveDayTicket = name =>
  AsyncStorage.setItem(`halto.${name}`, '{"version":1,"state":{"tickets":["day"]}}');
const createLate = (name, owner = 'phone') =>
  createStoredStore({ name, version: 1, initial: { tickets: [] }, owner });

test('loads itself, and makes a change only once it has', async () => {
  await saveDayTicket('wallet');

  await createLate('wallet').setState(({ tickets }) => ({ tickets: [...tickets, 'single'] }));

  expect((await onDisk()).state).toEqual({ tickets: ['day', 'single'] });
});

test('one that is imported after the start has its data at once', async () => {
  await saveDayTicket('late');
  await loadStoredStores();

  expect(createLate('late').getState()).toEqual({ tickets: ['day'] });
});

test("a sign-out wipes an account's store that has not been imported", async () => {
  await saveDayTicket('carDrafts');
  await loadStoredStores();

  await wipeAccountStores();

  expect(await AsyncStorage.getItem('halto.carDrafts')).toBeNull();
  expect(createLate('carDrafts', 'account').getState()).toEqual({ tickets: [] });
});

test('never writes over what it failed to migrate', async () => {
  const older = { version: 1, state: { ticket: 'day' } };
  const store = await loadWallet(JSON.stringify(older), {
    version: 2,
    migrate: stored => stored.no.such,
  });

  await store.setState({ tickets: [] });

  expect(await onDisk()).toEqual(older);
});
