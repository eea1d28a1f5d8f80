import { journeysApi, taxiBusApi, type Leg, type TaxiBusRequest } from '@halto/contract';
import { eq, sql } from 'drizzle-orm';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import type { SignedInClient } from '../../../../../test/server/apiClient';
import { findTaxiBus } from '../../../../../test/server/taxiBus';
import { TEST_START } from '../../../../../test/server/testDay';
import { startTestServer, type TestServer } from '../../../../../test/server/testServer';
import { users } from '../../../db/tables';
import { taxiBusBookings } from '../tables';

const STAFF = ['day@example.org', 'night@example.org'];

let server: TestServer;
let rider: SignedInClient;
let request: TaxiBusRequest;
let ride: Leg;

// It stands still, so that a deadline can be met to the millisecond.
let time = new Date(TEST_START);
const clock = { now: () => time, set: (instant: Date | string) => void (time = new Date(instant)) };

beforeAll(async () => {
  server = await startTestServer({ clock, settings: { STAFF_EMAILS: STAFF.join(',') } });
  request = await findTaxiBus(server.guest);
  const { legs } = await server.guest.call(journeysApi.read, { params: { id: request.ridesId } });
  [ride] = legs.filter(leg => leg.bookingRequired);
});
beforeEach(async () => {
  clock.set(TEST_START);
  await server.db.delete(taxiBusBookings);
  rider = await server.signIn();
});
afterAll(() => server.close());

const desk = () => server.app.features.taxiBus;
const book = (changes = {}, by = rider) =>
  by.call(taxiBusApi.book, { body: { ...request, ...changes } });
const refusal = (changes = {}) =>
  rider.refusal(taxiBusApi.book, { body: { ...request, ...changes } });
const read = (id: string) => rider.call(taxiBusApi.read, { params: { id } });
const cancel = (id: string) => rider.call(taxiBusApi.cancel, { params: { id } });

function setBeforePickup(minutes: number, laterByMs = 0) {
  clock.set(new Date(Date.parse(ride.plannedDep) - minutes * 60_000 + laterByMs));
}

async function mailsAbout(number: string, to: string) {
  await server.runJobs();
  return server.inbox.messages
    .filter(mail => mail.to === to)
    .map(mail => `${mail.subject}\n${mail.text}`)
    .filter(text => text.includes(number));
}

const containing = (...texts: string[]) =>
  expect.arrayContaining(texts.map(text => expect.stringContaining(text)));

