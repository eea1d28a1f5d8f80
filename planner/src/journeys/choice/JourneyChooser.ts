import { JOURNEYS_PER_PAGE } from '@halto/contract';
import {
  Barrier,
  floorMinute,
  LONGEST_JOURNEY,
  MINUTE,
  RangeSearch,
  type Direction,
  type RaptorRequest,
  type Span,
  type StopLink,
} from '../../search';
import { REACH_METRES } from '../../streets';
import { DAY_SECONDS } from '../../timetable/layout';
import { findAccessEgress, type AccessEgress, type WaysByStop } from '../accessEgress';
import { DirectWays } from '../directWays';
import { cursorAtStart, type Cursor } from '../ids/cursors';
import { raptorRequestFor } from '../raptorRequest';
import type { JourneyRequest, PlanningContext } from '../request';
import { boardsTwice } from '../rideCalls';
import { streetModes } from '../streetWays';
import { CandidateList } from './CandidateList';
import { isPointless, weightsFor, type Candidate } from './rule';

const MOST_POINTLESS_IN_A_ROW = 40;

/** When a rider wants to go, and whether to be spared the journeys that nobody would take. */
export interface Occasion {
  direction: Direction;
  /** From the time asked for until, with a deadline that was still ahead, the time of asking. */
  limits: Span;
  all: boolean;
  /** Cancelled journeys are left out, so that they cannot crowd out those that work. */
  workingOnly?: boolean;
  /** How many will likely be taken, if not a page of them. It changes only how fast they come. */
  wanted?: number;
}

/**
 * A request's journeys come in three parts, each in order of start. Only those within the limits
 * can be taken, so they are chosen as if the others did not exist.
 */
const Part = { startsTooSoon: -1, withinLimits: 0, endsTooLate: 1 } as const;

/** Goes through the journeys that the rule leaves, however pages cut them. */
export class JourneyChooser {
  readonly accessEgress: AccessEgress;
  readonly directWays: DirectWays;
  /** The end of the journey from which no way leads to any stop. */
  readonly cutOff: 'start' | 'destination' | null;
  private readonly raptorRequest: RaptorRequest;
  /** Some rides were left out because walking or cycling serves better. */
  metPointless = false;

  constructor(
    readonly context: PlanningContext,
    readonly request: JourneyRequest,
    readonly occasion: Occasion,
  ) {
    const { direction, limits, all } = occasion;
    this.directWays = new DirectWays(context.streets, request);

    const ways = findAccessEgress(context, request, direction * limits.start, direction);
    this.cutOff = ways.access.size === 0 ? 'start' : ways.egress.size === 0 ? 'destination' : null;
    this.accessEgress = all
      ? ways
      : { ...ways, access: this.nearStops(ways.access), egress: this.nearStops(ways.egress) };

    const byClock = raptorRequestFor(context, request, this.accessEgress, direction);
    this.raptorRequest = all
      ? byClock
      : {
          ...byClock,
          access: this.withPenalties(byClock.access, ways.access),
          egress: this.withPenalties(byClock.egress, ways.egress),
        };
  }

  /** Those that the rider can take, nearest to the cursor first. */
  withinLimits(cursor = cursorAtStart(this.occasion.limits.start, 1)): Generator<Candidate> {
    return this.inPart(Part.withinLimits, cursor);
  }

  /** All of them, nearest to the cursor first. */
  *beyond(cursor: Cursor): Generator<Candidate> {
    const { side } = cursor;
    let part = this.partOf(cursor);
    yield* this.inPart(part, cursor);

    while (Math.abs((part += side)) <= Part.endsTooLate) {
      const start = this.startsOf(part)[side > 0 ? 0 : 1];
      if (Number.isFinite(start)) yield* this.inPart(part, cursorAtStart(start, side));
    }
  }

