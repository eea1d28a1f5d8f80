import type { DriveQuery, JourneyQuery, OnwardQuery } from '@halto/contract';
import type { Conditions, LoadedRegion, Shared, SharedSnapshot } from '@halto/planner';

export type WorkerRegion = Pick<LoadedRegion, 'timetable' | 'streets' | 'tariff'>;

export type PlannerCall =
  | { kind: 'plan'; query: JourneyQuery }
  | { kind: 'read'; id: string }
  | { kind: 'drive'; query: DriveQuery }
  | { kind: 'onward' | 'alternatives'; leg: { id: string; index: number }; query: OnwardQuery }
  | { kind: 'prepare' };

export interface Task {
  call: PlannerCall;
  /** By the server's clock, in epoch milliseconds. */
  now: number;
  live: SharedSnapshot;
  carStations: Shared<Conditions['carStations']>;
}