describe('a request', () => {
  test('takes its stops and times from the timetable, and is mailed to all staff', async () => {
    const booking = await book({ passengers: 3 });

    expect(booking).toMatchObject({
      status: 'requested',
      line: 'T 71',
      pickupStop: ride.from.name,
      pickupAt: new Date(ride.plannedDep).toISOString(),
      dropOffStop: 'Oberried Kirche',
      legIndex: ride.index,
    });
    expect(await rider.call(taxiBusApi.list)).toEqual({ bookings: [booking] });
    const [listed] = await desk().listRequests();
    expect({ ...listed, userId: rider.user.id }).toMatchObject({
      ...booking,
      email: rider.user.email,
    });
    for (const to of [...STAFF, rider.user.email])
      expect(await mailsAbout(booking.number, to)).toEqual(containing('Passengers: 3'));
  });

  test('keeps no doorstep, even when it is sent one', async () => {
    const query = { from: '49.55020,10.19830', to: 'lindach:oberried-kirche' };
    const { journeys } = await server.guest.call(journeysApi.plan, { query });
    const [{ id }] = journeys.filter(journey => journey.ridesId === request.ridesId);

    expect(await book({ ridesId: id })).toMatchObject({
      journeyId: request.ridesId,
      legIndex: ride.index,
    });
  });

  test('books once however often it comes, also after the deadline', async () => {
    const [first, ...repeats] = await Promise.all([book(), book(), book(), book()]);
    setBeforePickup(29);

    expect([...repeats, await book()]).toEqual([first, first, first, first]);
    expect(await mailsAbout(first.number, STAFF[0])).toHaveLength(1);
    expect(await refusal({ passengers: 2 })).toMatchObject({ code: 'already_booked' });
  });

  test('to another stop of the same run is a booking of its own', async () => {
    const first = await book();
    const query = { from: ride.from.id, to: 'lindach:campus', at: ride.plannedDep };
    const { journeys } = await server.guest.call(journeysApi.plan, { query });
    const [{ ridesId }] = journeys.filter(({ legs }) =>
      legs.some(leg => leg.tripId === ride.tripId),
    );

    const second = await book({ ridesId, rideIndex: 0 });
    expect(second).toMatchObject({ status: 'requested', pickupAt: first.pickupAt });
    expect(second.dropOffStop).not.toBe(first.dropOffStop);
  });

  test('is taken 30 minutes before pick-up, and not a moment later', async () => {
    setBeforePickup(30, 1);
    expect(await refusal()).toMatchObject({ status: 422, code: 'too_late' });

    setBeforePickup(30);
    expect(await book()).toMatchObject({ status: 'requested' });
  });

  test.each([
    [{ rideIndex: 0 }, 422],
    [{ rideIndex: 99 }, 422],
    [{ rideIndex: -1 }, 400],
    [{ passengers: 0 }, 400],
    [{ passengers: 9 }, 400],
    [{ ridesId: 'nonsense' }, 404],
  ])('with %o is refused', async (changes, status) => {
    expect(await refusal(changes)).toMatchObject({ status });
  });

  test.each([
    [{ cancelled: true }, 'ride_cancelled'],
    [{ bikeAllowed: false }, 'no_bikes'],
  ])('for a ride with %o is refused', async (changes, code) => {
    const { planning } = server.app.features;
    const journey = await planning.readJourney(request.ridesId);
    const legs = journey.legs.map(leg => ({ ...leg, ...changes }));
    vi.spyOn(planning, 'readJourney').mockResolvedValueOnce({ ...journey, legs });

    expect(await refusal({ bike: true })).toMatchObject({ code });
  });

  test.each([
    ['confirmed', 49, 'too_many_bookings'],
    ['cancelled', 59, 'too_many_requests'],
  ] as const)('after many %s ones is refused', async (status, count, code) => {
    await book(await findTaxiBus(rider, '2027-01-06T08:00:00+01:00'));
    const [row] = await server.db.select().from(taxiBusBookings);
    const copy = { ...row, id: undefined, number: undefined, status };
    await server.db.insert(taxiBusBookings).values(Array(count).fill(copy));

    expect(await refusal()).toMatchObject({ code });
  });

  test('is not offered with no staff', async () => {
    const { staffEmails } = server.app.services.settings;
    staffEmails.length = 0;
    const answer = await refusal().finally(() => staffEmails.push(...STAFF));

    expect(answer).toMatchObject({ code: 'not_offered' });
  });
});

describe('an answer', () => {
  test('of yes is mailed once, and no rejection overrules it', async () => {
    const { id, number } = await book();
    await Promise.all([desk().confirm(id), desk().confirm(id)]);

    await expect(desk().reject(id, 'Full')).rejects.toMatchObject({ code: 'already_answered' });
    expect(await read(id)).toMatchObject({ status: 'confirmed', reason: null });
    const mails = await mailsAbout(number, rider.user.email);
    expect(mails.filter(mail => mail.startsWith('Your taxi-bus is confirmed'))).toHaveLength(1);
  });

  test('of no needs a reason, which the rider gets', async () => {
    const { id, number } = await book();
    await expect(desk().reject(id, '  ')).rejects.toMatchObject({ code: 'bad_reason' });
    await desk().reject(id, ' The vehicle is full. ');

    expect(await read(id)).toMatchObject({ status: 'rejected', reason: 'The vehicle is full.' });
    expect(await mailsAbout(number, rider.user.email)).toEqual(containing('The vehicle is full.'));
  });

  test('of yes is withdrawn only with a reason, which the rider gets once', async () => {
    const { id, number } = await book();
    await expect(desk().withdraw(id, 'Early')).rejects.toMatchObject({ status: 409 });
    await desk().confirm(id);
    await expect(desk().withdraw(id, ' ')).rejects.toMatchObject({ code: 'bad_reason' });
    await Promise.all([desk().withdraw(id, 'A flat tyre.'), desk().withdraw(id, 'A flat tyre.')]);

    expect(await read(id)).toMatchObject({ status: 'cancelled', reason: 'A flat tyre.' });
    const mails = await mailsAbout(number, rider.user.email);
    expect(mails.filter(mail => mail.includes('Reason: A flat tyre.'))).toHaveLength(1);
  });

  test('is given by the job 15 minutes before pick-up, to unanswered requests alone', async () => {
    const { id, number } = await book();
    await desk().confirm((await book({}, await server.signIn())).id);
    const statuses = async () => (await desk().listRequests()).map(({ status }) => status);

    setBeforePickup(15, -1);
    await server.runJobs();
    expect(await statuses()).toEqual(['requested', 'confirmed']);

    setBeforePickup(15);
    await expect(desk().confirm(id)).rejects.toMatchObject({ code: 'answer_too_late' });
    expect(await mailsAbout(number, rider.user.email)).toEqual(containing('Reason: Nobody'));
    expect(await statuses()).toEqual(['rejected', 'confirmed']);
  });
});

