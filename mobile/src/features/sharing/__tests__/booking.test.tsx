import { carBookingsApi } from '@halto/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refusal } from '../../../../../test/api/handlers/sharing';
import { Refusal } from '../../../../../test/api/standIn';
import { tap } from '../../../../../test/app';
import { leaveConsentPage, renderSharing } from '../../../../../test/app/renderSharing';
import { at } from '../../../../../test/fixtures';
import { carBooking, carPrice, fleet, link } from '../../../../../test/fixtures/sharing';

async function reviewTheZoe(options = {}) {
  const app = await renderSharing(options);
  await app.openStation();
  await tap('Book vehicle');
  await screen.findByRole('button', { name: 'Confirm booking', disabled: false });

  const orders = () => app.api.requests(carBookingsApi.book);
  return { ...app, orders, keys: () => orders().map(({ headers }) => headers['idempotency-key']) };
}

test('the distance sets the estimate, and a second car for the same hours is pointed out', async () => {
  const { orders } = await reviewTheZoe({ has: { bookings: [carBooking({ car: fleet[1].car })] } });
  expect(screen.getByText('This would be a second car')).toBeOnTheScreen();
  expect(screen.getByText('Free cancellation until today 12:00, then €3.60.')).toBeOnTheScreen();

  await tap('Other', 'radio');
  fireEvent.changeText(screen.getByLabelText(/^Kilometres/), '1.000');
  expect(screen.getByText(/^Enter whole kilometres/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText(/^Kilometres/), '120 ');
  expect(screen.getByText('€40.80')).toBeOnTheScreen();

  await tap('Confirm booking');
  await screen.findByText('Confirmed');
  expect(orders()).toMatchObject([
    {
      body: {
        carId: 'zoe-214',
        pickUpAt: new Date(at('14:00')).toISOString(),
        returnAt: new Date(at('17:00')).toISOString(),
        distanceKm: 120,
        price: fleet[0].price,
      },
    },
  ]);
});

test('a changed price books nothing until it is confirmed', async () => {
  const { api, sharing, orders } = await reviewTheZoe();
  const prices = () => orders().map(({ body }) => body.price);
  sharing.fleet = [{ ...fleet[0], price: carPrice(300) }];
  const relent = api.refuse(carBookingsApi.book, refusal('price_changed', 'It has changed.'));

  await tap('Confirm booking');
  await screen.findByText(/^It comes to €16.00 now, and was €14.20/);
  expect(prices()).toEqual([carPrice(240)]);

  relent();
  await tap('Confirm new price');
  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  expect(prices()).toEqual([carPrice(240), carPrice(300)]);
});

test('an expired link opens the link flow, and the same order goes on with the same key', async () => {
  const { api, sharing, orders } = await reviewTheZoe();
  sharing.link = { ...link, status: 'expired' };
  const relent = api.refuse(carBookingsApi.book, refusal('link_expired', 'link expired'));

  await tap('Confirm booking');
  await screen.findByText('Your Lindauto link has expired');
  await tap('Back');
  await tap('Link account');
  await tap('Continue to Lindauto');
  relent();
  await leaveConsentPage();
  await tap('Confirm booking');

  await screen.findByText('Confirmed');
  expect(orders()).toEqual([orders()[0], orders()[0]]);
});

test('a refusal has its own words, and only a final one ends the key', async () => {
  const { api, keys } = await reviewTheZoe();

  for (const [code, title] of [
    ['operator_down', 'Not booked'],
    ['hold_expired', 'The car was released'],
    ['customer_blocked', 'Account blocked'],
    ['car_taken', 'This car is taken'],
  ] as const) {
    api.refuse(carBookingsApi.book, refusal(code, `Because of ${code}.`));
    await tap(/Confirm booking|Try again/);
    await screen.findByText(`Because of ${code}.`);
    expect(screen.getByText(title)).toBeOnTheScreen();
  }

  expect(keys().map(key => keys().indexOf(key))).toEqual([0, 0, 2, 3]);
  await tap('Choose another car or time');
  expect(await screen.findByLabelText('Pick up: Today 14:00')).toBeOnTheScreen();
});

test('a booking whose answer got lost is found without asking twice', async () => {
  const { api, sharing, orders } = await reviewTheZoe();
  api.on(carBookingsApi.book, ({ body }) => {
    sharing.bookings.push(carBooking(body));
    throw new Refusal(503, 'database_down', 'Try again in a moment.');
  });

  await tap('Confirm booking');

  await screen.findByText('Confirmed');
  expect(orders()).toHaveLength(1);
});

test('an order that was on its way when the app closed goes on with the same key', async () => {
  const { api, orders, restart } = await reviewTheZoe();
  api.on(carBookingsApi.book, () => new Promise(() => {}));
  await tap('50 km', 'radio');
  await tap('Confirm booking');
  await waitFor(() => expect(orders()).toHaveLength(1));

  await restart();
  api.on(carBookingsApi.book, () => (api.controls.sharing.bookings[0] = carBooking()));
  await tap('Sharing', 'tab');
  await screen.findByText('This booking got no answer');
  await tap('Finish booking');
  await tap('Try again');

  await screen.findByText(/^Starts in/);
  expect(orders()).toEqual([orders()[0], orders()[0]]);
  await tap('Back');
  expect(screen.queryByText('Finish booking')).toBeNull();
});

test('with no connection nothing is booked, then or later', async () => {
  const { api, phone, orders } = await reviewTheZoe();
  await phone.setOnline(false);

  await tap('Confirm booking');
  await screen.findByText('Not booked');

  const listed = api.requests(carBookingsApi.list).length;
  await phone.setOnline(true);
  await waitFor(() => expect(api.requests(carBookingsApi.list).length).toBeGreaterThan(listed));
  expect(orders()).toEqual([]);
});
