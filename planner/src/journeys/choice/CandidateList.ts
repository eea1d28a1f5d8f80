import {
  Barrier,
  MINUTE,
  RangeSearch,
  type RaptorPath,
  type RaptorRequest,
  type SearchWindow,
} from '../../search';
import { cancelledTwin } from '../cancelledTwin';
import type { Cut, Side } from '../ids/cursors';
import type { JourneyEnds } from '../legs/streetLegs';
import { optimisePath } from '../optimisePath';
import type { PlanningContext } from '../request';
import {
  hides,
  isCancelled,
  rivalBounds,
  rivalsLag,
  SPECIAL_RIDES,
  weightsFor,
  type Candidate,
} from './rule';
import { walksPastShortRides } from './shortRides';
import { weigh } from './weigh';

/** One search, which has covered the starts from `from` up to `until`. */
interface Source {
  search: RangeSearch;
  earlier: Iterator<SearchWindow, void>;
  later: Iterator<SearchWindow, void>;
  from: number;
  until: number;
  /** No journey that starts after these has a smaller end plus effort. */
  endWithEffort: number;
}

interface Found {
  journey: Candidate;
  cut: Cut;
  /** As the search knows it. */
  endWithEffort: number;
  /** It would be in the list if nothing were cancelled. */
  isAsPlanned: boolean;
}

/** Journeys with the same times differ in these, or only one of them is shown. */
const KINDS = Barrier.cancelled | SPECIAL_RIDES;
/** Polishing may put a start off by this much. */
const MOST_POLISH = 8 * MINUTE;
/** Most paths are hidden, or only prove that they hide nothing. */
const PATHS_PER_JOURNEY = 2.5;
/** Each window adds this share to all before it, so a guess that keeps falling short costs little. */
const LEAST_GROWTH = 0.2;

export function cutAt({ start, end, barriers }: Candidate): Cut {
  return { start, end, kind: barriers & KINDS };
}

function byCut(a: Cut, b: Cut): number {
  return a.start - b.start || a.end - b.end || a.kind - b.kind;
}

/**
 * The endless list of a request's journeys, searched only as far as it is asked about.
 *
 * A search drops whatever a cancelled run beats. So once it meets one, a second search without them
 * adds to the list. The same goes for special rides, unless the clock alone is to decide.
 */
export class CandidateList {
  /** By the barriers that they avoid. */
  private readonly sources = new Map<number, Source>();
  private readonly found: Found[] = [];
  /** A search knows a journey by a start that is up to this much too soon. */
  private readonly penalty: number;
  private readonly leastPenalty: number;
  private readonly origin: number;

  constructor(
    private readonly context: PlanningContext,
    private readonly ends: JourneyEnds,
    private readonly request: RaptorRequest,
    private readonly byClock: boolean,
    private readonly cursor: Cut & { side: Side },
    private readonly wanted: number,
  ) {
    const links = request.direction > 0 ? request.access : request.egress;
    const penalties = links.map(link => link.penalty ?? 0);
    this.penalty = Math.max(0, ...penalties);
    this.leastPenalty = Math.min(this.penalty, ...penalties);
    this.origin = cursor.side > 0 ? this.searchStartFor(cursor.start) : cursor.start + MINUTE;
    this.open(request.avoid);
  }

  /** From the cursor on, as far as a start. Of those at one cut, the one with the least effort. */
  *upTo(lastStart: number): Generator<Candidate> {
    const { side } = this.cursor;

    for (let cut: Cut = this.cursor; ;) {
      const next = this.found
        .filter(one => side * byCut(one.cut, cut) > 0 && side * one.cut.start <= side * lastStart)
        .sort((a, b) => side * byCut(a.cut, b.cut) || a.journey.effort - b.journey.effort)
        .at(0);

      const start = next?.cut.start ?? lastStart;
      if (side > 0 ? this.searchOn(({ until }) => until <= start) : this.searchBackTo(start))
        continue;
      if (!next) return;

      yield next.journey;
      cut = next.cut;
    }
  }

  /** What only a cancellation brought into the list does not hide the journey that it replaces. */
  isHidden(journey: Candidate, isRival: (other: Candidate) => boolean): boolean {
    const bounds = rivalBounds(journey);
    const isBeaten = (): boolean =>
      this.found.some(
        other =>
          other.endWithEffort <= bounds.endWithEffort &&
          (other.isAsPlanned || !isCancelled(journey)) &&
          hides(other.journey, journey) &&
          isRival(other.journey),
      );

    while (!isBeaten()) {
      const hasGrown =
        this.searchOn(source => source.endWithEffort <= bounds.endWithEffort) ||
        this.searchBackTo(bounds.start);
      if (!hasGrown) return false;
    }
    return true;
  }

