import { accountApi } from '@halto/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../../../test/api/standIn';
import { renderApp, tap } from '../../../../../test/app';
import { signInAsRider } from '../../../../../test/app/signInAsRider';
import { region, rider } from '../../../../../test/fixtures';

async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function openAccount(signedIn: boolean) {
  const app = await renderApp({ signedIn });
  await tap('Account', 'tab');
  return { ...app, mailedCode: () => app.api.controls.account.mailedCodes.get(rider.email) };
}

test('a guest mends the address, asks again and pastes the code', async () => {
  const { api, phone, mailedCode } = await openAccount(false);
  await tap('Sign in');

  await type('E-mail address', 'rider@example');
  await tap('Send code');
  expect(screen.getByText(/^Enter an e-mail address/)).toBeOnTheScreen();

  await type('E-mail address', 'ridr@example.org');
  await tap('Send code');
  await tap('Change address');
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ridr@example.org');
  await type('E-mail address', ' Rider@Example.org ');
  await tap('Send code');

  const relent = api.refuse(
    accountApi.signIn,
    new Refusal(400, 'wrong_code', 'This code is wrong or has expired.'),
  );
  await type('Code', '000000');
  await screen.findByText('This code is wrong or has expired.');
  relent();
  await tap('Send a new code');
  await screen.findByText(/^We sent a new code/);
  await type('Code', mailedCode().replace(/.../, ' $& '));

  await screen.findByText(rider.displayName);
  expect(api.requests(accountApi.signIn).at(-1).body).toEqual({
    email: rider.email,
    code: mailedCode(),
  });
  expect(api.sessions.get(phone.state.token)).toEqual(rider);
});

test('a new name is saved, even if the rider must sign in again on the way', async () => {
  const { api, mailedCode } = await openAccount(true);
  await tap(/Edit name/);
  await type('Name', 'x'.repeat(81));
  expect(screen.getByText('Use at most 80 characters.')).toBeOnTheScreen();
  await screen.findByText('Not linked');

  api.sessions.clear();
  await type('Name', ' New Name ');
  await tap('Save');
  await screen.findByText('Welcome back');
  await tap('Send code');
  await screen.findByLabelText('Code');
  await type('Code', mailedCode());

  expect(await screen.findByText('New Name')).toBeOnTheScreen();
});

test('signing out ends the sign-in at the server too', async () => {
  const { api, phone } = await openAccount(true);

  await tap('Sign out');
  await tap('Yes, sign out');

  await screen.findByText('You travel as a guest');
  await waitFor(() => expect(phone.state.token).toBeNull());
  expect(api.sessions.size).toBe(0);
});

test('signing out with no connection revokes that token, and no other, later', async () => {
  const { api, phone, restart } = await openAccount(true);
  const { token } = phone.state;
  await phone.setOnline(false);

  await tap('Sign out');
  await tap('Yes, sign out');
  await restart();
  await tap('Account', 'tab');

  expect(screen.getByText('You travel as a guest')).toBeOnTheScreen();
  const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(token);

  await signInAsRider(api);
  await phone.setOnline(true);
  await waitFor(() => expect([...api.sessions.keys()]).toEqual([phone.state.token]));
  expect(phone.state.token).not.toBe(token);
});

test("Account opens each of the publisher's pages, and sign-in the two that apply", async () => {
  const { device } = await openAccount(false);
  for (const page of [
    'Imprint',
    'Privacy policy',
    'Terms and conditions',
    'Accessibility statement',
  ])
    await tap(page);
  expect(device.openUrl.mock.calls.flat()).toEqual(Object.values(region.links));

  await tap('Sign in');
  await tap('Terms and conditions', 'link');
  expect(device.openUrl).toHaveBeenLastCalledWith(region.links.terms);
  expect(screen.getAllByRole('link')).toHaveLength(2);

  device.openUrl.mockRejectedValue(new Error('No browser'));
  await tap('Privacy policy', 'link');
  expect(await screen.findByText('This page could not be opened.')).toBeOnTheScreen();
});

test('a region from before there were links shows none', async () => {
  await renderApp({ prepare: api => delete api.controls.region.links });
  await tap('Account', 'tab');
  await screen.findByText('Help');
  expect(screen.queryByText('Legal')).toBeNull();

  await tap('Sign in');
  await screen.findByText('Send code');
  expect(screen.queryByRole('link')).toBeNull();
});
