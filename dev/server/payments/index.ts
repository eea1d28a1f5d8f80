import type { Tariff } from '@halto/planner';
import { Hono } from 'hono';
import { z } from 'zod';
import type { PurchaseResult } from '../../../mobile/src/device/billing';
import type { TestCard } from '../../app/billing/testCards';
import type { StandIn } from '../standIn';
import { quote } from './catalogue';
import { LocalProvider, writeReceipt } from './localStore';

export interface LocalPayments extends StandIn {
  provider: LocalProvider;
  /** What the payment sheet does. */
  sell(productCode: string, passengers: number, card: TestCard): PurchaseResult;
}

const itemSchema = z.object({ productCode: z.string(), passengers: z.coerce.number() });
const saleSchema = itemSchema.extend({ card: z.enum(['approving', 'refusing']) });

export function createLocalPayments({ tariff }: { tariff: Tariff | null }): LocalPayments {
  const provider = new LocalProvider();

  const sell: LocalPayments['sell'] = (productCode, passengers, card) => {
    const price = quote(tariff, productCode, passengers);
    if (!price) return { outcome: 'refused', reason: 'The store does not sell this product.' };

    // The refusing card can be stored, as that is free, and then refuses every charge.
    const { amountCents, currency } = price;
    if (card === 'refusing' && amountCents > 0)
      return { outcome: 'refused', reason: 'Your card was declined.' };
    return {
      outcome: 'paid',
      receipt: writeReceipt({ productCode, passengers, amountCents, currency }, card),
    };
  };

  const controls = new Hono()
    .get('/quote', context => {
      const { productCode, passengers } = itemSchema.parse(context.req.query());
      return context.json(quote(tariff, productCode, passengers));
    })
    .post('/purchases', async context => {
      const { productCode, passengers, card } = saleSchema.parse(await context.req.json());
      return context.json(sell(productCode, passengers, card));
    });

  function reset(): void {
    provider.charges.clear();
    provider.refunds.clear();
  }

  return { provider, sell, controls, reset };
}
