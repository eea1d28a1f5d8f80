import { placesApi } from '@halto/contract';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';
import { resultCards, searchJourneys } from './support/planning';

test('finds the last one tonight, and keeps the next day in view', async ({ page, backstage }) => {
  await backstage.setClock('2027-01-05T17:00:00+01:00');
  await page.goto('/');
  await searchJourneys(page, { from: 'Marktplatz', to: 'Steinbach Dorfplatz' });

  await button(page, 'Time: Now').click();
  await page.getByRole('radio', { name: 'Last one tonight' }).click();
  await expect(page.getByText(/^Leave by \d\d:\d\d for the last one tonight/)).toBeVisible();
  await expect(resultCards(page).last()).toContainText('Last one tonight');

  await button(page, 'Later').click();
  await expect(page.getByText(/^Nothing leaves for \d+ h/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Later').scrollIntoViewIfNeeded();
  await expect(button(page, /Tomorrow, Depart/).first()).not.toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeInViewport();
});

test('offers the soonest arrival when a deadline cannot be met', async ({ page, phone }) => {
  await page.goto('/');
  await searchJourneys(page, { from: 'Marktplatz', to: 'Campus' });

  await button(page, 'Time: Now').click();
  await page.getByRole('radio', { name: 'Arrive by' }).click();
  await phone.pickTime({ time: '08:15' });

  await expect(page.getByText('Too late to make it')).toBeVisible();
  await expect(resultCards(page)).toHaveText([/08:09 – 08:27.*08:09 from Marktplatz, platform\sA/]);
  await expectAccessible(page);

  await button(page, 'Show journeys from now').click();
  await expect(resultCards(page)).toHaveCount(6);
});

test('says what has left, and searches again from where the rider is', async ({
  page,
  phone,
  backstage,
}) => {
  await page.goto('/');
  await searchJourneys(page, { to: 'Campus' });
  await expect(resultCards(page).first()).toContainText('from Marktplatz');

  const { places } = await backstage.guest.call(placesApi.search, { query: { q: 'Hauptbahnhof' } });
  await phone.moveTo({ lat: places[0].lat, lon: places[0].lon });
  await backstage.setClock('2027-01-05T09:30:00+01:00');
  await phone.bringToFront();
  await expect(resultCards(page).first()).toContainText(/Left 1 h \d+ min ago/);
  await expectAccessible(page);

  await button(page, 'Search again from now').click();
  await expect(resultCards(page).first()).toContainText(/09:\d\d from Hauptbahnhof/);
});
