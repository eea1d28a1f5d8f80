import type { Feature } from '../../navigation';
import { PreferencesScreen } from './screens/PreferencesScreen';

export const preferencesFeature: Feature = {
  screens: { Preferences: { component: PreferencesScreen } },
};
