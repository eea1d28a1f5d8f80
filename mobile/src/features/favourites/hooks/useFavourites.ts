import {
  favouritesMissingFrom,
  hasSamePlaces,
  MOST_FAVOURITES,
  type Favourite,
} from '@halto/contract';
import type { Remote } from '../../../api';
import { useUser } from '../../../store';
import type { FavouritesRoutes } from '../routes';
import { accountFavourites, usePhoneFavourites } from '../services/stores';
import { placesToSave } from '../utils/savedPlaces';

export interface Favourites {
  /** Those of the account and those of the phone, newest first. */
  all: Favourite[];
  /** How many of them stay on the phone because the account is full. */
  overflow: number;
  /** The reading of the account's list. Null for a guest. */
  account: Remote<unknown> | null;
}

export function useFavourites(): Favourites {
  const account = accountFavourites.useAnswer();
  const inAccount = account.data?.favourites ?? [];
  const onPhone = favouritesMissingFrom(inAccount, usePhoneFavourites().favourites);

  return {
    all: [...inAccount, ...onPhone].sort(
      (one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt),
    ),
    overflow: inAccount.length >= MOST_FAVOURITES ? onPhone.length : 0,
    account: useUser() ? account : null,
  };
}

export function useIsFavourite(places: FavouritesRoutes['SaveFavourite']): boolean {
  return useFavourites().all.some(favourite => hasSamePlaces(favourite, placesToSave(places)));
}
