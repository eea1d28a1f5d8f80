import { journeysApi, savedStopId } from '@halto/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../../../test/api/standIn';
import { renderApp, tap } from '../../../../../test/app';
import { at, here, journeys, places, stops } from '../../../../../test/fixtures';
import { taxiBusBooking } from '../../../../../test/fixtures/taxiBus';
import { refresh } from '../../../api';
import { navigationRef } from '../../../navigation';
import { screens } from '../../../navigation/features';
import { usePlanDraft } from '../../../store';

const search = { from: { ...here, name: 'Park gate' }, to: places.university };
const page = { journeys: [], direct: [], earlier: null, later: null, emptyReason: null };

// What other features do with a journey is for their own tests.
const Blank = () => null;
for (const name of [
  'Departures',
  'SaveFavourite',
  'BuyTicket',
  'BookTaxiBus',
  'TaxiBusBooking',
  'Companion',
  'MobilityDetail',
]) {
  screens.set(name, { component: Blank });
}

async function openResults(options = {}) {
  const app = await renderApp(options);
  await screen.findByText('Marktplatz');
  await app.open('Results', search);
  return app;
}

const serving = answer => ({
  prepare: api => api.on(journeysApi.plan, () => ({ ...page, ...answer })),
});
const lastSearch = api => api.requests(journeysApi.plan).pop()?.query;

