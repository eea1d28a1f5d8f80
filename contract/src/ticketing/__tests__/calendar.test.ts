import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { monthPeriod, startMonthsAt, validUntil } from '..';

const BERLIN = 'Europe/Berlin';
const QUARTER_MS = 15 * 60_000;

afterEach(() => vi.unstubAllEnvs());

describe('a ticket', () => {
  test.each([
    ['2027-01-05T08:00+01:00', { until: '03:00' }, BERLIN, '2027-01-06T03:00+01:00'],
    ['2027-01-06T02:59+01:00', { until: '03:00' }, BERLIN, '2027-01-06T03:00+01:00'],
    ['2027-01-06T03:00+01:00', { until: '03:00' }, BERLIN, '2027-01-07T03:00+01:00'],
    ['2027-03-27T20:00+01:00', { until: '03:00' }, BERLIN, '2027-03-28T03:00+02:00'],
    ['2027-10-30T20:00+02:00', { until: '03:00' }, BERLIN, '2027-10-31T03:00+01:00'],
    ['2027-03-27T20:00+02:00', { until: '03:00' }, 'Europe/Helsinki', '2027-03-28T04:00+03:00'],
    ['2027-10-30T20:00+03:00', { until: '03:00' }, 'Europe/Helsinki', '2027-10-31T03:00+02:00'],
    ['2027-03-28T01:30+01:00', { minutes: 90 }, BERLIN, '2027-03-28T04:00+02:00'],
    ['2027-10-31T02:00+02:00', { minutes: 90 }, BERLIN, '2027-10-31T02:30+01:00'],
  ])('from %s with %j in %s ends at %s', (from, validity, timeZone, end) => {
    expect(validUntil(validity, new Date(from), timeZone)).toEqual(new Date(end));
  });

  test("ends when the region's clocks show its time, whatever the phone's zone", () => {
    const zone = fc.constantFrom(BERLIN, 'Europe/London', 'America/New_York', 'Australia/Sydney');
    const change = fc.constantFrom(
      '2027-03-14',
      '2027-03-28',
      '2027-04-04',
      '2027-10-03',
      '2027-10-31',
      '2027-11-07',
    );
    const quarters = fc.integer({ min: -200, max: 200 });

    fc.assert(
      fc.property(
        zone,
        zone,
        change,
        quarters,
        fc.constantFrom('00:00', '03:00', '04:30', '23:45'),
        (timeZone, phoneZone, day, offset, until) => {
          vi.stubEnv('TZ', phoneZone);
          const clock = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
          const from = Date.parse(day) + offset * QUARTER_MS;

          let end = from + QUARTER_MS;
          while (clock.format(end) !== until) end += QUARTER_MS;

          expect(validUntil({ until }, new Date(from), timeZone)).toEqual(new Date(end));
        },
      ),
      { numRuns: 500 },
    );
  });
});

describe('the monthly ticket', () => {
  test.each([
    ['2027-01-09T23:59:59+01:00', ['2027-01-01', '2027-02-01']],
    ['2027-01-10T00:00:00+01:00', ['2027-02-01']],
    ['2027-01-31T23:59:59+01:00', ['2027-02-01']],
    ['2027-02-01T00:00:00+01:00', ['2027-02-01', '2027-03-01']],
    ['2027-07-10T00:00:00+02:00', ['2027-08-01']],
    ['2027-12-31T12:00:00+01:00', ['2028-01-01']],
  ])('ordered at %s can start in %j', (now, months) => {
    expect(startMonthsAt(new Date(now), BERLIN)).toEqual(months);
  });

  test.each([
    ['2027-03-01T00:00+01:00', '2027-04-01T00:00+02:00'],
    ['2027-10-01T00:00+02:00', '2027-11-01T00:00+01:00'],
    ['2028-02-01T00:00+01:00', '2028-03-01T00:00+01:00'],
  ])('runs from %s to %s', (from, until) => {
    expect(monthPeriod(from.slice(0, 10), BERLIN)).toEqual({
      validFrom: new Date(from),
      validUntil: new Date(until),
    });
  });
});
