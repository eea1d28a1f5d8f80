import { metresBetween, type Point } from '@halto/contract';
import { useState } from 'react';

/** Follows a position in steps, for a call that is too costly to make at every few metres. */
export function useSteadyPosition(position: Point | null, stepMetres: number): Point | null {
  const [steady, setSteady] = useState(position);
  const isNear = steady && position && metresBetween(steady, position) < stepMetres;
  if (!isNear && steady !== position) setSteady(position);

  return steady;
}
