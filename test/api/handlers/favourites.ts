import {
  favouriteListRefusal,
  FAVOURITES_CHANGED,
  favouritesApi,
  type Favourite,
  type FavouriteList,
} from '@halto/contract';
import { rider } from '../../fixtures';
import { Refusal, type StandIn } from '../standIn';

/** A test reads and writes an account's list as the rider's other phone would. */
interface OtherPhone {
  read(): FavouriteList;
  write(favourites: Favourite[]): void;
}

export function install({ on }: StandIn): OtherPhone {
  const lists = new Map<string, FavouriteList>();
  const read = (userId = rider.id): FavouriteList =>
    lists.get(userId) ?? { favourites: [], revision: 0 };

  function write(favourites: Favourite[], userId = rider.id): FavouriteList {
    lists.set(userId, {
      favourites: favourites.map(favourite => ({ ...favourite, userId })),
      revision: read(userId).revision + 1,
    });
    return read(userId);
  }

  on(favouritesApi.read, (_, user) => read(user.id));

  on(favouritesApi.replace, ({ body }, user) => {
    const refusal = favouriteListRefusal(body.favourites);
    if (refusal) throw new Refusal(422, refusal.code, refusal.message);
    if (body.revision !== read(user.id).revision)
      throw new Refusal(409, FAVOURITES_CHANGED, 'Your favourites have changed.');

    return write(body.favourites, user.id);
  });

  return { read, write };
}
