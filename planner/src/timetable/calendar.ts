import { RegionFileError } from '../errors';
import { groupBy } from '../groupBy';
import { daysOf, type FeedService } from '../gtfs';
import { serviceDayStart, type Calendar, type Day, type ServiceIndex } from './layout';
import { getOrCompute } from './lists';

const MOST_BITS = 2 ** 31;

/** Those days of a feed's service on which its times are `shift` seconds off the region's. */
interface ShiftedService {
  service: ServiceIndex;
  shift: number;
}

/** A service's days, parted into those that it has in common with another and the rest. */
interface SplitService {
  shared: ServiceIndex;
  rest: ServiceIndex;
}

/** Collects the services of all feeds, on the clock of the region's time zone. */
export class CalendarBuilder {
  /** A bit for each day, since lists of days that reach to the century's end would fill the memory. */
  private readonly services: { firstDay: Day; lastDay: Day; bits: Uint8Array }[] = [];
  private readonly onOwnDay = new Map<FeedService, ShiftedService[]>();
  private readonly onDayBefore = new Map<FeedService, ShiftedService[]>();
  private readonly splits = new Map<string, SplitService | null>();

  constructor(private readonly timeZone: string) {}

  /** One service, unless the feed's clocks change on other days than the region's. */
  servicesOfRun(service: FeedService, feedZone: string, start: number): ShiftedService[] {
    const shifted = getOrCompute(this.onOwnDay, service, () => this.add(service, feedZone, 0));
    if (shifted.every(({ shift }) => start + shift >= 0)) return shifted;

    return getOrCompute(this.onDayBefore, service, () => this.add(service, feedZone, 1));
  }

  /** Null if the other service never runs `daysLater` after a day of this one. */
  split(service: ServiceIndex, other: ServiceIndex, daysLater: number): SplitService | null {
    return getOrCompute(this.splits, `${service} ${other} ${daysLater}`, () => {
      const { firstDay, lastDay, bits } = this.services[service];
      const shared = new Uint8Array(bits.length);
      for (let day = firstDay; day <= lastDay; day++) {
        if (this.runsOn(service, day) && this.runsOn(other, day + daysLater))
          setBit(shared, day - firstDay);
      }
      if (!shared.some(Boolean)) return null;

      const rest = bits.map((byte, at) => byte & ~shared[at]);
      return {
        shared: this.services.push({ firstDay, lastDay, bits: shared }) - 1,
        rest: this.services.push({ firstDay, lastDay, bits: rest }) - 1,
      };
    });
  }

  build(latestTime: number): Calendar {
    const { services } = this;
    const firstDay = services.reduce(
      (day, service) => Math.min(day, service.firstDay),
      services[0]?.firstDay ?? 0,
    );
    const dayCount = services.reduce(
      (count, service) => Math.max(count, service.lastDay + 1 - firstDay),
      0,
    );
    if (services.length * dayCount > MOST_BITS) {
      throw new RegionFileError(
        `The calendars hold ${services.length} services over ${dayCount} days, which is past the limit. Give them an earlier end_date.`,
      );
    }

    const activeBits = new Uint8Array(Math.ceil((services.length * dayCount) / 8));
    for (const [index, service] of services.entries()) {
      const firstBit = index * dayCount + service.firstDay - firstDay;
      for (let bit = 0; bit <= service.lastDay - service.firstDay; bit++) {
        if (hasBit(service.bits, bit)) setBit(activeBits, firstBit + bit);
      }
    }
    return { firstDay, dayCount, activeBits, latestTime };
  }

  private runsOn(service: ServiceIndex, day: Day): boolean {
    const { firstDay, lastDay, bits } = this.services[service];
    return day >= firstDay && day <= lastDay && hasBit(bits, day - firstDay);
  }

  private add(service: FeedService, feedZone: string, daysEarlier: number): ShiftedService[] {
    const shiftOn = (day: Day): number =>
      feedZone === this.timeZone
        ? 0
        : serviceDayStart(feedZone, day + daysEarlier) - serviceDayStart(this.timeZone, day);
    const daysByShift = groupBy(
      daysOf(service).map(day => day - daysEarlier),
      shiftOn,
    );

    return Array.from(daysByShift, ([shift, days]) => {
      const [firstDay, lastDay] = [days[0], days[days.length - 1]];
      const bits = new Uint8Array(((lastDay - firstDay) >>> 3) + 1);
      for (const day of days) setBit(bits, day - firstDay);

      return { service: this.services.push({ firstDay, lastDay, bits }) - 1, shift };
    });
  }
}

function hasBit(bits: Uint8Array, bit: number): boolean {
  return (bits[bit >>> 3] & (1 << (bit & 7))) !== 0;
}

export function setBit(bits: Uint8Array, bit: number): void {
  bits[bit >>> 3] |= 1 << (bit & 7);
}
