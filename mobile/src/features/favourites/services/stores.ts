import {
  favouritesApi,
  favouritesMissingFrom,
  t,
  withLabelsOf,
  type Favourite,
} from '@halto/contract';
import { createMirror } from '../../../api/mirror';
import { createStoredStore, currentSession } from '../../../store';

interface PhoneFavourites {
  /** A guest's. From a sign-in on they are that account's, and stay until it has taken them. */
  favourites: Favourite[];
  /** What an account had not taken when it signed out. Nobody sees it until that one is back. */
  setAside: { userId: string; favourites: Favourite[] }[];
}

export const usePhoneFavourites = createStoredStore<PhoneFavourites>({
  name: 'favourites',
  version: 1,
  initial: { favourites: [], setAside: [] },
  owner: 'phone',
  leftovers: 'setAside',
  beforeWipe: setFavouritesAside,
  signOutWarning: ({ favourites }) =>
    favourites.length > 0 ? t('favourites.signOutWarning') : null,
});

async function setFavouritesAside({ favourites, setAside }: PhoneFavourites): Promise<void> {
  const { userId } = currentSession();
  if (!userId || favourites.length === 0) return;

  await usePhoneFavourites.setState({
    favourites: [],
    setAside: [...setAside, { userId, favourites }],
  });
}

export async function bringFavouritesBack(): Promise<void> {
  const { favourites, setAside } = usePhoneFavourites.getState();
  const own = setAside.find(({ userId }) => userId === currentSession().userId);
  if (!own) return;

  await usePhoneFavourites.setState({
    favourites: [
      ...withLabelsOf(own.favourites, favourites),
      ...favouritesMissingFrom(own.favourites, favourites),
    ],
    setAside: setAside.filter(other => other !== own),
  });
}

export const accountFavourites = createMirror({
  name: 'accountFavourites',
  version: 1,
  endpoint: favouritesApi.read,
  request: {},
  signOutWarning: () => null,
});
