import { expect, test } from '../acceptance/support/fixtures';
import { button } from '../acceptance/support/locators';
import { choosePlace, resultCards } from '../acceptance/support/planning';
import { openStation, pickTimes } from '../acceptance/support/sharing';

// Long enough for a map to draw its tiles and for a toast to go.
const SETTLE_MS = 4000;

test("takes the README's pictures", async ({ page, phone, backstage, rider }) => {
  async function save(name: string) {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  await phone.set({ token: rider.token, hasMapsKey: true });
  await backstage.control('PUT', '/live/runs/lindach:12-0-0758', { delayMinutes: 2 });
  await page.goto('/');
  await choosePlace(page, 'To', 'Universität Nord');
  await expect(button(page, /^Marktplatz/)).toBeVisible();
  await save('plan');

  await button(page, 'Search').click();
  await expect(resultCards(page).first()).toBeVisible();
  await save('results');

  await button(page, /Bus 12 then S 2/)
    .first()
    .click();
  await expect(page.getByText(/If you miss it/)).toBeVisible();
  await save('journey');

  await button(page, 'Buy ticket').click();
  await page.getByRole('radio', { name: 'From now' }).click();
  await button(page, /^Pay/).click();
  await button(page, 'Test card that approves').click();
  await button(page, 'Open wallet').click();
  await save('wallet');

  await openStation(page, 'Theaterplatz');
  await pickTimes(page, phone, '14:00', '17:00');
  await expect(button(page, 'Book vehicle')).toBeEnabled();
  await save('cars');
});
