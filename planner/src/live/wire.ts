import protobuf from 'protobufjs';

/**
 * The fields of GTFS-Realtime that Halto reads, under the standard's numbers. The published
 * bindings that run on Node 20 lack the newer ones. Enums are plain numbers here.
 */
export const WIRE_TYPES = protobuf
  .parse(
    `
  syntax = "proto2";
  message FeedMessage {
    required FeedHeader header = 1;
    repeated FeedEntity entity = 2;
  }
  message FeedHeader {
    required string gtfs_realtime_version = 1;
    optional int32 incrementality = 2;
    optional uint64 timestamp = 3;
  }
  message FeedEntity {
    required string id = 1;
    optional bool is_deleted = 2;
    optional TripUpdate trip_update = 3;
    optional Alert alert = 5;
  }
  message TripUpdate {
    required TripDescriptor trip = 1;
    repeated StopTimeUpdate stop_time_update = 2;
    optional VehicleDescriptor vehicle = 3;
    optional int32 delay = 5;
    optional TripProperties trip_properties = 6;
  }
  message TripDescriptor {
    optional string trip_id = 1;
    optional string start_time = 2;
    optional string start_date = 3;
    optional int32 schedule_relationship = 4;
    optional string route_id = 5;
    optional uint32 direction_id = 6;
  }
  message TripProperties {
    optional string trip_id = 1;
    optional string start_date = 2;
    optional string start_time = 3;
    optional string trip_headsign = 5;
  }
  message VehicleDescriptor {
    optional int32 wheelchair_accessible = 4;
  }
  message StopTimeUpdate {
    optional uint32 stop_sequence = 1;
    optional StopTimeEvent arrival = 2;
    optional StopTimeEvent departure = 3;
    optional string stop_id = 4;
    optional int32 schedule_relationship = 5;
    optional StopTimeProperties stop_time_properties = 6;
  }
  message StopTimeEvent {
    optional int32 delay = 1;
    optional int64 time = 2;
    optional int64 scheduled_time = 4;
  }
  message StopTimeProperties {
    optional string assigned_stop_id = 1;
    optional string stop_headsign = 2;
    optional int32 pickup_type = 3;
    optional int32 drop_off_type = 4;
  }
  message Alert {
    repeated TimeRange active_period = 1;
    repeated TimeRange communication_period = 2;
    repeated TimeRange impact_period = 3;
    repeated EntitySelector informed_entity = 5;
    optional int32 effect = 7;
    optional TranslatedString url = 8;
    optional TranslatedString header_text = 10;
    optional TranslatedString description_text = 11;
    optional int32 severity_level = 14;
  }
  message TimeRange {
    optional uint64 start = 1;
    optional uint64 end = 2;
  }
  message EntitySelector {
    optional string agency_id = 1;
    optional string route_id = 2;
    optional int32 route_type = 3;
    optional TripDescriptor trip = 4;
    optional string stop_id = 5;
    optional uint32 direction_id = 6;
  }
  message TranslatedString {
    repeated Translation translation = 1;
  }
  message Translation {
    required string text = 1;
    optional string language = 2;
  }
`,
  )
  .root.resolveAll();

// As decoded: an absent text is '' and an absent number 0, both from the prototype.

export type WireTime = { toNumber(): number } | number;

export interface WireHeader {
  incrementality: number;
  timestamp: WireTime;
}

export interface WireEntity {
  id: string;
  isDeleted: boolean;
  tripUpdate: WireTripUpdate | null;
  alert: WireAlert | null;
}

export interface WireTripUpdate {
  trip: WireTrip;
  stopTimeUpdate: WireStopUpdate[];
  vehicle: { wheelchairAccessible: number } | null;
  delay: number;
  tripProperties: (WireTrip & { tripHeadsign: string }) | null;
}

export interface WireTrip {
  tripId: string;
  startTime: string;
  startDate: string;
  scheduleRelationship?: number;
  routeId?: string;
  directionId?: number;
}

export interface WireStopUpdate {
  stopSequence: number;
  arrival: WireEvent | null;
  departure: WireEvent | null;
  stopId: string;
  scheduleRelationship: number;
  stopTimeProperties: {
    assignedStopId: string;
    stopHeadsign: string;
    pickupType: number;
    dropOffType: number;
  } | null;
}

export interface WireEvent {
  delay: number;
  time: WireTime;
  scheduledTime: WireTime;
}

export interface WireAlert {
  activePeriod: WireRange[];
  communicationPeriod: WireRange[];
  impactPeriod: WireRange[];
  informedEntity: WireSelector[];
  effect: number;
  url: WireText | null;
  headerText: WireText | null;
  descriptionText: WireText | null;
  severityLevel: number;
}

export interface WireRange {
  start: WireTime;
  end: WireTime;
}

export interface WireSelector {
  agencyId: string;
  routeId: string;
  routeType: number;
  trip: WireTrip | null;
  stopId: string;
  directionId: number;
}

export interface WireText {
  translation: { text: string; language: string }[];
}

function decoderOf<Fields>(name: string): (bytes: Uint8Array) => Fields {
  const type = WIRE_TYPES.lookupType(name);
  return bytes => type.decode(bytes) as Fields;
}

export const decodeHeader = decoderOf<WireHeader>('FeedHeader');
export const decodeEntity = decoderOf<WireEntity>('FeedEntity');
