import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';
import { choosePlace, resultCards } from './support/planning';

const LIGHT_CARD = 'rgb(255, 255, 255)';
const DARK_CARD = 'rgb(26, 29, 36)';

/** In modules, as a scanner that reads only dark on light sees it. */
async function quietZoneOf(barcode: Locator) {
  const { data, width, height } = PNG.sync.read(await barcode.screenshot());
  const code = jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  })!;
  const { topLeftCorner, topRightCorner } = code.location;
  const module = (topRightCorner.x - topLeftCorner.x) / (17 + 4 * code.version);
  const row = Math.round(topLeftCorner.y + module) * width;
  const margin = Array.from({ length: topLeftCorner.x }, (_, x) => data[(row + x) * 4]);

  return margin.filter(red => red === 255).length / module;
}

test.use({ deviceScaleFactor: 2 });

test('turns dark with the phone in mid-journey, and keeps the barcode dark on white', async ({
  page,
  phone,
  rider,
}) => {
  await phone.set({ token: rider.token });
  await page.goto('/');
  await choosePlace(page, 'To', 'Universität Nord');
  await expect(page.getByRole('tablist')).toHaveCSS('background-color', LIGHT_CARD);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('tablist')).toHaveCSS('background-color', DARK_CARD);
  await expectAccessible(page);

  await button(page, 'Search').click();
  await expect(resultCards(page).first()).toBeVisible();
  await expectAccessible(page);

  await button(page, /Bus 12 then S 2/)
    .first()
    .click();
  await expect(page.getByText(/If you miss it/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Buy ticket').click();
  await page.getByRole('radio', { name: 'From now' }).click();
  await button(page, /^Pay/).click();
  await button(page, 'Test card that approves').click();
  await button(page, 'Open wallet').click();
  expect(await quietZoneOf(page.getByRole('img', { name: /^Barcode/ }))).toBeGreaterThanOrEqual(4);
  await expectAccessible(page);
});

test('a covered tab is out of reach of the keyboard', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Account' }).click();

  await expect(page.getByText('Where to?')).toBeHidden();
});
