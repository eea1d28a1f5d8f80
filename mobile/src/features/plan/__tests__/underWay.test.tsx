import { isRide, journeysApi, underWayApi, type Journey } from '@halto/contract';
import { screen } from '@testing-library/react-native';
import { renderApp, tap } from '../../../../../test/app';
import {
  at,
  callAt,
  here,
  journeyOf,
  journeys,
  lines,
  places,
  ride,
  stops,
} from '../../../../../test/fixtures';
import { commute } from '../../../../../test/fixtures/guidedJourneys';
import { ways } from '../../../../../test/fixtures/underWay';
import { NO_TRAIL, trailAboard } from '../../../whereabouts';
import { guidedAs } from '../../companion';

const noTrain = commute(0, { cancelled: true });

async function openDetail(journey: Journey, { time = '08:00', search = {}, ...options } = {}) {
  const known = [journey, ...Object.values(ways)];
  const app = await renderApp({
    ...options,
    prepare(api) {
      api.setNow(at(time));
      api.on(journeysApi.read, ({ params }) => known.find(({ id }) => id === params.id));
    },
  });
  await screen.findByText('Favourites');
  await app.phone.bringToFront();
  await app.open('JourneyDetail', {
    journey,
    places: { from: here, to: places.university, ...search },
  });
  return app;
}

test.each(['whileUsing', 'denied'])(
  'at the transfer, another way starts there and now, with the location permission %s',
  async permission => {
    const { api, phone } = await openDetail(noTrain, { time: '08:13', phone: { permission } });
    await phone.moveTo(stops.hauptbahnhof);
    await tap('Find another way');
    await tap(/Arrive 09:03, 30 minutes later, Take S 2 at 08:48 from Hauptbahnhof, platform 2/);

    expect(api.requests(underWayApi.onward).at(-1).query).toMatchObject({
      from: stops.hauptbahnhof.id,
    });
    expect(await screen.findByRole('heading', { name: '08:48 – 09:03' })).toBeVisible();
    expect(guidedAs(ways.fromTheStation)).toBeNull();
  },
);

test('before setting off, another way keeps the time that was chosen', async () => {
  const { api } = await openDetail(noTrain, { search: { at: at('09:30'), arriveBy: true } });
  await tap('Find another way');

  await screen.findAllByLabelText(/Arrive \d\d:\d\d/);
  expect(api.requests(journeysApi.plan)).toMatchObject([
    { query: { from: here.id, at: at('09:30'), arriveBy: true } },
  ]);
});

test('a run that the phone knows to be cancelled is not offered again', async () => {
  const { api } = await openDetail(noTrain);
  api.on(underWayApi.onward, () => ({
    journeys: [ways.earlierBus, ways.laterBus],
    emptyReason: null,
  }));
  await tap('Find another way');

  await screen.findByLabelText(/Arrive 09:03/);
  expect(screen.queryByLabelText(/Arrive 08:33/)).toBeNull();
});

test('the ways on from a vehicle count the delay that only the position has shown', async () => {
  const { api, open } = await openDetail(journeys.oneBus, {
    time: '08:25',
    phone: { permission: 'denied' },
  });
  const stayingOn = journeyOf('staying-on', journeys.oneBus.legs.filter(isRide));
  api.on(underWayApi.onward, () => ({ journeys: [stayingOn], emptyReason: null }));
  const trail = { ...trailAboard(stayingOn, stayingOn.legs[0], NO_TRAIL), lateMs: 600_000 };
  await open('AnotherWay', {
    journey: journeys.oneBus,
    search: { from: here, to: places.university },
    trail,
  });

  expect(stayingOn.arriveAt).toBe(at('08:46'));
  await screen.findByLabelText(/10 minutes late, Arrive 08:56, .*Get off at Campus, 08:56/);
  expect(api.requests(underWayApi.onward).at(-1).query).toEqual({ lateSeconds: 600 });
});

test('one tap swaps another departure in, and a running companion follows', async () => {
  await openDetail(commute());
  await tap('Start companion');
  await tap('Hide companion');
  await tap('Other departures from Marktplatz');

  expect(
    await screen.findByRole('radio', { name: '08:06, on time, Bus 12, Arrive 08:33' }),
  ).toBeChecked();
  expect(screen.getByLabelText('08:21, Bus 4, Arrive 09:03, 30 minutes later')).toBeVisible();
  await tap('08:02, Bus 21, Arrive 08:33, 4 minutes more to change', 'radio');

  expect(await screen.findByRole('heading', { name: '08:02 – 08:33' })).toBeVisible();
  expect(guidedAs(ways.earlierBus)).not.toBeNull();
});

test.each([
  [commute(), /If you miss it: S 2 at 08:48/],
  [noTrain, /Instead: S 2 at 08:48/],
])('a fallback opens its journey (%#)', async (journey, fallback) => {
  await openDetail(journey);
  await tap(fallback);

  expect(await screen.findByRole('heading', { name: '08:06 – 09:03' })).toBeVisible();
});

test('a shared journey names its day and its rides, and not where the rider is', async () => {
  const { phone } = await openDetail(commute(3));
  await tap('Share this journey');

  expect(phone.state.log.at(-1).text.split('\n')).toEqual([
    'Marktplatz to Universität Nord',
    'Thu 7 Jan, 08:07 – 08:33',
    '08:09 Bus 12 from Marktplatz to Hauptbahnhof, arrives 08:15 · Platform B · 3 min late',
    '08:18 S 2 from Hauptbahnhof to Campus, arrives 08:30 · Platform 2',
  ]);
});

test("a ride opens its whole run, with the rider's part and the vehicle, and a stop its board", async () => {
  await openDetail(commute(), { time: '08:09' });
  await tap('Whole run of Bus 12 to Klinikum');

  for (const call of [
    'Theater, 07:58, on time',
    'Marktplatz, 08:06, on time, on your way',
    'Rathaus, 08:08, on time, on your way, the vehicle is about here',
    'Hauptbahnhof, 08:12, on time, Platform D, on your way',
  ])
    expect(await screen.findByLabelText(call)).toBeVisible();

  await tap('Universitätsklinik, 08:18, on time');
  expect(await screen.findByRole('heading', { name: 'Universitätsklinik' })).toBeVisible();
  await tap(/Bus 12 to Klinikum, 08:15/);
  expect(await screen.findByText(/^Stadtwerke Lindach/)).toBeVisible();
});

test('a via that is ridden through shows unfolded, and a long-distance ride is marked', async () => {
  const intermediateStops = [
    callAt(stops.klinik, '08:24'),
    callAt(stops.campus, '08:30', { via: true }),
  ];
  const express = ride(lines.re1, [stops.hauptbahnhof, '08:18'], [stops.seestadt, '08:44'], {
    intermediateStops,
    longDistance: true,
  });
  await openDetail(journeyOf('express', [express], { fare: null }));

  expect(await screen.findByLabelText('Via Campus, 08:30')).toBeVisible();
  expect(screen.queryByText('Universitätsklinik')).toBeNull();
  expect(screen.getByLabelText(/^Long-distance, RE 1 to Seestadt/)).toBeVisible();
  expect(screen.getByText(/not valid on a long-distance ride/)).toBeVisible();
});
