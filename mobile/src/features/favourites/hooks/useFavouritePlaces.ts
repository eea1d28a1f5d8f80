import { isSamePlace, t, type ListedPlace, type Place, type TextKey } from '@halto/contract';
import { isMyLocation, withLastingId } from '../../../utils';
import { useFavourites } from './useFavourites';

const CATEGORIES: Record<Place['kind'], TextKey> = {
  stop: 'planning.category.stop',
  address: 'planning.category.address',
  poi: 'planning.category.place',
};

/** Each place of the favourites once, newest first. Its favourite's label tells it from namesakes. */
export function useFavouritePlaces(): ListedPlace[] {
  return useFavourites()
    .all.flatMap(({ from, via, to, label }) =>
      [to, from, via].flatMap(place => (place && !isMyLocation(place) ? { place, label } : [])),
    )
    .filter(({ place }, at, all) => all.findIndex(other => isSamePlace(other.place, place)) === at)
    .map(({ place, label }) => ({
      ...withLastingId(place),
      category: t(CATEGORIES[place.kind]),
      locality: label || null,
      lines: [],
      distanceMetres: null,
    }));
}
