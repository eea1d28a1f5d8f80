import {
  favouriteListRefusal,
  FAVOURITES_CHANGED,
  favouritesApi,
  t,
  type FavouriteList,
} from '@halto/contract';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { ApiError } from '../../errors';
import type { Feature, Services } from '../../feature';
import { favouriteLists } from './tables';

async function readList(db: Queryable, userId: string): Promise<FavouriteList> {
  const { favourites, revision } = favouriteLists;
  const rows = await db
    .select({ favourites, revision })
    .from(favouriteLists)
    .where(eq(favouriteLists.userId, userId));

  return rows.at(0) ?? { favourites: [], revision: 0 };
}

async function replaceList(
  db: Queryable,
  userId: string,
  { favourites, revision }: FavouriteList,
): Promise<FavouriteList> {
  const refusal = favouriteListRefusal(favourites);
  if (refusal) throw new ApiError(422, refusal.code, refusal.message);

  const list = {
    favourites: favourites.map(favourite => ({ ...favourite, userId })),
    revision: revision + 1,
  };
  const isUnchanged = and(eq(favouriteLists.userId, userId), eq(favouriteLists.revision, revision));
  const { rowCount } = await (revision === 0
    ? db
        .insert(favouriteLists)
        .values({ userId, ...list })
        .onConflictDoNothing()
    : db.update(favouriteLists).set(list).where(isUnchanged));

  if (rowCount === 0) {
    throw new ApiError(409, FAVOURITES_CHANGED, t('favourites.refusal.changed'));
  }
  return list;
}

export function createFavourites({ db }: Services): Feature {
  return {
    routes(api) {
      api.serve(favouritesApi.read, ({ customer }) => readList(db, customer.id));
      api.serve(favouritesApi.replace, ({ customer, body }) => replaceList(db, customer.id, body));
    },
  };
}
