import { accountApi } from '@halto/contract';
import { addDays, addMinutes } from 'date-fns';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createApiClient, newEmail, newestCode } from '../../../../../test/server/apiClient';
import { startTestServer, type TestServer } from '../../../../../test/server/testServer';
import { sessions, signInCodes } from '../tables';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function askForCode(email: string) {
  await server.guest.call(accountApi.requestCode, { body: { email } });
  return newestCode(server.inbox.messages, email.trim().toLowerCase());
}
const tryCode = (email: string, code: string) =>
  server.guest.send(accountApi.signIn, { body: { email, code } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const statuses = async (responses: Promise<Response>[]) =>
  (await Promise.all(responses)).map(({ status }) => status).sort();

describe('a code', () => {
  test('works once, even when sent twice at the same time', async () => {
    const email = newEmail();
    const code = await askForCode(email);

    expect(await statuses([tryCode(email, code), tryCode(email, code)])).toEqual([200, 400]);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('after %i minutes is answered with %i', async (minutes, status) => {
    const email = newEmail();
    const code = await askForCode(email);
    server.clock.set(addMinutes(server.clock.now(), minutes));

    expect((await tryCode(email, code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries is answered with %i', async (tries, status) => {
    const email = newEmail();
    const code = await askForCode(email);
    await Promise.all(Array.from({ length: tries }, () => tryCode(email, otherThan(code))));

    expect((await tryCode(email, code)).status).toBe(status);
  });

  test('works neither for another address nor for the other audience', async () => {
    const [email, other] = [newEmail(), newEmail()];
    const code = await askForCode(email);

    expect((await tryCode(other, code)).status).toBe(400);
    await expect(
      server.app.features.auth.redeemCode({ email, audience: 'console' }, code),
    ).rejects.toThrow('no longer works');
  });

  test('is replaced by the next one', async () => {
    const email = newEmail();
    const first = await askForCode(email);
    const second = await askForCode(email);

    expect((await tryCode(email, second)).status).toBe(200);
    expect((await tryCode(email, first)).status).toBe(400);
  });

  test('is taken as people type it, and so is the address', async () => {
    const { user } = await server.signIn('same@example.org');
    const code = await askForCode('  Same@Example.ORG ');

    const again = await tryCode('SAME@example.org\n', ` ${code.slice(0, 3)} ${code.slice(3)} `);
    expect(await again.json()).toMatchObject({ user: { id: user.id } });
  });

  test('is asked for with the same answer, account or not', async () => {
    const { user } = await server.signIn();
    const answers = await Promise.all(
      [user.email, newEmail()].map(async email => {
        const response = await server.guest.send(accountApi.requestCode, { body: { email } });
        return [response.status, await response.text()];
      }),
    );

    expect(answers).toEqual([
      [200, '{}'],
      [200, '{}'],
    ]);
  });

  test.each([
    'nobody',
    'a@b',
    'a@example.org, b@example.org',
    'a@example.org\r\nBcc: b@example.org',
  ])('is not sent to %j', async email => {
    expect(await server.guest.refusal(accountApi.requestCode, { body: { email } })).toMatchObject({
      status: 400,
      message: expect.stringContaining('Enter an e-mail address'),
    });
  });
});

describe('limits on asking', () => {
  test('one address gets five codes in 15 minutes', async () => {
    const email = newEmail();
    const ask = () => server.guest.send(accountApi.requestCode, { body: { email } });

    expect(await statuses(Array.from({ length: 7 }, ask))).toEqual([
      200, 200, 200, 200, 200, 429, 429,
    ]);
    server.clock.set(addMinutes(server.clock.now(), 15));
    expect((await ask()).status).toBe(200);
  });

  async function statusesFor(trustedProxies: string, forwardedFor: string[]) {
    const limited = await startTestServer({
      settings: { SIGN_IN_CODES_PER_HOUR: '1', TRUSTED_PROXIES: trustedProxies },
    });
    onTestFinished(limited.close);

    const answers = [];
    for (const chain of forwardedFor) {
      const client = createApiClient(limited.url, { 'x-forwarded-for': chain });
      answers.push(
        (await client.send(accountApi.requestCode, { body: { email: newEmail() } })).status,
      );
    }
    return answers;
  }

  test('a forwarded header is ignored with no proxy set', async () => {
    expect(await statusesFor('', ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('behind a proxy, the client is the address that the proxy saw', async () => {
    const chains = ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1', '2001:db8::1', '2001:db8::2'];
    expect(await statusesFor('127.0.0.1', chains)).toEqual([200, 200, 429, 200, 429]);
  });
});

describe('a sign-in', () => {
  test('lasts 90 days from its last use', async () => {
    const rider = await server.signIn();
    const statusAfterDays = async (days: number) => {
      server.clock.set(addDays(server.clock.now(), days));
      await server.runJobs();
      return (await rider.send(accountApi.read)).status;
    };

    expect(await statusAfterDays(89)).toBe(200);
    expect(await statusAfterDays(89)).toBe(200);
    expect(await statusAfterDays(91)).toBe(401);
  });

  test('ends on one phone and goes on on the other', async () => {
    const first = await server.signIn();
    const second = await server.signIn(first.user.email);
    await second.call(accountApi.update, { body: { displayName: ' Test Rider ' } });
    await second.call(accountApi.signOut);

    expect(await second.refusal(accountApi.read)).toMatchObject({ status: 401 });
    expect(await first.call(accountApi.read)).toMatchObject({ displayName: 'Test Rider' });
  });

  test('leaves no code, token or address in the log, and no code or token in the database', async () => {
    const { token, user } = await server.signIn();
    const code = new RegExp(`\\b${newestCode(server.inbox.messages, user.email)}\\b`);
    const stored = JSON.stringify([
      await server.db.select().from(signInCodes),
      await server.db.select().from(sessions),
    ]);

    for (const text of [stored, server.logLines.join('')]) {
      expect(text).not.toMatch(code);
      expect(text).not.toContain(token);
      expect(text).not.toContain(user.email);
    }
  });
});

test('a mail server that is down gives a clear message and uses up no limit', async () => {
  const cutOff = await startTestServer();
  onTestFinished(cutOff.close);
  await cutOff.inbox.close();

  expect(
    await cutOff.guest.refusal(accountApi.requestCode, { body: { email: newEmail() } }),
  ).toEqual({
    status: 503,
    code: 'mail_down',
    message: 'We cannot send e-mail right now. Try again in a few minutes.',
  });
  expect(await cutOff.db.$count(signInCodes)).toBe(0);
});
