import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline, refused, stale } from '../../../../../dev/storybook/remote';
import { at, lines } from '../../../../../test/fixtures';
import { board, departure } from '../../../../../test/fixtures/departures';
import { DeparturesScreenView } from './DeparturesScreen.view';

const meta = {
  title: 'Departures/Board',
  component: DeparturesScreenView,
  args: {
    stopName: board.stop.name,
    board: loaded(board),
    onPlanFromHere: action('plan from here'),
    onOpenRun: action('open run'),
  },
} satisfies Meta<typeof DeparturesScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

const rareService = [
  departure(lines.bus33, 'Hauptbahnhof', '13:10'),
  departure(lines.bus33, 'Hauptbahnhof', '06:40', { plannedDep: at('06:40', '2027-01-08') }),
];

const longNames = [
  departure(
    { ...lines.bus4, name: 'Flughafen-Express' },
    'Mühlhausen Gewerbegebiet Nord über Universitätsklinik',
    '08:05',
    { platform: '12a', formerPlatform: '3', liveDep: at('09:17') },
  ),
  departure(lines.bus4, 'Technologiepark', '09:20', { platform: 'A', liveDep: at('09:24') }),
];

const liftNotice = { id: 'lift', title: 'The lift to platform 2 is out of order', text: null };

export const Live: Story = {};
export const IntoTomorrow: Story = {
  args: { board: loaded({ ...board, departures: rareService, liveAt: null }) },
};
export const LongNames: Story = {
  args: {
    stopName: 'Lindach Berufsschulzentrum / Friedrich-Ebert-Straße',
    board: loaded({ ...board, departures: longNames, notices: [liftNotice] }),
  },
};
export const NothingLeaves: Story = {
  args: { board: loaded({ ...board, departures: [], liveAt: null }) },
};
export const Loading: Story = { args: { board: loading } };
export const Offline: Story = { args: { board: offline } };
export const Stale: Story = { args: { board: stale({ ...board, liveAt: at('07:55') }) } };
export const UnknownStop: Story = {
  args: { board: refused('We do not know this stop, so please search for it again.') },
};
