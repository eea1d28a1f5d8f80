import { randomUUID } from 'node:crypto';
import { deletionApi, subscriptionsApi } from '@halto/contract';
import type { PaymentProvider } from '@halto/server';
import { afterAll, assert, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import type { SignedInClient } from '../server/apiClient';
import { subscribe, type Pay } from '../server/purchases';
import { refundsDueTo } from '../server/sales';
import { TEST_START } from '../server/testDay';
import { startTestServer, type TestServer } from '../server/testServer';

type ChargeRequest = Parameters<PaymentProvider['charge']>[0];

/** A provider in its test mode, with the demo tariff as its price list. */
interface Sandbox {
  provider: PaymentProvider;
  /** What its payment sheet does. */
  pay: Pay;
  /** By its own books: all charges to stored methods, less all refunds. */
  centsTaken(): number | Promise<number>;
}

/** What any payment provider must do, on its own and behind the real server. */
export function describeProvider(name: string, { provider, pay, centsTaken }: Sandbox): void {
  let takenBefore: number;
  const taken = async (): Promise<number> => (await centsTaken()) - takenBefore;

  beforeEach(async () => {
    takenBefore = await centsTaken();
  });

  async function newCharge(card: 'approving' | 'refusing' = 'approving'): Promise<ChargeRequest> {
    const method = (await provider.verify(await pay('enrolment', 1, card)))?.method;
    assert(method, 'An enrolment must store a payment method.');

    return {
      key: randomUUID(),
      methodReference: method.reference,
      amountCents: 340,
      currency: 'EUR',
    };
  }

  describe(name, () => {
    test('tells what a receipt paid for, with one reference for each payment', async () => {
      const [receipt, other] = [await pay('single.2', 2), await pay('single.2', 2)];
      const purchase = await provider.verify(receipt);

      expect(purchase).toMatchObject({
        productCode: 'single.2',
        passengers: 2,
        amountCents: 680,
        currency: 'EUR',
      });
      expect(await provider.verify(receipt)).toEqual(purchase);
      expect((await provider.verify(other))?.reference).not.toBe(purchase?.reference);
    });

    test('knows no receipt that it did not give', async () => {
      for (const forged of ['nonsense', `x${await pay('monthly')}`])
        expect(await provider.verify(forged)).toBeNull();
    });

    test.each([
      ['approving', 'paid', 340],
      ['refusing', 'refused', 0],
    ] as const)(
      'repeats its answer to a repeated key, on the %s card',
      async (card, outcome, cents) => {
        const charge = await newCharge(card);
        const [first, racing] = await Promise.all([
          provider.charge(charge),
          provider.charge(charge),
        ]);

        expect(first.outcome).toBe(outcome);
        expect([
          racing,
          await provider.charge(charge),
          await provider.withdraw(charge.key),
        ]).toEqual([first, first, first]);
        expect(await taken()).toBe(cents);
      },
    );

    test('refuses a charge that arrives after its key was withdrawn', async () => {
      const charge = await newCharge();

      expect(await provider.withdraw(charge.key)).toMatchObject({ outcome: 'refused' });
      expect(await provider.charge(charge)).toMatchObject({ outcome: 'refused' });
      expect(await taken()).toBe(0);
    });

    test('pays back once, however often it is asked', async () => {
      const charge = await newCharge();
      const payment = { reference: '', ...charge, ...(await provider.charge(charge)) };

      await Promise.all([provider.refund(payment), provider.refund(payment)]);
      await provider.refund(payment);
      expect(await taken()).toBe(0);
    });
  });

  describe(`${name}, renewing a monthly ticket`, () => {
    let server: TestServer;
    const reallyCharge = provider.charge.bind(provider);
    const lost = (): Promise<never> => Promise.reject(new Error('The connection was lost.'));

    beforeAll(async () => {
      server = await startTestServer({ paymentProvider: provider });
    });
    afterAll(() => server.close());

    /** The first attempt goes through `network`. Gives the rider, and that attempt's request. */
    async function renewThrough(
      network: PaymentProvider['charge'],
    ): Promise<{ rider: SignedInClient; request: ChargeRequest }> {
      server.clock.set(TEST_START);
      const rider = await server.signIn();
      await subscribe(rider, pay, '2027-01-01');

      const attempt = vi.spyOn(provider, 'charge').mockImplementationOnce(network);
      server.clock.set('2027-01-28T08:00:00+01:00');
      await server.runJobs();
      return { rider, request: attempt.mock.calls[0][0] };
    }

    test.each<[string, PaymentProvider['charge']]>([
      ['hangs, and arrives after its retry', () => new Promise(() => {})],
      ['loses its answer', request => reallyCharge(request).then(lost)],
    ])('takes the money once when a charge %s', async (_, network) => {
      const { rider, request } = await renewThrough(network);
      const read = async (): Promise<unknown> =>
        (await rider.call(subscriptionsApi.read)).subscription;
      expect(await read()).toMatchObject({ lastPaidMonth: '2027-01-01', dueMonth: null });

      await server.runJobs();
      await reallyCharge(request);

      expect(await read()).toMatchObject({ lastPaidMonth: '2027-02-01' });
      expect(await taken()).toBe(6300);
    });

    test('charges nothing after a deletion, even if the request still arrives', async () => {
      const { rider, request } = await renewThrough(lost);

      await rider.call(deletionApi.deleteAccount);
      await server.runJobs();
      await reallyCharge(request);

      expect([await taken(), await refundsDueTo(server, null)]).toEqual([0, []]);
    });

    test('owes back what was taken unanswered before a deletion', async () => {
      const { rider } = await renewThrough(request => reallyCharge(request).then(lost));

      await rider.call(deletionApi.deleteAccount);
      await server.runJobs();
      const [{ paymentId }] = await refundsDueTo(server, null);
      await server.app.features.payments.payRefundDue(paymentId);

      expect(await taken()).toBe(0);
    });
  });
}
