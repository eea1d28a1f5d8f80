import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { accountApi, journeysApi, regionApi, ticketsApi } from '@halto/contract';
import { connectClient } from '@halto/server';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { siblingDatabaseUrl } from '../../dev/server/databases';
import { startInbox, type Inbox } from '../../dev/server/inbox';
import { writeReceipt } from '../../dev/server/payments/localStore';
import { createApiClient, newEmail, signInByMail } from '../server/apiClient';
import { spawnServer, type SpawnedServer } from '../server/spawnServer';
import { createTestDatabase, type TestDatabase } from '../server/testDatabases';
import { TEST_START } from '../server/testDay';

const PATIENCE = { timeout: 40_000, interval: 100 };

let folder: string;
let database: TestDatabase;
let inbox: Inbox;

beforeAll(async () => {
  [folder, database, inbox] = await Promise.all([
    mkdtemp(join(tmpdir(), 'halto-production-')),
    createTestDatabase(),
    startInbox({ now: () => new Date() }),
    promisify(execFile)('npm', ['run', 'build']),
  ]);
});
afterAll(() => Promise.all([database.drop(), inbox.close(), rm(folder, { recursive: true })]));

function start(changes = {}) {
  const settings = {
    DATABASE_URL: database.url,
    REGION_DIR: inject('demoRegionDir'),
    PUBLIC_URL: 'https://localhost',
    SECRET_KEY: '12'.repeat(32),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'halto@example.org',
    PORT: '0',
    PLANNER_WORKERS: '1',
  };
  return spawnServer('built', { ...settings, ...changes }, folder);
}

async function query(text: string, values: unknown[] = []) {
  const client = await connectClient(database.url);
  return (await client.query(text, values).finally(() => client.end())).rows;
}

describe('two servers started together on an empty database', () => {
  let servers: SpawnedServer[];
  let urls: string[];

  beforeAll(async () => {
    servers = [start(), start()];
    urls = await Promise.all(servers.map(server => server.url()));
  });
  afterAll(() => Promise.all(servers.map(server => server.stop())));

  const signIn = () => signInByMail(urls[0], newEmail(), () => inbox.messages);
  const plan = (url: string) =>
    createApiClient(url).call(journeysApi.plan, {
      query: { from: 'lindach:marktplatz', to: 'lindach:campus', at: TEST_START },
    });

  async function expectJobsToRunOnce(userId: string, count: number) {
    const subject = crypto.randomUUID();
    await query(
      `with mail as (
         insert into outgoing_mail (about_user_id, "to", subject, text)
         select $1, 'rider@example.org', $2, 'Text' from generate_series(1, $3) returning id)
       select graphile_worker.add_job('send_mail', json_build_object('id', id)) from mail`,
      [userId, subject, count],
    );

    await expect.poll(() => query('select from outgoing_mail'), PATIENCE).toEqual([]);
    expect(inbox.messages.filter(mail => mail.subject === subject)).toHaveLength(count);
  }

  test('migrate once, and both plan', async () => {
    const migrations = (await readdir('server/migrations')).filter(name => name.endsWith('.sql'));

    expect(await query('select from drizzle.__drizzle_migrations')).toHaveLength(migrations.length);
    for (const url of urls) expect((await plan(url)).journeys).toHaveLength(6);
  });

  test('sell nothing, and have no dev controls', async () => {
    const { onSale } = await createApiClient(urls[0]).call(regionApi.read);

    expect(onSale).toEqual({ tickets: false, monthlyTicket: false, checkIn: false });
    expect((await fetch(`${urls[0]}/dev/inbox`)).status).toBe(404);
  });

  test('refuse a receipt of the development store', async () => {
    const purchase = { productCode: 'single.2', passengers: 1, amountCents: 340, currency: 'EUR' };
    const body = { receipt: writeReceipt(purchase, 'approving') };

    expect(await (await signIn()).refusal(ticketsApi.redeem, { body })).toMatchObject({
      code: 'sales_unavailable',
    });
  });

  test("rebuild each other's journeys", async () => {
    const [{ id, arriveAt }] = (await plan(urls[0])).journeys;

    expect(await createApiClient(urls[1]).call(journeysApi.read, { params: { id } })).toMatchObject(
      { arriveAt },
    );
  });

  test('share sign-ins', async () => {
    const { token, user } = await signIn();

    expect(
      await createApiClient(urls[1], { authorization: `Bearer ${token}` }).call(accountApi.read),
    ).toEqual(user);
  });

  test('share the limit on sign-in codes', async () => {
    const body = { email: newEmail() };
    const answers = await Promise.all(
      [0, 1, 0, 1, 0, 1, 0, 1].map(server =>
        createApiClient(urls[server]).send(accountApi.requestCode, { body }),
      ),
    );

    expect(answers.filter(({ ok }) => ok)).toHaveLength(5);
  });

  test('share jobs', async () => {
    await expectJobsToRunOnce((await signIn()).user.id, 20);
  });

  test('go on planning while the database is away, and recover when it is back', async () => {
    const rider = await signIn();

    await database.setReachable(false);
    expect((await plan(urls[0])).journeys).toHaveLength(6);
    expect(await rider.call(regionApi.health)).toMatchObject({
      status: 'degraded',
      database: 'down',
    });
    expect(await rider.refusal(accountApi.read)).toMatchObject({ status: 503 });
    expect(
      await rider.refusal(accountApi.requestCode, { body: { email: newEmail() } }),
    ).toMatchObject({ status: 503 });

    await database.setReachable(true);
    expect(await rider.call(accountApi.read)).toEqual(rider.user);
    expect(await rider.call(regionApi.health)).toMatchObject({ database: 'up' });
    await expectJobsToRunOnce(rider.user.id, 1);
  });

  test('finish the requests under way on SIGTERM', async () => {
    const underWay = request(`${urls[0]}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(underWay, 'continue');

    const stopped = servers[0].stop();
    await expect.poll(servers[0].output, PATIENCE).toContain('Halto is stopping');
    const [response] = await once(underWay.end(JSON.stringify({ email: newEmail() })), 'response');

    expect(response.statusCode).toBe(200);
    expect(await stopped).toBe(0);
  });
});

test.each([
  ['setting', () => ({ SECRET_KEY: '' }), /^SECRET_KEY is not set/],
  [
    'database',
    () => ({ DATABASE_URL: siblingDatabaseUrl(database.url, 'halto_absent') }),
    /^Cannot use PostgreSQL .*halto_absent/,
  ],
  ['GTFS file', () => ({ REGION_DIR: folder }), /GTFS/],
])('a missing %s stops the server with one sentence', async (_, changes, sentence) => {
  const server = start(changes());

  expect(await server.exitCode).toBe(1);
  expect(server.output().trim().split('\n')).toEqual([expect.stringMatching(sentence)]);
});
