import { metresBetween } from '@halto/contract';
import {
  beganMidway,
  gapBetween,
  LATENESS,
  latenessOf,
  SLACK,
  wentStraightOn,
  type Fit,
  type Halt,
  type Hop,
  type RideMade,
} from './hops';

/** A hop from one of a run's stops to its next counts 1, and each doubt halves that. */
const EVIDENCE = {
  least: 0.5,
  /** Where several runs fit, one of them is likely to by chance. */
  leastAmongSeveral: 1,
  /** A car meets a few red lights beside a bus's stops, but nobody gets on before or off after. */
  forOpenEnd: 3,
  forUntimedEnd: 2,
};
/** Seconds of lateness that are believed for each halt on the way that no doubt cancels. */
const LATENESS_PER_HALT = 7 * 60;
/** No car keeps a run's times at so many stops, however many others the run passes. */
const HALTS_BEYOND_CHANCE = 5;
/** With more, the rider may have changed to a car that went the same way. */
const AT_THE_END = { lingeringDoubts: 2, secondsLost: 120 };

const CHANGE = { metres: 1000, metresPerSecond: 2, blurMetres: 200 };

/** Hops in a row that one run explains. */
interface Chain {
  fit: Fit;
  before: Chain | null;
  /** The first hop, and the one after the last. */
  first: number;
  next: number;
  halts: number;
  doubts: number;
  /** Those that no halt has cancelled since. */
  lingeringDoubts: number;
  evidence: number;
  lateness: number;
}

interface Explanation {
  rides: RideMade[];
  /** The trip went on out of the phone's sight, in a way that no one run explains. */
  isInDoubt: boolean;
}

/** The rides that the timetable explains, for a rider who checked in at `start`. */
export function explainHops(start: Halt, hops: readonly Hop[]): Explanation {
  const chains = withoutChanceFits(start, hops, bestCover(chainsByLastHop(hops)));

  const rest = hops.slice(chains.at(-1)?.next ?? 0);
  return {
    rides: chains.map(toRide),
    isInDoubt: rest.some(wasUnseen) || (chains.length === 0 && rest.some(mayHaveBeenUnseen)),
  };
}

function wasUnseen({ from, to, unseenSeconds }: Hop): boolean {
  return to !== null && (unseenSeconds ?? 0) > (to.time - from.time) / 2;
}

function mayHaveBeenUnseen({ unseenSeconds, fits }: Hop): boolean {
  return unseenSeconds === null && fits.some(fit => latenessOf(fit) <= LATENESS.slight);
}

function chainsByLastHop(hops: readonly Hop[]): Chain[][] {
  const chains: Chain[][] = [];

  for (const [index, { fits }] of hops.entries()) {
    chains[index] = fits.map(fit => {
      const first = index + 1 - fit.hopCount;
      const [before = null] = (chains[first - 1] ?? [])
        .filter(chain => staysOnBoard(chain.fit, fit))
        .sort((a, b) => b.evidence - a.evidence);

      return {
        fit,
        before,
        first: before?.first ?? first,
        next: index + 1,
        halts: (before?.halts ?? 0) + 1,
        doubts: (before?.doubts ?? 0) + fit.doubts,
        lingeringDoubts: Math.max(0, (before?.lingeringDoubts ?? 0) + fit.doubts - 1),
        evidence: (before?.evidence ?? 0) + 0.5 ** fit.doubts,
        lateness: Math.max(before?.lateness ?? 0, latenessOf(fit)),
      };
    });
  }
  return chains;
}

function staysOnBoard(arriving: Fit, leaving: Fit): boolean {
  return arriving.run === leaving.run && gapBetween(arriving.behind[1], leaving.behind[0]) <= SLACK;
}

/** On a busy line some run is always a little late, so more lateness takes more evidence. */
function isBelievable({ halts, doubts, evidence, lateness }: Chain, openEnds = 0): boolean {
  const spent = openEnds * EVIDENCE.forOpenEnd;
  // The last halt proves nothing: a lift ends at a stop too.
  const haltsOnTheWay = halts - 1;
  return (
    (doubts <= Math.max(1, haltsOnTheWay) || halts >= HALTS_BEYOND_CHANCE) &&
    evidence - spent >= EVIDENCE.least &&
    lateness <= LATENESS.slight + Math.max(0, haltsOnTheWay - doubts - spent) * LATENESS_PER_HALT
  );
}

