import { journeysApi, underWayApi } from '@halto/contract';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, tap } from '../../../../../test/app';
import { at, journeys, stops } from '../../../../../test/fixtures';
import { commute } from '../../../../../test/fixtures/guidedJourneys';
import { ways } from '../../../../../test/fixtures/underWay';
import { queryClient } from '../../../api/queryClient';
import { now, usePreferences } from '../../../store';
import { useGuideStatus } from '../services/trip';

const RIDE = 'Ride Bus 12 for 3 stops. You reach Hauptbahnhof at 08:12.';
const GET_OFF = 'Get off at Hauptbahnhof in 2 minutes. Change to S 2, at 08:18 from Platform 2.';
const BEFORE_RATHAUS = { lat: 49.552, lon: 10.2002 };

const realNow = Date.now;
let skippedMs = 0;

beforeEach(() => {
  skippedMs = 0;
  Date.now = () => realNow() + skippedMs;
});
afterEach(() => {
  Date.now = realNow;
  focusManager.setFocused(undefined);
});

/** Lets time pass for phone and server alike, with the app asleep. */
function skipTo(time: string) {
  skippedMs += Date.parse(at(time)) - now().getTime();
}

function answered() {
  return waitFor(() =>
    expect(useGuideStatus.getState().fetching || queryClient.isFetching()).toBeFalsy(),
  );
}

/** The commute, from 08:07 unless told otherwise, with the system's list of scheduled notifications. */
async function startOnTheBus(options = {}, time = '08:07') {
  const app = await renderApp(options);
  const { notifications, speech } = app.device;
  const scheduled = new Map<string, number>();
  jest.mocked(notifications.reschedule).mockImplementation(async (idPrefix, cues) => {
    if (idPrefix !== 'companion:') return;
    scheduled.clear();
    for (const cue of cues) scheduled.set(cue.title, now().getTime() + cue.inMilliseconds);
  });

  app.api.on(journeysApi.read, ({ params }) =>
    [commute(), journeys.outsideTariff, ...Object.values(ways)].find(({ id }) => id === params.id),
  );
  await waitFor(() => expect(now().toISOString()).toContain('2027-01-07T07:00'));
  skipTo(time);
  await app.phone.moveTo(time === '08:07' ? BEFORE_RATHAUS : stops.marktplatz);
  await app.open('Companion', { journey: commute() });
  await answered();

  const said = () => jest.mocked(speech.speak).mock.calls.flat();

  /** The server tells of a change at that time. */
  async function learn(time: string, journey = commute()) {
    skipTo(time);
    app.api.on(journeysApi.read, ({ params }) =>
      params.id === journey.id
        ? { ...journey, fetchedAt: at(time) }
        : Object.values(ways).find(({ id }) => id === params.id),
    );
    await app.phone.bringToFront();
    await answered();
  }
  const lastSearch = () => app.api.requests(underWayApi.onward).at(-1);
  return { ...app, scheduled, said, learn, lastSearch };
}

test.each([
  [true, true, false],
  [false, true, true],
  [true, false, false],
])(
  'signals by voice %s, vibration %s and sound %s',
  async (signalVoice, signalVibrate, signalSound) => {
    const prepare = () => usePreferences.setState({ signalVoice, signalVibrate, signalSound });
    const { device, said } = await startOnTheBus({ prepare });

    expect(said()).toEqual(signalVoice ? [RIDE] : []);
    expect(device.vibrate).toHaveBeenCalledTimes(Number(signalVibrate));
    expect(jest.mocked(device.notifications.show).mock.calls.flat()).toMatchObject(
      signalSound ? [{ sound: true, vibrate: false }] : [],
    );
  },
);

