import type { Feature } from '../../navigation';
import { PreferencesSync } from './components/PreferencesSync';
import { PreferencesScreen } from './screens/PreferencesScreen';

export const preferencesFeature: Feature = {
  screens: { Preferences: { component: PreferencesScreen } },
  Background: PreferencesSync,
};
