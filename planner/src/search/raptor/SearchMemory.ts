import { isDeepStrictEqual } from 'node:util';
import type { StopIndex } from '../../timetable/layout';
import { FORWARD, NEVER, opposite } from '../clock';
import { orient, type RaptorRequest, type Via } from '../request';
import { callsAt, type Schedule } from '../schedule/schedule';
import type { StopLink } from '../TransferTimes';
import { LowerBoundSearch } from './LowerBoundSearch';
import { PathTree } from './PathTree';
import { RaptorState } from './RaptorState';
import type { Network } from './RideBounds';
import type { Access, Search } from './search';
import { BitSorter } from './BitSorter';

/** The memory that one search after another works in. It grows to fit the largest schedule. */
export class SearchMemory {
  private readonly tree = new PathTree();
  private readonly lowerBoundSearch = new LowerBoundSearch();
  private readonly finalState: RaptorState;
  private readonly stateBeforeVia: RaptorState;
  private markedCalls = new BitSorter(0);
  /** What the states' bounds hold for. They do so too for a rider who avoids more. */
  private bounded: { network: Network; goal: unknown[] } | null = null;

  constructor(stopCount: number) {
    this.finalState = new RaptorState(stopCount, null);
    this.stateBeforeVia = new RaptorState(stopCount, this.finalState);
  }

  /** The search holds until the next is opened. */
  open(schedule: Schedule, riderRequest: RaptorRequest): Search {
    const { finalState, stateBeforeVia } = this;
    const request = orient(riderRequest);
    const { direction, via, transferTimes, avoid } = request;
    const maxRides = request.maxTransfers + 1;

    const transfersInto = transferTimes.table(opposite(direction)).quickest;
    this.findBounds({ schedule, transfersInto, avoid, maxRides }, request);

    const callCount = schedule.calls.stop.length;
    if (this.markedCalls.items.length < callCount) this.markedCalls = new BitSorter(callCount);

    const states = via ? [stateBeforeVia, finalState] : [finalState];
    const sinceZero = (time: number): number =>
      Math.min(NEVER, Math.max(-NEVER, time - schedule.zero)) | 0;
    const pickup = sinceZero(direction * request.bookableFrom);
    const { start = -Infinity, end = Infinity } = request.limits ?? {};

    return {
      schedule,
      transferTimes,
      transferTable: transferTimes.table(direction),
      states,
      accesses: accessesOf(request, states[0], finalState),
      egresses: [...request.egress, ...egressesOverVia(request)],
      fromVia: via?.kind === 'point' ? via.outbound : [],
      viaCalls: via?.kind === 'stops' ? callsAt(schedule, via.stops) : [],
      maxRides,
      avoid,
      firstPickup: direction === FORWARD ? pickup : -NEVER,
      lastPickup: direction === FORWARD ? NEVER : pickup,
      limits: { start: sinceZero(start), end: sinceZero(end) },
      shouldStop: request.shouldStop,
      tree: this.tree,
      markedCalls: this.markedCalls,
      round: 0,
      // A round plus the rides that are still needed may be this far past the most allowed.
      latestEnds: new Int32Array(2 * maxRides + 2),
    };
  }

  private findBounds(network: Network, request: RaptorRequest): void {
    const { finalState, bounded } = this;
    const { access, egress, via } = request;
    const goal = [egress, via];
    if (bounded && isDeepStrictEqual(bounded.goal, goal) && isPartOf(network, bounded.network))
      return;

    finalState.clearPlaces();
    setLinks(finalState.egressSeconds, egress);
    setLinks(finalState.lowerBounds, egress);
    this.spreadBounds(
      finalState,
      network,
      via?.kind === 'stops' ? via.stops[0] : nearestStop(via?.outbound ?? access),
    );
    finalState.fewestRides.toDestination(network, egress);

    if (via) this.findBoundsBeforeVia(network, via, request);
    this.bounded = { network, goal };
  }

  private findBoundsBeforeVia(network: Network, via: Via, request: RaptorRequest): void {
    const state = this.stateBeforeVia;
    const { lowerBounds, fewestRides } = this.finalState;
    state.clearPlaces();

    if (via.kind === 'stops') {
      for (const stop of via.stops) {
        state.isVia[stop] = 1;
        state.lowerBounds[stop] = lowerBounds[stop];
      }
    } else {
      const onward = via.outbound.map(({ stop, seconds }) => seconds + lowerBounds[stop]);
      setLinks(state.secondsToVia, via.inbound);
      setLinks(state.egressSeconds, egressesOverVia(request));
      setLinks(state.lowerBounds, via.inbound, Math.min(via.secondsToDestination, ...onward));
    }

    this.spreadBounds(state, network, nearestStop(request.access));
    state.fewestRides.overVia(network, via, fewestRides);
  }

  private spreadBounds(
    state: RaptorState,
    { schedule, transfersInto }: Network,
    origin?: StopIndex,
  ): void {
    this.lowerBoundSearch.spread(state.lowerBounds, schedule.hopsInto, transfersInto, origin);
  }
}

function isPartOf(part: Network, whole: Network): boolean {
  return (
    part.schedule === whole.schedule &&
    part.transfersInto === whole.transfersInto &&
    part.maxRides === whole.maxRides &&
    (whole.avoid & ~part.avoid) === 0
  );
}

function nearestStop(links: readonly StopLink[]): StopIndex | undefined {
  return links.toSorted((a, b) => a.seconds - b.seconds).at(0)?.stop;
}

function setLinks(byStop: Int32Array, links: readonly StopLink[], extraSeconds = 0): void {
  for (const { stop, seconds } of links)
    byStop[stop] = Math.min(byStop[stop], seconds + extraSeconds);
}

function egressesOverVia({ via }: RaptorRequest): StopLink[] {
  if (via?.kind !== 'point' || via.secondsToDestination === NEVER) return [];
  return via.inbound.map(({ stop, seconds }) => ({
    stop,
    seconds: seconds + via.secondsToDestination,
  }));
}

function accessesOf(
  { access, via }: RaptorRequest,
  firstState: RaptorState,
  finalState: RaptorState,
): Access[] {
  const accesses = access.map(({ stop, seconds, penalty = 0 }) => ({
    stop,
    seconds,
    penalty,
    state: firstState,
    passesVia: false,
  }));
  if (via?.kind !== 'point' || via.secondsFromOrigin === NEVER) return accesses;

  for (const { stop, seconds } of via.outbound) {
    accesses.push({
      stop,
      seconds: via.secondsFromOrigin + seconds,
      penalty: 0,
      state: finalState,
      passesVia: true,
    });
  }
  return accesses;
}
