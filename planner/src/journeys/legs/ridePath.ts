import type { Point } from '@halto/contract';
import type { Ride } from '../../search';
import {
  between,
  distance,
  lengthOf,
  planeAround,
  slice,
  toPoint,
  toSpot,
  type Spot,
} from '../../streets/plane';
import {
  NONE,
  SHAPE_UNITS_PER_DEGREE,
  type ShapeIndex,
  type Timetable,
} from '../../timetable/layout';

/** A shape that passes this far from a stop of the ride is not the ride's. */
const MOST_METRES_OFF_SHAPE = 300;
const FINEST_METRES = 10;
const MOST_EXTRA_SAMPLES = 3000;

interface Projection {
  metresAlong: number;
  metresOff: number;
}

/** The part of the run's shape that a ride covers, or straight lines from stop to stop. */
export function ridePath(timetable: Timetable, { run, board, alight }: Ride): Point[] {
  const { patterns, runs } = timetable;
  const pattern = runs.pattern[run];
  const indexes = patterns.stop.subarray(
    patterns.firstCall[pattern],
    patterns.firstCall[pattern + 1],
  );
  const stops = Array.from(indexes, stop => timetable.stops[stop]);
  const straight = stops.slice(board, alight + 1);

  const shape = runs.shape[run] === NONE ? [] : pointsOf(timetable, runs.shape[run]);
  if (shape.length < 2) return straight;

  const plane = planeAround([shape]);
  const line = shape.map(point => toSpot(plane, point));
  const projections = projectInOrder(
    line,
    stops.map(stop => toSpot(plane, stop)),
  );
  if (
    projections
      .slice(board, alight + 1)
      .some(projection => projection.metresOff > MOST_METRES_OFF_SHAPE)
  )
    return straight;

  return slice(line, projections[board].metresAlong, projections[alight].metresAlong).map(spot =>
    toPoint(plane, spot),
  );
}

function pointsOf({ shapes }: Timetable, shape: ShapeIndex): Point[] {
  const points: Point[] = [];
  for (let at = shapes.firstPoint[shape]; at < shapes.firstPoint[shape + 1]; at++) {
    points.push({
      lat: shapes.lat[at] / SHAPE_UNITS_PER_DEGREE,
      lon: shapes.lon[at] / SHAPE_UNITS_PER_DEGREE,
    });
  }
  return points;
}

/**
 * Places stops in order along a line, as near to it as they can be in sum. The nearest spot alone
 * would mislead where a line loops or comes back along the same street.
 */
function projectInOrder(line: readonly Spot[], stops: readonly Spot[]): Projection[] {
  const samples = samplesAlong(line);

  // By mark: the least sum with the stops so far at or before it, and where the last then stands.
  const leastSums = new Float64Array(samples.length);
  const bestSamples = stops.map(stop => {
    const best = new Int32Array(samples.length);
    for (let sample = 0; sample < samples.length; sample++) {
      const sum = leastSums[sample] + distance(samples[sample].spot, stop);
      const isBetter = sample === 0 || sum < leastSums[sample - 1];
      leastSums[sample] = isBetter ? sum : leastSums[sample - 1];
      best[sample] = isBetter ? sample : best[sample - 1];
    }
    return best;
  });

  const projections: Projection[] = [];
  for (let stop = stops.length - 1, sample = samples.length - 1; stop >= 0; stop--) {
    sample = bestSamples[stop][sample];
    const { spot, metresAlong } = samples[sample];
    projections.unshift({ metresAlong, metresOff: distance(spot, stops[stop]) });
  }
  return projections;
}

/** A line's corners, with more spots between those that lie far apart. */
function samplesAlong(line: readonly Spot[]): { spot: Spot; metresAlong: number }[] {
  const spacing = Math.max(FINEST_METRES, lengthOf(line) / MOST_EXTRA_SAMPLES);
  const samples = [{ spot: line[0], metresAlong: 0 }];

  for (let corner = 1, passed = 0; corner < line.length; corner++) {
    const length = distance(line[corner - 1], line[corner]);
    const parts = Math.ceil(length / spacing);
    for (let part = 1; part <= parts; part++) {
      const spot = between(line[corner - 1], line[corner], part / parts);
      samples.push({ spot, metresAlong: passed + (length * part) / parts });
    }
    passed += length;
  }
  return samples;
}
