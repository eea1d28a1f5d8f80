import { paymentsApi, ticketsApi, type TicketOrder } from '@halto/contract';
import { eq } from 'drizzle-orm';
import { createLocalJWKSet, jwtVerify } from 'jose';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import type { SignedInClient } from '../../../../../test/server/apiClient';
import { buyTicket, findRides, orderTicket } from '../../../../../test/server/purchases';
import { forgetCustomer, startShop, type Shop } from '../../../../../test/server/sales';
import { TEST_START } from '../../../../../test/server/testDay';
import { tickets } from '../tables';

let shop: Shop;
let rider: SignedInClient;
let ridesId: string;

beforeAll(async () => {
  shop = await startShop();
  ridesId = await findRides(shop.guest);
});
beforeEach(async () => {
  shop.clock.set(TEST_START);
  await shop.store.reset();
  rider = await shop.signIn();
});
afterAll(() => shop.close());

const wallet = async (owner = rider) => (await owner.call(ticketsApi.list)).tickets;

async function copyTicket(id: string, count: number, changes: object = {}) {
  const [row] = await shop.db.select().from(tickets).where(eq(tickets.id, id));
  const copy = (key: string) => ({
    ...row,
    id: key,
    number: key,
    paymentId: row.paymentId && key,
    ...changes,
  });
  await shop.db
    .insert(tickets)
    .values(Array.from({ length: count }, () => copy(crypto.randomUUID())));
}

describe('an order', () => {
  test('is pending, and its receipt issues a barcode that the public key checks', async () => {
    const order = await orderTicket(rider, { ridesId, passengers: 3, priceCents: 1020 });
    expect(order).toMatchObject({ status: 'pending', barcode: null });

    const body = { orderId: order.id, receipt: await shop.pay('single.2', 3) };
    const ticket = await rider.call(ticketsApi.redeem, { body });
    const keys = createLocalJWKSet(await shop.guest.call(paymentsApi.barcodeKeys));
    const { payload } = await jwtVerify(ticket.barcode!, keys, { currentDate: shop.clock.now() });

    expect(payload).toEqual({
      jti: ticket.number,
      product: 'single.2',
      passengers: 3,
      zones: ['100', '110'],
      nbf: expect.any(Number),
      exp: payload.nbf! + 90 * 60,
    });
    expect(await wallet()).toEqual([{ ...ticket, status: 'issued' }]);
  });

  test.each<[Partial<TicketOrder>, string]>([
    [{ priceCents: 1 }, 'price_changed'],
    [{ productCode: 'single.1', priceCents: 280 }, 'product_unfit'],
    [{ productCode: 'group.2', priceCents: 1560 }, 'product_unfit'],
    [{ passengers: 6 }, 'invalid_request'],
    [{ ridesId: 'nonsense' }, 'unknown_journey'],
  ])('with %j is refused as %s', async (change, code) => {
    await expect(orderTicket(rider, { ridesId, ...change })).rejects.toThrow(code);
    expect(await wallet()).toEqual([]);
  });

  test('is refused when a ride leaves the tariff area', async () => {
    const beyond = await findRides(rider, 'hauptbahnhof', 'seestadt');

    await expect(orderTicket(rider, { ridesId: beyond })).rejects.toThrow('outside_tariff');
  });

  test('starts at the departure, or at its issue if the receipt comes later', async () => {
    const { departAt } = await shop.guest.call(ticketsApi.offer, { query: { ridesId } });
    const prompt = await buyTicket(rider, shop.pay, { ridesId, start: 'departure' });
    await orderTicket(rider, { ridesId, start: 'departure' });

    shop.clock.set('2027-01-05T11:00:00Z');
    const late = await rider.call(ticketsApi.redeem, {
      body: { receipt: await shop.pay('single.2') },
    });

    expect(prompt.validFrom).toBe(departAt);
    expect([late.validFrom, late.validUntil].map(time => time.slice(11, 16))).toEqual([
      '11:00',
      '12:30',
    ]);
  });

  test('fails on a refusal, yet a receipt outweighs a refusal in either order', async () => {
    const { id } = await orderTicket(rider, { ridesId });
    const refuse = () => rider.call(ticketsApi.reportRefusal, { params: { id } });
    expect(await refuse()).toMatchObject({ status: 'failed', barcode: null });

    await rider.call(ticketsApi.redeem, {
      body: { orderId: id, receipt: await shop.pay('single.2') },
    });
    expect(await refuse()).toMatchObject({ status: 'issued' });
  });

  test('is out of reach of another customer', async () => {
    const { id } = await orderTicket(rider, { ridesId });
    const other = await shop.signIn();

    expect(await other.refusal(ticketsApi.reportRefusal, { params: { id } })).toMatchObject({
      status: 404,
    });
    expect(await wallet(other)).toEqual([]);
    expect(await wallet()).toMatchObject([{ status: 'pending' }]);
  });

  test('is refused past the limits, before any money moves', async () => {
    await copyTicket((await orderTicket(rider, { ridesId })).id, 99);
    await expect(orderTicket(rider, { ridesId })).rejects.toThrow('too_many_orders');

    const collector = await shop.signIn();
    await copyTicket((await buyTicket(collector, shop.pay, { ridesId })).id, 199);
    await expect(orderTicket(collector, { ridesId })).rejects.toThrow('wallet_full');
  });

  test('that was never paid is dropped after 90 days', async () => {
    await orderTicket(rider, { ridesId });
    const { id } = await buyTicket(rider, shop.pay, { ridesId });

    shop.clock.set('2027-04-06T08:00:00Z');
    await shop.runJobs();

    expect(await shop.app.features.tickets.find(rider.user.email)).toMatchObject([{ id }]);
  });
});

