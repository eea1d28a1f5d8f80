import { createHash } from 'node:crypto';
import { isRide, journeysApi } from '@halto/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readCaptured, released } from '.';
import { createSettableClock } from '../../dev/server/clock';
import { TEST_CUSTOMER } from '../../dev/server/sharing/customer';
import { DEMO_FLEET } from '../../dev/server/sharing/fleet';
import { startOperator } from '../operator';
import { startShop } from '../server/sales';
import { TEST_PUBLIC_URL } from '../server/testServer';
import { releasedSchema, upgradeFromRelease } from './database';

let shop;

beforeAll(async () => {
  const clock = createSettableClock(released.now);
  const operator = await startOperator({
    clock,
    publicUrl: TEST_PUBLIC_URL,
    fleet: DEMO_FLEET,
    customers: [TEST_CUSTOMER],
  });
  shop = await startShop({ clock, settings: operator.settings, config: { gbfs: [operator.feed] } });
  // This stand-in never issued the stored tokens, so it would end the link if it were asked.
  await operator.close();
  await upgradeFromRelease(shop.database.url);
});

afterAll(() => shop.close());

describe('the database of release 67346ed', () => {
  test('was made by the first migration as it stands, and has a row in every table', () => {
    const rows = readCaptured('rows.sql');
    const tables = [...releasedSchema.matchAll(/CREATE TABLE "(\w+)"/g)].map(([, name]) => name);

    expect(rows).toContain(createHash('sha256').update(releasedSchema).digest('hex'));
    expect(tables).toHaveLength(21);
    expect(tables.filter(name => !rows.includes(`INSERT INTO public.${name} `))).toEqual([]);
  });

  test.each(Object.entries(released.answers))('still answers %s', async (path, answer) => {
    const headers = { authorization: `Bearer ${released.token}` };
    const response = await fetch(shop.url + path, { headers });

    expect(await response.json()).toMatchObject(answer);
  });

  test('has its queued mail sent', async () => {
    await shop.runJobs();

    const texts = shop.inbox.messages.map(mail => mail.text);
    expect(texts.filter(text => text.includes('TB-10001'))).toHaveLength(2);
    expect(texts).toContainEqual(expect.stringContaining('Renault Zoe, LI-LA 214E'));
  });
});

describe.each(released.journeys)('journey id %# of release 67346ed', ({ id, ridesId, legs }) => {
  const read = id => shop.guest.call(journeysApi.read, { params: { id } });

  test('opens with the same legs, and so does the id of its rides', async () => {
    const rides = ridesId ? (await read(ridesId)).legs.filter(isRide) : [];

    expect(await read(id)).toMatchObject({ legs });
    expect(rides).toMatchObject(legs.filter(isRide));
  });
});
