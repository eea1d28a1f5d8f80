import { favouriteName, t } from '@halto/contract';
import type { ReactElement } from 'react';
import { useAction } from '../../../api';
import { confirm } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation';
import { useFavourites } from '../hooks/useFavourites';
import { useLabelForm } from '../hooks/useLabelForm';
import { deleteFavourite, renameFavourite } from '../services/edits';
import { FavouriteFormScreenView } from './FavouriteFormScreen.view';

export function EditFavouriteScreen({ route }: ScreenProps<'EditFavourite'>): ReactElement {
  const opened = route.params.favourite;
  // It may move from the phone to the account while this screen is open.
  const favourite = useFavourites().all.find(({ id }) => id === opened.id) ?? opened;
  const signedIn = favourite.userId !== null;
  const { label, setLabel, finish } = useLabelForm(opened.label);

  const save = useAction(() => renameFavourite(favourite, label.trim()), {
    signedIn,
    onSuccess: () => finish(t('favourites.form.saved')),
  });
  const remove = useAction(() => deleteFavourite(favourite), {
    signedIn,
    onSuccess: () => finish(t('favourites.form.deleted')),
  });

  async function askToDelete(): Promise<void> {
    const title = t('favourites.form.deleteQuestion', { name: favouriteName(favourite) });
    if (!(await confirm({ title, confirmLabel: t('common.delete'), destructive: true }))) return;

    save.reset();
    remove.run();
  }

  return (
    <FavouriteFormScreenView
      favourite={favourite}
      label={label}
      error={save.error ?? remove.error}
      save={save}
      remove={{ run: askToDelete, pending: remove.pending }}
      onType={setLabel}
    />
  );
}
