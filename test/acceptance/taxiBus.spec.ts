import { STAFF_EMAIL } from '../../dev/server/settings';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';
import { openTaxiBusForm } from './support/taxiBus';

test('a taxi-bus is booked once, found again and cancelled', async ({ page, backstage, rider }) => {
  await page.goto('/');
  await openTaxiBusForm(page);
  await button(page, 'More passengers').click();
  await expectAccessible(page);
  await button(page, 'Confirm').dblclick();
  await expect(page.getByRole('heading', { name: 'Requested' })).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Taxi-bus bookings').click();
  const booking = button(page, /to Oberried Kirche.*Requested/);
  await expect(booking).toHaveCount(1);
  await expectAccessible(page);

  await booking.click();
  await button(page, 'Cancel booking').click();
  await button(page, 'Yes, cancel it').click();
  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeVisible();

  const mails = async () => (await backstage.inbox()).map(({ to, subject }) => `${to}: ${subject}`);
  await expect.poll(mails).toContain(`${rider.user.email}: Your taxi-bus is cancelled`);
  await expect
    .poll(mails)
    .toContainEqual(expect.stringMatching(`${STAFF_EMAIL}: Taxi-bus .* is cancelled`));
});
