import { tariffSchema } from '@halto/planner';
import { DEMO_TARIFF } from '../../dev/demo-region/tariff';
import { createLocalPayments } from '../../dev/server/payments';
import { payWith } from '../server/purchases';
import { describeProvider } from './providerSuite';

const { provider, sell } = createLocalPayments({ tariff: tariffSchema.parse(DEMO_TARIFF) });
const sum = (amounts: number[]) => amounts.reduce((total, cents) => total + cents, 0);

describeProvider('the local store', {
  provider,
  pay: payWith(sell),
  centsTaken() {
    const paid = [...provider.charges.values()].filter(charge => charge.outcome === 'paid');
    return sum(paid.map(charge => charge.amountCents)) - sum([...provider.refunds.values()]);
  },
});