test('carries on behind other screens and after a restart, with no location and no signal', async () => {
  const { phone, restart, said } = await startOnTheBus({ phone: { permission: 'denied' } });
  await phone.setOnline(false);
  await restart();
  await answered();

  skipTo('08:10');
  await tap(/Get off in 2 minutes, Hauptbahnhof/);
  await waitFor(() => expect(said()).toEqual([RIDE, GET_OFF]));
  await answered();
  expect(await screen.findByText('Walk to platform 2')).toBeVisible();
  expect(screen.getByText('No connection')).toBeVisible();
});

test('a cue that the system showed on a sleeping phone is not given again', async () => {
  const { device, phone, scheduled, said } = await startOnTheBus();
  const dueAt = scheduled.get('Get off at Hauptbahnhof in 2 min');
  expect(dueAt).toBeCloseTo(Date.parse(at('08:10:05')), -3);

  skipTo('08:11');
  await phone.bringToFront();
  await answered();

  await screen.findByLabelText(/Get off in 1 minute/);
  expect(said()).toEqual([RIDE]);
  expect(device.vibrate).toHaveBeenCalledTimes(1);
});

test('a locked phone that positions keep awake is signalled once', async () => {
  const { device, phone, scheduled, said } = await startOnTheBus();
  act(() => focusManager.setFocused(false));

  skipTo('08:10');
  await phone.moveTo(stops.stadtpark);
  await answered();

  expect(said()).toEqual([RIDE, GET_OFF]);
  expect(jest.mocked(device.notifications.show).mock.calls.flat()).toMatchObject([
    { title: 'Get off at Hauptbahnhof in 2 min', vibrate: true },
  ]);
  expect(device.vibrate).toHaveBeenCalledTimes(1);
  expect([...scheduled.keys()][0]).toBe('Walk to platform 2');
});

test('with notifications refused it says so, and gives a missed cue on waking', async () => {
  const { phone, scheduled, said } = await startOnTheBus({ phone: { allowsWhenAsked: false } });
  await screen.findByText('Notifications are off');

  skipTo('08:10:30');
  await phone.bringToFront();
  await answered();

  expect(said()).toEqual([RIDE, GET_OFF]);
  expect(scheduled.size).toBe(0);
});

test('with exact alarms off it says so, and gives a cue that may not have been shown', async () => {
  const { phone, said } = await startOnTheBus({ phone: { exactAlarms: false } });
  await screen.findByText('Cues may come late');

  skipTo('08:10:30');
  await phone.bringToFront();
  await answered();

  expect(said()).toEqual([RIDE, GET_OFF]);
});

test('a sharp position brings the warning forward, and a blurred one does not', async () => {
  const { phone, said } = await startOnTheBus();
  const nearlyThere = { lat: 49.5585, lon: 10.201 };

  await phone.moveTo({ ...nearlyThere, accuracyMetres: 900 });
  expect(said()).toEqual([RIDE]);
  await phone.moveTo(nearlyThere);
  expect(said()).toEqual([RIDE, GET_OFF]);
});

test('a delay moves the notifications, and one tap searches on from the bus', async () => {
  const { api, phone, scheduled, said } = await startOnTheBus();
  api.on(journeysApi.read, () => commute(3));
  skipTo('08:09:30');
  await phone.bringToFront();
  await answered();

  await tap('Find another way');
  await waitFor(() =>
    expect(said()).toContainEqual(expect.stringMatching(/^Only 1 minute to spare/)),
  );
  expect(scheduled.get('Get off at Hauptbahnhof in 2 min')).toBeCloseTo(
    Date.parse(at('08:13:05')),
    -3,
  );
  await screen.findByLabelText(/Arrive 08:39, 6 minutes later, Stay on until Universitätsklinik/);
  expect(api.requests(underWayApi.onward)).toMatchObject([
    { params: { id: 'commute', index: 1 }, query: {} },
  ]);
});

