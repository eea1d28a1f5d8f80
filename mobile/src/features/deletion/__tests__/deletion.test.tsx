import { deletionApi } from '@halto/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../../../test/api/standIn';
import { renderApp, tap } from '../../../../../test/app';
import { renderSharing } from '../../../../../test/app/renderSharing';
import { at, rider } from '../../../../../test/fixtures';
import { muchOpen, nothingOpen } from '../../../../../test/fixtures/deletion';
import { between, carBooking } from '../../../../../test/fixtures/sharing';
import { consequencesOf } from '../utils/consequences';

const stored = async () =>
  JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));

async function openDeletion() {
  await tap('Account', 'tab');
  await tap('Delete account');
}

async function confirmDeletion() {
  await tap('Delete my account');
  await tap('Yes, delete it');
}

test('the rider is told and asked first; then the phone forgets account and reminders', async () => {
  const { api, phone, reminders } = await renderSharing({ has: { bookings: [carBooking()] } });
  api.on(deletionApi.preview, () => muchOpen);
  await waitFor(() => expect(reminders()).toHaveLength(2));
  await openDeletion();
  await screen.findByText(/You will be charged €6.80 now/);

  await tap('Delete my account');
  await tap('Keep my account');
  expect(api.requests(deletionApi.deleteAccount)).toEqual([]);

  await confirmDeletion();
  await screen.findByText('You travel as a guest');
  expect(phone.state.token).toBeNull();
  expect(reminders()).toEqual([]);
  expect(await stored()).not.toMatch(new RegExp(`${rider.id}|${rider.email}|Theaterplatz`));
});

test('a rider who is out in a car is not told that nothing is open', async () => {
  const { api } = await renderApp({ signedIn: true });
  const carBookings = [carBooking({ status: 'started' })];
  api.on(deletionApi.preview, () => ({ ...nothingOpen, carBookings }));
  await openDeletion();

  await screen.findByText('You cannot delete your account yet');
  expect(screen.queryByText('Nothing is open')).toBeNull();
});

test('a failure is shown, and the account stays on the phone', async () => {
  const { api } = await renderApp({ signedIn: true });
  api.on(deletionApi.deleteAccount, () => {
    throw new Refusal(503, 'provider_down', 'The payment service does not answer.');
  });

  await openDeletion();
  await confirmDeletion();
  await screen.findByText('The payment service does not answer.');
  expect(await stored()).toContain(rider.email);
});

test('when the answer is lost, the phone finds out and forgets the account', async () => {
  const { api } = await renderApp({ signedIn: true });
  api.on(deletionApi.deleteAccount, () => {
    api.sessions.clear();
    api.controls.deletion.add(rider.id);
    throw new Refusal(504, 'timeout', 'No answer.');
  });

  await openDeletion();
  await confirmDeletion();
  await screen.findByText('You travel as a guest');
  expect(await stored()).not.toContain(rider.email);
});

test('a car that is out has to be returned first', async () => {
  const { api } = await renderApp({ signedIn: true });
  api.on(deletionApi.preview, () => ({
    ...nothingOpen,
    carBookings: [carBooking({ status: 'started' })],
  }));

  await openDeletion();
  await screen.findByText('Return the Renault Zoe first.');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test.each([
  [{}, /cancelled free of charge/],
  [between('09:00', '11:00'), /for a fee of €2.40/],
  [{ cancellation: null }, /Lindauto may charge a fee/],
  [{ linked: false }, /It stays booked.*call \+49/],
])('a car booking with %j', (details, outcome) => {
  const preview = { ...nothingOpen, carBookings: [carBooking(details)] };
  expect(consequencesOf(preview, new Date(at('08:00')))[0].outcome).toMatch(outcome);
});

test("a guest reads the privacy page and opens a credit's address", async () => {
  const { device } = await renderApp();
  await tap('Account', 'tab');
  await tap('Privacy');
  await tap('OpenStreetMap contributors');

  expect(screen.getByText('Check-in trips')).toBeOnTheScreen();
  expect(device.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
