import { journeyPageSchema, metresBetween } from '@halto/contract';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { resultCards, searchJourneys } from './support/planning';

test('check 2: map selection', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(button(page, 'Marktplatz, Stop')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your position' })).toBeVisible();

  const naming = page.waitForResponse(/places\/reverse/);
  await page.locator('canvas').click({ position: { x: 235, y: 195 }, delay: 700 });
  const [via] = (await (await naming).json()).places;
  await expect(page.getByRole('dialog', { name: via.name })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Via').click();
  await expect(button(page, /^Via.*:/)).toContainText(via.name);

  const planning = page.waitForResponse(/journeys\?/);
  await searchJourneys(page, { to: 'Campus' });
  const { journeys } = journeyPageSchema.parse(await (await planning).json());
  const passes = journeys.map(({ legs }) => legs.some(leg => metresBetween(leg.to, via) < 5));
  expect(passes).toEqual(Array(6).fill(true));

  await resultCards(page).first().click();
  await expect(shown(page, via.name)).toBeVisible();
});

test('with no tiles and no location, pins, layers and the list still work', async ({
  page,
  phone,
}) => {
  await phone.set({ tilesFail: true, locationPermission: 'denied' });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Map' }).click();

  await button(page, /^Theaterplatz, Car sharing/).click();
  await button(page, 'Details and booking').click();
  await expect(button(page, 'Book vehicle')).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('checkbox', { name: 'Bikes' }).click();
  await expect(button(page, /Rental bikes/)).toHaveCount(0);

  await button(page, 'Show as a list').click();
  await expect(button(page, /^Marktplatz, .*served by/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Marktplatz, .*served by/).click();
  await button(page, 'All departures').click();
  await expect(page.getByText('Departures · live')).toBeVisible();
});
