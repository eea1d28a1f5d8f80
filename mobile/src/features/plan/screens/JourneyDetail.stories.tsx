import { DEFAULT_PREFERENCES } from '@halto/contract';
import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, refused, stale } from '../../../../../dev/storybook/remote';
import { at, journeyOf, journeys, lines, ride, stops } from '../../../../../test/fixtures';
import { taxiBusBooking } from '../../../../../test/fixtures/taxiBus';
import { JourneyDetailScreenView } from './JourneyDetailScreen.view';

const meta = {
  title: 'Plan/Journey detail',
  component: JourneyDetailScreenView,
  args: {
    journey: journeys.tightTransfer,
    refreshed: loaded(journeys.tightTransfer),
    needs: DEFAULT_PREFERENCES,
    onEnlargeMap: action('enlarge map'),
    onOpenStop: action('open stop'),
    onBookTaxiBus: action('book taxi-bus'),
    onBookCar: action('book car'),
    onBuyTicket: action('buy ticket'),
    onStartCompanion: action('start companion'),
    onFindAnotherWay: action('find another way'),
    onSaveFavourite: action('save favourite'),
    onBack: action('back'),
  },
} satisfies Meta<typeof JourneyDetailScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

const { marktplatz, theater, hauptbahnhof, campus } = stops;

export const TightTransfer: Story = {};
export const Disrupted: Story = { args: { journey: journeys.disrupted } };
export const Cancelled: Story = { args: { journey: journeys.cancelled } };
export const TaxiBus: Story = { args: { journey: journeys.taxiBus } };
export const TaxiBusBooked: Story = {
  args: { journey: journeys.taxiBus, bookings: [taxiBusBooking({ status: 'confirmed' })] },
};
export const StopSkipped: Story = { args: { journey: journeys.stopSkipped } };
export const OutsideTheTariff: Story = { args: { journey: journeys.outsideTariff } };
export const SharedCar: Story = { args: { journey: journeys.byCar } };

export const SeatedThenMissed: Story = {
  args: {
    journey: journeyOf('missed', [
      ride(lines.bus4, [theater, '08:02'], [marktplatz, '08:05']),
      ride(lines.bus12, [marktplatz, '08:06'], [hauptbahnhof, '08:12'], {
        staySeated: true,
        liveDep: at('08:07'),
        liveArr: at('08:20'),
      }),
      ride(lines.s2, [hauptbahnhof, '08:18'], [campus, '08:30'], {
        ifMissed: { line: '33', departAt: at('08:26'), arriveAt: at('08:46') },
      }),
    ]),
  },
};

export const OfflineAndNoSales: Story = {
  args: {
    journey: { ...journeys.oneBus, liveAt: at('07:55') },
    refreshed: stale(journeys.oneBus),
    onBuyTicket: undefined,
  },
};

export const OlderTimetable: Story = {
  args: {
    journey: journeys.oneBus,
    refreshed: refused(
      'This journey is from an older timetable. Please search again.',
      'journey_outdated',
    ),
  },
};
