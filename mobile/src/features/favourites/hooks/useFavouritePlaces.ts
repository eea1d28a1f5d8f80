import { isSamePlace, t, type ListedPlace, type Place } from '@halto/contract';
import { isMyLocation, withLastingId } from '../../../utils';
import { useFavourites } from './useFavourites';

/** Each place of the favourites once, newest first. Its favourite's label tells it from namesakes. */
export function useFavouritePlaces(): ListedPlace[] {
  return useFavourites()
    .all.flatMap(({ from, via, to, label }) =>
      [to, from, via].flatMap(place => (place && !isMyLocation(place) ? { place, label } : [])),
    )
    .filter(({ place }, at, all) => all.findIndex(other => isSamePlace(other.place, place)) === at)
    .map(({ place, label }) => ({
      ...withLastingId(place),
      category: t(`favourites.placeKind.${place.kind}`),
      locality: label || null,
      lines: [],
      distanceMetres: null,
    }));
}
