import { MUST_PHONE, NOT_SERVED, type FeedTrip } from '../gtfs/feed';
import type { CalendarBuilder } from './calendar';
import { CallRule, type Patterns, type ServiceIndex, type Visits } from './layout';
import { firstsOf, getOrCompute } from './lists';
import type { NumberedFeed } from './numbering';
import { RowPool } from './rowPool';

/** A run, before it is packed into `Runs`. */
export interface DraftRun {
  feed: NumberedFeed;
  trip: FeedTrip;
  service: ServiceIndex;
  start: number;
}

/** The runs of each pattern, in order of their start. */
export function draftPatterns(
  feeds: readonly NumberedFeed[],
  calendar: CalendarBuilder,
): DraftRun[][] {
  const keys = new RowPool();
  const patterns = new Map<number, DraftRun[]>();

  for (const feed of feeds) {
    for (const trip of feed.trips.values()) {
      const runs = runsOf(feed, trip, calendar);
      if (runs.length === 0) continue;

      keys.push(feed.lineIndexOf(trip.route));
      forEachCall(runs[0], (stop, rules, headsign) => {
        keys.push(stop);
        keys.push((headsign << 8) | rules);
      });

      const pattern = getOrCompute(patterns, keys.endRow(), () => []);
      for (const run of runs) pattern.push(run);
    }
  }
  return Array.from(patterns.values(), runs => runs.sort((a, b) => a.start - b.start));
}

function runsOf(feed: NumberedFeed, trip: FeedTrip, calendar: CalendarBuilder): DraftRun[] {
  if (trip.callCount === 0) return [];

  const runs: DraftRun[] = [];
  for (const start of trip.starts ? new Set(trip.starts) : [feed.calls.departure[trip.firstCall]]) {
    for (const { service, shift } of calendar.servicesOfRun(
      trip.service,
      feed.agencies[0].timeZone,
      start,
    )) {
      runs.push({ feed, trip, service, start: start + shift });
    }
  }
  return runs;
}

/** Takes `pickup_type` and `drop_off_type`. */
export function callRulesOf(pickup: number, dropOff: number): number {
  return (
    (pickup === NOT_SERVED ? CallRule.noBoarding : 0) |
    (dropOff === NOT_SERVED ? CallRule.noAlighting : 0) |
    (pickup === MUST_PHONE ? CallRule.bookToBoard : 0)
  );
}

function forEachCall(
  { feed, trip }: DraftRun,
  visit: (stop: number, rules: number, headsign: number) => void,
): void {
  const { stop, pickup, dropOff, headsign } = feed.calls;
  const ofLine = trip.route.vehicle === 'taxibus' ? CallRule.bookToBoard : 0;

  for (let call = trip.firstCall; call < trip.firstCall + trip.callCount; call++) {
    const rules = callRulesOf(pickup[call], dropOff[call]) | ofLine;
    visit(feed.stopIndexes[stop[call]], rules, feed.headsignIndexes[headsign[call]]);
  }
}

export function packPatterns(drafts: readonly DraftRun[][]): Patterns {
  const firstCall = firstsOf(drafts.map(([run]) => run.trip.callCount));
  const callCount = firstCall[drafts.length];
  const patterns: Patterns = {
    line: Int32Array.from(drafts, ([{ feed, trip }]) => feed.lineIndexOf(trip.route)),
    firstRun: firstsOf(drafts.map(runs => runs.length)),
    firstCall,
    stop: new Int32Array(callCount),
    rules: new Uint8Array(callCount),
    headsign: new Int32Array(callCount),
  };

  let call = 0;
  for (const [run] of drafts) {
    forEachCall(run, (stop, rules, headsign) => {
      patterns.stop[call] = stop;
      patterns.rules[call] = rules;
      patterns.headsign[call++] = headsign;
    });
  }
  return patterns;
}

export function visitsOf(patterns: Patterns, stopCount: number): Visits {
  const counts = new Int32Array(stopCount);
  for (const stop of patterns.stop) counts[stop]++;

  const visits: Visits = {
    firstOfStop: firstsOf(counts),
    pattern: new Int32Array(patterns.stop.length),
    position: new Int32Array(patterns.stop.length),
  };

  const next = visits.firstOfStop.slice();
  for (const pattern of patterns.line.keys()) {
    for (let call = patterns.firstCall[pattern]; call < patterns.firstCall[pattern + 1]; call++) {
      const visit = next[patterns.stop[call]]++;
      visits.pattern[visit] = pattern;
      visits.position[visit] = call - patterns.firstCall[pattern];
    }
  }
  return visits;
}
