import type { WalkSpeed } from '@halto/contract';
import { walkSeconds } from '../streets';
import {
  NO_STEP_FREE_WAY,
  NONE,
  type StopIndex,
  type Timetable,
  type TransferRule,
  type TransferSide,
} from '../timetable/layout';
import { getOrCompute } from '../timetable/lists';
import { ceilMinute, FORWARD, NEVER, type Direction } from './clock';
import { EdgeCollector, reverseEdges, type Edges } from './lists';
import { anyVehicleAt, type TransferRuleIndex } from './TransferRuleIndex';

/** The way between a place and a stop, in whole minutes. */
export interface StopLink {
  stop: StopIndex;
  seconds: number;
  /** The part of `seconds` that is not on the clock, which makes a long way less attractive. */
  penalty?: number;
}

export interface TransferPolicy {
  walkSpeed: WalkSpeed;
  stepFree: boolean;
  /** Where transfers.txt is silent, a transfer takes the walk plus the slack, and at least this. */
  minSeconds: number;
  slackSeconds: number;
}

/** The transfers from each stop, in a search's direction. */
export interface TransferTable {
  /** Between vehicles that no rule names. A transfer at one stop is an edge to itself. */
  usual: Edges;
  /** The quickest that any two vehicles allow. */
  quickest: Edges;
  /** 1 for the stops of constrained transfers, and those from which a walk leads to one. */
  nearConstraints: Uint8Array;
}

/** How long one kind of rider needs from one vehicle to the next. */
export class TransferTimes {
  private readonly tables = new Map<Direction, TransferTable>();

  constructor(
    private readonly timetable: Timetable,
    private readonly rules: TransferRuleIndex,
    readonly policy: TransferPolicy,
  ) {}

  /** NEVER where the transfer is forbidden or too far. */
  secondsBetween(from: TransferSide, to: TransferSide): number {
    return this.secondsUnder(this.rules.find(from, to), from.stop, to.stop);
  }

  isTimed(from: TransferSide, to: TransferSide): boolean {
    return this.rules.find(from, to)?.kind === 'timed';
  }

  /** Null where there is no footpath, though a rule may still allow the transfer. */
  metresBetween(from: StopIndex, to: StopIndex): number | null {
    if (from === to) return 0;
    const footpath = this.findFootpath(from, to);
    return footpath === NONE ? null : this.metresOf(footpath);
  }

  /** A stop itself, then the stops to which riders transfer from it, in whole minutes. */
  linksAround(stop: StopIndex, direction: Direction): StopLink[] {
    const { first, to, seconds } = this.table(direction).usual;
    const links = [{ stop, seconds: 0 }];

    for (let edge = first[stop]; edge < first[stop + 1]; edge++) {
      if (to[edge] !== stop) links.push({ stop: to[edge], seconds: ceilMinute(seconds[edge]) });
    }
    return links;
  }

  table(direction: Direction): TransferTable {
    return getOrCompute(this.tables, direction, () => {
      const { usual, quickest } =
        direction === FORWARD ? this.forwardEdges() : this.backwardEdges();
      return { usual, quickest, nearConstraints: stopsNear(this.rules.constrained, quickest) };
    });
  }

  private backwardEdges(): Omit<TransferTable, 'nearConstraints'> {
    const forward = this.table(FORWARD);
    const usual = reverseEdges(forward.usual);
    return {
      usual,
      quickest: forward.quickest === forward.usual ? usual : reverseEdges(forward.quickest),
    };
  }

  private forwardEdges(): Omit<TransferTable, 'nearConstraints'> {
    const { stops, footpaths, transferRules } = this.timetable;
    const edges = new EdgeCollector();
    const add = (from: StopIndex, to: StopIndex, seconds: number): void => {
      if (seconds < NEVER) edges.add(from, to, seconds);
    };
    const addUsual = (from: StopIndex, to: StopIndex, footpath?: number): void => {
      const rule = this.rules.find(anyVehicleAt(from), anyVehicleAt(to));
      add(from, to, this.secondsUnder(rule, from, to, footpath));
    };

    for (let stop = 0; stop < stops.length; stop++) {
      addUsual(stop, stop, NONE);
      for (let path = footpaths.firstOfStop[stop]; path < footpaths.firstOfStop[stop + 1]; path++) {
        addUsual(stop, footpaths.to[path], path);
      }
    }
    for (const { from, to } of transferRules) addUsual(from.stop, to.stop);
    const usual = edges.pack(stops.length);

    const { constrained } = this.rules;
    for (const rule of constrained) {
      add(rule.from.stop, rule.to.stop, this.secondsUnder(rule, rule.from.stop, rule.to.stop));
    }
    return { usual, quickest: constrained.length > 0 ? edges.pack(stops.length) : usual };
  }

  private secondsUnder(
    rule: TransferRule | undefined,
    from: StopIndex,
    to: StopIndex,
    footpath = this.findFootpath(from, to),
  ): number {
    const { walkSpeed, slackSeconds, minSeconds } = this.policy;
    const metres = footpath === NONE ? 0 : this.metresOf(footpath);
    if (metres === NO_STEP_FREE_WAY || rule?.kind === 'forbidden') return NEVER;
    if (rule?.kind === 'timed') return 0;

    const walk = walkSeconds(metres, walkSpeed);
    if (rule) {
      // The feed's minimum is for the usual rider on the shortest way. Others need the difference.
      const usualMetres = footpath === NONE ? 0 : this.timetable.footpaths.metres[footpath];
      return rule.seconds + Math.max(0, walk - walkSeconds(usualMetres, 'normal'));
    }

    if (footpath === NONE && from !== to) return NEVER;
    return Math.max(minSeconds, walk + slackSeconds);
  }

  private metresOf(footpath: number): number {
    const { metres, stepFreeMetres } = this.timetable.footpaths;
    return this.policy.stepFree ? stepFreeMetres[footpath] : metres[footpath];
  }

  private findFootpath(from: StopIndex, to: StopIndex): number {
    const { firstOfStop, to: ends } = this.timetable.footpaths;
    for (let path = firstOfStop[from]; path < firstOfStop[from + 1]; path++) {
      if (ends[path] === to) return path;
    }
    return NONE;
  }
}

function stopsNear(rules: readonly TransferRule[], { first, to }: Edges): Uint8Array {
  const isConstrained = new Uint8Array(first.length - 1);
  for (const rule of rules) isConstrained[rule.from.stop] = isConstrained[rule.to.stop] = 1;

  const isNear = isConstrained.slice();
  for (let stop = 0; stop < isNear.length; stop++) {
    for (let edge = first[stop]; edge < first[stop + 1]; edge++)
      isNear[stop] |= isConstrained[to[edge]];
  }
  return isNear;
}
