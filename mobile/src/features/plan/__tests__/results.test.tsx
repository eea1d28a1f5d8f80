import { journeysApi, pointId } from '@halto/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, tap } from '../../../../../test/app';
import { at, here, journeys, places, stops } from '../../../../../test/fixtures';
import { results } from '../../../../../test/fixtures/results';
import { refresh } from '../../../api';
import { navigationRef } from '../../../navigation';

const page = { journeys: [], direct: [], earlier: null, later: null, emptyReason: null };
const nothing = code => ({ emptyReason: { code, message: 'The cause.' } });

async function openResults(answer, search = {}) {
  const app = await renderApp({
    prepare: api => api.on(journeysApi.plan, () => ({ ...page, ...answer })),
  });
  await screen.findByLabelText('From: My location');
  await app.open('Results', { from: here, to: places.university, ...search });

  const searches = () => app.api.requests(journeysApi.plan).map(request => request.query);
  const expectSearch = query => waitFor(() => expect(searches().at(-1)).toMatchObject(query));
  return { ...app, searches, expectSearch };
}

test('at night: the walk as a card, the long wait, the last one and the gap', async () => {
  await openResults(
    {
      journeys: [results.lastTonight, results.firstTomorrow],
      direct: [results.nightWalk, journeys.byCar],
      walkFirst: true,
    },
    { at: at('23:40') },
  );

  const cards = await screen.findAllByLabelText(/Depart \d/);
  expect(cards.map(card => card.props['aria-label'])).toEqual([
    'Depart 23:40, arrive 00:34, 54 minutes, Walk 54 minutes, 4 kilometres, Walking gets you there first',
    '41 minutes wait at Hauptbahnhof, Last one tonight, Depart 23:52, arrive 00:51, 59 minutes, ' +
      'Bus 12 then S 2, 1 transfer, €3.40, 23:52 from Marktplatz, platform B',
    'Tomorrow, Depart 05:09, arrive 05:31, 22 minutes, Bus 33, Direct, €3.40, 05:09 from Theater',
  ]);
  for (const words of [
    '4 km',
    '41 min',
    '23:52 from Marktplatz, platform B',
    'Nothing leaves for 5 h 17 min',
    'Tomorrow · Direct',
  ])
    expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Drive a shared car/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Walk all the way/)).toBeNull();
  expect(screen.queryByText(/Ticket not available/)).toBeNull();
});

test('a time chosen on Results replaces the one before', async () => {
  const { searches, expectSearch } = await openResults({ journeys: [results.lastTonight] });

  await tap('Time: Now');
  await tap('Arrive by', 'radio');
  fireEvent(screen.getByTestId('date-time-picker'), 'pick', new Date(at('09:30')));
  await expectSearch({ at: new Date(at('09:30')).toISOString(), arriveBy: true });

  await tap('Time: Today, arrive by 09:30');
  await tap('Last one tonight', 'radio');
  await expectSearch({ at: expect.stringContaining('T07:00'), lastTonight: true });
  expect(searches().at(-1)?.arriveBy).toBeUndefined();
  expect(await screen.findByText('Leave by 23:52 for the last one tonight.')).toBeOnTheScreen();
});

test('"My location" holds still for a refresh, and moves for each new search', async () => {
  const { phone, searches, expectSearch } = await openResults({ journeys: [journeys.oneBus] });
  await screen.findByLabelText(/Depart 08:11/);

  await phone.moveTo(stops.stadtpark);
  await act(() => refresh(journeysApi.plan));
  expect(searches().map(({ from }) => from)).toEqual([here.id, here.id]);

  await tap('Time: Now');
  await tap('Now', 'radio');
  await expectSearch({ from: pointId(stops.stadtpark) });

  await tap('Preferences');
  await tap('Step-free only', 'switch');
  await phone.moveTo(stops.hauptbahnhof);
  await tap('Back');
  await expectSearch({ from: pointId(stops.hauptbahnhof), stepFree: true });
  expect(searches()).toHaveLength(4);
});

test('a search that was opened with an old position is made again', async () => {
  const old = { ...here, id: '49.6,10.3', lat: 49.6, lon: 10.3 };
  const { searches } = await openResults({}, { from: places.university, to: old });

  await waitFor(() => expect(searches().map(({ to }) => to)).toContain(here.id));
});

test('with no position, a new search keeps the last one and says so', async () => {
  const { device, expectSearch } = await openResults({ journeys: [journeys.oneBus] });
  await screen.findByLabelText(/Depart 08:11/);
  jest.spyOn(device.location, 'current').mockResolvedValue(null);

  await tap('Time: Now');
  await tap('Last one tonight', 'radio');

  await expectSearch({ from: here.id, lastTonight: true });
  expect(screen.getByText(/This search uses the last one known/)).toBeOnTheScreen();
});

test('too late for a deadline, it offers the soonest arrival and the journeys from now', async () => {
  const { searches, expectSearch } = await openResults(
    { ...nothing('too_late'), soonest: journeys.oneBus },
    { at: at('08:20'), arriveBy: true },
  );

  await screen.findByText('Too late to make it');
  await tap(/Depart 08:11/);
  expect(navigationRef.getCurrentRoute()?.name).toBe('JourneyDetail');
  await tap('Back');
  await tap('Show journeys from now');

  await expectSearch({ at: expect.stringContaining('T07:00') });
  expect(searches().at(-1)?.arriveBy).toBeUndefined();
});

test('so it does when all that would make the deadline is cancelled', async () => {
  await openResults({ journeys: [journeys.cancelled], soonest: journeys.disrupted });

  await screen.findByText('Every journey that would arrive in time is cancelled.');
  expect(screen.getAllByLabelText(/Depart 08:(19|34)/)).toHaveLength(2);
});

test('a page of cancelled journeys has the one that still runs', async () => {
  await openResults({ journeys: [journeys.cancelled], stillRunning: journeys.disrupted });

  expect(await screen.findAllByLabelText(/Depart 08:(19|34)/)).toHaveLength(2);
});

test('places too close for a ride lead to the walk', async () => {
  await openResults({ ...nothing('no_ride_needed'), direct: [results.shortWalk], walkFirst: true });

  await screen.findByText('The cause.');
  expect(screen.queryByText(/^No journey/)).toBeNull();
  await tap(/Walking gets you there first/);

  expect(navigationRef.getCurrentRoute()?.params).toMatchObject({
    journey: { id: results.shortWalk.id },
  });
});

test.each([
  ['outside_region', 'Change places', 'To: Universität Nord'],
  ['outside_timetable', 'Change time', 'When'],
  ['preferences', 'Change preferences', 'Step-free only'],
  ['a_cause_of_a_later_server', 'Change time', 'When'],
])('an empty page for %s leads on by "%s"', async (code, remedy, control) => {
  await openResults(nothing(code));

  await screen.findByText('The cause.');
  expect(screen.queryByText('Search without the via')).toBeNull();
  await tap(remedy);

  expect(await screen.findAllByLabelText(control)).not.toEqual([]);
});

test('a via that needs too many transfers can be dropped on the spot', async () => {
  const { searches } = await openResults(nothing('too_many_transfers'), { via: stops.rathaus });

  await tap('Search without the via');

  await waitFor(() =>
    expect(searches().map(({ via }) => via)).toEqual([stops.rathaus.id, undefined]),
  );
});
