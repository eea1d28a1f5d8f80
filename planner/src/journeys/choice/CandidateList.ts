import {
  Barrier,
  MINUTE,
  RangeSearch,
  type RaptorPath,
  type RaptorRequest,
  type SearchWindow,
} from '../../search';
import type { Cut, Side } from '../ids/cursors';
import type { JourneyEnds } from '../legs/streetLegs';
import { optimisePath } from '../optimisePath';
import type { PlanningContext } from '../request';
import { hides, isCancelled, rivalBounds, SPECIAL_RIDES, weightsFor, type Candidate } from './rule';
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

/** Journeys with the same times differ in these, or only one of them is shown. */
const KINDS = Barrier.cancelled | SPECIAL_RIDES;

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
 * adds to the list. The same goes for each set of barriers in `doubtful`.
 */
export class CandidateList {
  /** By the barriers that they avoid. */
  private readonly sources = new Map<number, Source>();
  private readonly found: { journey: Candidate; cut: Cut; isAsPlanned: boolean }[] = [];
  /** A search knows a journey by a start that is up to this much too soon. */
  private readonly penalty: number;
  private readonly origin: number;

  constructor(
    private readonly context: PlanningContext,
    private readonly ends: JourneyEnds,
    private readonly request: RaptorRequest,
    private readonly doubtful: readonly number[],
    private readonly cursor: Cut & { side: Side },
  ) {
    const links = request.direction > 0 ? request.access : request.egress;
    this.penalty = Math.max(0, ...links.map(link => link.penalty ?? 0));
    this.origin = cursor.start + (cursor.side > 0 ? -this.penalty : MINUTE);
    this.open(request.avoid & ~Barrier.cancelled);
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
    const { transfer } = weightsFor(this.ends.request.preferences);

    for (const [avoid, source] of this.sources) {
      if (source.until === Infinity || !fallsShort(source)) continue;

      const { until = Infinity, within = [], after = [] } = source.later.next().value ?? {};
      source.until = until;
      source.endWithEffort = Math.min(...after.map(path => path.end + path.transfers * transfer));
      this.add(avoid, source, within);
      return true;
    }
    return false;
  }

  private searchBackTo(start: number): boolean {
    const from = Math.max(start, this.request.limits?.start ?? start) - this.penalty;

    for (const [avoid, source] of this.sources) {
      if (source.from <= from) continue;

      const window = source.earlier.next().value;
      source.from = window?.from ?? -Infinity;
      this.add(avoid, source, window?.within ?? []);
      return true;
    }
    return false;
  }

  private add(avoid: number, { search }: Source, paths: readonly RaptorPath[]): void {
    const { context, ends } = this;
    const request = { ...this.request, avoid };

    for (const path of paths) {
      const optimised = optimisePath(context, request, ends.accessEgress, path);
      const journey = weigh(context, ends, request, optimised);
      this.found.push({ journey, cut: cutAt(journey), isAsPlanned: !(avoid & Barrier.cancelled) });
    }
    for (const barriers of this.doubtful) {
      if (search.barriersMet & barriers) this.open(avoid | barriers);
    }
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
      earlier: search.windowsBefore(origin),
      later: search.windowsFrom(origin),
      from: origin,
      until: origin,
      endWithEffort: -Infinity,
    });
  }
}
