import type { ErrorBody, JourneyQuery } from '@halto/contract';
import type { LoadedRegion } from '@halto/planner';
import type { Parcel } from './parcels';

export type WorkerRegion = Pick<LoadedRegion, 'timetable' | 'streets' | 'tariff'>;

export type Job =
  { kind: 'plan'; query: JourneyQuery } | { kind: 'read'; id: string } | { kind: 'prepare' };

export interface Task {
  job: Job;
  /** By the server's clock, in epoch milliseconds. */
  now: number;
  /** By the real clock: after it, nobody is waiting for the answer. */
  startBy: number;
  live: Parcel;
  carStations: Parcel;
}

/** The worker writes the JSON, since a string crosses threads faster than a tree of objects. */
export type Outcome = { json: string } | { refusal: ErrorBody };

export const BUSY: ErrorBody = {
  code: 'planner_busy',
  message: 'Many people are planning journeys right now. Try again in a moment.',
};
