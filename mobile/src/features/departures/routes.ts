import type { Leg, Place } from '@halto/contract';

/** A journey's ride, or a departure with the board's stop as `from`. */
export type RunPart = Pick<
  Leg,
  'runId' | 'line' | 'vehicle' | 'direction' | 'from' | 'plannedDep'
> &
  Partial<Pick<Leg, 'to' | 'plannedArr'>>;

export type DeparturesRoutes = { Departures: { stop: Place }; Run: { ride: RunPart } };
