import { checkInApi, type Point } from '@halto/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Trace } from '../../../../../dev/browser/ride/Trace';
import { Refusal } from '../../../../../test/api/standIn';
import { tap } from '../../../../../test/app';
import { renderShop } from '../../../../../test/app/renderShop';
import { signInAsRider } from '../../../../../test/app/signInAsRider';
import { rider, stops } from '../../../../../test/fixtures';
import { activeTripOf, tripOf } from '../../../../../test/fixtures/checkIns';
import { now, signOut, signOutWarnings, startSession } from '../../../store';
import { keepTrip } from '../services/history';
import { knownStops } from '../services/stopList';

const BARCODE = 'Barcode: From Marktplatz';

async function openCheckIn(options: Parameters<typeof renderShop>[0] = {}) {
  const app = await renderShop({ phone: { permission: 'always' }, ...options });
  await app.open('Tickets', { tab: 'checkIn' });

  const trace = new Trace(stops.marktplatz, () => 15);
  async function move(to: Point, metresPerSecond: number) {
    const first = trace.waypoints.length;
    trace.follow([to], metresPerSecond);
    trace.wait(60);

    for (const waypoint of trace.waypoints.slice(first))
      await app.phone.moveTo({ ...waypoint, timestamp: Date.now() + waypoint.second * 1000 });
  }
  return { ...app, move };
}

async function checkedIn() {
  const app = await openCheckIn();
  await tap('Check in');
  await screen.findByLabelText(BARCODE);
  return app;
}

test('leads to Settings when "always" is declined, and does not check in', async () => {
  const { api, device } = await openCheckIn({ phone: { allowsWhenAsked: false } });

  await tap('Check in');
  await tap('Continue');
  await tap('Open Settings');

  expect(device.openSettings).toHaveBeenCalled();
  expect(api.requests(checkInApi.start)).toEqual([]);
});

test('does not check in far from any stop', async () => {
  await openCheckIn({ phone: { permission: 'always', position: { lat: 49.5, lon: 10.1 } } });

  await tap('Check in');

  expect(await screen.findByText(/There is no stop within 300 m/)).toBeOnTheScreen();
});

test('watches on after a restart, and checks out a rider who walks away', async () => {
  const { api, device, move, restart } = await checkedIn();
  await move(stops.stadtpark, 10);
  await waitFor(() => expect(api.requests(checkInApi.report)).toHaveLength(1));

  await restart();
  expect(signOutWarnings().join()).toContain('check-in trip');
  await move(stops.hauptbahnhof, 10);
  await move({ lat: 49.561, lon: 10.188 }, 1.4);

  await waitFor(() =>
    expect(api.requests(checkInApi.end)).toMatchObject([
      { body: { stopId: stops.hauptbahnhof.id } },
    ]),
  );
  expect(device.notifications.show).toHaveBeenCalledWith(
    expect.objectContaining({ body: expect.stringContaining('ended at Hauptbahnhof') }),
  );
});

test('the system holds a warning for a killed app, which fixes put off and a check-out ends', async () => {
  const { phone } = await checkedIn();
  await phone.moveTo(stops.marktplatz);
  const [{ notification, dueAt }] = phone.state.scheduled;
  expect(notification.title).toBe('Your trip is no longer being followed');

  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 120_000);
  await phone.moveTo(stops.marktplatz);
  clock.mockRestore();
  expect(phone.state.scheduled).toHaveLength(1);
  expect(phone.state.scheduled[0].dueAt).toBeGreaterThanOrEqual(dueAt + 120_000);

  await tap('Check out');
  await tap('Yes, check out');
  await waitFor(() => expect(phone.state.scheduled).toEqual([]));
});

test('keeps the barcode and a check-out with no signal, and sends its true time later', async () => {
  const { api, phone, move, open, restart } = await checkedIn();
  await phone.setOnline(false);
  await move(stops.stadtpark, 10);
  await restart();
  await open('Tickets');
  await screen.findByLabelText(BARCODE);

  await tap('Check out');
  await tap('Yes, check out');
  await screen.findByText(/Your trip ended at Stadtpark/);
  const checkedOutBy = now().getTime();
  expect(screen.queryByLabelText(BARCODE)).toBeNull();

  api.setNow('2027-01-07T11:00:00+01:00');
  await restart();
  await phone.setOnline(true);
  await open('Tickets');
  await tap('Check in', 'tab');

  expect(await screen.findByLabelText(/Marktplatz to Stadtpark.*Provisional/)).toBeOnTheScreen();
  const [{ body }] = api.requests(checkInApi.end);
  expect(Date.parse(body.at)).toBeLessThanOrEqual(checkedOutBy);
  expect(body.sightings).toMatchObject([
    { stopId: stops.marktplatz.id, leaving: true },
    { stopId: stops.stadtpark.id },
  ]);
});

async function checkedOutOffline() {
  const app = await checkedIn();
  await app.phone.setOnline(false);
  await app.move(stops.stadtpark, 10);
  await tap('Check out');
  await tap('Yes, check out');
  await screen.findByText('You are checked out');
  return app;
}

const AT_STADTPARK = [{ body: { stopId: stops.stadtpark.id } }];

test('a saved check-out outlasts a sign-out, and goes before the token is revoked', async () => {
  const { api, phone, restart } = await checkedOutOffline();
  expect(signOutWarnings()).toEqual([]);

  await act(signOut);
  await restart();
  await phone.setOnline(true);

  await waitFor(() => expect(api.sessions.size).toBe(0));
  expect(api.requests(checkInApi.end)).toMatchObject(AT_STADTPARK);
});

