import type { Meta, StoryObj } from '@storybook/react-vite';
import { action } from 'storybook/actions';
import { loaded, loading, offline, stale } from '../../../../../dev/storybook/remote';
import { journeys, rider } from '../../../../../test/fixtures';
import { errands, favourites } from '../../../../../test/fixtures/favourites';
import { List, Screen } from '../../../components/ui';
import { FavouritesSectionView } from '../components/FavouritesSection.view';
import { NextJourneyRow } from '../components/NextJourneyRow';
import { FavouritesScreenView } from './FavouritesScreen.view';

const meta = {
  title: 'Favourites/List',
  component: FavouritesScreenView,
  args: {
    all: Object.values(favourites),
    overflow: 0,
    account: null,
    onPlan: action('plan'),
    onEdit: action('edit'),
  },
} satisfies Meta<typeof FavouritesScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

const fullAccount = errands(50).map(errand => ({ ...errand, userId: rider.id }));
const leftOver = { ...favourites.lectures, label: 'Thursday evening lectures at Campus Nord' };

export const Saved: Story = {};
export const FullAccount: Story = {
  args: { all: [leftOver, ...fullAccount], overflow: 1, account: loaded({}) },
};
export const Empty: Story = { args: { all: [] } };
export const Loading: Story = { args: { all: [], account: loading } };
export const Offline: Story = { args: { account: stale({}) } };
export const OfflineAtFirstUse: Story = { args: { all: [], account: offline } };

export const OnThePlanScreen: Story = {
  args: { all: errands(7) },
  render: args => (
    <Screen title="Plan">
      <FavouritesSectionView {...args} onShowAll={action('show all')} />
    </Screen>
  ),
};
export const WithTheirNextJourneys: Story = {
  render: ({ all: [favourite] }) => (
    <Screen title="Plan">
      <List>
        {[
          { journey: journeys.oneBus },
          { journey: journeys.tightTransfer },
          { journey: journeys.disrupted, cancelled: journeys.cancelled },
          { journey: journeys.onFoot },
        ].map(next => (
          <NextJourneyRow
            key={next.journey.id}
            favourite={favourite}
            next={next}
            onPress={action('plan')}
          />
        ))}
      </List>
    </Screen>
  ),
};
export const NoneOnThePlanScreen: Story = { ...OnThePlanScreen, args: { all: [] } };
