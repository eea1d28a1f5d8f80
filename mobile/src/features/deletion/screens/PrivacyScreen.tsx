import type { ReactElement } from 'react';
import { useOpenPage } from '../../../hooks/useOpenPage';
import { useRegion } from '../../../store';
import { PrivacyScreenView } from './PrivacyScreen.view';

export function PrivacyScreen(): ReactElement {
  return <PrivacyScreenView credits={useRegion()?.credits ?? []} onOpen={useOpenPage()} />;
}
