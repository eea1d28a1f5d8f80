import type { ErrorBody } from '../basics';
import { metresBetween } from '../geo';
import { t } from '../language';
import { placeName, pointId, type Place } from '../planning';
import type { Favourite } from './favourites';

export const MOST_FAVOURITES = 50;

const SAME_SPOT_METRES = 50;

export function favouriteName({ label, to }: Pick<Favourite, 'label' | 'to'>): string {
  return label || placeName(to);
}

/**
 * The id to plan with for a saved stop, which the planner finds by name and position. The feed's
 * own id may be gone in the next timetable, or name another stop.
 */
export function savedStopId(stop: Place): string {
  return `${pointId(stop)};stop;${stop.name}`;
}

/** A new timetable may change a stop's id, name or position, so any two of them decide. */
export function isSamePlace(one: Place | null, other: Place | null): boolean {
  if (!one || !other) return one === other;

  const hasSameId = one.id === other.id;
  const hasSameName = one.name === other.name;
  if (hasSameId !== hasSameName) return metresBetween(one, other) <= SAME_SPOT_METRES;

  // A saved stop's id holds its name, so another language changes both.
  return (
    hasSameId || (one.kind === 'stop' && other.kind === 'stop' && pointId(one) === pointId(other))
  );
}

export type FavouritePlaces = Pick<Favourite, 'from' | 'via' | 'to'>;

export function hasSamePlaces(one: FavouritePlaces, { from, via, to }: FavouritePlaces): boolean {
  return isSamePlace(one.from, from) && isSamePlace(one.via, via) && isSamePlace(one.to, to);
}

function findDuplicate(list: readonly Favourite[], favourite: Favourite): Favourite | undefined {
  return list.find(other => other.id === favourite.id || hasSamePlaces(other, favourite));
}

/** Why this favourite cannot join the list, or null if it can. */
export function favouriteRefusal(
  list: readonly Favourite[],
  favourite: Favourite,
): ErrorBody | null {
  const duplicate = findDuplicate(list, favourite);
  if (duplicate) {
    return {
      code: 'duplicate_favourite',
      message: t('favourites.refusal.duplicate', { name: favouriteName(duplicate) }),
    };
  }

  if (list.length < MOST_FAVOURITES) return null;
  return {
    code: 'too_many_favourites',
    message: t('favourites.refusal.tooMany', { most: MOST_FAVOURITES }),
  };
}

/** Why these favourites cannot be kept together, or null if they can. */
export function favouriteListRefusal(list: readonly Favourite[]): ErrorBody | null {
  for (const [index, favourite] of list.entries()) {
    const refusal = favouriteRefusal(list.slice(0, index), favourite);
    if (refusal) return refusal;
  }
  return null;
}

/** The list, in which a favourite with no label takes that of its duplicate among the others. */
export function withLabelsOf(
  list: readonly Favourite[],
  others: readonly Favourite[],
): Favourite[] {
  const labelled = others.filter(other => other.label);

  return list.map(favourite => {
    const duplicate = !favourite.label && findDuplicate(labelled, favourite);
    return duplicate ? { ...favourite, label: duplicate.label } : favourite;
  });
}

/** The list with each of the newcomers that is no duplicate and fits, in their order. */
export function mergeFavourites(
  list: readonly Favourite[],
  newcomers: readonly Favourite[],
): Favourite[] {
  const merged = withLabelsOf(list, newcomers);
  for (const favourite of newcomers) {
    if (!favouriteRefusal(merged, favourite)) merged.push(favourite);
  }
  return merged;
}

export function favouritesMissingFrom(
  list: readonly Favourite[],
  candidates: readonly Favourite[],
): Favourite[] {
  return candidates.filter(favourite => !findDuplicate(list, favourite));
}
