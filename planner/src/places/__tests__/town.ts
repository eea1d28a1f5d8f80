import type { Place } from '@halto/contract';
import { feedFiles, readFiles, regionOfFeeds } from '../../__tests__/support';
import { at, featuresOf, mapOf } from '../../streets/__tests__/tinyMap';
import { buildGazetteer, PlaceCollector, PlaceFinder } from '..';

/** Takes the lines of a map and of a feed. */
export function placesOf(map: string[], feed: string[] = ['1: far 08:00, away 09:00']) {
  const { timetable, streets } = regionOfFeeds([readFiles(feedFiles(...feed)).feed], mapOf(...map));
  const places = new PlaceCollector();
  for (const feature of featuresOf(...map)) places.add(feature);

  const gazetteer = buildGazetteer(structuredClone(places.finish()), timetable);
  const finder = new PlaceFinder(structuredClone(gazetteer), timetable, streets);

  function search(q: string, position?: string, kind?: Place['kind']) {
    const rows = finder.search({ q, kind, ...(position ? at(position) : {}) });
    return rows.map(({ name, category, locality }) => `${name} (${category}, ${locality})`);
  }
  return { timetable, finder, search };
}

const house = (position: string, number: string, town: string) =>
  `${position} addr:street=Hauptstraße addr:housenumber=${number} addr:city=${town}`;

const map = [
  '0,300 place=town name=Altstett',
  '6000,300 place=village name=Neudorf',
  '0,0 400,0 name=Hauptstraße',
  '400,0 800,0 name=Hauptstraße',
  '5800,0 6200,0 name=Hauptstraße',
  '0,0 0,-900 name="Münsterer Straße"',
  '800,0 800,900 name="Straße des 17. Juni"',
  house('120,10', '83a', 'Altstett'),
  house('100,10', '83', 'Altstett'),
  house('200,10', '10-14', 'Altstett'),
  house('300,10', '1;3', 'Altstett'),
  '2000,0 addr:street=Försterweg addr:housenumber=2',
  '2000,900 addr:street="Forster Weg" addr:housenumber=2',
  house('6000,10', '99', 'Neudorf'),
  '600,20 640,20 640,60 600,60 600,20 building=yes amenity=library name=Stadtbücherei name:en="Town Library" addr:street=Hauptstraße addr:housenumber=40',
  '620,30 amenity=library name=Stadtbücherei',
  '700,700 historic=castle name="Burg Altstett"',
  '700,600 700,650 name=Burgweg',
  '700,500 amenity=bench name=Stadtblick',
  '-600,600 amenity=place_of_worship name=Münster',
];

const feed = [
  'stop hbf1 x=0 y=-500 stop_name=Hauptbahnhof',
  'stop hbf2 x=40 y=-500 stop_name=Hauptbahnhof',
  'stop halt x=6000 y=-500 stop_name="Neudorf Hbf"',
  'stop rathaus x=300 y=200 stop_name=Rathaus',
  'stop dorfrathaus x=6000 y=200 stop_name=Rathaus',
  'stop ebert x=900 y=900 stop_name=Fr.-Ebert-Str.',
  'stop nord x=900 y=1200 stop_name=Schule',
  'stop sued x=0 y=-1100 stop_name=Schule',
  'stop unused x=0 y=50 stop_name=Stillgelegt',
  '12: hbf1 08:00, rathaus 08:05, ebert 08:10, nord 08:15',
  '4: sued 08:00, hbf2 08:05, rathaus 08:10',
  '7: hbf1 08:00, halt 08:20, dorfrathaus 08:25',
];

export const { timetable, finder, search } = placesOf(map, feed);
