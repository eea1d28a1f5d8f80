import { LANGUAGES } from '@halto/contract';
import { expect, test } from 'vitest';
import { speaking } from '../../__tests__/support';
import { IMPORTANCE } from '../gazetteer/categories';
import { placesOf } from './town';

test.each([
  ['amenity=hospital aeroway=helipad', 'Hospital'],
  ['office=company aeroway=helipad', 'Office'],
  ['building=office aeroway=heliport', 'Building'],
  ['aeroway=helipad', undefined],
  ['aeroway=gate', undefined],
  ['aeroway=aerodrome', 'Airport'],
  ['aeroway=terminal building=yes', 'Airport terminal'],
  ['shop=kiosk amenity=atm', 'Kiosk'],
  ['amenity=shelter building=yes', undefined],
])('a place with %s is listed as %s', (tags, category) => {
  const { finder } = placesOf([`0,0 name=Sonnenhof ${tags}`]);
  expect(finder.search({ q: 'Sonnenhof' })[0]?.category).toBe(category);
});

test('every known kind of place has a word in each language, and is found by it', () => {
  for (const value of IMPORTANCE.flatMap(([values]) => [...values])) {
    const { finder } = placesOf([`0,0 name=Sonnenhof amenity=${value}`]);

    for (const language of LANGUAGES) {
      const { category } = speaking(language, () => finder.search({ q: 'Sonnenhof' })[0]);
      expect(category).not.toContain('planning.');
      expect(finder.search({ q: category })[0]?.name, category).toBe('Sonnenhof');
    }
  }
});

test('a category in either language may be typed beside a name', () => {
  const { search } = placesOf(['0,0 name=Löwen amenity=pharmacy', '0,900 name=Löwen amenity=pub']);

  expect(search('Löwen Apotheke')).toEqual(['Löwen (Pharmacy, null)']);
  expect(speaking('de', () => search('pub Löwen'))).toEqual(['Löwen (Kneipe, null)']);
});
