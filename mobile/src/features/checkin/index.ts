import type { Feature } from '../../navigation';
import { CheckInBackground } from './components/CheckInBackground';

export { useActiveTrip } from './hooks/useActiveTrip';
export { CheckInPanel } from './screens/CheckInPanel';

export const checkinFeature: Feature = { screens: {}, Background: CheckInBackground };
