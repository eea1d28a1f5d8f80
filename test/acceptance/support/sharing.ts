import { expect, type Page } from '@playwright/test';
import { TEST_CUSTOMER } from '../../../dev/server/sharing/customer';
import { button, shown } from './locators';
import type { Phone } from './phone';

export async function openStation(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Sharing' }).click();
  await button(page, new RegExp(`^${name}, Lindauto`)).click();
}

export async function pickTimes(page: Page, phone: Phone, pickUp: string, back: string) {
  await button(page, /^Pick up:/).click();
  await phone.pickTime({ time: pickUp });
  await button(page, /^Return:/).click();
  await phone.pickTime({ time: back });
}

/** From the Link account screen, through the operator's own pages. */
export async function allowAtOperator(page: Page) {
  await button(page, 'Continue to Lindauto').click();
  await expect(shown(page, /^localhost:\d+$/)).toBeVisible();

  const site = page.frameLocator('iframe');
  await site.getByLabel('E-mail address').fill(TEST_CUSTOMER.email);
  await site.getByLabel('Password').fill(TEST_CUSTOMER.password);
  await site.getByRole('button', { name: 'Sign in' }).click();
  await site.getByRole('button', { name: 'Allow' }).click();
}
