import { expect, type Page } from '@playwright/test';
import { button } from './locators';

export function resultCards(page: Page) {
  return button(page, /Depart \d\d:\d\d, arrive/);
}

/** Fills a field of the Plan form with the best match that begins with `name`. */
export async function choosePlace(page: Page, field: 'From' | 'Via' | 'To', name: string) {
  await button(page, new RegExp(`^${field}( \\(optional\\))?:`)).click();
  await page.getByRole('textbox', { name: field }).fill(name);
  await button(page, new RegExp(`^${name},`))
    .first()
    .click();
}

/** From the Plan screen to Results. With no `from`, the journey starts at the phone's position. */
export async function searchJourneys(page: Page, { from, to }: { from?: string; to: string }) {
  if (from) await choosePlace(page, 'From', from);
  await choosePlace(page, 'To', to);
  await button(page, 'Search').click();
  await expect(resultCards(page).first()).toBeVisible();
}
