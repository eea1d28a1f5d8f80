import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { rider } from '../../../../../test/fixtures';
import { SignInScreenView } from './SignInScreen.view';

const meta = {
  title: 'Account/Sign in',
  component: SignInScreenView,
  args: {
    sentTo: null,
    text: '',
    error: null,
    wasSignedOut: false,
    sentAgain: false,
    sending: false,
    signingIn: false,
    onType: action('type'),
    onSubmit: action('submit'),
    onSendAgain: action('send again'),
    onChangeAddress: action('change address'),
    onPrivacy: action('privacy'),
  },
} satisfies Meta<typeof SignInScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Address: Story = {};
export const BadAddress: Story = {
  args: { text: 'rider@', error: 'Enter an e-mail address such as name@example.org.' },
};
export const SignedOut: Story = { args: { text: rider.email, wasSignedOut: true } };
export const Code: Story = { args: { sentTo: rider.email } };
export const WrongCode: Story = {
  args: { sentTo: rider.email, text: '481516', error: 'That code is not right.' },
};
export const SentAgain: Story = { args: { sentTo: rider.email, sentAgain: true } };
