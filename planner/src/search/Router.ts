import type { Day, LiveOverlay, Timetable } from '../timetable/layout';
import { getOrCompute } from '../timetable/lists';
import type { Direction } from './clock';
import type { Search } from './raptor/search';
import { SearchMemory } from './raptor/SearchMemory';
import type { RaptorRequest } from './request';
import { ScheduleCache } from './schedule/ScheduleCache';
import { TransferRuleIndex } from './TransferRuleIndex';
import { TransferTimes, type TransferPolicy } from './TransferTimes';

/** Of the days that no other thread has built for this one. */
const KEPT_DAYS = 12;

/** Searches one timetable. It keeps what it derives, so a thread makes one and holds on to it. */
export class Router {
  readonly schedules: ScheduleCache;
  private readonly rules: TransferRuleIndex;
  private readonly transferTimes = new Map<string, TransferTimes>();
  private readonly memories = new Map<Direction, SearchMemory>();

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

  /** For the journeys that start on a day. It holds until the next in its direction is opened. */
  openSearch(overlay: LiveOverlay, day: Day, request: RaptorRequest): Search {
    const { direction } = request;
    const memory = getOrCompute(
      this.memories,
      direction,
      () => new SearchMemory(this.timetable.stops.length),
    );
    return memory.open(this.schedules.scheduleFor(overlay, day, direction), request);
  }
}