  /** Searches one more window, unless no source falls short. */
  private searchOn(fallsShort: (source: Source) => boolean): boolean {
    for (const [avoid, source] of this.sources) {
      if (source.until === Infinity || !fallsShort(source)) continue;

      const { until = Infinity, within = [], after = [] } = source.later.next().value ?? {};
      source.until = until;
      source.endWithEffort = Math.min(...after.map(path => this.endWithEffort(path)));
      this.add(avoid, source, within);
      return true;
    }
    return false;
  }

  private searchBackTo(start: number): boolean {
    for (const [avoid, source] of this.sources) {
      if (source.from <= this.searchStartFor(start)) continue;

      const window = source.earlier.next().value;
      source.from = window?.from ?? -Infinity;
      this.add(avoid, source, window?.within ?? []);
      return true;
    }
    return false;
  }

  /** A search from then on finds every journey that truly starts from a time on. */
  private searchStartFor(start: number): number {
    return Math.max(start - MOST_POLISH, this.request.limits?.start ?? -Infinity) - this.penalty;
  }

  private add(avoid: number, { search }: Source, paths: readonly RaptorPath[]): void {
    const request = { ...this.request, avoid };
    const isAsPlanned = !(avoid & Barrier.cancelled);

    for (const path of paths) {
      const polished = this.polish(path, request);
      const twin = isAsPlanned && cancelledTwin(this.context, this.ends, request, polished);
      const endWithEffort = this.endWithEffort(path);

      for (const journey of twin ? [polished, twin] : [polished])
        this.found.push({ journey, cut: cutAt(journey), endWithEffort, isAsPlanned });
    }
    for (const barriers of [Barrier.cancelled, this.byClock ? 0 : SPECIAL_RIDES]) {
      if (search.barriersMet & barriers) this.open(avoid | barriers);
    }
  }

  private polish(path: RaptorPath, request: RaptorRequest): Candidate {
    const { context, ends } = this;
    const optimised = optimisePath(context, request, ends.accessEgress, path);
    const journey = weigh(context, ends, request, optimised);
    if (this.byClock || journey.barriers & KINDS) return journey;

    // A start outside these would belong to another window's part of the list.
    const { start = -Infinity, end = Infinity } = request.limits ?? {};
    const [first, last] = [Math.max(start, path.start), path.start + this.penalty + MOST_POLISH];
    const simpler = walksPastShortRides(context, ends.request, optimised)
      .map(other => weigh(context, ends, request, other))
      .filter(other => other.start >= first && other.start <= last && other.end <= end);
    return simpler.find(other => hides(other, journey)) ?? journey;
  }

  /** At the least. Penalties are the effort of walks, and a path's end has that of the last. */
  private endWithEffort({ end, transfers }: RaptorPath): number {
    return end + this.leastPenalty + transfers * weightsFor(this.ends.request.preferences).transfer;
  }

  /** A guess, from how often journeys have come that nothing hides. */
  private neededUntil(searchedUntil: number): number | null {
    const all = this.found.map(one => one.journey);
    const shown = all.filter(journey => this.byClock || !all.some(rival => hides(rival, journey)));
    const last = shown.at(-1);
    if (!last) return null;

    const searched = searchedUntil - this.origin;
    const headway = (searched + this.leastPenalty - this.penalty) / shown.length;
    return Math.max(
      last.start + (this.wanted - shown.length) * headway + rivalsLag(last),
      searchedUntil + searched * LEAST_GROWTH,
    );
  }

  private open(avoid: number): void {
    if (this.sources.has(avoid)) return;

    const { context, origin } = this;
    const search = new RangeSearch(
      context.router,
      { ...this.request, avoid },
      context.live.overlay,
    );
    this.sources.set(avoid, {
      search,
      earlier: search.windowsBefore(origin, this.wanted * PATHS_PER_JOURNEY),
      later: pathByPath(
        search.windowsFrom(origin, this.wanted * PATHS_PER_JOURNEY, from => this.neededUntil(from)),
      ),
      from: origin,
      until: origin,
      endWithEffort: -Infinity,
    });
  }
}

/** Cuts windows so finely that the paths beyond the last one asked about are never polished. */
function* pathByPath(windows: Iterable<SearchWindow>): Generator<SearchWindow> {
  for (const window of windows) {
    const { within, after, until } = window;
    if (within.length === 0) yield window;

    for (const [index, path] of within.entries()) {
      const later = within.slice(index + 1);
      yield {
        from: path.start,
        until: Math.min(until, ...later.map(next => next.start)),
        within: [path],
        after: [...later, ...after],
      };
    }
  }
}
