import { carBookingsApi, type CarBooking } from '@halto/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { refusal } from '../../../../../test/api/handlers/sharing';
import { tap } from '../../../../../test/app';
import { renderSharing } from '../../../../../test/app/renderSharing';
import { at } from '../../../../../test/fixtures';
import { between, carBooking, handover } from '../../../../../test/fixtures/sharing';
import { rentalAtHand } from '../utils/rentalDay';

function renderWith(details: Partial<CarBooking>) {
  const booking = carBooking({ ...between('07:00', '10:00'), status: 'started', ...details });
  return renderSharing({ has: { bookings: [booking] } });
}

test.each([
  ['13:29', 'confirmed', false],
  ['13:30', 'confirmed', true],
  ['17:00', 'confirmed', false],
  ['17:30', 'started', true],
  ['15:00', 'finished', false],
] as const)('at %s, a %s booking for 14:00 to 17:00 has the bar: %s', (time, status, hasBar) => {
  expect(rentalAtHand([carBooking({ status })], new Date(at(time))) !== undefined).toBe(hasBar);
});

test("the bar leads to the operator's instructions and the known damage, also with no signal", async () => {
  const { device, phone, restart } = await renderWith(handover);
  await screen.findByText('Return your car by 10:00');
  await phone.setOnline(false);
  await restart();

  await tap(/^Return your car by 10:00.*open booking$/);
  expect(await screen.findByLabelText('Key safe PIN, 4 8 2 1')).toBeOnTheScreen();
  expect(screen.queryByText('Return your car by 10:00')).toBeNull();
  await tap('Open lindauto.example.org');
  expect(device.openUrl).toHaveBeenCalledWith('https://lindauto.example.org/cars/zoe');

  await tap('Known damage (2)');
  expect(await screen.findByText('Bumper: scratch, about 10 cm')).toBeOnTheScreen();
});

test('a late rider whose rental was never reported as started still has the PIN', async () => {
  await renderWith({
    ...handover,
    ...between('06:00', '07:45'),
    status: 'confirmed',
    remoteAccess: false,
  });
  await tap('Sharing', 'tab');
  await tap(/^Past bookings/);
  await tap(/^Renault Zoe, Ended/);

  expect(await screen.findByLabelText('Key safe PIN, 4 8 2 1')).toBeOnTheScreen();
});

test('a report needs a kind and words, keeps them on a failure, and is retried under one key', async () => {
  const { api } = await renderWith({});
  await tap(/open booking$/);
  await tap('Report a problem');
  await tap('Send to Lindauto');
  await screen.findByText('Choose what kind of problem it is.');
  await screen.findByText('Say in a few words what is wrong.');

  const relent = api.refuse(carBookingsApi.report, refusal('report_in_doubt', 'No answer.'));
  await tap('Not clean', 'radio');
  fireEvent.changeText(screen.getByLabelText('Describe it'), 'Sand everywhere');
  await tap('Send to Lindauto');
  await screen.findByText('We cannot tell if the report was sent');
  relent();
  await tap('Send to Lindauto');

  await screen.findByText(/^Sent today 08:0\d: Not clean$/);
  const [first, second] = api.requests(carBookingsApi.report);
  expect(second).toMatchObject({
    body: { kind: 'dirty', comment: 'Sand everywhere' },
    headers: { 'idempotency-key': first.headers['idempotency-key'] },
  });
});

test.each([
  ['08:45', 'Set off by 08:27', false],
  ['08:15', 'Set off now', true],
  ['08:05', 'You cannot be back before 08:13', true],
])('13 min from the station, a car due at %s says "%s"', async (due, advice, offersMore) => {
  const { phone } = await renderWith(between('07:00', due));
  await phone.moveTo({ lat: 49.58, lon: 10.25 });

  await tap(new RegExp(`^${advice}`));
  await tap('Way back to the station');

  await screen.findByText('Turn right into Theaterstraße');
  expect(screen.queryByText('Keep the car longer') !== null).toBe(offersMore);
});
