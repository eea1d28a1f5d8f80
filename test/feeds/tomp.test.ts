import { carCost, carProblemSchema } from '@halto/contract';
import { createLog } from '@halto/server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSettableClock } from '../../dev/server/clock';
import { TEST_CUSTOMER } from '../../dev/server/sharing/customer';
import { DEMO_FLEET } from '../../dev/server/sharing/fleet';
import { oidcAccounts } from '../../server/src/features/carshare/operator/oidc';
import { tompBookings } from '../../server/src/features/carshare/operator/tomp';
import { journalSchema, toFinalCost } from '../../server/src/features/carshare/operator/tomp/fares';
import {
  bookingSchema,
  toOperatorBooking,
} from '../../server/src/features/carshare/operator/tomp/messages';
import { carshareSettingsSchema } from '../../server/src/settings/carshare';
import { startOperator, type StandInOperator } from '../operator';
import { answerConsent } from '../operator/consent';
import { TEST_START } from '../server/testDay';
import { createValidator, readStandard } from './schemas';

let operator: StandInOperator;
let api;
const validator = createValidator();

/** Makes every call that the server's TOMP client has, and meets the usual refusals. */
async function makeEveryCall() {
  const settings = carshareSettingsSchema.parse(operator.settings)!;
  const accounts = oidcAccounts(
    settings.oidc,
    operator.state.partner.redirectUri,
    createLog('silent'),
  );
  const tomp = tompBookings(settings.tomp);

  const checks = { state: 'state', nonce: 'nonce', codeVerifier: 'v'.repeat(43) };
  const callbackUrl = await answerConsent(await accounts.authorizationUrl(checks), TEST_CUSTOMER);
  const { externalId, tokens } = await accounts.redeem(new URL(callbackUrl), checks);
  const caller = { externalId, ...tokens, deadline: new AbortController().signal };

  const { site } = DEMO_FLEET.cars[0];
  const rental = {
    station: { ...site, ...site.position },
    pickUpAt: TEST_START,
    returnAt: '2027-01-05T08:00:00Z',
  };
  const refused = (call, kind) => expect(call).rejects.toMatchObject({ kind });

  await tomp.inquire(rental, caller.deadline);
  const [driven, cancelled, blocked] = (await tomp.offer(caller, rental)).map(
    offer => offer.reference,
  );

  await tomp.hold(caller, driven);
  await refused(tomp.hold(caller, driven), 'conflict');
  const { legId } = await tomp.commit(caller, driven);
  await refused(tomp.commit(caller, driven), 'forbidden');

  Object.assign(operator.state.switches, {
    repeatsFare: true,
    omitsCurrency: true,
    takesDeposit: true,
    inclusiveScales: true,
  });
  await tomp.list(caller, rental);
  for (const kind of carProblemSchema.shape.kind.options) {
    const report = { kind, comment: 'Help', reference: driven, at: TEST_START };
    await tomp.report(caller, report);
    await tomp.hasReport(caller, report);
  }

  await tomp.change(caller, driven, { ...rental, returnAt: '2027-01-05T09:00:00Z' });
  await refused(
    tomp.change(caller, driven, { ...rental, returnAt: '2027-01-06T09:00:00Z' }),
    'invalid',
  );
  for (const command of ['extend', 'unlock', 'lock', 'return'] as const) {
    await tomp.command(caller, legId!, command, new Date('2027-01-05T10:00:00Z'));
  }
  await tomp.finalCost(caller, legId!);

  await tomp.read(caller, cancelled);
  await tomp.hold(caller, cancelled);
  await tomp.cancel(caller, cancelled);
  await refused(tomp.giveBack(caller, cancelled), 'forbidden');

  operator.state.switches.blocksCustomer = true;
  await refused(tomp.hold(caller, blocked), 'customerBlocked');
  await refused(tomp.read({ ...caller, accessToken: 'old' }, driven), 'unauthorized');
}

beforeAll(async () => {
  api = await readStandard('tomp-1.6.1', 'TOMP-API.patched.json');
  validator.addSchema(api, 'tomp');

  const clock = createSettableClock(TEST_START);
  operator = await startOperator({
    clock,
    publicUrl: 'https://localhost',
    fleet: DEMO_FLEET,
    customers: [TEST_CUSTOMER],
  });
  await makeEveryCall();
});
afterAll(() => operator.close());

const follow = node =>
  node.$ref
    ? node.$ref
        .split('/')
        .slice(1)
        .reduce((parent, key) => parent[key], api)
    : node;

function errorsOf(message, described) {
  const schema = described?.content?.['application/json'].schema;
  if (!schema) return message === undefined ? null : 'TOMP has no body here.';

  const validate = validator.compile(
    JSON.parse(JSON.stringify(schema).replaceAll('"#/', '"tomp#/')),
  );
  validate(message);
  return validate.errors;
}

test('what the server sends and what the stand-in answers pass the schema', () => {
  const exchanges = operator.state.exchanges.filter(
    ({ step }) => !['signIn', 'token'].includes(step),
  );
  expect(new Set(exchanges.map(({ step }) => step)).size).toBe(12);

  for (const { method, route, headers, body, status, answer } of exchanges) {
    const label = `${method} ${route} ${status}`;
    const { requestBody, responses } = api.paths[route][method.toLowerCase()];
    const needed = api.paths[route].parameters
      .map(follow)
      .filter(parameter => parameter.in === 'header' && parameter.required);

    expect(
      needed.filter(({ name }) => !headers[name.toLowerCase()]),
      label,
    ).toEqual([]);
    expect(errorsOf(body, requestBody), label).toBeNull();
    expect(errorsOf(answer, follow(responses[status!])), label).toBeNull();
  }
});

test('the schema check refuses a message that is wrong', () => {
  expect(
    errorsOf({ operation: 'CONFIRM' }, api.paths['/bookings/{id}/events'].post.requestBody),
  ).not.toBeNull();
});

test('example messages that the stand-in did not write are read', async () => {
  const example = name => readStandard('tomp-1.6.1', 'examples', name);
  const booking = toOperatorBooking(
    bookingSchema.parse(await example('5-confirmed-response.booking.json')),
  );
  const bill = toFinalCost(
    journalSchema.parse([await example('8-journal-entry.journalEntry.json')]),
  );

  expect(booking).toMatchObject({
    state: 'confirmed',
    legId: 'leg-1',
    vehicle: { car: { seats: 5, fuel: 'electric' } },
  });
  expect(carCost(booking.price!, { minutes: 180, km: bill!.distanceKm! }).totalCents).toBe(
    bill!.cents,
  );
});
