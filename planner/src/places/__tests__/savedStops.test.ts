import { metresBetween, savedStopId } from '@halto/contract';
import { expect, test } from 'vitest';
import { at } from '../../streets/__tests__/tinyMap';
import { resolvePlace } from '..';
import { timetable } from './town';

function findAgain(name: string, position: string) {
  // In this timetable, the saved id has come to name another stop.
  const saved = { id: 'test:halt', kind: 'stop' as const, name, ...at(position) };
  return resolvePlace(timetable, savedStopId(saved));
}

test.each([
  ['has a new id', 'Rathaus', '300,200', 'test:rathaus'],
  ['has a namesake in another town', 'Rathaus', '6000,200', 'test:dorfrathaus'],
  ['has moved, and left another stop nearer', 'Schule', '900,940', 'test:nord'],
  ['is spelled in another way', 'Neudorf Hauptbahnhof', '6000,-300', 'test:halt'],
  ['became a platform of a larger stop', 'Bahnhof Ost', '85,-500', 'test:hbf1'],
  ['was renamed', 'Friedrich-Ebert-Straße', '920,900', 'test:ebert'],
])('finds a saved stop that %s', (_, name, position, id) => {
  expect(findAgain(name, position).place.id).toBe(id);
});

test.each([
  ['is no longer served', 'Stillgelegt', '0,50'],
  ['is gone, with namesakes only far away', 'Rathaus', '3000,200'],
])('plans with the position of a saved stop that %s', (_, name, position) => {
  const { place, group } = findAgain(name, position);

  expect([place.kind, place.name, group]).toEqual(['address', name, null]);
  expect(metresBetween(place, at(position))).toBeLessThan(1);
});
