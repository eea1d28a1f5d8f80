import type { Page } from '@playwright/test';
import { CAR_STATION_SITES } from '../../dev/demo-region/landmarks';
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

test('find by time, book, unlock, report a problem, way back, return', async ({
  page,
  phone,
  rider,
  backstage,
}) => {
  const site = (id: string) => CAR_STATION_SITES.find(station => station.id === id)!.position;
  async function setClock(time: string) {
    await backstage.setClock(`2027-01-09T${time}:00+01:00`);
    await phone.bringToFront();
  }
  await linkAccount(rider, TEST_CUSTOMER);
  await page.goto('/');
  await page.getByRole('tab', { name: 'Sharing' }).click();

  await button(page, 'Find a car').click();
  await button(page, /^Pick up:/).click();
  await phone.pickTime({ date: '2027-01-09', time: '12:00' });
  await page.getByRole('checkbox', { name: 'Van', exact: true }).click();
  await expect(button(page, /^Renault Zoe/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, /^VW Caddy.*€8\.00.*Theaterplatz/).click();
  await button(page, 'Confirm booking').click();
  await expect(shown(page, 'Confirmed')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await setClock('11:35');
  await button(page, /^Your car is ready at 12:00/).click();
  await phone.moveTo(site('theaterplatz'));
  await setClock('12:01');
  await expect(page.getByRole('group', { name: /^Key safe PIN, 4 8/ })).toBeVisible();
  await button(page, 'Unlock car').click();
  await button(page, 'Unlock and start').click();
  await expect(shown(page, 'Car unlocked')).toBeVisible();

  await button(page, 'Known damage (2)').click();
  await expect(shown(page, /^Bumper: scratch/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Report new damage').click();
  await page.getByRole('textbox', { name: 'Describe it' }).fill('The left mirror is cracked.');
  await expectAccessible(page);
  await button(page, 'Send to Lindauto').dblclick();
  await expect(shown(page, /^Sent today 12:0\d: New damage/)).toBeVisible();

  await phone.moveTo(site('campus'));
  await setClock('13:25');
  await expect(shown(page, /^Set off by 13:[34]\d/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Way back to the station').click();
  await expect(shown(page, 'Park at Theaterplatz')).toBeVisible();
  await setClock('13:56');
  await expect(shown(page, /^You cannot be back before 14:/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep the car longer').click();
  await button(page, /^Extend until 14:[13]/).click();
  await phone.moveTo(site('theaterplatz'));
  await expect(shown(page, 'You are at Theaterplatz')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Return car').click();
  await button(page, 'Lock and return').click();
  await expect(shown(page, 'Returned')).toBeVisible();
  await expect(page.getByRole('group', { name: /^Key safe PIN, 4 8/ })).toHaveCount(0);
  expect(await bookingsAtOperator(backstage)).toMatchObject([
    { state: 'FINISHED', reports: ['The left mirror is cracked.'] },
  ]);
});

test("a car is booked in German, with the operator's words, reminders and mail", async ({
  page,
  phone,
  rider,
  backstage,
}) => {
  await linkAccount(rider, TEST_CUSTOMER);
  await phone.set({ language: 'de' });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Sharing' }).click();

  await button(page, 'Auto finden').click();
  await button(page, /^Abholung:/).click();
  await phone.pickTime({ date: '2027-01-09', time: '14:00' });
  await page.getByRole('checkbox', { name: 'Kleinwagen' }).click();
  await button(page, /^Renault Zoe.*280 Kilometer Reichweite.*4,80\s€.*Theaterplatz/).click();
  await expect(shown(page, /^25 km à 0,28\s€\/km$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Zahlungspflichtig buchen').click();

  for (const text of ['Bestätigt', 'Sa, 9. Jan. 14:00', /^Beginnt in 4 Tagen/, /^Die Ladekarte/])
    await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page);
  await expectReminders(phone, 'Ihr Auto ist ab 14:00 bereit', 'Auto bis 16:00 zurückgeben');

  await backstage.runJobs();
  await expect.poll(backstage.inbox).toContainEqual(
    expect.objectContaining({
      to: rider.user.email,
      subject: 'Ihr Auto ist gebucht',
      text: expect.stringMatching(/Abholung: Sa, 9\. Jan\. 2027, 14:00.*11,80\s€ für 25 km/s),
    }),
  );
});
