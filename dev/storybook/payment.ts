import { ApiError } from '../../mobile/src/api';
import type { PaymentState } from '../../mobile/src/features/payments';

const idle: PaymentState = { pending: false, refusal: null, error: null };

/** A payment in each of its states, for a view's `payment` prop. */
export const payments = {
  idle,
  pending: { ...idle, pending: true },
  refused: { ...idle, refusal: 'Your card was declined.' },
  offline: { ...idle, error: new ApiError('unreachable') },
};
