import type { Place, Sighting } from '@halto/contract';

export type NamedStop = Pick<Place, 'id' | 'name'>;

/** The stops of a trip. A ride begins at a stop, so an arrival counts only after a departure. */
export interface Logbook {
  sightings: Sighting[];
  /** The last arrival, where the trip ends unless another follows. No stop if the phone lost track. */
  end: { stop: NamedStop | null; timestamp: number };
  /** A stop that the phone has moved off from, perhaps on foot. */
  departure: Sighting | null;
  /** From leaving a stop in a vehicle until arriving at one. */
  ride: { unseenSeconds: number } | null;
}

export function withDeparture<Log extends Logbook>(
  log: Log,
  stop: NamedStop,
  timestamp: number,
  how: Pick<Sighting, 'haltedSeconds'>,
): Log {
  const at = new Date(timestamp).toISOString();
  return { ...log, departure: { stopId: stop.id, at, leaving: true, ...how }, ride: null };
}

/** The phone has gone faster than a bike, so it left its stop in a vehicle. */
export function withRide<Log extends Logbook>(log: Log): Log {
  const { departure, sightings } = log;
  if (!departure) return log;

  return {
    ...log,
    departure: null,
    ride: { unseenSeconds: 0 },
    sightings: [...sightings, departure],
  };
}

export function withUnseen<Log extends Logbook>(log: Log, seconds: number): Log {
  return { ...log, ride: log.ride && { unseenSeconds: log.ride.unseenSeconds + seconds } };
}

export function withArrival<Log extends Logbook>(
  log: Log,
  { id, name }: NamedStop,
  timestamp: number,
): Log {
  const { ride, sightings } = log;
  if (!ride) return log;

  const at = new Date(timestamp).toISOString();
  const unseenSeconds = Math.max(0, Math.round(ride.unseenSeconds));
  return {
    ...log,
    ride: null,
    end: { stop: { id, name }, timestamp },
    sightings: [...sightings, { stopId: id, at, ...(unseenSeconds > 0 && { unseenSeconds }) }],
  };
}

/** The rider may have ridden on unseen. If a vehicle then reaches a stop, that arrival counts. */
export function withLostTrack<Log extends Logbook>(log: Log, now: number): Log {
  const { timestamp } = log.end;
  const ride = { unseenSeconds: (now - timestamp) / 1000 };
  return { ...log, end: { stop: null, timestamp }, departure: null, ride };
}

/** The rider says that they rode to a stop at which the phone did not see them arrive. */
export function withNamedEnd<Log extends Logbook>(
  log: Log,
  stop: NamedStop,
  { lastFixAt, now }: Record<'lastFixAt' | 'now', number>,
): Log {
  if (stop.id === log.end.stop?.id) return log;

  const underWay = log.ride ? withUnseen(log, (now - lastFixAt) / 1000) : withLostTrack(log, now);
  return withArrival(underWay, stop, now);
}
