import { workerData } from 'node:worker_threads';
import { PlaceFinder, type PlaceQuery } from '@halto/planner';
import { answering } from './threads/messages';

const finder = new PlaceFinder(...(workerData as ConstructorParameters<typeof PlaceFinder>));

export const work = answering((query: PlaceQuery) => ({ places: finder.search(query) }));
