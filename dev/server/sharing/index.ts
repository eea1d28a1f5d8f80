import type { Clock } from '@halto/server';
import { startOperator } from '../../../test/operator';
import type { StandIn } from '../standIn';
import { startBikeOperator } from './bikes';
import { operatorControls } from './controls';
import { TEST_CUSTOMER } from './customer';
import { DEMO_FLEET } from './fleet';

/** The demo region's two operators: cars that can be booked, and bikes that are only listed. */
export async function startSharingOperators(deps: {
  clock: Clock;
  publicUrl: string;
}): Promise<StandIn> {
  const cars = await startOperator({ ...deps, fleet: DEMO_FLEET, customers: [TEST_CUSTOMER] });
  const bikes = await startBikeOperator(deps.clock);

  return {
    controls: operatorControls(cars),
    settings: cars.settings,
    feeds: { gbfs: [cars.feed, bikes.feed] },
    reset: cars.reset,
    async close() {
      await Promise.all([cars.close(), bikes.close()]);
    },
  };
}
