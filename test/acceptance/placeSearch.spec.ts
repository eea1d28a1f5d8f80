import { favouritesApi } from '@halto/contract';
import { favourites } from '../fixtures/favourites';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';
import { resultCards } from './support/planning';

test('place search owns up to an unmapped number, and offers the places of favourites', async ({
  page,
  rider,
}) => {
  await rider.call(favouritesApi.replace, {
    body: { favourites: [favourites.work, favourites.lectures], revision: 0 },
  });
  await page.goto('/');
  await button(page, /^To:/).click();
  const field = page.getByRole('textbox', { name: 'To' });

  await field.fill('Lindenstraße 999');
  await expect(button(page, /^Lindenstraße, Number 999 is not on our map/).first()).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Clear text').click();
  await button(page, 'Technologiepark, Stop, Work').click();
  await button(page, 'Search').click();
  await expect(resultCards(page).first()).toBeVisible();
});
