import { MAX_FAVOURITE_LABEL_LENGTH, placeName, t, type Favourite } from '@halto/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import type { ApiError } from '../../../api';
import { ErrorBanner } from '../../../components/common';
import { Banner, Button, KeyValueRow, List, Screen, Text, TextField } from '../../../components/ui';
import { needsPosition } from '../utils/savedPlaces';

interface Command {
  run: () => void;
  pending: boolean;
}

interface FavouriteFormScreenViewProps {
  favourite: Favourite;
  label: string;
  /** Why it cannot be saved under any name. */
  refusal?: { message: string; onShowAll: () => void } | null;
  error: ApiError | null;
  save: Command;
  remove?: Command;
  onType: (label: string) => void;
}

function Places({ favourite }: { favourite: Favourite }): ReactElement {
  return (
    <>
      <List>
        <KeyValueRow label={t('favourites.form.from')} value={placeName(favourite.from)} />
        {favourite.via && (
          <KeyValueRow label={t('favourites.form.via')} value={placeName(favourite.via)} />
        )}
        <KeyValueRow label={t('favourites.form.to')} value={placeName(favourite.to)} />
      </List>
      {needsPosition(favourite) && (
        <Text variant="caption">{t('favourites.form.myLocationNote')}</Text>
      )}
    </>
  );
}

export function FavouriteFormScreenView(props: FavouriteFormScreenViewProps): ReactElement {
  const { favourite, label, refusal, error, save, remove, onType } = props;
  const title = t(remove ? 'favourites.form.editTitle' : 'favourites.form.saveTitle');

  if (refusal) {
    return (
      <Screen
        title={title}
        footer={<Button label={t('favourites.form.showAll')} onPress={refusal.onShowAll} />}
      >
        <Banner tone="danger" icon={CircleAlert} message={refusal.message} />
        <Places favourite={favourite} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('common.save')}
            busy={save.pending}
            disabled={remove?.pending}
            onPress={save.run}
          />
        </>
      }
    >
      <TextField
        label={t('favourites.form.name')}
        hint={t('favourites.form.nameHint', { most: MAX_FAVOURITE_LABEL_LENGTH })}
        placeholder={placeName(favourite.to)}
        value={label}
        onChangeText={onType}
        maxLength={MAX_FAVOURITE_LABEL_LENGTH}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => save.run()}
      />
      <Places favourite={favourite} />
      {remove && (
        <Button
          label={t('favourites.form.delete')}
          variant="dangerLink"
          busy={remove.pending}
          disabled={save.pending}
          onPress={remove.run}
        />
      )}
    </Screen>
  );
}
