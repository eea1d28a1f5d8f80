import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation';
import { useFavourites } from '../hooks/useFavourites';
import { useNextJourney } from '../hooks/useNextJourney';
import { usePlanFavourite } from '../hooks/usePlanFavourite';
import type { LiveRowProps } from './FavouriteList';
import { FavouritesSectionView } from './FavouritesSection.view';
import { NextJourneyRow } from './NextJourneyRow';

function LiveRow({ favourite, onPress, children }: LiveRowProps): ReactElement {
  const next = useNextJourney(favourite);
  return next ? <NextJourneyRow favourite={favourite} next={next} onPress={onPress} /> : children;
}

export function FavouritesSection(): ReactElement {
  const navigation = useAppNavigation();

  return (
    <FavouritesSectionView
      {...useFavourites()}
      LiveRow={LiveRow}
      onPlan={usePlanFavourite()}
      onShowAll={() => navigation.navigate('Favourites')}
    />
  );
}
