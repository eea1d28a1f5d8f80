import type { Feature } from '../../navigation';
import { PlaceSearchScreen } from './screens/PlaceSearchScreen';
import { PlanScreen } from './screens/PlanScreen';

export const planFeature: Feature = {
  screens: {
    Plan: { component: PlanScreen },
    PlaceSearch: { component: PlaceSearchScreen },
  },
};
