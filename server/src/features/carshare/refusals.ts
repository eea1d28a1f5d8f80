import {
  CARSHARE_REFUSALS,
  LINK_ATTEMPT_MINUTES,
  needsLink,
  t,
  type CarshareRefusal,
  type ErrorBody,
} from '@halto/contract';
import { ApiError } from '../../errors';
import type { Context } from './context';
import { OperatorFault } from './operator/CarshareOperator';
import type { BookingFailure } from './tables';

/** The codes that have a usual message. */
export type RefusalCode = Exclude<
  CarshareRefusal,
  'carshare_off' | 'station_not_found' | 'invalid_times' | 'booking_not_found'
>;

/** The failures that say more than their code's usual message. */
const EXPLAINED = {
  other_station: 'booking_rejected',
  other_class: 'booking_rejected',
  other_times: 'booking_rejected',
  price_changed: 'price_changed',
  hold_untraced: 'hold_expired',
} as const satisfies Partial<Record<BookingFailure, RefusalCode>>;

function isExplained(failure: BookingFailure): failure is keyof typeof EXPLAINED {
  return failure in EXPLAINED;
}

function usualMessage(code: RefusalCode, operator: string): string {
  return t(`carBooking.refusal.${code}`, { operator, minutes: LINK_ATTEMPT_MINUTES });
}

export function describeFailure(
  failure: BookingFailure,
  operator: string,
): ErrorBody & { code: RefusalCode } {
  return isExplained(failure)
    ? { code: EXPLAINED[failure], message: t(`carBooking.failure.${failure}`, { operator }) }
    : { code: failure, message: usualMessage(failure, operator) };
}

export function customRefusal(code: CarshareRefusal, message: string, cause?: unknown): ApiError {
  return new ApiError(CARSHARE_REFUSALS[code], code, message, { cause });
}

export function refusal({ profile }: Context, code: RefusalCode, cause?: unknown): ApiError {
  return customRefusal(code, usualMessage(code, profile.name), cause);
}

export function refuseTimes(problem: string | null): void {
  if (problem) throw customRefusal('invalid_times', problem);
}

/** A `catch` handler for work that may be left undone. It lets a missing link pass too. */
export function ignoreOperatorFaults({ log }: Context): (error: unknown) => undefined {
  return error => {
    if (error instanceof OperatorFault) log.warn({ err: error }, 'A call to the operator failed');
    else if (!(error instanceof ApiError && needsLink(error.code))) throw error;
  };
}
