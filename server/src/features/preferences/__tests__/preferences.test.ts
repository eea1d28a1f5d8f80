import { DEFAULT_PREFERENCES, preferencesApi } from '@halto/contract';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../../../../test/server/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('changes from two phones at once are both kept, for their owner alone', async () => {
  const [rider, other] = [await server.signIn(), await server.signIn()];

  await Promise.all([
    rider.call(preferencesApi.change, { body: { stepFree: true } }),
    rider.call(preferencesApi.change, { body: { modes: [], maxTransfers: 0 } }),
    rider.call(preferencesApi.change, { body: {} }),
  ]);

  expect(await rider.call(preferencesApi.read)).toEqual({
    preferences: { ...DEFAULT_PREFERENCES, stepFree: true, modes: [], maxTransfers: 0 },
  });
  expect(await other.call(preferencesApi.read)).toEqual({ preferences: null });
});

test('a value out of range is refused', async () => {
  const rider = await server.signIn();
  const refusal = await rider.refusal(preferencesApi.change, { body: { maxTransfers: 6 } });

  expect(refusal.status).toBe(400);
});

describe('a preference that was added later', () => {
  test('stays as it is when a phone that does not know it saves all the others', async () => {
    const rider = await server.signIn();
    const { signalSound, ...known } = DEFAULT_PREFERENCES;
    await rider.call(preferencesApi.change, { body: { signalSound: !signalSound } });

    const { preferences } = await rider.call(preferencesApi.change, { body: known });

    expect(preferences).toEqual({ ...known, signalSound: !signalSound });
  });

  // A zod default would be filled in here, and overwrite what the account holds.
  test('is never filled into a change that leaves it out', () => {
    expect(preferencesApi.change.body.parse({})).toStrictEqual({});
  });

  test('has its default in a row that was stored before it came', async () => {
    const rider = await server.signIn();
    await server.db.execute(sql`
      insert into preferences (user_id, modes, bike_carriage, step_free, walk_speed, max_transfers,
        signal_voice, signal_vibrate, signal_sound)
      values (${rider.user.id}, '{bus}', false, true, 'normal', 5, true, true, false)`);

    expect(await rider.call(preferencesApi.read)).toEqual({
      preferences: { ...DEFAULT_PREFERENCES, modes: ['bus'], stepFree: true },
    });
  });

  test('does not keep a server that lacks it from saving the others', async () => {
    const rider = await server.signIn();
    const body = { stepFree: true, unheardOf: true };

    expect(await rider.call(preferencesApi.change, { body })).toEqual({
      preferences: { ...DEFAULT_PREFERENCES, stepFree: true },
    });
  });
});
