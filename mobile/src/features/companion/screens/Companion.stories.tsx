import type { Journey } from '@halto/contract';
import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, offline } from '../../../../../dev/storybook/remote';
import { at, journeys } from '../../../../../test/fixtures';
import { commute, staySeated } from '../../../../../test/fixtures/guidedJourneys';
import { CompanionBarView } from '../components/CompanionBar.view';
import type { Progress } from '../utils/stages';
import { CompanionScreenView } from './CompanionScreen.view';

function during(journey: Journey, time: string, heardAt = '08:00'): Progress {
  const heard = { fetchedAt: at(heardAt), liveAt: journey.liveAt && at(heardAt) };
  return { journey: { ...journey, ...heard }, now: Date.parse(at(time)), position: null };
}

const meta = {
  title: 'Companion/Companion',
  component: CompanionScreenView,
  args: {
    progress: during(commute(3), '08:13'),
    refresh: loaded(null),
    isVoiceOn: true,
    areNotificationsOff: false,
    onToggleVoice: action('toggle voice'),
    onOpenSettings: action('open settings'),
    onFindAnotherWay: action('find another way'),
    onHide: action('hide'),
    onEnd: action('end'),
    onDone: action('done'),
  },
} satisfies Meta<typeof CompanionScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const TightTransfer: Story = {};
export const BeforeLeaving: Story = { args: { progress: during(commute(), '06:14') } };
export const Walking: Story = { args: { progress: during(commute(), '08:04:20') } };
export const Boarding: Story = { args: { progress: during(journeys.disrupted, '08:44') } };
export const StayingSeated: Story = { args: { progress: during(staySeated, '08:03') } };
export const MissedConnection: Story = { args: { progress: during(commute(9), '08:16') } };
export const Stranded: Story = { args: { progress: during(journeys.cancelled, '08:28') } };
export const Arrived: Story = { args: { progress: during(commute(), '08:34') } };
export const Over: Story = { args: { progress: null } };

export const OfflineAndSilent: Story = {
  args: {
    progress: during(commute(), '08:24', '07:55'),
    refresh: offline,
    isVoiceOn: false,
    areNotificationsOff: true,
  },
};

export const BarAboveTheTabs: Story = {
  render: () => <CompanionBarView progress={during(commute(3), '08:13')} onOpen={action('open')} />,
};
