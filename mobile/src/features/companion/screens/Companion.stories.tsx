import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, offline } from '../../../../../dev/storybook/remote';
import { during } from '../../../../../dev/storybook/whereabouts';
import { at, journeys, stops } from '../../../../../test/fixtures';
import { commute, staySeated } from '../../../../../test/fixtures/guidedJourneys';
import { CompanionBarView } from '../components/CompanionBar.view';
import { CompanionScreenView } from './CompanionScreen.view';

const meta = {
  title: 'Companion/Companion',
  component: CompanionScreenView,
  args: {
    whereabouts: during(commute(3), '08:13'),
    refresh: loaded(null),
    isVoiceOn: true,
    areNotificationsOff: false,
    onToggleVoice: action('toggle voice'),
    onOpenSettings: action('open settings'),
    onFindAnotherWay: action('find another way'),
    onConfirmAboard: action('confirm aboard'),
    onHide: action('hide'),
    onEnd: action('end'),
    onDone: action('done'),
  },
} satisfies Meta<typeof CompanionScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const TightTransfer: Story = {};
export const BeforeLeaving: Story = { args: { whereabouts: during(commute(), '06:14') } };
export const Walking: Story = { args: { whereabouts: during(commute(), '08:04:20') } };
export const Boarding: Story = { args: { whereabouts: during(journeys.disrupted, '08:44') } };
export const StayingSeated: Story = { args: { whereabouts: during(staySeated, '08:03') } };
export const MissedConnection: Story = { args: { whereabouts: during(commute(9), '08:16') } };
export const Stranded: Story = { args: { whereabouts: during(journeys.cancelled, '08:28') } };
export const LeftBehind: Story = {
  args: { whereabouts: during(commute(), '08:08', stops.marktplatz) },
};
export const LeftBehindOrLate: Story = {
  args: { whereabouts: during(commute(), '08:22', stops.hauptbahnhof) },
};
export const Arrived: Story = { args: { whereabouts: during(commute(), '08:34') } };
export const Over: Story = { args: { whereabouts: null } };

export const OfflineAndSilent: Story = {
  args: {
    whereabouts: during({ ...commute(), liveAt: at('07:55') }, '08:24'),
    refresh: offline,
    isVoiceOn: false,
    areNotificationsOff: true,
  },
};

export const BarAboveTheTabs: Story = {
  render: () => (
    <CompanionBarView whereabouts={during(commute(3), '08:13')} onOpen={action('open')} />
  ),
};