test("a check-out whose sign-in has expired never goes with another account's token", async () => {
  const { api, phone } = await checkedOutOffline();
  const other = { ...rider, id: '5b0c3f0e-6f0b-4c55-9d53-0d1f6c1a7e02' };
  api.sessions.clear();
  api.sessions.set('other', other);

  await act(() => startSession({ token: 'other', user: other }));
  await phone.setOnline(true);
  await waitFor(() => expect(phone.state.token).toBe('other'));
  expect(api.requests(checkInApi.end)).toEqual([]);

  await signInAsRider(api);
  await waitFor(() => expect(api.requests(checkInApi.end)).toMatchObject(AT_STADTPARK));
});

test('follows a trip whose check-in was never answered', async () => {
  const { api } = await openCheckIn();
  api.on(checkInApi.start, ({ body }) => {
    api.controls.checkIn.trips = [activeTripOf({ id: body.id })];
    throw new Refusal(503, 'lost', 'The answer was lost.');
  });

  await tap('Check in');
  await screen.findByText(/Halto checks you out once you walk away/);

  await tap('Check out');
  await screen.findByText(/nothing to pay/);
  await tap('Yes, check out');
  await screen.findByRole('button', { name: 'Check in' });
  expect(screen.queryByText('The answer was lost.')).toBeNull();
});

test("does not follow another phone's trip, and asks before ending it at a guess", async () => {
  const { api, device } = await openCheckIn({
    phone: { permission: 'always', position: stops.hauptbahnhof },
    prepare: standIn => (standIn.controls.checkIn.trips = [activeTripOf()]),
  });
  await screen.findByText(/This phone is not following the trip/);
  api.on(checkInApi.end, () => tripOf(0, { status: 'disputed', disputeReason: 'end_unknown' }));

  await tap('Check out');
  await screen.findByText('Does your trip end at Hauptbahnhof?');
  await tap('No');
  await tap('Yes, check out');

  expect(await screen.findByLabelText(/Disputed/)).toBeOnTheScreen();
  expect(api.requests(checkInApi.end)).toMatchObject([{ body: { stopId: null } }]);
  expect(device.location.watch).not.toHaveBeenCalledWith(expect.anything(), expect.anything());
});

test('reports a stop that the rider names as reached unseen', async () => {
  const { api } = await openCheckIn({
    phone: { permission: 'always', position: stops.hauptbahnhof },
    prepare: standIn => (standIn.controls.checkIn.trips = [activeTripOf()]),
  });
  await waitFor(() => expect(knownStops()).not.toEqual([]));

  await tap('Check out');
  await screen.findByText('Does your trip end at Hauptbahnhof?');
  await tap('Yes, check out');

  await screen.findByLabelText(/Provisional/);
  const [sighting] = api.requests(checkInApi.end)[0].body.sightings!;
  expect(sighting.stopId).toBe(stops.hauptbahnhof.id);
  expect(sighting.unseenSeconds).toBeGreaterThan(600);
});

test('mends its notice when the server finds no ride', async () => {
  const { api, device, move } = await checkedIn();
  api.on(checkInApi.end, ({ params }) =>
    tripOf(0, { ...params, lastPlace: stops.marktplatz, exemption: 'no_ride' }),
  );

  await move(stops.hauptbahnhof, 10);
  await move({ lat: 49.561, lon: 10.188 }, 1.4);

  await waitFor(() =>
    expect(device.notifications.show).toHaveBeenLastCalledWith(
      expect.objectContaining({ body: 'We found no ride by bus or train.', sound: false }),
    ),
  );
});

test('a row names the ticket that covers it, and leads to the chat with its number', async () => {
  const trip = tripOf(1, { fareCents: 0, coveredBy: 'Day ticket' });
  await openCheckIn({ prepare: standIn => (standIn.controls.checkIn.trips = [trip]) });

  await tap(/Covered by your Day ticket.*Trip 4T8C-W2NM-60RH/);

  expect(await screen.findByDisplayValue(/About my trip 4T8C-W2NM-60RH/)).toBeOnTheScreen();
});

test.each([
  [true, /Your payment was refused/],
  [false, /You had no payment method/],
])('says why a bill is unpaid (refused: %s)', async (wasRefused, why) => {
  const history = {
    trips: [tripOf(1, { status: 'billed', owed: true })],
    owedCents: 340,
    wasRefused,
  };
  await openCheckIn({ prepare: api => api.on(checkInApi.list, () => history) });

  expect(await screen.findByText(why)).toBeOnTheScreen();

  await act(() => keepTrip(tripOf(2)));
  expect(screen.getByText(why)).toBeOnTheScreen();
});

test('follows a trip on that was stored in the first format', async () => {
  const { api, move, restart } = await checkedIn();
  await move(stops.stadtpark, 10);
  await waitFor(() => expect(api.requests(checkInApi.report)).toHaveLength(1));
  const { state } = JSON.parse((await AsyncStorage.getItem('halto.followedTrip'))!);
  for (const added of ['end', 'departure', 'ride']) state.trip.track[added] = undefined;
  await AsyncStorage.setItem('halto.followedTrip', JSON.stringify({ state, version: 1 }));

  await restart();
  await move(stops.hauptbahnhof, 10);
  await move({ lat: 49.561, lon: 10.188 }, 1.4);

  await waitFor(() =>
    expect(api.requests(checkInApi.end)).toMatchObject([
      { body: { stopId: stops.hauptbahnhof.id } },
    ]),
  );
});
