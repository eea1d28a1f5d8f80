import { groupBy } from '../groupBy';
import {
  NONE,
  type StopIndex,
  type Timetable,
  type TransferRule,
  type TransferSide,
  type TripIndex,
} from '../timetable/layout';

/** Stands for any vehicle at a stop that no rule names. */
export function anyVehicleAt(stop: StopIndex): TransferSide {
  return { stop, line: NONE, trip: NONE };
}

/** Finds the rows of transfers.txt that apply. */
export class TransferRuleIndex {
  /** The rules that name a line or a trip. */
  readonly constrained: readonly TransferRule[];
  private readonly stopCount: number;
  private readonly byStopsAndTrip = new Map<number, Map<TripIndex, TransferRule[]>>();
  private readonly namedSides: Record<'from' | 'to', Map<StopIndex, TransferSide[]>>;
  private readonly namedTrips: Set<TripIndex>;

  constructor({ stops, transferRules }: Timetable) {
    this.stopCount = stops.length;
    this.constrained = transferRules.filter(rule => precisionOf(rule) > 0);
    this.namedTrips = new Set(this.constrained.flatMap(({ from, to }) => [from.trip, to.trip]));

    const named = (end: 'from' | 'to'): Map<StopIndex, TransferSide[]> =>
      groupBy(
        this.constrained.map(rule => rule[end]).filter(side => weightOf(side) > 0),
        side => side.stop,
      );
    this.namedSides = { from: named('from'), to: named('to') };

    const preciseFirst = transferRules.toSorted((a, b) => precisionOf(b) - precisionOf(a));
    for (const [pair, rules] of groupBy(preciseFirst, rule => this.pairOf(rule.from, rule.to))) {
      this.byStopsAndTrip.set(
        pair,
        groupBy(rules, rule => rule.from.trip),
      );
    }
  }

  /** The most precise rule for a transfer between two vehicles. */
  find(from: TransferSide, to: TransferSide): TransferRule | undefined {
    const byTrip = this.byStopsAndTrip.get(this.pairOf(from, to));
    if (!byTrip) return undefined;

    const ofTrip = firstMatch(byTrip.get(from.trip), from, to);
    const ofAnyTrip = firstMatch(byTrip.get(NONE), from, to);
    if (!ofTrip || !ofAnyTrip) return ofTrip ?? ofAnyTrip;
    return precisionOf(ofTrip) >= precisionOf(ofAnyTrip) ? ofTrip : ofAnyTrip;
  }

  /** Whether a rule singles out transfers from or to this vehicle at its stop. */
  constrains(end: 'from' | 'to', vehicle: TransferSide): boolean {
    return this.namedSides[end].get(vehicle.stop)?.some(side => matches(side, vehicle)) ?? false;
  }

  constrainsTrip(trip: TripIndex): boolean {
    return this.namedTrips.has(trip);
  }

  private pairOf(from: TransferSide, to: TransferSide): number {
    return from.stop * this.stopCount + to.stop;
  }
}

function firstMatch(
  rules: TransferRule[] | undefined,
  from: TransferSide,
  to: TransferSide,
): TransferRule | undefined {
  return rules?.find(rule => matches(rule.from, from) && matches(rule.to, to));
}

function matches({ line, trip }: TransferSide, vehicle: TransferSide): boolean {
  return (line === NONE || line === vehicle.line) && (trip === NONE || trip === vehicle.trip);
}

/** GTFS ranks one named trip above two named routes. */
function weightOf({ line, trip }: TransferSide): number {
  if (trip !== NONE) return 3;
  return line === NONE ? 0 : 1;
}

function precisionOf({ from, to }: TransferRule): number {
  return weightOf(from) + weightOf(to);
}
