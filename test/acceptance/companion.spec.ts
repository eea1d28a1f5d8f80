import { isRide, journeysApi } from '@halto/contract';
import type { Page } from '@playwright/test';
import { released } from '../released';
import { expect, expectAccessible, test as base } from './support/fixtures';
import { button, shown } from './support/locators';
import { searchJourneys } from './support/planning';

const at = (time: string) => `2027-01-05T${time}+01:00`;

const ways = (page: Page) => button(page, /Arrive \d\d:\d\d, /);

/** On Journey detail: bus 12 from Marktplatz at 08:09 to Hauptbahnhof at 08:13, then S 2 at 08:18. */
const test = base.extend({
  async commute({ page, phone, backstage, rider }, provide) {
    const tokens = new Set<string | undefined>();
    page.on('request', request => {
      if (/\/api\/(journeys|runs)/.test(request.url())) tokens.add(request.headers().authorization);
    });

    await phone.set({ hasMapsKey: false });
    await page.clock.install();
    await page.goto('/');
    await searchJourneys(page, { to: 'Universität Nord' });
    const answer = page.waitForResponse('**/api/journeys/*');
    await button(page, /Depart 08:06.*Bus 12 then S 2/).click();
    const [bus, train] = (await (await answer).json()).legs.filter(isRide);

    let isGuided = false;

    /** The app reads the server's clock and live times when it comes to the front. */
    async function look() {
      const answers = ['region', 'journeys/*'].map(path => page.waitForResponse(`**/api/${path}`));
      // Journey detail does not ask again for an answer that is a few seconds old.
      if (!isGuided) await page.clock.fastForward(10_000);
      await phone.bringToFront();
      await Promise.all(answers);
    }

    await provide({
      bus,
      train,
      async startCompanion() {
        isGuided = true;
        await button(page, 'Start companion').click();
        await expect(shown(page, 'Leave in')).toBeVisible();
      },
      async reach(time: string, place?) {
        await backstage.setClock(at(time));
        await look();
        await expect
          .poll(() =>
            page.evaluate(
              () => JSON.parse(localStorage['halto.region']).state.clockOffsetMs + Date.now(),
            ),
          )
          .toBeGreaterThan(Date.parse(at(time)));
        if (place) await phone.moveTo(place);
      },
      async change(ride, change: object) {
        await backstage.control('PUT', `/live/runs/${ride.tripId}`, change);
        await look();
      },
      hears: (words: RegExp) =>
        expect.poll(() => phone.log('spoke')).toContainEqual(expect.stringMatching(words)),
    });

    expect((await phone.read()).token).toBe(rider.token);
    expect(tokens, 'no journey or position goes with the account').toEqual(new Set([undefined]));
  },
});

test('check 12: companion alert', async ({ page, phone, commute }) => {
  await commute.startCompanion();

  await commute.reach('08:10:00');
  await expect.poll(() => phone.log('spoke')).toEqual([expect.stringMatching(/^Ride Bus 12/)]);
  expect(await phone.log('vibrated')).toHaveLength(1);

  await commute.reach('08:11:00');
  await commute.hears(
    /^Get off at Hauptbahnhof in 2 minutes. Change to S 2, at 08:18 from Platform 2.$/,
  );
  expect(await phone.log('vibrated')).toHaveLength(2);
  await expect(page.getByLabel(/^Get off in 2 minutes, Hauptbahnhof/)).toBeVisible();
  await expectAccessible(page);
});

test('with the train cancelled, Journey detail finds a way on from the station', async ({
  page,
  commute,
}) => {
  await commute.reach('08:13:00', commute.bus.to);
  await commute.change(commute.train, { cancelled: true });
  await expect(shown(page, 'S 2 is cancelled')).toBeVisible();
  await button(page, 'Find another way').click();

  await expect(shown(page, 'From Hauptbahnhof, 08:13')).toBeVisible();
  await expect(ways(page).first()).toHaveAccessibleName(/minutes later, Take .* from Hauptbahnhof/);
  await expectAccessible(page);
  await ways(page).first().click();
  await expect(button(page, 'Start companion')).toBeVisible();
});

