import type { Feature } from '../../navigation';
import { CompanionBackground } from './components/CompanionBackground';
import { CompanionBar } from './components/CompanionBar';
import { CompanionScreen } from './screens/CompanionScreen';

export { guidedAs, startGuiding } from './services/guide';

export const companionFeature: Feature = {
  screens: { Companion: { component: CompanionScreen } },
  Background: CompanionBackground,
  Bar: CompanionBar,
};
