import { at, here, journeys, region } from '../../../../test/fixtures';
import { rememberRegion } from '../../store/region';
import {
  aloud,
  dotted,
  formatDay,
  formatDelay,
  formatDistance,
  formatDuration,
  formatLine,
  formatMoney,
  formatTime,
  withChosenNames,
} from '..';

beforeEach(() => rememberRegion(region));

test("shows times and days on the region's clocks, whatever offset they came with", () => {
  expect(formatTime('2027-01-07T23:05:59Z')).toBe('00:05');
  expect(formatDay('2027-01-07T23:05:00Z')).toBe('Tomorrow');
  expect(formatDay('2027-01-07T14:55:00-08:00')).toBe('Today');
  expect(formatDay(at('12:00', '2027-01-05'))).toBe('Tue 5 Jan');
});

test('follows the change to summer time', () => {
  rememberRegion({ ...region, now: at('23:30', '2027-03-27') });

  expect(['2027-03-28T00:59:00Z', '2027-03-28T01:00:00Z'].map(formatTime)).toEqual([
    '01:59',
    '03:00',
  ]);
  expect(formatDay('2027-03-29T00:10:00+02:00')).toBe('Mon 29 Mar');
});

test('writes amounts as riders read them', () => {
  expect([0, 29, 60, 110, 3065].map(formatDuration)).toEqual([
    '0 min',
    '29 min',
    '1 h',
    '1 h 50 min',
    '2 days 3 h',
  ]);
  expect([4, 124, 996, 1440, 23_400].map(formatDistance)).toEqual([
    '4 m',
    '120 m',
    '1 km',
    '1.4 km',
    '23 km',
  ]);
  expect([3, 0, -2].map(formatDelay)).toEqual(['3 min late', 'on time', '2 min early']);
  expect(formatMoney(340, 'EUR')).toBe('€3.40');
  expect(formatLine({ line: '5', vehicle: 'tram' })).toBe('Tram 5');
  expect(formatLine({ line: 'S 2', vehicle: 'train' })).toBe('S 2');
});

test('spells units out for a screen reader, and leaves names alone', () => {
  expect(
    aloud(() => [
      formatDuration(61),
      null,
      dotted(formatDistance(1400), formatDistance(5)),
      'Gate 2 m',
    ]),
  ).toBe('1 hour 1 minute, 1.4 kilometres, 5 metres, Gate 2 m');
});

test('puts the name that the rider chose back into a journey', () => {
  const { legs } = withChosenNames(journeys.oneBus, [{ ...here, name: 'Park gate' }, undefined]);

  expect(legs.map(leg => leg.from.name)).toEqual(['Park gate', 'Theater', 'Campus']);
});