describe.each(['whileUsing', 'denied'])('with the location permission %s', permission => {
  const [, bus] = commute().legs;
  const withoutBus = { ...commute(), legs: commute().legs.with(1, { ...bus, cancelled: true }) };

  test.each([
    ['cancelled', withoutBus, /You need another way/],
    ['4 min late', commute(4), /Board in 4 minutes/],
  ])(
    'a rider who waits for a bus that is %s searches from the stop, now',
    async (_, journey, action) => {
      const { learn, lastSearch } = await startOnTheBus({ phone: { permission } }, '08:05:50');
      await learn('08:06', journey);

      expect(screen.getAllByLabelText(action)[0]).toBeVisible();
      await tap('Find another way');
      await screen.findByLabelText(
        /Arrive 08:37, 4 minutes later, Walk to Theater for Bus 33 at 08:12/,
      );
      expect(lastSearch().query).toEqual({ from: stops.marktplatz.id });
    },
  );

  test('a rider who chooses to stay on is guided past the old stop to the new one', async () => {
    const { learn, said } = await startOnTheBus({ phone: { permission } });
    await learn('08:07:20', commute(0, { cancelled: true }));
    await tap('Find another way');
    await tap(/Stay on until Universitätsklinik/);
    await screen.findByLabelText(/^Get off in 11 minutes, Universitätsklinik/);

    await learn('08:10:30');
    await learn('08:16');
    expect(said().filter(words => words.startsWith('Get off'))).toEqual([
      expect.stringMatching(/^Get off at Universitätsklinik in 2 minutes. Change to Bus 33/),
    ]);
  });
});

test('one tap corrects the guess that the rider is aboard', async () => {
  const { lastSearch } = await startOnTheBus({ phone: { permission: 'denied' } });
  await tap('Find another way');
  expect(await screen.findByRole('radio', { name: 'I am on Bus 12' })).toBeChecked();

  await tap('I am not on it', 'radio');
  await screen.findByLabelText(/Walk to Theater/);
  expect(lastSearch().query).toEqual({ from: stops.marktplatz.id });
});

test('a rider who is left behind gets the next departure, and may say that they are aboard', async () => {
  const { phone, said } = await startOnTheBus({}, '08:05:50');
  skipTo('08:07:40');
  await phone.bringToFront();
  await waitFor(() => expect(said()).toHaveLength(2));
  await answered();

  expect(said().at(-1)).toBe(
    'Missed it? Bus 12 left at 08:06. Instead: line 33 at 08:12, arrive 08:37.',
  );
  await tap('I am on it');
  await screen.findByLabelText(/^Get off in \d+ minutes, Hauptbahnhof/);
  expect(said()).toContain(RIDE);
});

test('a cancellation after a tight transfer speaks and vibrates, and outlasts the feed', async () => {
  const { device, learn, said } = await startOnTheBus({ phone: { permission: 'denied' } });
  await learn('08:08', commute(3));
  await waitFor(() => expect(said().at(-1)).toMatch(/to spare/));
  jest.mocked(device.vibrate).mockClear();
  await learn('08:08:30', commute(3, { cancelled: true }));
  await waitFor(() => expect(said().at(-1)).toMatch(/^S 2 is cancelled/));
  expect(device.vibrate).toHaveBeenCalledTimes(1);

  await learn('08:17:30', commute(3));
  expect(screen.getByText('S 2 is cancelled')).toBeVisible();
  expect(said().join()).not.toContain('Take S 2');
});

test('another journey takes over, and ending it leaves nothing behind', async () => {
  const { open, scheduled } = await startOnTheBus();
  await tap('Hide companion');
  await open('Companion', { journey: journeys.outsideTariff });
  await answered();
  expect([...scheduled.keys()][0]).toBe('Take RE 1 to Seestadt');

  await tap('End companion');
  await tap('End');
  expect(scheduled.size).toBe(0);
  expect(screen.queryByLabelText(/open companion/)).toBeNull();
});

test('ends by itself half an hour after the arrival', async () => {
  const { phone } = await startOnTheBus();
  skipTo('09:04');
  await phone.bringToFront();
  await answered();

  expect(await screen.findByText('This journey is over')).toBeVisible();
});
