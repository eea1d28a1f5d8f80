import { carBookingsApi, journeysApi, pointId, type CarBooking } from '@halto/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { refusal } from '../../../../../test/api/handlers/sharing';
import { poll, tap } from '../../../../../test/app';
import {
  asSent,
  leaveConsentPage,
  pickTime,
  renderSharing,
} from '../../../../../test/app/renderSharing';
import { at } from '../../../../../test/fixtures';
import {
  between,
  busy,
  carBooking,
  fleet,
  link,
  stations,
} from '../../../../../test/fixtures/sharing';

const BOTH_REMINDERS = [
  [330, 'Your car is ready at 14:00'],
  [510, 'Return your car by 17:00'],
];

async function openBooking(details: Partial<CarBooking> = {}, options = {}) {
  const app = await renderSharing({ has: { bookings: [carBooking(details)] }, ...options });
  await tap('Sharing', 'tab');
  await tap(/^Renault Zoe,/);
  return app;
}

test("reminders follow the operator's late confirmation and its cancellation", async () => {
  const { sharing, phone, reminders } = await openBooking({ status: 'confirming' });
  await screen.findByText('Being confirmed');
  expect(reminders()).toEqual([]);

  sharing.bookings[0].status = 'confirmed';
  await poll();
  await waitFor(() => expect(reminders()).toEqual(BOTH_REMINDERS));

  Object.assign(sharing.bookings[0], { status: 'cancelled', cancelledBy: 'operator' });
  await phone.bringToFront();
  await screen.findByText('Find another car');
  expect(reminders()).toEqual([]);
});

test('reminders are promised only with permission, and end at sign-out', async () => {
  const { device, phone, reminders } = await openBooking({}, { phone: { allowsWhenAsked: false } });
  expect(screen.queryByText(/We will remind you/)).toBeNull();

  await tap(/^Turn on reminders/);
  expect(device.openSettings).toHaveBeenCalled();
  await phone.set({ notificationPermission: 'granted' });
  await phone.bringToFront();
  await screen.findByText(/We will remind you 30 min before/);
  expect(reminders()).toEqual(BOTH_REMINDERS);

  await tap('Account', 'tab');
  await tap('Sign out');
  await screen.findByText(/You keep your 1 car booking, but get no reminders/);
  await tap('Yes, sign out');
  await waitFor(() => expect(reminders()).toEqual([]));
});

test('asks for exact alarms where reminders could be late, and then schedules them again', async () => {
  const { device, phone } = await openBooking({}, { phone: { exactAlarms: false } });
  await screen.findByText('Reminders may come late');
  await phone.setOnline(false);
  const reschedule = jest.mocked(device.notifications.reschedule).mockClear();

  await tap('Allow');
  await phone.bringToFront();

  expect(screen.queryByText('Reminders may come late')).toBeNull();
  expect(reschedule.mock.calls.flatMap(([, reminders]) => reminders)).toHaveLength(2);
});

test('a booking is readable from a cold start with no signal, and offers the phone', async () => {
  const { device, phone, restart } = await openBooking(between('08:00', '10:00'));
  await phone.setOnline(false);
  await restart();

  await tap('Sharing', 'tab');
  await tap(/^Renault Zoe,/);
  expect(screen.getByText('LI-LA 214E')).toBeOnTheScreen();

  await tap('Unlock car');
  await tap('Unlock and start');
  await screen.findByText('The car was not unlocked');
  await tap('Call');
  expect(device.openUrl).toHaveBeenCalledWith('tel:+493023125010');
});

test('a refused change keeps the old booking', async () => {
  const { api } = await openBooking();
  api.refuse(carBookingsApi.change, refusal('change_refused', 'Not then.'));

  await tap('Change times');
  await pickTime('Return', '20:00');
  await screen.findByText('This car is taken today 19:30 – 22:00.');
  await tap('Confirm new times');
  await screen.findByText('The booking was not changed');

  await tap('Back');
  expect(await screen.findByText('Today 17:00')).toBeOnTheScreen();
});

test('an extension whose answer got lost still shows as done', async () => {
  const { api, sharing } = await openBooking();
  api.on(carBookingsApi.extend, ({ body }) => {
    Object.assign(sharing.bookings[0], body);
    throw refusal('outcome_unknown', 'Lindauto did not answer.');
  });

  await tap('Extend booking');
  await tap('Extend until 17:30');

  await screen.findByText('Your booking');
  expect(screen.getByText('Today 17:30')).toBeOnTheScreen();
});

