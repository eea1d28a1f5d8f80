import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline } from '../../../../../dev/storybook/remote';
import { at, here, places, stops } from '../../../../../test/fixtures';
import { PlanForm, type PlanFormProps } from '../components/form/PlanForm';
import { NearbyStops, type NearbyStopsProps } from '../components/NearbyStops';
import { PlanScreenView } from './PlanScreen.view';

const emptyDraft = { from: null, via: null, to: null, time: {} };

const meta: Meta<PlanFormProps & NearbyStopsProps> = {
  title: 'Plan/Plan',
  render: args => (
    <PlanScreenView form={<PlanForm {...args} />}>
      <NearbyStops {...args} />
    </PlanScreenView>
  ),
  args: {
    draft: { ...emptyDraft, from: here, to: places.university },
    hasOwnPreferences: false,
    location: 'found',
    stops: loaded({
      stops: [
        { ...stops.marktplatz, distanceMetres: 120 },
        { ...stops.theater, distanceMetres: 340 },
        { ...stops.hauptbahnhof, distanceMetres: 980 },
      ],
    }),
    onChange: action('change'),
    onPick: action('pick'),
    onUseMyLocation: action('use my location'),
    onPreferences: action('preferences'),
    onSearch: action('search'),
    onLocate: action('locate'),
    onFindStop: action('find a stop'),
    onOpenStop: action('open stop'),
  },
};

export default meta;
type Story = StoryObj<PlanFormProps & NearbyStopsProps>;

export const Ready: Story = {};

export const FirstRun: Story = { args: { draft: emptyDraft, location: 'notAsked' } };

export const LocationDenied: Story = {
  args: { draft: emptyDraft, location: 'denied', onUseMyLocation: undefined },
};

export const ViaAndArrival: Story = {
  args: {
    hasOwnPreferences: true,
    stops: loaded({ stops: [] }),
    draft: {
      from: places.home,
      via: stops.hauptbahnhof,
      to: { ...places.library, name: 'Universitätsbibliothek, Zweigstelle Naturwissenschaften' },
      time: { at: at('09:30', '2027-01-08'), arriveBy: true },
    },
  },
};

export const Loading: Story = { args: { stops: loading } };

export const Offline: Story = { args: { stops: offline } };
