import { DEFAULT_PREFERENCES } from '@halto/contract';
import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline, refused, stale } from '../../../../../dev/storybook/remote';
import { at, here, journeys, places, stops } from '../../../../../test/fixtures';
import { results } from '../../../../../test/fixtures/results';
import { taxiBusBooking } from '../../../../../test/fixtures/taxiBus';
import type { Remote } from '../../../api';
import type { FoundJourneys } from '../hooks/useJourneySearch';
import { ResultsScreenView } from './ResultsScreen.view';

const more = { loading: false, error: null, load: action('load more') };

const found: FoundJourneys = {
  journeys: [
    journeys.tightTransfer,
    journeys.oneBus,
    journeys.cancelled,
    results.longDistance,
    journeys.taxiBus,
  ],
  firstPage: [],
  direct: [journeys.onFoot, journeys.byBike, journeys.byCar],
  emptyReason: null,
  earlier: more,
  later: more,
};

function nothing(
  code: string,
  message: string,
  rest?: Partial<FoundJourneys>,
): Remote<FoundJourneys> {
  const end = { reason: message };
  return loaded({
    ...found,
    journeys: [],
    direct: [],
    emptyReason: { code, message },
    earlier: end,
    later: end,
    ...rest,
  });
}

const meta = {
  title: 'Plan/Results',
  component: ResultsScreenView,
  args: {
    places: { from: here, to: places.university },
    time: {},
    searchedAt: at('08:00'),
    preferences: DEFAULT_PREFERENCES,
    results: loaded(found),
    onOpen: action('open'),
    onBookTaxiBus: action('book taxi-bus'),
    onChangeTime: action('change time'),
    onChangePlaces: action('change places'),
    onRemoveVia: action('remove via'),
    onSaveFavourite: action('save favourite'),
    onPreferences: action('preferences'),
  },
} satisfies Meta<typeof ResultsScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

const stepFree = { ...DEFAULT_PREFERENCES, stepFree: true };
const withVia = { from: places.library, via: stops.hauptbahnhof, to: stops.technologiepark };
const { nightWalk, lastTonight, firstTomorrow } = results;

export const Journeys: Story = { args: { carCost: '€9.40' } };

export const WalkFirstAndTheNightsGap: Story = {
  args: {
    time: { at: at('23:40') },
    results: loaded({ ...found, direct: [], journeys: [nightWalk, lastTonight, firstTomorrow] }),
  },
};

export const LastOneTonight: Story = {
  args: {
    time: { lastTonight: true },
    results: loaded({ ...found, direct: [], journeys: [lastTonight], firstPage: [lastTonight] }),
  },
};

export const NothingMoreTonight: Story = {
  args: {
    time: { lastTonight: true },
    results: loaded({ ...found, journeys: [firstTomorrow], firstPage: [firstTomorrow] }),
  },
};

export const GoneAndDisrupted: Story = {
  args: {
    places: withVia,
    preferences: stepFree,
    results: loaded({
      ...found,
      journeys: [results.gone, results.aboutToLeave, journeys.disrupted],
    }),
  },
};

export const StopSkippedAndTaxiBusRequested: Story = {
  args: {
    results: loaded({ ...found, journeys: [journeys.stopSkipped, journeys.taxiBus] }),
    bookings: [taxiBusBooking()],
  },
};

export const TooLate: Story = {
  args: {
    time: { at: at('08:20'), arriveBy: true },
    results: nothing('too_late', 'Nothing that has yet to leave arrives by this time.', {
      soonest: journeys.tightTransfer,
      earlier: more,
    }),
  },
};

export const NoneFitsThePreferences: Story = {
  args: {
    preferences: stepFree,
    results: nothing('preferences', 'No journey fits your preferences (step-free only).', {
      direct: [journeys.byCar],
    }),
  },
};

export const TooManyTransfers: Story = {
  args: {
    places: withVia,
    results: nothing('too_many_transfers', 'This journey needs more than 5 transfers.'),
  },
};

export const OutsideTheTimetable: Story = {
  args: {
    time: { at: at('08:00', '2028-01-12') },
    results: nothing('outside_timetable', 'This date is outside the timetable.'),
  },
};

export const FavouriteWithinAWalk: Story = {
  args: {
    isFavourite: true,
    results: nothing(
      'no_ride_needed',
      'These places are so close that no ride would shorten the way.',
      { journeys: [results.shortWalk], walkFirst: true },
    ),
  },
};

export const Loading: Story = { args: { results: loading } };
export const Refused: Story = {
  args: { results: refused('This stop is no longer in the timetable.') },
};
export const Offline: Story = { args: { results: offline } };
export const OfflineWithOldResults: Story = { args: { results: stale(found) } };
export const SearchedAWhileAgo: Story = { args: { isOutdated: true } };
