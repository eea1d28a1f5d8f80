import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { rider } from '../../../../../test/fixtures';
import { link } from '../../../../../test/fixtures/sharing';
import { CountBadge } from '../../../components/ui';
import { LinkedAccountsSectionView } from '../../sharing/components/link/LinkedAccountsSection.view';
import { AccountScreenView } from './AccountScreen.view';

const section = { operator: link.operator, onPress: action('open link') };

const meta = {
  title: 'Account/Account',
  parameters: { isTab: true },
  component: AccountScreenView,
  args: {
    owner: rider,
    isSignedIn: true,
    offered: { payments: true, chat: true, taxiBusBooking: true },
    linkedAccounts: <LinkedAccountsSectionView {...section} link={link} />,
    chatBadge: <CountBadge count={2} label="2 unread messages" />,
    nameDialog: null,
    onEditName: action('edit name'),
    onOpen: action('open'),
    onSignIn: action('sign in'),
    onSignOut: action('sign out'),
  },
} satisfies Meta<typeof AccountScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

const signedOut = { isSignedIn: false, chatBadge: null, linkedAccounts: null };

export const Customer: Story = {};
export const NewCustomer: Story = {
  args: {
    owner: {
      ...rider,
      displayName: '',
      email: 'a.rider.with.a.very.long.address@mail.example.org',
    },
    linkedAccounts: <LinkedAccountsSectionView {...section} link={null} />,
    chatBadge: null,
  },
};
export const EditingName: Story = {
  args: {
    nameDialog: {
      name: rider.displayName,
      saving: { pending: false, error: null },
      onSave: action('save'),
      onClose: action('close'),
    },
  },
};
export const Guest: Story = { args: { ...signedOut, owner: null } };
export const SignInEnded: Story = { args: signedOut };
