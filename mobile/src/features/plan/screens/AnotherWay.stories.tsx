import { DEFAULT_PREFERENCES, type Journey, type WaysOn } from '@halto/contract';
import type { Meta, StoryObj } from '@storybook/react-vite';
import type { ReactElement } from 'react';
import { action } from 'storybook/actions';
import { loaded, loading, offline } from '../../../../../dev/storybook/remote';
import { stops } from '../../../../../test/fixtures';
import { commute } from '../../../../../test/fixtures/guidedJourneys';
import { ways } from '../../../../../test/fixtures/underWay';
import { during } from '../../../../../dev/storybook/whereabouts';
import type { Remote } from '../../../api';
import { startsOf, type Whereabouts } from '../../../whereabouts';
import { WayList } from '../components/WayList';
import { AnotherWayScreenView } from './AnotherWayScreen.view';

interface Situation {
  whereabouts: Whereabouts;
  found: Remote<WaysOn>;
}

function AnotherWay({ whereabouts, found }: Situation): ReactElement {
  const starts = startsOf(whereabouts);

  return (
    <AnotherWayScreenView
      whereabouts={whereabouts}
      starts={starts}
      start={starts[0]}
      onCorrect={action('correct')}
    >
      <WayList
        ways={found}
        whereabouts={whereabouts}
        start={starts[0]}
        needs={DEFAULT_PREFERENCES}
        onOpen={action('choose')}
        onBookTaxiBus={action('book taxi-bus')}
      />
    </AnotherWayScreenView>
  );
}

const offering = (...journeys: Journey[]): Remote<WaysOn> =>
  loaded({ journeys, emptyReason: null });
const withoutTrain = commute(0, { cancelled: true });

const meta = {
  title: 'Plan/Another way',
  component: AnotherWay,
  args: {
    whereabouts: during(withoutTrain, '08:09'),
    found: offering(ways.stayOn, ways.nextTrain),
  },
} satisfies Meta<typeof AnotherWay>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Aboard: Story = {};
export const NotSetOff: Story = {
  args: { whereabouts: during(withoutTrain, '08:00'), found: offering(ways.fromTheStop) },
};
export const AtTheTransfer: Story = {
  args: { whereabouts: during(withoutTrain, '08:13'), found: offering(ways.fromTheStation) },
};
export const LeftBehind: Story = {
  args: {
    whereabouts: during(commute(), '08:08', stops.marktplatz),
    found: offering(ways.fromTheStop),
  },
};
export const NothingRuns: Story = {
  args: {
    found: loaded({
      journeys: [],
      emptyReason: { code: 'no_journey', message: 'Nothing else leads there from this ride.' },
    }),
  },
};
export const Loading: Story = { args: { found: loading } };
export const Offline: Story = { args: { found: offline } };
