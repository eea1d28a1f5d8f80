import { t } from '@halto/contract';
import type { ReactElement } from 'react';
import { CountBadge } from '../../../components/ui';
import { useChatStatus } from '../hooks/useChatStatus';

export function UnreadChatBadge(): ReactElement {
  const unread = useChatStatus()?.unread ?? 0;
  return <CountBadge count={unread} label={t('chat.unread', { count: unread })} />;
}
