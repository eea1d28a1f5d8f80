import { DAY_SECONDS, type Day, type LiveOverlay } from '../timetable/layout';
import { getOrCompute } from '../timetable/lists';
import { ceilMinute, dayAt, dayBegins, HOUR, LONGEST_JOURNEY, MINUTE, opposite } from './clock';
import { latestEndBeside } from './dominance';
import { guessHeadway, SHORTEST_HEADWAY } from './headway';
import { rangeRaptor, raptorAboard, type RangeResult } from './raptor/rangeRaptor';
import type { Search } from './raptor/search';
import type { Aboard, RaptorPath, RaptorRequest } from './request';
import type { Router } from './Router';

/** Each window begins with a search that costs as much as several of the journeys in it. */
const WINDOW = { narrowest: 15 * MINUTE, widest: 4 * HOUR };
/** The search gives up after this long without a journey. It bridges a weekend. */
const LONGEST_GAP = 3 * DAY_SECONDS;

/** No journey starts between one window and the next. */
export interface SearchWindow extends RangeResult {
  from: number;
  until: number;
}

/**
 * Goes through the endless list of a request's Pareto-optimal paths, a window at a time. Where the
 * windows are cut changes nothing in the list, so pages join without a repeat or a gap.
 */
export class RangeSearch {
  /** Avoiding a barrier that is not among these would have changed nothing so far. */
  barriersMet = 0;
  private reverse: RangeSearch | null = null;
  private readonly latestStarts = new Map<string, number>();
  private readonly timeZone: string;

  constructor(
    private readonly router: Router,
    private readonly request: RaptorRequest,
    private readonly overlay: LiveOverlay,
  ) {
    this.timeZone = router.timetable.timeZone;
  }

  /** The first journeys that start at or after a time. */
  next(time: number, count: number): RaptorPath[] {
    const paths: RaptorPath[] = [];
    for (const { within } of this.windowsFrom(time, count)) {
      if (paths.push(...within) >= count) break;
    }
    return paths.slice(0, count);
  }

  /**
   * First to last. They are cut so that few hold the `wanted` number of journeys. Once a caller has
   * seen some, it may know better until when it will need them.
   */
  *windowsFrom(
    time: number,
    wanted: number,
    neededUntil?: (from: number) => number | null,
  ): Generator<SearchWindow> {
    const lastStart = this.request.limits?.end ?? Infinity;
    let giveUpAt = time + LONGEST_GAP;
    let missing = wanted;
    let headway = guessHeadway(this.searchAt(time), time);

    for (let from = time; from < giveUpAt && from <= lastStart;) {
      const { ends } = this.dayAround(from);
      const needed = neededUntil?.(from) ?? null;
      const width = needed === null ? widthFor(missing, headway) : widthFor(1, needed - from);
      const until = Math.min(from + width, ends);
      const { within, after } = this.range(from, until);
      yield { from, until, within, after };

      if (within.length > 0) {
        giveUpAt = until + LONGEST_GAP;
        missing = within.length < missing ? missing - within.length + 1 : wanted / 2;
        headway = (until - from) / within.length;
      }
      if (after.length === 0) from = ends;
      else from = within.length > 0 ? until : Math.max(until, this.nextStart(after, ends));
    }
  }

  /** Last to first. The first is narrow, since most callers look back only for a journey's rivals. */
  *windowsBefore(time: number, wanted: number): Generator<SearchWindow> {
    let giveUpAt = time - LONGEST_GAP;
    let width = WINDOW.narrowest;

    for (let until = time; until > giveUpAt;) {
      const from = Math.max(until - width, this.dayAround(until - MINUTE).begins);
      const { within, after } = this.range(from, until);
      yield { from, until, within, after };

      if (within.length > 0) {
        giveUpAt = from - LONGEST_GAP;
        width = widthFor(wanted / 2, (until - from) / within.length);
      }
      until = within.length > 0 ? from : Math.min(from, this.previousStart(after, from) + MINUTE);
    }
  }

  /** The journey that ends first for a rider who is ready at a time. */
  earliestArrival(time: number): RaptorPath | undefined {
    return this.range(time, time).after.at(-1);
  }

  /** The earliest ends, by number of transfers, for a rider on a vehicle. Each begins with its run. */
  aboard(aboard: Aboard, maxTransfers = this.request.maxTransfers): RaptorPath[] {
    return raptorAboard(this.searchAt(aboard.now - aboard.lateSeconds), aboard, maxTransfers + 1);
  }

  /** One range, which starts within one day. */
  range(from: number, until: number, maxTransfers = this.request.maxTransfers): RangeResult {
    const result = rangeRaptor(this.searchAt(from), from, until, maxTransfers + 1);
    for (const path of [...result.within, ...result.after]) this.barriersMet |= path.barriers;
    return result;
  }

  private searchAt(time: number): Search {
    const { router, overlay, request } = this;
    return router.openSearch(overlay, this.dayAround(time).day, request);
  }

  /** The next start worth searching: anything sooner ends no better than these journeys do. */
  private nextStart(earliest: readonly RaptorPath[], dayEnds: number): number {
    // A rival that ends beyond the day's schedule would not have been seen.
    const isSure = earliest.some(found => latestEndBeside(found, 0) < dayEnds + LONGEST_JOURNEY);
    const starts = earliest.map(({ end, transfers }) => this.latestStart(end, transfers));
    return Math.min(...starts, isSure ? Infinity : dayEnds);
  }

  /** The last start before a time of a journey that none of the later ones beats. */
  private previousStart(later: readonly RaptorPath[], before: number): number {
    const transfersByEnd = new Map<number, number>();
    for (let transfers = 0; transfers <= this.request.maxTransfers; transfers++) {
      const ends = later.map(rival => latestEndBeside(rival, transfers));
      transfersByEnd.set(Math.min(before + LONGEST_JOURNEY, ...ends), transfers);
    }
    return Math.max(...[...transfersByEnd].map(limits => this.latestStart(...limits)));
  }

  /** No journey that keeps to this end and these transfers starts later, as a reverse search shows. */
  private latestStart(end: number, maxTransfers: number): number {
    return getOrCompute(this.latestStarts, `${end} ${maxTransfers}`, () => {
      const { router, request, overlay } = this;
      const reverse = (this.reverse ??= new RangeSearch(router, reversed(request), overlay));
      const found = reverse.range(-end, -end, maxTransfers).after.at(-1);

      this.barriersMet |= reverse.barriersMet;
      return -Math.min(found?.end ?? Infinity, reverse.dayAround(-end).ends + LONGEST_JOURNEY);
    });
  }

  /** Penalties put a start before the request's limit, which needs no other day's schedule. */
  private dayAround(time: number): { day: Day; begins: number; ends: number } {
    const { direction, limits } = this.request;
    const firstStart = limits?.start ?? -Infinity;
    const day = dayAt(this.timeZone, Math.max(time, firstStart), direction);
    const begins = dayBegins(this.timeZone, day, direction);
    return {
      day,
      begins: begins <= firstStart ? -Infinity : begins,
      ends: dayBegins(this.timeZone, day + direction, direction),
    };
  }
}

function widthFor(journeys: number, headway: number): number {
  const width = ceilMinute(journeys * Math.max(SHORTEST_HEADWAY, headway));
  return Math.min(WINDOW.widest, Math.max(WINDOW.narrowest, width));
}

function reversed({ direction, limits, ...request }: RaptorRequest): RaptorRequest {
  return {
    ...request,
    direction: opposite(direction),
    limits: limits && { start: -limits.end, end: -limits.start },
  };
}
