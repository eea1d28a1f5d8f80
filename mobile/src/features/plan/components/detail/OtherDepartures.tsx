import { underWayApi, type Journey, type Leg } from '@halto/contract';
import type { ReactElement } from 'react';
import { useApiQuery } from '../../../../api';
import { LIVE_REFRESH_MS } from '../../hooks/useJourneyPages';
import { OtherDeparturesView } from './OtherDepartures.view';

interface OtherDeparturesProps {
  journey: Journey;
  ride: Leg;
  onSwap: (other: Journey) => void;
}

export function OtherDepartures(props: OtherDeparturesProps): ReactElement {
  const request = { params: { id: props.journey.id, index: props.ride.index }, query: {} };
  const others = useApiQuery(underWayApi.alternatives, request, { pollMs: LIVE_REFRESH_MS });

  return <OtherDeparturesView {...props} others={others} />;
}
