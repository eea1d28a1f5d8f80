import { paymentsApi, regionApi, subscriptionsApi, ticketsApi } from '@halto/contract';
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
import { writeReceipt } from '../../../../../dev/server/payments/localStore';
import { createApiClient, type SignedInClient } from '../../../../../test/server/apiClient';
import { addCard, orderTicket } from '../../../../../test/server/purchases';
import {
  loseNextChargeAnswer,
  refundsDueTo,
  startShop,
  type Shop,
} from '../../../../../test/server/sales';
import { startTestServer } from '../../../../../test/server/testServer';

let shop: Shop;
let rider: SignedInClient;

beforeAll(async () => {
  shop = await startShop();
});
beforeEach(async () => {
  await shop.store.reset();
  rider = await shop.signIn();
});
afterAll(() => shop.close());

const newOrder = async (buyer = rider) => (await orderTicket(buyer)).id;
const methods = async () => (await rider.call(paymentsApi.listMethods)).paymentMethods;
const refusalOf = async (receipt: string, orderId?: string, buyer = rider) =>
  (await buyer.refusal(ticketsApi.redeem, { body: { receipt, orderId } })).code;

async function issuedTo(buyer: SignedInClient) {
  const { tickets } = await buyer.call(ticketsApi.list);
  return tickets.filter(ticket => ticket.barcode !== null);
}

