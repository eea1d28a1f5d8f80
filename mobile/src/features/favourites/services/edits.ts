import {
  favouriteRefusal,
  FAVOURITES_CHANGED,
  favouritesApi,
  t,
  type Favourite,
} from '@halto/contract';
import { ApiError, call, toApiError } from '../../../api';
import { accountFavourites, usePhoneFavourites } from './stores';

/** Gives the list that it was handed when there is nothing to change. */
type Edit = (list: Favourite[]) => Favourite[];

const MOST_ATTEMPTS = 3;

/** Edits the list as the server has it, and starts over if another phone gets in between. */
export async function editAccountList(edit: Edit, attempt = 1): Promise<Favourite[]> {
  const current = await call(favouritesApi.read);
  await accountFavourites.update(() => current);

  const favourites = edit(current.favourites);
  if (favourites === current.favourites) return favourites;

  try {
    const saved = await call(favouritesApi.replace, { body: { ...current, favourites } });
    await accountFavourites.update(() => saved);
    return saved.favourites;
  } catch (error) {
    if (toApiError(error).code !== FAVOURITES_CHANGED || attempt === MOST_ATTEMPTS) throw error;
    return editAccountList(edit, attempt + 1);
  }
}

export async function editPhoneList(edit: Edit): Promise<void> {
  await usePhoneFavourites.setState(({ favourites }) => ({ favourites: edit(favourites) }));
}

async function editListOf({ userId }: Favourite, edit: Edit): Promise<void> {
  await (userId === null ? editPhoneList(edit) : editAccountList(edit));
}

export function addFavourite(favourite: Favourite): Promise<void> {
  return editListOf(favourite, list => {
    // It is there already if only the answer to an earlier attempt was lost.
    const others = list.filter(({ id }) => id !== favourite.id);
    const refusal = favouriteRefusal(others, favourite);
    if (refusal) throw new ApiError('refused', refusal);

    return [...others, favourite];
  });
}

export function renameFavourite(favourite: Favourite, label: string): Promise<void> {
  return editListOf(favourite, list => {
    if (!list.some(({ id }) => id === favourite.id)) {
      throw new ApiError('refused', {
        code: 'unknown_favourite',
        message: t('favourites.refusal.deleted'),
      });
    }
    return list.map(other => (other.id === favourite.id ? { ...other, label } : other));
  });
}

export function deleteFavourite(favourite: Favourite): Promise<void> {
  return editListOf(favourite, list => list.filter(({ id }) => id !== favourite.id));
}
