import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline, stale } from '../../../../../dev/storybook/remote';
import { at, stops } from '../../../../../test/fixtures';
import { activeTripOf, tripOf } from '../../../../../test/fixtures/checkIns';
import { paymentMethods } from '../../../../../test/fixtures/ticketing';
import { ApiError } from '../../../api';
import { Screen } from '../../../components/ui';
import type { StartControls } from '../components/StartTrip';
import { CheckInPanelView } from './CheckInPanel.view';

const idle = { run: action('run'), pending: false, error: null };
const active = { trip: activeTripOf(), isFollowed: true, checkOut: idle };
const whileUsing = { hasAlways: false, onAllowAlways: action('allow') };
const start: StartControls = {
  stop: { ...stops.marktplatz, inArea: true },
  methods: paymentMethods,
  holdsMonthlyTicket: false,
  checkIn: idle,
  onOpenMethods: action('methods'),
};

const meta = {
  title: 'Tickets/Check in',
  parameters: { isTab: true },
  component: CheckInPanelView,
  render: args => (
    <Screen title="Tickets">
      <CheckInPanelView {...args} />
    </Screen>
  ),
  args: {
    history: loaded({ trips: [], owedCents: 0 }),
    active: null,
    unsent: null,
    start,
    location: { ...whileUsing, hasAlways: true },
    onAskAbout: action('ask'),
  },
} satisfies Meta<typeof CheckInPanelView>;

export default meta;
type Story = StoryObj<typeof meta>;

const during = (from: string, to: string, day?: string): { startAt: string; endAt: string } => ({
  startAt: at(from, day),
  endAt: at(to, day),
});
const underWay = { trips: [active.trip], owedCents: 0 };
const back = { startPlace: stops.campus, lastPlace: stops.marktplatz };
const longName = { ...stops.klinik, name: 'Universitätsklinik Nord, Zentrale Notaufnahme' };

export const Ready: Story = {};
export const Guest: Story = {
  args: {
    history: loading,
    start: { ...start, stop: undefined, methods: [] },
    location: whileUsing,
    onSignIn: action('sign in'),
  },
};
export const OutsideTheArea: Story = {
  args: {
    start: {
      ...start,
      stop: { ...stops.seestadt, inArea: false },
      checkIn: {
        ...idle,
        error: new ApiError('refused', {
          code: 'outside_tariff_area',
          message: 'Seestadt is outside the tariff area.',
        }),
      },
    },
  },
};
export const CheckedIn: Story = { args: { active, history: loaded(underWay) } };
export const CheckedInOffline: Story = {
  args: {
    active: { ...active, trip: activeTripOf({ startPlace: longName, startAt: at('06:12') }) },
    history: stale(underWay),
  },
};
export const PermissionWithdrawn: Story = { args: { ...CheckedIn.args, location: whileUsing } };
export const OnAnotherPhone: Story = {
  args: { ...CheckedIn.args, active: { ...active, isFollowed: false } },
};
export const CheckedOutOffline: Story = {
  args: { history: stale(underWay), unsent: { stop: stops.campus, at: at('07:58') } },
};
export const TimedOutOffline: Story = { args: { history: stale(underWay) } };
export const History: Story = {
  args: {
    history: loaded({
      owedCents: 0,
      trips: [
        tripOf(1, { ...during('07:20', '07:38'), ...back, fareCents: 0 }),
        tripOf(2),
        tripOf(6, { ...during('05:40', '05:58'), fareCents: 0, coveredBy: 'Single ticket' }),
        tripOf(3, {
          ...during('17:05', '23:05', '2027-01-06'),
          lastPlace: longName,
          status: 'disputed',
          disputeReason: 'timed_out',
          fareCents: null,
        }),
        tripOf(4, { ...during('08:09', '08:27', '2027-01-06'), status: 'billed' }),
        tripOf(5, {
          ...during('09:30', '09:32', '2027-01-04'),
          status: 'billed',
          exemption: 'no_ride',
          fareCents: 0,
        }),
      ],
    }),
  },
};
export const ChargeRefused: Story = {
  args: {
    start: { ...start, methods: [] },
    history: loaded({
      owedCents: 340,
      trips: [
        tripOf(1, { ...during('08:09', '08:27', '2027-01-06'), status: 'billed', owed: true }),
      ],
    }),
  },
};
export const MonthlyTicketHolder: Story = {
  args: {
    start: { ...start, stop: null, holdsMonthlyTicket: true },
    history: loaded({
      owedCents: 0,
      trips: [tripOf(1, { exemption: 'monthly_ticket', fareCents: 0 })],
    }),
  },
};
export const Loading: Story = { args: { history: loading } };
export const Offline: Story = {
  args: { history: offline, start: { ...start, methods: undefined } },
};
export const NotOnSale: Story = { args: { start: null } };
