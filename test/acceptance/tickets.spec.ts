import { createPublicKey, verify } from 'node:crypto';
import { paymentsApi, subscriptionsApi, ticketsApi } from '@halto/contract';
import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { buyTicket, payAt, subscribe } from '../server/purchases';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { resultCards, searchJourneys } from './support/planning';

const barcodes = (page: Page) => page.getByRole('img', { name: /^Barcode/ });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

async function openPaymentSheet(page: Page) {
  await page.goto('/');
  await searchJourneys(page, { from: 'Marktplatz', to: 'Campus' });
  await resultCards(page).first().click();
  await button(page, 'Buy ticket').click();
  await page.getByRole('radio', { name: /^Single ticket/ }).click();
  await page.getByRole('radio', { name: 'From now' }).click();
  await button(page, 'Pay €3.40').dblclick();
  await expect(page.getByRole('dialog')).toContainText('Single ticket: €3.40');
}

test.beforeEach(({ phone }) => phone.set({ hasMapsKey: false }));

test('check 6: ticket purchase', async ({ page, rider }) => {
  await openPaymentSheet(page);
  await button(page, 'Test card that approves').click();

  await expect(barcodes(page)).toBeVisible();
  await expect(shown(page, 'Valid')).toBeVisible();
  await expectAccessible(page);
  const { tickets } = await rider.call(ticketsApi.list);
  expect(tickets).toMatchObject([{ status: 'issued', priceCents: 340 }]);

  await button(page, 'Open wallet').click();
  await expect(tab(page, 'Wallet')).toHaveAttribute('aria-selected', 'true');
  await expect(barcodes(page)).toHaveAccessibleName('Barcode: Single ticket');
  await expectAccessible(page);

  await tab(page, 'Plan').click();
  await expect(button(page, 'Start companion')).toBeVisible();
});

test('check 7: refused payment', async ({ page, rider }) => {
  await openPaymentSheet(page);
  await button(page, 'Test card that refuses').click();

  await expect(page.getByRole('alert')).toContainText('Your card was declined.');
  await expect(barcodes(page)).toHaveCount(0);
  await expect
    .poll(() => rider.call(ticketsApi.list))
    .toMatchObject({ tickets: [{ status: 'failed', barcode: null }] });
  await expectAccessible(page);
});

test('check 9: subscription timing', async ({ page, backstage, rider }) => {
  await backstage.setClock('2027-01-12T08:00:00+01:00');
  await page.goto('/');
  await tab(page, 'Tickets').click();
  await tab(page, 'Monthly ticket').click();

  await expect(page.getByRole('radio')).toHaveText(['February 2027']);
  await expectAccessible(page);

  await button(page, 'Subscribe and pay €63.00').click();
  await button(page, 'Test card that approves').click();
  await expect(shown(page, 'Not yet valid')).toBeVisible();
  expect(await rider.call(subscriptionsApi.read)).toMatchObject({
    subscription: { status: 'active', startMonth: '2027-02-01' },
  });

  await button(page, /^Payment method.*approves/).click();
  await expect(shown(page, 'In use')).toBeVisible();
  await expectAccessible(page);
});

test('check 10: offline wallet', async ({ page, phone, backstage, rider }) => {
  await buyTicket(rider, payAt(backstage));
  await subscribe(rider, payAt(backstage), '2027-01-01');
  await page.goto('/');
  await tab(page, 'Tickets').click();
  await expect(barcodes(page)).toHaveCount(2);

  await phone.set({ online: false });
  await page.reload();
  await tab(page, 'Tickets').click();
  await expect(barcodes(page)).toHaveCount(2);
  await expect(shown(page, 'Valid')).toHaveCount(2);

  await tab(page, 'Plan').click();
  await button(page, /^To:/).click();
  await page.getByRole('textbox', { name: 'To' }).fill('Campus');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
});

test('a ticket that was paid in a dead spot arrives with the signal', async ({
  page,
  phone,
  rider,
}) => {
  await openPaymentSheet(page);
  await phone.set({ online: false });
  await button(page, 'Test card that approves').click();
  await expect(shown(page, 'Paid, and waiting for your ticket')).toBeVisible();

  await phone.set({ online: true });

  await expect(barcodes(page)).toBeVisible();
  expect((await rider.call(ticketsApi.list)).tickets).toMatchObject([{ status: 'issued' }]);
});

test('an independent reader decodes the wallet, and the published key verifies it', async ({
  page,
  backstage,
  rider,
}) => {
  const { number } = await buyTicket(rider, payAt(backstage));
  await page.goto('/');
  await tab(page, 'Tickets').click();
  await expect(barcodes(page)).toBeInViewport({ ratio: 1 });

  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const read = jsQR(new Uint8ClampedArray(data), width, height);
  const [header, claims, signature] = read!.data.split('.');

  const { keys } = await rider.call(paymentsApi.barcodeKeys);
  const key = createPublicKey({ key: keys[0], format: 'jwk' });
  const isSigned = (text: string) =>
    verify(null, Buffer.from(text), key, Buffer.from(signature, 'base64url'));

  expect([isSigned(`${header}.${claims}`), isSigned(`${header}.${claims}A`)]).toEqual([
    true,
    false,
  ]);
  expect(JSON.parse(Buffer.from(claims, 'base64url').toString())).toMatchObject({
    jti: number,
    product: 'single.2',
    zones: ['100', '110'],
  });
});

test('a cancelled month is shown as due back, and ordering it again costs nothing', async ({
  page,
  backstage,
  rider,
}) => {
  await subscribe(rider, payAt(backstage), '2027-02-01');
  await page.goto('/');
  await tab(page, 'Tickets').click();
  await tab(page, 'Monthly ticket').click();
  await button(page, 'Cancel monthly ticket').click();
  await button(page, 'Yes, cancel it').click();
  await expect(shown(page, '€63.00 is due back to you')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'February 2027' }).click();
  await button(page, 'Subscribe and pay €63.00').click();

  await expect(shown(page, 'Not yet valid')).toBeVisible();
  await expect(shown(page, /is due back/)).toHaveCount(0);
});
