import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline, refused } from '../../../../../dev/storybook/remote';
import { at, position } from '../../../../../test/fixtures';
import { between, fleet, lindauto, stations } from '../../../../../test/fixtures/sharing';
import { MobilityDetailScreenView } from './MobilityDetailScreen.view';

const [zoe, caddy, corolla] = fleet;
const taken = { ...corolla, price: null, nextFree: between('15:30', '18:30') };

const choice = {
  operator: lindauto,
  times: between('14:00', '17:00'),
  offers: loaded({ cars: [zoe, caddy, taken], alternatives: null }),
  selected: zoe,
  onSelect: action('select'),
};

const meta = {
  title: 'Sharing/Mobility detail',
  component: MobilityDetailScreenView,
  args: {
    station: loaded(stations.theaterplatz),
    operator: loaded(lindauto),
    choice,
    position,
    offersLink: false,
    booking: false,
    onTimes: action('times'),
    onOpenStation: action('open station'),
    onPlanJourney: action('plan journey'),
    onBook: action('book'),
    onLink: action('link'),
  },
} satisfies Meta<typeof MobilityDetailScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

const alternatives = { nextFree: taken.nextFree, nearestStation: stations.hauptbahnhof };
const unlisted = {
  ...zoe,
  busyTimes: null,
  car: { ...zoe.car, name: 'Any small car with an automatic gearbox', fuel: null, rangeKm: null },
};
const weekend = { pickUpAt: at('16:00', '2027-01-08'), returnAt: at('09:00', '2027-01-11') };

export const Cars: Story = {};
export const NotLinked: Story = { args: { offersLink: true } };
export const SeveralDays: Story = {
  args: {
    choice: { ...choice, times: weekend, offers: loaded({ cars: fleet, alternatives: null }) },
  },
};
export const NothingFree: Story = {
  args: {
    choice: { ...choice, selected: undefined, offers: loaded({ cars: [taken], alternatives }) },
  },
};
export const ChosenCarNotFree: Story = {
  args: { choice: { ...choice, selected: undefined, unavailable: taken.car } },
};
export const NoFreeTimesListed: Story = {
  args: {
    choice: {
      ...choice,
      selected: unlisted,
      offers: loaded({ cars: [unlisted], alternatives: null }),
    },
  },
};
export const OperatorDown: Story = {
  args: {
    choice: {
      ...choice,
      selected: undefined,
      offers: refused('Lindauto cannot be reached right now.'),
    },
  },
};
export const Bikes: Story = { args: { station: loaded(stations.bikes), choice: null } };
export const Closed: Story = { args: { station: loaded(stations.closed), choice: null } };
export const CarsOfAnotherOperator: Story = {
  args: { station: loaded(stations.otherOperator), choice: null },
};
export const Loading: Story = { args: { station: loading, choice: null } };
export const Offline: Story = { args: { station: offline, choice: null } };