test('the wallet holds every usable ticket on its first page, and pages through the rest', async () => {
  const { id } = await buyTicket(rider, shop.pay, { ridesId });
  await copyTicket(id, 29);
  await copyTicket(id, 25, { validUntil: new Date('2027-01-01') });

  const first = await rider.call(ticketsApi.list);
  const second = await rider.call(ticketsApi.list, { query: { cursor: first.older! } });

  expect([first.tickets.length, second.tickets.length, second.older]).toEqual([50, 5, null]);
  expect(new Set([...first.tickets, ...second.tickets].map(ticket => ticket.id)).size).toBe(55);
});

describe('staff', () => {
  test('find a ticket by its number or address, however they type it', async () => {
    const { id } = await buyTicket(rider, shop.pay, { ridesId });
    await shop.db.update(tickets).set({ number: '10AB-CD34-EF56' }).where(eq(tickets.id, id));
    const { find } = shop.app.features.tickets;

    for (const typed of [
      '10AB-CD34-EF56',
      ' lOab cd34ef56\n',
      ` ${rider.user.email.toUpperCase()}`,
    ]) {
      expect(await find(typed)).toMatchObject([{ id, email: rider.user.email }]);
    }
    for (const typed of ['', '%', '\0', 'nobody@example.org'])
      expect(await find(typed)).toEqual([]);
  });

  test('refund a ticket once, and its barcode goes only when the money has', async () => {
    const { id } = await buyTicket(rider, shop.pay, { ridesId });
    const { refund } = shop.app.features.tickets;
    const asked = vi.spyOn(shop.store.provider, 'refund').mockRejectedValueOnce(new Error('down'));

    await expect(refund(id)).rejects.toThrow('not answering');
    expect(await wallet()).toMatchObject([{ status: 'issued' }]);

    await Promise.all([refund(id), refund(id)]);
    expect(await wallet()).toMatchObject([{ status: 'refunded', barcode: null }]);
    expect([...shop.store.provider.refunds.values()]).toEqual([340]);
    expect(asked).toHaveBeenCalledTimes(2);
  });

  test.each([false, true])(
    'leave a refund that got no answer to the job (account deleted: %s)',
    async isDeleted => {
      shop.store.provider.refunds.clear();
      const { id, number } = await buyTicket(rider, shop.pay, { ridesId });
      vi.spyOn(shop.store.provider, 'refund').mockRejectedValueOnce(new Error('timed out'));
      await expect(shop.app.features.tickets.refund(id)).rejects.toThrow('not answering');

      if (isDeleted) await forgetCustomer(shop, rider.user.id);
      await shop.runJobs();

      expect(await shop.app.features.tickets.find(number)).toMatchObject([
        { status: 'refunded', barcode: null },
      ]);
      expect([...shop.store.provider.refunds.values()]).toEqual([340]);
    },
  );
});

test('a deleted account leaves the sale, with no holder or zones, and its receipt stays used', async () => {
  await orderTicket(rider, { ridesId });
  const body = { receipt: await shop.pay('single.2') };
  const { number, paymentRef } = await rider.call(ticketsApi.redeem, { body });

  await forgetCustomer(shop, rider.user.id);

  const { rows } = await shop.db.$client.query('select * from payments where id = $1', [
    paymentRef,
  ]);
  expect(rows).toMatchObject([{ amount_cents: 340, user_id: null, reference: null }]);
  expect(await shop.app.features.tickets.find(number)).toMatchObject([
    { priceCents: 340, email: null, zones: [], tariffZoneFrom: '', barcode: null },
  ]);

  const next = await shop.signIn();
  await orderTicket(next, { ridesId });
  expect(await next.refusal(ticketsApi.redeem, { body })).toMatchObject({ code: 'receipt_used' });
});
