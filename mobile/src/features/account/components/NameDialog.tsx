import { displayNameSchema, t } from '@halto/contract';
import { useState, type ReactElement } from 'react';
import type { ActionState } from '../../../api';
import { Button, Dialog, TextField } from '../../../components/ui';

export interface NameDialogProps {
  name: string;
  saving: ActionState;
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
    <Dialog title={t('account.name.title')} message={t('account.name.purpose')} onClose={onClose}>
      <TextField
        label={t('account.name.label')}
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
      <Button label={t('common.save')} busy={saving.pending} onPress={save} />
      <Button label={t('common.cancel')} variant="link" onPress={onClose} />
    </Dialog>
  );
}
