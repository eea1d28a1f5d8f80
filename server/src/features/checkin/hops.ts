import { MAX_SIGHTINGS, type Place, type Sighting } from '@halto/contract';
import { fitHop, type Halt, type Hop } from '@halto/planner';
import { getUnixTime } from 'date-fns';
import type { CheckInDeps } from './deps';
import type { TripRow } from './tables';

export type Matching = Pick<CheckInDeps, 'region' | 'realtime' | 'stops'>;

export function haltAt({ id, lat, lon }: Place, at: Date): Halt {
  return { stopId: id, lat, lon, time: getUnixTime(at) };
}

export function firstHalt(trip: TripRow): Halt {
  return haltAt(trip.startPlace, trip.startAt);
}

function lastHalt(trip: TripRow): Halt {
  return haltAt(trip.lastPlace, trip.lastSeenAt);
}

function withHop(
  { region, realtime, stops }: Matching,
  hops: Hop[],
  hop: Omit<Hop, 'fits'>,
): Hop[] {
  const { timetable, tariff } = region;
  if (!tariff || hop.from.stopId === hop.to?.stopId || hops.length >= MAX_SIGHTINGS / 2)
    return hops;

  const network = {
    timetable,
    tariff,
    overlay: realtime.snapshot().overlay,
    platformsOf: (stopId: string) => stops.find(stopId)?.platforms ?? [],
  };
  return [...hops, { ...hop, fits: fitHop(network, [...hops, { ...hop, fits: [] }]) }];
}

/** Of a trip that was stored without hops, the first and the last stop are all that is known. */
export function hopsOf(matching: Matching, trip: TripRow): Hop[] {
  const [from, to] = [firstHalt(trip), lastHalt(trip)];
  return trip.hops ?? withHop(matching, [], { from, to, unseenSeconds: to.time - from.time });
}

/** Leaving a stop opens a hop. Arriving closes it, and matches it to the runs of this moment. */
export function hopsAfter(
  matching: Matching,
  trip: TripRow,
  halt: Halt,
  { leaving, haltedSeconds, unseenSeconds = 0 }: Omit<Sighting, 'stopId' | 'at'>,
): Hop[] {
  const hops = hopsOf(matching, trip);
  const last = hops.at(-1);
  const open = last?.to === null ? last : null;
  const closed = open ? hops.slice(0, -1) : hops;

  if (leaving) {
    const before = open?.from.stopId === halt.stopId ? closed : hops;
    return withHop(matching, before, { from: halt, haltedSeconds, to: null, unseenSeconds: 0 });
  }

  const from = open?.from ?? lastHalt(trip);
  const isTimed = open !== null || unseenSeconds > 0;
  return withHop(matching, closed, {
    from,
    haltedSeconds: open?.haltedSeconds,
    to: halt,
    unseenSeconds: isTimed ? Math.min(unseenSeconds, halt.time - from.time) : null,
  });
}
