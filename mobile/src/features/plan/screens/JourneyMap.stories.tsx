import type { Meta, StoryObj } from '@storybook/react-vite';
import { journeys, stops } from '../../../../../test/fixtures';
import { JourneyMapScreenView } from './JourneyMapScreen.view';

const meta = {
  title: 'Plan/Journey map',
  component: JourneyMapScreenView,
  args: { journey: journeys.tightTransfer, position: stops.stadtpark },
} satisfies Meta<typeof JourneyMapScreenView>;

export default meta;

export const OnTheWay: StoryObj<typeof meta> = {};
