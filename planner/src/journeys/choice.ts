import { JOURNEYS_PER_PAGE, metresBetween, type Place } from '@halto/contract';
import {
  Barrier,
  MINUTE,
  RangeSearch,
  type Direction,
  type RaptorPath,
  type RaptorRequest,
  type Span,
} from '../search';
import { REACH_METRES, walkingMetresPerSecond } from '../streets';
import { DAY_SECONDS } from '../timetable/layout';
import { findAccessEgress, waysAtEnds, type AccessEgress, type WaysByStop } from './accessEgress';
import type { Cursor } from './ids/cursors';
import { optimisePath, transferMetres } from './optimisePath';
import { raptorRequestFor } from './raptorRequest';
import type { JourneyRequest, PlanningContext } from './request';
import { alightingCall, boardingCall } from './rideCalls';
import { quickestWay, streetModes } from './streetWays';

/** Beside a walk this short, only a ride that saves time is worth showing. */
const SHORT_WALK_SECONDS = 10 * MINUTE;
const FURTHEST_DIRECT = { walk: 12_000, bike: 25_000 };
const MOST_POINTLESS_IN_A_ROW = 40;

export interface Chosen {
  /** Nearest to the cursor first. */
  paths: RaptorPath[];
  /** Some rides were left out because walking serves better. */
  metPointless: boolean;
}

/** Tells whether some metres on the street are fewer than those of the whole way. */
type IsShorter = (metres: number) => boolean;

export function bySpan(a: Span, b: Span): number {
  return a.start - b.start || a.end - b.end;
}

/**
 * Chooses the journeys of a page. The search has dropped those that another beats by the clock,
 * under the rule in search/dominance.ts. Every other reason to leave one out is here.
 */
export class JourneyChooser {
  readonly accessEgress: AccessEgress;
  readonly isShorter: IsShorter;
  private readonly raptorRequest: RaptorRequest;

  constructor(
    readonly context: PlanningContext,
    readonly request: JourneyRequest,
    readonly direction: Direction,
  ) {
    this.isShorter = shorterThanWholeWay(context, request);
    const { access, egress, via } = findAccessEgress(context, request);
    this.accessEgress = { access: this.nearStops(access), egress: this.nearStops(egress), via };
    this.raptorRequest = raptorRequestFor(context, request, this.accessEgress, direction);
  }

  /** The best journeys that work, and among them those that would be best but for a cancellation. */
  choose(cursor: Cursor): Chosen {
    const { avoid } = this.raptorRequest;
    const withCancelled = this.collect(cursor, avoid & ~Barrier.cancelled);
    if (!withCancelled.metCancellation) return withCancelled;

    const working = this.collect(cursor, avoid);
    const lost = withCancelled.paths.filter(
      path =>
        path.barriers & Barrier.cancelled &&
        !working.paths.some(other => bySpan(other, path) === 0),
    );

    const paths = [...working.paths, ...lost].sort(bySpan);
    if (cursor.side === 'before') paths.reverse();
    return { ...working, paths: paths.slice(0, JOURNEYS_PER_PAGE) };
  }

  private collect(cursor: Cursor, avoid: number): Chosen & { metCancellation: boolean } {
    const { context } = this;
    const raptorRequest = { ...this.raptorRequest, avoid };
    const search = new RangeSearch(context.router, raptorRequest, context.live.overlay);
    const candidates =
      cursor.side === 'from' ? search.from(cursor.start) : search.before(cursor.start + MINUTE);
    const paths: RaptorPath[] = [];
    let pointless: RaptorPath[] = [];

    for (const candidate of candidates) {
      const side = bySpan(candidate, cursor) < 0 ? 'before' : 'from';
      if (side !== cursor.side) continue;

      const path = optimisePath(context, raptorRequest, this.accessEgress, candidate);
      if (this.isWorthRiding(path)) {
        paths.push(path);
        pointless = [];
      } else {
        pointless.push(path);
      }
      if (paths.length === JOURNEYS_PER_PAGE || isHopeless(pointless)) break;
    }
    return {
      paths,
      metPointless: pointless.length > 0,
      metCancellation: (search.barriersMet & Barrier.cancelled) !== 0,
    };
  }

