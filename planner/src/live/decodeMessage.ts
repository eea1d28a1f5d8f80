import bindings, { type transit_realtime as Wire } from 'gtfs-realtime-bindings';
import { dayOf, secondsOf } from '../gtfs/field';
import {
  LiveMessageError,
  type Alert,
  type InformedEntity,
  type LiveEntity,
  type LiveMessage,
  type Prediction,
  type StopUpdate,
  type TripReference,
  type TripUpdate,
} from './message';
import { noticeOf } from './noticeText';
import { splitMessage } from './splitMessage';

const { FeedEntity, FeedHeader } = bindings.transit_realtime;

const LARGEST_ENTITY_BYTES = 1024 * 1024;

// By number, since the bindings are older than DELETED.
const TRIP_STATUSES: Record<number, TripUpdate['status'] | undefined> = {
  0: 'running',
  2: 'running',
  3: 'cancelled',
  7: 'deleted',
};
const STOP_STATUSES: Record<number, StopUpdate['status'] | undefined> = {
  1: 'skipped',
  2: 'noData',
};

/** The decoder answers 0 for an absent number, from the prototype. Only own fields were sent. */
function sentNumber<Fields extends object>(fields: Fields, name: keyof Fields): number | null {
  return Object.hasOwn(fields, name) ? Number(fields[name]) : null;
}

/** Nothing happened in 1970, so a time of 0 is no time even when it was sent. */
function sentTime(time: Wire.ITimeRange['start']): number | null {
  return (typeof time === 'number' ? time : time?.toNumber()) || null;
}

function sentText(text: string | null | undefined): string | null {
  return text?.trim() || null;
}

function parsed(text: string | null | undefined, parse: (text: string) => number): number | null {
  const value = text ? parse(text.trim()) : NaN;
  return Number.isNaN(value) ? null : value;
}

function readTripReference(trip: Wire.ITripDescriptor): TripReference {
  return {
    tripId: sentText(trip.tripId),
    routeId: sentText(trip.routeId),
    direction: sentNumber(trip, 'directionId'),
    startTime: parsed(trip.startTime, secondsOf),
    startDay: parsed(trip.startDate, dayOf),
  };
}

function readPrediction(event: Wire.TripUpdate.IStopTimeUpdate['arrival']): Prediction | null {
  return event ? { time: sentTime(event.time), delay: sentNumber(event, 'delay') } : null;
}

function readStopUpdate(update: Wire.TripUpdate.IStopTimeUpdate): StopUpdate {
  return {
    sequence: sentNumber(update, 'stopSequence'),
    stopId: sentText(update.stopTimeProperties?.assignedStopId) ?? sentText(update.stopId),
    status: STOP_STATUSES[update.scheduleRelationship ?? 0] ?? 'calling',
    arrival: readPrediction(update.arrival),
    departure: readPrediction(update.departure),
  };
}

function readTripUpdate(update: Wire.ITripUpdate): TripUpdate {
  return {
    trip: readTripReference(update.trip),
    status: TRIP_STATUSES[update.trip.scheduleRelationship ?? 0] ?? 'extra',
    delay: sentNumber(update, 'delay'),
    stops: (update.stopTimeUpdate ?? []).map(readStopUpdate),
  };
}

function readInformedEntity(entity: Wire.IEntitySelector): InformedEntity {
  return {
    agencyId: sentText(entity.agencyId),
    routeId: sentText(entity.routeId),
    routeType: sentNumber(entity, 'routeType'),
    direction: sentNumber(entity, 'directionId'),
    trip: entity.trip ? readTripReference(entity.trip) : null,
    stopId: sentText(entity.stopId),
  };
}

function readAlert({ id, alert }: Wire.IFeedEntity): Alert | null {
  const notice = alert && noticeOf(id, alert);
  if (!notice) return null;

  const periods = (alert.activePeriod ?? []).map(({ start, end }) => ({
    start: sentTime(start) ?? -Infinity,
    end: sentTime(end) ?? Infinity,
  }));
  return { notice, periods, entities: (alert.informedEntity ?? []).map(readInformedEntity) };
}

function decodeEntity(bytes: Uint8Array): Wire.FeedEntity | null {
  try {
    return bytes.length > LARGEST_ENTITY_BYTES ? null : FeedEntity.decode(bytes);
  } catch {
    return null;
  }
}

function* readEntities(encoded: Uint8Array[]): Generator<LiveEntity> {
  for (const bytes of encoded) {
    const entity = decodeEntity(bytes);
    if (!entity) yield { kind: 'unreadable' };
    if (!entity || entity.isDeleted) continue;

    if (entity.tripUpdate) yield { kind: 'tripUpdate', update: readTripUpdate(entity.tripUpdate) };
    const alert = readAlert(entity);
    if (alert) yield { kind: 'alert', alert };
  }
}

/** Needs no timetable. Throws `LiveMessageError`, but not for the sake of one bad entity. */
export function decodeLiveMessage(bytes: Uint8Array): LiveMessage {
  const { header, entities } = splitMessage(bytes);
  if (header.incrementality === FeedHeader.Incrementality.DIFFERENTIAL) {
    throw new LiveMessageError(
      'It sends DIFFERENTIAL messages, and only FULL_DATASET can be read.',
    );
  }
  return { timestamp: sentTime(header.timestamp), entities: readEntities(entities) };
}
