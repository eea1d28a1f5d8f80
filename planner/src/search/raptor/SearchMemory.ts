import { FORWARD, NEVER, opposite } from '../clock';
import { orient, type RaptorRequest } from '../request';
import type { Schedule } from '../schedule/schedule';
import type { StopLink } from '../TransferTimes';
import { LowerBoundSearch } from './LowerBoundSearch';
import { PathTree } from './PathTree';
import { RaptorState } from './RaptorState';
import type { Access, Search } from './search';

/** A schedule with the memory to search it, which one search after another uses. */
export class SearchMemory {
  private readonly tree = new PathTree();
  private readonly lowerBoundSearch = new LowerBoundSearch();
  private readonly markedCalls: Int32Array;
  private readonly finalState: RaptorState;
  private stateBeforeVia: RaptorState | null = null;
  private opened: { request: RaptorRequest; search: Search } | null = null;

  constructor(readonly schedule: Schedule) {
    this.markedCalls = new Int32Array(Math.ceil(schedule.calls.stop.length / 32));
    this.finalState = new RaptorState(schedule);
  }

  /** The search holds until one for another request is opened. */
  open(request: RaptorRequest): Search {
    if (this.opened?.request !== request) this.opened = { request, search: this.prepare(request) };
    return this.opened.search;
  }

  private prepare(riderRequest: RaptorRequest): Search {
    const { schedule, finalState } = this;
    const request = orient(riderRequest);
    const { direction, via, transferTimes } = request;

    finalState.clearPlaces();
    setLinks(finalState.egressSeconds, request.egress);
    finalState.lowerBounds.set(finalState.egressSeconds);
    this.spreadBounds(finalState, request);

    const states = via ? [this.openStateBeforeVia(request, via), finalState] : [finalState];
    const sinceZero = (time: number): number =>
      Math.min(NEVER, Math.max(-NEVER, time - schedule.zero)) | 0;
    const pickup = sinceZero(direction * request.bookableFrom);
    const { start = -Infinity, end = Infinity } = request.limits ?? {};
    const maxRides = request.maxTransfers + 1;

    return {
      schedule,
      transferTimes,
      transferTable: transferTimes.table(direction),
      states,
      accesses: accessesOf(request, states[0], finalState),
      egresses: [...request.egress, ...egressesOverVia(request)],
      fromVia: via?.kind === 'point' ? via.outbound : [],
      maxRides,
      avoid: request.avoid,
      firstPickup: direction === FORWARD ? pickup : -NEVER,
      lastPickup: direction === FORWARD ? NEVER : pickup,
      limits: { start: sinceZero(start), end: sinceZero(end) },
      shouldStop: request.shouldStop,
      tree: this.tree,
      markedCalls: this.markedCalls,
      round: 0,
      latestEnds: new Int32Array(maxRides + 1),
    };
  }

  private openStateBeforeVia(
    request: RaptorRequest,
    via: NonNullable<RaptorRequest['via']>,
  ): RaptorState {
    const state = (this.stateBeforeVia ??= new RaptorState(this.schedule));
    const { lowerBounds } = this.finalState;
    state.next = this.finalState;
    state.clearPlaces();
    state.lowerBounds.fill(NEVER);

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

    this.spreadBounds(state, request);
    return state;
  }

  private spreadBounds(state: RaptorState, { transferTimes, direction }: RaptorRequest): void {
    const transfersInto = transferTimes.table(opposite(direction)).quickest;
    this.lowerBoundSearch.spread(state.lowerBounds, this.schedule.hopsInto, transfersInto);
  }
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
