import type { Feature } from '../../navigation';
import { DeparturesScreen } from './screens/DeparturesScreen';

export { DepartureBoard } from './components/DepartureBoard';
export { useBoard } from './hooks/useBoard';

export const departuresFeature: Feature = {
  screens: { Departures: { component: DeparturesScreen, tabBar: true } },
};
