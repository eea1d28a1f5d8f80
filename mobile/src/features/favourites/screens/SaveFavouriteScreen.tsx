import { favouriteRefusal, t } from '@halto/contract';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../../api';
import type { ScreenProps } from '../../../navigation';
import { currentSession, now, useAccountOwner } from '../../../store';
import { useFavourites } from '../hooks/useFavourites';
import { useLabelForm } from '../hooks/useLabelForm';
import { addFavourite } from '../services/edits';
import { newFavourite } from '../utils/savedPlaces';
import { FavouriteFormScreenView } from './FavouriteFormScreen.view';

export function SaveFavouriteScreen({
  navigation,
  route,
}: ScreenProps<'SaveFavourite'>): ReactElement {
  const [favourite] = useState(() => newFavourite(route.params, now()));
  const { label, setLabel, finish } = useLabelForm('');
  const others = useFavourites().all.filter(({ id }) => id !== favourite.id);
  const refusal = favouriteRefusal(others, favourite);

  const save = useAction(
    () => addFavourite({ ...favourite, label: label.trim(), userId: currentSession().userId }),
    { signedIn: useAccountOwner() !== null, onSuccess: () => finish(t('favourites.form.added')) },
  );

  function showAll(): void {
    save.reset();
    navigation.navigate('Favourites');
  }

  return (
    <FavouriteFormScreenView
      favourite={favourite}
      label={label}
      refusal={refusal && { message: refusal.message, onShowAll: showAll }}
      error={save.error}
      save={save}
      onType={setLabel}
    />
  );
}