describe('a receipt', () => {
  test('that is forged issues nothing', async () => {
    const [content] = (await shop.pay('single.2')).split('.');
    const [, otherSignature] = (await shop.pay('single.1')).split('.');
    const orderId = await newOrder();

    for (const forged of ['paid', content, `${content}.${otherSignature}`]) {
      expect(await refusalOf(forged, orderId)).toBe('receipt_invalid');
    }
    expect(await issuedTo(rider)).toEqual([]);
  });

  test.each([
    { productCode: 'day.2' },
    { passengers: 2 },
    { amountCents: 339 },
    { currency: 'PLN' },
  ])('for %j issues nothing, and its money is owed back', async difference => {
    const sale = {
      productCode: 'single.2',
      passengers: 1,
      amountCents: 340,
      currency: 'EUR',
      ...difference,
    };
    const receipt = writeReceipt(sale, 'approving');

    expect(await refusalOf(receipt, await newOrder())).toBe('receipt_mismatch');
    expect(await issuedTo(rider)).toEqual([]);

    const [due] = await refundsDueTo(shop, rider.user.email);
    await shop.app.features.payments.payRefundDue(due.paymentId);
    expect([...shop.store.provider.refunds.values()]).toEqual([sale.amountCents]);
    expect(await refusalOf(receipt)).toBe('receipt_used');
  });

  test('that went to the wrong order still buys the right one, and is then not refunded', async () => {
    const receipt = await shop.pay('day.2');
    await refusalOf(receipt, await newOrder());
    const [due] = await refundsDueTo(shop, rider.user.email);

    await orderTicket(rider, { productCode: 'day.2', priceCents: 820 });
    await rider.call(ticketsApi.redeem, { body: { receipt } });

    await expect(shop.app.features.payments.payRefundDue(due.paymentId)).rejects.toThrow(
      'cannot be refunded',
    );
  });

  test('buys nothing once its refund may have gone through', async () => {
    const receipt = await shop.pay('day.2');
    await refusalOf(receipt, await newOrder());
    const [due] = await refundsDueTo(shop, rider.user.email);
    vi.spyOn(shop.store.provider, 'refund').mockRejectedValueOnce(new Error('timed out'));
    await expect(shop.app.features.payments.payRefundDue(due.paymentId)).rejects.toThrow(
      'not answering',
    );

    await orderTicket(rider, { productCode: 'day.2', priceCents: 820 });

    expect(await refusalOf(receipt)).toBe('receipt_used');
    expect(await refundsDueTo(shop, rider.user.email)).toEqual([due]);
  });

  test('gives its owner the same ticket again, and nothing else to anyone', async () => {
    const body = { receipt: await shop.pay('single.2'), orderId: await newOrder() };
    const ticket = await rider.call(ticketsApi.redeem, { body });
    const other = await shop.signIn();

    expect(await refusalOf(body.receipt, await newOrder())).toBe('receipt_used');
    expect(await refusalOf(body.receipt, await newOrder(other), other)).toBe('receipt_used');
    expect(await rider.refusal(subscriptionsApi.redeem, { body })).toMatchObject({
      code: 'receipt_used',
    });
    expect(await rider.call(ticketsApi.redeem, { body: { receipt: body.receipt } })).toEqual(
      ticket,
    );
    expect([await issuedTo(rider), await issuedTo(other)]).toEqual([[ticket], []]);
  });

  test('gives one ticket when several orders race for it', async () => {
    const receipt = await shop.pay('single.2');
    const other = await shop.signIn();
    const buyers = [rider, other, rider, other];
    const orders = await Promise.all(buyers.map(newOrder));

    const answers = await Promise.all(
      buyers.map((buyer, index) =>
        buyer.send(ticketsApi.redeem, { body: { receipt, orderId: orders[index] } }),
      ),
    );

    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('that another account on the phone restores is left for its buyer', async () => {
    const orderId = await newOrder();
    const receipt = await shop.pay('single.2');

    expect(await refusalOf(receipt, undefined, await shop.signIn())).toBe('receipt_mismatch');
    expect(await rider.call(ticketsApi.redeem, { body: { receipt } })).toMatchObject({
      id: orderId,
      status: 'issued',
    });
  });

  test('is not refused because the provider is down', async () => {
    const body = { receipt: await shop.pay('single.2'), orderId: await newOrder() };
    vi.spyOn(shop.store.provider, 'verify').mockRejectedValueOnce(new Error('down'));

    expect(await rider.refusal(ticketsApi.redeem, { body })).toMatchObject({ status: 503 });
    expect(await rider.call(ticketsApi.redeem, { body })).toMatchObject({ status: 'issued' });
  });

  test('from the local store buys nothing on a server with no provider', async () => {
    const bare = await startTestServer({ database: shop.database, clock: shop.clock });
    onTestFinished(bare.close);
    const there = createApiClient(bare.url, { authorization: `Bearer ${rider.token}` });
    const body = { receipt: await shop.pay('single.2'), orderId: await newOrder() };

    for (const endpoint of [ticketsApi.redeem, subscriptionsApi.redeem, paymentsApi.addMethod]) {
      expect(await there.refusal(endpoint, { body })).toMatchObject({ code: 'sales_unavailable' });
    }
    await expect(orderTicket(there)).rejects.toThrow('sales_unavailable');
    expect((await there.call(regionApi.read)).onSale).toMatchObject({
      tickets: false,
      monthlyTicket: false,
    });
    expect(await issuedTo(rider)).toEqual([]);
  });
});

describe('a payment method', () => {
  test('is stored once, is removed only by its owner, and no old receipt brings it back', async () => {
    const body = { receipt: await shop.pay('enrolment') };
    await rider.call(paymentsApi.addMethod, { body });
    await addCard(rider, shop.pay);
    const [{ id }] = await methods();

    await (await shop.signIn()).call(paymentsApi.removeMethod, { params: { id } });
    expect(await methods()).toMatchObject([{ label: 'Test card that approves', active: true }]);

    await rider.call(paymentsApi.removeMethod, { params: { id } });
    await rider.call(paymentsApi.addMethod, { body });
    expect(await methods()).toEqual([]);
  });

  test('is not stored by buying a ticket', async () => {
    const body = { receipt: await shop.pay('single.2'), orderId: await newOrder() };

    expect(await rider.refusal(paymentsApi.addMethod, { body })).toMatchObject({
      code: 'receipt_mismatch',
    });
    await rider.call(ticketsApi.redeem, { body });
    expect(await methods()).toEqual([]);
  });
});

describe('a charge', () => {
  const charge = () =>
    shop.app.features.payments.charge({
      userId: rider.user.id,
      key: rider.user.id,
      purpose: 'checkin',
      description: 'Trips',
      amountCents: 680,
      currency: 'EUR',
    });

  test('is made once for its key', async () => {
    await addCard(rider, shop.pay);

    const [first, ...others] = [...(await Promise.all([charge(), charge()])), await charge()];

    expect(others).toEqual([first, first]);
    expect([...shop.store.provider.charges.values()]).toMatchObject([
      { outcome: 'paid', amountCents: 680 },
    ]);
  });

  test('whose answer was lost is not made again, even after a change of card', async () => {
    await addCard(rider, shop.pay);
    loseNextChargeAnswer(shop);
    await expect(charge()).rejects.toThrow('not answering');

    await addCard(rider, shop.pay, 'refusing');

    expect(await charge()).toMatchObject({ outcome: 'paid' });
    expect(shop.store.provider.charges.size).toBe(1);
  });

  test('that is refused deactivates its method, and goes through on another', async () => {
    await addCard(rider, shop.pay, 'refusing');

    expect([await charge(), await charge()]).toEqual([
      { outcome: 'refused' },
      { outcome: 'no_method' },
    ]);
    expect(await methods()).toMatchObject([{ active: false }]);
    expect(shop.store.provider.charges.size).toBe(1);

    await addCard(rider, shop.pay);
    expect(await charge()).toMatchObject({ outcome: 'paid' });
  });
});
