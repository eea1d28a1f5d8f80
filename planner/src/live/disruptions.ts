import { randomUUID } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';
import { sharedCopy } from '../sharedArrays';
import type { Day, LineIndex, RunIndex, StopIndex } from '../timetable/layout';
import type { FeedIndex } from './FeedIndex';
import { referredDay, referredRuns } from './matchRun';
import type { Alert, InformedEntity, TripReference } from './message';

/** An informed entity in the timetable's terms. Every field must fit, and null fits anything. */
export interface Scope {
  lines: readonly LineIndex[] | null;
  direction: number | null;
  runs: { run: RunIndex; day: Day | null }[] | null;
  stops: readonly StopIndex[] | null;
}

/** An alert in the timetable's terms. It applies wherever one of its scopes fits. */
export interface Disruption extends Pick<Alert, 'notice' | 'periods'> {
  scopes: Scope[];
}

/** On shared memory, since a snapshot goes to a planner thread with every request. */
export interface PackedDisruptions {
  key: string;
  bytes: Uint8Array;
}

function linesOf(index: FeedIndex, entity: InformedEntity): Scope['lines'] {
  const { agencyId, routeType, stopId } = entity;
  const routeId = entity.routeId ?? entity.trip?.routeId ?? null;
  if (routeId === null && agencyId === null && routeType === null) return null;

  const named = routeId === null ? null : index.lineOf(routeId);
  const lines = index.lines.filter(line => {
    if (named !== null && line !== named) return false;

    // A feed with one agency need not give it an id.
    const facts = index.timetable.lines[line];
    const agencyFits = agencyId === null || facts.agencyId === '' || facts.agencyId === agencyId;
    return agencyFits && (routeType === null || facts.routeType === routeType);
  });

  // Many feeds name their agency on every entity. With a stop, that is still about the stop itself.
  const isAboutStop = stopId !== null && routeId === null && lines.length === index.lines.length;
  return isAboutStop ? null : lines;
}

function runsOf(index: FeedIndex, trip: TripReference | null): Scope['runs'] {
  if (!trip || (trip.tripId === null && trip.startTime === null)) return null;
  return referredRuns(index, trip).map(run => ({
    run,
    day: referredDay(index.timetable, trip, run),
  }));
}

function scopeOf(index: FeedIndex, entity: InformedEntity): Scope {
  const runs = runsOf(index, entity.trip);
  return {
    lines: linesOf(index, entity),
    direction: entity.direction ?? (runs ? null : (entity.trip?.direction ?? null)),
    runs,
    stops: entity.stopId === null ? null : index.stopsOf(entity.stopId),
  };
}

function namesSomething({ lines, runs, stops }: Scope): boolean {
  const lists = [lines, runs, stops].filter(list => list !== null);
  return lists.length > 0 && lists.every(list => list.length > 0);
}

export function packDisruptions(index: FeedIndex, alerts: Alert[]): PackedDisruptions {
  const disruptions = alerts
    .map(({ notice, periods, entities }): Disruption => ({
      notice: { ...notice, id: `${index.feed}:${notice.id}` },
      periods,
      scopes: entities.map(entity => scopeOf(index, entity)).filter(namesSomething),
    }))
    .filter(({ scopes }) => scopes.length > 0);

  return { key: randomUUID(), bytes: sharedCopy(Uint8Array, serialize(disruptions)) };
}

let lastUnpacked: { key: string; disruptions: Disruption[] } = { key: '', disruptions: [] };

/** Each thread unpacks a snapshot's disruptions once. */
export function unpackDisruptions(packs: PackedDisruptions[]): Disruption[] {
  const key = packs.map(pack => pack.key).join();
  if (key !== lastUnpacked.key) {
    lastUnpacked = {
      key,
      disruptions: packs.flatMap((pack): Disruption[] => deserialize(pack.bytes)),
    };
  }
  return lastUnpacked.disruptions;
}
