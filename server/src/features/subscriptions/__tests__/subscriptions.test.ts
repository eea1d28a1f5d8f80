import { paymentsApi, subscriptionsApi } from '@halto/contract';
import { decodeJwt } from 'jose';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import type { SignedInClient } from '../../../../../test/server/apiClient';
import { addCard, subscribe } from '../../../../../test/server/purchases';
import {
  forgetCustomer,
  loseNextChargeAnswer,
  refundsDueTo,
  startShop,
  type Shop,
} from '../../../../../test/server/sales';
import { TEST_START } from '../../../../../test/server/testDay';
import { startTestServer } from '../../../../../test/server/testServer';
import { subscriptions } from '../tables';

const [JANUARY, FEBRUARY, MARCH] = ['2027-01-01', '2027-02-01', '2027-03-01'];

let shop: Shop;
let rider: SignedInClient;

beforeAll(async () => {
  shop = await startShop();
});
beforeEach(async () => {
  shop.clock.set(TEST_START);
  await Promise.all([shop.store.reset(), shop.db.delete(subscriptions)]);
  rider = await shop.signIn();
});
afterAll(() => shop.close());

const setClock = (time: string) => shop.clock.set(`2027-${time}+01:00`);
const read = async (owner = rider) => (await owner.call(subscriptionsApi.read)).subscription!;
const cancel = async () => rider.call(subscriptionsApi.cancel, { params: await read() });
const order = (startMonth: string) => rider.call(subscriptionsApi.order, { body: { startMonth } });
const payDue = async () =>
  rider.call(subscriptionsApi.redeem, {
    body: { receipt: await shop.pay('monthly'), orderId: (await read()).id },
  });
const charges = () => [...shop.store.provider.charges.values()].map(charge => charge.outcome);
const warnings = () =>
  shop.inbox.messages.filter(
    mail => mail.to === rider.user.email && mail.subject.includes('not paid'),
  );
const covers = (day: string) =>
  shop.app.features.subscriptions.covers(shop.db, rider.user.id, new Date(day));

async function runJobsAt(time: string) {
  setClock(time);
  await shop.runJobs();
}

describe('ordering', () => {
  test("offers the current month through the 9th on the region's clocks", async () => {
    setClock('01-09T23:59');
    expect(await order(JANUARY)).toMatchObject({ status: 'pending', barcode: null });

    setClock('01-10T00:00');
    expect((await shop.guest.call(subscriptionsApi.offer)).startMonths).toEqual([FEBRUARY]);
    await expect(order(JANUARY)).rejects.toThrow('start_month_unavailable');
    await expect(order(MARCH)).rejects.toThrow('start_month_unavailable');
  });

  test('twice gives one subscription, and a second payment is owed back', async () => {
    const [first, second] = await Promise.all([order(JANUARY), order(JANUARY)]);
    await payDue();

    expect(second.id).toBe(first.id);
    await expect(order(FEBRUARY)).rejects.toThrow('already_subscribed');
    await expect(payDue()).rejects.toThrow('will refund it');
    expect(await refundsDueTo(shop, rider.user.email)).toMatchObject([{ amountCents: 6300 }]);
  });

  test('with a refused first payment gives no barcode until a retry succeeds', async () => {
    const failed = await rider.call(subscriptionsApi.reportRefusal, {
      params: await order(JANUARY),
    });

    expect(failed).toMatchObject({ status: 'payment_failed', barcode: null, tickets: [] });
    expect(await payDue()).toMatchObject({ status: 'active', barcode: expect.any(String) });
  });

  test('without paying is never charged by the job', async () => {
    await addCard(rider, shop.pay);
    await order(FEBRUARY);

    await runJobsAt('01-28T08:00');
    await runJobsAt('02-01T08:00');
    expect(charges()).toEqual([]);
  });
});

