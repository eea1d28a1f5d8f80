import { BACKWARD, dayAt, FORWARD } from '../search/clock';
import type { Schedule } from '../search/schedule/schedule';
import { ScheduleCache } from '../search/schedule/ScheduleCache';
import { TransferRuleIndex } from '../search/TransferRuleIndex';
import { openShared, share, type Shared } from '../sharedValues';
import type { LiveOverlay, Timetable } from '../timetable/layout';
import type { Disruption } from './disruptions';
import type { LiveSnapshot } from './snapshot';

/** A page for the same weekday next week may run on into the day after. */
const DAYS_AHEAD = 8;

/** A snapshot on shared memory. It is cheap enough to send along with every request. */
export interface SharedSnapshot {
  overlay: Shared<LiveOverlay>;
  disruptions: Shared<Disruption[]>;
  schedules: Shared<Schedule>[];
}

/** Builds the coming week's schedules on shared memory, so that no planner thread has to. */
export class WeekAhead {
  private readonly cache: ScheduleCache;

  constructor(private readonly planned: Timetable) {
    this.cache = new ScheduleCache(planned, new TransferRuleIndex(planned), {
      size: DAYS_AHEAD + 2,
      store: schedule => openShared(share(schedule)),
    });
  }

  addTo(live: LiveSnapshot, now: Date): LiveSnapshot {
    const today = dayAt(this.planned.timeZone, now.getTime() / 1000, FORWARD);
    const schedules: Schedule[] = [];

    for (let day = today - 1; day <= today + DAYS_AHEAD; day++) {
      schedules.push(this.cache.scheduleFor(live.overlay, day, FORWARD));
      schedules.push(this.cache.scheduleFor(live.overlay, day + 1, BACKWARD));
    }
    return { ...live, schedules };
  }
}

/** Copies only those parts that are not on shared memory yet. */
export function shareSnapshot({ overlay, disruptions, schedules }: LiveSnapshot): SharedSnapshot {
  return {
    overlay: share(overlay),
    disruptions: share(disruptions),
    schedules: schedules.map(share),
  };
}

/** Opens snapshots. A part that the one before had too stays the same object. */
export function createSnapshotOpener(): (shared: SharedSnapshot) => LiveSnapshot {
  let opened = new Map<string, object>();

  return ({ overlay, disruptions, schedules }) => {
    const before = opened;
    opened = new Map();

    function open<Value extends object>(part: Shared<Value>): Value {
      const value = (before.get(part.key) as Value | undefined) ?? openShared(part);
      opened.set(part.key, value);
      return value;
    }
    return {
      overlay: open(overlay),
      disruptions: open(disruptions),
      schedules: schedules.map(open),
    };
  };
}