  /** Whether any starts from the time asked for on. Only between near places may all be pointless. */
  hasJourney(): boolean {
    const { context, request, accessEgress, occasion } = this;
    const { start } = occasion.limits;
    if (this.directWays.isSoShort('walk', way => way.metres <= 2 * REACH_METRES.walk))
      return !this.beyond(cursorAtStart(start, 1)).next().done;

    const byClock = raptorRequestFor(context, request, accessEgress, occasion.direction);
    const avoid = byClock.avoid & ~Barrier.cancelled;
    const search = new RangeSearch(context.router, { ...byClock, avoid }, context.live.overlay);
    return [0, 1, 2].some(days => search.earliestArrival(start + days * DAY_SECONDS));
  }

  private *inPart(part: number, cursor: Cursor): Generator<Candidate> {
    const { access, egress } = this.accessEgress;
    if (access.size === 0 || egress.size === 0) return;

    const { limits, all, workingOnly, wanted = JOURNEYS_PER_PAGE } = this.occasion;
    const avoid = this.raptorRequest.avoid & ~(workingOnly ? 0 : Barrier.cancelled);
    const request = { ...this.raptorRequest, avoid, ...(part === Part.withinLimits && { limits }) };
    const list = new CandidateList(this.context, this, request, all, cursor, wanted);
    let pointless: Candidate[] = [];

    for (const journey of list.upTo(this.startsOf(part)[cursor.side > 0 ? 1 : 0])) {
      if (this.partOf(journey) !== part) continue;

      if (!this.isWorthRiding(journey)) {
        this.metPointless = true;
        pointless.push(journey);
        if (isHopeless(pointless)) return;
      } else if (all || !list.isHidden(journey, rival => this.isWorthRiding(rival))) {
        pointless = [];
        yield journey;
      }
    }
  }

  private partOf({ start, end }: Span): number {
    const { limits } = this.occasion;
    if (start < limits.start) return Part.startsTooSoon;
    return end > limits.end ? Part.endsTooLate : Part.withinLimits;
  }

  private startsOf(part: number): [first: number, last: number] {
    const { start, end } = this.occasion.limits;
    if (part === Part.startsTooSoon) return [-Infinity, start - MINUTE];
    if (part === Part.withinLimits) return [start, end];
    return [Math.max(start, end - LONGEST_JOURNEY), Infinity];
  }

  isWorthRiding(journey: Candidate): boolean {
    // Only a detour to a via can lead back to a run that was left.
    if (boardsTwice(journey.rides)) return false;
    if (this.occasion.all) return true;

    const { preferences } = this.request;
    return !streetModes(preferences, 'beforeRides').some(mode =>
      this.directWays.isSoShort(mode, way => isPointless(journey, way, preferences)),
    );
  }

  /**
   * A stop that is further than the whole way would only crowd out journeys that make sense. So
   * would cycling most of the way, past nearer stops, to ride for a minute.
   */
  private nearStops(ways: WaysByStop): WaysByStop {
    const nearby = Math.min(...Array.from(ways.values(), way => way.metres)) + REACH_METRES.walk;
    return new Map(
      [...ways].filter(([, { mode, metres }]) => {
        const counted = mode === 'bike' && metres > nearby ? 2 * metres : metres;
        return !this.directWays.isSoShort(mode, whole => whole.metres <= counted);
      }),
    );
  }

  /** No filter can choose a gentler journey that the search never finds. */
  private withPenalties(links: readonly StopLink[], ways: WaysByStop): StopLink[] {
    const { street } = weightsFor(this.request.preferences);
    return links.map(({ stop, seconds }) => {
      const penalty = floorMinute(street * (ways.get(stop)?.seconds ?? 0));
      return { stop, seconds: seconds + penalty, penalty };
    });
  }
}

/** Between neighbours every ride may be pointless, and there is no use in trying them all. */
function isHopeless(pointless: readonly Candidate[]): boolean {
  const spread = Math.abs(pointless[pointless.length - 1].start - pointless[0].start);
  return pointless.length >= MOST_POINTLESS_IN_A_ROW || spread >= DAY_SECONDS;
}