describe('renewing', () => {
  beforeEach(() => subscribe(rider, shop.pay, JANUARY).then(() => {}));

  test('gives the next barcode five days ahead, which takes over at midnight', async () => {
    await runJobsAt('01-26T23:59');
    expect(charges()).toEqual([]);

    await runJobsAt('01-27T00:00');
    const [january, february] = (await read()).tickets;
    expect(decodeJwt(february.barcode).nbf).toBe(decodeJwt(january.barcode).exp);

    setClock('01-31T23:59');
    expect((await read()).barcode).toBe(january.barcode);
    setClock('02-01T00:00');
    expect(await read()).toMatchObject({
      status: 'active',
      barcode: february.barcode,
      tickets: [february],
    });
  });

  test('charges once when the job runs twice on each of two servers', async () => {
    const { database, clock, store } = shop;
    const second = await startTestServer({ database, clock, paymentProvider: store.provider });
    onTestFinished(second.close);

    await Promise.all([runJobsAt('01-28T08:00'), second.runJobs()]);
    await Promise.all([shop.runJobs(), second.runJobs()]);

    expect(charges()).toEqual(['paid']);
    expect(await refundsDueTo(shop, rider.user.email)).toEqual([]);
  });

  test('catches up when no job ran before the month began', async () => {
    await runJobsAt('02-02T08:00');

    expect(await read()).toMatchObject({ status: 'active', lastPaidMonth: FEBRUARY });
  });

  test("takes a lost answer for no refusal, and it stops no other rider's", async () => {
    const other = await shop.signIn();
    await subscribe(other, shop.pay, JANUARY);
    const paidUpTo = async () =>
      [await read(), await read(other)].map(own => own.lastPaidMonth).sort();

    loseNextChargeAnswer(shop);
    await runJobsAt('01-28T08:00');
    expect(await paidUpTo()).toEqual([JANUARY, FEBRUARY]);

    await shop.runJobs();
    expect(await paidUpTo()).toEqual([FEBRUARY, FEBRUARY]);
    expect([charges(), warnings()]).toEqual([['paid', 'paid'], []]);
  });
});

describe('a new price', () => {
  const priceMails = () =>
    shop.inbox.messages.filter(mail => mail.to === rider.user.email && /price/.test(mail.subject));

  function raisePrice() {
    const monthly = shop.app.services.region.tariff!.monthly!;
    monthly.cents += 700;
    onTestFinished(() => void (monthly.cents -= 700));
  }

  test.each([
    ['before the renewal', '01-15T08:00', '01-15T09:00', 'February', [7000, 7000]],
    ['just as it is due', '01-26T23:00', '01-27T00:00', 'February', [7000, 7000]],
    ['with a month paid ahead', '01-28T08:00', '01-28T09:00', 'March', [6300, 7000]],
  ])('%s is mailed at once, and once', async (_, before, after, month, amounts) => {
    await subscribe(rider, shop.pay, JANUARY);
    await runJobsAt(before);
    raisePrice();

    await runJobsAt(after);
    expect(priceMails()).toMatchObject([
      { text: expect.stringMatching(`From ${month} 2027.*€70.00.*€63.00[^]*cancel`) },
    ]);

    for (const time of ['01-29T08:00', '02-26T08:00']) await runJobsAt(time);
    expect(priceMails()).toHaveLength(1);
    expect([...shop.store.provider.charges.values()].map(paid => paid.amountCents)).toEqual(
      amounts,
    );
  });

  test('is mailed to a rider who has cancelled only if they take that back', async () => {
    await subscribe(rider, shop.pay, JANUARY);
    const params = await cancel();
    raisePrice();
    await shop.runJobs();
    expect(priceMails()).toEqual([]);

    await rider.call(subscriptionsApi.resume, { params });
    await shop.runJobs();
    expect(priceMails()).toHaveLength(1);
  });
});

describe('a refused renewal', () => {
  beforeEach(async () => {
    await subscribe(rider, shop.pay, JANUARY);
    const { paymentMethods } = await rider.call(paymentsApi.listMethods);
    await rider.call(paymentsApi.removeMethod, { params: paymentMethods[0] });
    await addCard(rider, shop.pay, 'refusing');
    await runJobsAt('01-28T08:00');
  });

  test('is mailed once, and hides the barcode only when the unpaid month begins', async () => {
    expect(warnings()).toMatchObject([
      { text: expect.stringContaining('January 2027 stays valid') },
    ]);
    expect(await read()).toMatchObject({
      status: 'active',
      barcode: expect.any(String),
      dueMonth: FEBRUARY,
    });

    await runJobsAt('01-29T08:00');
    await runJobsAt('02-01T00:00');
    expect(await read()).toMatchObject({ status: 'payment_failed', barcode: null, tickets: [] });
    expect([await covers('2027-01-20'), await covers('2027-02-02')]).toEqual([true, false]);
    expect([charges(), warnings().length]).toEqual([['refused'], 1]);

    expect(await payDue()).toMatchObject({ status: 'active', barcode: expect.any(String) });
    await runJobsAt('02-25T08:00');
    expect((await read()).lastPaidMonth).toBe(MARCH);
  });

  test('is tried on a card that is added before the month begins', async () => {
    await addCard(rider, shop.pay);
    await shop.runJobs();

    expect(await read()).toMatchObject({ lastPaidMonth: FEBRUARY, dueMonth: null });
  });

  test('is never charged unasked once the month has begun', async () => {
    setClock('02-15T08:00');
    await addCard(rider, shop.pay);

    for (const time of ['02-15T09:00', '02-26T08:00', '03-01T08:00']) await runJobsAt(time);
    expect(charges()).toEqual(['refused']);
  });
});

