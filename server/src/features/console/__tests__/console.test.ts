import { accountApi, chatApi, deletionApi, subscriptionsApi, taxiBusApi } from '@halto/contract';
import { addDays, addHours } from 'date-fns';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import type { SignedInClient } from '../../../../../test/server/apiClient';
import { checkIn, checkOut } from '../../../../../test/server/checkIns';
import { signInAsStaff, visitConsole } from '../../../../../test/server/console';
import { addCard, buyTicket, subscribe } from '../../../../../test/server/purchases';
import { startShop, type Shop } from '../../../../../test/server/sales';
import { bookTaxiBus } from '../../../../../test/server/taxiBus';
import { TEST_START } from '../../../../../test/server/testDay';
import { checkInTrips } from '../../checkin/tables';

const ORIGIN = 'https://localhost';
const COLLEAGUE = 'colleague@example.org';

let shop: Shop;
let staff: Awaited<ReturnType<typeof signInAsStaff>>;
let rider: SignedInClient;
let testsRun = 0;

beforeAll(async () => {
  shop = await startShop({
    settings: { PUBLIC_URL: `${ORIGIN}/halto`, STAFF_EMAILS: `staff@example.org,${COLLEAGUE}` },
  });
});
beforeEach(async () => {
  // A day for each test keeps the staff address within the limits on codes.
  shop.clock.set(addDays(TEST_START, testsRun++));
  [staff, rider] = await Promise.all([
    signInAsStaff(shop.url, () => shop.inbox.messages),
    shop.signIn(),
  ]);
});
afterAll(() => shop.close());

async function openConversation(body = 'Hello?') {
  const { conversationId } = await rider.call(chatApi.send, { body: { body } });
  return `/conversations/${conversationId}`;
}

const reply = body => ({ id: crypto.randomUUID(), body });
const thread = async () => (await rider.call(chatApi.list)).messages.map(message => message.body);

test('sign-in answers a stranger exactly like staff, and never waits for the mail', async () => {
  const send = vi.spyOn(shop.app.services.mailer, 'send').mockReturnValue(new Promise(() => {}));
  onTestFinished(() => send.mockRestore());

  async function answersTo(email) {
    const answers: string[] = [];
    for (const path of [...Array(6).fill('/sign-in/code'), ...Array(6).fill('/sign-in')]) {
      const { status, html } = await visitConsole(shop.url)(path, { email, code: '000000' });
      answers.push(`${status} ${html.replaceAll(email, '')}`);
    }
    return answers;
  }

  const toStaff = await answersTo(COLLEAGUE);
  expect(await answersTo('stranger@example.org')).toEqual(toStaff);
  expect(toStaff[5]).toMatch(/^429 .*Too many codes/s);
  expect(send.mock.calls.map(([mail]) => mail.to)).toEqual(Array(5).fill(COLLEAGUE));
});

test('the cookie is secure, and ends with a sign-out, after 12 hours, or on leaving the staff', async () => {
  expect(staff.answer.headers.get('set-cookie')).toMatch(
    /Path=\/halto\/console; HttpOnly; Secure; SameSite=Lax$/,
  );
  const { clock, database } = shop;
  const restarted = await startShop({ clock, database, settings: { STAFF_EMAILS: COLLEAGUE } });
  onTestFinished(restarted.close);

  expect((await staff.visit('')).status).toBe(200);
  expect((await visitConsole(restarted.url, { cookie: staff.cookie })('')).status).toBe(303);

  const leaving = await signInAsStaff(shop.url, () => shop.inbox.messages);
  await leaving.visit('/sign-out', {});
  expect((await leaving.visit('')).status).toBe(303);

  clock.set(addHours(clock.now(), 12));
  expect((await staff.visit('')).status).toBe(303);
});

