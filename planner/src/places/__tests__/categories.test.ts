import { expect, test } from 'vitest';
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
