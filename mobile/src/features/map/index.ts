import type { Feature } from '../../navigation';
import { MapScreen } from './screens/MapScreen';

export const mapFeature: Feature = { screens: { Map: { component: MapScreen } } };
