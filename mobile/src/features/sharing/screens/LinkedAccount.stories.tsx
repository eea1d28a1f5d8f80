import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, offline } from '../../../../../dev/storybook/remote';
import { link } from '../../../../../test/fixtures/sharing';
import { ApiError } from '../../../api';
import { LinkedAccountScreenView } from './LinkedAccountScreen.view';

const meta = {
  title: 'Sharing/Linked account',
  component: LinkedAccountScreenView,
  args: {
    link: loaded(link),
    isNeeded: false,
    unlinking: { pending: false, error: null },
    onLink: action('link'),
    onUnlink: action('unlink'),
  },
} satisfies Meta<typeof LinkedAccountScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

const error = new ApiError('unreachable');

export const Linked: Story = {};
export const Expired: Story = { args: { link: loaded({ ...link, status: 'expired' }) } };
export const CarOut: Story = { args: { isNeeded: true } };
export const UnlinkFailed: Story = { args: { unlinking: { pending: false, error } } };
export const NotLinked: Story = { args: { link: loaded(null) } };
export const Offline: Story = { args: { link: offline } };
