import type { Favourite, Place } from '@halto/contract';

export type FavouritesRoutes = {
  Favourites: undefined;
  SaveFavourite: { from: Place; via?: Place; to: Place };
  EditFavourite: { favourite: Favourite };
};
