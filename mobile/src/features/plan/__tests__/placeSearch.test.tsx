import { journeysApi, placesApi, savedStopId } from '@halto/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, tap } from '../../../../../test/app';
import { here, places, stops } from '../../../../../test/fixtures';
import { errands, favourites } from '../../../../../test/fixtures/favourites';
import { myLocation } from '../../../utils';
import { usePhoneFavourites } from '../../favourites/services/stores';

const type = text => fireEvent.changeText(screen.getByLabelText('To'), text);
const never = () => new Promise<never>(() => {});

async function openSearch(saved = [], options = {}) {
  const app = await renderApp({
    ...options,
    prepare: async () => void (await usePhoneFavourites.setState({ favourites: saved })),
  });
  await tap(/^To:/);
  return app;
}

test('offers each place of the favourites once, and plans to it', async () => {
  const fromHere = { ...favourites.lectures, from: myLocation(here), to: favourites.work.to };
  const { api } = await openSearch([favourites.work, fromHere]);

  expect(screen.getAllByText('My location')).toHaveLength(1);
  expect(screen.getByLabelText('Lindenstraße 14, Address, Work')).toBeOnTheScreen();
  await tap(/^Technologiepark, Stop/);
  await tap('Search');

  await waitFor(() =>
    expect(api.requests(journeysApi.plan).at(-1)?.query.to).toBe(
      savedStopId(stops.technologiepark),
    ),
  );
});

test('finds the place of any favourite by its name with no connection', async () => {
  await openSearch(errands(20), { phone: { online: false } });
  expect(screen.queryByText('Ringstraße 3')).toBeNull();

  type('ring 3');
  await tap(/^Ringstraße 3, Address/);

  expect(await screen.findByLabelText('To: Ringstraße 3')).toBeOnTheScreen();
});

test('drops the rows of the last text at once when another is typed', async () => {
  const { api } = await openSearch();
  type('univ');
  await screen.findByText('Universität Nord');

  api.on(placesApi.search, never);
  type('markt');

  expect(screen.queryByText('Universität Nord')).toBeNull();
});

test('keeps the rows while the rider types on, but not while the server hangs', async () => {
  const { api } = await openSearch();
  type('univ');
  await screen.findByText('Universität Nord');

  api.on(placesApi.search, never);
  type('universum');
  expect(screen.getByText('Universität Nord')).toBeOnTheScreen();

  await waitFor(() => expect(screen.queryByText('Universität Nord')).toBeNull(), {
    timeout: 10_000,
  });
});

test('says that a house number is not mapped, and remembers the plain street', async () => {
  const { api } = await openSearch();
  api.on(placesApi.search, () => ({ places: [{ ...places.street, unmappedNumber: '99' }] }));

  type('Universitätsstraße 99');
  await tap(/Number 99 is not on our map/);
  await tap('To: Universitätsstraße');

  expect(screen.getByLabelText(/^Universitätsstraße, Street/)).toBeOnTheScreen();
});
