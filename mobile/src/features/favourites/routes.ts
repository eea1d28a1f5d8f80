import type { Place } from '@halto/contract';

export type FavouritesRoutes = { SaveFavourite: { from: Place; via?: Place; to: Place } };
