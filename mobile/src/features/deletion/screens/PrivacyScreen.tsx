import type { ReactElement } from 'react';
import { showToast } from '../../../components/ui';
import { useDevice } from '../../../device';
import type { ScreenProps } from '../../../navigation';
import { useRegion } from '../../../store';
import { PrivacyScreenView } from './PrivacyScreen.view';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const device = useDevice();

  return (
    <PrivacyScreenView
      credits={useRegion()?.credits ?? []}
      onOpen={url => device.openUrl(url).catch(() => showToast('This page could not be opened.'))}
      onBack={navigation.goBack}
    />
  );
}
