import { z } from 'zod';
import { instantSchema, typedText } from '../basics';
import { endpoint } from '../endpoint';
import { placeSchema } from '../planning';

export const MAX_FAVOURITE_LABEL_LENGTH = 40;

const favouriteSchema = z.object({
  id: z.uuid(),
  /** Null while it is on a phone alone. The server sets it, whatever it is sent. */
  userId: z.uuid().nullable().default(null),
  from: placeSchema,
  via: placeSchema.nullable().default(null),
  to: placeSchema,
  /** With an empty label, a favourite goes by the name of its destination. */
  label: typedText(MAX_FAVOURITE_LABEL_LENGTH),
  createdAt: instantSchema,
});
export type Favourite = z.infer<typeof favouriteSchema>;

const favouriteListSchema = z.object({
  favourites: z.array(favouriteSchema),
  /** Starts at 0 and rises with each change. A change names the revision that it builds on. */
  revision: z.int().nonnegative(),
});
export type FavouriteList = z.infer<typeof favouriteListSchema>;

/** The code of the refusal of a change that builds on an old revision. */
export const FAVOURITES_CHANGED = 'favourites_changed';

export const favouritesApi = {
  read: endpoint({
    method: 'get',
    path: '/favourites',
    summary: "The customer's favourites and their revision",
    access: 'customer',
    response: favouriteListSchema,
  }),
  replace: endpoint({
    method: 'put',
    path: '/favourites',
    summary: 'Replace the favourites, unless they have changed since the given revision',
    access: 'customer',
    body: favouriteListSchema,
    response: favouriteListSchema,
  }),
};
