import { displayNameSchema } from '@halto/contract';
import { useState, type ReactElement } from 'react';
import type { ApiError } from '../../../api';
import { Button, Dialog, TextField } from '../../../components/ui';

export interface NameDialogProps {
  name: string;
  saving: { pending: boolean; error: ApiError | null };
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NameDialog({ name, saving, onSave, onClose }: NameDialogProps): ReactElement {
  const [text, setText] = useState(name);
  const parsed = displayNameSchema.safeParse(text);

  function save(): void {
    if (parsed.success) onSave(parsed.data);
  }

  return (
    <Dialog title="Your name" message="Our service team sees it when you write." onClose={onClose}>
      <TextField
        label="Name"
        value={text}
        error={parsed.error?.issues[0].message ?? saving.error?.message}
        onChangeText={setText}
        onSubmitEditing={save}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        autoFocus
      />
      <Button label="Save" busy={saving.pending} onPress={save} />
      <Button label="Cancel" variant="link" onPress={onClose} />
    </Dialog>
  );
}
