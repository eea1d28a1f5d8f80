import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { offline } from '../../../../../dev/storybook/remote';
import { here } from '../../../../../test/fixtures';
import { favourites } from '../../../../../test/fixtures/favourites';
import { FavouriteFormScreenView } from './FavouriteFormScreen.view';

const meta = {
  title: 'Favourites/Form',
  component: FavouriteFormScreenView,
  args: {
    favourite: favourites.lectures,
    label: '',
    error: null,
    save: { run: action('save'), pending: false },
    onType: action('type'),
  },
} satisfies Meta<typeof FavouriteFormScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const New: Story = {};
export const FromMyLocation: Story = {
  args: { favourite: { ...favourites.work, from: here }, label: 'Work' },
};
export const Refused: Story = {
  args: {
    refusal: {
      message: 'This journey is already a favourite: “Lectures”.',
      onShowAll: action('show all'),
    },
  },
};
export const Offline: Story = { args: { label: 'Lectures', error: offline.error } };
export const Edit: Story = {
  args: {
    label: 'Lectures',
    remove: { run: action('delete'), pending: false },
  },
};
