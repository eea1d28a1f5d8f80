import type { Place, Sighting } from '@halto/contract';

export type NamedStop = Pick<Place, 'id' | 'name'>;

/** The stops of a trip. A ride begins at a stop, so an arrival counts only after a departure. */
export interface Logbook {
  sightings: Sighting[];
  /** The last arrival, where the trip ends unless another follows. No stop if the phone lost track. */
  end: { stop: NamedStop | null; timestamp: number };
  /** The stop that the phone has moved off from. It may be on foot until `isRide` is set. */
  departure: { stopId: string; timestamp: number; unseenSeconds: number; isRide: boolean } | null;
}

export function withDeparture<Log extends Logbook>(
  log: Log,
  stop: NamedStop,
  timestamp: number,
): Log {
  return { ...log, departure: { stopId: stop.id, timestamp, unseenSeconds: 0, isRide: false } };
}

/** The phone has gone faster than a bike, so it left its stop in a vehicle. */
export function withRide<Log extends Logbook>(log: Log): Log {
  const { departure, sightings } = log;
  if (!departure || departure.isRide) return log;

  const at = new Date(departure.timestamp).toISOString();
  return {
    ...log,
    departure: { ...departure, isRide: true },
    sightings: [...sightings, { stopId: departure.stopId, at, leaving: true }],
  };
}

export function withUnseen<Log extends Logbook>(log: Log, seconds: number): Log {
  const { departure } = log;
  if (!departure) return log;

  return { ...log, departure: { ...departure, unseenSeconds: departure.unseenSeconds + seconds } };
}

export function withArrival<Log extends Logbook>(
  log: Log,
  { id, name }: NamedStop,
  timestamp: number,
): Log {
  const { departure, sightings } = log;
  if (!departure?.isRide) return log;

  const at = new Date(timestamp).toISOString();
  const unseenSeconds = Math.max(0, Math.round(departure.unseenSeconds));
  return {
    ...log,
    departure: null,
    end: { stop: { id, name }, timestamp },
    sightings: [...sightings, { stopId: id, at, ...(unseenSeconds > 0 && { unseenSeconds }) }],
  };
}

/** The rider says that they rode to a stop at which the phone did not see them arrive. */
export function withNamedEnd<Log extends Logbook>(
  log: Log,
  stop: NamedStop,
  { lastFixAt, now }: Record<'lastFixAt' | 'now', number>,
): Log {
  if (stop.id === log.end.stop?.id) return log;

  const seenUntil = log.departure?.isRide ? lastFixAt : log.end.timestamp;
  const unseenSeconds = (log.departure?.unseenSeconds ?? 0) + (now - seenUntil) / 1000;
  const departure = { stopId: stop.id, timestamp: now, unseenSeconds, isRide: true };
  return withArrival({ ...log, departure }, stop, now);
}