test.each([
  [{ cancelled: true }, 'The operator has cancelled this run.'],
  [{ cancelled: true, skips: 'to' }, 'This run no longer calls at Oberried Kirche.'],
] as const)('a run with %o takes its booking with it, and all are told', async (news, reason) => {
  const { id, number } = await book();
  await desk().confirm(id);
  const { planning } = server.app.features;
  const journey = await planning.readJourney(request.ridesId);
  const reading = vi.spyOn(planning, 'readJourney');
  onTestFinished(() => reading.mockRestore());
  function report(isHit: (leg: Leg) => boolean) {
    const legs = journey.legs.map(leg => (isHit(leg) ? { ...leg, ...news } : leg));
    reading.mockResolvedValue({ ...journey, legs });
    return server.runJobs();
  }

  await report(leg => !leg.bookingRequired);
  expect(await read(id)).toMatchObject({ status: 'confirmed' });

  await report(leg => leg.bookingRequired);
  expect(await read(id)).toMatchObject({ status: 'cancelled', reason });
  expect(await mailsAbout(number, rider.user.email)).toEqual(containing(reason));
  expect(await mailsAbout(`${number} is cancelled`, STAFF[0])).toHaveLength(1);
});

describe('cancelling', () => {
  test('tells staff once, and frees the ride for a new request', async () => {
    const { id, number } = await book();
    await Promise.all([cancel(id), cancel(id)]);

    const mails = await mailsAbout(`${number} is cancelled`, STAFF[1]);
    expect(mails).toEqual([expect.stringContaining(`Pick-up: ${ride.from.name}`)]);
    await expect(desk().confirm(id)).rejects.toThrow('is already cancelled');

    const again = await book({ passengers: 2 });
    const { bookings } = await rider.call(taxiBusApi.list);
    expect(bookings).toMatchObject([again, { id, status: 'cancelled' }]);
  });

  test('works until pick-up', async () => {
    const { id } = await book();
    await desk().confirm(id);

    setBeforePickup(0);
    await expect(cancel(id)).rejects.toThrow('pickup_passed');
    setBeforePickup(0, -1);
    expect(await cancel(id)).toMatchObject({ status: 'cancelled' });
  });
});

test("another customer's booking can be neither seen nor cancelled", async () => {
  const { id } = await book({}, await server.signIn());

  for (const call of [taxiBusApi.read, taxiBusApi.cancel])
    expect(await rider.refusal(call, { params: { id } })).toMatchObject({ status: 404 });
  expect(await rider.call(taxiBusApi.list)).toEqual({ bookings: [] });
  expect(await desk().listRequests()).toMatchObject([{ status: 'requested' }]);
});

test('deleting an account calls its pick-up off by the booking number alone', async () => {
  const { id, number } = await book();
  await desk().confirm(id);
  await server.runJobs();

  await server.db.transaction(async tx => {
    await desk().forget(tx, rider.user.id);
    await tx.delete(users).where(eq(users.id, rider.user.id));
  });

  const jobs = await server.db.execute(sql`select payload from graphile_worker._private_jobs`);
  const payload = { number: expect.any(Number), staffIndex: expect.any(Number) };
  expect(jobs.rows).toEqual([{ payload }, { payload }]);
  for (const to of STAFF) expect(await mailsAbout(`${number} is cancelled`, to)).toHaveLength(1);
  expect(await desk().listRequests()).toMatchObject([
    { number, status: 'cancelled', email: null, journeyId: '' },
  ]);

  setBeforePickup(-60);
  await server.runJobs();
  expect(await server.db.$count(taxiBusBookings)).toBe(0);
});
