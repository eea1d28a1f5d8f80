import { DAY_SECONDS, type Day, type LiveOverlay } from '../timetable/layout';
import { getOrCompute } from '../timetable/lists';
import { dayAt, dayBegins, LONGEST_JOURNEY, MINUTE, opposite } from './clock';
import { latestEndBeside } from './dominance';
import { rangeRaptor, raptorAboard, type RangeResult } from './raptor/rangeRaptor';
import type { Search } from './raptor/search';
import type { Aboard, RaptorPath, RaptorRequest } from './request';
import type { Router } from './Router';

/** Once a window holds no journey, the search skips from one journey to the next. */
const SEARCH_WINDOW = 30 * MINUTE;
/** After a skip shorter than this, whole windows pay again. */
const SHORT_SKIP = 10 * MINUTE;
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

  /** The journeys that start at or after a time, first to last. */
  *from(time: number): Generator<RaptorPath> {
    for (const { within } of this.windowsFrom(time)) yield* within;
  }

  *windowsFrom(time: number): Generator<SearchWindow> {
    const lastStart = this.request.limits?.end ?? Infinity;
    let giveUpAt = time + LONGEST_GAP;

    for (let from = time, isDense = true; from < giveUpAt && from <= lastStart;) {
      const { ends } = this.dayAround(from);
      const until = Math.min(from + (isDense ? SEARCH_WINDOW : MINUTE), ends);
      const { within, after } = this.range(from, until);
      yield { from, until, within, after };

      if (within.length > 0) giveUpAt = until + LONGEST_GAP;
      if (after.length === 0) {
        from = ends;
      } else if (isDense && within.length > 0) {
        from = until;
      } else {
        from = Math.max(until, this.nextStart(after, ends));
        isDense = from - until < SHORT_SKIP;
      }
    }
  }

  /** The journeys that start before a time, last to first. */
  *before(time: number): Generator<RaptorPath> {
    for (const { within } of this.windowsBefore(time)) yield* within.toReversed();
  }

  *windowsBefore(time: number): Generator<SearchWindow> {
    let giveUpAt = time - LONGEST_GAP;

    for (let until = time, isDense = true; until > giveUpAt;) {
      const { begins } = this.dayAround(until - MINUTE);
      const from = Math.max(until - (isDense ? SEARCH_WINDOW : MINUTE), begins);
      const { within, after } = this.range(from, until);
      yield { from, until, within, after };

      if (within.length > 0) giveUpAt = from - LONGEST_GAP;
      if (isDense && within.length > 0) {
        until = from;
      } else {
        until = Math.min(from, this.previousStart([...within, ...after], from) + MINUTE);
        isDense = from - until < SHORT_SKIP;
      }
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
    return router.memoryFor(overlay, this.dayAround(time).day, request.direction).open(request);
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

function reversed({ direction, limits, ...request }: RaptorRequest): RaptorRequest {
  return {
    ...request,
    direction: opposite(direction),
    limits: limits && { start: -limits.end, end: -limits.start },
  };
}
