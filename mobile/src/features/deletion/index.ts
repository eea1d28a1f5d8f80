import type { Feature } from '../../navigation';
import { DeletionBackground } from './components/DeletionBackground';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';

export const deletionFeature: Feature = {
  screens: {
    DeleteAccount: { component: DeleteAccountScreen },
    Privacy: { component: PrivacyScreen },
  },
  Background: DeletionBackground,
};
