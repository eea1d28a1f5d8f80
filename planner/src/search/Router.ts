import type { Day, LiveOverlay, Timetable } from '../timetable/layout';
import { getOrCompute } from '../timetable/lists';
import type { Direction } from './clock';
import { SearchMemory } from './raptor/SearchMemory';
import type { Schedule } from './schedule/schedule';
import { ScheduleCache } from './schedule/ScheduleCache';
import { TransferRuleIndex } from './TransferRuleIndex';
import { TransferTimes, type TransferPolicy } from './TransferTimes';

/** Of the days that no other thread has built for this one. */
const KEPT_DAYS = 6;

/** Searches one timetable. It keeps what it derives, so a thread makes one and holds on to it. */
export class Router {
  readonly schedules: ScheduleCache;
  private readonly rules: TransferRuleIndex;
  private readonly transferTimes = new Map<string, TransferTimes>();
  private readonly memories = new WeakMap<Schedule, SearchMemory>();

  constructor(readonly timetable: Timetable) {
    this.rules = new TransferRuleIndex(timetable);
    this.schedules = new ScheduleCache(timetable, this.rules, { size: KEPT_DAYS });
  }

  transferTimesFor(policy: TransferPolicy): TransferTimes {
    return getOrCompute(
      this.transferTimes,
      JSON.stringify(policy),
      () => new TransferTimes(this.timetable, this.rules, policy),
    );
  }

  /** For the journeys that start on a day. */
  memoryFor(overlay: LiveOverlay, day: Day, direction: Direction): SearchMemory {
    const schedule = this.schedules.scheduleFor(overlay, day, direction);
    return getOrCompute(this.memories, schedule, () => new SearchMemory(schedule));
  }
}
