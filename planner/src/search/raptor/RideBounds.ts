import { getOrCompute } from '../../timetable/lists';
import { NEVER } from '../clock';
import { EdgeCollector, listOfEachRow, type Edges } from '../lists';
import type { RaptorRequest, Via } from '../request';
import { callsAt, type CallIndex, type InSeatTransfers, type Schedule } from '../schedule/schedule';
import type { StopLink } from '../TransferTimes';
import { IntList } from './IntList';

/** What the bounds of one search are worked out on. */
export interface Network extends Pick<RaptorRequest, 'avoid'> {
  schedule: Schedule;
  /** Listed by the stop that they lead to. */
  transfersInto: Edges;
  maxRides: number;
}

/** The search gives up at a level with more than these stops and this share of all. */
const WIDEST_LEVEL = { stops: 4, share: 0.05 };

const continuedFrom = new WeakMap<InSeatTransfers, Edges>();

/**
 * No fewer rides than these lead to the destination, whatever the time. A breadth-first search
 * finds them, backwards along the lanes. Every ride that can be a journey's last has a 1.
 */
export class RideBounds {
  /** For a rider who has got off at a stop. */
  private readonly afterStop: Uint8Array;
  /** For a rider who gets on at a stop, counting that ride. */
  readonly fromStop: Uint8Array;
  /** For a rider who leaves a call on board, counting that ride. */
  fromCall = new Uint8Array();
  private readonly exits = new IntList();

  constructor(stopCount: number) {
    this.afterStop = new Uint8Array(stopCount);
    this.fromStop = new Uint8Array(stopCount);
  }

  toDestination(network: Network, egress: readonly StopLink[]): void {
    this.spread(network, rides => {
      if (rides === 1) this.addExits(egress, 0);
    });
  }

  /** `past` are the bounds for a rider who has passed the via. */
  overVia(network: Network, via: Via, past: RideBounds): void {
    if (via.kind === 'point') {
      const onward =
        via.secondsToDestination < NEVER
          ? 0
          : Math.min(...via.outbound.map(({ stop }) => past.fromStop[stop]));
      return this.spread(network, rides => {
        if (rides === onward + 1) this.addExits(via.inbound, onward);
      });
    }

    const { laneOfCall } = network.schedule;
    const calls = callsAt(network.schedule, via.stops).flatMap(call =>
      laneOfCall[call - 1] === laneOfCall[call] ? [call - 1, call] : [call],
    );
    this.spread(network, rides => {
      for (const call of calls)
        if (past.fromCall[call] === rides) this.rideBack(network, call, rides);
    });
  }

  /** Wide levels cost the most to find, and prune only the first rounds, which are small. */
  private spread(network: Network, seed: (rides: number) => void): void {
    const { stops, share } = WIDEST_LEVEL;
    const widest = Math.max(stops, share * this.afterStop.length);

    for (let depth = 1; depth <= network.maxRides; depth++) {
      if (this.spreadTo(depth, network, seed) > widest) return;
    }
  }

  /** All that is further gets one ride more. Returns how many stops the last level has. */
  private spreadTo(depth: number, network: Network, seed: (rides: number) => void): number {
    const { schedule, avoid } = network;
    const { first, rows } = schedule.callsAtStop;
    const { alightBarriers } = schedule.calls;
    if (this.fromCall.length < rows.length) this.fromCall = new Uint8Array(rows.length);

    const { afterStop, fromStop, fromCall, exits } = this;
    for (const bounds of [afterStop, fromStop, fromCall]) bounds.fill(depth + 1);
    let done = (exits.length = 0);

    for (let rides = 1; rides <= depth; rides++) {
      seed(rides);

      for (; done < exits.length && afterStop[exits.items[done]] < rides; done++) {
        const stop = exits.items[done];
        for (let row = first[stop], end = first[stop + 1]; row < end; row++) {
          const call = rows[row];
          if (!(alightBarriers[call] & avoid) && fromCall[call - 1] > rides)
            this.rideBack(network, call - 1, rides);
        }
      }
    }
    return exits.length - done;
  }

  private rideBack(network: Network, lastCall: CallIndex, rides: number): void {
    const { afterStop, fromStop, fromCall, exits } = this;
    const {
      schedule,
      transfersInto: { first, to },
    } = network;
    const { lanes, calls, laneOfCall } = schedule;
    const lane = laneOfCall[lastCall];

    for (let call = lastCall; call >= lanes.firstCall[lane]; call--) {
      if (fromCall[call] <= rides) return;
      fromCall[call] = rides;

      const stop = calls.stop[call];
      if (fromStop[stop] <= rides || calls.boardBarriers[call] & network.avoid) continue;
      fromStop[stop] = rides;

      for (let edge = first[stop], end = first[stop + 1]; edge < end; edge++) {
        if (afterStop[to[edge]] <= rides) continue;
        afterStop[to[edge]] = rides;
        exits.push(to[edge]);
      }
    }

    const before = lanesBefore(schedule);
    for (let edge = before.first[lane]; edge < before.first[lane + 1]; edge++)
      this.rideBack(network, lanes.firstCall[before.to[edge] + 1] - 2, rides);
  }

  private addExits(links: readonly StopLink[], rides: number): void {
    for (const { stop } of links) {
      this.afterStop[stop] = rides;
      this.exits.push(stop);
    }
  }
}

/** By lane, the lanes whose vehicles may go on as its runs. */
function lanesBefore({ lanes, inSeat }: Schedule): Edges {
  return getOrCompute(continuedFrom, inSeat, () => {
    const edges = new EdgeCollector();
    const fromLanes = listOfEachRow(lanes.firstSlot.map(slot => inSeat.firstOfSlot[slot]));
    fromLanes.forEach((lane, transfer) => edges.add(inSeat.lane[transfer], lane, 0));
    return edges.pack(lanes.line.length);
  });
}
