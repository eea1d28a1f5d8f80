import type { Feature } from '../../navigation';
import { AnotherWayScreen } from './screens/AnotherWayScreen';
import { JourneyDetailScreen } from './screens/JourneyDetailScreen';
import { JourneyMapScreen } from './screens/JourneyMapScreen';
import { PlaceSearchScreen } from './screens/PlaceSearchScreen';
import { PlanScreen } from './screens/PlanScreen';
import { ResultsScreen } from './screens/ResultsScreen';

export const planFeature: Feature = {
  screens: {
    Plan: { component: PlanScreen },
    PlaceSearch: { component: PlaceSearchScreen },
    Results: { component: ResultsScreen, tabBar: true },
    JourneyDetail: { component: JourneyDetailScreen },
    AnotherWay: { component: AnotherWayScreen, tabBar: true },
    JourneyMap: { component: JourneyMapScreen },
  },
};
