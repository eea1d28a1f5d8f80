import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1100, height: 880 } });

test('the development panel drives the phone beside it', async ({ page }) => {
  await page.goto('/');
  const app = page.frameLocator('iframe[title=Halto]');
  await expect(app.getByText('Marktplatz', { exact: true })).toBeVisible();

  await page.getByLabel('Place or coordinate').fill('Universität Nord');
  await page.getByRole('button', { name: 'Move', exact: true }).click();
  await expect(app.getByText('Campus', { exact: true })).toBeVisible();

  await page.getByLabel('Offline', { exact: true }).check();
  await page.reload();
  await expect(app.getByText('No connection').first()).toBeVisible();

  await page.getByLabel('Offline', { exact: true }).uncheck();
  await expect(app.getByText('Campus', { exact: true })).toBeVisible();

  await page.getByLabel('Theme').selectOption('dark');
  await expect(app.getByRole('tablist')).toHaveCSS('background-color', 'rgb(26, 29, 36)');

  await page.getByLabel('Location permission').selectOption('denied');
  await expect(app.getByText('Nearby stops')).toBeHidden();
});
