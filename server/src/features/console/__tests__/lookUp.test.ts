import { expect, onTestFinished, test } from 'vitest';
import { checkIn } from '../../../../../test/server/checkIns';
import { signInAsStaff } from '../../../../../test/server/console';
import { addCard, buyTicket, subscribe } from '../../../../../test/server/purchases';
import { startShop } from '../../../../../test/server/sales';

test('monthly tickets, tickets and check-in trips are found by number or by address', async () => {
  const shop = await startShop();
  onTestFinished(shop.close);
  const staff = await signInAsStaff(shop.url, () => shop.inbox.messages);
  const rider = await shop.signIn();
  await addCard(rider, shop.pay);
  const numbers = [
    (await subscribe(rider, shop.pay, '2027-02-01')).externalRef,
    (await buyTicket(rider, shop.pay)).number,
    (await checkIn(rider)).number,
  ];

  async function lookUp(q) {
    const { html } = await staff.visit(`/tickets?${new URLSearchParams({ q })}`);
    return [...html.matchAll(/<h2>.* (\S+)<\/h2>/g)].map(([, number]) => number);
  }

  expect(await lookUp(` ${rider.user.email.toUpperCase()} `)).toEqual(numbers);
  for (const number of numbers)
    expect(await lookUp(number.toLowerCase().replaceAll('-', ' '))).toEqual([number]);
  expect(await lookUp((await shop.signIn()).user.email)).toEqual([]);
});
