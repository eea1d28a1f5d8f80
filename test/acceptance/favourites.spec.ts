import { favouritesApi, preferencesApi } from '@halto/contract';
import { errands, favourites } from '../fixtures/favourites';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';
import { resultCards, searchJourneys } from './support/planning';

test.beforeEach(({ phone }) => phone.set({ hasMapsKey: false }));

test('check 5: favourite limits', async ({ page, rider }) => {
  await rider.call(favouritesApi.replace, { body: { favourites: errands(50), revision: 0 } });
  await page.goto('/');
  await searchJourneys(page, { to: 'Campus' });
  await resultCards(page).first().click();

  await button(page, 'Save favourite').click();
  await expect(page.getByRole('alert')).toContainText('limit of 50 favourites');
  expect((await rider.call(favouritesApi.read)).revision).toBe(1);

  await button(page, 'Show favourites').click();
  await expect(page.getByText('50 of 50 saved')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Edit Errand 50').click();
  await button(page, 'Delete favourite').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('49 of 50 saved')).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Lectures');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Saved as a favourite').click();
  await expect(page.getByRole('alert')).toContainText('already a favourite: “Lectures”');
  expect((await rider.call(favouritesApi.read)).favourites).toHaveLength(50);
});

test('one tap plans a favourite whose stop id now names another stop', async ({ page, rider }) => {
  const { lectures } = favourites;
  const outdated = { ...lectures, from: { ...lectures.from, id: 'lindach:seestadt' }, via: null };
  await rider.call(favouritesApi.replace, { body: { favourites: [outdated], revision: 0 } });
  await page.goto('/');

  await button(page, /^Lectures/).click();
  await resultCards(page).first().click();

  await expect(button(page, /^Leave Marktplatz/)).toBeVisible();
});

test('preferences come from the account, and a change made offline reaches it', async ({
  page,
  phone,
  rider,
}) => {
  await rider.call(preferencesApi.change, { body: { stepFree: true, walkSpeed: 'slow' } });
  await page.goto('/');
  await button(page, /^Preferences/).click();
  const stepFree = page.getByRole('switch', { name: 'Step-free only' });
  await expect(stepFree).toBeChecked();

  await phone.set({ online: false });
  await stepFree.click();
  await page.reload();
  await phone.set({ online: true });

  await expect
    .poll(() => rider.call(preferencesApi.read))
    .toMatchObject({ preferences: { stepFree: false, walkSpeed: 'slow' } });
});
