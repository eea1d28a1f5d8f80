import type { Feature } from '../../navigation';

export { StationTile } from './components/StationTile';
export { describeAvailability } from './utils/stationWords';

export const sharingFeature: Feature = { screens: {} };