test('a form from another site does nothing', async () => {
  const path = await openConversation();
  const from = (origin, site) =>
    visitConsole(shop.url, { cookie: staff.cookie, origin, 'sec-fetch-site': site });

  expect((await from('https://example.org', 'cross-site')(path, reply('1'))).status).toBe(403);
  expect((await from('https://localhost:8443', 'same-site')(path, reply('2'))).status).toBe(403);
  expect((await from('', '')(path, reply('3'))).status).toBe(403);
  await from(ORIGIN, '')(path, reply('From an old browser'));
  expect(await thread()).toEqual(['Hello?', 'From an old browser']);
});

test("on every page a rider's text stays text, and links start with the path of PUBLIC_URL", async () => {
  const markup = `"'></textarea><b>bold</b>`;
  await rider.call(accountApi.update, { body: { displayName: markup } });
  await bookTaxiBus(rider);
  const path = await openConversation(markup);
  const paths = ['', path, `${path}/news`, '/taxi-bus', `/tickets?q=${encodeURIComponent(markup)}`];

  const pages = await Promise.all([
    ...paths.map(page => staff.visit(page)),
    staff.visit(path, reply(markup.repeat(99))),
  ]);
  for (const { html, headers } of pages) {
    expect(html).toContain('&lt;b&gt;bold');
    expect(html).not.toContain('<b>');
    expect(html).not.toMatch(/(href|src|action|hx-get|hx-post)="(?!\/halto\/console)/);
    expect(headers.get('content-security-policy')).toContain(
      "default-src 'none'; script-src 'self';",
    );
  }
});

test('a reply goes once, counts a line break as one character, and is kept if refused', async () => {
  const path = await openConversation();
  const longest = reply(`${'a\r\n'.repeat(999)}ab`);

  await Promise.all([staff.visit(path, longest), staff.visit(path, longest)]);
  expect((await thread()).map(body => body.length)).toEqual([6, 2000]);

  const { status, html } = await staff.visit(path, reply('b'.repeat(2001)));
  expect(status).toBe(400);
  expect(html).toMatch(/Use at most 2000 characters.*>b{2001}<\/textarea/s);
});

test('a reply ends the wait only if the agent has seen all that the rider wrote', async () => {
  const path = await openConversation();
  const seenOn = async page =>
    (await staff.visit(page)).html.match(/form="reply" name="seen" value="(\d+)"/)![1];
  const isWaiting = async () => (await staff.visit(path)).html.includes('No reply needed');

  const seen = await seenOn(path);
  await openConversation('And another thing.');
  await staff.visit(path, { ...reply('Hello!'), seen });
  expect(await isWaiting()).toBe(true);

  await staff.visit(path, { ...reply('That too.'), seen: await seenOn(`${path}/news?after=1`) });
  expect(await isWaiting()).toBe(false);
});

test('a reply that is sent again from a reloaded form is stored once, until the rider writes', async () => {
  const path = await openConversation();
  for (const body of ['Yes.', 'Anything else?', 'Yes.']) await staff.visit(path, reply(body));
  await openConversation('Sure?');
  await staff.visit(path, reply('Yes.'));

  expect(await thread()).toEqual(['Hello?', 'Yes.', 'Anything else?', 'Sure?', 'Yes.']);
});

test('errors are pages', async () => {
  const { id } = await buyTicket(rider, shop.pay);
  vi.spyOn(shop.store.provider, 'refund').mockRejectedValueOnce(new Error('Down'));

  const pages = await Promise.all([
    staff.visit('/nothing'),
    staff.visit('?page=0'),
    staff.visit('/conversations/1'),
    staff.visit(`/conversations/${id}`),
    staff.visit(`/refunds/${id}`, {}),
    staff.visit('/sign-in', { email: 'x'.repeat(270_000) }),
    staff.visit(`/tickets/${id}/refund`, {}),
  ]);
  expect(pages.map(page => page.status)).toEqual([404, 404, 404, 404, 409, 413, 503]);
  for (const { html } of pages) expect(html).toContain('Back to the console');
});

test('staff hear when a taxi-bus request lacks a reason, or was cancelled meanwhile', async () => {
  const { id } = await bookTaxiBus(rider);
  expect((await staff.visit(`/taxi-bus/${id}/reject`, { reason: ' ' })).html).toContain(
    'Give the rider a reason.',
  );

  await rider.call(taxiBusApi.cancel, { params: { id } });
  expect((await staff.visit(`/taxi-bus/${id}/confirm`, {})).html).toContain('already cancelled');
});

test('a month paid ahead is refunded from the list', async () => {
  const { id, priceCents } = await subscribe(rider, shop.pay, '2027-02-01');
  await rider.call(subscriptionsApi.cancel, { params: { id } });

  const [action] = (await staff.visit('/refunds')).html.match(/\/refunds\/[\w-]+/)!;
  await staff.visit(action, {});
  expect([...shop.store.provider.refunds.values()]).toEqual([priceCents]);
  expect((await staff.visit('/refunds')).html).toContain('No refunds are due.');
});

test('the second of two rejections is told that it was not saved', async () => {
  const { id, number } = await bookTaxiBus(rider);
  const reject = reason => staff.visit(`/taxi-bus/${id}/reject`, { reason });
  await reject('Full.');

  expect((await reject('Full.')).status).toBe(303);
  expect(await reject('No driver.')).toMatchObject({
    status: 409,
    html: expect.stringContaining(`${number} is already rejected, so your answer was not saved.`),
  });
  expect(await rider.call(taxiBusApi.read, { params: { id } })).toMatchObject({ reason: 'Full.' });
});

test('an open request is counted on every page, and its mail leads to it through sign-in', async () => {
  await shop.runJobs();
  const { id, number } = await bookTaxiBus(rider);
  await shop.runJobs();
  const mail = shop.inbox.messages.find(({ subject }) => subject === `Taxi-bus request ${number}`);
  expect(mail?.text).toContain(`${ORIGIN}/halto/console/taxi-bus`);
  const { headers } = await visitConsole(shop.url)('/taxi-bus');
  expect(headers.get('location')).toBe('/halto/console/sign-in?to=%2Ftaxi-bus');
  expect((await visitConsole(shop.url)('/sign-in?to=/../elsewhere')).html).not.toContain(
    'elsewhere',
  );

  for (const page of ['', '/tickets']) expect((await staff.visit(page)).html).toContain('>1 open<');
  await staff.visit(`/taxi-bus/${id}/confirm`, {});
  expect((await staff.visit('')).html).not.toContain(' open<');
});

test("a deleted rider's confirmed pick-up reads cancelled", async () => {
  const { id, number } = await bookTaxiBus(rider);
  await staff.visit(`/taxi-bus/${id}/confirm`, {});
  await rider.call(deletionApi.deleteAccount);

  const { html } = await staff.visit('/taxi-bus');
  expect(html).toMatch(new RegExp(`${number}.*Cancelled.*Account deleted`, 's'));
  expect(html).not.toContain(rider.user.email);
});

test('a disputed trip is settled at a stop that staff name exactly or choose, or is waived', async () => {
  await addCard(rider, shop.pay);
  async function dispute() {
    const trip = await checkIn(rider);
    await checkOut(rider, trip, { stopId: null, at: trip.startAt });
    return `/check-ins/${trip.id}`;
  }
  const [first, second] = [await dispute(), await dispute()];
  const settle = stop => staff.visit(`${first}/settle`, { stop, cents: '340' });

  expect((await settle('Xyzzy')).html).toMatch(/value="Xyzzy".*No stop of the tariff area/s);
  expect((await settle('camp')).html).toContain('<option value="lindach:campus">');
  expect((await settle(' campus ')).status).toBe(303);
  await staff.visit(`${second}/waive`, {});

  expect(await shop.db.select().from(checkInTrips).orderBy(checkInTrips.startAt)).toMatchObject([
    { status: 'ended', lastPlace: { name: 'Campus' }, exemption: null },
    { status: 'ended', exemption: 'waived' },
  ]);
});
