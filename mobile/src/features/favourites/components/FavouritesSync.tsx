import { favouritesApi, MOST_FAVOURITES } from '@halto/contract';
import { useQuery } from '@tanstack/react-query';
import { queryKeyOf, recoveryInterval } from '../../../api';
import { useUser } from '../../../store';
import { moveFavouritesToAccount } from '../services/merge';
import { accountFavourites, usePhoneFavourites } from '../services/stores';

/** Moves the phone's favourites to the account at sign-in, and the rest as room is made. */
export function FavouritesSync(): null {
  const account = accountFavourites.useAnswer().data;
  const isFull = (account?.favourites.length ?? 0) >= MOST_FAVOURITES;
  const hasSomeToMove = usePhoneFavourites(({ favourites }) => favourites.length > 0);

  useQuery({
    queryKey: [...queryKeyOf(favouritesApi.replace), 'merge', isFull],
    queryFn: moveFavouritesToAccount,
    enabled: useUser() !== null && account !== undefined && hasSomeToMove,
    staleTime: 0,
    refetchInterval: ({ state }) => recoveryInterval(state.error),
    notifyOnChangeProps: [],
  });
  return null;
}
