import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation';
import { useFavourites } from '../hooks/useFavourites';
import { usePlanFavourite } from '../hooks/usePlanFavourite';
import { FavouritesScreenView } from './FavouritesScreen.view';

export function FavouritesScreen({ navigation }: ScreenProps<'Favourites'>): ReactElement {
  return (
    <FavouritesScreenView
      {...useFavourites()}
      onPlan={usePlanFavourite()}
      onEdit={favourite => navigation.navigate('EditFavourite', { favourite })}
    />
  );
}
