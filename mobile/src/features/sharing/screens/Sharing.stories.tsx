import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline, stale } from '../../../../../dev/storybook/remote';
import { here, places } from '../../../../../test/fixtures';
import {
  between,
  carBooking,
  carDraft,
  fleet,
  pastCarBookings,
  stations,
} from '../../../../../test/fixtures/sharing';
import { SharingScreenView } from './SharingScreen.view';

const nearby = {
  near: here,
  kind: undefined,
  stations: loaded({ stations: Object.values(stations) }),
  onKind: action('kind'),
  onChoosePlace: action('choose place'),
};

const meta = {
  title: 'Sharing/Sharing',
  parameters: { isTab: true },
  component: SharingScreenView,
  args: {
    drafts: [],
    bookings: loaded([]),
    nearby,
    onFindCar: action('find car'),
    onLink: action('link'),
    onResume: action('resume'),
    onDiscard: action('discard'),
    onOpenBooking: action('open booking'),
    onOpenPast: action('open past'),
    onOpenStation: action('open station'),
  },
} satisfies Meta<typeof SharingScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

const lost = carBooking(
  { ...between('18:00', '20:00'), car: fleet[2].car, status: 'cancelled', cancelledBy: 'operator' },
  14,
);
const saved = { draft: carDraft, key: 'first-try', unanswered: null };

export const Stations: Story = {};
export const WithBookings: Story = {
  args: { bookings: loaded([carBooking(), lost, ...pastCarBookings]) },
};
export const LinkExpired: Story = { args: { bookings: loaded([carBooking({ linked: false })]) } };
export const ChangedByOperator: Story = {
  args: { bookings: loaded([carBooking({ operatorChanges: ['station'] })]) },
};
export const UnfinishedBooking: Story = { args: { drafts: [saved] } };
export const UnansweredBooking: Story = {
  args: { drafts: [{ ...saved, unanswered: { earlierIds: [] } }] },
};
export const NoPositionYet: Story = {
  args: {
    nearby: {
      ...nearby,
      near: { ...here, name: 'Lindach' },
      isCentre: true,
      onLocate: action('locate'),
    },
  },
};
export const NothingNearby: Story = {
  args: {
    nearby: {
      ...nearby,
      near: places.university,
      kind: 'bike',
      stations: loaded({ stations: [] }),
    },
  },
};
export const Loading: Story = { args: { nearby: { ...nearby, stations: loading } } };
export const Offline: Story = {
  args: { bookings: stale([carBooking()]), nearby: { ...nearby, stations: offline } },
};
