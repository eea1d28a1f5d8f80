import type { ReactElement } from 'react';
import { CountBadge } from '../../../components/ui';
import { countOf } from '../../../utils';
import { useChatStatus } from '../hooks/useChatStatus';

export function UnreadChatBadge(): ReactElement {
  const unread = useChatStatus()?.unread ?? 0;
  return <CountBadge count={unread} label={countOf(unread, 'unread message')} />;
}
