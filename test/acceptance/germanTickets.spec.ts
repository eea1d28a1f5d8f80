import { checkInApi } from '@halto/contract';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';

test('a German phone buys a ticket, subscribes and checks in, with the terms at hand', async ({
  page,
  phone,
  rider,
}) => {
  const terms = page.getByRole('link', { name: 'AGB' });
  const openTab = (name: string) => page.getByRole('tab', { name, exact: true }).click();
  await phone.set({ language: 'de', hasMapsKey: false, locationPermission: 'always' });
  await page.goto('/');

  await button(page, /^Nach:/).click();
  await page.getByRole('textbox', { name: 'Nach' }).fill('Campus');
  await button(page, /^Campus,/)
    .first()
    .click();
  await button(page, 'Suchen').click();
  await button(page, /Abfahrt \d\d:\d\d, .*€/)
    .first()
    .click();
  await button(page, 'Ticket kaufen').click();
  await expect(terms).toBeVisible();
  await button(page, /^Für 3,40\s€ kaufen/).click();
  await button(page, 'Test card that approves').click();
  await expect(page.getByRole('img', { name: 'Barcode: Einzelticket' })).toBeVisible();

  await button(page, 'Meine Tickets öffnen').click();
  await openTab('Abo');
  await expect(terms).toBeVisible();
  await page.getByRole('radio', { name: 'Februar 2027' }).click();
  await button(page, /^Abo für 63,00\s€ kaufen/).click();
  await button(page, 'Test card that approves').click();
  await expect(shown(page, 'Noch nicht gültig')).toBeVisible();
  await button(page, 'Abo kündigen').click();
  await button(page, 'Jetzt kündigen').click();
  await expect(shown(page, /„Bundesweites Monatsticket, Februar 2027“/)).toBeVisible();

  await openTab('Check-in');
  await expect(terms).toBeVisible();
  await button(page, 'Einchecken').click();
  await expect(shown(page, 'Eingecheckt')).toBeVisible();
  await expectAccessible(page);
  expect((await rider.call(checkInApi.list)).trips).toMatchObject([{ status: 'active' }]);
});
