import { carBookingsApi, linkedAccountsApi } from '@halto/contract';
import { act, screen } from '@testing-library/react-native';
import { refusal } from '../../../../../test/api/handlers/sharing';
import { Refusal } from '../../../../../test/api/standIn';
import { tap } from '../../../../../test/app';
import { leaveConsentPage, renderSharing } from '../../../../../test/app/renderSharing';
import { rider } from '../../../../../test/fixtures';
import { carBooking, link } from '../../../../../test/fixtures/sharing';
import { startSession } from '../../../store';

async function chooseTheCaddy(options = {}) {
  const app = await renderSharing({ has: { link: null }, ...options });
  await app.openStation();
  await tap(/^VW Caddy/, 'radio');
  await tap('Book vehicle');
  await screen.findByText('VW Caddy, today 14:00 – 17:00');
  return app;
}

async function expectReviewOfTheCaddy() {
  await screen.findByText('Review booking');
  for (const text of ['VW Caddy', 'Today 14:00', 'Today 17:00'])
    expect(screen.getByText(text)).toBeOnTheScreen();
}

test('each setback has its own words and a way on, and the choice outlasts them all', async () => {
  const { sharing } = await chooseTheCaddy();

  await tap('Continue to Lindauto');
  await tap('Close');
  await screen.findByText('Not linked yet');

  await tap('Back to Lindauto');
  await leaveConsentPage('loadFailure');
  await screen.findByText("Lindauto's page did not load");

  sharing.consent = 'refused';
  await tap('Load it again');
  await leaveConsentPage();
  await screen.findByText('You declined the link');

  sharing.consent = 'expired';
  await tap('Try again');
  await leaveConsentPage();
  await screen.findByText('The new link has already expired');

  sharing.consent = 'linked';
  await tap('Link again');
  await leaveConsentPage();
  await expectReviewOfTheCaddy();
});

test("the server's refusals of a link are told apart", async () => {
  const { api } = await chooseTheCaddy();
  await tap('Continue to Lindauto');

  for (const [code, title, buttonLabel] of [
    ['link_timed_out', 'That took too long', 'Start again'],
    ['link_taken', 'Already linked elsewhere', 'Link another account'],
    ['operator_down', 'Lindauto is not answering', 'Try again'],
  ] as const) {
    api.refuse(linkedAccountsApi.complete, refusal(code, 'Refused.'));
    await leaveConsentPage();
    expect(await screen.findByText(title)).toBeOnTheScreen();
    await tap(buttonLabel);
  }
});

test('a link whose answer got lost is found in the list', async () => {
  const { api, sharing } = await chooseTheCaddy();
  api.on(linkedAccountsApi.complete, () => {
    sharing.link = link;
    throw new Refusal(504, 'gateway', 'The gateway gave up.');
  });

  await tap('Continue to Lindauto');
  await leaveConsentPage();

  await expectReviewOfTheCaddy();
});

test('a guest whose account is linked already only signs in', async () => {
  const { api } = await chooseTheCaddy({ signedIn: false, has: { link } });

  await tap('Sign in to Halto first');
  api.sessions.set('token', rider);
  await screen.findByText('Send code');
  await act(() => startSession({ token: 'token', user: rider }));

  await expectReviewOfTheCaddy();
  expect(api.requests(linkedAccountsApi.start)).toEqual([]);
});

test('a choice is still there when the app was closed halfway through linking', async () => {
  const { restart } = await chooseTheCaddy();

  await restart();
  await tap('Sharing', 'tab');
  await tap('Finish booking');

  await expectReviewOfTheCaddy();
});

test('a booking of another operator account asks for that one, although a link works', async () => {
  const booking = carBooking({ linked: false });
  await renderSharing({
    prepare(api) {
      api.on(carBookingsApi.list, () => ({ bookings: [booking] }));
      api.on(carBookingsApi.read, () => booking);
    },
  });
  await tap('Sharing', 'tab');
  await tap(/^Renault Zoe/);

  await tap('Link again');
  await screen.findByText('Link your other Lindauto account');
  await tap('Continue to Lindauto');

  expect(await screen.findByTestId('web-page')).toBeOnTheScreen();
});

test('unlinking warns of upcoming bookings, which then say when they were last checked', async () => {
  const booking = carBooking();
  const { open } = await renderSharing({ has: { bookings: [booking] } });
  await tap('Account', 'tab');
  await screen.findByText('Linked');
  await tap(/^Lindauto/);

  await tap('Unlink account');
  await screen.findByText(/^You have 1 upcoming booking\. Unlinking cancels nothing/);
  await tap('Unlink');
  await screen.findByText('Not linked');

  await open('CarBooking', { id: booking.id });
  expect(await screen.findByText('Last checked today 08:00')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel booking')).toBeNull();
});
