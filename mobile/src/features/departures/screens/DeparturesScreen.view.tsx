import { t, type Board, type Departure } from '@halto/contract';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import type { Remote } from '../../../api';
import { IconButton, Screen } from '../../../components/ui';
import { useIsCurrent } from '../../../hooks';
import { dotted } from '../../../utils';
import { DepartureBoard } from '../components/DepartureBoard';

interface DeparturesScreenViewProps {
  stopName: string;
  board: Remote<Board>;
  onPlanFromHere: () => void;
  onOpenRun: (departure: Departure) => void;
}

export function DeparturesScreenView({
  stopName,
  board,
  onPlanFromHere,
  onOpenRun,
}: DeparturesScreenViewProps): ReactElement {
  const isCurrent = useIsCurrent(board, board.data?.liveAt ?? board.updatedAt);
  const source = board.data?.liveAt ? t('departures.live') : t('departures.timetable');

  return (
    <Screen
      title={stopName}
      subtitle={dotted(t('departures.title'), isCurrent && source)}
      actions={
        <IconButton icon={Route} label={t('departures.planFromHere')} onPress={onPlanFromHere} />
      }
    >
      <DepartureBoard board={board} onOpenRun={onOpenRun} />
    </Screen>
  );
}
