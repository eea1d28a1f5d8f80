import type { StopSite } from './StopSnapper';
import { bearing, distanceToSegment, planeAround, toSpot, type Spot } from '../plane';
import {
  NONE,
  SHAPE_UNITS_PER_DEGREE,
  type StopIndex,
  type Timetable,
} from '../../timetable/layout';

/** The stops, with what helps to find their places on a map. */
export function stopSites(timetable: Timetable): StopSite[] {
  const { stops, groups, lines, patterns } = timetable;

  return stops.map(({ lat, lon, group, stationId }, stop) => {
    // Live data may send one of its station's vehicles to an idle platform.
    const pattern = patternsAt(timetable, stop).at(0);
    const line = pattern === undefined ? groups[group].lines.at(0) : patterns.line[pattern];
    const vehicle = line === undefined ? undefined : lines[line].vehicle;

    // Kerbs that merely share a name may lie on two sides of a motorway, or above each other.
    const isInStation = stationId !== null || vehicle === 'train' || vehicle === 'metro';
    const station = isInStation ? group : undefined;
    return { lat, lon, vehicle, station, course: () => courseAt(timetable, stop) };
  });
}

function patternsAt({ visits }: Timetable, stop: StopIndex): Timetable['visits']['pattern'] {
  return visits.pattern.subarray(visits.firstOfStop[stop], visits.firstOfStop[stop + 1]);
}

function courseAt(timetable: Timetable, stop: StopIndex): number | null {
  const { stops, patterns, runs, shapes } = timetable;
  const shape = Array.from(
    patternsAt(timetable, stop),
    pattern => runs.shape[patterns.firstRun[pattern]],
  ).find(known => known !== NONE);
  if (shape === undefined) return null;

  const plane = planeAround([[stops[stop]]]);
  const spotAt = (at: number): Spot =>
    toSpot(plane, {
      lat: shapes.lat[at] / SHAPE_UNITS_PER_DEGREE,
      lon: shapes.lon[at] / SHAPE_UNITS_PER_DEGREE,
    });

  let nearest: { metres: number; course: number | null } = { metres: Infinity, course: null };
  for (let at = shapes.firstPoint[shape] + 1; at < shapes.firstPoint[shape + 1]; at++) {
    const [from, to] = [spotAt(at - 1), spotAt(at)];
    const metres = distanceToSegment({ x: 0, y: 0 }, from, to);
    if (metres < nearest.metres) nearest = { metres, course: bearing(from, to) };
  }
  return nearest.course;
}
