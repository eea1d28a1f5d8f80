import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';

test('a German phone plans a journey in German, and is told where to get off', async ({
  page,
  phone,
  backstage,
}) => {
  await phone.set({ language: 'de', hasMapsKey: false });
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Planen' })).toBeVisible();
  await expect(button(page, 'Von: Mein Standort')).toBeVisible();

  await button(page, 'Nach: Ziel wählen').click();
  await page.getByRole('textbox', { name: 'Nach' }).fill('Universität Nord');
  await button(page, /^Universität Nord,/)
    .first()
    .click();
  await button(page, 'Suchen').click();
  await button(page, /Abfahrt 08:06, .* Minuten, Bus 12, dann S 2, 1 Umstieg, \d,\d0\s€/).click();

  await expect(shown(page, 'Mein Standort')).toBeVisible();
  await expect(shown(page, 'Gleis 2').first()).toBeVisible();
  await expect(shown(page, /^Falls verpasst: /)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Reisebegleitung').click();
  await expect(shown(page, 'Start in')).toBeVisible();
  await backstage.setClock('2027-01-05T08:11:00+01:00');
  await phone.bringToFront();

  await expect
    .poll(() => phone.log('spoke'))
    .toContain('In 2 Minuten aussteigen: Hauptbahnhof. Weiter mit S 2 um 08:18 Uhr ab Gleis 2.');
  await expect(page.getByLabel(/^Ausstieg in 2 Minuten, Hauptbahnhof/)).toBeVisible();
  await expectAccessible(page);
});
