import { metresBetween } from '@halto/contract';
import { groupBy } from '../groupBy';
import {
  Barrier,
  barriersAt,
  ceilMinute,
  floorMinute,
  FORWARD,
  type RaptorPath,
  type RaptorRequest,
  type Ride,
} from '../search';
import { callCountOf, modeAt, type Position, type StopIndex } from '../timetable/layout';
import { waysAtEnds, type AccessEgress, type WaysByStop } from './accessEgress';
import type { PlanningContext } from './request';
import { arrivesAt, callAt, callsOfRide, leavesAt, vehicleOf } from './rideCalls';

/** A place along a run where this rider may get on, or off. */
interface UsableCall {
  position: Position;
  stop: StopIndex;
  time: number;
}

interface Candidate {
  rides: Ride[];
  /** The next vehicle waits here. */
  isTimed: boolean;
  metres: number;
  spareSeconds: number;
}

/** Keeps a journey's runs and times, and moves its ends and transfers to where the walk is least. */
export function optimisePath(
  context: PlanningContext,
  request: RaptorRequest,
  accessEgress: AccessEgress,
  path: RaptorPath,
): RaptorPath {
  const avoid = request.avoid | (Barrier.cancelled & ~path.barriers);
  const optimiser = new PathOptimiser(context, { ...request, avoid }, path.rides);
  const { toFirstStop, fromLastStop } = waysAtEnds(accessEgress, path);

  optimiser.moveEnd('board', toFirstStop);
  optimiser.moveEnd('alight', fromLastStop);

  for (const [index, ride] of path.rides.entries()) {
    if (index > 0 && !ride.seated && index !== path.ridesBeforeVia) optimiser.moveTransfer(index);
  }
  return { ...path, rides: optimiser.rides };
}

/** As walked, or by the straight line where only a transfer rule joins two stops. */
function transferMetres(
  { timetable }: PlanningContext,
  { transferTimes }: RaptorRequest,
  from: StopIndex,
  to: StopIndex,
): number {
  return (
    transferTimes.metresBetween(from, to) ??
    metresBetween(timetable.stops[from], timetable.stops[to])
  );
}

class PathOptimiser {
  constructor(
    private readonly context: PlanningContext,
    private readonly request: RaptorRequest,
    public rides: Ride[],
  ) {}

  moveEnd(end: 'board' | 'alight', ways: WaysByStop): void {
    const index = end === 'board' ? 0 : this.rides.length - 1;
    const ride = this.rides[index];

    const options: { position: Position; cost: number; metres: number }[] = [];
    for (const { position, stop, time } of this.usableCalls(ride, end, ways)) {
      const way = ways.get(stop);
      if (!way) continue;
      const cost =
        ceilMinute(way.seconds) + (end === 'board' ? -floorMinute(time) : ceilMinute(time));
      options.push({ position, cost, metres: way.metres });
    }
    const present = options.find(option => option.position === ride[end]);

    this.takeBest(
      options
        .filter(option => option.cost === present?.cost)
        .map(({ position, metres }) => ({
          rides: this.rides.with(index, { ...ride, [end]: position }),
          isTimed: false,
          metres,
          spareSeconds: 0,
        })),
    );
  }

  moveTransfer(index: number): void {
    const { context, request } = this;
    const { first, to, seconds } = request.transferTimes.table(FORWARD).quickest;
    const [off, onto] = this.rides.slice(index - 1);
    const usable = this.usableCalls(onto, 'board');
    const boardings = groupBy(usable, call => call.stop);
    const lastChance = Math.max(...usable.map(call => call.time));
    const candidates: Candidate[] = [];

    for (const alighting of this.usableCalls(off, 'alight')) {
      if (alighting.time > lastChance) continue;

      for (let edge = first[alighting.stop]; edge < first[alighting.stop + 1]; edge++) {
        const atStop = boardings.get(to[edge]);
        if (!atStop) continue;

        for (const boarding of atStop) {
          if (alighting.time + seconds[edge] > boarding.time) continue;

          const left = vehicleOf(context, off, alighting.stop);
          const boarded = vehicleOf(context, onto, boarding.stop);
          const spareSeconds =
            boarding.time - alighting.time - request.transferTimes.secondsBetween(left, boarded);
          if (spareSeconds < 0) continue;

          const rides = this.rides.toSpliced(
            index - 1,
            2,
            { ...off, alight: alighting.position },
            { ...onto, board: boarding.position },
          );
          const metres = transferMetres(context, request, alighting.stop, boarding.stop);
          const isTimed = request.transferTimes.isTimed(left, boarded);
          candidates.push({ rides, isTimed, metres, spareSeconds });
        }
      }
    }
    this.takeBest(candidates);
  }

  private takeBest(candidates: Candidate[]): void {
    candidates.sort(
      (a, b) => +b.isTimed - +a.isTimed || a.metres - b.metres || b.spareSeconds - a.spareSeconds,
    );
    this.rides = candidates.find(candidate => this.keepsVia(candidate.rides))?.rides ?? this.rides;
  }

  private keepsVia(rides: readonly Ride[]): boolean {
    const { via } = this.request;
    const isUnmoved = ({ board, alight }: Ride, index: number): boolean =>
      board === this.rides[index].board && alight === this.rides[index].alight;
    if (via?.kind !== 'stops' || rides.every(isUnmoved)) return true;
    return rides.some(ride =>
      callsOfRide(this.context, ride).some(call => via.stops.includes(call.stop)),
    );
  }

  private usableCalls(ride: Ride, end: 'board' | 'alight', among?: WaysByStop): UsableCall[] {
    const { timetable } = this.context;
    const { avoid, bookableFrom } = this.request;
    const [from, until] =
      end === 'board' ? [0, ride.alight] : [ride.board + 1, callCountOf(timetable, ride.run)];
    // A shorter walk is no reason to make a rider book.
    const isBooked = modeAt(timetable, ride.run, ride.board) === 'taxibus';
    const usable: UsableCall[] = [];

    for (let position = from; position < until; position++) {
      const call = callAt(this.context, ride, position);
      if (among && !among.has(call.stop)) continue;

      const atCall = barriersAt(timetable, ride.run, position, call);
      const barriers = end === 'board' ? atCall.boarding : atCall.alighting;
      const time = end === 'board' ? leavesAt(call) : arrivesAt(call);

      if (barriers & avoid) continue;
      if (barriers & Barrier.taxibus && (!isBooked || time < bookableFrom)) continue;
      usable.push({ position, stop: call.stop, time });
    }
    return usable;
  }
}
