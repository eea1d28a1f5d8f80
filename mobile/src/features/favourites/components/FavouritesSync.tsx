import { MOST_FAVOURITES } from '@halto/contract';
import { favouritesSender } from '../services/merge';
import { accountFavourites, usePhoneFavourites } from '../services/stores';

/** Moves the phone's favourites to the account at sign-in, and the rest as room is made. */
export function FavouritesSync(): null {
  const account = accountFavourites.useAnswer().data;
  const hasRoom = account !== undefined && account.favourites.length < MOST_FAVOURITES;
  const onPhone = usePhoneFavourites(({ favourites }) => favourites.length);

  favouritesSender.useRetries(hasRoom ? onPhone : 0);
  return null;
}
