import type { CarDamage, CarProblem } from '@halto/contract';

export const PROBLEM_NAMES: Record<CarProblem['kind'], string> = {
  damage: 'New damage',
  dirty: 'Not clean',
  missing: 'Car not there',
  wont_open: 'Will not open',
  wont_lock: 'Will not lock',
  breakdown: 'Breakdown',
  accident: 'Accident',
  other: 'Something else',
};

export const PART_NAMES: Record<CarDamage['part'], string> = {
  front: 'Front',
  rear: 'Rear',
  left: 'Left side',
  right: 'Right side',
  top: 'Roof',
  bottom: 'Underside',
  interior: 'Inside',
  tire: 'Tyre',
  ancillary: 'Equipment',
  other: 'Elsewhere',
};

/** The rider is stuck, and a written report may lie unread for hours. */
export function isUrgent(kind: CarProblem['kind']): boolean {
  return kind !== 'damage' && kind !== 'dirty' && kind !== 'other';
}
