import type { Page } from '@playwright/test';
import { TEST_CUSTOMER } from '../../dev/server/sharing/customer';
import { linkAccount } from '../operator/consent';
import { newEmail, type SignedInClient } from '../server/apiClient';
import type { Backstage } from './support/backstage';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';
import type { Phone } from './support/phone';
import { searchJourneys } from './support/planning';
import { allowAtOperator, openStation, pickTimes } from './support/sharing';

test.beforeEach(({ phone }) => phone.set({ hasMapsKey: false }));

async function reviewTheZoe(page: Page, phone: Phone, rider: SignedInClient) {
  await linkAccount(rider, TEST_CUSTOMER);
  await page.goto('/');
  await openStation(page, 'Theaterplatz');
  await pickTimes(page, phone, '14:00', '17:00');
  await button(page, 'Book vehicle').click();
  await expect(button(page, 'Confirm booking')).toBeEnabled();
}

async function bookingsAtOperator(backstage: Backstage) {
  return (await backstage.control('GET', '/operator')).bookings;
}

function expectReminders(phone: Phone, ...titles: string[]) {
  return expect
    .poll(async () => (await phone.read()).scheduled.map(({ notification }) => notification.title))
    .toEqual(titles);
}

test('check 11: car-sharing link', async ({ page, rider }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Sharing' }).click();
  await expect(button(page, /^Theaterplatz, Lindauto/)).toBeVisible();
  await expectAccessible(page);
  await openStation(page, 'Theaterplatz');
  await expect(button(page, 'Link account')).toBeVisible();
  await expect(button(page, 'Book vehicle')).toBeEnabled();
  await expectAccessible(page);

  await button(page, 'Book vehicle').click();

  await expect(shown(page, 'Link your Lindauto account')).toBeVisible();
  await expect(shown(page, `Signed in as ${rider.user.email}`)).toBeVisible();
  await expectAccessible(page);
});

test('a guest signs in, links and books the car that they chose', async ({
  page,
  phone,
  backstage,
}) => {
  const email = newEmail();
  await page.goto('/');
  await openStation(page, 'Theaterplatz');
  await pickTimes(page, phone, '14:00', '17:00');
  await page.getByRole('radio', { name: /^VW Caddy.*€12\.00/ }).click();
  await button(page, 'Book vehicle').click();

  await button(page, 'Sign in to Halto first').click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await button(page, 'Send code').click();
  await expect(shown(page, 'Check your e-mail')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Code' }).fill(await backstage.codeFor(email));
  await allowAtOperator(page);

  await page.getByRole('radio', { name: '50 km' }).click();
  await expect(shown(page, '€29.50')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Confirm booking').dblclick();

  for (const text of ['Confirmed', 'VW Caddy', 'Today 14:00', 'Today 17:00', '€29.50'])
    await expect(shown(page, text)).toBeVisible();
  await expect(shown(page, /We will remind you 30 min before\./)).toBeVisible();
  await expectAccessible(page);
  expect(await bookingsAtOperator(backstage)).toHaveLength(1);

  await phone.set({ online: false });
  await page.reload();
  await page.getByRole('tab', { name: 'Sharing' }).click();
  await button(page, /^VW Caddy, Confirmed/).click();
  await expect(shown(page, 'LI-LA 310')).toBeVisible();
});

test('the link expires at Confirm, and the same booking completes after linking again', async ({
  page,
  phone,
  backstage,
  rider,
}) => {
  await reviewTheZoe(page, phone, rider);
  await backstage.control('POST', '/operator/expire-links');

  await button(page, 'Confirm booking').click();
  await expect(shown(page, 'Your Lindauto link has expired')).toBeVisible();
  await expect(shown(page, 'Renault Zoe, today 14:00 – 17:00')).toBeVisible();
  await allowAtOperator(page);
  await expect(shown(page, 'Your Lindauto account is linked')).toBeVisible();
  await button(page, 'Confirm booking').click();

  for (const text of ['Confirmed', 'Renault Zoe', 'Today 14:00', 'Today 17:00'])
    await expect(shown(page, text)).toBeVisible();
  expect(await bookingsAtOperator(backstage)).toHaveLength(1);

  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(button(page, /^Lindauto.*Linked$/)).toBeVisible();
  await expectAccessible(page);
});

test('a booking is changed, extended and cancelled, and its reminders follow', async ({
  page,
  phone,
  backstage,
  rider,
}) => {
  await reviewTheZoe(page, phone, rider);
  await button(page, 'Confirm booking').click();
  await expectReminders(phone, 'Your car is ready at 14:00', 'Return your car by 17:00');

  await button(page, 'Change times').click();
  await pickTimes(page, phone, '18:00', '20:00');
  await expect(shown(page, 'This car is taken today 19:30 – 22:00.')).toBeVisible();
  await button(page, 'Confirm new times').click();
  await expect(shown(page, /Your booking is unchanged/)).toBeVisible();
  await expectAccessible(page);

  await pickTimes(page, phone, '09:00', '11:00');
  await button(page, 'Confirm new times').click();
  await expectReminders(phone, 'Your car is ready at 09:00', 'Return your car by 11:00');

  await button(page, 'Extend booking').click();
  await page.getByRole('radio', { name: '+1 h' }).click();
  await button(page, 'Extend until 12:00').click();
  await expectReminders(phone, 'Your car is ready at 09:00', 'Return your car by 12:00');

  await button(page, 'Cancel booking').click();
  await button(page, 'Cancel for €3.60').click();
  await expect(shown(page, 'You cancelled this booking.')).toBeVisible();
  await expect(shown(page, '€3.60')).toBeVisible();
  await expectReminders(phone);
  expect(await bookingsAtOperator(backstage)).toMatchObject([{ state: 'CANCELLED' }]);
});

test('a shared car from the results is booked, unlocked and returned', async ({ page, rider }) => {
  await linkAccount(rider, TEST_CUSTOMER);
  await page.goto('/');
  await searchJourneys(page, { to: 'Universität Nord' });
  await button(page, /^Drive a shared car/).click();
  await button(page, 'Book vehicle').click();

  await expect(button(page, 'Pick up: Today 08:00')).toBeVisible();
  await expect(button(page, /^Return: Today 09:[34]/)).toBeVisible();
  await button(page, 'Book vehicle').click();
  await expect(page.getByRole('textbox', { name: /^Kilometres/ })).toHaveValue(/^1\d$/);
  await button(page, 'Confirm booking').click();

  await button(page, 'Unlock car').click();
  await button(page, 'Unlock and start').click();
  await expect(shown(page, 'Car unlocked')).toBeVisible();
  await button(page, 'Return car').click();
  await button(page, 'Lock and return').click();

  await expect(shown(page, 'Returned')).toBeVisible();
  await expect(shown(page, 'Billed by')).toBeVisible();
});
