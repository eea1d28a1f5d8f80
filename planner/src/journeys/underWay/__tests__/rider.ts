import { underWayApi, type Journey } from '@halto/contract';
import { inWords } from '../../__tests__/support/town';

/** What a rider asks of a town about one journey. */
export function riderOn({ planner, conditions }, { id }: Pick<Journey, 'id'>) {
  const waysOn = (index: number, now: string, query = {}) =>
    underWayApi.onward.response.parse(planner.onward({ id, index }, query, conditions(now)));
  const swaps = (index: number, now = '00:00', query = {}) =>
    underWayApi.alternatives.response.parse(
      planner.alternatives({ id, index }, query, conditions(now)),
    ).journeys;

  return {
    waysOn,
    swaps,
    onward: (...asked: Parameters<typeof waysOn>) => waysOn(...asked).journeys.map(inWords),
    alternatives: (...asked: Parameters<typeof swaps>) => swaps(...asked).map(inWords),
  };
}
