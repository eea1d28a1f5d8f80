import { DEFAULT_PREFERENCES } from '@halto/contract';
import { at, journeyOf, journeys, lines, region, ride, stops } from '../../../../../test/fixtures';
import { results } from '../../../../../test/fixtures/results';
import { rememberRegion } from '../../../store/region';
import { describeCountdown, hasLeft } from '../../../utils';
import { flagsOf } from '../utils/flags';
import { speakJourney } from '../utils/journeyWords';
import { headingsOf } from '../utils/resultHeadings';
import { describeTonight } from '../utils/searchWords';

const { shortWalk, lastTonight, firstTomorrow } = results;
const now = new Date(region.now);
const tomorrow = time => at(time, '2027-01-08');
const leaving = (departAt, details = {}) => ({ ...journeys.oneBus, departAt, ...details });
const labels = journey =>
  flagsOf(journey, { needs: DEFAULT_PREFERENCES, isCurrent: true }, now).map(flag => flag.label);

beforeEach(() => rememberRegion(region));

test.each([
  [at('07:11'), null, false],
  [at('08:10:59'), 'Leave in 1 min', false],
  [at('08:11:30'), 'Leave now', false],
  [at('08:13'), 'Bus 33 leaves in 3 min', false],
  [at('08:16:59'), 'Bus 33 leaves now', false],
  [at('08:17'), 'Left 1 min ago', true],
  [at('08:16', '2027-01-10'), 'Left 3 days ago', true],
])('at %s, a walk at 08:11 to a bus at 08:16 reads %s', (time, words, isGone) => {
  expect(describeCountdown(journeys.oneBus, new Date(time))).toBe(words);
  expect(hasLeft(journeys.oneBus, new Date(time))).toBe(isGone);
});

test('a late bus has not left at its planned time, and a walk waits a few minutes', () => {
  expect(hasLeft(journeys.tightTransfer, new Date(at('08:08')))).toBe(false);
  expect(describeCountdown(shortWalk, new Date(at('07:59:10')))).toBe('Leave now');
  expect(describeCountdown(shortWalk, new Date(at('08:04')))).toBe('Leave now');
  expect(describeCountdown(shortWalk, new Date(at('08:05')))).toBe('Due to start 5 min ago');
});

test('a screen reader hears that a journey has left before its times', () => {
  expect(speakJourney(results.gone, now)).toMatch(/^Left 1 hour 44 minutes ago, Depart 06:16/);
});

test.each([
  [null, ['21 min wait at Hauptbahnhof']],
  [at('08:13'), ['Bus 12 arrives 1 min late']],
])('a wait is long beyond 20 min, by the live arrival %s', (liveArr, expected) => {
  const journey = journeyOf('wait', [
    ride(lines.bus12, [stops.marktplatz, '08:06'], [stops.hauptbahnhof, '08:12'], { liveArr }),
    ride(lines.s2, [stops.hauptbahnhof, '08:33'], [stops.campus, '08:45']),
  ]);

  expect(labels(journey)).toEqual(expected);
});

test('marks a long-distance train', () => {
  expect(labels(results.longDistance)).toEqual(['Long-distance']);
});

test('a search for another day has its heading from the first journey on', () => {
  const list = [leaving(tomorrow('09:05')), leaving(tomorrow('11:05'))];

  expect(headingsOf(list, now, tomorrow('09:00'))).toEqual([{ day: 'Tomorrow', gap: null }, null]);
});

test('a gap counts from the search, or from the last journey that runs, also within one day', () => {
  const list = [
    leaving(at('01:10'), { lastTonight: true }),
    leaving(at('01:40'), { cancelled: true }),
    leaving(at('03:50')),
  ];

  expect(headingsOf(list, now, at('01:00'))).toEqual([
    null,
    null,
    { day: 'Today', gap: 'Nothing leaves for 2 h 40 min' },
  ]);
  expect(headingsOf([leaving(at('05:00'))], now, at('01:30'))).toEqual([
    { day: 'Today', gap: 'Nothing leaves for 3 h 30 min' },
  ]);
});

test.each([
  ['Leave by 23:52 for the last one tonight.', at('20:00'), [journeys.oneBus, lastTonight]],
  [
    'Nothing more leaves tonight. The next journey starts at 05:09.',
    tomorrow('00:30'),
    [firstTomorrow],
  ],
  ['The last one tonight has left.', at('00:30'), [{ ...results.gone, lastTonight: true }]],
  ['There is no last one: journeys run all night.', at('20:00'), [leaving(tomorrow('02:30'))]],
])('answers "Last one tonight": %s', (words, searchedAt, page) => {
  expect(describeTonight(page, searchedAt, now)).toBe(words);
});
