import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline, stale } from '../../../../../dev/storybook/remote';
import { chatMessage, lostUmbrella } from '../../../../../test/fixtures/chat';
import { ChatScreenView } from './ChatScreen.view';

const page = { messages: lostUmbrella, agentTyping: false, readNumber: 2 };
const noMessages = loaded({ ...page, messages: [] });
const unsent = [{ id: 'unsent', body: 'It has a wooden handle.' }];

const meta = {
  title: 'Chat/Chat',
  component: ChatScreenView,
  args: {
    access: 'open',
    thread: loaded(page),
    unsent: [],
    failure: null,
    earlierError: null,
    draft: '',
    onChangeDraft: action('change draft'),
    onSend: action('send'),
    onRetry: action('retry'),
    onDiscard: action('discard'),
    onLoadEarlier: action('load earlier'),
    onSignIn: action('sign in'),
  },
} satisfies Meta<typeof ChatScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Conversation: Story = { args: { draft: 'It has a wooden' } };
export const Empty: Story = { args: { thread: noMessages } };
export const SendingWhileAgentTypes: Story = {
  args: { unsent, thread: loaded({ ...page, agentTyping: true }) },
};
export const NotSent: Story = { args: { unsent, failure: 'No connection.', thread: stale(page) } };
export const TooLong: Story = {
  args: {
    draft: 'And another thing. '.repeat(110),
    thread: loaded({
      ...page,
      messages: [
        chatMessage(1, 'agent', `https://transit.example.org/${'lostproperty'.repeat(8)}`),
      ],
    }),
  },
};
export const Loading: Story = { args: { thread: loading } };
export const Offline: Story = { args: { thread: offline } };
export const NotOffered: Story = { args: { access: 'notOffered', thread: noMessages } };
export const NoLongerOffered: Story = { args: { access: 'notOffered' } };
export const SignInEnded: Story = { args: { access: 'signedOut' } };
