import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';
import { resultCards, searchJourneys } from './support/planning';

const at = (time: string) => `2027-01-05T${time}+01:00`;

/** Bus 12 from 08:09 to Hauptbahnhof at 08:13, then S 2 at 08:18. */
async function startCompanion(page: Page) {
  await page.goto('/');
  await searchJourneys(page, { to: 'Universität Nord' });
  await button(page, /Depart 08:06.*Bus 12 then S 2/).click();
  await button(page, 'Start companion').click();
  await expect(page.getByText('Leave in', { exact: true })).toBeVisible();
}

test.beforeEach(({ phone }) => phone.set({ hasMapsKey: false }));

test('check 12: companion alert', async ({ page, phone, backstage }) => {
  await startCompanion(page);

  await backstage.setClock(at('08:10:00'));
  await phone.bringToFront();
  await expect.poll(() => phone.log('spoke')).toEqual([expect.stringMatching(/^Ride Bus 12/)]);
  expect(await phone.log('vibrated')).toHaveLength(1);

  await backstage.setClock(at('08:11:00'));
  await phone.bringToFront();
  await expect
    .poll(() => phone.log('spoke'))
    .toContain('Get off at Hauptbahnhof in 2 minutes. Change to S 2, at 08:18 from Platform 2.');
  expect(await phone.log('vibrated')).toHaveLength(2);
  await expect(page.getByLabel(/^Get off in 2 minutes, Hauptbahnhof/)).toBeVisible();
  await expectAccessible(page);
});

test('a delay that threatens the transfer leads to another way', async ({
  page,
  phone,
  backstage,
  rider,
}) => {
  const tokens: (string | undefined)[] = [];
  page.on('request', request => {
    if (request.url().includes('/api/journeys/')) tokens.push(request.headers().authorization);
  });
  await startCompanion(page);

  await backstage.setClock(at('08:12:10'));
  await backstage.control('PUT', '/live/runs/lindach:12-0-0758', { delayMinutes: 3 });
  await page.reload();
  // The voice follows the screen by up to a second.
  const warnings = async () =>
    (await phone.log('spoke')).filter(words => words.includes('to spare'));
  await expect.poll(warnings).toHaveLength(1);
  await button(page, /to spare for your transfer, open companion/).click();
  await expect(page.getByText('3 min late', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Find another way').click();
  await expect(resultCards(page).first()).toBeVisible();
  await expect(page.getByRole('heading', { name: /Spitalgasse.*Universität Nord/ })).toBeVisible();

  expect(await warnings()).toHaveLength(1);
  expect((await phone.read()).token).toBe(rider.token);
  expect(new Set(tokens)).toEqual(new Set([undefined]));
});
