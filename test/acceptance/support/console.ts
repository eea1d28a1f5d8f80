import { expect, type Page } from '@playwright/test';
import { STAFF_EMAIL } from '../../../dev/server/settings';
import type { Backstage } from './backstage';
import { button } from './locators';

/** Signs staff in, in a page beside the rider's. `onStep` sees each sign-in page. */
export async function openConsole(
  riders: Page,
  backstage: Backstage,
  onStep?: (staff: Page) => Promise<void>,
) {
  const staff = await riders.context().newPage();

  await staff.goto('/api/console');
  await staff.getByLabel('E-mail address').fill(STAFF_EMAIL);
  await onStep?.(staff);
  await button(staff, 'Send code').click();

  await expect(() => backstage.codeFor(STAFF_EMAIL)).toPass({ intervals: [50] });
  await staff.getByLabel('Code').fill(await backstage.codeFor(STAFF_EMAIL));
  await onStep?.(staff);
  await button(staff, 'Sign in').click();

  await expect(staff.getByRole('heading', { name: 'Conversations' })).toBeVisible();
  return staff;
}

export async function openSection(staff: Page, name: string) {
  await staff.getByRole('navigation').getByRole('link', { name }).click();
  await expect(staff).toHaveTitle(`${name} · Halto service`);
  await staff.waitForLoadState();
}