function mayEnd({ fit, before, lingeringDoubts }: Chain): boolean {
  const lost = before ? gapBetween(before.fit.behind[1], fit.behind[1]) : 0;
  return lingeringDoubts <= AT_THE_END.lingeringDoubts && lost <= AT_THE_END.secondsLost;
}

interface Cover {
  chains: Chain[];
  hopCount: number;
  evidence: number;
  zoneCount: number;
}

function betterFirst(a: Cover, b: Cover): number {
  return (
    b.hopCount - a.hopCount ||
    a.chains.length - b.chains.length ||
    b.evidence - a.evidence ||
    a.zoneCount - b.zoneCount
  );
}

/** The chains that together explain the most hops. */
function bestCover(chainsByHop: Chain[][]): Chain[] {
  const upTo: Cover[] = [{ chains: [], hopCount: 0, evidence: 0, zoneCount: 0 }];

  for (const [index, chains] of chainsByHop.entries()) {
    const covers = chains
      .filter(chain => chains.length === 1 || chain.evidence >= EVIDENCE.leastAmongSeveral)
      .filter(chain => isBelievable(chain) && mayEnd(chain))
      .map(chain => {
        const before = upTo[chain.first];
        return {
          chains: [...before.chains, chain],
          hopCount: before.hopCount + chain.next - chain.first,
          evidence: before.evidence + chain.evidence,
          zoneCount: before.zoneCount + chain.fit.zones.length,
        };
      });
    upTo.push([upTo[index], ...covers].sort(betterFirst)[0]);
  }
  return upTo[chainsByHop.length].chains;
}

function isWalk(from: Halt, to: Halt): boolean {
  const inTime = CHANGE.blurMetres + (to.time - from.time) * CHANGE.metresPerSecond;
  return metresBetween(from, to) <= Math.min(CHANGE.metres, inTime);
}

/** Drops the short chains that lie within a longer drive. That may lay their neighbours open too. */
function withoutChanceFits(start: Halt, hops: readonly Hop[], chains: Chain[]): Chain[] {
  function gotOn({ first, fit, evidence }: Chain, before?: Chain): boolean {
    if (before?.fit.run === fit.run) return true;
    if (beganMidway(hops[first])) return false;
    if (first === 0) return isWalk(start, hops[0].from);

    const [last, hop] = [hops[first - 1], hops[first]];
    // Two chance fits in a row look like a quick change, so the two together need evidence for it.
    const hasChanged = before?.next === first && before.evidence + evidence >= EVIDENCE.forOpenEnd;
    const wasOnFoot = hasChanged || !wentStraightOn(last, hop);
    return wasOnFoot && last.to !== null && isWalk(last.to, hop.from);
  }

  function gotOff({ next, fit, evidence }: Chain, after?: Chain): boolean {
    if (after?.first === next || after?.fit.run === fit.run) return true;

    const onward = hops.at(next);
    if (!onward) return true;

    // A phone that does not tell when it left may have gone straight on.
    if (onward.unseenSeconds === null) return evidence >= EVIDENCE.forUntimedEnd;
    return !wentStraightOn(hops[next - 1], onward);
  }

  const kept = chains.filter((chain, index) => {
    const ends = [gotOn(chain, chains[index - 1]), gotOff(chain, chains[index + 1])];
    return isBelievable(chain, ends.filter(isClosed => !isClosed).length);
  });
  return kept.length < chains.length ? withoutChanceFits(start, hops, kept) : kept;
}

function toRide({ fit, before }: Chain): RideMade {
  const { start, end, zones, stopId, leavesTariff } = fit;
  const soFar = before && toRide(before);

  return {
    start: soFar?.start ?? start,
    end,
    zones: [...new Set([...(soFar?.zones ?? []), ...zones])],
    stopId,
    leavesTariff: leavesTariff || (soFar?.leavesTariff ?? false),
  };
}
