import { chatBodySchema, t } from '@halto/contract';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { IconButton, Row, TextField } from '../../../components/ui';
import { useStyles } from '../screens/ChatScreen.styles';

export interface ComposerProps {
  draft: string;
  onChangeDraft: (draft: string) => void;
  onSend: () => void;
}

export function Composer({ draft, onChangeDraft, onSend }: ComposerProps): ReactElement {
  const styles = useStyles();
  // The field has no maxLength, which would silently cut a pasted text.
  const { error } = chatBodySchema.safeParse(draft);

  return (
    <Row style={styles.composer}>
      <TextField
        label={t('chat.composer.label')}
        hideLabel
        placeholder={t('chat.composer.placeholder')}
        multiline
        value={draft}
        onChangeText={onChangeDraft}
        error={draft.trim() && error?.issues[0].message}
        style={styles.fill}
      />
      <IconButton
        icon={SendHorizontal}
        label={t('chat.composer.send')}
        color="onFill"
        disabled={error !== undefined}
        onPress={onSend}
        style={styles.send}
      />
    </Row>
  );
}
