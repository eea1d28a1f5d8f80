import type { Feature } from '../../navigation';
import { FavouritesSync } from './components/FavouritesSync';
import { EditFavouriteScreen } from './screens/EditFavouriteScreen';
import { FavouritesScreen } from './screens/FavouritesScreen';
import { SaveFavouriteScreen } from './screens/SaveFavouriteScreen';

export { FavouritesSection } from './components/FavouritesSection';
export { useFavouritePlaces } from './hooks/useFavouritePlaces';
export { useIsFavourite } from './hooks/useFavourites';

export const favouritesFeature: Feature = {
  screens: {
    Favourites: { component: FavouritesScreen, tabBar: true },
    SaveFavourite: { component: SaveFavouriteScreen },
    EditFavourite: { component: EditFavouriteScreen },
  },
  Background: FavouritesSync,
};
