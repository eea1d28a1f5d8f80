import { placesApi } from '@halto/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, tap } from '../../../../../test/app';
import { stops } from '../../../../../test/fixtures';

const type = (field, text) => fireEvent.changeText(screen.getByLabelText(field), text);

test('lists the stops within 1 km by distance, and follows the rider', async () => {
  const { phone } = await renderApp();

  const rows = await screen.findAllByLabelText(/metres, served by/);
  expect(rows.map(row => row.props['aria-label'])).toEqual([
    'Marktplatz, 130 metres, served by 4, 12, 21',
    'Theater, 340 metres, served by 12, 33',
    'Rathaus, 450 metres, served by 12',
    'Stadtpark, 840 metres, served by 12',
  ]);

  await phone.moveTo(stops.campus);
  expect(await screen.findByText('Campus')).toBeOnTheScreen();
});

test('asks for location only when the rider wants it', async () => {
  const { device } = await renderApp({ phone: { permission: 'undetermined' } });
  expect(device.location.requestPermission).not.toHaveBeenCalled();

  await tap('Use my location');

  expect(await screen.findByLabelText('From: My location')).toBeOnTheScreen();
  expect(await screen.findByText('Marktplatz')).toBeOnTheScreen();
});

test('with location denied, hides what needs it and still searches', async () => {
  await renderApp({ phone: { permission: 'denied' } });
  expect(screen.queryByText('Nearby stops')).toBeNull();
  expect(screen.queryByLabelText('Use my location')).toBeNull();

  await tap(/^From/);
  expect(screen.queryByText('My location')).toBeNull();
  type('From', 'markt');
  await tap(/^Marktplatz/);

  expect(await screen.findByLabelText('From: Marktplatz')).toBeOnTheScreen();
});

test('searches once for a burst of typing', async () => {
  const { api } = await renderApp();

  await tap(/^To/);
  for (const text of ['u', 'un', 'uni', 'univ ']) type('To', text);
  await screen.findByText('Universität Nord');

  expect(api.requests(placesApi.search).map(request => request.query.q)).toEqual(['univ']);
});

test('keeps recent searches over an offline restart, until they are cleared', async () => {
  const app = await renderApp();
  await tap(/^To/);
  type('To', 'linden');
  await tap(/^Lindenstraße 14/);

  await app.phone.setOnline(false);
  await app.restart();
  await tap('To: Choose a destination');
  expect(screen.getByText('Lindenstraße 14')).toBeOnTheScreen();

  await tap('Clear recent searches');
  expect(screen.queryByText('Lindenstraße 14')).toBeNull();
});

test('says "No connection" in place search, and recovers by itself', async () => {
  const { phone } = await renderApp({ phone: { online: false } });
  await tap(/^To/);
  type('To', 'campus');
  await screen.findByText('No connection');

  await phone.setOnline(true);

  expect(await screen.findByText('Campus')).toBeOnTheScreen();
  expect(screen.queryByText('No connection')).toBeNull();
});
