import { isSamePlace, type ListedPlace } from '@halto/contract';
import { createStoredStore } from '../../../store';
import { withLastingId } from '../../../utils';

const MOST_RECENT_PLACES = 10;

/** Never leaves the phone. */
export const useRecentPlaces = createStoredStore<{ places: ListedPlace[] }>({
  name: 'recentPlaces',
  version: 1,
  initial: { places: [] },
  owner: 'account',
});

export function rememberPlace(chosen: ListedPlace): void {
  const place = { ...withLastingId(chosen), distanceMetres: null, unmappedNumber: undefined };
  const others = useRecentPlaces
    .getState()
    .places.filter(other => other.kind !== place.kind || !isSamePlace(other, place));
  const places = [place, ...others].slice(0, MOST_RECENT_PLACES);

  useRecentPlaces.setState({ places });
}

export function clearRecentPlaces(): void {
  useRecentPlaces.setState({ places: [] });
}
