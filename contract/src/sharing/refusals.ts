/** The codes that car sharing refuses with, and the status of each. */
export const CARSHARE_REFUSALS = {
  carshare_off: 404,
  station_not_found: 404,
  station_not_bookable: 409,
  invalid_times: 422,
  operator_down: 503,
  too_many_requests: 429,

  link_required: 409,
  link_expired: 409,
  link_declined: 409,
  link_timed_out: 410,
  link_invalid: 400,
  link_taken: 409,
  link_failed: 409,
  booking_under_way: 409,

  price_changed: 409,
  car_taken: 409,
  hold_expired: 409,
  customer_blocked: 403,
  booking_rejected: 409,
  booking_unsettled: 409,
  key_reused: 422,

  booking_not_found: 404,
  other_account: 409,
  action_not_allowed: 409,
  too_many_reports: 409,
  fee_changed: 409,
  change_refused: 409,
  action_refused: 409,
  action_failed: 503,
  outcome_unknown: 503,
  report_in_doubt: 503,
} as const;

export type CarshareRefusal = keyof typeof CARSHARE_REFUSALS;

/** Whether the way on from a refusal is the Link account flow. */
export function needsLink(code: string): boolean {
  return code === 'link_required' || code === 'link_expired' || code === 'other_account';
}

const FINAL_BOOKING_REFUSALS: readonly string[] = [
  'carshare_off',
  'station_not_found',
  'station_not_bookable',
  'invalid_times',
  'price_changed',
  'car_taken',
  'hold_expired',
  'customer_blocked',
  'booking_rejected',
  'booking_unsettled',
  'key_reused',
] satisfies CarshareRefusal[];

/** After these nothing is booked and the next try takes a new key. After any other, keep the key. */
export function endsBookingAttempt(code: string): boolean {
  return FINAL_BOOKING_REFUSALS.includes(code);
}
