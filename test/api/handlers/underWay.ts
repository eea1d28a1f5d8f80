import { runsApi, underWayApi } from '@halto/contract';
import { stops } from '../../fixtures';
import { busRun, ways } from '../../fixtures/underWay';
import type { StandIn } from '../standIn';

export function install({ on }: StandIn): void {
  on(underWayApi.onward, ({ query: { from } }) => {
    const onFoot = from === stops.hauptbahnhof.id ? ways.fromTheStation : ways.fromTheStop;
    return { journeys: from ? [onFoot] : [ways.stayOn, ways.nextTrain], emptyReason: null };
  });
  on(underWayApi.alternatives, () => ({ journeys: [ways.earlierBus, ways.laterBus] }));
  on(runsApi.read, () => busRun);
}
