import {
  CARSHARE_REFUSALS,
  LINK_ATTEMPT_MINUTES,
  needsLink,
  type CarshareRefusal,
  type ErrorBody,
} from '@halto/contract';
import { ApiError } from '../../errors';
import type { Context } from './context';
import { OperatorFault } from './operator/CarshareOperator';
import type { BookingFailure } from './tables';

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
  too_many_reports: 'You have sent many reports about this booking. Call {operator} for more help.',
  fee_changed: 'The cost of cancelling has changed. Check it and confirm again.',
  change_refused: '{operator} cannot offer the car for those times. Your booking is unchanged.',
  action_refused: '{operator} refused this. Call {operator} for help.',
  action_failed: '{operator} could not do this just now. Try again, or call {operator}.',
  outcome_unknown:
    '{operator} did not answer, so this may or may not have worked. Check the booking in a moment.',
  report_in_doubt:
    '{operator} did not answer, so your report may or may not have arrived. Try again: it is never sent twice. If it is urgent, call {operator}.',
} satisfies Partial<Record<CarshareRefusal, string>>;

export type RefusalCode = keyof typeof MESSAGES;

/** The failures that say more than their code's usual message. */
const FAILURES = {
  other_station: [
    'booking_rejected',
    '{operator} held a car at another station, so we gave it back. Nothing is booked.',
  ],
  other_class: [
    'booking_rejected',
    '{operator} held another kind of car than you chose, so we gave it back. Nothing is booked.',
  ],
  other_times: [
    'booking_rejected',
    '{operator} held the car for other times, so we gave it back. Nothing is booked.',
  ],
  price_changed: [
    'price_changed',
    '{operator} held the car at another price than you agreed to, so we gave it back. Nothing is booked.',
  ],
  hold_untraced: [
    'hold_expired',
    '{operator} never confirmed this booking. If it shows in your {operator} account all the same, call {operator}.',
  ],
} as const satisfies Partial<Record<BookingFailure, [RefusalCode, string]>>;

function isExplained(failure: BookingFailure): failure is keyof typeof FAILURES {
  return failure in FAILURES;
}

function naming(operator: string, message: string): string {
  return message.split('{operator}').join(operator);
}

export function describeFailure(
  failure: BookingFailure,
  operator: string,
): ErrorBody & { code: RefusalCode } {
  const [code, message] = isExplained(failure) ? FAILURES[failure] : [failure, MESSAGES[failure]];
  return { code, message: naming(operator, message) };
}

export function customRefusal(code: CarshareRefusal, message: string, cause?: unknown): ApiError {
  return new ApiError(CARSHARE_REFUSALS[code], code, message, { cause });
}

export function refusal({ profile }: Context, code: RefusalCode, cause?: unknown): ApiError {
  return customRefusal(code, naming(profile.name, MESSAGES[code]), cause);
}

/** A `catch` handler for work that may be left undone. It lets a missing link pass too. */
export function ignoreOperatorFaults({ log }: Context): (error: unknown) => undefined {
  return error => {
    if (error instanceof OperatorFault) log.warn({ err: error }, 'A call to the operator failed');
    else if (!(error instanceof ApiError && needsLink(error.code))) throw error;
  };
}
