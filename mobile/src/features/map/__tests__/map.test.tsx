import { metresBetween, placesApi, pointId } from '@halto/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, tap } from '../../../../../test/app';
import { places, position, region, stops } from '../../../../../test/fixtures';
import { usePlanDraft } from '../../../store';
import { MOST_PINS_PER_LAYER, thinOut } from '../utils/thinOut';

const map = () => screen.getByTestId('map');
const onMap = (event, value) => act(async () => void fireEvent(map(), event, value));
const panTo = ({ lat, lon }) =>
  onMap('viewportChange', [lon - 0.005, lat - 0.005, lon + 0.005, lat + 0.005]);

async function openMap(options = {}) {
  const app = await renderApp(options);
  await tap('Map', 'tab');
  await screen.findByLabelText(/^Theater,/);
  return app;
}

test('loads the pins of the viewport, and keeps them while the server is down', async () => {
  const { api } = await openMap();
  expect(map().props.position).toEqual(position);

  await panTo(stops.campus);
  await screen.findByLabelText('Campus, Stop');
  expect(screen.queryByLabelText('Theater, Stop')).toBeNull();

  api.reachable = false;
  await panTo(stops.seestadt);
  await screen.findByText('No connection');
  expect(screen.getByLabelText('Campus, Stop')).toBeOnTheScreen();

  api.reachable = true;
  await tap('Retry');
  expect(await screen.findByLabelText('Seestadt, Stop')).toBeOnTheScreen();
});

test('a viewport across the date line asks for all longitudes', async () => {
  const { api } = await openMap();

  await onMap('viewportChange', [170, -60, 40, 70]);

  await waitFor(() =>
    expect(api.requests(placesApi.stopsInBox).at(-1).query.bbox).toEqual([-180, -60, 180, 70]),
  );
});

test('a layer can be switched off, and the map stays put as the rider walks', async () => {
  const { phone } = await openMap();
  await screen.findByLabelText(/Rental bikes/);
  const { camera } = map().props;

  await tap('Bikes', 'checkbox');
  await phone.moveTo(stops.rathaus);

  expect(screen.queryByLabelText(/Rental bikes/)).toBeNull();
  expect(screen.getByLabelText(/Car sharing/)).toBeOnTheScreen();
  expect(map().props.camera).toBe(camera);
});

test("a stop's pin shows its next departures, and leads to the board", async () => {
  await openMap();

  await tap('Theater, Stop');
  expect(await screen.findAllByLabelText(/ to .*\d\d:\d\d/)).toHaveLength(3);
  await tap('All departures');

  expect(await screen.findByText('Departures · live')).toBeOnTheScreen();
});

test('a long-press gives the point its name, or works without one offline', async () => {
  const { phone } = await openMap();
  await onMap('longPress', places.library);
  await screen.findByText('Universitätsbibliothek');
  await tap('Destination');
  await screen.findByLabelText('To: Universitätsbibliothek');

  await phone.setOnline(false);
  await tap('Map', 'tab');
  await onMap('longPress', places.street);
  await tap('Start');

  await screen.findByLabelText('From: Point on the map');
  expect(usePlanDraft.getState().from.id).toBe(pointId(places.street));
});

test('with location denied, shows the middle of the region and offers no position', async () => {
  await openMap({ phone: { permission: 'denied' } });

  expect(map().props).toMatchObject({ position: null, camera: { centre: region.centre } });
  expect(screen.queryByLabelText('Show my location')).toBeNull();
});

test('with no maps key, the list opens stations, moves to any place and plans with it', async () => {
  await openMap({ device: { Map: null } });
  expect(screen.queryByLabelText('Show on the map')).toBeNull();

  await tap(/^Theaterplatz/);
  await tap('Details and booking');
  await screen.findByText('Book vehicle');
  await tap('Back');

  await tap('Find a place');
  fireEvent.changeText(screen.getByLabelText('Find'), 'nord');
  await tap(/^Universität Nord/);
  await screen.findByLabelText(/^Campus, 200 metres/);
  await tap('Via');

  expect(await screen.findByLabelText(/^Via.*: Universität Nord/)).toBeOnTheScreen();
});

test('the list follows the rider, and offline never shows one place under the name of another', async () => {
  const { phone, api } = await openMap();
  await tap('Show as a list');
  await phone.moveTo(stops.campus);
  await screen.findByLabelText(/^Campus, 0 metres/);

  await tap('Find a place');
  fireEvent.changeText(screen.getByLabelText('Find'), 'linden');
  await screen.findByText('Lindenstraße 14');
  api.reachable = false;
  await tap(/^Lindenstraße 14/);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByText('Campus')).toBeNull();
});

describe('a crowd of pins', () => {
  const crowd = Array.from({ length: 400 }, (_, index) => ({
    lat: 49 + (index % 20) / 2000,
    lon: 10 + Math.floor(index / 20) / 2000,
  }));

  test('is thinned until none of any layer overlap, with room for each layer', () => {
    const other = crowd.map(pin => ({ ...pin })).reverse();
    const kept = thinOut([crowd, other], 3300);
    const gaps = kept.flatMap((pin, index) =>
      kept.slice(0, index).map(other => metresBetween(pin, other)),
    );

    expect(kept[0]).toBe(crowd[0]);
    expect(kept[1]).toBe(other[0]);
    expect(kept.length).toBeGreaterThan(5);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(300);
  });

  test('may overlap from close up, within the limit', () => {
    expect(thinOut([[crowd[0], crowd[0]]], 200)).toHaveLength(2);
    expect(thinOut([crowd], 200)).toHaveLength(MOST_PINS_PER_LAYER);
  });
});
