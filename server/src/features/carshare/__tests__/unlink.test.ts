import { carBookingsApi, linkedAccountsApi } from '@halto/contract';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { linkAccount } from '../../../../../test/operator/consent';
import { users } from '../../../db/tables';
import { endedLinks, linkedAccounts } from '../tables';
import {
  bookedRider,
  callsTo,
  during,
  linkedRider,
  linkStatus,
  newCustomer,
  newOrder,
  operator,
  operatorStates,
  server,
  setUpScene,
  skipMinutes,
  wholeDatabase,
} from './scene';

setUpScene();

const unlink = rider => rider.call(linkedAccountsApi.unlink, { params: { provider: 'lindauto' } });

function deleteAccount({ user }) {
  return server.db.transaction(async transaction => {
    await server.app.features.carshare.closeAccount(transaction, user.id);
    await transaction.delete(users).where(eq(users.id, user.id));
  });
}

test('unlinking takes effect at once, and the token is revoked when the operator is back', async () => {
  const { rider, booking, params } = await bookedRider();
  operator.state.switches.service = 'down';

  await unlink(rider);
  await server.runJobs();
  expect(await linkStatus(rider)).toBe('none');
  expect(operator.tokens.hasRefreshToken(rider.customer.id)).toBe(true);

  operator.state.switches.service = 'up';
  await server.runJobs();
  expect(operator.tokens.hasRefreshToken(rider.customer.id)).toBe(false);
  expect(operatorStates(rider)).toEqual(['CONFIRMED']);
  expect(await rider.call(carBookingsApi.read, { params })).toEqual({ ...booking, linked: false });
});

test('linking again before the job has run revokes nothing', async () => {
  const { rider, params } = await bookedRider();
  await unlink(rider);
  await linkAccount(rider, rider.customer);

  await server.runJobs();

  expect(callsTo('revoke')).toBe(0);
  expect((await rider.call(carBookingsApi.read, { params })).linked).toBe(true);
});

test('a booking is never judged through another operator account', async () => {
  const { rider, params } = await bookedRider();
  await linkAccount(rider, newCustomer());
  await server.runJobs();

  expect(await rider.call(carBookingsApi.read, { params })).toMatchObject({
    status: 'confirmed',
    linked: false,
  });
  expect((await rider.refusal(carBookingsApi.cancel, { params, body: { feeCents: 0 } })).code).toBe(
    'other_account',
  );
  expect(callsTo('read')).toBe(0);
  expect(operator.tokens.hasRefreshToken(rider.customer.id)).toBe(false);
});

test.each(['started', 'confirming'])(
  'while a booking is %s, the link and the account stay',
  async status => {
    operator.state.switches.confirms = status === 'started' ? 'onCommit' : 'later';
    const { rider, params } = await bookedRider(during('08:00', '09:00'));
    await rider.send(carBookingsApi.unlock, { params });

    await expect(unlink(rider)).rejects.toThrow('booking_under_way');
    await expect(linkAccount(rider, newCustomer())).rejects.toThrow('booking_under_way');
    await expect(deleteAccount(rider)).rejects.toMatchObject({ code: 'booking_under_way' });

    await linkAccount(rider, rider.customer);
    expect(await rider.call(carBookingsApi.read, { params })).toMatchObject({
      status,
      linked: true,
    });
  },
);

test('a rider whom the operator has shut out is not held for ever by a booking we cannot follow', async () => {
  const { rider, params } = await bookedRider(during('08:00', '09:00'));
  await rider.call(carBookingsApi.unlock, { params });
  operator.tokens.revoke();

  skipMinutes(26 * 60);
  await server.runJobs();
  await unlink(rider);

  expect(await linkStatus(rider)).toBe('none');
});

test('a booking that the operator neither decides nor cancels holds the rider until its end', async () => {
  operator.state.switches.confirms = 'later';
  operator.state.faults.push({ step: 'cancel', when: 'before', effect: 403, times: Infinity });
  const { rider } = await bookedRider(during('08:00', '09:00'));

  skipMinutes(30);
  await server.runJobs();
  await expect(unlink(rider)).rejects.toThrow('booking_under_way');

  skipMinutes(30);
  await server.runJobs();
  await unlink(rider);
  expect(await linkStatus(rider)).toBe('none');
});

test('whatever ends a link waits for a hanging refresh only until the deadline', async () => {
  const rider = await linkedRider();
  const deadlines = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort());
  onTestFinished(() => deadlines.mockRestore());

  await server.db.transaction(async refresh => {
    await refresh.select().from(linkedAccounts).for('update');

    const refused = vi.fn();
    for (const end of [unlink, unlink, deleteAccount]) end(rider).catch(refused);
    await vi.waitFor(() => expect(refused).toHaveBeenCalledTimes(3), { timeout: 30_000 });
    for (const [error] of refused.mock.calls) expect(error.message).toContain('cannot be reached');
  });

  await unlink(rider);
  expect(await linkStatus(rider)).toBe('none');
});

test('after a deletion, a job that knows no one by name cancels the bookings and revokes', async () => {
  operator.state.accessTokenSeconds = 20;
  const rider = await linkedRider();
  for (const day of ['05', '06'])
    await rider.call(carBookingsApi.book, await newOrder(during('14:00', '17:00', day)));
  const open = await server.app.features.carshare.openBookingsOf(rider.user.id);
  expect(open).toHaveLength(2);

  // The job's first try rotates the token and cancels one booking before it fails.
  operator.state.faults.push({ step: 'cancel', when: 'after', effect: 'drop' });
  await deleteAccount(rider);

  const database = await wholeDatabase();
  const traces = [
    rider.user.id,
    rider.user.email,
    rider.customer.id,
    open[0].reference,
    'Theaterplatz',
  ];
  expect(traces.filter(trace => database.includes(trace))).toEqual([]);
  expect(database).toContain('wind_up_link');

  await server.runJobs();
  await server.runJobs();
  expect(operatorStates(rider)).toEqual(['CANCELLED', 'CANCELLED']);
  expect(operator.tokens.hasRefreshToken(rider.customer.id)).toBe(false);
  expect(await server.db.$count(endedLinks)).toBe(0);
});
