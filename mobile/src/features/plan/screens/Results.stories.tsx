import { DEFAULT_PREFERENCES } from '@halto/contract';
import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline, refused, stale } from '../../../../../dev/storybook/remote';
import { at, here, journeys, places, stops } from '../../../../../test/fixtures';
import { taxiBusBooking } from '../../../../../test/fixtures/taxiBus';
import type { FoundJourneys } from '../hooks/useJourneySearch';
import { ResultsScreenView } from './ResultsScreen.view';

const more = { loading: false, error: null, load: action('load more') };

const found: FoundJourneys = {
  journeys: [journeys.tightTransfer, journeys.oneBus, journeys.cancelled, journeys.taxiBus],
  direct: [journeys.onFoot, journeys.byBike, journeys.byCar],
  emptyReason: null,
  earlier: more,
  later: more,
};

const meta = {
  title: 'Plan/Results',
  component: ResultsScreenView,
  args: {
    places: { from: here, to: places.university },
    time: { at: at('08:00'), arriveBy: false },
    preferences: DEFAULT_PREFERENCES,
    results: loaded(found),
    onOpen: action('open'),
    onBookTaxiBus: action('book taxi-bus'),
    onSaveFavourite: action('save favourite'),
    onPreferences: action('preferences'),
    onBack: action('back'),
  },
} satisfies Meta<typeof ResultsScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

const stepFree = { ...DEFAULT_PREFERENCES, stepFree: true };
const tomorrow = { departAt: at('05:01', '2027-01-08'), arriveAt: at('05:29', '2027-01-08') };

export const Journeys: Story = {};

export const DisruptedAndTomorrow: Story = {
  args: {
    places: { from: places.library, via: stops.hauptbahnhof, to: stops.technologiepark },
    preferences: stepFree,
    results: loaded({
      ...found,
      direct: [],
      journeys: [journeys.disrupted, { ...journeys.outsideTariff, ...tomorrow }],
    }),
  },
};

export const StopSkippedAndTaxiBusRequested: Story = {
  args: {
    results: loaded({ ...found, journeys: [journeys.stopSkipped, journeys.taxiBus] }),
    bookings: [taxiBusBooking()],
  },
};

export const NoJourneys: Story = {
  args: {
    preferences: stepFree,
    results: loaded({
      journeys: [],
      direct: [journeys.byCar],
      emptyReason: { code: 'preferences', message: 'No journey fits your preferences.' },
      earlier: { reason: null },
      later: { reason: null },
    }),
  },
};

export const FavouriteWithinAWalk: Story = {
  args: {
    isFavourite: true,
    results: loaded({
      journeys: [],
      direct: [{ ...journeys.onFoot, durationMin: 6 }],
      emptyReason: {
        code: 'no_ride_needed',
        message: 'These places are so close that no ride would shorten the way.',
      },
      earlier: { reason: null },
      later: { reason: null },
    }),
  },
};

export const Loading: Story = { args: { results: loading } };
export const Refused: Story = {
  args: { results: refused('This stop is no longer in the timetable.') },
};
export const Offline: Story = { args: { results: offline } };
export const OfflineWithOldResults: Story = {
  args: { results: stale(found), onSearchFromNow: action('search from now') },
};
