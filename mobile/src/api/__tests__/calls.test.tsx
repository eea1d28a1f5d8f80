import { accountApi, placesApi, regionApi, ticketsApi } from '@halto/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Refusal } from '../../../../test/api/standIn';
import { renderApp, tap } from '../../../../test/app';
import { at, rider } from '../../../../test/fixtures';
import { Button, Text } from '../../components/ui';
import { features, screens } from '../../navigation/features';
import {
  createStoredStore,
  currentSession,
  signOut,
  now,
  signOutWarnings,
  startSession,
} from '../../store';
import { formatDayTime, formatInRegion } from '../../utils';
import { call, toApiError, useAction } from '..';
import { createMirror } from '../mirror';

const otherRider = { ...rider, id: '5b0c3f0e-6f0b-4c55-9d53-0d1f6c1a7e02' };

const useNotes = createStoredStore({
  name: 'notes',
  version: 1,
  initial: { note: 'Nothing saved' },
  owner: 'account',
  signOutWarning: ({ note }) => (note === 'Kept' ? 'You have a note.' : null),
});

const failures: string[] = [];
beforeEach(() => void failures.splice(0));

function RenameScreen() {
  const rename = useAction(() => call(accountApi.update, { body: { displayName: 'Renamed' } }), {
    signedIn: true,
    onSuccess: user => useNotes.setState({ note: user.displayName }),
    onError: ({ kind }) => failures.push(kind),
  });

  return (
    <>
      <Button label="Rename" onPress={rename.run} />
      <Text>{useNotes().note}</Text>
      <Text>{rename.error?.message}</Text>
    </>
  );
}

function SignInScreen({ navigation }) {
  return <Button label="Not now" onPress={navigation.goBack} />;
}

// These rules hold for every feature, so they are tried on screens that belong to none.
features.splice(0);
screens.set('Rename', { component: RenameScreen });
screens.set('SignIn', { component: SignInScreen });

async function openRename(signedIn = true) {
  const app = await renderApp({
    signedIn,
    prepare: () => signedIn && useNotes.setState({ note: 'Kept' }),
  });
  await app.open('Rename');
  return app;
}

async function signInAs(api, user) {
  await screen.findByText('Not now');
  api.sessions.set('new-token', { ...user });
  await act(() => startSession({ token: 'new-token', user }));
}

test('a double tap sends one request', async () => {
  const { api } = await openRename();

  fireEvent.press(screen.getByText('Rename'));
  fireEvent.press(screen.getByText('Rename'));

  await screen.findByText('Renamed');
  expect(api.requests(accountApi.update)).toHaveLength(1);
});

test('a change made offline fails at once and is not sent later', async () => {
  const { api, phone } = await openRename();
  await phone.setOnline(false);
  await tap('Rename');
  await screen.findByText(/^No connection/);

  const readsBefore = api.requests(regionApi.read).length;
  await phone.setOnline(true);

  await waitFor(() => expect(api.requests(regionApi.read).length).toBeGreaterThan(readsBefore));
  expect(api.requests(accountApi.update)).toEqual([]);
});

test("a refusal shows the server's reason", async () => {
  const { api } = await openRename();
  api.on(accountApi.update, () => Promise.reject(new Refusal(409, 'taken', 'That name is taken.')));

  await tap('Rename');

  expect(await screen.findByText('That name is taken.')).toBeOnTheScreen();
});

test('a guest signs in, and the action goes on', async () => {
  const { api } = await openRename(false);

  await tap('Rename');
  await signInAs(api, rider);

  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
});

test('a 401 leads to sign-in and back, and the call is made again', async () => {
  const { api, phone } = await openRename();
  api.sessions.clear();

  await tap('Rename');
  await signInAs(api, rider);

  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
  expect(phone.state.token).toBe('new-token');
});

test("an account's data outlasts a 401 and an offline restart", async () => {
  const { api, phone, open, restart } = await openRename();
  api.sessions.clear();
  await tap('Rename');
  await tap('Not now');
  await screen.findByText('Sign in to continue.');

  await phone.setOnline(false);
  await restart();
  await open('Rename');

  expect(screen.getByText('Kept')).toBeOnTheScreen();
  expect(phone.state.token).toBeNull();
});

test("another account inherits neither the last one's data nor its call", async () => {
  const { api, open } = await openRename();
  api.sessions.clear();

  await tap('Rename');
  await signInAs(api, otherRider);

  await waitFor(() => expect(failures).toEqual(['signedOut']));
  await open('Rename');
  expect(screen.getByText('Nothing saved')).toBeOnTheScreen();
  expect(api.requests(accountApi.update)).toEqual([]);
});

