import { favouritesApi, type Favourite, type FavouriteList } from '@halto/contract';
import { rider } from '../../fixtures';
import type { StandIn } from '../standIn';

/** A test reads and writes an account's list as the rider's other phone would. */
interface OtherPhone {
  read(): FavouriteList;
  write(favourites: Favourite[]): FavouriteList;
}

export function install({ on }: StandIn): OtherPhone {
  let list: FavouriteList = { favourites: [], revision: 0 };
  const read = (): FavouriteList => list;

  function write(favourites: Favourite[]): FavouriteList {
    const owned = favourites.map(favourite => ({ ...favourite, userId: rider.id }));
    return (list = { favourites: owned, revision: list.revision + 1 });
  }

  on(favouritesApi.read, read);
  on(favouritesApi.replace, ({ body }) => write(body.favourites));

  return { read, write };
}
