import { paymentsApi, subscriptionsApi } from '@halto/contract';
import { decodeJwt } from 'jose';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { addCard, subscribe } from '../../../../../test/server/purchases';
import { loseNextChargeAnswer, refundsDueTo } from '../../../../../test/server/sales';
import { startTestServer } from '../../../../../test/server/testServer';
import {
  cancel,
  charges,
  covers,
  FEBRUARY,
  JANUARY,
  MARCH,
  payDue,
  read,
  rider,
  runJobsAt,
  setClock,
  setUpScene,
  shop,
  warnings,
} from './scene';

setUpScene();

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

  test('goes on to a spare card at once, and then mails nothing', async () => {
    await addCard(rider, shop.pay, 'refusing');
    await runJobsAt('01-28T08:00');

    expect([charges(), warnings()]).toEqual([['refused', 'paid'], []]);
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

  const amountsCharged = () =>
    [...shop.store.provider.charges.values()].map(paid => paid.amountCents);

  function raisePrice(cents = 700) {
    const monthly = shop.app.services.region.tariff!.monthly!;
    monthly.cents += cents;
    onTestFinished(() => void (monthly.cents -= cents));
  }

  test.each([
    ['30 days before a renewal', '01-24T22:00', '01-24T23:00', 'March', [6300, 7000, 7000]],
    ['an hour too late for that', '01-25T00:00', '01-25T01:00', 'April', [6300, 6300, 7000]],
    ['just as one is due', '01-26T23:00', '01-27T00:00', 'April', [6300, 6300, 7000]],
    ['with a month paid ahead', '01-28T08:00', '01-28T09:00', 'April', [6300, 6300, 7000]],
  ])('%s is mailed at once, and once', async (_, before, after, month, amounts) => {
    await subscribe(rider, shop.pay, JANUARY);
    await runJobsAt(before);
    raisePrice();

    await runJobsAt(after);
    expect(priceMails()).toMatchObject([
      { text: expect.stringMatching(`From ${month} 2027.*€70.00.*€63.00[^]*cancel`) },
    ]);

    for (const time of ['01-29T08:00', '02-24T00:00', '03-28T08:00']) await runJobsAt(time);
    expect(priceMails()).toHaveLength(1);
    expect(amountsCharged()).toEqual(amounts);
  });

  test('that is lower holds at once, and a second rise has a notice of its own', async () => {
    await subscribe(rider, shop.pay, JANUARY);
    raisePrice(-300);
    await runJobsAt('01-27T08:00');
    raisePrice(1000);
    await runJobsAt('01-28T08:00');
    raisePrice(500);

    for (const time of ['02-26T08:00', '03-28T08:00', '04-27T08:00']) await runJobsAt(time);
    expect(amountsCharged()).toEqual([6000, 6000, 6000, 7500]);
  });

  test('is not asked of a rider who pays an unpaid month during the notice', async () => {
    const params = await subscribe(rider, shop.pay, JANUARY);
    const { paymentMethods } = await rider.call(paymentsApi.listMethods);
    await rider.call(paymentsApi.removeMethod, { params: paymentMethods[0] });
    raisePrice();
    await runJobsAt('01-27T08:00');
    setClock('02-02T08:00');

    expect(await read()).toMatchObject({ dueMonth: FEBRUARY, formerPrice: { cents: 6300 } });
    await expect(rider.call(subscriptionsApi.renew, { params })).rejects.toThrow(
      'no payment method',
    );
    await addCard(rider, shop.pay);
    await Promise.all([1, 2].map(() => rider.call(subscriptionsApi.renew, { params })));

    expect(await read()).toMatchObject({ status: 'active', lastPaidMonth: FEBRUARY });
    expect(amountsCharged()).toEqual([6300]);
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
