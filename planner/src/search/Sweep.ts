import { DAY_SECONDS, type Day, type LiveOverlay } from '../timetable/layout';
import { dayAt, dayBegins, HOUR, LONGEST_JOURNEY, MINUTE, opposite } from './clock';
import { latestEndBeside } from './dominance';
import { searchRange, type RangeResult } from './raptor/range';
import type { Search } from './raptor/search';
import type { Connection, SearchRequest } from './request';
import type { Router } from './Router';

const FIRST_RANGE = HOUR;
const WIDEST_RANGE = 4 * HOUR;
/** A sweep gives up after this long without a journey. It bridges a weekend. */
const LONGEST_GAP = 3 * DAY_SECONDS;

/**
 * Walks along the one endless list of a request's best journeys, a range at a time. Where the
 * ranges are cut changes nothing in the list, so pages join without a repeat or a gap.
 */
export class Sweep {
  /** Unless it did, the list is the same without the cancelled runs. */
  metCancellation = false;
  private opened: { day: Day; search: Search } | null = null;
  private readonly timeZone: string;

  constructor(
    private readonly router: Router,
    private readonly request: SearchRequest,
    private readonly overlay: LiveOverlay,
  ) {
    this.timeZone = router.timetable.timeZone;
  }

  /** The journeys that start at or after a time, first to last. */
  *from(time: number): Generator<Connection> {
    let giveUpAt = time + LONGEST_GAP;

    for (let from = time, width = FIRST_RANGE; from < giveUpAt;) {
      const { ends } = this.dayAround(from);
      const until = Math.min(from + width, ends);
      const { within, after } = this.range(from, until);
      yield* within;

      if (within.length > 0) giveUpAt = until + LONGEST_GAP;
      if (after.length === 0) from = ends;
      else from = within.length > 0 ? until : Math.max(until, this.nextStart(after));
      width = within.length > 0 ? Math.min(2 * width, WIDEST_RANGE) : width;
    }
  }

  /** The journeys that start before a time, last to first. */
  *before(time: number): Generator<Connection> {
    let giveUpAt = time - LONGEST_GAP;

    for (let until = time, width = FIRST_RANGE; until > giveUpAt;) {
      const from = Math.max(until - width, this.dayAround(until - MINUTE).begins);
      const { within, after } = this.range(from, until);
      yield* within.toReversed();

      if (within.length > 0) giveUpAt = from - LONGEST_GAP;
      until = within.length > 0 ? from : Math.min(from, this.previousStart(after, from) + MINUTE);
      width = within.length > 0 ? Math.min(2 * width, WIDEST_RANGE) : width;
    }
  }

  /** The journey that ends first for a rider who is ready at a time. */
  soonest(time: number): Connection | undefined {
    return this.range(time, time).after.at(-1);
  }

  /** One range, which starts within one day. */
  range(from: number, until: number): RangeResult {
    const day = dayAt(this.timeZone, from, this.request.direction);
    if (this.opened?.day !== day) {
      this.opened = { day, search: this.router.open(this.request, this.overlay, day) };
    }

    const result = searchRange(this.opened.search, from, until);
    this.metCancellation ||= [...result.within, ...result.after].some(found => found.cancelled);
    return result;
  }

  /** Hours without a journey are slow to search, so a search the other way finds their end. */
  private nextStart(after: readonly Connection[]): number {
    return Math.min(...after.map(({ end, transfers }) => this.latestStart(end, transfers)));
  }

  private previousStart(after: readonly Connection[], before: number): number {
    const transfersByEnd = new Map<number, number>();
    for (let transfers = 0; transfers <= this.request.maxTransfers; transfers++) {
      const ends = after.map(rival => latestEndBeside(rival, transfers));
      transfersByEnd.set(Math.min(before + LONGEST_JOURNEY, ...ends), transfers);
    }
    return Math.max(
      ...[...transfersByEnd].map(([end, transfers]) => this.latestStart(end, transfers)),
    );
  }

  /** No journey that keeps to this end and these transfers starts later. */
  private latestStart(end: number, maxTransfers: number): number {
    const direction = opposite(this.request.direction);
    const reverse = new Sweep(
      this.router,
      { ...this.request, direction, maxTransfers },
      this.overlay,
    );
    const found = reverse.soonest(-end);

    this.metCancellation ||= reverse.metCancellation;
    return -(found?.end ?? reverse.dayAround(-end).ends + LONGEST_JOURNEY);
  }

  private dayAround(time: number): { begins: number; ends: number } {
    const { direction } = this.request;
    const day = dayAt(this.timeZone, time, direction);
    return {
      begins: dayBegins(this.timeZone, day, direction),
      ends: dayBegins(this.timeZone, day + direction, direction),
    };
  }
}
