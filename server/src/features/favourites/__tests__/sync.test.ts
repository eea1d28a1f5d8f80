import { favouritesApi, type Favourite } from '@halto/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { errands, favourites } from '../../../../../test/fixtures/favourites';
import { startTestServer, type TestServer } from '../../../../../test/server/testServer';

const { work, lectures } = favourites;
const list = (revision: number, ...favourites: Favourite[]) => ({ body: { revision, favourites } });

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('favourites', () => {
  test('are kept for their owner alone', async () => {
    const [rider, other] = [await server.signIn(), await server.signIn()];

    await rider.call(favouritesApi.replace, list(0, { ...lectures, userId: other.user.id }));

    expect(await rider.call(favouritesApi.read)).toEqual({
      revision: 1,
      favourites: [{ ...lectures, userId: rider.user.id }],
    });
    expect(await other.call(favouritesApi.read)).toEqual({ revision: 0, favourites: [] });
    expect(await server.guest.refusal(favouritesApi.read)).toMatchObject({ status: 401 });
  });

  test('of changes that build on one revision, only one is taken', async () => {
    const rider = await server.signIn();

    for (const revision of [0, 1]) {
      const answers = await Promise.all(
        errands(4).map(errand => rider.send(favouritesApi.replace, list(revision, errand))),
      );
      const winner = answers.find(answer => answer.ok)!;

      expect(answers.map(answer => answer.status).sort()).toEqual([200, 409, 409, 409]);
      expect(await rider.call(favouritesApi.read)).toEqual(await winner.json());
    }
  });

  test.each([
    ['a 51st', errands(51), 422, /limit of 50/],
    ['a duplicate', [work, { ...work, id: lectures.id }], 422, /already a favourite: “Work”/],
    ['a long label', [{ ...work, label: 'x'.repeat(41) }], 400, /at most 40 characters/],
  ])('%s is refused, and the list stays', async (_, sent, status, message) => {
    const rider = await server.signIn();
    const before = await rider.call(favouritesApi.replace, list(0, ...errands(50)));

    const refusal = await rider.refusal(favouritesApi.replace, list(1, ...sent));

    expect(refusal).toMatchObject({ status, message: expect.stringMatching(message) });
    expect(await rider.call(favouritesApi.read)).toEqual(before);
  });

  test('text comes back as it was sent', async () => {
    const rider = await server.signIn();
    const odd = { label: 'Oma\'s "<b>" \\ 🏠 \ud83c', to: { ...work.to, name: 'a\0b' } };

    await rider.call(favouritesApi.replace, list(0, { ...work, ...odd }));

    expect((await rider.call(favouritesApi.read)).favourites).toMatchObject([odd]);
  });
});
