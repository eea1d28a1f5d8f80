import { taxiBusApi } from '@halto/contract';
import { STAFF_EMAIL } from '../../dev/server/settings';
import { openConsole, openSection } from './support/console';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';
import { openTaxiBusForm, requestTaxiBus } from './support/taxiBus';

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

test('a confirmed booking opens offline, and is off once its run is cancelled', async ({
  page,
  phone,
  backstage,
  rider,
}) => {
  await page.goto('/');
  await requestTaxiBus(page);
  const staff = await openConsole(page, backstage);
  await openSection(staff, 'Taxi-bus');
  await button(staff, 'Confirm').click();
  await staff.getByText('Withdraw the confirmation').click();
  await expectAccessible(staff);
  await staff.close();
  await phone.bringToFront();
  await expect(page.getByRole('heading', { name: 'Confirmed' })).toBeVisible();

  await phone.set({ online: false });
  await page.reload();
  await page.getByRole('tab', { name: 'Account' }).click();
  await button(page, 'Taxi-bus bookings').click();
  await button(page, /to Oberried Kirche.*Confirmed/).click();
  await expect(page.getByText('Be at Mühlhausen Bahnhof by 08:46.')).toBeVisible();

  const read = async () => (await rider.call(taxiBusApi.list)).bookings[0];
  await backstage.control('PUT', `/live/runs/${(await read()).tripId}`, { cancelled: true });
  await expect.poll(() => backstage.runJobs().then(read)).toMatchObject({ status: 'cancelled' });
  await phone.set({ online: true });
  await expect(page.getByRole('heading', { name: 'Cancelled' })).toBeVisible();
  await expect(
    page.getByText('The operator has cancelled this run.', { exact: true }),
  ).toBeVisible();
});
