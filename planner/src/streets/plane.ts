import { METRES_PER_DEGREE_NORTH, metresPerDegreeEast, type Point } from '@halto/contract';
import type { Plane } from './network';

/** A point on the plane, in metres. */
export interface Spot {
  x: number;
  y: number;
}

/** The scale is that of the point nearest a pole, so the plane never overstates a distance. */
export function planeAround(lines: readonly (readonly Point[])[]): Plane {
  let furthestLat = 0;
  for (const line of lines) {
    for (const { lat } of line) furthestLat = Math.max(furthestLat, Math.abs(lat));
  }

  const { lat, lon } = lines.at(0)?.[0] ?? { lat: 0, lon: 0 };
  return { origin: { lat, lon }, metresPerDegreeEast: metresPerDegreeEast(furthestLat) };
}

export function toSpot(plane: Plane, { lat, lon }: Point): Spot {
  return {
    x: (lon - plane.origin.lon) * plane.metresPerDegreeEast,
    y: (lat - plane.origin.lat) * METRES_PER_DEGREE_NORTH,
  };
}

export function toPoint(plane: Plane, { x, y }: Spot): Point {
  return {
    lat: plane.origin.lat + y / METRES_PER_DEGREE_NORTH,
    lon: plane.origin.lon + x / plane.metresPerDegreeEast,
  };
}

export function distance(from: Spot, to: Spot): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function between(from: Spot, to: Spot, share: number): Spot {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** Degrees clockwise from north. */
export function bearing(from: Spot, to: Spot): number {
  return (Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI;
}

/** From -180 to 180 degrees, positive to the right. */
export function turnAngle(fromBearing: number, toBearing: number): number {
  return ((toBearing - fromBearing + 540) % 360) - 180;
}

export function lengthOf(line: readonly Spot[]): number {
  let length = 0;
  for (let at = 1; at < line.length; at++) length += distance(line[at - 1], line[at]);
  return length;
}

/** The part of a line between two distances from its start. It has at least two points. */
export function slice(line: readonly Spot[], from: number, to: number): Spot[] {
  const part = [spotAlong(line, from)];
  let passed = 0;

  for (let at = 1; at < line.length - 1; at++) {
    passed += distance(line[at - 1], line[at]);
    if (passed > from && passed < to) part.push(line[at]);
  }
  return [...part, spotAlong(line, to)];
}

/** The spot at a distance from a line's start, or its end if the line is shorter. */
export function spotAlong(line: readonly Spot[], metres: number): Spot {
  let left = metres;
  for (let at = 1; at < line.length; at++) {
    const length = distance(line[at - 1], line[at]);
    if (left < length) return between(line[at - 1], line[at], left / length);
    left -= length;
  }
  return line[line.length - 1];
}

export function isLeftOf(from: Spot, to: Spot, spot: Spot): boolean {
  return leftness(from, to, spot) > 0;
}

/** Where the line from `a` to `b` crosses a course: 0 at `from`, 1 at `to`, and NaN for nowhere. */
export function crossingShare(from: Spot, to: Spot, a: Spot, b: Spot): number {
  if (isLeftOf(from, to, a) === isLeftOf(from, to, b)) return NaN;

  const before = leftness(a, b, from);
  return before / (before - leftness(a, b, to));
}

function leftness(from: Spot, to: Spot, spot: Spot): number {
  return (to.x - from.x) * (spot.y - from.y) - (to.y - from.y) * (spot.x - from.x);
}

/** From 0 for lines that run side by side, in either direction, to 90 degrees. */
export function angleBetweenLines(oneBearing: number, otherBearing: number): number {
  const angle = Math.abs(turnAngle(oneBearing, otherBearing));
  return Math.min(angle, 180 - angle);
}

/** NaN if the segment has no length. */
export function distanceToSegment(spot: Spot, from: Spot, to: Spot): number {
  const ahead = (spot.x - from.x) * (to.x - from.x) + (spot.y - from.y) * (to.y - from.y);
  return distance(
    spot,
    between(from, to, Math.min(Math.max(ahead / distance(from, to) ** 2, 0), 1)),
  );
}
