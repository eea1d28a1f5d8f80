import type { Notice } from '@halto/contract';
import type { Day } from '../timetable/layout';

/**
 * What Halto reads of a GTFS-Realtime message. Ids are spelled as in the feed, times are epoch
 * seconds, and a field that the message leaves out is null.
 */
export interface LiveMessage {
  timestamp: number | null;
  /** Each is decoded when its turn comes. */
  entities: Iterable<LiveEntity>;
}

export type LiveEntity =
  | { kind: 'tripUpdate'; update: TripUpdate }
  | { kind: 'alert'; alert: Alert }
  | { kind: 'unreadable' };

export interface TripReference {
  tripId: string | null;
  routeId: string | null;
  direction: number | null;
  /** Seconds into the service day. */
  startTime: number | null;
  startDay: Day | null;
}

export interface TripUpdate {
  trip: TripReference;
  /** An extra run is one that the timetable does not have. */
  status: 'running' | 'cancelled' | 'deleted' | 'extra';
  delay: number | null;
  stops: StopUpdate[];
}

export interface StopUpdate {
  sequence: number | null;
  stopId: string | null;
  status: 'calling' | 'skipped' | 'noData';
  arrival: Prediction | null;
  departure: Prediction | null;
}

export interface Prediction {
  time: number | null;
  delay: number | null;
}

export interface Alert {
  notice: Notice;
  /** With none, the alert holds for as long as it is in the feed. */
  periods: { start: number; end: number }[];
  entities: InformedEntity[];
}

export interface InformedEntity {
  agencyId: string | null;
  routeId: string | null;
  routeType: number | null;
  direction: number | null;
  trip: TripReference | null;
  stopId: string | null;
}

/** A message that cannot be used. Its sentence is fit for /health. */
export class LiveMessageError extends Error {}
