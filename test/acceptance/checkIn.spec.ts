import { checkInApi } from '@halto/contract';
import { addCard, payAt } from '../server/purchases';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';

const BARCODE = { name: 'Barcode: From Marktplatz' };

test('check 8: check-in requirements', async ({ page, phone, rider }) => {
  await phone.set({ locationPermission: 'whileUsing' });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Tickets' }).click();
  await page.getByRole('tab', { name: 'Check in' }).click();

  await button(page, 'Check in').click();
  await expect(page.getByRole('dialog')).toContainText('Set location to “Always”');
  await button(page, 'Not now').click();
  await expectAccessible(page);
  expect((await rider.call(checkInApi.list)).trips).toEqual([]);

  await button(page, 'Check in').click();
  await button(page, 'Continue').click();
  await button(page, 'Add one now').click();
  await button(page, 'Add a payment method').click();
  await button(page, 'Test card that approves').click();
  await expect(button(page, /^Remove/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Check in').click();
  await expect(page.getByRole('img', BARCODE)).toBeVisible();
  await expectAccessible(page);
});

test.describe('beside the development panel', () => {
  test.use({ viewport: { width: 1100, height: 880 } });

  test('a played ride ends by itself and is billed', async ({ page, phone, rider, backstage }) => {
    await addCard(rider, payAt(backstage));
    await phone.set({ locationPermission: 'always' });
    await page.goto('/');
    const app = page.frameLocator('iframe[title=Halto]');
    await app.getByRole('tab', { name: 'Tickets' }).click();
    await app.getByRole('tab', { name: 'Check in' }).click();
    await app.getByRole('button', { name: 'Check in', exact: true }).click();
    await expect(app.getByRole('img', BARCODE)).toBeVisible();

    // Plan lists the stops near the phone, so it is where a trail would leak.
    await app.getByRole('tab', { name: 'Plan' }).click();
    const calls: string[] = [];
    page.on('request', request => {
      if (request.frame() !== page.mainFrame())
        calls.push(`${request.url()} ${request.postData()}`);
    });
    await page.getByLabel('Ride to').fill('Waldheim');
    await button(page, 'Play ride').click();
    await expect
      .poll(() => phone.log('notified'), { timeout: 45_000 })
      .toEqual([expect.stringMatching(/Your trip ended at Waldheim at 08:3\d/)]);
    await expect(button(page, 'Play ride')).toBeEnabled();
    const duringTrip = calls.slice(0, calls.findIndex(call => call.includes('/end ')) + 1).join();
    expect(duringTrip).toContain('lindach:hauptbahnhof');
    expect(duringTrip, 'any latitude beyond the start').not.toMatch(/(?<!\d:)49\.5(?!50)\d/);

    await app.getByRole('tab', { name: 'Tickets' }).click();
    await expect(app.getByLabel(/^Marktplatz to Waldheim, .*€4.60, Provisional/)).toBeVisible();

    await button(page, '+1 day').click();
    await expect(app.getByLabel(/^Marktplatz to Waldheim, .*€4.60, Billed/)).toBeVisible();
    expect(await rider.call(checkInApi.list)).toMatchObject({
      owedCents: 0,
      trips: [{ status: 'billed', fareCents: 460 }],
    });
  });
});
