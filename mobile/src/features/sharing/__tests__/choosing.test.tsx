import { carBookingsApi, carOffersApi, regionApi, stationsApi } from '@halto/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { tap } from '../../../../../test/app';
import { asSent, pickTime, renderSharing } from '../../../../../test/app/renderSharing';
import { at, region, stops } from '../../../../../test/fixtures';
import { between, carDraft, fleet, stations } from '../../../../../test/fixtures/sharing';

test('lists stations by kind, around the centre or a chosen place when location is denied', async () => {
  const { api } = await renderSharing({ signedIn: false, phone: { permission: 'denied' } });
  const lastQuery = () => api.requests(stationsApi.nearby).at(-1)?.query;
  await tap('Sharing', 'tab');

  for (const words of ['7 bikes available', 'No bikes available', 'Availability unknown', 'Closed'])
    await screen.findByText(words);
  expect(lastQuery()).toEqual(region.centre);

  await tap('Cars', 'radio');
  await tap(/^Near the centre of Lindach/);
  fireEvent.changeText(screen.getByLabelText('Near'), 'Campus');
  await tap(/^Campus,/);

  await screen.findByText('Near Campus');
  await waitFor(() =>
    expect(lastQuery()).toMatchObject({ lat: stops.campus.lat, kind: 'carshare' }),
  );
  expect(screen.queryByText('7 bikes available')).toBeNull();
});

test('a station that cannot be booked leads to its offer alone', async () => {
  const { device, open } = await renderSharing();
  await open('MobilityDetail', { stationId: stations.bikes.id });

  await tap('Open offer');

  expect(device.openUrl).toHaveBeenCalledWith(stations.bikes.offerUrl);
  expect(screen.queryByText('Book vehicle')).toBeNull();
});

test("a journey's times widen to the grid, and a new pick-up keeps the length", async () => {
  const { openStation } = await renderSharing({ signedIn: false });
  await openStation(between('08:19', '09:50'));

  await screen.findByLabelText('Pick up: Today 08:15');
  expect(screen.getByLabelText('Return: Today 10:00')).toBeOnTheScreen();
  expect(await screen.findByText('€4.20')).toBeOnTheScreen();

  await pickTime('Pick up', '16:00');
  expect(await screen.findByLabelText('Return: Today 17:45')).toBeOnTheScreen();
});

test('a busy car is chosen by moving to its next free time', async () => {
  const { openStation } = await renderSharing();
  await openStation();

  await tap(/^Toyota Corolla.*Free from 15:30/, 'radio');

  expect(await screen.findByText('Toyota Corolla · today 15:30 – 18:30')).toBeOnTheScreen();
  expect(screen.queryByText('Link account')).toBeNull();
});

test('with nothing free, offers the nearest station and the next free time', async () => {
  const { openStation } = await renderSharing({ has: { fleet: [fleet[2]] } });
  await openStation();

  await tap(/^Hauptbahnhof/);
  await screen.findByText('3 of 4 vehicles available');
  expect(await screen.findByLabelText('Pick up: Today 14:00')).toBeOnTheScreen();

  await tap(/^Today 15:30 – 18:30/);
  expect(await screen.findByText('€9.60')).toBeOnTheScreen();
});

test('a chosen car that is not free for new times is not swapped for another', async () => {
  const { openStation } = await renderSharing();
  await openStation(between('16:00', '18:00'));
  await tap(/^Toyota Corolla/, 'radio');

  await pickTime('Pick up', '14:00');

  await screen.findByText('The Toyota Corolla is not free for these times');
  expect(screen.queryByRole('radio', { name: /^Renault Zoe/, checked: true })).toBeNull();
});

test('cars are found by time, filtered, and lead to the review', async () => {
  const { api } = await renderSharing();
  const listed = () =>
    ['Renault Zoe', 'VW Caddy', 'Toyota Corolla'].filter(name => screen.queryByText(name));
  await tap('Sharing', 'tab');
  await tap('Find a car');
  await pickTime('Pick up', '16:00');
  await waitFor(() =>
    expect(api.requests(carOffersApi.nearby).at(-1)?.query).toMatchObject(asSent('16:00', '18:00')),
  );

  await tap('Automatic', 'checkbox');
  expect(listed()).toEqual(['Renault Zoe', 'Toyota Corolla']);
  await tap('Electric', 'checkbox');
  expect(listed()).toEqual(['Renault Zoe']);
  await tap('Van', 'checkbox');
  await tap('Show all free cars');
  await tap(/^VW Caddy.*€8\.00.*6 minutes walk to Theaterplatz/);
  await tap('Confirm booking');

  await screen.findByText('Your booking');
  expect(api.requests(carBookingsApi.book)).toMatchObject([
    { body: { carId: 'caddy-310', ...asSent('16:00', '18:00') } },
  ]);
});

test('a booking for "now" moves on when its step ends during the review', async () => {
  const { api, open, phone } = await renderSharing();
  await open('ReviewCar', { draft: { ...carDraft, ...between('08:00', '10:00') } });
  await screen.findByRole('button', { name: 'Confirm booking', disabled: false });

  api.on(regionApi.read, () => ({ ...region, now: at('08:16') }));
  await phone.bringToFront();
  await waitFor(() => expect(api.requests(carOffersApi.quote)).toHaveLength(2));
  await tap('Confirm booking');

  await waitFor(() =>
    expect(api.requests(carBookingsApi.book)).toMatchObject([{ body: asSent('08:15', '10:00') }]),
  );
});
