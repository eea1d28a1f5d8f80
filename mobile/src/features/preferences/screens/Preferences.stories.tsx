import { DEFAULT_PREFERENCES } from '@halto/contract';
import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { PreferencesScreenView } from './PreferencesScreen.view';

const meta = {
  title: 'Plan/Preferences',
  component: PreferencesScreenView,
  args: { preferences: DEFAULT_PREFERENCES, onChange: action('change') },
} satisfies Meta<typeof PreferencesScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Defaults: Story = {};

export const Wheelchair: Story = {
  args: {
    preferences: { ...DEFAULT_PREFERENCES, stepFree: true, walkSpeed: 'slow', maxTransfers: 1 },
  },
};
