import { accountApi, chatApi, deletionApi, subscriptionsApi } from '@halto/contract';
import type { Page } from '@playwright/test';
import { checkIn, checkOut } from '../server/checkIns';
import { addCard, buyTicket, payAt, subscribe } from '../server/purchases';
import { bookTaxiBus } from '../server/taxiBus';
import { openConsole, openSection } from './support/console';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';
import { requestTaxiBus } from './support/taxiBus';

async function openFromAccount(page: Page, row: string) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: row }).click();
}

test.beforeEach(({ phone }) => phone.set({ hasMapsKey: false }));

test('a rider and staff chat, with typing status and an unread badge', async ({
  page,
  phone,
  backstage,
  rider,
}) => {
  await page.clock.install();
  await page.goto('/');
  await openFromAccount(page, 'Service chat');
  await page.getByRole('textbox', { name: 'Message' }).fill('I lost my <b>umbrella</b>.');
  await button(page, 'Send').dblclick();
  await expect(page.getByRole('group', { name: /^You: I lost.*Delivered/ })).toBeVisible();
  await expectAccessible(page);

  const staff = await openConsole(page, backstage, expectAccessible);
  await expectAccessible(staff);
  await staff.getByRole('link', { name: rider.user.email }).click();
  await expect(staff.getByRole('log')).toContainText('I lost my <b>umbrella</b>.');
  await expectAccessible(staff);

  await staff.getByLabel('Reply').fill('We have it.');
  await rider.call(chatApi.send, { body: { body: 'It is green.' } });
  await page.clock.fastForward(2000);
  await expect(page.getByText('Service is typing…')).toBeVisible();
  await expect(staff.getByRole('log')).toContainText('It is green.');
  await button(staff, 'Send').click();
  await expect(staff.getByRole('log')).toContainText('We have it.');
  await expect(button(staff, 'No reply needed')).toBeHidden();
  await staff.goBack();
  await expect(staff.getByLabel('Reply')).toHaveValue('');
  await page.clock.fastForward(2000);
  await expect(page.getByText('We have it.')).toBeVisible();
  await expect(page.getByText('Service is typing…')).toBeHidden();

  await page.bringToFront();
  await button(page, 'Back').click();
  await staff.bringToFront();
  await staff.getByLabel('Reply').fill('It is at the Hauptbahnhof.');
  await button(staff, 'Send').click();
  await expect(staff.getByRole('log')).toContainText('Hauptbahnhof');
  await page.clock.fastForward(30_000);
  const badges = page.getByRole('img', { name: '1 unread message' });
  await expect(badges).toHaveCount(2);
  await expect
    .poll(() => phone.log('notified'))
    .toEqual(['Halto service: It is at the Hauptbahnhof.']);

  await page.bringToFront();
  await page.getByRole('button', { name: 'Service chat' }).click();
  await expect(page.getByRole('group', { name: /^Service: It is at/ })).toBeVisible();
  await button(page, 'Back').click();
  await expect(badges).toHaveCount(0);
});

test('staff reject one taxi-bus with a reason, and confirm another', async ({
  page,
  backstage,
  rider,
}) => {
  await page.clock.install();
  const staff = await openConsole(page, backstage);

  // Chromium draws a page in the background once a second, which makes each click slow.
  async function request() {
    await page.bringToFront();
    await page.goto('/');
    await requestTaxiBus(page);
    await staff.bringToFront();
    await openSection(staff, 'Taxi-bus');
    await expect(staff.getByRole('article').first()).toContainText(rider.user.email);
  }
  async function answer(choice: string, status: string) {
    await button(staff, choice).click();
    await expect(staff.getByText(status, { exact: true })).toBeVisible();
    await page.clock.fastForward(5000);
    await expect(page.getByRole('heading', { name: status })).toBeVisible();
  }

  await request();
  await expectAccessible(staff);
  await staff.getByLabel('Reason').fill('All vehicles are taken.');
  await answer('Reject', 'Rejected');
  await expect(page.getByText('All vehicles are taken.', { exact: true })).toBeVisible();

  await request();
  await answer('Confirm', 'Confirmed');
});

