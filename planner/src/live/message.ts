import type { Day, Period } from '../timetable/layout';
import type { TranslatedNotice } from './noticeText';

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
  /** Its entity's id. */
  id: string;
  trip: TripReference;
  status: 'running' | 'cancelled' | 'deleted';
  /** How it describes a run that the timetable lacks, if it does. */
  adds: 'added' | 'new' | 'duplicated' | 'replacement' | null;
  /** The id, day and start of a duplicate. */
  copy: TripReference | null;
  headsign: string | null;
  /** An Allowance. */
  stepFree: number | null;
  delay: number | null;
  stops: StopUpdate[];
}

export interface StopUpdate {
  sequence: number | null;
  stopId: string | null;
  status: 'calling' | 'skipped' | 'noData';
  arrival: Prediction | null;
  departure: Prediction | null;
  headsign: string | null;
  /** CallRule bits. */
  rules: number;
}

export interface Prediction {
  time: number | null;
  /** The planned time at a call of an added run. */
  scheduled: number | null;
  delay: number | null;
}

export interface Alert {
  notice: TranslatedNotice;
  /** When services are affected. */
  periods: Period[];
  /** When riders are to be told, also ahead of time. */
  announced: Period[];
  /** What it names is out of service during its periods. */
  closes: boolean;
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
