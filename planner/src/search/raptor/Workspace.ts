import type { StopLink } from '../ChangeRules';
import { FORWARD, NEVER, opposite } from '../clock';
import { orient, type SearchRequest } from '../request';
import type { Schedule } from '../schedule/schedule';
import { LowerBounds } from './LowerBounds';
import type { Entrance, Search } from './search';
import { Stage } from './Stage';
import { Trail } from './Trail';

/** A schedule with the memory to search it, which one search after another uses. */
export class Workspace {
  private readonly trail = new Trail();
  private readonly lowerBounds = new LowerBounds();
  private readonly markedCalls: Int32Array;
  private readonly lastStage: Stage;
  private stageBeforeVia: Stage | null = null;

  constructor(readonly schedule: Schedule) {
    this.markedCalls = new Int32Array(Math.ceil(schedule.calls.stop.length / 32));
    this.lastStage = new Stage(schedule);
  }

  /** The search holds until the next one is opened. */
  open(riderRequest: SearchRequest): Search {
    const { schedule, lastStage } = this;
    const request = orient(riderRequest);
    const { direction, via, changes } = request;

    lastStage.clearPlaces();
    setLinks(lastStage.secondsToDestination, request.destination);
    lastStage.leastSecondsLeft.set(lastStage.secondsToDestination);
    this.spreadBounds(lastStage, request);

    const stages = via ? [this.openStageBeforeVia(request, via), lastStage] : [lastStage];
    const pickup =
      Math.min(NEVER, Math.max(-NEVER, direction * request.bookableFrom - schedule.zero)) | 0;
    const maxRides = request.maxTransfers + 1;

    return {
      schedule,
      changes,
      changeTable: changes.table(direction),
      stages,
      entrances: entrancesOf(request, stages[0], lastStage),
      lastStops: [...request.destination, ...lastStopsBeforeVia(request)],
      fromVia: via?.kind === 'point' ? via.outbound : [],
      maxRides,
      avoid: request.avoid,
      firstPickup: direction === FORWARD ? pickup : -NEVER,
      lastPickup: direction === FORWARD ? NEVER : pickup,
      trail: this.trail,
      markedCalls: this.markedCalls,
      round: 0,
      latestEnds: new Int32Array(maxRides + 1),
    };
  }

  private openStageBeforeVia(
    request: SearchRequest,
    via: NonNullable<SearchRequest['via']>,
  ): Stage {
    const stage = (this.stageBeforeVia ??= new Stage(this.schedule));
    const { leastSecondsLeft } = this.lastStage;
    stage.next = this.lastStage;
    stage.clearPlaces();
    stage.leastSecondsLeft.fill(NEVER);

    if (via.kind === 'stops') {
      for (const stop of via.stops) {
        stage.isVia[stop] = 1;
        stage.leastSecondsLeft[stop] = leastSecondsLeft[stop];
      }
    } else {
      const onward = via.outbound.map(({ stop, seconds }) => seconds + leastSecondsLeft[stop]);
      setLinks(stage.secondsToVia, via.inbound);
      setLinks(stage.secondsToDestination, lastStopsBeforeVia(request));
      setLinks(stage.leastSecondsLeft, via.inbound, Math.min(via.secondsToDestination, ...onward));
    }

    this.spreadBounds(stage, request);
    return stage;
  }

  private spreadBounds(stage: Stage, { changes, direction }: SearchRequest): void {
    const changesInto = changes.table(opposite(direction)).quickest;
    this.lowerBounds.spread(stage.leastSecondsLeft, this.schedule.hopsInto, changesInto);
  }
}

function setLinks(byStop: Int32Array, links: readonly StopLink[], extraSeconds = 0): void {
  for (const { stop, seconds } of links)
    byStop[stop] = Math.min(byStop[stop], seconds + extraSeconds);
}

function lastStopsBeforeVia({ via }: SearchRequest): StopLink[] {
  if (via?.kind !== 'point' || via.secondsToDestination === NEVER) return [];
  return via.inbound.map(({ stop, seconds }) => ({
    stop,
    seconds: seconds + via.secondsToDestination,
  }));
}

function entrancesOf(
  { origin, via }: SearchRequest,
  firstStage: Stage,
  lastStage: Stage,
): Entrance[] {
  const entrances = origin.map(({ stop, seconds }) => ({
    stop,
    seconds,
    stage: firstStage,
    passesVia: false,
  }));
  if (via?.kind !== 'point' || via.secondsFromOrigin === NEVER) return entrances;

  for (const { stop, seconds } of via.outbound) {
    entrances.push({
      stop,
      seconds: via.secondsFromOrigin + seconds,
      stage: lastStage,
      passesVia: true,
    });
  }
  return entrances;
}
