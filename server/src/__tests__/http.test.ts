import { once } from 'node:events';
import { request } from 'node:http';
import { accountApi } from '@halto/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer, type TestServer } from '../../../test/server/testServer';
import { queueMail } from '../mail/outbox';
import { outgoingMail } from '../mail/tables';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const json = { 'content-type': 'application/json' };

test.each([
  ['an unknown address', '/nowhere', {}, 404, 'There is nothing at this address.'],
  [
    'broken JSON',
    '/auth/code',
    { headers: json, body: '{"email":' },
    400,
    'Malformed JSON in request body.',
  ],
  ['a missing field', '/auth/code', { headers: json, body: '{}' }, 400, '"email" is missing.'],
  ['a body that is no JSON', '/auth/code', { body: 'email' }, 415, 'Unsupported Media Type.'],
  [
    'a huge body',
    '/auth/code',
    { headers: json, body: ' '.repeat(300_000) },
    413,
    'A request may hold at most 256 kB.',
  ],
  [
    'deep nesting',
    '/auth/code',
    { headers: json, body: '['.repeat(50_000) + ']'.repeat(50_000) },
    400,
    expect.stringContaining('is not valid'),
  ],
])('%s gets a code and a sentence', async (_, path, request, status, message) => {
  const response = await fetch(server.url + path, { method: 'POST', ...request });

  expect([response.status, await response.json()]).toEqual([
    status,
    { code: expect.any(String), message },
  ]);
  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('calls past the rate limit are told when to come back', async () => {
  const limited = await startTestServer({
    database: server.database,
    settings: { RATE_LIMIT_PER_MINUTE: '2' },
  });
  onTestFinished(limited.close);

  const responses = [
    await fetch(`${limited.url}/region`),
    await fetch(`${limited.url}/region`),
    await fetch(`${limited.url}/region`),
  ];
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 429]);
  expect(Number(responses[2].headers.get('retry-after'))).toBeGreaterThan(0);
});

test('the log holds route patterns, and no place or client', async () => {
  server.logLines.length = 0;
  await fetch(`${server.url}/stops/lindach:marktplatz/departures`);
  const page = await fetch(`${server.url}/journeys?from=49.55123,10.20123&to=lindach:campus`);

  expect(server.logLines.map(line => JSON.parse(line).route)).toEqual([
    '/stops/:id/departures',
    '/journeys',
  ]);
  expect(server.logLines.join()).not.toMatch(/marktplatz|campus|49\.55|127\.0\.0\.1/);
  expect(page.headers.get('cache-control')).toBe('no-store');
});

test("a failed query is a 500 whose log leaves out the customer's data", async () => {
  const rider = await server.signIn();
  await server.db.execute(
    sql`alter table users add constraint short check (length(display_name) < 3)`,
  );

  const refusal = await rider.refusal(accountApi.update, { body: { displayName: 'Private Name' } });
  expect(refusal).toMatchObject({ status: 500, code: 'server_fault' });
  expect(server.logLines.join()).toContain('violates check constraint');
  expect(server.logLines.join()).not.toContain('Private Name');
});

test('queued mail outlasts a mail server that is down, and goes once', async () => {
  const { user } = await server.signIn();
  const cutOff = await startTestServer({ database: server.database });
  onTestFinished(cutOff.close);
  await cutOff.inbox.close();

  await queueMail(server.db, {
    aboutUserId: user.id,
    to: user.email,
    subject: 'News\r\nBcc: other@example.org',
    text: '<b>Text</b>',
  });
  await cutOff.runJobs();
  await server.runJobs();
  await server.runJobs();

  expect(server.inbox.messages.filter(({ subject }) => subject.startsWith('News'))).toMatchObject([
    { to: user.email, text: '<b>Text</b>' },
  ]);
  expect(await server.db.$count(outgoingMail)).toBe(0);
});

test('mail that the queue has given up on is deleted', async () => {
  const { user } = await server.signIn();
  await queueMail(server.db, { aboutUserId: user.id, to: user.email, subject: 'Lost', text: '' });
  await server.db.execute(
    sql`select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs))`,
  );

  await server.runJobs();

  expect(await server.db.$count(outgoingMail)).toBe(0);
});

test('mail that a dead server was sending goes after 5 minutes, and no sooner', async () => {
  const { user } = await server.signIn();
  await queueMail(server.db, {
    aboutUserId: user.id,
    to: user.email,
    subject: 'Cut off',
    text: '',
  });

  async function sentWhenLockedFor(time: string) {
    await server.db.execute(sql`
      update graphile_worker._private_jobs
      set locked_by = 'dead server', locked_at = now() - ${time}::interval`);
    await server.runJobs();
    return server.inbox.messages.filter(({ subject }) => subject === 'Cut off').length;
  }

  expect([await sentWhenLockedFor('4 min'), await sentWhenLockedFor('6 min')]).toEqual([0, 1]);
});

test('/openapi.json describes the calls and says which need a token', async () => {
  const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as any;

  const required = paths['/journeys'].get.parameters.filter((parameter: any) => parameter.required);
  expect(required.map((parameter: any) => parameter.name)).toEqual(['from', 'to']);
  expect([paths['/journeys'].get.security, paths['/me'].get.security]).toEqual([
    [],
    [{ bearer: [] }],
  ]);
});

test.each([
  ['of a known length', { 'content-length': 100 }],
  ['in chunks', {}],
])('an upload %s that breaks off is no fault of the server', async (_, length) => {
  const before = server.logLines.length;
  const logged = () => server.logLines.slice(before).map(line => JSON.parse(line));
  const upload = request(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { ...json, ...length, expect: '100-continue' },
  }).on('error', () => {});

  await once(upload, 'continue');
  upload.write('{"email":', () => upload.destroy());

  await expect.poll(logged).toMatchObject([{ msg: 'Request', status: 499 }]);
});
