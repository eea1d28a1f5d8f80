import type { Feature, Services } from '../../feature';

export type PaymentProvider = object;
export type Payments = Feature;

export function createPayments(parts: Services & { provider: PaymentProvider | null }): Payments {
  void parts;
  return {};
}
