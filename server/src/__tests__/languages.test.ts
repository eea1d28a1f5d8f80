import { once } from 'node:events';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { accountApi, taxiBusApi } from '@halto/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { STAFF_EMAIL } from '../../../dev/server/settings';
import { createApiClient, newEmail } from '../../../test/server/apiClient';
import { signInAsStaff, visitConsole } from '../../../test/server/console';
import { findTaxiBus } from '../../../test/server/taxiBus';
import { TEST_START } from '../../../test/server/testDay';
import { startTestServer, type TestServer } from '../../../test/server/testServer';

const GERMAN = { 'accept-language': 'de-DE' };

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.clock.set(TEST_START));
afterAll(() => server.close());

async function mailTo(email) {
  await server.runJobs();
  return server.inbox.messages.filter(({ to }) => to === email);
}

/** A rider who has asked for a taxi-bus in German, and can go on with other headers. */
async function bookInGerman() {
  const { token, user } = await server.signIn();
  const riderWith = headers =>
    createApiClient(server.url, { authorization: `Bearer ${token}`, ...headers });
  const booking = await riderWith(GERMAN).call(taxiBusApi.book, {
    body: await findTaxiBus(server.guest),
  });
  await server.runJobs();

  return { riderWith, booking, newestMail: async () => (await mailTo(user.email))[0] };
}

describe('a refusal', () => {
  const [english, german] = ['Sign in to continue.', 'Melden Sie sich an, um fortzufahren.'];

  test.each([
    ['de', german],
    ['DE-at', german],
    ['en;q=0.5, de;q=0.9', german],
    ['fr-CH, fr;q=0.9, de;q=0.8, en;q=0.7, *;q=0.5', german],
    ['en-US,de;q=0.9', english],
    ['de;q=0', english],
    ['fr', english],
    ['constructor', english],
    [';;,q=', english],
    ['*', english],
    ['', english],
  ])('follows Accept-Language: %s', async (header, message) => {
    const guest = createApiClient(server.url, { 'accept-language': header });

    expect(await guest.refusal(accountApi.read)).toEqual({
      status: 401,
      code: 'signed_out',
      message,
    });
  });

  test('is English without the header, which fetch would add', async () => {
    const [response] = await once(get(`${server.url}/me`), 'response');
    expect(await json(response)).toMatchObject({ message: english });
  });

  test.each([
    ['{}', '„email“ fehlt.'],
    ['{"email":null}', /^„email“ ist ungültig\. Ungültige Eingabe/],
    ['{"email":"a"}', /^„email“ ist ungültig\. Geben Sie eine E-Mail-Adresse/],
    ['[]', /^Die Anfrage ist ungültig\. Ungültige Eingabe/],
    ['{', /^Die Anfrage ist nicht lesbar/],
  ])('names the fault of the body %s in German', async (body, message) => {
    const headers = { ...GERMAN, 'content-type': 'application/json' };
    const response = await fetch(`${server.url}/auth/code`, { method: 'POST', headers, body });

    expect(await response.json()).toEqual({
      code: 'invalid_request',
      message: expect.stringMatching(message),
    });
  });

  test('keeps its language while others are answered', async () => {
    const body = { email: newEmail(), code: '123456' };
    const clients = Array(10)
      .fill([server.guest, createApiClient(server.url, GERMAN)])
      .flat();
    const refusals = await Promise.all(
      clients.map(client => client.refusal(accountApi.signIn, { body })),
    );

    expect(refusals.map(({ message }) => message.split(' ')[0])).toEqual(
      Array(10).fill(['That', 'Der']).flat(),
    );
  });
});

describe('mail', () => {
  test('brings a code in the language that it was asked for in', async () => {
    const email = newEmail();
    await createApiClient(server.url, GERMAN).call(accountApi.requestCode, { body: { email } });

    expect(await mailTo(email)).toMatchObject([
      {
        subject: 'Ihr Anmeldecode für Halto',
        text: expect.stringMatching(/^Ihr Code lautet \d{6}/),
      },
    ]);
  });

  test('is German for a German rider, and English for the staff whom they ask', async () => {
    const { booking, newestMail } = await bookInGerman();
    const toStaff = (await mailTo(STAFF_EMAIL)).find(({ subject }) =>
      subject.endsWith(booking.number),
    );

    expect((await newestMail()).text).toMatch(/Einstieg: .*, \d+\. Jan\. 2027/);
    expect(toStaff.text).toMatch(/Pick-up: .* \d+ Jan 2027[^]*reject it by \w+ \d+ Jan 2027/);
  });

  test("follows the rider's last language when staff cause it", async () => {
    const { riderWith, booking, newestMail } = await bookInGerman();
    const { visit } = await signInAsStaff(server.url, () => server.inbox.messages);

    await riderWith({}).call(accountApi.read);
    await visit(`/taxi-bus/${booking.id}/confirm`, {});
    expect((await newestMail()).subject).toBe('Ihr Taxibus ist bestätigt');

    await riderWith({ 'accept-language': 'en' }).call(accountApi.read);
    await visit(`/taxi-bus/${booking.id}/withdraw`, { reason: 'Snow' });
    expect((await newestMail()).subject).toBe('Your taxi-bus is cancelled');
  });

  test("gives a job's reason in the language of whoever reads it", async () => {
    const { riderWith, booking, newestMail } = await bookInGerman();
    const reasonFor = async headers =>
      (await riderWith(headers).call(taxiBusApi.read, { params: { id: booking.id } })).reason;
    const job = server.app.cronJobs.find(({ name }) => name === 'reject_unanswered_taxibuses');
    await job.run(new Date(booking.pickupAt));

    const german = 'Die Fahrt konnte nicht rechtzeitig bestätigt werden.';
    expect((await newestMail()).text).toContain(`Grund: ${german}`);
    expect(await reasonFor(GERMAN)).toBe(german);
    expect(await reasonFor({})).toBe('Nobody was able to confirm this ride in time.');
  });
});

test('the console stays English in a German browser', async () => {
  await bookInGerman();
  const { cookie } = await signInAsStaff(server.url, () => server.inbox.messages);
  const visit = visitConsole(server.url, { ...GERMAN, cookie });

  expect((await visit('/taxi-bus')).html).toBe(
    (await visitConsole(server.url, { cookie })('/taxi-bus')).html,
  );
  expect((await visit('/nowhere')).html).toContain('There is nothing at this address.');
  expect((await visit('/sign-in/code', { email: 'staff' })).html).toContain(
    'Enter an e-mail address',
  );
});
