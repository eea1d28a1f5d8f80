import type { Favourite, FavouritePlaces, Place } from '@halto/contract';
import { isMyLocation, plainPlace, withLastingId } from '../../../utils';
import { randomUuid } from '../../../utils/randomUuid';
import type { FavouritesRoutes } from '../routes';

/** "My location" means wherever the rider then is, so no position of theirs reaches an account. */
function toSave(place: Place): Place {
  return plainPlace(isMyLocation(place) ? { ...place, id: 'my-location', lat: 0, lon: 0 } : place);
}

export function placesToSave({
  from,
  via,
  to,
}: FavouritesRoutes['SaveFavourite']): FavouritePlaces {
  return { from: toSave(from), via: via ? toSave(via) : null, to: toSave(to) };
}

export function newFavourite(places: FavouritesRoutes['SaveFavourite'], now: Date): Favourite {
  return {
    id: randomUuid(),
    userId: null,
    ...placesToSave(places),
    label: '',
    createdAt: now.toISOString(),
  };
}

export function needsPosition({ from, via, to }: Favourite): boolean {
  return [from, via, to].some(place => place !== null && isMyLocation(place));
}

/** A favourite's places as a search takes them. `here` stands in for "My location". */
export function placesToPlan(
  { from, via, to }: Favourite,
  here?: Place,
): FavouritesRoutes['SaveFavourite'] {
  function toPlan(place: Place): Place {
    return here && isMyLocation(place) ? here : withLastingId(place);
  }

  return { from: toPlan(from), via: via ? toPlan(via) : undefined, to: toPlan(to) };
}
