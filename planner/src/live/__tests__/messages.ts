import { buildSnapshot, FeedIndex, readLiveFeed } from '..';
import { TEST_FEED, timeAt } from '../../__tests__/support';
import { WIRE_TYPES } from '../wire';

export const [SKIPPED, NO_DATA] = [1, 2];
export const [ADDED, REPLACEMENT, DUPLICATED, DELETED, NEW] = [1, 5, 6, 7, 8];
const CANCELED = 3;

export const SENT_AT = timeAt('08:00');

/** Real protobuf, so that tests meet the decoder's defaults. */
export function messageOf(entities, header: object = { timestamp: SENT_AT }) {
  return WIRE_TYPES.lookupType('FeedMessage')
    .encode({
      header: { gtfsRealtimeVersion: '2.0', ...header },
      entity: entities.map((entity, place) => ({ id: `${place}`, ...entity })),
    })
    .finish();
}

/** `trip` is a trip id or a whole TripDescriptor. */
export function update(trip, stopTimeUpdate: object[] = [], delay?: number) {
  return {
    tripUpdate: { trip: typeof trip === 'string' ? { tripId: trip } : trip, stopTimeUpdate, delay },
  };
}

/** Stop updates with times, from a text such as `A 08:10, B 08:30`. */
export function callsAt(calls: string) {
  return calls.split(', ').map(call => {
    const [stopId, clock] = call.split(' ');
    return { stopId, departure: { time: timeAt(clock) } };
  });
}

export function delayed(trip, seconds: number) {
  return update(trip, [], seconds);
}

export function cancelled(tripId: string) {
  return update({ tripId, scheduleRelationship: CANCELED });
}

export function words(text: string) {
  return { translation: [{ text }] };
}

export function alert(title: string, informedEntity: object[], more = {}) {
  return { alert: { headerText: words(title), informedEntity, ...more } };
}

export function noService(informedEntity: object[], ...impactPeriod: object[]) {
  return { alert: { effect: 1, informedEntity, impactPeriod } };
}

export function feedAt(time: number, timetable, ...entities) {
  const bytes = messageOf(entities, { timestamp: time });
  return readLiveFeed(new FeedIndex(timetable, TEST_FEED), bytes, new Date(time * 1000));
}

/** The snapshot of one message, sent at 08:00 on the test date. */
export function liveOf(timetable, ...entities) {
  return buildSnapshot(
    timetable,
    [feedAt(SENT_AT, timetable, ...entities)],
    new Date(SENT_AT * 1000),
  );
}
