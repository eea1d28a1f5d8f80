import { metresBetween, placesApi } from '@halto/contract';
import { START_POSITION } from '../../dev/demo-region/landmarks';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';
import { choosePlace, resultCards, searchJourneys } from './support/planning';

test('check 1: nearby stops', async ({ page, backstage }) => {
  const { lat, lon } = START_POSITION;
  const { stops } = await backstage.guest.call(placesApi.stopsInBox, {
    query: { bbox: [lon - 0.03, lat - 0.02, lon + 0.03, lat + 0.02] },
  });
  const expected = stops
    .map(stop => ({ name: stop.name, metres: metresBetween(START_POSITION, stop) }))
    .filter(stop => stop.metres <= 1000)
    .sort((one, other) => one.metres - other.metres);
  expect(expected.length).toBeGreaterThan(3);
  expect(expected.length).toBeLessThan(stops.length);

  await page.goto('/');

  await expect(button(page, /metres?, served by/)).toContainText(expected.map(stop => stop.name));
  await expect(button(page, /metres?, served by/)).toHaveCount(expected.length);
  await expectAccessible(page);
});

test('check 3: step-free preference', async ({ page, phone }) => {
  await phone.set({ hasMapsKey: false });
  await page.goto('/');
  await searchJourneys(page, { from: 'Marktplatz', to: 'Steinbach Dorfplatz' });

  async function hasLegWithSteps() {
    for (const card of await resultCards(page).all()) {
      await card.click();
      await expect(button(page, /^Leave /).first()).toBeVisible();
      const marked = await page.getByText(/not step-free/i).count();
      await button(page, 'Back').click();
      if (marked > 0) return true;
    }
    return false;
  }
  expect(await hasLegWithSteps()).toBe(true);

  await button(page, 'Preferences').click();
  await page.getByRole('switch', { name: 'Step-free only' }).click();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await expect(resultCards(page)).toHaveCount(6);
  expect(await hasLegWithSteps()).toBe(false);
});

test('plans from door to door and reads the legs', async ({ page, phone, backstage }) => {
  await page.clock.install();
  await page.goto('/');
  await choosePlace(page, 'From', 'Lindenstraße 14');

  await button(page, 'Depart now').click();
  await page.getByRole('radio', { name: 'Depart at' }).click();
  await phone.pickTime({ time: '08:05' });

  await button(page, 'Search').click();
  await page.getByRole('textbox', { name: 'To' }).fill('universitaet nord');
  await expect(button(page, /^Universität Nord, University/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Universität Nord, University/).click();

  await expect(resultCards(page)).toHaveCount(6);
  await expectAccessible(page);
  await button(page, 'Later').click();
  await button(page, 'Earlier').click();
  await expect(resultCards(page)).toHaveCount(18);

  const chosen = button(page, /Depart 08:0[5-9].*Bus 12 then S 2, 1 transfer, €3.40/);
  await chosen.click();
  await expect(button(page, /^Leave Marktplatz at 08:09, on time, Platform/)).toBeVisible();
  await expect(button(page, 'Leave Hauptbahnhof at 08:18, on time, Platform 2')).toBeVisible();
  await expect(page.getByText(/^If you miss it: .+ at 08:\d\d, arrive 08:\d\d$/)).toBeVisible();
  await expect(page.getByText('Zone 100 to 110 · valid for 90 min')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Map of the journey' })).toBeVisible();

  await button(page, /^Walk .* to Marktplatz$/).click();
  await expect(page.getByText('Start along Lindenstraße')).toBeVisible();
  await expectAccessible(page);

  await backstage.control('PUT', '/live/runs/lindach:12-0-0758', { delayMinutes: 9 });
  await page.clock.fastForward(30_000);
  await expect(page.getByText('You will miss S 2 at Hauptbahnhof')).toBeVisible();
  await expect(page.getByText('Start along Lindenstraße')).toBeVisible();

  await button(page, 'Find another way').click();
  await expect(button(page, /Arrive \d\d:\d\d, /).first()).toBeVisible();
});

test('a refresh keeps the opened pages, and the place in them', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await searchJourneys(page, { from: 'Marktplatz', to: 'Campus' });
  await button(page, 'Later').click();
  await button(page, 'Earlier').click();
  await expect(resultCards(page)).toHaveCount(18);

  const card = await resultCards(page).nth(14).elementHandle();
  await card!.scrollIntoViewIfNeeded();
  const place = await card!.boundingBox();
  let answers = 0;
  page.on('requestfinished', request => (answers += Number(request.url().includes('/journeys?'))));

  await page.clock.fastForward(30_000);

  // Two pages in each direction.
  await expect.poll(() => answers).toBeGreaterThanOrEqual(4);
  await page.clock.runFor(1000);
  await expect(resultCards(page)).toHaveCount(18);
  expect(await card!.boundingBox()).toEqual(place);
});
