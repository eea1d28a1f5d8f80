import { groupBy } from '../groupBy';
import {
  runsOfTrip,
  type LineIndex,
  type RunIndex,
  type StopIndex,
  type Timetable,
} from '../timetable/layout';

/** Finds what a live message names, by the ids of the one GTFS feed that it belongs to. */
export class FeedIndex {
  readonly lines: LineIndex[] = [];
  private readonly stops = new Map<string, StopIndex[]>();
  private readonly routes = new Map<string, { line: LineIndex; runs: RunIndex[] }>();

  constructor(
    readonly timetable: Timetable,
    readonly feed: string,
  ) {
    const { lines, patterns, runs, stops } = timetable;
    const prefix = `${feed}:`;
    const file = <Value>(index: Map<string, Value>, id: string, value: Value): void => {
      if (id.startsWith(prefix)) index.set(id.slice(prefix.length), value);
    };

    for (const [stationId, platforms] of groupBy(stops.keys(), stop => stops[stop].stationId))
      if (stationId !== null) file(this.stops, stationId, platforms);
    stops.forEach(({ id }, stop) => file(this.stops, id, [stop]));

    const runsOfLine = lines.map((): RunIndex[] => []);
    runs.pattern.forEach((pattern, run) => runsOfLine[patterns.line[pattern]].push(run));
    lines.forEach(({ id }, line) => file(this.routes, id, { line, runs: runsOfLine[line] }));
    for (const { line } of this.routes.values()) this.lines.push(line);
  }

  /** One platform, or all those of a station. */
  stopsOf(stopId: string): readonly StopIndex[] {
    return this.stops.get(stopId) ?? [];
  }

  lineOf(routeId: string): LineIndex | undefined {
    return this.routes.get(routeId)?.line;
  }

  runsOfRoute(routeId: string): readonly RunIndex[] {
    return this.routes.get(routeId)?.runs ?? [];
  }

  runsOfTrip(tripId: string): readonly RunIndex[] {
    return runsOfTrip(this.timetable, `${this.feed}:${tripId}`);
  }
}
