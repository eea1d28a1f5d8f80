import { metresAlong, metresBetween, type Point } from '@halto/contract';

export interface Waypoint extends Point {
  /** Since the trace began. */
  second: number;
  metresPerSecond: number;
}

function pointAlong(path: Point[], metres: number): Point {
  let left = metres;

  for (const [before, to] of path.slice(1).entries()) {
    const from = path[before];
    const length = metresBetween(from, to);
    const between = (a: number, b: number): number => a + ((b - a) * left) / length;

    if (left < length) return { lat: between(from.lat, to.lat), lon: between(from.lon, to.lon) };
    left -= length;
  }
  return path[path.length - 1];
}

/** The exact positions of a made-up phone. */
export class Trace {
  readonly waypoints: Waypoint[];

  constructor(
    { lat, lon }: Point,
    private readonly secondsPerFix: (metresPerSecond: number) => number,
  ) {
    this.waypoints = [{ lat, lon, second: 0, metresPerSecond: 0 }];
  }

  get last(): Waypoint {
    return this.waypoints[this.waypoints.length - 1];
  }

  follow(onward: Point[], metresPerSecond: number): void {
    const path = [this.last, ...onward];
    this.add(path, metresPerSecond, metresAlong(path) / metresPerSecond);
  }

  wait(seconds: number): void {
    this.add([this.last], 0, seconds);
  }

  private add(path: Point[], metresPerSecond: number, seconds: number): void {
    const start = this.last.second;
    const count = Math.ceil(seconds / this.secondsPerFix(metresPerSecond));

    for (let index = 1; index <= count; index++) {
      const elapsed = (seconds * index) / count;
      const { lat, lon } = pointAlong(path, elapsed * metresPerSecond);
      this.waypoints.push({ lat, lon, second: start + elapsed, metresPerSecond });
    }
  }
}
