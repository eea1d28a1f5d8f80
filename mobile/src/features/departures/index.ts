import type { Feature } from '../../navigation';
import { DeparturesScreen } from './screens/DeparturesScreen';
import { RunScreen } from './screens/RunScreen';

export { DepartureBoard } from './components/DepartureBoard';
export { useBoard } from './hooks/useBoard';

export const departuresFeature: Feature = {
  screens: {
    Departures: { component: DeparturesScreen, tabBar: true },
    Run: { component: RunScreen, tabBar: true },
  },
};
