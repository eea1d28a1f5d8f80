import {
  CARSHARE_REFUSALS,
  LINK_ATTEMPT_MINUTES,
  needsLink,
  type CarshareRefusal,
} from '@halto/contract';
import { ApiError } from '../../errors';
import type { Context } from './context';
import { OperatorFault } from './operator/CarshareOperator';

const MESSAGES = {
  station_not_bookable: 'Cars at this station cannot be booked in the app.',
  operator_down: '{operator} cannot be reached right now. Try again in a moment.',
  too_many_requests: 'There are too many searches for cars right now. Try again in a minute.',

  link_required: 'Link your {operator} account first.',
  link_expired: 'link expired',
  link_declined: 'You declined the link at {operator}, so nothing was shared.',
  link_timed_out: `Linking took more than ${LINK_ATTEMPT_MINUTES} minutes. Start again.`,
  link_invalid: 'This attempt to link is no longer valid. Start again.',
  link_taken: 'This {operator} account is linked to another Halto account. Unlink it there first.',
  link_failed: '{operator} did not complete the link. Try again, or contact {operator}.',
  booking_under_way:
    'You have a {operator} booking that is under way or still being confirmed. Try again once it has ended.',

  price_changed: 'The price has changed. Check the new price and confirm again.',
  car_taken: 'Someone else has just booked this car. Choose another car or another time.',
  hold_expired: 'The booking was not confirmed in time, so {operator} released the car. Try again.',
  customer_blocked: 'Your {operator} account is blocked for bookings. Contact {operator}.',
  booking_rejected: '{operator} did not accept this booking. Nothing was booked.',
  booking_unsettled:
    'Another booking of yours for this time is still being confirmed. Wait for its result.',
  key_reused: 'This request was already used for another car or time. Choose the car again.',

  other_account: 'This booking was made on another {operator} account. Link that one to manage it.',
  action_not_allowed: 'This is not possible with the booking as it now stands. Check its status.',
  fee_changed: 'The cost of cancelling has changed. Check it and confirm again.',
  change_refused: '{operator} cannot offer the car for those times. Your booking is unchanged.',
  action_refused: '{operator} refused this. Call {operator} for help.',
  action_failed: '{operator} could not do this just now. Try again, or call {operator}.',
  outcome_unknown:
    '{operator} did not answer, so this may or may not have worked. Check the booking in a moment.',
} satisfies Partial<Record<CarshareRefusal, string>>;

export type RefusalCode = keyof typeof MESSAGES;

export function refusalMessage(code: RefusalCode, operator: string): string {
  return MESSAGES[code].split('{operator}').join(operator);
}

export function customRefusal(code: CarshareRefusal, message: string, cause?: unknown): ApiError {
  return new ApiError(CARSHARE_REFUSALS[code], code, message, { cause });
}

export function refusal({ profile }: Context, code: RefusalCode, cause?: unknown): ApiError {
  return customRefusal(code, refusalMessage(code, profile.name), cause);
}

/** A `catch` handler for work that may be left undone. It lets a missing link pass too. */
export function ignoreOperatorFaults({ log }: Context): (error: unknown) => undefined {
  return error => {
    if (error instanceof OperatorFault) log.warn({ err: error }, 'A call to the operator failed');
    else if (!(error instanceof ApiError && needsLink(error.code))) throw error;
  };
}
