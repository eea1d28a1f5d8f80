import { groupBy } from '../../groupBy';
import { LONGEST_DELAY_SECONDS } from '../../timetable/layout';
import type { FeedIndex } from '../FeedIndex';
import type { TripUpdate } from '../message';
import type { AddedCall, AddedRun } from './addedRun';
import { readAddedRun } from './readAddedRun';

/** Each is a pattern of its own, which every search at its stops has to look at. */
const MOST_ADDED_RUNS = 10_000;
/** A stop that vanishes longer than this before its time was not passed, but taken off the run. */
const EARLY_DROP_SECONDS = 300;
/** Feeds drop a run that has ended, but its riders may be on their next ride for this long. */
const KEPT_AFTER_END_SECONDS = 6 * 3600;

function endOf({ calls }: AddedRun): number {
  return calls[calls.length - 1].expected[0];
}

/** A shuttle may use one trip id for one run after another. */
function takesOver(next: AddedRun, earlier: AddedRun): boolean {
  const isSameStart = next.day === earlier.day && next.start === earlier.start;
  return isSameStart || next.calls[0].expected[1] < endOf(earlier);
}

/** Collects the added runs of one message. */
export class AddedRunList {
  private readonly found: { run: AddedRun; update: TripUpdate }[] = [];
  private readonly earlier: Map<string, AddedRun[]>;

  constructor(
    private readonly index: FeedIndex,
    private readonly feedTime: number,
    ofLastMessage: readonly AddedRun[],
  ) {
    this.earlier = groupBy(ofLastMessage, run => run.tripId);
  }

  /** False if the update neither adds a run nor calls off one that was added before. */
  take(update: TripUpdate): boolean {
    if (this.found.length === MOST_ADDED_RUNS) return false;

    const added = update.adds && readAddedRun(this.index, update, this.feedTime);
    const run = added ? this.withPastCalls(added) : this.calledOff(update);
    if (!run || run.calls.length < 2) return false;

    this.found.push({ run, update: { ...update, stops: [] } });
    return true;
  }

  runs(): AddedRun[] {
    const listed = this.listed();
    return [...listed, ...this.ended(listed)].slice(0, MOST_ADDED_RUNS);
  }

  private ended(listed: AddedRun[]): AddedRun[] {
    const listedByTrip = groupBy(listed, run => run.tripId);

    return [...this.earlier.values()].flat().filter(run => {
      const sinceEnd = this.feedTime - endOf(run);
      return (
        sinceEnd >= -EARLY_DROP_SECONDS &&
        sinceEnd < KEPT_AFTER_END_SECONDS &&
        run.calls[0].expected[1] < this.feedTime &&
        !listedByTrip.get(run.tripId)?.some(next => takesOver(next, run))
      );
    });
  }

  /** A feed that is giving up ADDED sends each run in both forms, under one trip id. */
  private listed(): AddedRun[] {
    const inNewForm = new Set(
      this.found
        .filter(({ update }) => update.adds === 'new' || update.adds === 'duplicated')
        .flatMap(({ update }) => [update.trip.tripId, update.copy?.tripId]),
    );
    const distinct = this.found
      .filter(
        ({ update: { adds, trip } }) =>
          adds !== 'added' || !trip.tripId || !inNewForm.has(trip.tripId),
      )
      .map(({ run }) => [`${run.tripId} ${run.day} ${run.start}`, run] as const);
    return [...new Map(distinct).values()];
  }

  private calledOff({ trip, status }: TripUpdate): AddedRun | null {
    if (status !== 'cancelled') return null;

    const run = this.earlier
      .get(`${this.index.feed}:${trip.tripId}`)
      ?.find(({ day, replaces }) => !replaces && day === (trip.startDay ?? day));
    return run ? { ...run, cancelled: true } : null;
  }

  /** Feeds drop the stops that a vehicle has passed, but its riders got on at one of them. */
  private withPastCalls(run: AddedRun): AddedRun {
    for (const earlier of this.earlier.get(run.tripId) ?? []) {
      const { day, start, line, isExtra } = earlier;
      const isSameRun = !run.replaces || (day === run.day && start === run.start);
      const past = isSameRun ? this.callsBefore(run.calls[0], earlier) : [];

      if (past.length > 0)
        return { ...run, day, start, line, isExtra, calls: [...past, ...run.calls] };
    }
    return run;
  }

  private callsBefore(next: AddedCall, { calls }: AddedRun): AddedCall[] {
    const { stops } = this.index.timetable;
    const offBy = (call: AddedCall): number => Math.abs(call.expected[0] - next.expected[0]);
    const reached = calls
      .filter(call => stops[call.stop].group === stops[next.stop].group)
      .sort((a, b) => offBy(a) - offBy(b))
      .find(call => offBy(call) < LONGEST_DELAY_SECONDS);

    const past = reached ? calls.slice(0, calls.indexOf(reached)) : [];
    const goneBy = Math.min(next.expected[0], this.feedTime + EARLY_DROP_SECONDS);
    return past.filter(call => call.expected[1] <= goneBy && call.planned[1] <= next.planned[0]);
  }
}
