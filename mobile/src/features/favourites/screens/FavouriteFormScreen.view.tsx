import { MAX_FAVOURITE_LABEL_LENGTH, type Favourite } from '@halto/contract';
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
  title: string;
  favourite: Favourite;
  label: string;
  /** Why it cannot be saved under any name. */
  refusal?: { message: string; onShowAll: () => void } | null;
  error: ApiError | null;
  save: Command;
  remove?: Command;
  onType: (label: string) => void;
  onBack: () => void;
}

function Places({ favourite }: { favourite: Favourite }): ReactElement {
  return (
    <>
      <List>
        <KeyValueRow label="From" value={favourite.from.name} />
        {favourite.via && <KeyValueRow label="Via" value={favourite.via.name} />}
        <KeyValueRow label="To" value={favourite.to.name} />
      </List>
      {needsPosition(favourite) && (
        <Text variant="caption">
          “My location” is wherever you are when you tap the favourite. Your position is not saved.
        </Text>
      )}
    </>
  );
}

export function FavouriteFormScreenView(props: FavouriteFormScreenViewProps): ReactElement {
  const { title, favourite, label, refusal, error, save, remove, onType, onBack } = props;

  if (refusal) {
    return (
      <Screen
        title={title}
        onBack={onBack}
        footer={<Button label="Show favourites" onPress={refusal.onShowAll} />}
      >
        <Banner tone="danger" icon={CircleAlert} message={refusal.message} />
        <Places favourite={favourite} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label="Save" busy={save.pending} disabled={remove?.pending} onPress={save.run} />
        </>
      }
    >
      <TextField
        label="Name"
        hint={`Such as Work or Home, in up to ${MAX_FAVOURITE_LABEL_LENGTH} characters`}
        placeholder={favourite.to.name}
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
          label="Delete favourite"
          variant="dangerLink"
          busy={remove.pending}
          disabled={save.pending}
          onPress={remove.run}
        />
      )}
    </Screen>
  );
}
