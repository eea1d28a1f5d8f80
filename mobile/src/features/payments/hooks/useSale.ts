import { useState } from 'react';
import { useAction, type ApiError } from '../../../api';
import { useDevice, type Billing } from '../../../device';
import type { Sale } from '../services/purchase';

/** How the last attempt to pay stands. */
export interface PaymentState {
  pending: boolean;
  /** The store's reason, if it refused. */
  refusal: string | null;
  error: ApiError | null;
}

/** A purchase that the rider sets off. A guest signs in first, and a double tap pays once. */
export function useSale<Input = void>(
  sell: (billing: Billing, input: Input) => Promise<Sale>,
  onError?: (error: ApiError) => unknown,
): { payment: PaymentState; pay: (input: Input) => void } {
  const { billing } = useDevice();
  const [refusal, setRefusal] = useState<string | null>(null);

  const { run, pending, error } = useAction(
    async (input: Input) => {
      setRefusal(null);
      const sale = billing && (await sell(billing, input));
      if (sale?.outcome === 'refused') setRefusal(sale.reason);
    },
    { signedIn: true, onError },
  );

  return { payment: { pending, refusal, error }, pay: run };
}
