import {
  accountApi,
  carBookingsApi,
  carOffersApi,
  chatApi,
  favouritesApi,
  linkedAccountsApi,
  preferencesApi,
} from '@halto/contract';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createSettableClock } from '../../../../../dev/server/clock';
import { TEST_CUSTOMER } from '../../../../../dev/server/sharing/customer';
import { DEMO_FLEET } from '../../../../../dev/server/sharing/fleet';
import { startOperator, type StandInOperator } from '../../../../../test/operator';
import { linkAccount } from '../../../../../test/operator/consent';
import { checkIn, checkOut, travel } from '../../../../../test/server/checkIns';
import { signInAsStaff } from '../../../../../test/server/console';
import { addCard, buyTicket, orderTicket, subscribe } from '../../../../../test/server/purchases';
import { startShop, type Shop } from '../../../../../test/server/sales';
import { bookTaxiBus } from '../../../../../test/server/taxiBus';
import { TEST_START } from '../../../../../test/server/testDay';
import { TEST_PUBLIC_URL } from '../../../../../test/server/testServer';
import { users } from '../../../db/tables';
import { addedRuns } from '../../realtime/tables';

const clock = createSettableClock(TEST_START);
export let operator: StandInOperator;
export let shop: Shop;

export function setUpScene() {
  beforeAll(async () => {
    operator = await startOperator({
      clock,
      publicUrl: TEST_PUBLIC_URL,
      fleet: DEMO_FLEET,
      customers: [TEST_CUSTOMER],
    });
    shop = await startShop({
      clock,
      settings: operator.settings,
      config: { gbfs: [operator.feed] },
    });
  });

  beforeEach(async () => {
    clock.set(TEST_START);
    operator.reset();
    shop.store.provider.charges.clear();
    await shop.db.$client.query('delete from payments; delete from tickets');
    await shop.db.delete(users);
    await shop.app.features.stations.refresh();
  });

  afterAll(async () => {
    await operator.close();
    await shop.close();
  });
}

/** Every table's rows as text, by what PostgreSQL itself lists. */
export async function dumpTables(): Promise<Record<string, string>> {
  const { rows } = await shop.db.$client.query(`
    select schemaname || '.' || tablename as name,
      query_to_xml(format('select t::text from %I.%I t', schemaname, tablename), true, true, '') as content
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  return Object.fromEntries(rows.map(({ name, content }) => [name, content]));
}

export async function carOrder() {
  const query = {
    stationId: 'lindauto:theaterplatz',
    pickUpAt: '2027-01-05T14:00:00+01:00',
    returnAt: '2027-01-05T17:00:00+01:00',
  };
  const { cars } = await shop.guest.call(carOffersApi.list, { query });
  const { car, price } = cars.find(offer => offer.price)!;

  return {
    headers: { 'idempotency-key': crypto.randomUUID() },
    body: { ...query, carId: car.id, price: price!, distanceKm: 25 },
  };
}

async function fillTripTables(rider) {
  await addCard(rider, shop.pay);
  clock.set('2027-01-04T09:00:00+01:00');
  await travel(shop, rider);
  clock.set(TEST_START);
  await shop.runJobs();

  await travel(shop, rider);
  const disputed = await checkIn(rider);
  await checkOut(rider, disputed, { stopId: null, at: disputed.startAt });
  await checkIn(rider);
}

async function fillPersonalTables(rider) {
  const place = name => ({
    id: name,
    kind: 'address',
    name,
    lat: 49.5512,
    lon: 10 + name.length / 100,
  });
  const favourite = {
    id: crypto.randomUUID(),
    from: place('Lindenweg 7'),
    to: place('Schulstraße 12'),
    label: 'To the dentist',
    createdAt: TEST_START,
  };

  await rider.call(accountApi.update, { body: { displayName: 'Example Name' } });
  await rider.call(favouritesApi.replace, { body: { favourites: [favourite], revision: 0 } });
  await rider.call(preferencesApi.change, { body: { stepFree: true } });
  const { conversationId } = await rider.call(chatApi.send, {
    body: { body: 'I lost an umbrella.' },
  });
  await shop.app.features.chat.reply(conversationId, {
    id: crypto.randomUUID(),
    body: 'A green umbrella?',
  });
}

/** For a rider who is on the staff too, so that even the console's table has a row of theirs. */
export async function fillEveryTable(rider) {
  await fillTripTables(rider);
  await fillPersonalTables(rider);
  await shop.db.insert(addedRuns).values({ source: 'lindach', runs: [] }).onConflictDoNothing();
  await signInAsStaff(shop.url, () => shop.inbox.messages, rider.user.email);

  await linkAccount(rider, TEST_CUSTOMER);
  await rider.call(linkedAccountsApi.unlink, { params: { provider: 'lindauto' } });
  await linkAccount(rider, TEST_CUSTOMER);

  await subscribe(rider, shop.pay, '2027-02-01');
  const ticket = await buyTicket(rider, shop.pay);
  await orderTicket(rider);
  return {
    ticket,
    taxiBus: await bookTaxiBus(rider),
    car: await rider.call(carBookingsApi.book, await carOrder()),
  };
}
