import type { CarAction } from '@halto/contract';
import type { ApiError } from '../../../api';

const RESULTS: Record<CarAction, [subject: string, result: string]> = {
  unlock: ['The car', 'unlocked'],
  lock: ['The car', 'locked'],
  return: ['The car', 'returned'],
  cancel: ['The booking', 'cancelled'],
  change: ['The booking', 'changed'],
  extend: ['The booking', 'extended'],
};

/** Says "was not" only where the server knows that nothing happened. */
export function failureTitle(action: CarAction, { temporary, code }: ApiError): string {
  const [subject, result] = RESULTS[action];
  const isCertain = !temporary || code === 'action_failed' || code === 'operator_down';

  return `${subject} ${isCertain ? 'was not' : 'may not be'} ${result}`;
}
