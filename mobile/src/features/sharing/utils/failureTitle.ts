import type { CarAction } from '@halto/contract';
import type { ApiError } from '../../../api';
import { NOT_SENT } from '../services/connection';

const RESULTS: Record<CarAction, [subject: string, result: string]> = {
  unlock: ['car', 'unlocked'],
  lock: ['car', 'locked'],
  return: ['car', 'returned'],
  cancel: ['booking', 'cancelled'],
  change: ['booking', 'changed'],
  extend: ['booking', 'extended'],
};

const SURELY_NOT_DONE = [NOT_SENT, 'action_failed', 'operator_down'];

/** Says "was not" only where the server knows that nothing happened. */
export function failureTitle(action: CarAction, { temporary, code }: ApiError): string {
  const [subject, result] = RESULTS[action];
  const isCertain = !temporary || SURELY_NOT_DONE.includes(code ?? '');

  return isCertain
    ? `The ${subject} was not ${result}`
    : `We cannot tell if the ${subject} was ${result}`;
}
