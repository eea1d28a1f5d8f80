import { t, type Favourite, type Place } from '@halto/contract';
import { showToast } from '../../../components/ui';
import { useLocation, usePlacePicker } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { myLocation } from '../../../utils';
import { needsPosition, placesToPlan } from '../utils/savedPlaces';

/** Opens a favourite's journeys from now on. */
export function usePlanFavourite(): (favourite: Favourite) => Promise<void> {
  const navigation = useAppNavigation();
  const pickPlace = usePlacePicker();
  const { position, locate } = useLocation();

  async function findRider(): Promise<Place | null> {
    const found = position ?? (await locate());
    // The rider may have gone on to another screen while the phone was looking.
    if (!navigation.isFocused()) return null;
    if (found) return myLocation(found);

    showToast(t('favourites.noPosition.advice'));
    return pickPlace({ title: t('favourites.noPosition.title') });
  }

  return async favourite => {
    const here = needsPosition(favourite) ? await findRider() : undefined;
    if (here !== null) navigation.navigate('Results', placesToPlan(favourite, here));
  };
}
