import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { region } from '../../../../../test/fixtures';
import { PrivacyScreenView } from './PrivacyScreen.view';

const meta = {
  title: 'Account/Privacy',
  component: PrivacyScreenView,
  args: {
    credits: [...region.credits, { name: 'Lindauto', url: null }],
    onOpen: action('open'),
  },
} satisfies Meta<typeof PrivacyScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const WithCredits: Story = {};
export const NeverConnected: Story = { args: { credits: [] } };
