import type { Place } from '@halto/contract';

export type DeparturesRoutes = { Departures: { stop: Place } };
