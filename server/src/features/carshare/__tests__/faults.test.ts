import { carBookingsApi } from '@halto/contract';
import { addHours, roundToNearestMinutes } from 'date-fns';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../../../../test/server/apiClient';
import { startServerProcess } from '../../../../../test/server/serverProcess';
import { TEST_PUBLIC_URL } from '../../../../../test/server/testServer';
import {
  atEachOperator,
  clock,
  linkedRider,
  mailsTo,
  newOrder,
  operator,
  operatorStates,
  ourStatuses,
  server,
  setUpScene,
  skipMinutes,
} from './scene';

setUpScene();

const MOMENTS = ['offers', 'hold', 'commit'].flatMap(step =>
  ['before', 'after'].map(when => ({ step, when })),
);

/** For each moment of a booking, a rider whose order meets the faults at that moment. */
async function stageEveryMoment(faultsAt) {
  const tomorrow = addHours(roundToNearestMinutes(clock.now(), { nearestTo: 15 }), 24);

  return Promise.all(
    MOMENTS.map(async (moment, index) => {
      const rider = await linkedRider();
      const order = await newOrder({
        stationId: 'lindauto:hauptbahnhof',
        carId: 'zoe-215',
        pickUpAt: addHours(tomorrow, index).toISOString(),
        returnAt: addHours(tomorrow, index + 1).toISOString(),
      });
      operator.state.faults.push(
        ...faultsAt(moment).map(fault => ({ ...fault, customerId: rider.customer.id })),
      );
      return { rider, order };
    }),
  );
}

function sendAll(cases) {
  return Promise.all(
    cases.map(async ({ rider, order }) => {
      const answer = await (await rider.send(carBookingsApi.book, order)).json();
      return answer.status ?? answer.code;
    }),
  );
}

/** Runs the job, and gives for each rider: our statuses / the operator's / the mails. */
async function afterTheJob(cases, minutes) {
  operator.state.faults = [];
  skipMinutes(minutes);
  await server.runJobs();

  return Promise.all(
    cases.map(async ({ rider }) =>
      [
        await ourStatuses(rider),
        operatorStates(rider),
        mailsTo(rider).map(mail => mail.subject),
      ].join('/'),
    ),
  );
}

const NOTHING = '//';
const BOOKED = 'confirmed/CONFIRMED/Your car is booked';
const DOWN = 'operator_down';
const ALL_IN_DOUBT = [DOWN, DOWN, 'confirming', 'confirming', 'confirming', 'confirming'];
const BOOKED_IF_OFFERED = [NOTHING, NOTHING, BOOKED, BOOKED, BOOKED, BOOKED];

atEachOperator(() => {
  test.each([
    [503, 'onCommit', 'confirming'],
    ['drop', 'onCommit', 'confirming'],
    ['drop', 'atOnce', 'confirmed'],
  ] as const)(
    'a %s at any moment is got over by reading (confirming %s)',
    async (effect, confirms, beforeCommit) => {
      operator.state.switches.confirms = confirms;
      const cases = await stageEveryMoment(moment => [{ ...moment, effect }]);

      expect(await sendAll(cases)).toEqual([
        DOWN,
        DOWN,
        'confirming',
        'confirmed',
        beforeCommit,
        'confirmed',
      ]);
      expect(await afterTheJob(cases, 1)).toEqual(BOOKED_IF_OFFERED);
    },
  );

  const losingTheReadingToo = moment => [
    { ...moment, effect: 'drop' },
    { step: 'read', when: 'before', effect: 503 },
  ];

  test('when the reading fails too, the job completes the booking', async () => {
    const cases = await stageEveryMoment(losingTheReadingToo);

    expect(await sendAll(cases)).toEqual(ALL_IN_DOUBT);
    expect(await afterTheJob(cases, 1)).toEqual(BOOKED_IF_OFFERED);
  });

  test('after a long outage, the job tells each rider what became of the booking', async () => {
    const cases = await stageEveryMoment(losingTheReadingToo);
    await sendAll(cases);

    const lapsed = state => `failed/${state}/Your car could not be booked`;
    expect(await afterTheJob(cases, 30)).toEqual([
      NOTHING,
      NOTHING,
      lapsed(''),
      lapsed('EXPIRED'),
      lapsed('EXPIRED'),
      BOOKED,
    ]);
  });

  test('a hold that got no answer counts as not made only once it can no longer arrive', async () => {
    const cases = [{ rider: await linkedRider(), order: await newOrder() }];
    operator.state.faults.push({ step: 'hold', when: 'before', effect: 'drop' });
    await sendAll(cases);

    expect(await afterTheJob(cases, 3)).toEqual(['confirming//']);
    expect(await afterTheJob(cases, 1)).toEqual(['failed//Your car could not be booked']);
  });

  test('a server that is killed at any moment leaves exactly one booking', async () => {
    clock.set(new Date());
    const { url, kill } = await startServerProcess(
      inject('demoRegionDir'),
      { gbfs: [operator.feed] },
      {
        ...operator.settings,
        DATABASE_URL: server.database.url,
        PUBLIC_URL: TEST_PUBLIC_URL,
        SMTP_URL: server.inbox.smtpUrl,
      },
    );
    onTestFinished(kill);

    const cases = await stageEveryMoment(moment => [{ ...moment, effect: 'hang' }]);
    await expect
      .poll(async () => (await fetch(`${url}/mobility-stations/lindauto:hauptbahnhof`)).ok)
      .toBe(true);

    const requests = Promise.allSettled(
      cases.map(({ rider, order }) =>
        createApiClient(url, { authorization: `Bearer ${rider.token}` }).send(
          carBookingsApi.book,
          order,
        ),
      ),
    );
    await expect.poll(() => operator.state.faults.every(fault => fault.times === 0)).toBe(true);
    await kill();
    expect((await requests).map(request => request.status)).toEqual(cases.map(() => 'rejected'));

    expect(await afterTheJob(cases, 1)).toEqual(BOOKED_IF_OFFERED);
    expect(await sendAll(cases)).toEqual(cases.map(() => 'confirmed'));
    expect(await afterTheJob(cases, 1)).toEqual(cases.map(() => BOOKED));
  });
});

test('an operator that hangs at any moment still gets the rider an answer', async () => {
  const cases = await stageEveryMoment(moment => [{ ...moment, effect: 'hang' }]);

  expect(await sendAll(cases)).toEqual(ALL_IN_DOUBT);
  expect(await afterTheJob(cases, 1)).toEqual(BOOKED_IF_OFFERED);
});
