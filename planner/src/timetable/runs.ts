import type { FeedShape } from '../gtfs';
import {
  Allowance,
  NONE,
  SHAPE_UNITS_PER_DEGREE,
  type Patterns,
  type Runs,
  type Shapes,
} from './layout';
import { firstsOf, getOrCompute } from './lists';
import type { DraftRun } from './patterns';
import { RowPool } from './rowPool';

export function packRuns(
  drafts: readonly DraftRun[],
  { firstRun }: Patterns,
): { runs: Runs; shapes: Shapes } {
  const pattern = new Int32Array(drafts.length);
  firstRun.forEach((first, index) => pattern.fill(index, first, firstRun[index + 1]));

  const timings = new RowPool();
  const sequences = new RowPool();
  const shapes = new Map<FeedShape, number>();

  const shapeOf = ({ feed, trip }: DraftRun): number => {
    const shape = feed.shapes.get(trip.shapeId);
    return shape && shape.lat.length > 1 ? getOrCompute(shapes, shape, () => shapes.size) : NONE;
  };

  const runs: Runs = {
    pattern,
    trip: new Int32Array(drafts.map(({ feed, trip }) => feed.firstTrip + trip.index)),
    service: new Int32Array(drafts.map(run => run.service)),
    start: new Int32Array(drafts.map(run => run.start)),
    timingRow: new Int32Array(drafts.map(run => addTimings(timings, run))),
    timings: timings.toArray(),
    sequenceRow: new Int32Array(drafts.map(run => addSequences(sequences, run))),
    sequences: new Uint32Array(sequences.toArray()),
    headsign: new Int32Array(
      drafts.map(({ feed, trip }) => feed.headsignIndexOf(trip.headsign, trip.translations)),
    ),
    shape: new Int32Array(drafts.map(shapeOf)),
    direction: new Int8Array(drafts.map(({ trip }) => trip.direction ?? NONE)),
    stepFree: new Uint8Array(drafts.map(({ trip }) => allowanceOf(trip.stepFree))),
    bikes: new Uint8Array(drafts.map(({ trip }) => allowanceOf(trip.bikesAllowed))),
  };
  return { runs, shapes: packShapes([...shapes.keys()]) };
}

/** A run's last arrival, on the clock of its `start`. */
export function endOf({ feed: { calls }, trip, start }: DraftRun): number {
  return (
    start + calls.arrival[trip.firstCall + trip.callCount - 1] - calls.departure[trip.firstCall]
  );
}

function addTimings(pool: RowPool, { feed: { calls }, trip }: DraftRun): number {
  const start = calls.departure[trip.firstCall];
  for (let call = trip.firstCall; call < trip.firstCall + trip.callCount; call++) {
    pool.push(calls.arrival[call] - start);
    pool.push(calls.departure[call] - start);
  }
  return pool.endRow();
}

function addSequences(pool: RowPool, { feed: { calls }, trip }: DraftRun): number {
  for (let call = trip.firstCall; call < trip.firstCall + trip.callCount; call++) {
    pool.push(calls.sequence[call]);
  }
  return pool.endRow();
}

function allowanceOf(allowed: boolean | null): number {
  if (allowed === null) return Allowance.unknown;
  return allowed ? Allowance.yes : Allowance.no;
}

function packShapes(shapes: FeedShape[]): Shapes {
  const firstPoint = firstsOf(shapes.map(shape => shape.lat.length));

  const pack = (axis: 'lat' | 'lon'): Int32Array => {
    const units = new Int32Array(firstPoint[shapes.length]);
    for (const [index, shape] of shapes.entries()) {
      units.set(
        shape[axis].map(degrees => Math.round(degrees * SHAPE_UNITS_PER_DEGREE)),
        firstPoint[index],
      );
    }
    return units;
  };
  return { firstPoint, lat: pack('lat'), lon: pack('lon') };
}
