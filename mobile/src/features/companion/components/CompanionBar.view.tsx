import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { OngoingBar } from '../../../components/common';
import { disruptionsOf, type Whereabouts } from '../../../whereabouts';
import { nextActionOf } from '../utils/nextAction';

interface CompanionBarViewProps {
  whereabouts: Whereabouts;
  onOpen: () => void;
}

export function CompanionBarView({ whereabouts, onOpen }: CompanionBarViewProps): ReactElement {
  const { label, countdown, place } = nextActionOf(whereabouts);
  const disruption = disruptionsOf(whereabouts).at(0);

  return (
    <OngoingBar
      icon={disruption ? TriangleAlert : Navigation}
      iconColor={disruption && 'heroAmber'}
      background="hero"
      headline={countdown ? `${label} ${countdown}` : label}
      note={disruption && countdown ? disruption.title : place}
      action="open companion"
      onPress={onOpen}
    />
  );
}
