import {
  FAVOURITES_CHANGED,
  favouritesApi,
  journeysApi,
  pointId,
  savedStopId,
} from '@halto/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '../../../../../test/api/standIn';
import { renderApp, tap } from '../../../../../test/app';
import { signInAsRider } from '../../../../../test/app/signInAsRider';
import { here, places, stops } from '../../../../../test/fixtures';
import { errands, favourites } from '../../../../../test/fixtures/favourites';
import { refresh } from '../../../api';
import { signOut } from '../../../store';
import { usePhoneFavourites } from '../services/stores';

const { work, lectures, unnamed } = favourites;
const toCampus = { from: stops.marktplatz, to: stops.campus };

function start({ onPhone = [], inAccount = [], ...options }: any) {
  return renderApp({
    ...options,
    async prepare(api) {
      api.controls.favourites.write(inAccount);
      await usePhoneFavourites.setState({ favourites: onPhone });
    },
  });
}

async function saveAs(label) {
  fireEvent.changeText(await screen.findByLabelText('Name'), label);
  await tap('Save');
}

const labelsInAccount = api => api.controls.favourites.read().favourites.map(({ label }) => label);
const searched = api => api.requests(journeysApi.plan).at(-1)?.query;

test('a guest saves, renames and deletes with no connection', async () => {
  const { open, restart } = await start({ phone: { online: false } });
  await open('SaveFavourite', toCampus);
  await saveAs(' Uni ');
  await screen.findByText('Marktplatz to Campus');

  await restart();
  await tap('Edit favourites');
  await tap('Edit Uni');
  await saveAs('');
  await tap('Edit Campus');
  await tap('Delete favourite');
  await tap('Delete');

  expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
});

test('the star of a search shows that it is a favourite, wherever the rider is', async () => {
  const { open } = await start({});
  await open('Results', { from: here, to: stops.campus });
  await tap('Save favourite');
  await saveAs('Uni');
  await open('Results', { from: { ...here, id: '49.6,10.3', lat: 49.6 }, to: stops.campus });

  expect(await screen.findByLabelText('Saved as a favourite')).toBeOnTheScreen();
});

test('a typed name is not dropped without a question', async () => {
  const { open } = await start({});
  await open('SaveFavourite', toCampus);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Uni');

  await tap('Back');
  await tap('Keep editing');

  expect(screen.getByDisplayValue('Uni')).toBeOnTheScreen();
});

test.each([
  ['a duplicate', [lectures], /already a favourite: “Lectures”/],
  ['a 51st favourite', errands(50), /limit of 50/],
])('refuses a guest %s', async (_, onPhone, message) => {
  const { open } = await start({ onPhone });

  await open('SaveFavourite', lectures);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText('Save')).toBeNull();
});

test('"My location" is saved without a position, and plans from where the rider then is', async () => {
  const { api, open, phone } = await start({ signedIn: true });
  await open('SaveFavourite', { from: here, to: stops.campus });
  await saveAs('Uni');
  await screen.findByRole('button', { name: /My location to Campus/ });
  expect(JSON.stringify(api.requests(favouritesApi.replace))).not.toContain(String(here.lon));

  await phone.moveTo(stops.seestadt);
  await tap(/^Uni/);

  await waitFor(() =>
    expect(searched(api)).toMatchObject({
      from: pointId(stops.seestadt),
      to: savedStopId(stops.campus),
    }),
  );
});

test('with location denied, a favourite from "My location" asks where the rider is', async () => {
  const { api } = await start({
    onPhone: [{ ...work, from: here }],
    phone: { permission: 'denied' },
  });

  await tap(/^Work/);
  fireEvent.changeText(await screen.findByLabelText('I am at'), 'linden');
  await tap(/^Lindenstraße 14/);

  await waitFor(() => expect(searched(api)?.from).toBe(places.home.id));
});

test('signing in merges, skips duplicates, and keeps what does not fit until there is room', async () => {
  const { api, open } = await start({
    inAccount: [work, ...errands(48)],
    onPhone: [{ ...work, id: errands(1, 99)[0].id, label: 'Office' }, unnamed, lectures],
  });

  await signInAsRider(api);
  await waitFor(() => expect(screen.getAllByText(/1 more stays on this phone/)).toHaveLength(2));
  expect(labelsInAccount(api).filter(label => !label.startsWith('Errand'))).toEqual(['Work', '']);
  expect(usePhoneFavourites.getState().favourites).toEqual([lectures]);

  await open('EditFavourite', { favourite: work });
  await tap('Delete favourite');
  await tap('Delete');
  await waitFor(() => expect(usePhoneFavourites.getState().favourites).toEqual([]));
  expect(labelsInAccount(api)).toContain('Lectures');
});

test('a save that another phone overtakes keeps both favourites', async () => {
  const { api, open } = await start({ signedIn: true });
  const { write } = api.controls.favourites;
  api.on(favouritesApi.replace, ({ body }) => {
    if (api.requests(favouritesApi.replace).length > 1) return write(body.favourites);

    write([work]);
    throw new Refusal(409, FAVOURITES_CHANGED, 'Your favourites have changed.');
  });

  await open('SaveFavourite', toCampus);
  await saveAs('Uni');

  await screen.findByRole('button', { name: /Marktplatz to Campus/ });
  expect(api.requests(favouritesApi.replace).map(({ body }) => body.revision)).toEqual([1, 2]);
  expect(labelsInAccount(api)).toEqual(['Work', 'Uni']);
});

test('a save whose answer was lost can be repeated', async () => {
  const { api, open } = await start({ signedIn: true });
  api.on(favouritesApi.replace, ({ body }) => {
    const saved = api.controls.favourites.write(body.favourites);
    if (api.requests(favouritesApi.replace).length === 1)
      throw new Refusal(502, 'gateway', 'Lost.');
    return saved;
  });

  await open('SaveFavourite', toCampus);
  await saveAs('Uni');
  await screen.findByText('Lost.');
  await tap('Save');

  await screen.findByRole('button', { name: /Marktplatz to Campus/ });
  expect(labelsInAccount(api)).toEqual(['Uni']);
});

test("an account's favourites are readable offline, need a connection to change, and go at sign-out", async () => {
  const { api, phone, restart } = await start({ signedIn: true, inAccount: [work] });
  await screen.findByText('Work');
  await phone.setOnline(false);
  await restart();

  await tap('Edit favourites');
  await tap('Edit Work');
  await saveAs('Office');
  await screen.findByText('No connection');
  await phone.setOnline(true);
  await tap('Save');
  await screen.findByText('Office');
  expect(labelsInAccount(api)).toEqual(['Office']);

  await act(signOut);
  expect(screen.queryByText('Office')).toBeNull();
});

test('the first three on Home show their next journey, while it is in view and can be read', async () => {
  const { api, open, phone } = await start({ onPhone: errands(4) });

  await waitFor(() =>
    expect(screen.getAllByText('08:09, 3 min late, from Marktplatz')).toHaveLength(3),
  );
  expect(
    screen.getByLabelText(/^Errand 4, Marktplatz to Ringstraße 4, Leave in 4 minutes, Bus 12/),
  ).toBeVisible();
  expect(screen.getByText('Marktplatz to Ringstraße 1')).toBeVisible();

  await open('Preferences');
  const asked = api.requests(journeysApi.plan).length;
  await act(() => refresh(journeysApi.plan));
  expect(api.requests(journeysApi.plan)).toHaveLength(asked);

  await phone.setOnline(false);
  await tap('Back');
  expect(await screen.findByText('Marktplatz to Ringstraße 4')).toBeVisible();
  expect(screen.queryByText(/min late/)).toBeNull();
});
