import { dayOf, nameOf, secondsOf } from '../gtfs/field';
import { Allowance, DAY_SECONDS, type Period } from '../timetable/layout';
import { callRulesOf } from '../timetable/patterns';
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
import {
  decodeEntity,
  type WireEntity,
  type WireEvent,
  type WireRange,
  type WireSelector,
  type WireStopUpdate,
  type WireTime,
  type WireTrip,
  type WireTripUpdate,
} from './wire';

const LARGEST_ENTITY_BYTES = 1024 * 1024;
const LONGEST_ID = 1000;
const LATEST_START_SECONDS = 7 * DAY_SECONDS;

// The numbers of the standard's enums.
const DIFFERENTIAL = 1;
const NO_SERVICE = 1;
const RELATIONSHIPS: Record<number, Pick<TripUpdate, 'status' | 'adds'> | undefined> = {
  0: { status: 'running', adds: null },
  1: { status: 'running', adds: 'added' },
  2: { status: 'running', adds: null },
  3: { status: 'cancelled', adds: null },
  5: { status: 'running', adds: 'replacement' },
  6: { status: 'running', adds: 'duplicated' },
  7: { status: 'deleted', adds: null },
  8: { status: 'running', adds: 'new' },
};
const WHEELCHAIR_ACCESS: Record<number, number | undefined> = {
  1: Allowance.unknown,
  2: Allowance.yes,
  3: Allowance.no,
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
function sentTime(time: WireTime): number | null {
  return (typeof time === 'number' ? time : time.toNumber()) || null;
}

function sentText(text: string | null | undefined): string | null {
  return text?.trim() || null;
}

function parsed(text: string | null | undefined, parse: (text: string) => number): number | null {
  const value = text ? parse(text.trim()) : NaN;
  return Number.isNaN(value) ? null : value;
}

function readTripReference(trip: WireTrip): TripReference {
  const startTime = parsed(trip.startTime, secondsOf);

  return {
    tripId: sentText(trip.tripId.slice(0, LONGEST_ID)),
    routeId: sentText(trip.routeId),
    direction: sentNumber(trip, 'directionId'),
    startTime: startTime !== null && startTime < LATEST_START_SECONDS ? startTime : null,
    startDay: parsed(trip.startDate, dayOf),
  };
}

function readPrediction(event: WireEvent | null): Prediction | null {
  return (
    event && {
      time: sentTime(event.time),
      scheduled: sentTime(event.scheduledTime),
      delay: sentNumber(event, 'delay'),
    }
  );
}

function readStopUpdate(update: WireStopUpdate): StopUpdate {
  const properties = update.stopTimeProperties;

  return {
    sequence: sentNumber(update, 'stopSequence'),
    stopId: sentText(properties?.assignedStopId) ?? sentText(update.stopId),
    status: STOP_STATUSES[update.scheduleRelationship] ?? 'calling',
    arrival: readPrediction(update.arrival),
    departure: readPrediction(update.departure),
    headsign: (properties && nameOf(properties.stopHeadsign)) || null,
    rules: properties ? callRulesOf(properties.pickupType, properties.dropOffType) : 0,
  };
}

function readTripUpdate(id: string, update: WireTripUpdate): LiveEntity {
  const { trip, tripProperties, vehicle } = update;
  const relationship = RELATIONSHIPS[trip.scheduleRelationship ?? 0];
  if (!relationship) return { kind: 'unreadable' };

  const { status, adds } = relationship;
  return {
    kind: 'tripUpdate',
    update: {
      id: id.slice(0, LONGEST_ID),
      trip: readTripReference(trip),
      status,
      adds,
      copy: adds === 'duplicated' && tripProperties ? readTripReference(tripProperties) : null,
      headsign: (tripProperties && nameOf(tripProperties.tripHeadsign)) || null,
      stepFree: WHEELCHAIR_ACCESS[vehicle?.wheelchairAccessible ?? 0] ?? null,
      delay: sentNumber(update, 'delay'),
      stops: update.stopTimeUpdate.map(readStopUpdate),
    },
  };
}

function readInformedEntity(entity: WireSelector): InformedEntity {
  return {
    agencyId: sentText(entity.agencyId),
    routeId: sentText(entity.routeId),
    routeType: sentNumber(entity, 'routeType'),
    direction: sentNumber(entity, 'directionId'),
    trip: entity.trip ? readTripReference(entity.trip) : null,
    stopId: sentText(entity.stopId),
  };
}

function readPeriod({ start, end }: WireRange): Period {
  return { start: sentTime(start) ?? -Infinity, end: sentTime(end) ?? Infinity };
}

function readAlert({ id, alert }: WireEntity): Alert | null {
  const notice = alert && noticeOf(id, alert);
  if (!notice) return null;

  const announced = alert.communicationPeriod.map(readPeriod);
  const stated = [
    alert.impactPeriod.map(readPeriod),
    alert.activePeriod.map(readPeriod),
    announced,
  ];
  const periods = stated.find(list => list.length > 0) ?? [{ start: -Infinity, end: Infinity }];

  return {
    notice,
    periods,
    announced,
    // When to tell riders does not say when nothing runs.
    closes: alert.effect === NO_SERVICE && periods !== announced,
    entities: alert.informedEntity.map(readInformedEntity),
  };
}

function entityIn(bytes: Uint8Array): WireEntity | null {
  try {
    return bytes.length > LARGEST_ENTITY_BYTES ? null : decodeEntity(bytes);
  } catch {
    return null;
  }
}

function* readEntities(encoded: Uint8Array[]): Generator<LiveEntity> {
  for (const bytes of encoded) {
    const entity = entityIn(bytes);
    if (!entity) yield { kind: 'unreadable' };
    if (!entity || entity.isDeleted) continue;

    if (entity.tripUpdate) yield readTripUpdate(entity.id, entity.tripUpdate);
    const alert = readAlert(entity);
    if (alert) yield { kind: 'alert', alert };
  }
}

/** Needs no timetable. Throws `LiveMessageError`, but not for the sake of one bad entity. */
export function decodeLiveMessage(bytes: Uint8Array): LiveMessage {
  const { header, entities } = splitMessage(bytes);
  if (header.incrementality === DIFFERENTIAL) {
    throw new LiveMessageError(
      'It sends DIFFERENTIAL messages, and only FULL_DATASET can be read.',
    );
  }
  return { timestamp: sentTime(header.timestamp), entities: readEntities(entities) };
}
