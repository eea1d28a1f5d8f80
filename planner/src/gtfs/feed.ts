import type { Point, Vehicle } from '@halto/contract';
import type { Named, Translations } from '../timetable/layout';

/** One GTFS feed as read: ids are resolved to rows, and what could not be used is left out. */
export interface Feed {
  id: string;
  agencies: Agency[];
  /** Those who ask to be named: the publisher and attributions.txt. */
  publishers: Credit[];
  /** `feed_lang` and `default_lang`. Null for none, and for "mul". */
  languages: Record<'own' | 'forOthers', string | null>;
  stops: FeedStop[];
  routes: Map<string, FeedRoute>;
  services: Map<string, FeedService>;
  trips: Map<string, FeedTrip>;
  calls: Calls;
  /** The values of `stop_headsign`. The first is empty. */
  headsigns: Named[];
  transfers: FeedTransfer[];
  /** One for each direction in which a row may be walked. */
  pathways: FeedPathway[];
  shapes: Map<string, FeedShape>;
}

export interface Credit {
  name: string;
  url: string | null;
}

export interface Agency extends Credit {
  id: string;
  timeZone: string;
}

export interface FeedStop extends Named {
  /** Its place in `Feed.stops`. */
  index: number;
  id: string;
  lat: number;
  lon: number;
  isStation: boolean;
  station: FeedStop | null;
  code: string;
  platform: string;
  zone: string;
  stepFree: boolean | null;
}

export interface FeedRoute {
  id: string;
  agencyId: string;
  shortName: string;
  longName: string;
  /** Of the short name, or of the long one if there is none. */
  translations?: Translations;
  type: number;
  vehicle: Vehicle;
  color: string | null;
}

/** Days count from 1970. */
export interface FeedService {
  firstDay: number;
  lastDay: number;
  /** Monday first. */
  weekdays: boolean[];
  /** Days on which it runs, or does not, whatever the week says. */
  exceptions: Map<number, boolean>;
}

export interface FeedTrip {
  /** Its place in `Feed.trips`. */
  index: number;
  /** Its line in trips.txt. */
  line: number;
  id: string;
  route: FeedRoute;
  service: FeedService;
  headsign: string;
  /** Of the headsign. */
  translations?: Translations;
  direction: number | null;
  blockId: string;
  shapeId: string;
  stepFree: boolean | null;
  bikesAllowed: boolean | null;
  /** Its rows in `Feed.calls`. A trip that cannot be ridden has none. */
  firstCall: number;
  callCount: number;
  /** The start of each of its runs, if frequencies.txt names it. */
  starts: number[] | null;
}

/** The values of `pickup_type` and `drop_off_type` that matter here. */
export const NOT_SERVED = 1;
export const MUST_PHONE = 2;

/** stop_times.txt in columns. Each trip's calls are adjacent, in order, and all have times. */
export interface Calls {
  stop: Int32Array;
  sequence: Uint32Array;
  arrival: Int32Array;
  departure: Int32Array;
  pickup: Uint8Array;
  dropOff: Uint8Array;
  headsign: Int32Array;
  /** `shape_dist_traveled`, or NaN. */
  distance: Float32Array;
}

export interface TransferEnd {
  stop: FeedStop | null;
  route: FeedRoute | null;
  trip: FeedTrip | null;
}

export const TRANSFER_KINDS = [
  'recommended',
  'timed',
  'minimum',
  'forbidden',
  'seated',
  'notSeated',
] as const;

export interface FeedTransfer {
  from: TransferEnd;
  to: TransferEnd;
  kind: (typeof TRANSFER_KINDS)[number];
  seconds: number;
}

/** An entrance, or a spot where pathways meet inside a station. */
export interface FeedNode extends Point {
  isEntrance: boolean;
  stepFree: boolean | null;
}

/** By `pathway_mode`, from 1. */
export const PATHWAY_MODES = [
  'walkway',
  'stairs',
  'travelator',
  'escalator',
  'lift',
  'fareGate',
  'exitGate',
] as const;

export interface FeedPathway {
  from: FeedStop | FeedNode;
  to: FeedStop | FeedNode;
  mode: (typeof PATHWAY_MODES)[number];
  metres: number | null;
  seconds: number | null;
  stairCount: number;
  sign: string;
}

export interface FeedShape {
  lat: Float64Array;
  lon: Float64Array;
}
