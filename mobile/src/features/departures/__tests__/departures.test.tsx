import { departuresApi } from '@halto/contract';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp, tap } from '../../../../../test/app';
import { at, lines, stops } from '../../../../../test/fixtures';
import { board, departure } from '../../../../../test/fixtures/departures';
import { themes } from '../../../theme/tokens';

const rows = () => screen.getAllByLabelText(/ to .*\d\d:\d\d/);
const row = (name: RegExp) => within(screen.getByLabelText(name));

async function openBoard(changes = {}) {
  const app = await renderApp({
    prepare: api => api.on(departuresApi.board, () => ({ ...board, ...changes })),
  });
  await tap(/^Marktplatz/);
  await screen.findAllByLabelText(/ to .*\d\d:\d\d/);
  return app;
}

test('gives a screen reader one sentence for each departure, problems first', async () => {
  await openBoard();

  expect(rows().map(({ props }) => props['aria-label'])).toEqual([
    'Bus 4 to Technologiepark, 08:00, now, on time, Platform A',
    '1 minute late, Platform changed, RE 1 to Seestadt, 08:04, in 4 minutes, planned for 08:03, Platform 5 (was 2)',
    '2 minutes early, Line 21 is diverted, Bus 21 to Südfriedhof, 08:07, in 7 minutes, planned for 08:09, Platform C',
    '3 minutes late, Bus 12 to Klinikum, 08:15, in 15 minutes, planned for 08:12, Platform D',
    'Cancelled, S 2 to Waldheim, planned for 08:18',
    'Line 21 is diverted, Bus 21 to Südfriedhof, 08:27, in 27 minutes, Platform C',
    'Does not stop here, Bus 4 to Technologiepark, planned for 08:30',
    'Taxi-bus T 71 to Oberried Kirche, 09:20, in 1 hour 20 minutes, Booking required',
  ]);
});

test('shows red from 3 minutes late and with words, strikes a cancellation, and marks live data', async () => {
  await openBoard();

  expect(screen.getByText('08:15')).toHaveStyle({ color: themes.light.colors.danger });
  expect(screen.getByText('3 min late · in 15 min')).toBeOnTheScreen();
  expect(screen.getByText('08:04')).toHaveStyle({ color: themes.light.colors.text });
  expect(screen.getByText('2 min early · in 7 min')).toBeOnTheScreen();
  expect(screen.getByText('08:18')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(row(/^Bus 4/).getAllByText('08:00')).toHaveLength(1);
  expect(row(/^Bus 4/).getByLabelText('Live')).toBeOnTheScreen();
  expect(row(/^Taxi-bus/).queryByLabelText('Live')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Line 21 is diverted', expanded: false }));
  expect(screen.getByText(/because of roadworks/)).toBeOnTheScreen();
});

test('without live data says "timetable", and heads a later day', async () => {
  const plannedDep = at('00:10', '2027-01-08');
  await openBoard({
    liveAt: null,
    departures: [departure(lines.bus4, 'Campus', '00:10', { plannedDep })],
  });

  expect(screen.getByText('Departures · timetable')).toBeOnTheScreen();
  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
});

test("counts its age from the feed's timestamp, and calls nothing live that is old", async () => {
  await openBoard({ liveAt: at('07:55:30') });

  expect(screen.getByText('Updated 4 min ago')).toBeOnTheScreen();
  expect(screen.queryByText(/· live/)).toBeNull();
  expect(screen.queryByLabelText('Live')).toBeNull();
});

test('keeps its rows offline, without their live marks', async () => {
  const { phone } = await openBoard();

  await phone.setOnline(false);

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText(/· live/)).toBeNull();
  expect(screen.queryByLabelText('Live')).toBeNull();
  expect(rows()).toHaveLength(board.departures.length);
});

test('is found by search with location denied, and plans from its stop', async () => {
  await renderApp({ phone: { permission: 'denied' } });

  await tap(/^Find a stop/);
  fireEvent.changeText(screen.getByLabelText('Stop'), 'campus');
  await tap(/^Campus/);
  await screen.findByText('Departures · live');
  await tap('Plan a journey from here');

  expect(await screen.findByLabelText(`From: ${stops.campus.name}`)).toBeOnTheScreen();
});
