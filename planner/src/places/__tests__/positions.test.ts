import { metresBetween } from '@halto/contract';
import { describe, expect, test } from 'vitest';
import { at } from '../../streets/__tests__/tinyMap';
import { resolvePlace } from '..';
import { finder, placesOf, timetable } from './town';

describe('the name of a map point', () => {
  test.each([
    ['95,20', 'Hauptstraße 83'],
    ['-610,610', 'Münster'],
    ['30,-800', 'Münsterer Straße'],
    ['6300,-700', 'Near Neudorf Hbf'],
    ['90000,0', 'Point on the map'],
  ])('%s is "%s", and stays where it is', (position, name) => {
    const [place] = finder.reverse(at(position));

    expect(place).toMatchObject({ name, ...at(position) });
    expect(metresBetween(resolvePlace(timetable, place.id).place, at(position))).toBeLessThan(1);
  });
});

describe('stops by position', () => {
  test('nearby stops are the served ones within 1 km, nearest first', () => {
    expect(finder.nearbyStops(at('20,0')).map(stop => [stop.name, stop.distanceMetres])).toEqual([
      ['Rathaus', 344],
      ['Hauptbahnhof', 500],
    ]);
  });

  test('a viewport lists its stops, busiest first', () => {
    const [southWest, northEast] = [at('-100,-600'), at('1000,1000')];
    const stops = finder.stopsInBox([southWest.lon, southWest.lat, northEast.lon, northEast.lat]);
    expect(stops.map(stop => stop.name)).toEqual(['Hauptbahnhof', 'Rathaus', 'Fr.-Ebert-Str.']);
  });

  test('a wide viewport keeps the 200 busiest', () => {
    const runs = Array.from({ length: 250 }, (_, stop) => `t${stop}: s${stop} 08:00, hub 09:00`);
    const stops = placesOf([], runs).finder.stopsInBox([-180, -90, 180, 90]);

    expect(stops).toHaveLength(200);
    expect(stops[0].name).toBe('hub');
  });
});

describe('place ids', () => {
  test("any platform's id gives its whole stop", () => {
    expect(resolvePlace(timetable, 'test:hbf2')).toEqual(resolvePlace(timetable, 'test:hbf1'));
    expect(timetable.groups[resolvePlace(timetable, 'test:hbf2').group!].stops).toHaveLength(2);
  });

  test.each(['Hauptstraße 83', 'Münsterer Straße', 'Stadtbücherei'])(
    'the id of %s outlives its map and timetable',
    q => {
      const [{ id, kind, name, ...found }] = finder.search({ q });
      const { place } = resolvePlace({ stops: [], groups: [] }, id);

      expect(place).toMatchObject({ id, kind, name });
      expect(metresBetween(place, found)).toBeLessThan(1);
    },
  );

  test('a coordinate is an id', () => {
    expect(resolvePlace(timetable, '-33.9, 18.4')).toMatchObject({
      place: { lat: -33.9, lon: 18.4 },
      group: null,
    });
  });

  test.each(['test:nowhere', '91,9', '49,9;castle;Rathaus', '49,', 'constructor'])(
    '%s is an unknown place',
    id => {
      expect(() => resolvePlace(timetable, id)).toThrow(
        expect.objectContaining({ code: 'unknown_place' }),
      );
    },
  );
});
