import { expect, type Page } from '@playwright/test';
import { button } from './locators';
import { searchJourneys } from './planning';

/** From the Plan screen to the booking form of the first taxi-bus to Oberried Kirche. */
export async function openTaxiBusForm(page: Page) {
  await searchJourneys(page, { from: 'Marktplatz', to: 'Oberried Kirche' });
  await button(page, 'Book taxi-bus').first().click();
}

/** Takes a signed-in rider from the Plan screen to the status of a new request. */
export async function requestTaxiBus(page: Page) {
  await openTaxiBusForm(page);
  await button(page, 'Confirm').click();
  await expect(page.getByRole('heading', { name: 'Requested' })).toBeVisible();
}
