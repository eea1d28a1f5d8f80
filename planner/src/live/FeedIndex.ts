import { groupBy } from '../groupBy';
import {
  runsOfTrip,
  type LineIndex,
  type PatternIndex,
  type RunIndex,
  type Stop,
  type StopIndex,
  type Timetable,
} from '../timetable/layout';
import { getOrCompute } from '../timetable/lists';

type StopsById = Map<string, StopIndex[]>;

const stopsByFeed = new WeakMap<Stop[], Map<string, StopsById>>();

function indexStops(stops: Stop[], prefix: string): StopsById {
  const own = [...stops.keys()].filter(stop => stops[stop].id.startsWith(prefix));
  const inStations = own.filter(stop => stops[stop].stationId !== null);

  return new Map([
    ...groupBy(inStations, stop => stops[stop].stationId?.slice(prefix.length) ?? ''),
    ...groupBy(own, stop => stops[stop].id.slice(prefix.length)),
  ]);
}

/** Finds what a live message names, by the ids of the one GTFS feed that it belongs to. */
export class FeedIndex {
  readonly lines: LineIndex[];
  private readonly stops: StopsById;
  private readonly linesById: Map<string, LineIndex>;
  private readonly patternsByLine: Map<LineIndex, PatternIndex[]>;

  constructor(
    readonly timetable: Timetable,
    readonly feed: string,
  ) {
    const { lines, patterns, stops } = timetable;
    const ofEachFeed = getOrCompute(stopsByFeed, stops, () => new Map());

    this.stops = getOrCompute(ofEachFeed, feed, () => indexStops(stops, `${feed}:`));
    this.lines = [...lines.keys()].filter(line => lines[line].feed === feed);
    this.linesById = new Map(this.lines.map(line => [lines[line].id, line]));
    this.patternsByLine = groupBy(patterns.line.keys(), pattern => patterns.line[pattern]);
  }

  /** One platform, or all those of a station. */
  stopsOf(stopId: string | null): readonly StopIndex[] {
    return this.stops.get(stopId ?? '') ?? [];
  }

  lineOf(routeId: string | null): LineIndex | undefined {
    return routeId === null ? undefined : this.linesById.get(`${this.feed}:${routeId}`);
  }

  patternsOf(line: LineIndex): readonly PatternIndex[] {
    return this.patternsByLine.get(line) ?? [];
  }

  /** Those of any feed that call at any platform of the stop's group. */
  patternsAround(stop: StopIndex): PatternIndex[] {
    const { groups, stops, visits } = this.timetable;
    const patterns = groups[stops[stop].group].stops.flatMap(member => [
      ...visits.pattern.subarray(visits.firstOfStop[member], visits.firstOfStop[member + 1]),
    ]);
    return [...new Set(patterns)];
  }

  runsOfTrip(tripId: string | null): readonly RunIndex[] {
    return tripId === null ? [] : runsOfTrip(this.timetable, `${this.feed}:${tripId}`);
  }
}
