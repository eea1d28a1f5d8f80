import { DEFAULT_PREFERENCES, deletionApi, preferencesApi } from '@halto/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, tap } from '../../../../../test/app';
import { signInAsRider } from '../../../../../test/app/signInAsRider';
import { journeys, places, rider, stops } from '../../../../../test/fixtures';
import { errands, favourites } from '../../../../../test/fixtures/favourites';
import { setPlanPlace, signOut, usePreferences } from '../../../store';
import { expireSession } from '../../../store/session';
import { startGuiding } from '../../companion/services/guide';
import { usePhoneFavourites } from '../../favourites/services/stores';
import { rememberPlace } from '../../plan/services/recentPlaces';

const { lectures, work, unnamed } = favourites;
const next = {
  ...rider,
  id: '00000000-0000-4000-8000-00000000beef',
  email: 'next@example.org',
  authSubject: 'mailto:next@example.org',
};
const clinic = { ...places.library, name: 'Private clinic' };

const stored = async () =>
  JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
const anywhere = text => screen.queryAllByText(text, { includeHiddenElements: true });
const labelsInAccount = api => api.controls.favourites.read().favourites.map(({ label }) => label);

/** Its rider has a favourite that did not fit, has searched, is guided, and is typing. */
async function phoneInUse() {
  const app = await renderApp({
    signedIn: true,
    phone: { notificationPermission: 'granted' },
    async prepare(api) {
      api.controls.favourites.write(errands(50));
      await usePhoneFavourites.setState({ favourites: [lectures] });
      await usePreferences.setState({ stepFree: true });
      rememberPlace(clinic);
      setPlanPlace('to', clinic);
    },
  });
  await screen.findAllByText(/1 more stays on this phone/);
  // The region sets the app's clock.
  await waitFor(async () => expect(await stored()).toContain('timeZone'));
  await act(() => startGuiding({ journey: journeys.taxiBus }));
  await app.device.notifications.show({
    id: 'push',
    title: 'Halto service',
    body: 'We have your umbrella.',
    sound: false,
    vibrate: false,
  });
  await app.open('EditFavourite', { favourite: { ...lectures, from: stops.campus, to: clinic } });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Half typed');

  await waitFor(() => expect(app.phone.state.scheduled).not.toEqual([]));
  return app;
}

async function deleteElsewhere({ api, phone }) {
  api.sessions.clear();
  api.controls.deletion.add(rider.id);
  await phone.bringToFront();
  await screen.findByText('You travel as a guest');
}

async function expire({ api, phone }) {
  api.sessions.clear();
  await phone.bringToFront();
  await screen.findByText('Welcome back');
}

async function changeUser(app) {
  await expire(app);
  app.api.controls.favourites.write([]);
  app.api.controls.preferences.change(DEFAULT_PREFERENCES);
  await signInAsRider(app.api, next);
  await screen.findByText(next.email);
}

test.each([
  ['a sign-out', () => act(signOut), false],
  ['a change of user', changeUser, false],
  ['a deletion on another phone', deleteElsewhere, true],
])('after %s the next user finds nothing of the last', async (_, part, guidesOn) => {
  const app = await phoneInUse();
  await part(app);
  await tap('Plan', 'tab');

  await screen.findByText('No favourites yet');
  expect(anywhere(/Private clinic|Lectures|Errand|Welcome back|Keep editing/)).toEqual([]);
  expect(await stored()).not.toMatch(new RegExp(`Private clinic|Errand|${rider.email}`));
  expect(usePreferences.getState()).toEqual(DEFAULT_PREFERENCES);
  expect(JSON.stringify(app.phone.state.log)).not.toContain('umbrella');
  expect(app.phone.state.scheduled.length > 0).toBe(guidesOn);
});

test('an expired sign-in loses nothing, and still learns of a later deletion', async () => {
  const app = await phoneInUse();
  await expire(app);
  for (const kept of ['Private clinic', 'Lectures', 'Errand 1', journeys.taxiBus.id])
    expect(await stored()).toContain(kept);

  await deleteElsewhere(app);
  await waitFor(async () => expect(await stored()).not.toMatch(new RegExp(`${rider.id}|Lectures`)));
});

test('favourites that did not fit wait for their own account, and go with its deletion', async () => {
  const app = await phoneInUse();
  const { api } = app;
  await act(signOut);
  api.controls.favourites.write([]);
  await act(async () => void usePhoneFavourites.setState({ favourites: [work] }));
  await signInAsRider(api, next);
  await waitFor(() => expect(usePhoneFavourites.getState().favourites).toEqual([]));
  expect(labelsInAccount(api)).toEqual(['Work']);

  await act(signOut);
  await app.restart();
  api.controls.favourites.write(errands(50));
  await signInAsRider(api);
  await waitFor(() => expect(usePhoneFavourites.getState().favourites).toEqual([lectures]));

  await act(signOut);
  await deleteElsewhere(app);
  await waitFor(async () => expect(await stored()).not.toContain('Lectures'));
});

test('the only label of a duplicate reaches the account, even a full one', async () => {
  const onPhone = [{ ...unnamed, id: work.id, label: 'Gran' }];
  const { api } = await renderApp({
    prepare: () => usePhoneFavourites.setState({ favourites: onPhone }),
  });
  api.controls.favourites.write([unnamed, ...errands(49)]);
  await signInAsRider(api);

  await waitFor(() => expect(labelsInAccount(api)[0]).toBe('Gran'));
});

test('a preference that was unsent at the sign-out still reaches its account', async () => {
  const { api, phone } = await renderApp({ signedIn: true, phone: { online: false } });
  await act(async () => void usePreferences.setState({ stepFree: true }));
  await act(signOut);
  await phone.setOnline(true);

  await waitFor(() =>
    expect(api.requests(preferencesApi.change)).toEqual([{ body: { stepFree: true } }]),
  );
});

test('what one account began is not done in the name of the next', async () => {
  const app = await renderApp({ signedIn: true });
  await app.open('DeleteAccount');
  await screen.findByRole('button', { name: 'Delete my account', disabled: false });
  await act(() => expireSession(app.phone.state.token));
  await tap('Delete my account');
  await tap('Yes, delete it');
  await screen.findByText('Welcome back');
  await signInAsRider(app.api, next);

  await screen.findByText(next.email);
  expect(app.api.requests(deletionApi.deleteAccount)).toEqual([]);
});