  /**
   * A stop that is further than the whole way would only hide journeys that make sense. So would
   * cycling most of the way, past nearer stops, to ride for a minute.
   */
  private nearStops(ways: WaysByStop): WaysByStop {
    const nearby = Math.min(...Array.from(ways.values(), way => way.metres)) + REACH_METRES.walk;
    return new Map(
      [...ways].filter(([, { metres }]) => this.isShorter(metres > nearby ? 2 * metres : metres)),
    );
  }

  private isWorthRiding(path: RaptorPath): boolean {
    const { modes, stepFree, walkSpeed } = this.request.preferences;
    const wouldWalk = modes.includes('walk') && !stepFree;
    const walkSeconds = wouldWalk ? Math.min(SHORT_WALK_SECONDS, path.end - path.start) : 0;

    return (
      this.isShorter(walkSeconds * walkingMetresPerSecond(walkSpeed)) &&
      this.isShorter(this.streetMetres(path)) &&
      !boardsTwice(path)
    );
  }

  /** All that a journey's rider walks and cycles. */
  private streetMetres(path: RaptorPath): number {
    const { context, raptorRequest } = this;
    const { rides, ridesBeforeVia } = path;
    const { via } = this.accessEgress;
    const { toFirstStop, fromLastStop } = waysAtEnds(this.accessEgress, path);
    const boardings = rides.map(ride => boardingCall(context, ride).stop);
    const alightings = rides.map(ride => alightingCall(context, ride).stop);

    const ways: ({ metres: number } | null | undefined)[] = [
      toFirstStop.get(boardings[0]),
      fromLastStop.get(alightings[rides.length - 1]),
    ];
    if (ridesBeforeVia === 0) ways.push(via?.fromOrigin);
    if (ridesBeforeVia === rides.length) ways.push(via?.toDestination);

    for (let index = 1; index < rides.length; index++) {
      const [off, onto] = [alightings[index - 1], boardings[index]];
      if (index === ridesBeforeVia) ways.push(via?.inbound.get(off), via?.outbound.get(onto));
      else if (!rides[index].seated)
        ways.push({ metres: transferMetres(context, raptorRequest, off, onto) });
    }
    return ways.reduce((sum, way) => sum + (way?.metres ?? 0), 0);
  }
}

/** Between neighbours every ride may be pointless, and there is no use in trying them all. */
function isHopeless(pointless: readonly RaptorPath[]): boolean {
  const starts = pointless.map(path => path.start);
  const spread = Math.max(...starts) - Math.min(...starts);
  return starts.length >= MOST_POINTLESS_IN_A_ROW || spread >= DAY_SECONDS;
}

/** Only a detour to a via can lead back to a run that was left. */
function boardsTwice({ rides }: RaptorPath): boolean {
  return new Set(rides.map(({ run, day }) => `${run} ${day}`)).size < rides.length;
}

/** The whole way is measured only once a journey comes near its straight line. */
function shorterThanWholeWay({ streets }: PlanningContext, request: JourneyRequest): IsShorter {
  const { from, via, to, preferences } = request;
  const places = [from, via, to].flatMap(resolved => resolved?.place ?? []);
  const parts = places.slice(1).map((end, at): [Place, Place] => [places[at], end]);
  const modes = streetModes(preferences, 'beforeRides').slice(-1);

  const straightMetres = parts.reduce((sum, ends) => sum + metresBetween(...ends), 0);
  let wholeMetres: number | undefined;

  return metres => {
    if (metres < straightMetres) return true;
    wholeMetres ??= parts
      .map(ends => quickestWay(streets, ends, modes, preferences, FURTHEST_DIRECT))
      .reduce((sum, way) => sum + (way?.metres ?? Infinity), 0);
    return metres < wholeMetres;
  };
}
