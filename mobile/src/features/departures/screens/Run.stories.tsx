import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline, refused, stale } from '../../../../../dev/storybook/remote';
import { commute, delayed } from '../../../../../test/fixtures/guidedJourneys';
import { busRun } from '../../../../../test/fixtures/underWay';
import { RunScreenView } from './RunScreen.view';

const [, bus] = commute().legs;

const meta = {
  title: 'Departures/Run',
  component: RunScreenView,
  args: { ride: bus, run: loaded(busRun), onOpenStop: action('open stop') },
} satisfies Meta<typeof RunScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const FromAJourney: Story = {};
export const FromABoard: Story = { args: { ride: { ...bus, to: undefined } } };
export const LateAndDiverted: Story = {
  args: {
    run: loaded({
      ...busRun,
      calls: busRun.calls.map((call, index) => ({
        ...delayed(call, index),
        skipped: call.name === 'Rathaus',
      })),
      notices: [{ id: 'works', title: 'Roadworks at Rathaus', text: 'Please use Marktplatz.' }],
    }),
  },
};
export const Cancelled: Story = { args: { run: loaded({ ...busRun, cancelled: true }) } };
export const Loading: Story = { args: { run: loading } };
export const Offline: Story = { args: { run: offline } };
export const SignalLost: Story = { args: { run: stale({ ...busRun, liveAt: null }) } };
export const OlderTimetable: Story = {
  args: { run: refused('This run is from an older timetable.') },
};
