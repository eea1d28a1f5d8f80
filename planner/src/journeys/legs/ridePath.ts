import type { Point } from '@halto/contract';
import type { Ride } from '../../search';
import {
  between,
  distance,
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

interface Foot {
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
  const feet = placeAlong(
    line,
    stops.map(stop => toSpot(plane, stop)),
  );
  if (feet.slice(board, alight + 1).some(foot => foot.metresOff > MOST_METRES_OFF_SHAPE))
    return straight;

  return slice(line, feet[board].metresAlong, feet[alight].metresAlong).map(spot =>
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
 * Places stops in order along a line, as near to it as they can be in sum. The nearest segment
 * alone would mislead where a line loops or comes back along the same street.
 */
function placeAlong(line: readonly Spot[], stops: readonly Spot[]): Foot[] {
  const segmentCount = line.length - 1;
  const metresBefore = [0];
  for (let at = 0; at < segmentCount; at++)
    metresBefore.push(metresBefore[at] + distance(line[at], line[at + 1]));

  const footOn = (segment: number, stop: Spot): Foot => {
    const spot = nearestOnSegment(line[segment], line[segment + 1], stop);
    return {
      metresAlong: metresBefore[segment] + distance(line[segment], spot),
      metresOff: distance(spot, stop),
    };
  };

  // By segment: the least sum with the stops so far on or before it, and where the last then is.
  const leastSums = new Float64Array(segmentCount);
  const bestSegments = stops.map(stop => {
    const best = new Int32Array(segmentCount);
    for (let segment = 0; segment < segmentCount; segment++) {
      const sum = leastSums[segment] + footOn(segment, stop).metresOff;
      const isBetter = segment === 0 || sum < leastSums[segment - 1];
      leastSums[segment] = isBetter ? sum : leastSums[segment - 1];
      best[segment] = isBetter ? segment : best[segment - 1];
    }
    return best;
  });

  const feet: Foot[] = [];
  for (let stop = stops.length - 1, segment = segmentCount - 1; stop >= 0; stop--) {
    segment = bestSegments[stop][segment];
    feet.unshift(footOn(segment, stops[stop]));
  }
  return feet;
}

function nearestOnSegment(from: Spot, to: Spot, spot: Spot): Spot {
  const [east, north] = [to.x - from.x, to.y - from.y];
  const share =
    ((spot.x - from.x) * east + (spot.y - from.y) * north) / (east * east + north * north || 1);
  return between(from, to, Math.min(1, Math.max(0, share)));
}
