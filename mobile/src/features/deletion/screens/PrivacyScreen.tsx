import type { ReactElement } from 'react';
import { useOpenPage } from '../../../hooks/useOpenPage';
import type { ScreenProps } from '../../../navigation';
import { useRegion } from '../../../store';
import { PrivacyScreenView } from './PrivacyScreen.view';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  return (
    <PrivacyScreenView
      credits={useRegion()?.credits ?? []}
      onOpen={useOpenPage()}
      onBack={navigation.goBack}
    />
  );
}