test('reads each result as one sentence, problems first, and loads later ones', async () => {
  await openResults();

  expect(
    await screen.findByLabelText(
      'Bus 12 is 3 minutes late, Tight transfer, Depart 08:04, arrive 08:33, 29 minutes, ' +
        'Bus 12 then S 2, 1 transfer, €3.40, Leave in 4 minutes, 08:09 from Marktplatz, platform B',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('08:19 – 08:48')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(await screen.findByText('Roadworks at Rathaus')).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Live')).toHaveLength(3);

  await tap('Later');
  expect(await screen.findByText('Ticket not available in app')).toBeOnTheScreen();
  expect(screen.getByText('08:04 – 08:33')).toBeOnTheScreen();
});

test('sends the form and every preference, and searches again when one changes', async () => {
  const { api } = await renderApp();
  act(() => usePlanDraft.setState({ via: stops.hauptbahnhof, to: stops.campus }));
  await screen.findByLabelText('From: My location');
  await tap('Swap start and destination');
  await tap('Depart now');
  await tap('Arrive by', 'radio');
  fireEvent(screen.getByTestId('date-time-picker'), 'pick', new Date(at('09:30')));
  await tap('Search');
  await tap('Later');

  await tap('Preferences');
  for (const name of ['Step-free only', 'Take my bike along', 'Taxi-bus', 'Long-distance trains'])
    await tap(name, 'switch');
  await tap('Fewer transfers');
  fireEvent(screen.getAllByLabelText('Walking speed')[0], 'valueChange', 1);
  await tap('Back');

  await waitFor(() =>
    expect(lastSearch(api)).toEqual({
      from: stops.campus.id,
      via: stops.hauptbahnhof.id,
      to: here.id,
      at: new Date(at('09:30')).toISOString(),
      arriveBy: true,
      modes: ['walk', 'bus', 'rail', 'carshare'],
      longDistance: false,
      stepFree: true,
      bikeCarriage: true,
      walkSpeed: 'slow',
      maxTransfers: 4,
    }),
  );
});

test('a refresh that pushes a journey on to the next page leaves no gap', async () => {
  const timetable = [journeys.oneBus, journeys.disrupted, journeys.taxiBus];
  const twoAPage = ({ query }) => {
    const rest = timetable.slice(timetable.findIndex(({ id }) => id === query.cursor) + 1);
    return { ...page, journeys: rest.slice(0, 2), later: rest[1]?.id ?? null };
  };
  await openResults({ prepare: api => api.on(journeysApi.plan, twoAPage) });
  await tap('Later');
  await screen.findByLabelText(/Depart 08:40/);

  timetable.unshift(journeys.tightTransfer);
  await act(() => refresh(journeysApi.plan));

  await screen.findByLabelText(/Depart 08:04/);
  expect(screen.getAllByLabelText(/Depart 08/)).toHaveLength(4);
});

test('a refresh keeps every row and the direct ways after "Earlier" has run out', async () => {
  const emptyReason = { code: 'no_more_journeys', message: 'There are no more journeys.' };
  const pages = {
    first: { journeys: [journeys.oneBus], direct: [journeys.byCar], earlier: 'up', later: 'down' },
    up: { journeys: [journeys.tightTransfer], earlier: 'top' },
    top: { emptyReason },
    down: { journeys: [journeys.disrupted] },
  };
  await openResults({
    prepare: api =>
      api.on(journeysApi.plan, ({ query }) => ({ ...page, ...pages[query.cursor ?? 'first'] })),
  });
  await tap('Later');
  await tap('Earlier');
  await screen.findByLabelText(/Depart 08:04/);
  await tap('Earlier');
  await screen.findByText(emptyReason.message);

  pages.down.journeys.push(journeys.taxiBus);
  await act(() => refresh(journeysApi.plan));

  await screen.findByLabelText(/Depart 08:40/);
  expect(screen.getAllByLabelText(/Depart 08/)).toHaveLength(4);
  expect(screen.getByLabelText(/shared car/)).toBeOnTheScreen();
});

test.each(['Earlier', 'Later'])('a failed "%s" says so once, and keeps the rows', async more => {
  const { api } = await openResults(
    serving({ journeys: [journeys.oneBus], earlier: 'up', later: 'down' }),
  );
  await screen.findByLabelText(/Depart 08:11/);
  const relent = api.refuse(journeysApi.plan, new Refusal(400, 'bad_cursor', 'Not that page.'));

  await tap(more);
  await waitFor(() => expect(screen.queryByText(more)).toBeNull());
  await screen.findByText('Not that page.');

  relent();
  api.on(journeysApi.plan, () => ({ ...page, journeys: [journeys.taxiBus] }));
  await tap('Retry');

  await screen.findByLabelText(/Depart 08:40/);
  expect(screen.getByLabelText(/Depart 08:11/)).toBeOnTheScreen();
  expect(screen.queryByText('Not that page.')).toBeNull();
});

test("puts tomorrow's service under a heading, and counts age from the feed's timestamp", async () => {
  const tomorrow = { ...journeys.outsideTariff, departAt: at('05:01', '2027-01-08') };
  await openResults(
    serving({ journeys: [{ ...journeys.oneBus, liveAt: at('07:55:59') }, tomorrow] }),
  );

  expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
  expect(screen.getByText('Updated 4 min ago')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Live')).toBeNull();
});

test('keeps the results offline, and still opens one', async () => {
  const { phone } = await openResults({ device: { Map: null } });
  await screen.findByText('08:04 – 08:33');

  await phone.setOnline(false);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Live')).toBeNull();
  await tap(/Depart 08:04/);

  expect(
    screen.getByLabelText('Leave Marktplatz at 08:09, 3 minutes late, Platform B'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Enlarge the map')).toBeNull();
});

test('shows a skipped stop, a changed platform and a notice on their legs', async () => {
  await openResults();
  await tap(/Depart 08:34/);

  await tap(/^Not step-free, Bus 12 to Klinikum/);
  await tap('Roadworks at Rathaus');

  expect(screen.getByText('Rathaus')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByLabelText('Rathaus, does not stop here')).toBeOnTheScreen();
  expect(screen.getByText(/^Buses do not call at Rathaus/)).toBeOnTheScreen();
  expect(screen.getByText('Platform 5 (was 2)')).toBeOnTheScreen();
});

test('a journey says "On time" only while it is being refreshed', async () => {
  const { phone } = await openResults();
  await tap(/Depart 08:11/);
  await screen.findByText('On time');

  await phone.setOnline(false);

  expect(screen.queryByText('On time')).toBeNull();
});

test("a ride that skips the rider's stop says so, and its journey has no price", async () => {
  await openResults(serving({ journeys: [journeys.stopSkipped] }));
  await tap(/^Bus 12 does not stop at Rathaus, Depart 08:34[^€]*$/);

  expect(screen.getByText('Does not stop at Rathaus')).toBeOnTheScreen();
  expect(screen.queryByText(/cancelled|€/i)).toBeNull();
});

test.each([
  ['requested', '08:00', []],
  ['confirmed', '08:45', [/Depart 08:40/]],
])('a taxi-bus that is %s leads to its booking at %s', async (status, time, taps) => {
  const booking = taxiBusBooking({ status });
  await openResults({
    signedIn: true,
    prepare(api) {
      api.setNow(at(time));
      api.controls.taxiBus.push(booking);
    },
  });
  for (const control of taps) await tap(control);

  await screen.findByText(`Your taxi-bus is ${status}`);
  expect(screen.queryByText(/^Book (the )?taxi-bus|has closed/)).toBeNull();
  await tap('Show booking');

  expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { id: booking.id } });
});

test('a journey from an older timetable offers nothing but a new search', async () => {
  const { api } = await openResults();
  api.on(journeysApi.read, () => {
    throw new Refusal(404, 'journey_outdated', 'This journey is from an older timetable.');
  });
  await tap(/Depart 08:11/);

  await screen.findByText('This journey is from an older timetable.');
  expect(screen.queryByText(/^(Retry|Buy ticket|Start companion)$/)).toBeNull();
  await tap('Find another way');
  await waitFor(() => expect(api.requests(journeysApi.plan).length).toBeGreaterThan(1));
});

test('with no staff, a taxi-bus promises no booking', async () => {
  await openResults({ prepare: api => (api.controls.region.offered.taxiBusBooking = false) });

  expect(await screen.findByText('How to book')).toBeOnTheScreen();
  expect(screen.queryByText('Book taxi-bus')).toBeNull();
});

const fromParkGate = {
  legs: expect.arrayContaining([expect.objectContaining({ from: search.from })]),
};

test.each([
  ['SaveFavourite', ['Save favourite'], search],
  ['BookTaxiBus', ['Book taxi-bus'], { journey: fromParkGate, legIndex: 2 }],
  ['BookTaxiBus', [/Depart 08:40/, 'Book taxi-bus'], { journey: fromParkGate, legIndex: 2 }],
  ['BuyTicket', [/Depart 08:11/, 'Buy ticket'], { journey: { id: journeys.oneBus.id } }],
  ['Companion', [/Depart 08:11/, 'Start companion'], { journey: fromParkGate }],
  ['JourneyMap', [/Depart 08:11/, 'Enlarge the map'], { journey: fromParkGate }],
  ['Departures', [/Depart 08:11/, /^Reach Campus/], { stop: { id: stops.campus.id } }],
  [
    'MobilityDetail',
    [/shared car/, 'Book vehicle'],
    { stationId: 'lindauto:theaterplatz', pickUpAt: at('08:05') },
  ],
])('opens %s by %s', async (name, taps, params) => {
  await openResults();

  for (const control of taps) await tap(control);

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
});

test("finds a stop's departures by name with location denied, and again from the recent searches", async () => {
  await renderApp({ phone: { permission: 'denied' } });

  await tap(/^Find a stop/);
  fireEvent.changeText(screen.getByLabelText('Stop'), 'univ');
  await screen.findByText('Universitätsklinik');
  expect(screen.queryByText('Universität Nord')).toBeNull();
  await tap(/^Universitätsklinik/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Departures',
    params: { stop: { id: stops.klinik.id } },
  });

  // The next timetable may give the feed's id to another stop.
  act(() => navigationRef.goBack());
  await tap(/^Find a stop/);
  await tap(/^Universitätsklinik/);
  expect(navigationRef.getCurrentRoute()?.params).toMatchObject({
    stop: { id: savedStopId(stops.klinik) },
  });
});
