import type { ReactElement } from 'react';
import { navigationRef } from '../../../navigation';
import { useJourneyProgress } from '../hooks/useJourneyProgress';
import { CompanionBarView } from './CompanionBar.view';

export function CompanionBar(): ReactElement | null {
  const progress = useJourneyProgress();
  if (!progress) return null;

  return (
    <CompanionBarView progress={progress} onOpen={() => navigationRef.navigate('Companion')} />
  );
}
