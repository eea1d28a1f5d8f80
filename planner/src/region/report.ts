import { daysOf, type Feed, type Skipped } from '../gtfs';
import { dateOfDay } from '../timetable/layout';

/** What was found in one feed, and what was left out. */
export interface FeedReport {
  zip: string;
  stops: number;
  routes: number;
  trips: number;
  stopTimes: number;
  /** The last day on which one of its trips runs, as `2027-01-07`. Null if none ever does. */
  lastDay: string | null;
  skipped: Skipped[];
}

export function reportOn(zip: string, feed: Feed, skipped: Skipped[]): FeedReport {
  const trips = [...feed.trips.values()].filter(trip => trip.callCount > 0);
  const lastDay = [...new Set(trips.map(trip => trip.service))].reduce(
    (day, service) => Math.max(day, daysOf(service).at(-1) ?? day),
    -Infinity,
  );

  return {
    zip,
    stops: feed.stops.filter(stop => !stop.isStation).length,
    routes: feed.routes.size,
    trips: trips.length,
    stopTimes: trips.reduce((sum, trip) => sum + trip.callCount, 0),
    lastDay: Number.isFinite(lastDay) ? dateOfDay(lastDay) : null,
    skipped,
  };
}

export function describeSkipped({ zip, skipped }: FeedReport): string[] {
  return skipped.flatMap(({ file, reason, count, examples }) => {
    const lines = examples.map(
      ({ line, value }) =>
        `${zip}, ${file} line ${line}: ${reason}${value && ` (${JSON.stringify(value)})`}`,
    );
    return count > examples.length
      ? [...lines, `${zip}, ${file}: ${count} such rows in all`]
      : lines;
  });
}

export function summariseSkipped({ zip, skipped }: FeedReport): string {
  const count = skipped.reduce((sum, kind) => sum + kind.count, 0);
  const [{ file, reason, examples }] = skipped;
  return `Faulty rows in ${zip}: ${count}, starting with ${file} line ${examples[0].line}: ${reason}`;
}
