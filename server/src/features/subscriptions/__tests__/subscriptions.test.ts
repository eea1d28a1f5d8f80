import { paymentsApi, subscriptionsApi } from '@halto/contract';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { addCard, subscribe } from '../../../../../test/server/purchases';
import {
  forgetCustomer,
  loseNextChargeAnswer,
  refundsDueTo,
} from '../../../../../test/server/sales';
import {
  cancel,
  charges,
  covers,
  FEBRUARY,
  JANUARY,
  MARCH,
  order,
  payDue,
  read,
  rider,
  runJobsAt,
  setClock,
  setUpScene,
  shop,
} from './scene';

setUpScene();

const shownRefunds = async () => (await rider.call(paymentsApi.listRefunds)).refunds;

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
    expect(await shownRefunds()).toMatchObject([{ amountCents: 6300, boughtName: null }]);
  });

  describe('again after cancelling a month that is paid', () => {
    beforeEach(async () => {
      await subscribe(rider, shop.pay, FEBRUARY);
      await cancel();
    });

    test('asks for nothing, and renews as before', async () => {
      expect(await shownRefunds()).toMatchObject([
        { boughtName: expect.stringContaining('February') },
      ]);
      expect(await order(FEBRUARY)).toMatchObject({ status: 'active', dueMonth: null });
      expect(await shownRefunds()).toEqual([]);

      for (const time of ['01-28T08:00', '02-26T08:00']) await runJobsAt(time);
      expect([charges(), (await read()).lastPaidMonth]).toEqual([['paid'], MARCH]);
    });

    test('from an earlier month renews with that payment', async () => {
      await subscribe(rider, shop.pay, JANUARY);
      expect(await shownRefunds()).toHaveLength(1);

      await runJobsAt('01-28T08:00');
      expect([charges(), await shownRefunds(), await covers('2027-02-02')]).toEqual([[], [], true]);
    });

    test('asks for it anew once it is refunded', async () => {
      await shop.app.features.payments.payRefundDue((await shownRefunds())[0].id);

      expect(await order(FEBRUARY)).toMatchObject({ status: 'pending', dueMonth: FEBRUARY });
    });
  });

  test('lets staff find the ticket by its number or address', async () => {
    const { externalRef: number } = await subscribe(rider, shop.pay, JANUARY);
    const { email } = rider.user;

    for (const search of [number.toLowerCase(), email])
      expect(await shop.app.features.subscriptions.find(search)).toMatchObject([
        { number, email, status: 'active', lastPaidMonth: JANUARY },
      ]);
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
