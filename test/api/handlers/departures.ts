import { departuresApi } from '@halto/contract';
import { stops } from '../../fixtures';
import { board } from '../../fixtures/departures';
import { Refusal, type StandIn } from '../standIn';

export function install({ on }: StandIn): void {
  on(departuresApi.board, ({ params }) => {
    const stop = Object.values(stops).find(({ id }) => id === params.id);
    if (!stop) throw new Refusal(404, 'unknown_place', 'We do not know this stop.');
    return { ...board, stop };
  });
}
