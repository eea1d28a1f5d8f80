import { chatApi, checkInApi, preferencesApi, ticketsApi } from '@halto/contract';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';

test('what release 67346ed stored on a phone opens offline, and what it had not sent is sent', async ({
  page,
  phone,
  upgradedRider: rider,
}) => {
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  await phone.set({ hasMapsKey: false, online: false, locationPermission: 'always' });
  await page.goto('/');

  await expect(button(page, /^Errand \d+/).first()).toBeVisible();
  await button(page, /^To:/).click();
  await expect(button(page, /^Universität Nord,/).first()).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Preferences/).click();
  await expect(page.getByRole('switch', { name: 'Step-free only' })).toBeChecked();
  await button(page, 'Back').click();

  await openTab('Tickets');
  await expect(page.getByRole('img', { name: /^Barcode/ })).toHaveCount(2);
  await openTab('Check in');
  await expect(page.getByLabel(/^Marktplatz to Campus, .*€3.40, Billed/)).toBeVisible();

  await openTab('Sharing');
  await button(page, /Renault Zoe.*14:00/).click();
  await expect(shown(page, /LI-LA 214E/)).toBeVisible();

  await page.reload();
  await button(page, /open companion/).click();
  await expect(shown(page, /Hauptbahnhof/).first()).toBeVisible();

  await page.reload();
  await openTab('Account');
  await page.getByRole('button', { name: 'Service chat' }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('And until when');
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(stored, 'the favourite that did not fit the account').toContain('Lectures');
  expect(stored, 'the key of an unanswered car order').toContain('ede89659-99e9');

  await phone.set({ online: true });

  await expect
    .poll(() => rider.call(ticketsApi.list))
    .toMatchObject({ tickets: [{ status: 'issued' }, { status: 'issued' }] });
  await expect.poll(async () => (await rider.call(checkInApi.list)).trips[0].status).toBe('ended');
  await expect
    .poll(async () => (await rider.call(chatApi.list)).messages.at(-1)?.body)
    .toBe('Where can I fetch it?');
  await expect
    .poll(() => rider.call(preferencesApi.read))
    .toMatchObject({ preferences: { stepFree: true, maxTransfers: 3 } });
});
