import { pointId, type Point, type StreetStep } from '@halto/contract';
import type { StreetRoute } from '../streets';
import type { Pathway } from '../timetable/layout';
import type { StationWay } from './StationRouter';

type Course = Pick<StreetRoute, 'path' | 'steps'>;

/** The path and steps of a way: along its pathways, and between them as `onStreet` finds. */
export function traceWay(
  { from, to, indoors }: StationWay & Record<'from' | 'to', Point>,
  onStreet: (from: Point, to: Point) => Course | null,
): Course {
  const { before = [], after = [] } = indoors ?? {};
  const exit = before.at(-1)?.end ?? from;
  const entrance = after.at(0)?.start ?? to;
  const street = indoors && pointId(exit) === pointId(entrance) ? null : onStreet(exit, entrance);

  const steps = [...stepsAlong(before), ...(street?.steps ?? []), ...stepsAlong(after)];
  return {
    path: [
      ...before.map(way => way.start),
      ...(street?.path ?? [exit, entrance]),
      ...after.map(way => way.end),
    ],
    steps: steps.map((step, place) =>
      place > 0 && step.turn === 'start' ? { ...step, turn: 'straight' } : step,
    ),
  };
}

/** A step for each sign and each flight of stairs. A feed's positions are too rough for turns. */
function stepsAlong(pathways: readonly Pathway[]): StreetStep[] {
  const steps: StreetStep[] = [];

  for (const { start, sign, stairs, metres } of pathways) {
    const last = steps.at(-1);
    if (last?.stairs === stairs && last.sign === (sign ?? last.sign)) last.distanceMetres += metres;
    else
      steps.push({
        ...start,
        turn: 'start',
        street: null,
        stairs,
        ...(sign && { sign }),
        distanceMetres: metres,
      });
  }
  return steps;
}
