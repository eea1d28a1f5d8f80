import { favouritesApi, type Favourite } from '@halto/contract';
import { createMirror } from '../../../api/mirror';
import { createStoredStore } from '../../../store';

/** A guest's favourites, and those that have not moved to the account. */
export const usePhoneFavourites = createStoredStore<{ favourites: Favourite[] }>({
  name: 'favourites',
  version: 1,
  initial: { favourites: [] },
  owner: 'phone',
});

export const accountFavourites = createMirror({
  name: 'accountFavourites',
  version: 1,
  endpoint: favouritesApi.read,
  request: {},
  signOutWarning: () => null,
});
