import { t } from '@halto/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { OngoingBar } from '../../../components/common';
import { disruptionsOf, type Whereabouts } from '../../../whereabouts';
import { aloud } from '../../../utils';
import { headlineOf, nextActionOf } from '../utils/nextAction';

interface CompanionBarViewProps {
  whereabouts: Whereabouts;
  onOpen: () => void;
}

export function CompanionBarView({ whereabouts, onOpen }: CompanionBarViewProps): ReactElement {
  const disruption = disruptionsOf(whereabouts).at(0);

  function describe(): [headline: string, note: string] {
    const action = nextActionOf(whereabouts);
    const trouble = action.countdown && disruptionsOf(whereabouts).at(0)?.title;
    return [headlineOf(action), trouble || action.place];
  }

  const [headline, note] = describe();

  return (
    <OngoingBar
      icon={disruption ? TriangleAlert : Navigation}
      iconColor={disruption && 'heroAmber'}
      background="hero"
      headline={headline}
      note={note}
      sentence={aloud(describe)}
      action={t('companion.open')}
      onPress={onOpen}
    />
  );
}