describe('cancelling', () => {
  test('keeps the barcode to the end of the month and renews nothing', async () => {
    const { barcode } = await subscribe(rider, shop.pay, JANUARY);
    await cancel();

    await runJobsAt('01-31T23:59');
    expect(await read()).toMatchObject({ status: 'cancelling', barcode });
    await runJobsAt('02-01T00:00');
    expect(await cancel()).toMatchObject({ status: 'ended', barcode: null });
    await expect(rider.call(subscriptionsApi.resume, { params: await read() })).rejects.toThrow(
      'subscription_ended',
    );

    expect(charges()).toEqual([]);
    expect(await subscribe(rider, shop.pay, FEBRUARY)).toMatchObject({ status: 'active' });
  });

  test.each([
    ['after the renewal', JANUARY, () => {}],
    ['while the renewal has no answer', JANUARY, () => loseNextChargeAnswer(shop)],
    ['before the first month', FEBRUARY, () => {}],
  ])('%s lists the month paid ahead for staff to refund', async (_, start, prepare) => {
    await subscribe(rider, shop.pay, start);
    prepare();
    await runJobsAt('01-28T08:00');
    await cancel();
    await shop.runJobs();

    const due = await refundsDueTo(shop, rider.user.email);
    expect(due).toMatchObject([
      { reason: 'paid_ahead', description: expect.stringContaining('February') },
    ]);
    expect((await read()).tickets.map(ticket => ticket.month)).not.toContain(FEBRUARY);
    expect(await covers('2027-02-02')).toBe(false);

    await shop.app.features.payments.payRefundDue(due[0].paymentId);
    expect([...shop.store.provider.refunds.values()]).toEqual([6300]);
    expect(await refundsDueTo(shop, rider.user.email)).toEqual([]);
  });

  test.each([
    ['before the renewal', '01-20T08:00', 0],
    ['with a month paid ahead', '01-28T08:00', 0],
    ['after that month was refunded', '01-28T08:00', 1],
  ])('is taken back %s, and February is paid once', async (_, cancelledAt, refunds) => {
    await subscribe(rider, shop.pay, JANUARY);
    await runJobsAt(cancelledAt);
    const params = await cancel();
    for (const { paymentId } of (await refundsDueTo(shop, rider.user.email)).slice(0, refunds))
      await shop.app.features.payments.payRefundDue(paymentId);

    await Promise.all([1, 2].map(() => rider.call(subscriptionsApi.resume, { params })));
    await runJobsAt('01-29T08:00');

    expect(await read()).toMatchObject({ status: 'active', lastPaidMonth: FEBRUARY });
    expect(charges()).toHaveLength(1 + refunds);
    expect(await refundsDueTo(shop, rider.user.email)).toEqual([]);
  });

  test.each([true, false])(
    'is taken back after a refund got no answer (it arrived: %s), and February is paid once',
    async hasArrived => {
      await subscribe(rider, shop.pay, JANUARY);
      await runJobsAt('01-28T08:00');
      const params = await cancel();
      const [{ paymentId }] = await refundsDueTo(shop, rider.user.email);
      const { refund } = shop.store.provider;
      vi.spyOn(shop.store.provider, 'refund').mockImplementationOnce(async payment => {
        if (hasArrived) await refund(payment);
        throw new Error('The connection was lost.');
      });
      await expect(shop.app.features.payments.payRefundDue(paymentId)).rejects.toThrow(
        'not answering',
      );

      await rider.call(subscriptionsApi.resume, { params });
      await runJobsAt('01-29T08:00');

      expect(await read()).toMatchObject({ status: 'active', lastPaidMonth: FEBRUARY });
      expect([charges(), [...shop.store.provider.refunds.values()]]).toEqual([
        ['paid', 'paid'],
        [6300],
      ]);
      expect(await refundsDueTo(shop, rider.user.email)).toEqual([]);
    },
  );

  test.each([false, true])(
    'by deleting the account owes back a month ahead (answer lost: %s)',
    async isLost => {
      await subscribe(rider, shop.pay, JANUARY);
      if (isLost) loseNextChargeAnswer(shop);
      await runJobsAt('01-28T08:00');

      await forgetCustomer(shop, rider.user.id);
      await runJobsAt('02-26T08:00');
      const [{ paymentId }] = await refundsDueTo(shop, null);
      await shop.app.features.payments.payRefundDue(paymentId);

      const { rows } = await shop.db.$client.query('select * from payments where id = $1', [
        paymentId,
      ]);
      expect(rows).toMatchObject([{ status: 'refunded', reference: null, method_reference: null }]);
      expect(charges()).toEqual(['paid']);
    },
  );
});
