import { expect, test } from 'vitest';
import { feedFiles, readFiles, speaking, timetableOf } from '../../__tests__/support';
import { directionAt, lineName, shownName } from '../../timetable/layout';

const TRIP = 't: A 08:00, B 08:10';
const row = (column: string, rest: string) =>
  `translations table_name=${column.replace('.', ' field_name=')} ${rest}`;
const stopName = (rest: string) => row('stops.stop_name', rest);

function namesOf(...lines: string[]) {
  const { stops } = timetableOf(TRIP, ...lines);
  return { en: stops.map(shownName), de: speaking('de', () => stops.map(shownName)) };
}

test('a row for one record beats a row for a whole value, and "de" beats "de-CH"', () => {
  expect(
    namesOf(
      'stop A stop_name=Gare',
      'stop B stop_name=Gare',
      stopName('language=de translation=Hauptbahnhof record_id=A'),
      stopName('language=de-CH translation=HB record_id=A'),
      stopName('language=DE translation=Bahnhof field_value=Gare'),
      stopName('language=en_GB translation=Station field_value=Gare'),
      stopName('language=en translation=Wrong field_value=Gar'),
    ),
  ).toEqual({ en: ['Station', 'Station'], de: ['Hauptbahnhof', 'Bahnhof'] });
});

test.each([
  ['feed_lang=ja default_lang=en', 'English'],
  ['feed_lang=de default_lang=en', 'A'],
  ['feed_lang=mul default_lang=en', 'A'],
  ['feed_lang=ja', 'A'],
])('with %s and only an English translation, a German rider reads %s', (info, name) => {
  const english = stopName('language=en translation=English record_id=A');
  expect(namesOf(`feed_info ${info}`, english).de[0]).toBe(name);
});

test('a station lends its translation to the platforms that bear its name', () => {
  const { de } = namesOf(
    'stop A parent_station=Genève stop_name=Genève',
    'stop B parent_station=Genève stop_name=Quai',
    stopName('language=de translation=Genf record_id=Genève'),
  );
  expect(de).toEqual(['Genf', 'Quai']);
});

test('headsigns are translated trip by trip and call by call, and lines by the name shown', () => {
  const timetable = timetableOf(
    'one trip_headsign=Lac: A 08:00, B 08:10 stop_headsign=Port, C 08:20 stop_headsign=Port, D 08:30',
    'two trip_headsign=Lac: A 09:00, B 09:10',
    'route one route_long_name=Navette',
    'route two route_short_name= route_long_name=Navette',
    row('trips.trip_headsign', 'language=de translation=See record_id=one'),
    row('stop_times.stop_headsign', 'language=de translation=Hafen field_value=Port'),
    row('stop_times.stop_headsign', 'language=de translation=Kai record_id=one record_sub_id=3'),
    row('stop_times.stop_headsign', 'language=en translation=Quay record_id=one record_sub_id=3'),
    row('routes.route_long_name', 'language=de translation=Pendelbus field_value=Navette'),
  );

  speaking('de', () => {
    expect([0, 1, 2].map(call => directionAt(timetable, 0, call))).toEqual(['See', 'Hafen', 'Kai']);
    expect(directionAt(timetable, 1, 0)).toBe('Lac');
    expect(timetable.lines.map(lineName)).toEqual(['one', 'Pendelbus']);
  });
});

test('bad rows are skipped and counted, and rows about what riders never see are not', () => {
  const { skipped } = readFiles(
    feedFiles(
      TRIP,
      'stop door location_type=2 parent_station=S x=1',
      stopName('language=de translation=Tür record_id=door'),
      row('stops.stop_desc', 'language=de translation=X record_id=A'),
      row('stop.stop_name', 'language=de translation=X record_id=A'),
      stopName('language=German translation=X record_id=A'),
      stopName('language=de translation= record_id=A'),
      stopName('language=de translation=X record_id=gone'),
      stopName('language=de translation=X record_id=lost'),
      stopName('language=de translation=X'),
      row('stop_times.stop_headsign', 'language=de translation=X record_id=t record_sub_id=9'),
    ),
  );

  expect(skipped.map(({ count, reason }) => `${count}: ${reason}`)).toEqual([
    '1: table_name is not the table of that field_name',
    '1: language is not a language code such as de',
    '1: translation is empty',
    '2: record_id is not in stops.txt',
    '1: record_id and field_value are both empty',
    '1: record_sub_id is not a stop_sequence of that trip',
  ]);
});
