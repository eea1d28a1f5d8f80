import { taxiBusApi } from '@halto/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { poll, renderApp, tap } from '../../../../../test/app';
import { signInAsRider } from '../../../../../test/app/signInAsRider';
import { Refusal } from '../../../../../test/api/standIn';
import { at, journeys, stops } from '../../../../../test/fixtures';
import { taxiBusBooking } from '../../../../../test/fixtures/taxiBus';
import { signOutWarnings } from '../../../store';

async function openForm(options = {}) {
  const app = await renderApp({ signedIn: true, ...options });
  await screen.findByText('Marktplatz');
  await app.open('BookTaxiBus', { journey: journeys.taxiBus, legIndex: 2 });
  return app;
}

test('a request names the rides alone, and its rejection shows by itself with the reason', async () => {
  const { api } = await openForm();
  await tap('More passengers');
  await tap('Take a bike', 'switch');
  await tap('Confirm');

  await screen.findByText(/by e-mail by 08:55/);
  expect(api.requests(taxiBusApi.book)).toMatchObject([
    { body: { ridesId: 'rides-taxi-bus', rideIndex: 1, passengers: 2, bike: true } },
  ]);

  Object.assign(api.controls.taxiBus[0], { status: 'rejected', reason: 'The vehicle is full.' });
  await poll();
  await screen.findByText('The vehicle is full.');
  expect(screen.getByText('Rejected')).toBeVisible();
  expect(screen.queryByText('Cancel booking')).toBeNull();
});

test('a guest signs in on the way and keeps what they chose', async () => {
  const { api } = await openForm({ signedIn: false });
  await tap('More passengers');
  await tap('Confirm');
  await signInAsRider(api);

  await screen.findByText('Requested');
  expect(api.controls.taxiBus).toMatchObject([{ passengers: 2 }]);
});

test("a refusal shows the server's reason", async () => {
  const { api } = await openForm();
  api.on(taxiBusApi.book, () => {
    throw new Refusal(409, 'ride_cancelled', 'This ride is cancelled.');
  });
  await tap('Confirm');

  expect(await screen.findByText('This ride is cancelled.')).toBeVisible();
});

test('a rider who leaves before the answer is told, and stays where they went', async () => {
  const { api } = await openForm();
  const answers: ((booking: object) => void)[] = [];
  api.on(taxiBusApi.book, () => new Promise(resolve => answers.push(resolve)));
  await tap('Confirm');
  await waitFor(() => expect(answers).toHaveLength(1));
  await tap('Back');
  answers[0](taxiBusBooking());

  await screen.findByText('Your taxi-bus is requested');
  expect(screen.getByText('Where to?')).toBeVisible();
});

test.each([
  ['Booking has closed', api => api.setNow(at('08:41'))],
  [/not offered in this app/, api => (api.controls.region.offered.taxiBusBooking = false)],
  [/already asked for this ride/, api => api.controls.taxiBus.push(taxiBusBooking())],
])('there is no form when it says %s', async (words, prepare) => {
  await openForm({ prepare });

  await screen.findByText(words);
  expect(screen.queryByText('Confirm')).toBeNull();
});

test('a booking is found again, and is cancelled only after a question', async () => {
  const { api, open } = await renderApp({ signedIn: true });
  api.controls.taxiBus.push(taxiBusBooking({ status: 'confirmed' }));
  await open('TaxiBusBookings');
  await tap(/Universitätsklinik to Campus/);

  await tap('Cancel booking');
  await tap('Keep booking');
  expect(api.requests(taxiBusApi.cancel)).toEqual([]);

  await tap('Cancel booking');
  await tap('Yes, cancel it');
  await screen.findByText('No taxi-bus comes for this booking.');
  await tap('Back');
  expect(await screen.findByRole('button', { name: /Cancelled/ })).toBeVisible();
});

const detail = { journey: journeys.taxiBus, places: { from: stops.marktplatz, to: stops.campus } };
const having = changes => api => api.controls.taxiBus.push(taxiBusBooking(changes));

test('a booking can be read after a start with no connection', async () => {
  const { open, phone, restart } = await renderApp({
    signedIn: true,
    prepare: having({ status: 'confirmed' }),
  });
  await waitFor(() =>
    expect(signOutWarnings()).toContain('Your taxi-bus booking is not cancelled.'),
  );
  await phone.setOnline(false);
  await restart();
  await open('TaxiBusBookings');
  await tap(/Universitätsklinik to Campus/);

  expect(await screen.findByText('TB-10001')).toBeVisible();
  expect(screen.getByText('No connection')).toBeVisible();
});

test('a confirmed booking that is called off says so by itself, with the reason', async () => {
  const { api, open } = await renderApp({
    signedIn: true,
    prepare: having({ status: 'confirmed' }),
  });
  await open('TaxiBusBooking', { id: taxiBusBooking().id });
  await screen.findByText(/^Be at/);

  Object.assign(api.controls.taxiBus[0], { status: 'cancelled', reason: 'A flat tyre.' });
  await poll();
  await screen.findByText('A flat tyre.');
  await screen.findByText('Your taxi-bus from Universitätsklinik is cancelled: A flat tyre.');
  expect(screen.queryByText(/^Be at/)).toBeNull();
});

test('after a rejection, the journey and the form give the reason', async () => {
  const { open } = await renderApp({
    signedIn: true,
    prepare: having({ status: 'rejected', reason: 'No room for a bike.' }),
  });
  await open('JourneyDetail', detail);
  await screen.findByText('Your taxi-bus was turned down: No room for a bike.');
  await tap('Ask again');

  expect(await screen.findByText('No room for a bike.')).toBeVisible();
});

test('a booking to another stop of the run does not count for this journey', async () => {
  const { open } = await renderApp({
    signedIn: true,
    prepare: having({ status: 'confirmed', dropOffStop: 'Sportpark' }),
  });
  await open('JourneyDetail', detail);
  await tap('Book taxi-bus');
  await screen.findByText(/It goes from Universitätsklinik to Sportpark/);
  await tap('Back');

  expect(screen.getByText(/^Book the taxi-bus by/)).toBeVisible();
});
