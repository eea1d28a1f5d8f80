import {
  EMPTY_OVERLAY,
  liveTimetable,
  LONGEST_DELAY_SECONDS,
  MOST_SECONDS_EARLY,
  overlaps,
  serviceDaysBetween,
  serviceDayStart,
  type Day,
  type LiveOverlay,
  type PatternIndex,
  type Timetable,
} from '../../timetable/layout';
import { dayBegins, FORWARD, LONGEST_JOURNEY, type Direction } from '../clock';
import type { TransferRuleIndex } from '../TransferRuleIndex';
import { buildSchedule } from './buildSchedule';
import { changesBetween } from './changes';
import { CLOCK_CHANGE } from './draftLanes';
import { mirrorLanes, packLanes, type PackedLanes } from './packLanes';
import type { Schedule } from './schedule';

/** Beyond its size, the cache keeps what fits in this: weeks of a usual region. */
const SPARE_BYTES = 48 * 1024 * 1024;
const MOST_SPANS = 32;

/** Two days in a row: searches go forwards from the first, and backwards from the second. */
interface Span {
  /** In epoch seconds. */
  from: number;
  until: number;
  packed: PackedLanes | null;
  /** The patterns whose live data has changed since they were packed. */
  stale: Set<PatternIndex>;
  schedules: Map<Direction, Schedule>;
}

interface CacheOptions {
  /** How many spans it keeps however large they are. */
  size: number;
  /** Moves a new schedule to where it is to be kept. */
  store?(schedule: Schedule): Schedule;
}

function roughBytesOf({ timings, slots, calls, stopCount }: Schedule): number {
  return timings.byteLength + 20 * slots.run.length + 32 * calls.stop.length + 12 * stopCount;
}

/** Builds the schedules of one timetable, and builds again only what new live data changes. */
export class ScheduleCache {
  /** By their first day. The one used last comes last. */
  private readonly spans = new Map<Day, Span>();
  private overlay = EMPTY_OVERLAY;
  private ready: { overlay: LiveOverlay; schedules: readonly Schedule[] } | null = null;

  constructor(
    private readonly planned: Timetable,
    private readonly rules: TransferRuleIndex,
    private readonly options: CacheOptions,
  ) {}

  /** Takes schedules that another thread has built for an overlay. */
  adopt(overlay: LiveOverlay, schedules: readonly Schedule[]): void {
    this.ready = { overlay, schedules };
  }

  /** For the journeys that start on a day. */
  scheduleFor(overlay: LiveOverlay, day: Day, direction: Direction): Schedule {
    const zero = dayBegins(this.planned.timeZone, day, direction);
    const ready = this.ready?.overlay === overlay ? this.ready.schedules : [];
    const adopted = ready.find(schedule => schedule.zero === zero);
    if (adopted) return adopted;

    if (overlay.version !== this.overlay.version) this.swapOverlay(overlay);
    return this.scheduleOf(this.spanFrom(direction === FORWARD ? day : day - 1), direction, zero);
  }

  private scheduleOf(span: Span, direction: Direction, zero: number): Schedule {
    const known = span.schedules.get(direction);
    if (known) return known;

    const { overlay, rules } = this;
    const { from, until } = span;
    const timetable = liveTimetable(this.planned, overlay);
    const days = serviceDaysBetween(
      timetable,
      from - LONGEST_DELAY_SECONDS,
      until + MOST_SECONDS_EARLY,
    );
    const input = { timetable, overlay, rules, from, until, days };

    if (!span.packed || span.stale.size > 0)
      span.packed = packLanes(input, span.packed, span.stale);
    span.stale.clear();

    const { forwards } = span.packed;
    const lanes = direction === FORWARD ? forwards : mirrorLanes(forwards, -zero - from);
    const built = buildSchedule(input, lanes, direction, zero);
    const schedule = this.options.store?.(built) ?? built;

    if (direction === FORWARD) span.packed.forwards = schedule;
    span.schedules.set(direction, schedule);
    return schedule;
  }

  private spanFrom(day: Day): Span {
    const startOf = (days: number): number => serviceDayStart(this.planned.timeZone, day + days);
    const span = this.spans.get(day) ?? {
      from: startOf(0),
      until: Math.max(startOf(1) + LONGEST_JOURNEY, startOf(2)),
      packed: null,
      stale: new Set(),
      schedules: new Map(),
    };

    this.spans.delete(day);
    this.spans.set(day, span);
    this.dropOldest();
    return span;
  }

  private dropOldest(): void {
    let bytes = 0;
    for (const [rank, [day, { schedules }]] of [...this.spans].reverse().entries()) {
      for (const schedule of schedules.values()) bytes += roughBytesOf(schedule);
      if (rank >= (bytes <= SPARE_BYTES ? MOST_SPANS : this.options.size)) this.spans.delete(day);
    }
  }

  private swapOverlay(overlay: LiveOverlay): void {
    const changes = this.spans.size > 0 ? changesBetween(this.planned, this.overlay, overlay) : [];
    this.overlay = overlay;

    for (const { from, until, stale, schedules } of this.spans.values()) {
      for (const { pattern, periods } of changes)
        if (overlaps(periods, from - CLOCK_CHANGE, until)) stale.add(pattern);
      if (stale.size > 0) schedules.clear();
    }
  }
}
