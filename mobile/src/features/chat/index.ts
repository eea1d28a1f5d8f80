import type { Feature } from '../../navigation';
import { ChatBackground } from './components/ChatBackground';
import { UnreadChatBadge } from './components/UnreadChatBadge';
import { ChatScreen } from './screens/ChatScreen';

export { UnreadChatBadge };
export { addToDraft } from './services/unsent';

export const chatFeature: Feature = {
  screens: { Chat: { component: ChatScreen } },
  Background: ChatBackground,
  tabBadges: { Account: UnreadChatBadge },
};