test('a refund removes the barcode from the wallet', async ({ page, phone, backstage, rider }) => {
  const { number } = await buyTicket(rider, payAt(backstage));
  const barcode = page.getByRole('img', { name: /^Barcode/ });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await expect(barcode).toBeVisible();

  const staff = await openConsole(page, backstage);
  await openSection(staff, 'Tickets');
  await staff.getByRole('searchbox').fill(number.toLowerCase());
  await button(staff, 'Look up').click();
  await staff.getByText('Refund', { exact: true }).click();
  await expectAccessible(staff);
  await button(staff, 'Refund €3.40').click();
  await expect(staff.getByRole('article')).toContainText('Refunded');

  await phone.bringToFront();
  await expect(page.getByText('Refunded', { exact: true })).toBeVisible();
  await expect(barcode).toHaveCount(0);
});

test('at 320 px, staff settle a disputed trip and pay a refund that is due', async ({
  page,
  backstage,
}) => {
  const rider = await backstage.signIn();
  await addCard(rider, payAt(backstage));
  const trip = await checkIn(rider);
  await checkOut(rider, trip, { stopId: null, at: trip.startAt });
  const { id } = await subscribe(rider, payAt(backstage), '2027-02-01');
  await rider.call(subscriptionsApi.cancel, { params: { id } });
  const staff = await openConsole(page, backstage);
  await staff.setViewportSize({ width: 320, height: 640 });

  await openSection(staff, 'Check-ins');
  await staff.getByLabel('End stop').fill('camp');
  await button(staff, 'Show fare').click();
  await staff.getByRole('combobox').selectOption('Campus');
  await expectAccessible(staff);
  expect(await staff.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await button(staff, 'Show fare').click();
  await expectAccessible(staff);
  await button(staff, 'Settle for €3.40').click();
  await expect(staff.getByText('No trips are disputed.')).toBeVisible();

  await openSection(staff, 'Refunds due');
  await staff.getByText('Refund', { exact: true }).click();
  await expectAccessible(staff);
  await button(staff, /^Refund €/).click();
  await expect(staff.getByText('No refunds are due.')).toBeVisible();
});

test('deleting the account says what will be lost, and the phone forgets it', async ({
  page,
  phone,
  backstage,
  rider,
}) => {
  const ticket = await buyTicket(rider, payAt(backstage));
  await subscribe(rider, payAt(backstage), '2027-01-01');
  await bookTaxiBus(rider);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.goto('/');
  await expect.poll(stored).toContain(ticket.number);

  await openFromAccount(page, 'Delete account');
  for (const text of ['1 valid ticket', 'You lose the rest of January 2027', '1 taxi-bus booking'])
    await expect(page.getByText(text)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await button(page, 'Yes, delete it').click();

  await expect(page.getByText('You travel as a guest')).toBeVisible();
  expect(await rider.refusal(accountApi.read)).toMatchObject({ status: 401 });
  expect((await phone.read()).token).toBeNull();
  for (const trace of [rider.user.id, rider.user.email, ticket.number])
    expect(await stored()).not.toContain(trace);

  await button(page, 'Privacy').click();
  await expect(page.getByRole('heading', { name: 'Data in this app comes from' })).toBeVisible();
  await expectAccessible(page);
});

test('a second phone learns of the deletion, and forgets address and barcodes', async ({
  page,
  phone,
  backstage,
  rider,
}) => {
  const ticket = await buyTicket(rider, payAt(backstage));
  await page.goto('/');
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await expect(page.getByRole('img', { name: /^Barcode/ })).toBeVisible();

  await rider.call(deletionApi.deleteAccount);
  await phone.bringToFront();

  await expect(page.getByText('You travel as a guest')).toBeVisible();
  await expect(page.getByText('Welcome back')).toHaveCount(0);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const trace of [rider.user.id, rider.user.email, ticket.number])
    expect(stored).not.toContain(trace);
});
