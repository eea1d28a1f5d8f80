import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { OngoingBar } from '../../../components/common';
import { colors, heroLineColors } from '../../../theme/tokens';
import { nextActionOf } from '../utils/nextAction';
import type { Progress } from '../utils/stages';
import { disruptionsOf } from '../utils/disruptions';

interface CompanionBarViewProps {
  progress: Progress;
  onOpen: () => void;
}

export function CompanionBarView({ progress, onOpen }: CompanionBarViewProps): ReactElement {
  const { label, countdown, place } = nextActionOf(progress);
  const disruption = disruptionsOf(progress).at(0);

  return (
    <OngoingBar
      icon={disruption ? TriangleAlert : Navigation}
      iconColor={disruption && heroLineColors.amber}
      background={colors.hero}
      headline={countdown ? `${label} ${countdown}` : label}
      note={disruption && countdown ? disruption.title : place}
      action="open companion"
      onPress={onOpen}
    />
  );
}
