import { journeysApi } from '@halto/contract';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, tap } from '../../../../../test/app';
import { at, journeys, stops } from '../../../../../test/fixtures';
import { commute } from '../../../../../test/fixtures/guidedJourneys';
import { queryClient } from '../../../api/queryClient';
import { now, usePreferences } from '../../../store';
import { useGuideStatus } from '../services/trip';

const RIDE = 'Ride Bus 12 for 3 stops. You reach Hauptbahnhof at 08:12.';
const GET_OFF = 'Get off at Hauptbahnhof in 2 minutes. Change to S 2, at 08:18 from Platform 2.';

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

/** On bus 12 at 08:07, with the system's list of scheduled notifications. */
async function startOnTheBus(options = {}) {
  const app = await renderApp(options);
  const { notifications, speech } = app.device;
  const scheduled = new Map<string, number>();
  jest.mocked(notifications.cancel).mockImplementation(async () => scheduled.clear());
  jest.mocked(notifications.schedule).mockImplementation(async ({ title }, inMs) => {
    scheduled.set(title, now().getTime() + inMs);
  });

  app.api.on(journeysApi.read, ({ params }) =>
    params.id === 'commute' ? commute() : journeys.outsideTariff,
  );
  await waitFor(() => expect(now().toISOString()).toContain('2027-01-07T07:00'));
  skipTo('08:07');
  await app.open('Companion', { journey: commute() });
  await answered();

  const said = () => jest.mocked(speech.speak).mock.calls.flat();
  return { ...app, scheduled, said };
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

test('a delay moves the notifications, and one tap searches on from the next stop', async () => {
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
  await screen.findByLabelText(/Depart 08:11/);
  expect(api.requests(journeysApi.plan)).toMatchObject([
    { query: { from: stops.rathaus.id, at: new Date(at('08:11')).toISOString() } },
  ]);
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
