import { createHmac, randomUUID } from 'node:crypto';
import type { PaymentProvider, ProviderCharge, Purchase } from '@halto/server';
import { TEST_CARDS, type TestCard } from '../../app/billing/testCards';

// Fixed, so that receipts and stored cards outlive a restart as the database does.
const SIGNING_KEY = 'local store';

const signatureOf = (content: string): string =>
  createHmac('sha256', SIGNING_KEY).update(content).digest('base64url');

export function writeReceipt(sale: Omit<Purchase, 'reference' | 'method'>, card: TestCard): string {
  const purchase: Purchase = {
    ...sale,
    reference: randomUUID(),
    method: { reference: card, label: TEST_CARDS[card] },
  };
  const content = Buffer.from(JSON.stringify(purchase)).toString('base64url');
  return `${content}.${signatureOf(content)}`;
}

/** The provider's side of the local store. No money moves: it only keeps count. */
export class LocalProvider implements PaymentProvider {
  /** By key. */
  readonly charges = new Map<string, ProviderCharge & { amountCents: number }>();
  /** Cents, by the payment's reference. */
  readonly refunds = new Map<string, number>();

  verify: PaymentProvider['verify'] = receipt => {
    const [content, signature] = receipt.split('.');
    const isGenuine = signature === signatureOf(content);
    return Promise.resolve(
      isGenuine ? (JSON.parse(Buffer.from(content, 'base64url').toString()) as Purchase) : null,
    );
  };

  charge: PaymentProvider['charge'] = ({ key, methodReference, amountCents }) => {
    const fresh: ProviderCharge =
      methodReference === 'approving'
        ? { outcome: 'paid', reference: randomUUID() }
        : { outcome: 'refused' };
    const answer = this.charges.get(key) ?? { ...fresh, amountCents };

    this.charges.set(key, answer);
    return Promise.resolve(answer);
  };

  withdraw: PaymentProvider['withdraw'] = key => {
    const answer = this.charges.get(key) ?? { outcome: 'refused', amountCents: 0 };

    this.charges.set(key, answer);
    return Promise.resolve(answer);
  };

  refund: PaymentProvider['refund'] = ({ reference, amountCents }) => {
    this.refunds.set(reference, amountCents);
    return Promise.resolve();
  };
}
