import type { Journey, Point } from '@halto/contract';
import type { ReactElement } from 'react';
import { Screen } from '../../../components/ui';
import { useDevice } from '../../../device';
import { describeRoute } from '../../../utils';
import { useJourneyMap } from '../components/detail/JourneyMap';
import { formatSpan } from '../utils/journeyWords';

interface JourneyMapScreenViewProps {
  journey: Journey;
  position: Point | null;
}

export function JourneyMapScreenView({
  journey,
  position,
}: JourneyMapScreenViewProps): ReactElement {
  const { Map } = useDevice();
  const { legs } = journey;
  const map = useJourneyMap(legs);

  return (
    <Screen
      title={describeRoute(legs[0].from, legs[legs.length - 1].to)}
      subtitle={formatSpan(journey)}
      scroll={false}
    >
      {Map && <Map {...map} position={position} />}
    </Screen>
  );
}
