import { stationsApi } from '@halto/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { tap } from '../../../../../test/app';
import { pickTime, renderSharing } from '../../../../../test/app/renderSharing';
import { region, stops } from '../../../../../test/fixtures';
import { between, fleet, stations } from '../../../../../test/fixtures/sharing';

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
