import type { CarAction } from '@halto/contract';
import type { ApiError } from '../../../api';
import { NOT_SENT } from '../services/connection';

const RESULTS: Record<CarAction | 'report', [subject: string, result: string]> = {
  unlock: ['car', 'unlocked'],
  lock: ['car', 'locked'],
  return: ['car', 'returned'],
  cancel: ['booking', 'cancelled'],
  change: ['booking', 'changed'],
  extend: ['booking', 'extended'],
  report: ['report', 'sent'],
};

const SURELY_NOT_DONE = [NOT_SENT, 'action_failed', 'operator_down'];

export function isInDoubt({ temporary, code }: ApiError): boolean {
  return temporary && !SURELY_NOT_DONE.includes(code ?? '');
}

/** Says "was not" only where the server knows that nothing happened. */
export function failureTitle(action: CarAction | 'report', error: ApiError): string {
  const [subject, result] = RESULTS[action];

  return isInDoubt(error)
    ? `We cannot tell if the ${subject} was ${result}`
    : `The ${subject} was not ${result}`;
}
