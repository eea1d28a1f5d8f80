import { metresBetween, type Point } from '@halto/contract';
import { tariffZoneOf, type LoadedRegion, type TripMade } from '@halto/planner';
import { Trace } from '../../dev/browser/ride/Trace';
import { nextCalls } from '../../planner/src/departures/nextCalls';
import {
  EMPTY_OVERLAY,
  lineOf,
  readRun,
  type Call,
  type Stop,
  type TimetableLine,
} from '../../planner/src/timetable/layout';
import { shifted, unseen } from './receiver';

const secondsPerFix = (metresPerSecond: number): number =>
  metresPerSecond > 0 && metresPerSecond < 2 ? 15 : 4;

interface RunAhead {
  tripId: string;
  line: TimetableLine;
  calls: (Call & Stop)[];
}

export interface RideOptions {
  lateSeconds?: number;
  /** The chances that a bus passes a stop, and that it meets a red light between two. */
  passes?: number;
  lights?: number;
  /** Whether the phone has no position on the way to a stop, and at it. */
  isUnseen?: (stop: { zone: string | null }) => boolean;
}

/** What a rider really does after checking in: their exact positions, and their true rides. */
export class Outing {
  readonly trace: Trace;
  readonly rides: TripMade[] = [];

  /** Times are epoch seconds. */
  constructor(
    readonly region: LoadedRegion,
    readonly from: Point & { id: string },
    readonly start: number,
    private readonly random: () => number,
  ) {
    this.trace = new Trace(from, secondsPerFix);
  }

  get now(): number {
    return this.start + this.trace.last.second;
  }

  /** The next regional runs from a stop, each with its calls from there to the tariff's border. */
  departures(group: { stops: number[] }, count: number): RunAhead[] {
    const { timetable, tariff } = this.region;

    return nextCalls(timetable, EMPTY_OVERLAY, group.stops, this.now + 120, count)
      .map(leaving => {
        const calls = readRun(timetable, EMPTY_OVERLAY, leaving)
          .calls.slice(leaving.position)
          .map(call => ({ ...call, ...timetable.stops[call.stop] }))
          .map(call => ({ ...call, zone: tariff && tariffZoneOf(tariff, call.zone) }));
        const border = calls.findIndex(call => call.zone === null);
        const tripId = timetable.tripIds[timetable.runs.trip[leaving.run]];
        return {
          tripId,
          line: lineOf(timetable, leaving.run),
          calls: border < 0 ? calls : calls.slice(0, border),
        };
      })
      .filter(({ line, calls }) => calls.length > 1 && !line.longDistance);
  }

  /** A phone that lies still gives few positions. */
  stand(seconds: number): void {
    const { trace } = this;
    const until = trace.last.second + seconds;

    trace.wait(Math.min(seconds, 40));
    while (until - trace.last.second > 80)
      trace.waypoints.push({ ...trace.last, second: trace.last.second + 60 });
    trace.wait(until - trace.last.second);
  }

  walk(to: Point): void {
    this.trace.follow([to], 1.3);
  }

  pointAway(metres: number): Point {
    const angle = this.random() * 2 * Math.PI;
    return shifted(this.trace.last, metres * Math.cos(angle), metres * Math.sin(angle));
  }

  /** By car or bike. A red light is as likely anywhere on the way as beside a stop. */
  drive(way: Point[], metresPerSecond: number, lights = 0): void {
    for (const point of way) {
      if (this.random() < lights)
        this.meetRedLight(point, metresPerSecond, 15 + this.random() * 45);
      this.trace.follow([point], metresPerSecond);
    }
  }

  ride({ line, calls }: RunAhead, options: RideOptions = {}): void {
    const { lateSeconds = 0, isUnseen } = options;
    const { passes = 0, lights = 0 } = line.mode === 'rail' ? {} : options;
    const [first, ...onward] = calls;

    this.walk(first);
    this.stand(Math.max(20, first.plannedDeparture + lateSeconds - this.now));
    const made = {
      start: this.now * 1000,
      end: 0,
      zones: [...new Set(calls.flatMap(call => call.zone ?? []))],
    };

    for (const call of onward) {
      const moveOn = (): void => {
        const seconds = Math.max(20, call.plannedArrival + lateSeconds - this.now - 20);
        const needed = metresBetween(this.trace.last, call) / seconds;
        const pace = Math.min(line.mode === 'rail' ? 45 : 20, Math.max(8, needed));

        if (this.random() < lights) this.meetRedLight(call, pace, 15 + this.random() * 25);
        this.trace.follow([call], pace);
        made.end = this.now * 1000;

        const early = call.plannedDeparture + lateSeconds - this.now;
        if (call === onward.at(-1)) this.stand(20);
        else if (early > 45 || this.random() >= passes) this.stand(Math.max(20, early));
      };
      if (isUnseen?.(call)) unseen(moveOn)(this.trace);
      else moveOn();
    }
    this.rides.push(made);
  }

  private meetRedLight(before: Point, metresPerSecond: number, seconds: number): void {
    const { lat, lon } = this.trace.last;
    const share = this.random();
    const light = { lat: lat + (before.lat - lat) * share, lon: lon + (before.lon - lon) * share };

    this.trace.follow([light], metresPerSecond);
    this.trace.wait(seconds);
  }
}