for (const [change, action] of [
  [{ cancelled: true }, 'You need another way'],
  [{ delayMinutes: 4 }, 'Board in'],
] as const) {
  test(`waiting for a bus with ${Object.keys(change)}, the search starts at the stop`, async ({
    page,
    commute,
  }) => {
    await commute.startCompanion();
    await commute.reach('08:08:00', commute.bus.from);
    await commute.change(commute.bus, change);
    await expect(shown(page, /is cancelled|to spare for your transfer|may miss/)).toBeVisible();
    await expect(shown(page, action)).toBeVisible();
    await button(page, 'Find another way').click();

    await expect(shown(page, 'From Marktplatz, 08:08')).toBeVisible();
    await expect(button(page, /Arrive 08:37, .* Bus 33, Leave in 4 minutes/)).toBeVisible();
  });
}

test('a rider who re-plans on board stays on, and is told when to get off', async ({
  page,
  phone,
  commute,
}) => {
  await commute.startCompanion();
  await commute.reach('08:09:00', commute.bus.from);
  await commute.reach('08:10:30', commute.bus.intermediateStops[0]);
  await commute.change(commute.train, { cancelled: true });
  await commute.hears(/^S 2 is cancelled/);
  await button(page, 'Find another way').click();
  await expect(page.getByRole('radio', { name: 'I am on Bus 12' })).toBeChecked();

  const answer = page.waitForResponse('**/api/journeys/*');
  await button(page, /Stay on until/)
    .first()
    .click();
  const [ride] = (await (await answer).json()).legs;
  await commute.reach('08:13:00', commute.bus.to);
  await expect(
    page.getByLabel(new RegExp(`^Get off in \\d+ minutes, ${ride.to.name}`)),
  ).toBeVisible();

  const time = new Date(Date.parse(ride.plannedArr) - 90_000).toLocaleTimeString('de', {
    timeZone: 'Europe/Berlin',
  });
  await commute.reach(time, ride.intermediateStops.at(-1));
  await commute.hears(new RegExp(`^Get off at ${ride.to.name}`));
  expect((await phone.log('spoke')).join()).not.toContain('Get off at Hauptbahnhof');
});

test('a rider who stays at the stop is asked, and gets the next departure', async ({
  page,
  phone,
  commute,
}) => {
  await commute.startCompanion();
  await commute.reach('08:08:50', commute.bus.from);
  await commute.reach('08:10:00');
  await commute.reach('08:11:20');

  await commute.hears(/^Missed it\? Bus 12 left at 08:09. Instead: .* at 08:\d\d, arrive/);
  await expect(button(page, 'I am on it')).toBeVisible();
  await expectAccessible(page);
  expect((await phone.log('spoke')).join()).not.toMatch(/Ride|Get off/);
});

test('the legs of a journey can be acted on', async ({ page, phone, commute }) => {
  await button(page, 'Share this journey').click();
  expect(await phone.log('shared')).toEqual([
    expect.stringContaining('08:18 S 2 from Hauptbahnhof'),
  ]);

  await button(page, /^Whole run of Bus 12/).click();
  await expect(button(page, /on your way/)).toHaveCount(commute.bus.intermediateStops.length + 2);
  await expect(button(page, /the vehicle is about here/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, /If you miss it/).click();
  await expect(page.getByRole('heading', { name: /^08:06 – 08:[45]/ })).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Other departures from Marktplatz').click();
  await expect(page.getByRole('radio', { name: /^08:09, on time, Bus 12/ })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio').last().click();
  await expect(page.getByRole('heading', { name: /^08:[12]\d – / })).toBeVisible();
});

test('a trip that the companion of release 67346ed stored carries on, and can be re-planned', async ({
  page,
  phone,
  backstage,
  upgradedRider,
}) => {
  const { id } = released.phone['halto.companion'].state.journey;
  const { legs } = await upgradedRider.call(journeysApi.read, { params: { id } });
  const train = legs.findLast(isRide);

  await phone.set({ hasMapsKey: false, hasFix: false });
  await page.goto('/');
  await button(page, /open companion/).click();
  await button(page, 'Find another way').click();
  await expect(button(page, /Get off at Hauptbahnhof/).first()).toBeVisible();
  expect(await phone.log('spoke'), 'what it had said is not repeated').toEqual([]);

  await backstage.setClock(new Date(Date.parse(train.plannedArr) - 90_000));
  await phone.bringToFront();
  await expect
    .poll(() => phone.log('spoke'))
    .toEqual([expect.stringMatching(/^Get off at Campus/)]);
});
