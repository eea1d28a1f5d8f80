import { regionApi } from '@halto/contract';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { resultCards, searchJourneys } from './support/planning';

const RED = 'rgb(200, 30, 30)';
/** It leaves Marktplatz at 08:09, on time unless a test says otherwise. */
const BUS_12 = '/live/runs/lindach:12-0-0758';

const boardRows = (page: Page, name = / to .*\d\d:\d\d/) => button(page, name);

test.beforeEach(async ({ page, phone }) => {
  await phone.set({ hasMapsKey: false });
  await page.clock.install();
});

test('check 4: departure refresh', async ({ page, backstage }) => {
  let readings = 0;
  page.on('request', request => request.url().endsWith('/departures') && readings++);
  await page.goto('/');
  await button(page, /^Marktplatz,/).click();
  await expect(boardRows(page)).toHaveCount(20);
  const row = await boardRows(page, /^Bus 12 to Klinikum, 08:09, .*on time/).elementHandle();

  await backstage.control('PUT', BUS_12, { delayMinutes: 5 });
  await page.clock.fastForward(30_000);

  const delayed = boardRows(page, /^5 minutes late, Bus 12 to Klinikum, 08:14/);
  await expect(delayed.getByText('08:14')).toHaveCSS('color', RED);
  await expect(delayed).toContainText('08:09');
  // The same element as before, so a screen reader keeps its place.
  expect(await delayed.evaluate((now, before) => now === before, row)).toBe(true);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Account' }).click();
  const readingsWhenHidden = readings;
  await page.clock.fastForward(90_000);
  await backstage.control('PUT', BUS_12, { cancelled: true });
  expect(readings).toBe(readingsWhenHidden);

  await page.getByRole('tab', { name: 'Plan' }).click();
  await expect(boardRows(page, /^Cancelled, Bus 12/).getByText('08:09')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
});

test('results and a journey show a delay, a cancellation and a notice', async ({
  page,
  backstage,
}) => {
  await backstage.control('PUT', BUS_12, { delayMinutes: 3 });
  await page.goto('/');
  await searchJourneys(page, { from: 'Marktplatz', to: 'Klinikum' });

  await resultCards(page).filter({ hasText: 'Bus 12 is 3 min late' }).first().click();
  await expect(shown(page, '08:12')).toHaveCSS('color', RED);

  await backstage.control('PUT', BUS_12, { cancelled: true });
  await page.clock.fastForward(30_000);
  await expect(shown(page, '08:09')).toHaveCSS('text-decoration-line', 'line-through');
  await button(page, 'Back').click();
  await expect(resultCards(page).filter({ hasText: 'Bus 12 is cancelled' })).toBeVisible();

  await button(page, 'Back').click();
  await searchJourneys(page, { from: 'Wasserturm', to: 'Südfriedhof' });
  const notice = 'Bus 21 does not stop at Hauptpost';
  await resultCards(page).filter({ hasText: notice }).first().click();
  await expect(button(page, notice)).toBeVisible();
  await button(page, /\d+ stops/)
    .first()
    .click();
  await expect(shown(page, /^Hauptpost/)).toHaveCSS('text-decoration-line', 'line-through');
});

test('offline, search, results and the board keep what they had, and recover by themselves', async ({
  page,
  phone,
  backstage,
}) => {
  let minutes = 0;

  async function loseSignal() {
    await phone.set({ online: false });
    await expect(shown(page, 'No connection')).toBeVisible();
    await expect(button(page, 'Retry')).toBeVisible();
  }

  async function expectToAgeAndRecover(rows: Locator, count: number) {
    await expect(rows).toHaveCount(count);
    await loseSignal();
    await page.clock.fastForward('04:00');
    await backstage.setClock(new Date(start + (minutes += 4) * 60_000));
    await expect(shown(page, /^Updated \d min ago/)).toBeVisible();
    await expect(rows).toHaveCount(count);

    await phone.set({ online: true });
    await expect(shown(page, /^(No connection|Updated .* ago)/)).toHaveCount(0);
  }

  const start = Date.parse((await backstage.guest.call(regionApi.read)).now);
  await page.goto('/');
  await button(page, /^To:/).click();
  await page.getByRole('textbox', { name: 'To' }).fill('Campus');
  await expect(button(page, /^Campus, Stop/)).toBeVisible();
  await loseSignal();
  await expect(button(page, /^Campus, Stop/)).toBeVisible();
  await page.getByRole('textbox', { name: 'To' }).fill('Waldheim');
  await phone.set({ online: true });
  await button(page, /^Waldheim, Stop/).click();

  await button(page, 'Search').click();
  await expectToAgeAndRecover(resultCards(page), 6);

  await button(page, 'Back').click();
  await button(page, /^Marktplatz,/).click();
  await expectToAgeAndRecover(boardRows(page), 20);
});
