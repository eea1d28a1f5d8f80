import { metresBetween } from '@halto/contract';
import { DAY_SECONDS } from '../timetable/layout';
import { daysOf } from './calendars';
import type { Columns } from './columns';
import type { Calls, Feed } from './feed';
import { NO_TIME } from './field';
import type { Skip } from './skips';

/** stop_times.txt as it was read, in the file's order. */
export type CallRows = Columns<Calls & { trip: Int32Array; line: Int32Array }>;

/** Puts each trip's calls in order, drops those that contradict the rest and fills in blank times. */
export function cleanCalls(feed: Feed, rows: CallRows, skip: Skip): void {
  const { trip: owners, line, ...calls } = rows.arrays;
  const starts = rows.sort(owners, calls.sequence, feed.trips.size);
  const skipCall = (call: number, reason: string): void =>
    skip('stop_times.txt', line[call], reason);
  const idle = new Set([...feed.services.values()].filter(service => daysOf(service).length === 0));
  feed.calls = calls;

  for (const trip of feed.trips.values()) {
    const first = starts[trip.index];
    const end = keepSoundCalls(rows, first, starts[trip.index + 1], skipCall);
    if (end - first < 2 || idle.has(trip.service)) {
      const fault = end - first < 2 ? 'has fewer than two usable stop times' : 'runs on no day';
      skip('trips.txt', trip.line, `the trip ${fault}`, trip.id);
      continue;
    }

    trip.firstCall = first;
    trip.callCount = end - first;
    fillBlankTimes(feed, first, end);
  }
}

/** Moves a trip's sound calls to the front of its rows, and returns where they end. */
function keepSoundCalls(
  rows: CallRows,
  first: number,
  end: number,
  skipCall: (call: number, reason: string) => void,
): number {
  const { sequence, departure } = rows.arrays;
  let kept = first;
  let left = NO_TIME;

  for (let call = first; call < end; call++) {
    const repeated = kept > first && sequence[kept - 1] === sequence[call];
    const fault = repeated
      ? 'stop_sequence is used by an earlier row'
      : faultInTimes(rows.arrays, call, end, left);
    if (fault) {
      skipCall(call, fault);
      continue;
    }

    left = Math.max(left, departure[call]);
    if (kept < call) rows.copyRow(call, kept);
    kept++;
  }

  while (kept > first && departure[kept - 1] === NO_TIME)
    skipCall(--kept, "the trip's last stop has no time");
  return kept;
}

/** `left` is when the vehicle left the last stop that has a time. */
function faultInTimes(calls: Calls, call: number, end: number, left: number): string | null {
  const { arrival, departure } = calls;
  if (arrival[call] === NO_TIME)
    return left === NO_TIME ? "the trip's first stop has no time" : null;

  arrival[call] = pastMidnight(arrival[call], left);
  departure[call] = pastMidnight(departure[call], arrival[call]);

  if (departure[call] < arrival[call]) return 'departure_time is before arrival_time';
  if (arrival[call] < left) return 'the time is before that of the stop before';
  return isLateOutlier(calls, call, end, left) ? 'the time is after those of the next stops' : null;
}

/** Spreadsheets and some agencies write 00:05 for the 24:05 that follows 23:55. */
function pastMidnight(time: number, before: number): number {
  return before - time > DAY_SECONDS / 2 ? time + DAY_SECONDS : time;
}

/** One time mistyped too late must cost its own row, and not all the rows after it. */
function isLateOutlier(
  { arrival, departure }: Calls,
  call: number,
  end: number,
  left: number,
): boolean {
  let witnesses = 0;

  for (let next = call + 1; next < end && witnesses < 2; next++) {
    if (arrival[next] === NO_TIME) continue;

    const time = pastMidnight(arrival[next], left === NO_TIME ? departure[call] : left);
    if (time >= departure[call] || time < left) return false;
    witnesses++;
  }
  return witnesses > 0;
}

function fillBlankTimes(feed: Feed, first: number, end: number): void {
  const { arrival, departure } = feed.calls;
  let from = first;

  for (let to = first + 1; to < end; to++) {
    if (arrival[to] === NO_TIME) continue;

    if (to > from + 1) {
      const along = distancesAlong(feed, from, to);
      const secondsPerUnit = (arrival[to] - departure[from]) / along[to - from];
      for (let call = from + 1; call < to; call++) {
        arrival[call] = departure[call] =
          departure[from] + Math.round(along[call - from] * secondsPerUnit);
      }
    }
    from = to;
  }
}

/** How far each call is from the first: by the feed's own distances if sound, else stop to stop. */
function distancesAlong({ calls, stops }: Feed, from: number, to: number): number[] {
  const stated = Array.from(
    calls.distance.subarray(from, to + 1),
    distance => distance - calls.distance[from],
  );
  if (
    stated[to - from] > 0 &&
    stated[to - from] < Infinity &&
    stated.every((distance, index) => distance >= (stated[index - 1] ?? 0))
  )
    return stated;

  const along = [0];
  for (let call = from; call < to; call++) {
    const metres = metresBetween(stops[calls.stop[call]], stops[calls.stop[call + 1]]);
    along.push(along[call - from] + Math.max(1, metres));
  }
  return along;
}
