import type { ReactElement } from 'react';
import { navigationRef } from '../../../navigation';
import { useGuidedRider } from '../hooks/useGuidedRider';
import { CompanionBarView } from './CompanionBar.view';

export function CompanionBar(): ReactElement | null {
  const whereabouts = useGuidedRider();
  if (!whereabouts) return null;

  return (
    <CompanionBarView
      whereabouts={whereabouts}
      onOpen={() => navigationRef.navigate('Companion')}
    />
  );
}
