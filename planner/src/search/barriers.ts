import type { Mode, RoutingPreferences } from '@halto/contract';
import {
  Allowance,
  CallRule,
  modeAt,
  patternCall,
  type Call,
  type Position,
  type RunIndex,
  type Timetable,
} from '../timetable/layout';

/** What may keep a rider from boarding or alighting. One AND applies every preference. */
export const Barrier = {
  forbidden: 1 << 0,
  bus: 1 << 1,
  rail: 1 << 2,
  taxibus: 1 << 3,
  steps: 1 << 4,
  noBikes: 1 << 5,
  cancelled: 1 << 6,
  /** A rule names this line or trip, so its transfers are worked out run by run. */
  constrained: 1 << 7,
  longDistance: 1 << 8,
} as const;

/** Holds one set of Barrier bits in each row. Its width is the limit on how many there can be. */
export const BarrierArray = Uint16Array;
export type BarrierArray = InstanceType<typeof BarrierArray>;

const RIDE_MODES = ['bus', 'rail', 'taxibus'] as const;

export interface CallBarriers {
  boarding: number;
  alighting: number;
}

export function barriersFor(preferences: RoutingPreferences): number {
  const { modes, stepFree, bikeCarriage, longDistance } = preferences;
  let barriers: number = Barrier.forbidden | Barrier.cancelled;
  for (const mode of RIDE_MODES) if (!modes.includes(mode)) barriers |= Barrier[mode];
  if (stepFree) barriers |= Barrier.steps;
  if (bikeCarriage) barriers |= Barrier.noBikes;
  if (!longDistance) barriers |= Barrier.longDistance;
  return barriers;
}

export function modeBarrier(mode: Mode): number {
  return mode === 'rail' || mode === 'taxibus' ? Barrier[mode] : Barrier.bus;
}

export function vehicleBarriers(
  { runs, patterns, lines }: Timetable,
  run: RunIndex,
  isCancelled: boolean,
): number {
  let barriers = 0;
  if (runs.stepFree[run] === Allowance.no) barriers |= Barrier.steps;
  if (runs.bikes[run] === Allowance.no) barriers |= Barrier.noBikes;
  if (lines[patterns.line[runs.pattern[run]]].longDistance) barriers |= Barrier.longDistance;
  if (isCancelled) barriers |= Barrier.cancelled;
  return barriers;
}

/** The barriers to getting on and off at a call. */
export function barriersAt(
  timetable: Timetable,
  run: RunIndex,
  position: Position,
  call: Call,
): CallBarriers {
  let both = vehicleBarriers(timetable, run, call.cancelled || call.skipped);
  if (timetable.stops[call.stop].stepFree === false) both |= Barrier.steps;

  const rules = timetable.patterns.rules[patternCall(timetable, run, position)];
  const mode = modeBarrier(modeAt(timetable, run, position));
  return {
    boarding: both | mode | (rules & CallRule.noBoarding ? Barrier.forbidden : 0),
    alighting: both | (rules & CallRule.noAlighting ? Barrier.forbidden : 0),
  };
}
