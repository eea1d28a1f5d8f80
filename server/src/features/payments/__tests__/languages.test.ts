import { journeysApi, paymentsApi, subscriptionsApi, ticketsApi } from '@halto/contract';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import {
  createApiClient,
  type ApiClient,
  type SignedInClient,
} from '../../../../../test/server/apiClient';
import { travel } from '../../../../../test/server/checkIns';
import { addCard, buyTicket, subscribe } from '../../../../../test/server/purchases';
import { refundsDueTo, startShop, type Shop } from '../../../../../test/server/sales';
import { TEST_START } from '../../../../../test/server/testDay';

let shop: Shop;
/** One rider's two phones. */
let english: SignedInClient;
let german: ApiClient;

beforeAll(async () => {
  shop = await startShop();
});
beforeEach(async () => {
  shop.clock.set(TEST_START);
  english = await shop.signIn();
  german = createApiClient(shop.url, {
    authorization: `Bearer ${english.token}`,
    'accept-language': 'de',
  });
});
afterAll(() => shop.close());

async function newestMailAt(time: string) {
  shop.clock.set(`2027-${time}+01:00`);
  await shop.runJobs();
  return shop.inbox.messages.find(({ to }) => to === english.user.email);
}

test("a ticket has its name in the reader's language, whichever it was bought in", async () => {
  const query = { from: 'lindach:marktplatz', to: 'lindach:campus' };
  const { journeys } = await german.call(journeysApi.plan, { query });
  const ticket = await buyTicket(german, shop.pay);

  expect(journeys[0].fare?.productName).toBe('Einzelticket');
  expect(ticket.productName).toBe('Einzelticket');
  expect((await german.call(ticketsApi.list)).tickets).toEqual([ticket]);
  expect((await english.call(ticketsApi.list)).tickets[0].productName).toBe('Single ticket');
  expect(await shop.app.features.tickets.find(ticket.number)).toMatchObject([
    { productName: 'Single ticket' },
  ]);

  await addCard(german, shop.pay);
  expect(await travel(shop, german)).toMatchObject({ fareCents: 0, coveredBy: 'Einzelticket' });
});

test('a month that is due back is German for the rider and English for staff', async () => {
  const { id } = await subscribe(german, shop.pay, '2027-02-01');
  await german.call(subscriptionsApi.cancel, { params: { id } });

  expect((await german.call(paymentsApi.listRefunds)).refunds).toMatchObject([
    { boughtName: 'Bundesweites Monatsticket, Februar 2027' },
  ]);
  expect(await refundsDueTo(shop, english.user.email)).toMatchObject([
    { description: 'Nationwide monthly ticket, February 2027' },
  ]);
});

test('a refusal names its months in German', async () => {
  const { message } = await german.refusal(subscriptionsApi.order, {
    body: { startMonth: '2027-05-01' },
  });

  expect(message).toContain('im Januar 2027 oder Februar 2027 beginnen');
});

test('the jobs mail a new price and an unpaid month in German', async () => {
  await subscribe(german, shop.pay, '2027-01-01');
  const { paymentMethods } = await german.call(paymentsApi.listMethods);
  await german.call(paymentsApi.removeMethod, { params: paymentMethods[0] });
  const monthly = shop.app.services.region.tariff!.monthly!;
  monthly.cents += 700;
  onTestFinished(() => void (monthly.cents -= 700));

  expect((await newestMailAt('01-10T08:00'))?.text).toMatch(
    /^Ab März 2027 kostet Ihr Abo „Bundesweites Monatsticket“ 70,00\s€ statt 63,00\s€/,
  );
  expect(await newestMailAt('01-28T08:00')).toMatchObject({
    subject: 'Ihr Monatsticket für Februar 2027 ist nicht bezahlt',
    text: expect.stringContaining('kein gültiges Zahlungsmittel'),
  });
});

test('the jobs mail unpaid trips in German', async () => {
  await addCard(german, shop.pay, 'refusing');
  await travel(shop, german);

  expect(await newestMailAt('01-06T08:00')).toMatchObject({
    subject: 'Ihre Fahrten vom 5. Januar 2027 sind nicht bezahlt',
    text: expect.stringContaining('Die Zahlung wurde abgelehnt.'),
  });
});
