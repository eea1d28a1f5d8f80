import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline } from '../../../../../dev/storybook/remote';
import { places, stops } from '../../../../../test/fixtures';
import { PlaceSearchScreenView } from './PlaceSearchScreen.view';

const meta = {
  title: 'Plan/Place search',
  component: PlaceSearchScreenView,
  args: {
    title: 'To',
    stopsOnly: false,
    text: 'univ',
    searched: 'univ',
    matches: loaded({ places: [stops.klinik, places.university, places.street, places.library] }),
    favourites: [],
    recent: [stops.technologiepark, places.home],
    onType: action('type'),
    onChoose: action('choose'),
    onChooseFavourite: action('choose favourite'),
    onMyLocation: action('my location'),
    onClearRecent: action('clear recent'),
  },
} satisfies Meta<typeof PlaceSearchScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Matches: Story = {};
export const Recent: Story = { args: { text: '' } };
export const WithFavourites: Story = {
  args: { text: '', favourites: [places.home, stops.campus] },
};
export const UnmappedNumber: Story = {
  args: {
    text: 'Universitätsstraße 99',
    searched: 'Universitätsstraße 99',
    matches: loaded({ places: [{ ...places.street, unmappedNumber: '99' }] }),
  },
};
export const FirstUse: Story = { args: { text: '', recent: [] } };
export const NothingFound: Story = { args: { text: 'qxz', matches: loaded({ places: [] }) } };
export const Loading: Story = { args: { matches: loading } };
export const Offline: Story = { args: { matches: offline } };
