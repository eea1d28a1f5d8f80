import { describe, expect, test } from 'vitest';
import { shownNotice } from '../noticeText';
import { decodeLiveMessage, noticesForRide } from '..';
import { speaking, TEST_DATE, timeAt, timetableOf } from '../../__tests__/support';
import { callCountOf, dayOfDate, runsOfTrip } from '../../timetable/layout';
import { alert, liveOf, messageOf, words } from './messages';

const timetable = timetableOf(
  'out route_id=bus direction_id=0: A 08:00, B 08:10, P1 08:20',
  'back route_id=bus direction_id=1: P1 09:00, B 09:10',
  'train route_id=rail: P2 10:00, D 10:30',
  'route rail route_type=2',
  'stop P1 parent_station=S',
  'stop P2 parent_station=S',
);

function noticesOn(trip, live) {
  const [run] = runsOfTrip(timetable, `test:${trip}`);
  const ride = {
    run,
    day: dayOfDate(TEST_DATE),
    board: 0,
    alight: callCountOf(timetable, run) - 1,
  };
  return noticesForRide(timetable, live, ride);
}

function ridesTold(entities, more = {}) {
  const live = liveOf(timetable, alert('Roadworks', entities, more));
  return ['out', 'back', 'train'].filter(trip => noticesOn(trip, live).length > 0);
}

describe('a notice', () => {
  test.each([
    [{ agencyId: 'town' }, ['out', 'back', 'train']],
    [{ routeId: 'bus' }, ['out', 'back']],
    [{ routeType: 2 }, ['train']],
    [{ stopId: 'P2' }, ['train']],
    [{ stopId: 'S' }, ['out', 'back', 'train']],
    [{ trip: { tripId: 'back' } }, ['back']],
    [{ trip: { routeId: 'bus', directionId: 1 } }, ['back']],
    [{ trip: { tripId: 'back', startDate: '20270311' } }, []],
    [{ agencyId: 'other' }, []],
    [{ routeType: 0 }, []],
    [{}, []],
  ])('about %j shows on %j', (entity, rides) => {
    expect(ridesTold([entity])).toEqual(rides);
  });

  test('needs every field of an entity to fit', () => {
    expect(ridesTold([{ routeId: 'bus', directionId: 0 }])).toEqual(['out']);
    expect(ridesTold([{ routeId: 'rail', stopId: 'S' }])).toEqual(['train']);
    expect(ridesTold([{ routeId: 'rail', stopId: 'A' }])).toEqual([]);
    expect(ridesTold([{ routeId: 'bus', stopId: 'unknown' }])).toEqual([]);
  });

  test('needs only one of its entities to fit', () => {
    expect(ridesTold([{ routeId: 'rail' }, { stopId: 'A' }, { routeId: 'unknown' }])).toEqual([
      'out',
      'train',
    ]);
  });

  test('about a stop spares those who ride through it', () => {
    expect(ridesTold([{ stopId: 'B' }])).toEqual(['back']);
  });

  test('shows on rides that overlap one of its periods', () => {
    const during = (...activePeriod) => ridesTold([{ agencyId: 'town' }], { activePeriod });
    expect(during({ start: timeAt('08:15'), end: timeAt('09:00') })).toEqual(['out']);
    expect(during({ end: timeAt('08:05') }, { start: timeAt('10:15') })).toEqual(['out', 'train']);
  });

  test('that is graver comes first', () => {
    const levels = [2, undefined, 4].map(severityLevel =>
      alert(`Level ${severityLevel}`, [{ routeId: 'bus' }], { severityLevel }),
    );
    expect(noticesOn('out', liveOf(timetable, ...levels)).map(notice => notice.severity)).toEqual([
      'severe',
      undefined,
      'info',
    ]);
  });

  test('that the feed repeats shows once', () => {
    const live = liveOf(
      timetable,
      alert('Strike', [{ routeId: 'bus' }]),
      alert('Strike', [{ stopId: 'A' }]),
    );
    expect(noticesOn('out', live)).toEqual([{ id: 'test:0', title: 'Strike', text: null }]);
  });
});

describe('the words of a notice', () => {
  function noticeOf(fields) {
    const [entity]: Iterable<any> = decodeLiveMessage(messageOf([{ alert: fields }])).entities;
    return entity && shownNotice(entity.alert.notice);
  }

  test('are plain text, also when pasted from a web page', () => {
    const descriptionText = words(
      '<p>Use <a href="/x">Kai&nbsp;3</a> &amp; wait.</p><p>Gaps < 5 min on <S 2>\0</p>',
    );
    expect(
      noticeOf({ headerText: words(' <b>Stop</b>\r\nmoved '), descriptionText }),
    ).toMatchObject({
      title: 'Stop moved',
      text: 'Use Kai 3 & wait.\nGaps < 5 min on <S 2>',
    });
  });

  test('are in the rider’s language, else in English, in no stated language or in the first', () => {
    const titleAmong = (...languages) =>
      noticeOf({
        headerText: {
          translation: languages.map(language => ({ text: `in ${language}`, language })),
        },
      }).title;

    expect(titleAmong('de', undefined, 'en-GB')).toBe('in en-GB');
    expect(titleAmong('de', undefined)).toBe('in undefined');
    expect(titleAmong('de', 'fr')).toBe('in de');
    speaking('de', () => {
      expect(titleAmong('en', undefined, 'DE_at')).toBe('in DE_at');
      expect(titleAmong('den', undefined, 'en')).toBe('in en');
    });
  });

  test('come from the description or the effect when there is no header', () => {
    expect(noticeOf({ descriptionText: words('Lift broken\nUse the ramp') })).toMatchObject({
      title: 'Lift broken',
      text: 'Use the ramp',
    });
    expect(noticeOf({ effect: 4 })).toMatchObject({ title: 'Diversion', text: null });
    expect(speaking('de', () => noticeOf({ effect: 4 }).title)).toBe('Umleitung');
    expect(noticeOf({})).toBeUndefined();
  });

  test('keep their severity, and their link if it is https', () => {
    const noticeWith = (url: string) => noticeOf({ effect: 4, severityLevel: 4, url: words(url) });
    const url = 'https://example.org/works?line=7&copy;=1';

    expect(noticeWith(` ${url} `)).toMatchObject({ url, severity: 'severe' });
    for (const other of ['http://example.org', 'javascript:alert(1)', 'see our site'])
      expect(noticeWith(other).url).toBeUndefined();
  });

  test('of an overlong header move into the text', () => {
    const header = 'Long '.repeat(60).trim();
    expect(noticeOf({ headerText: words(header) })).toMatchObject({
      title: `${header.slice(0, 199)}…`,
      text: header,
    });
  });
});
