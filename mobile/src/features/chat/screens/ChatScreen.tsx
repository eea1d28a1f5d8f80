import { t } from '@halto/contract';
import type { ReactElement } from 'react';
import { useAction } from '../../../api';
import { confirm } from '../../../components/ui';
import { useDevice } from '../../../device';
import { requestSignIn } from '../../../navigation';
import { useRegion, useUser } from '../../../store';
import { useThread } from '../hooks/useThread';
import { registerOnce } from '../services/announcements';
import { loadEarlier } from '../services/thread';
import { chatSender, dropUnsent, sendDraft, setDraft, useUnsent } from '../services/unsent';
import type { Unsent } from '../utils/thread';
import { ChatScreenView } from './ChatScreen.view';

async function confirmAndDiscard(message: Unsent): Promise<void> {
  const isSure = await confirm({
    title: t('chat.discard.question'),
    confirmLabel: t('chat.discard.confirm'),
    cancelLabel: t('chat.discard.keep'),
    destructive: true,
  });
  if (isSure) dropUnsent([message]);
}

export function ChatScreen(): ReactElement {
  const { push } = useDevice();
  const isOffered = useRegion()?.offered.chat ?? true;
  const ridersAccess = useUser() ? 'open' : 'signedOut';
  const { draft, unsent } = useUnsent();
  const failure = chatSender.useFailure();

  const thread = useThread();
  const earlier = useAction(loadEarlier);
  const firstNumber = thread.data?.messages[0]?.number ?? 1;

  return (
    <ChatScreenView
      access={isOffered ? ridersAccess : 'notOffered'}
      thread={thread}
      unsent={unsent}
      failure={failure && (failure.noConnection ? t('chat.message.noConnection') : failure.message)}
      earlierError={earlier.error}
      draft={draft}
      onChangeDraft={setDraft}
      onSend={() => {
        void sendDraft();
        void registerOnce(push);
      }}
      onRetry={chatSender.sendNow}
      onDiscard={confirmAndDiscard}
      onLoadEarlier={() => firstNumber > 1 && earlier.run(firstNumber)}
      onSignIn={requestSignIn}
    />
  );
}
