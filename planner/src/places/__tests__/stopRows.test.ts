import { expect, test } from 'vitest';
import { regionOf } from '../../__tests__/support';
import { buildGazetteer, PlaceFinder } from '..';

const { timetable, streets } = regionOf(
  'stop hbf x=0 stop_name="Altstett Hbf"',
  'stop market x=700 stop_name=Markt',
  'stop mill x=4000 stop_name=Mühle',
  'stop far x=60000 stop_name=Fernstadt',
  'stop forest x=30000 stop_name=Waldhaus',
  'route train route_type=2',
  'route tram route_type=0 route_short_name=7',
  'route replacement route_type=3 route_short_name=7',
  'train: hbf 08:00, far 08:30',
  'replacement: market 23:00, mill 23:15',
  'tram: market 08:00, mill 08:10',
  '3: market 08:00, forest 09:00',
);
const finder = new PlaceFinder(buildGazetteer(null), timetable, streets);

test('lists a tram and its replacement bus as the tram alone', () => {
  const [{ lines }] = finder.search({ q: 'Markt' });
  expect(lines.map(line => `${line.vehicle} ${line.name}`)).toEqual(['tram 7', 'bus 3']);
});

test.each([
  ['Markt', 'near Altstett Hbf'],
  ['Mühle', '4 km from Altstett Hbf'],
  ['Altstett Hbf', null],
  ['Waldhaus', null],
])('with no town on the map, the locality of %s is %s', (q, locality) => {
  expect(finder.search({ q })[0]).toMatchObject({ name: q, locality });
});
