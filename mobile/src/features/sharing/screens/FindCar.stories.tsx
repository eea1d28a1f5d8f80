import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline } from '../../../../../dev/storybook/remote';
import { here } from '../../../../../test/fixtures';
import { between, lindauto, nearbyCars, stations } from '../../../../../test/fixtures/sharing';
import { ANY_CAR } from '../utils/carFilter';
import { FindCarScreenView } from './FindCarScreen.view';

const meta = {
  title: 'Sharing/Find a car',
  component: FindCarScreenView,
  args: {
    search: loaded({ operator: lindauto, times: between('10:00', '14:00') }),
    place: { near: here, onChoosePlace: action('choose place') },
    filter: ANY_CAR,
    found: loaded({ cars: nearbyCars, complete: true }),
    onTimes: action('times'),
    onFilter: action('filter'),
    onChoose: action('choose'),
  },
} satisfies Meta<typeof FindCarScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Cars: Story = {};
export const Vans: Story = { args: { filter: { ...ANY_CAR, classes: ['Van'] } } };
export const NoneOfThisKind: Story = {
  args: { filter: { ...ANY_CAR, classes: ['Van'], electric: true } },
};
export const NoneFree: Story = { args: { found: loaded({ cars: [], complete: true }) } };
export const SomeStationsMissing: Story = {
  args: {
    found: loaded({
      cars: [{ ...nearbyCars[0], station: stations.otherOperator }],
      complete: false,
    }),
  },
};
export const Loading: Story = { args: { found: loading } };
export const Offline: Story = { args: { found: offline } };
