import { changesOf, spareSeconds, type Journey } from '@halto/contract';
import { floorMinute, FORWARD, HOUR, MINUTE, type Ride, type Rides } from '../search';
import { runsOnDay } from '../timetable/layout';
import { JourneyChooser } from './choice/JourneyChooser';
import type { Candidate } from './choice/rule';
import { endOfNight } from './endOfNight';
import { cursorAtStart } from './ids/cursors';
import { transitJourney } from './legs/journeys';
import { rideLeg } from './legs/rideLeg';
import type { JourneyRequest, PlanningContext } from './request';

/** The first journeys of a morning may leave this much sooner. */
export const EARLY_START = 30 * MINUTE;
/** An hourly night bus leaves no such gap. */
const NIGHT_GAP = 2 * HOUR;

/** Whether a journey that gets through leaves between two times. */
type IsFollowed = (start: number, morning: number) => boolean;

export function departureOf({ departAt }: Journey): number {
  return floorMinute(Date.parse(departAt) / 1000);
}

/** A journey that spends the night at a stop gets nobody home tonight. */
export function getsThrough({ cancelled, legs }: Journey): boolean {
  return !cancelled && changesOf(legs).every(change => spareSeconds(change) < NIGHT_GAP);
}

/** Marks a journey if no later one gets through until the morning. Its page may show that. */
export function withLastTonight(
  context: PlanningContext,
  request: JourneyRequest,
  journey: Journey,
  { rides }: Rides,
  page: readonly Journey[] = [],
  afterPage?: IsFollowed,
): Journey {
  if (!getsThrough(journey)) return journey;

  const leaves = departureOf(journey);
  const morning = Math.max(leaves + NIGHT_GAP, endOfNight(context, leaves) - EARLY_START);
  const next = page.find(other => departureOf(other) > leaves && getsThrough(other));
  const isFollowed = next
    ? departureOf(next) < morning
    : repeats(context, rides, morning - leaves) ||
      (afterPage ?? searchAfter(context, request, leaves))(leaves, morning);
  return isFollowed ? journey : { ...journey, lastTonight: true };
}

function searchAfter(context: PlanningContext, request: JourneyRequest, start: number): IsFollowed {
  const limits = { start, end: Infinity };
  const chooser = new JourneyChooser(context, request, {
    direction: FORWARD,
    limits,
    all: false,
    wanted: 1,
  });
  return lookAhead(chooser, chooser.withinLimits(cursorAtStart(start + MINUTE, 1)));
}

/** It looks once, so it is for journeys that all leave at the same time. */
export function lookAhead(chooser: JourneyChooser, journeys: Iterable<Candidate>): IsFollowed {
  let isFollowed: boolean | undefined;
  return (start, morning) => (isFollowed ??= leavesBetween(chooser, journeys, start, morning));
}

function leavesBetween(
  chooser: JourneyChooser,
  journeys: Iterable<Candidate>,
  start: number,
  morning: number,
): boolean {
  for (const next of journeys) {
    if (next.start >= morning) break;
    if (
      next.start > start &&
      getsThrough(transitJourney(chooser.context, chooser, next, 'summary'))
    )
      return true;
  }
  return false;
}

/** By day, later runs of the same lines make the same journey, and no search needs to prove it. */
function repeats(context: PlanningContext, rides: readonly Ride[], withinSeconds: number): boolean {
  const { runs, patterns, calendar } = context.timetable;
  let shift = MINUTE;

  return rides.every(ride => {
    for (let run = ride.run + 1; run < patterns.firstRun[runs.pattern[ride.run] + 1]; run++) {
      const seconds = runs.start[run] - runs.start[ride.run];
      if (seconds < shift || !runsOnDay(calendar, runs.service[run], ride.day)) continue;
      if (rideLeg(context, { ...ride, run }, false).cancelled) continue;

      shift = seconds;
      return shift < withinSeconds;
    }
    return false;
  });
}
