import { t, type ChatPage } from '@halto/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ApiError, Remote } from '../../../api';
import { ErrorBanner, QueryState } from '../../../components/common';
import { Badge, Banner, Button, EmptyState, Screen } from '../../../components/ui';
import { useIsOnline } from '../../../hooks';
import { Composer, type ComposerProps } from '../components/Composer';
import type { UnsentActions } from '../components/MessageRow';
import { Thread } from '../components/Thread';
import { threadItems, type Failure, type Unsent } from '../utils/thread';
import { useStyles } from './ChatScreen.styles';

interface ChatScreenViewProps extends ComposerProps, UnsentActions {
  access: 'open' | 'notOffered' | 'signedOut';
  thread: Remote<ChatPage>;
  unsent: Unsent[];
  failure: Failure;
  earlierError: ApiError | null;
  onLoadEarlier: () => void;
  onSignIn: () => void;
}

const notOffered = () =>
  ({
    icon: MessageCircleOff,
    tone: 'neutral',
    title: t('chat.notOffered.title'),
    message: t('chat.notOffered.message'),
  }) as const;

const invitation = () =>
  ({
    icon: MessageCircle,
    title: t('chat.invitation.title'),
    message: t('chat.invitation.message'),
  }) as const;

function Footer(props: ChatScreenViewProps): ReactElement {
  if (props.access === 'notOffered') return <Banner {...notOffered()} />;
  if (props.access === 'signedOut')
    return <Button label={t('chat.signIn')} onPress={props.onSignIn} />;
  return <Composer {...props} />;
}

export function ChatScreenView(props: ChatScreenViewProps): ReactElement {
  const styles = useStyles();
  const { access, thread, unsent, failure, earlierError, onLoadEarlier } = props;
  const messages = thread.data?.messages;
  const items = useMemo(
    () => threadItems(messages ?? [], unsent, failure),
    [messages, unsent, failure],
  );

  const hasNotice = !useIsOnline() || thread.error !== null || earlierError !== null;
  const isEmpty = items.length === 0 && (messages !== undefined || access !== 'open');
  const isClosed = isEmpty && access === 'notOffered';

  return (
    <Screen title={t('chat.title')} scroll={false} footer={!isClosed && <Footer {...props} />}>
      {access === 'open' && (
        <View style={[styles.notices, hasNotice && styles.noticesShown]}>
          <QueryState query={thread} asOf={null} compact={items.length > 0} />
          {!thread.error && <ErrorBanner error={earlierError} onRetry={onLoadEarlier} />}
        </View>
      )}
      <View style={[styles.fill, isEmpty && styles.empty]}>
        {isEmpty && <EmptyState {...(isClosed ? notOffered() : invitation())} />}
        {items.length > 0 && <Thread {...props} items={items} />}
        <View collapsable={false} aria-live="polite" style={styles.typing}>
          {thread.data?.agentTyping && !thread.error && (
            <Badge tone="primary" label={t('chat.typing')} />
          )}
        </View>
      </View>
    </Screen>
  );
}
