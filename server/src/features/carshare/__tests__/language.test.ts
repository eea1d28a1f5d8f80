import { carBookingsApi, carOffersApi } from '@halto/contract';
import { expect, test } from 'vitest';
import { startLink } from '../../../../../test/operator/consent';
import { createApiClient } from '../../../../../test/server/apiClient';
import {
  AFTERNOON,
  during,
  flip,
  linkedRider,
  mailsTo,
  newOrder,
  operator,
  server,
  setUpScene,
  skipMinutes,
} from './scene';

setUpScene();

const { book, list, read } = carBookingsApi;

async function riderWithTwoPhones() {
  const english = await linkedRider();
  const speaking = language =>
    createApiClient(server.url, {
      authorization: `Bearer ${english.token}`,
      'accept-language': language,
    });
  return { user: english.user, english: speaking('en'), german: speaking('de-DE') };
}

test("the operator's sign-in, its free and busy cars and the page after it are in German", async () => {
  const { german } = await riderWithTwoPhones();
  const { cars } = await german.call(carOffersApi.list, { query: AFTERNOON });
  const page = await fetch(`${server.url}/linked-accounts/callback`, {
    headers: { 'accept-language': 'de' },
  });

  expect(new URL(await startLink(german)).searchParams.get('ui_locales')).toBe('de');
  expect(cars.map(({ car }) => car.carClass)).toEqual(['Kleinwagen', 'Van', 'Kombi']);
  expect(await page.text()).toMatch(/lang="de".*Zurück zu Halto/s);
});

test('a refusal keeps its code and is worded in German', async () => {
  const { german } = await riderWithTwoPhones();
  const query = { ...AFTERNOON, ...during('14:00', '14:15') };

  expect(await german.refusal(carOffersApi.list, { query })).toMatchObject({
    code: 'invalid_times',
    message: 'Eine Buchung dauert mindestens 60 Minuten.',
  });
});

test('neither the job nor an English phone takes a booking made in German for changed', async () => {
  const rider = await riderWithTwoPhones();
  const { id, car, instructions } = await rider.german.call(book, await newOrder());
  skipMinutes(2);
  await server.runJobs();

  expect(JSON.stringify(instructions)).toContain('Die Ladekarte liegt im Handschuhfach');
  expect(await rider.english.call(read, { params: { id } })).toMatchObject({
    car,
    instructions,
    operatorChanges: [],
  });
  expect(mailsTo(rider)).toMatchObject([
    {
      subject: 'Ihr Auto ist gebucht',
      text: expect.stringMatching(/Abholung: Di, 5\. Jan\. 2027, 14:00.*14,20\s€ für 25 km/s),
    },
  ]);
});

test('what the job finds out is mailed in German, and shown to each phone in its language', async () => {
  const [rider, order] = [await riderWithTwoPhones(), await newOrder()];
  flip({ holds: 'otherStation' });
  operator.state.faults.push(
    { step: 'hold', when: 'after', effect: 'drop' },
    { step: 'read', when: 'before', effect: 503 },
  );
  await rider.german.call(book, order);
  skipMinutes(1);
  await server.runJobs();

  const failureOn = async phone => (await phone.call(list)).bookings[0].failure.message;
  expect(mailsTo(rider)).toMatchObject([{ subject: 'Ihr Auto konnte nicht gebucht werden' }]);
  expect(await failureOn(rider.german)).toContain('an einer anderen Station');
  expect(await failureOn(rider.english)).toContain('at another station');
});
