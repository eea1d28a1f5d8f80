import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation';
import { useFavourites } from '../hooks/useFavourites';
import { usePlanFavourite } from '../hooks/usePlanFavourite';
import { FavouritesSectionView } from './FavouritesSection.view';

export function FavouritesSection(): ReactElement {
  const navigation = useAppNavigation();

  return (
    <FavouritesSectionView
      {...useFavourites()}
      onPlan={usePlanFavourite()}
      onShowAll={() => navigation.navigate('Favourites')}
    />
  );
}