test('cancelling shows its cost first, and goes through the link flow if it must', async () => {
  const { api, sharing } = await openBooking(between('09:00', '11:00'));
  await tap('Cancel booking');
  await tap('Keep booking');
  await waitFor(() => expect(api.requests(carBookingsApi.read)).not.toEqual([]));
  expect(api.requests(carBookingsApi.cancel)).toEqual([]);

  await tap('Cancel booking');
  sharing.link = { ...link, status: 'expired' };
  const relent = api.refuse(carBookingsApi.cancel, refusal('link_expired', 'link expired'));
  await tap('Cancel for €2.40');
  await tap('Continue to Lindauto');
  relent();
  await leaveConsentPage();
  await tap('Cancel booking');
  await tap('Cancel for €2.40');

  await screen.findByText('You cancelled this booking.');
  expect(api.requests(carBookingsApi.cancel).at(-1)?.body).toEqual({ feeCents: 240 });
});

test('a car is unlocked, locked and returned, and then shows its final cost', async () => {
  await openBooking(between('08:00', '10:00'));

  await tap('Unlock car');
  await tap('Unlock and start');
  await screen.findByText('Car unlocked');
  await tap('Lock car');
  await screen.findByText('Car locked');
  await tap('Return car');
  await tap('Lock and return');
  await screen.findByText('Returned');

  await tap('Back');
  await tap(/^Past bookings/);
  expect(await screen.findByLabelText(/^Renault Zoe, Returned.*€15\.88/)).toBeOnTheScreen();
});

test('"Get me to the car" searches for a journey that arrives by the pick-up, in no other car', async () => {
  const { api } = await openBooking();

  await tap('Get me to the car');

  const query = { to: pointId(stations.theaterplatz), at: at('14:00'), arriveBy: true };
  await waitFor(() => expect(api.requests(journeysApi.plan).at(-1)).toMatchObject({ query }));
  for (const request of api.requests(journeysApi.plan))
    expect(request.query.modes).toEqual(['walk', 'bus', 'rail', 'taxibus']);
});

test('a rider who cannot reach the car in time is told how late, and can move the booking', async () => {
  const { api } = await openBooking(between('08:05', '10:05'));

  await tap('Get me to the car');
  await screen.findByText(/^You will be \d+ min late$/);
  await tap('Move the booking');
  await tap('Confirm new times');

  await waitFor(() =>
    expect(api.requests(carBookingsApi.change)).toMatchObject([{ body: asSent('08:30', '10:30') }]),
  );
});

test('with an expired link, the list says so and the reminders go', async () => {
  const { sharing, phone, reminders } = await renderSharing({
    has: { bookings: [carBooking()] },
    phone: { notificationPermission: 'granted' },
  });
  await tap('Sharing', 'tab');
  await waitFor(() => expect(reminders()).toEqual(BOTH_REMINDERS));

  sharing.bookings[0].linked = false;
  await phone.bringToFront();

  await screen.findByLabelText(/^Renault Zoe, No longer checked/);
  await waitFor(() => expect(reminders()).toEqual([]));
});

const zoeBusy = (booking, ...busyTimes) => ({
  has: { bookings: [booking], fleet: [{ ...fleet[0], busyTimes }] },
});

test("after a change, the rider's former hour is not called taken while the calendar lags", async () => {
  await openBooking({}, zoeBusy(carBooking(), busy('14:00', '17:00'), busy('17:30', '19:00')));
  await tap('Change times');
  await pickTime('Return', '16:00');
  await tap('Confirm new times');

  await tap('Extend booking');
  await tap('+2 h', 'radio');
  await screen.findByText('This car is taken today 17:30 – 19:00.');
  await tap('+1 h', 'radio');
  expect(screen.queryByText(/is taken/)).toBeNull();
});

test.each([
  ['08:15', 'Extend until 08:15'],
  ['08:00', 'This booking cannot be extended'],
])('an overdue car that is booked again from %s is offered no clash', async (next, words) => {
  const overdue = carBooking({ ...between('06:00', '07:45'), status: 'started' });
  await openBooking({}, zoeBusy(overdue, busy(next, '10:00')));

  await tap('Extend booking');

  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('Extend closes on a booking that turns out to be cancelled', async () => {
  const { api, sharing } = await openBooking();
  api.on(carBookingsApi.extend, () => {
    Object.assign(sharing.bookings[0], { status: 'cancelled', cancelledBy: 'operator' });
    throw refusal('action_not_allowed', 'This booking has been cancelled.');
  });

  await tap('Extend booking');
  await tap('Extend until 17:30');

  await screen.findByText('Find another car');
  expect(screen.queryByText(/stays as it is/)).toBeNull();
});

test('"cannot tell" goes once the booking has been checked', async () => {
  const { api, sharing, phone } = await openBooking();
  api.refuse(carBookingsApi.cancel, refusal('outcome_unknown', 'Lindauto did not answer.'));
  await tap('Cancel booking');
  await tap('Cancel for free');
  await screen.findByText(/^We cannot tell/);

  sharing.bookings[0].checkedAt = at('08:05');
  await phone.bringToFront();

  await waitFor(() => expect(screen.queryByText(/^We cannot tell/)).toBeNull());
});
