import { newEmail } from '../server/apiClient';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';

test("a German phone reads the publisher's pages, and signs in by a German mail", async ({
  page,
  phone,
  backstage,
}) => {
  const email = newEmail();
  await phone.set({ language: 'de' });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Konto' }).click();
  await button(page, 'Impressum').click();
  await button(page, 'Anmelden').click();
  await page.getByRole('link', { name: 'AGB' }).click();
  await expectAccessible(page);
  expect((await phone.log('opened')).sort()).toEqual([
    'https://example.org/lindach/imprint',
    'https://example.org/lindach/terms',
  ]);

  await page.getByRole('textbox', { name: 'E-Mail-Adresse' }).fill(email);
  await button(page, 'Code senden').click();
  await expect(shown(page, 'Code eingeben')).toBeVisible();
  const mail = (await backstage.inbox()).find(({ to }) => to === email);
  const [, code] = mail.text.match(/^Ihr Code lautet (\d{6})\./);

  const field = page.getByRole('textbox', { name: 'Code' });
  await field.fill(code === '000000' ? '111111' : '000000');
  await expect(shown(page, /^Der Code stimmt nicht/)).toBeVisible();
  await field.fill(code);
  await expect(button(page, 'Abmelden')).toBeVisible();
});
