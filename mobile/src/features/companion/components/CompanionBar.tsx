import type { ReactElement } from 'react';
import { navigationRef } from '../../../navigation';
import { useSituation } from '../hooks/useSituation';
import { CompanionBarView } from './CompanionBar.view';

export function CompanionBar(): ReactElement | null {
  const situation = useSituation();
  if (!situation) return null;

  return (
    <CompanionBarView situation={situation} onOpen={() => navigationRef.navigate('Companion')} />
  );
}
