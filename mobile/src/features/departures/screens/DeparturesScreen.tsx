import type { ReactElement } from 'react';
import { showTab, type ScreenProps } from '../../../navigation';
import { setPlanPlace } from '../../../store';
import { plainPlace } from '../../../utils';
import { useBoard } from '../hooks/useBoard';
import { DeparturesScreenView } from './DeparturesScreen.view';

export function DeparturesScreen({ navigation, route }: ScreenProps<'Departures'>): ReactElement {
  const board = useBoard(route.params.stop.id);
  // A journey names one platform, and the board is for its whole stop.
  const stop = board.data?.stop ?? route.params.stop;

  function planFromHere(): void {
    setPlanPlace('from', plainPlace(stop));
    showTab('Plan');
  }

  return (
    <DeparturesScreenView
      stopName={stop.name}
      board={board}
      onPlanFromHere={planFromHere}
      onOpenRun={departure => navigation.push('Run', { ride: { ...departure, from: stop } })}
    />
  );
}