test('sign-out wipes the data, and drops an answer that was still on its way', async () => {
  const { api, phone, open } = await openRename();
  let release;
  api.on(accountApi.update, () => new Promise(resolve => (release = () => resolve(rider))));
  await tap('Rename');
  await waitFor(() => expect(release).toBeDefined());
  expect(signOutWarnings()).toContain('You have a note.');

  await act(signOut);
  release();

  await waitFor(() => expect(failures).toEqual(['signedOut']));
  await open('Rename');
  expect(screen.getByText('Nothing saved')).toBeOnTheScreen();
  expect(phone.state.token).toBeNull();
});

test('a token that outlived a reinstall signs its owner in', async () => {
  await renderApp({ phone: { token: 'kept' }, prepare: api => api.sessions.set('kept', rider) });

  await waitFor(() => expect(currentSession().userId).toBe(rider.id));
});

test("keeps the server's time, also over an offline restart", async () => {
  const { api, phone, restart } = await renderApp();
  await waitFor(() => expect(formatDayTime(now())).toBe('Today 08:00'));

  api.setNow(at('17:30', '2031-03-02'));
  await phone.bringToFront();
  await waitFor(() => expect(now().getUTCFullYear()).toBe(2031));
  await phone.setOnline(false);
  await restart();

  expect(formatInRegion(now(), 'moment')).toBe('Sun 2 Mar 2031, 17:30');
});

test('an unreachable server shows "No connection" with a retry', async () => {
  const { api } = await renderApp({ prepare: api => (api.reachable = false) });
  await screen.findByText('No connection');

  api.reachable = true;
  await tap('Retry');

  expect(await screen.findByText('Marktplatz')).toBeOnTheScreen();
});

test('a call that hangs spins after 1 s, gives up at 15 s and recovers by itself', async () => {
  const { api, phone } = await renderApp({ phone: { permission: 'undetermined' } });
  api.on(placesApi.nearbyStops, () => new Promise(() => {}));
  const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  await phone.setPermission('whileUsing');
  await wait(900);
  expect(screen.queryByLabelText('Loading')).toBeNull();
  await wait(14_000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await wait(200);
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  let answer;
  api.on(placesApi.nearbyStops, () => new Promise(resolve => (answer = resolve)));
  await wait(5100);
  jest.useRealTimers();
  await waitFor(() => expect(answer).toBeDefined());
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  answer({ stops: [] });
  expect(await screen.findByText('No stop within 1 km')).toBeOnTheScreen();
});

test('calls go through while the phone wrongly says that it is offline', async () => {
  await renderApp({ phone: { online: false }, prepare: api => (api.reachable = true) });

  await screen.findByText('Marktplatz');
  expect(screen.queryByText('No connection')).toBeNull();
});

test('Retry can be tapped while an automatic retry hangs, and asks afresh', async () => {
  const { api } = await renderApp({ prepare: api => (api.reachable = false) });
  await screen.findByText('No connection');
  api.on(placesApi.nearbyStops, () => new Promise(() => {}));
  api.reachable = true;
  await waitFor(() => expect(api.requests(placesApi.nearbyStops)).toHaveLength(1));

  api.on(placesApi.nearbyStops, () => ({ stops: [] }));
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  await tap('Retry');

  expect(await screen.findByText('No stop within 1 km')).toBeOnTheScreen();
});

test.each([
  [502, '<h1>Bad Gateway</h1>', /^No connection/],
  [504, '', /^No connection/],
  [502, { code: 'operator_down', message: 'Lindauto does not answer.' }, /^Lindauto/],
])('a %i with the body %j reads %s', (status, data, message) => {
  const error = new AxiosError('', '', undefined, undefined, { status, data });

  expect(toApiError(error).message).toMatch(message);
});

test('a mirror carries its tickets over to a version with a new field', async () => {
  const state = { answer: { tickets: [{ id: 'day' }], older: null } };
  await AsyncStorage.setItem('halto.passes', JSON.stringify({ version: 1, state }));

  const mirror = createMirror({
    name: 'passes',
    version: 2,
    migrate: old => ({ ...old, tickets: old.tickets.map(ticket => ({ bikes: 0, ...ticket })) }),
    endpoint: ticketsApi.list,
    request: { query: {} },
    signOutWarning: () => null,
  });
  await mirror.update(answer => answer);

  expect(JSON.parse(await AsyncStorage.getItem('halto.passes'))).toEqual({
    version: 2,
    state: { answer: { tickets: [{ id: 'day', bikes: 0 }], older: null } },
  });
});
