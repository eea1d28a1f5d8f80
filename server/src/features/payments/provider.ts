import { t } from '@halto/contract';
import pTimeout from 'p-timeout';
import { ApiError } from '../../errors';
import type { Services } from '../../feature';

interface Amount {
  amountCents: number;
  currency: string;
}

export interface ProviderMethod {
  reference: string;
  /** What the rider knows it by, such as "Visa ending 4242". */
  label: string;
}

/** What a genuine receipt proves. */
export interface Purchase extends Amount {
  /** The same for every receipt of one payment, and for no other payment. */
  reference: string;
  productCode: string;
  passengers: number;
  /** For later charges. The enrolment and the monthly ticket need one. */
  method: ProviderMethod | null;
}

export type ProviderCharge = { outcome: 'paid'; reference: string } | { outcome: 'refused' };

/** A call that throws has an unknown result, and is made again with the same arguments. */
export interface PaymentProvider {
  /** Null for a receipt that is not genuine. */
  verify(receipt: string): Promise<Purchase | null>;
  /** Moves money at most once for each key, and repeats its first answer. */
  charge(charge: Amount & { key: string; methodReference: string }): Promise<ProviderCharge>;
  /** Moves no money. Repeats a key's first answer or, if it has none, refuses that key for good. */
  withdraw(key: string): Promise<ProviderCharge>;
  /** Pays a payment back in full, at most once. */
  refund(payment: Amount & { reference: string }): Promise<void>;
}

export type PaymentDeps = Services & { provider: PaymentProvider | null };

// Under the app's 15 s, so that the rider hears from us and not from their own time-out.
const PROVIDER_TIMEOUT_MS = 10_000;

export function salesUnavailable(): ApiError {
  return new ApiError(409, 'sales_unavailable', t('payments.refusal.notOnSale'));
}

export async function askProvider<Answer>(
  { provider }: PaymentDeps,
  ask: (provider: PaymentProvider) => Promise<Answer>,
): Promise<Answer> {
  if (!provider) throw salesUnavailable();

  try {
    return await pTimeout(ask(provider), { milliseconds: PROVIDER_TIMEOUT_MS });
  } catch (cause) {
    const message = t('payments.refusal.providerDown');
    throw new ApiError(503, 'payment_provider_down', message, { cause });
  }
}
