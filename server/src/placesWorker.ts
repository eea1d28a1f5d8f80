import { workerData } from 'node:worker_threads';
import type { ListedPlace } from '@halto/contract';
import { PlaceFinder, type PlaceQuery } from '@halto/planner';

const finder = new PlaceFinder(...(workerData as ConstructorParameters<typeof PlaceFinder>));

export function search(query: PlaceQuery): ListedPlace[] {
  return finder.search(query);
}
