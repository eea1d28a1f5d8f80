import { at, region } from '../../../../../test/fixtures';
import { between, busy, carBooking, lindauto } from '../../../../../test/fixtures/sharing';
import { rememberRegion } from '../../../store/region';
import { extendedBy } from '../utils/extension';
import { groupBookings } from '../utils/bookingStatus';
import { layOutStrip, withoutOwnTimes } from '../utils/strip';

const now = new Date(region.now);
const QUARTER_MS = 15 * 60_000;

beforeEach(() => rememberRegion(region));

function stripFor(times, busyTimes = []) {
  return layOutStrip({ times, asked: times, busyTimes }, now);
}

test("an afternoon's strip runs from morning to midnight", () => {
  const strip = stripFor(between('14:00', '16:00'), [
    busy('20:00', '22:00'),
    busy('02:00', '03:00'),
  ]);

  expect(strip.labels).toEqual(['08', '12', '16', '20', '24']);
  expect(strip.chosen).toEqual({ from: 0.375, until: 0.5 });
  expect(strip.busy).toEqual([{ from: 0.75, until: 0.875 }]);
});

test('the strip names the day that begins in it', () => {
  const overnight = { pickUpAt: at('22:00'), returnAt: at('02:00', '2027-01-08') };

  expect(stripFor(overnight).labels).toEqual(['16', '20', 'Fri', '04', '08']);
});

test('the strip holds the whole of any rental, also when the clocks change', () => {
  const instant = (day, quarter) =>
    new Date(Date.parse(at('08:00', day)) + quarter * QUARTER_MS).toISOString();

  for (const day of ['2027-01-07', '2027-03-27', '2027-10-30'])
    for (let start = 0; start < 160; start += 7)
      for (const length of [4, 47, 48, 49, 72, 144, 145, 288, 289, 2880]) {
        const end = start + length;
        const times = { pickUpAt: instant(day, start), returnAt: instant(day, end) };
        const edges = [
          { from: times.pickUpAt, until: instant(day, start + 1) },
          { from: instant(day, end - 1), until: times.returnAt },
        ];

        expect([times, stripFor(times, edges).busy.length]).toEqual([times, 2]);
      }
});

test("a rider's own booking is cut out of the busy times", () => {
  const others = withoutOwnTimes(
    [busy('09:00', '10:00'), busy('12:00', '18:00')],
    between('14:00', '17:00'),
  );

  expect(others).toEqual([busy('09:00', '10:00'), busy('12:00', '14:00'), busy('17:00', '18:00')]);
});

test('an overdue car is extended from now', () => {
  const { returnAt } = extendedBy(
    30,
    between('05:00', '07:00'),
    lindauto.limits,
    new Date(at('08:05')),
  );

  expect(new Date(returnAt)).toEqual(new Date(at('08:45')));
});

test("an operator's cancellation stays in sight until the rider has another car", () => {
  const lost = carBooking({ status: 'cancelled', cancelledBy: 'operator' }, 1);
  const given = carBooking({ status: 'cancelled', cancelledBy: 'rider' }, 2);
  const replacement = carBooking({}, 3);

  expect(groupBookings([lost, given], now)).toEqual({ current: [lost], past: [given] });
  expect(groupBookings([lost, replacement], now).current).toEqual([replacement]);
});
