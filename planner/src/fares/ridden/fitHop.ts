import {
  lineOf,
  liveTimetable,
  type LiveOverlay,
  type StopIndex,
  type Timetable,
} from '../../timetable/layout';
import { tariffZoneOf } from '../area';
import type { Tariff } from '../tariff';
import {
  gapBetween,
  LATENESS,
  latenessOf,
  SLACK,
  wentStraightOn,
  type Fit,
  type Halt,
  type Hop,
  type Range,
} from './hops';
import { isServed, passagesBetween, type Passage } from './passages';

/** The share of its running time that a vehicle may gain or lose between two halts. */
const DRIFT = 0.15;
/** A late vehicle catches up sooner than its feed says. */
const MOST_SECONDS_BEFORE_LIVE = 150;
const MOST_STRAY_HALTS = 2;
const MOST_FITS = 16;

interface Network {
  timetable: Timetable;
  overlay: LiveOverlay;
  tariff: Tariff;
  platformsOf(stopId: string): readonly StopIndex[];
}

/** One hop, or a few in a row. */
interface Stretch extends Pick<Hop, 'from' | 'unseenSeconds'> {
  to: Halt;
  hopCount: number;
}

/** The runs that could have made the last of these hops. Ask early: live times do not last. */
export function fitHop(planned: Network, hops: readonly Hop[]): Fit[] {
  const network = { ...planned, timetable: liveTimetable(planned.timetable, planned.overlay) };
  const latest = hops.slice(-1 - MOST_STRAY_HALTS);
  const to = latest.at(-1)?.to;
  if (!to) return [];

  return latest
    .flatMap(({ from, unseenSeconds }, first) => {
      const joined = latest.slice(first);
      if (!joined.slice(1).every((hop, before) => wentStraightOn(joined[before], hop))) return [];

      const unseen = joined.reduce((sum, hop) => sum + (hop.unseenSeconds ?? 0), 0);
      return fitStretch(network, {
        from,
        to,
        hopCount: joined.length,
        unseenSeconds: unseenSeconds === null ? null : unseen,
      });
    })
    .sort((a, b) => a.hopCount - b.hopCount || latenessOf(a) - latenessOf(b))
    .slice(0, MOST_FITS);
}

function fitStretch(network: Network, stretch: Stretch): Fit[] {
  const { timetable, overlay } = network;
  const { from, to } = stretch;
  const stops = { from: network.platformsOf(from.stopId), to: network.platformsOf(to.stopId) };
  const due: Range = [timesSeen(stretch)[1][0] - LATENESS.most, to.time + SLACK];

  const fits = passagesBetween(timetable, overlay, stops, due).flatMap(
    passage => fitPassage(network, stretch, passage) ?? [],
  );

  // Where a run through fewer zones fits as well, it may have been that one, running late.
  const cheapestFirst = fits
    .filter(fit => !fit.leavesTariff)
    .sort((a, b) => a.zones.length - b.zones.length);
  return fits.map(fit => {
    const { zones } = cheapestFirst.find(other => other.doubts <= fit.doubts) ?? fit;
    return zones.length < fit.zones.length ? { ...fit, zones } : fit;
  });
}

/** When the vehicle left and arrived. A rider who is underground may still wait, or be out already. */
function timesSeen({ from, to, unseenSeconds }: Stretch): [Range, Range] {
  return [
    [from.time, unseenSeconds === null ? to.time : from.time + unseenSeconds],
    [to.time - (unseenSeconds ?? 0), to.time],
  ];
}

/** Feeds drop the calls that are past. There, a run had anything up to the delay that it has now. */
function timesExpected({ calls, board, alight }: Passage): [Range, Range] {
  function around(planned: number, live: number | null, position: number): Range {
    if (live !== null) return [live, live];

    const next = calls.slice(position).find(call => call.liveArrival !== null);
    const delay = next?.liveArrival ? next.liveArrival - next.plannedArrival : 0;
    return [planned, planned + Math.max(0, delay)];
  }

  return [
    around(calls[board].plannedDeparture, calls[board].liveDeparture, board),
    around(calls[alight].plannedArrival, calls[alight].liveArrival, alight),
  ];
}

function minus(seen: Range, expected: Range): Range {
  return [seen[0] - expected[1], seen[1] - expected[0]];
}

function within([least, most]: Range, time: number): number {
  return Math.min(most, Math.max(least, time));
}

function fitPassage(network: Network, stretch: Stretch, passage: Passage): Fit | null {
  const { timetable } = network;
  const { calls, board, alight } = passage;
  const [left, arrived] = timesSeen(stretch);
  const [leaves, arrives] = timesExpected(passage);
  const behind = [minus(left, leaves), minus(arrived, arrives)] as const;
  const lateness = latenessOf({ behind });
  const seconds = calls[alight].plannedArrival - calls[board].plannedDeparture;
  const drift = SLACK + DRIFT * seconds;

  const [mostEarly, mostLate] =
    calls[alight].liveArrival === null
      ? [SLACK, LATENESS.most]
      : [MOST_SECONDS_BEFORE_LIVE, LATENESS.slight];
  const isInTime =
    behind.every(([, most]) => most >= -mostEarly) &&
    lateness <= mostLate &&
    gapBetween(...behind) <= drift;
  if (!isInTime) return null;

  return {
    ...coverOf(network, passage),
    run: keyOf(timetable, passage),
    hopCount: stretch.hopCount,
    // A phone that does not tell when it left was as far behind then as it was on arriving.
    behind: stretch.unseenSeconds === null ? [behind[1], behind[1]] : behind,
    doubts: stretch.hopCount - 1 + missedHalts(timetable, stretch, passage, seconds),
    stopId: timetable.stops[calls[alight].stop].id,
    // Where the phone could not see, the ride is taken to be as short as it can have been.
    start: 1000 * within(left, stretch.to.time - seconds),
    end: 1000 * within(arrived, arrives[0] + lateness),
  };
}

/** An added run's start moves from one live message to the next. */
function keyOf({ tripIds, runs, firstAddedRun }: Timetable, { run, day }: Passage): string {
  return [tripIds[runs.trip[run]], day, run < firstAddedRun ? runs.start[run] : ''].join(' ');
}

/** A bus passes a stop at which nobody waits. A train does not, so that counts double. */
function missedHalts(
  timetable: Timetable,
  { unseenSeconds }: Stretch,
  { run, calls, board, alight }: Passage,
  seconds: number,
): number {
  const passed = calls.slice(board + 1, alight).filter(isServed).length;
  if (unseenSeconds === null) return passed;

  const shareSeen = Math.max(0, 1 - unseenSeconds / Math.max(1, seconds));
  return Math.floor(passed * shareSeen) * (lineOf(timetable, run).mode === 'rail' ? 2 : 1);
}

function coverOf(
  { timetable, tariff }: Network,
  { run, calls, board, alight }: Passage,
): Pick<Fit, 'zones' | 'leavesTariff'> {
  if (lineOf(timetable, run).longDistance) return { zones: [], leavesTariff: true };

  const zones = calls
    .slice(board, alight + 1)
    .map(call => tariffZoneOf(tariff, timetable.stops[call.stop].zone));
  return {
    zones: [...new Set(zones)].filter(zone => zone !== null),
    leavesTariff: zones.includes(null),
  };
}
