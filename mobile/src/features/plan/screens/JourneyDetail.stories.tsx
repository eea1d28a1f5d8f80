import { DEFAULT_PREFERENCES } from '@halto/contract';
import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, refused, stale } from '../../../../../dev/storybook/remote';
import { during } from '../../../../../dev/storybook/whereabouts';
import { at, callAt, journeyOf, journeys, lines, ride, stops } from '../../../../../test/fixtures';
import { taxiBusBooking } from '../../../../../test/fixtures/taxiBus';
import { commute } from '../../../../../test/fixtures/guidedJourneys';
import { ways } from '../../../../../test/fixtures/underWay';
import { Screen } from '../../../components/ui';
import { OtherDeparturesView } from '../components/detail/OtherDepartures.view';
import { JourneyDetailScreenView } from './JourneyDetailScreen.view';

const otherDepartures = (
  <OtherDeparturesView
    journey={ways.nextTrain}
    ride={ways.nextTrain.legs[0]}
    others={loaded({ journeys: [ways.earlierBus, ways.laterBus] })}
    onSwap={action('swap')}
  />
);

const meta = {
  title: 'Plan/Journey detail',
  component: JourneyDetailScreenView,
  render: args => <JourneyDetailScreenView {...args} whereabouts={during(args.journey, '08:00')} />,
  args: {
    journey: journeys.tightTransfer,
    whereabouts: during(commute(), '08:09'),
    carCost: '€9.40',
    refreshed: loaded(journeys.tightTransfer),
    needs: DEFAULT_PREFERENCES,
    onEnlargeMap: action('enlarge map'),
    timeline: {
      onOpenStop: action('open stop'),
      onOpenRun: action('open run'),
      onOpenFallback: action('open fallback'),
      onBookTaxiBus: action('book taxi-bus'),
      otherDeparturesOf: () => otherDepartures,
    },
    onShare: action('share'),
    onBookCar: action('book car'),
    onBuyTicket: action('buy ticket'),
    onStartCompanion: action('start companion'),
    onFindAnotherWay: action('find another way'),
    onSaveFavourite: action('save favourite'),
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

export const UnderWay: Story = {
  args: { journey: commute() },
  render: args => <JourneyDetailScreenView {...args} />,
};
export const OtherDepartures: Story = {
  render: () => <Screen title="Other departures">{otherDepartures}</Screen>,
};

export const LongDistanceThroughAVia: Story = {
  args: {
    journey: journeyOf(
      'express',
      [
        ride(
          { ...lines.re1, name: 'IC 2013' },
          [hauptbahnhof, '08:18'],
          [stops.seestadt, '08:44'],
          {
            longDistance: true,
            intermediateStops: [
              callAt(stops.klinik, '08:24'),
              callAt(campus, '08:30', { via: true }),
            ],
          },
        ),
      ],
      { fare: null },
    ),
  },
};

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
