import { t, type CarAction } from '@halto/contract';
import type { ApiError } from '../../../api';
import { NOT_SENT } from '../services/connection';

const SURELY_NOT_DONE = [NOT_SENT, 'action_failed', 'operator_down'];

export function isInDoubt({ temporary, code }: ApiError): boolean {
  return temporary && !SURELY_NOT_DONE.includes(code ?? '');
}

/** Says "was not" only where the server knows that nothing happened. */
export function failureTitle(action: CarAction | 'report', error: ApiError): string {
  return t(isInDoubt(error) ? `sharing.inDoubt.${action}` : `sharing.notDone.${action}`);
}
