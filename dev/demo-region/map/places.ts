import { along, type Spot } from '../grid';
import { isBuildable } from './landscape';
import type { Tags, Way } from './roads';
import { postalTownAt, SETTLEMENTS } from './settlements';

export interface Marker {
  spot: Spot;
  tags: Tags;
}

const HOUSES_PER_BLOCK = 3;
const FRONT_GARDEN_BLOCKS = 0.1;

function addressTags(spot: Spot, street: string, houseNumber: string): Tags {
  return {
    'addr:street': street,
    'addr:housenumber': houseNumber,
    'addr:city': postalTownAt(spot),
  };
}

/** Odd numbers on the left, even ones on the right. */
export function housesAlong({ spots, tags }: Way): Marker[] {
  const blocks = (spots.length - 1) / 2;

  return Array.from({ length: 2 * HOUSES_PER_BLOCK * blocks }, (_, index) => {
    const position = (2 * (Math.floor(index / 2) + 0.5)) / HOUSES_PER_BLOCK;
    const step = Math.floor(position);
    const side = index % 2 === 0 ? -1 : 1;
    const spot = along(spots[step], spots[step + 1], position - step, side * FRONT_GARDEN_BLOCKS);

    return { spot, tags: addressTags(spot, tags.name, String(index + 1)) };
  }).filter(({ spot }) => isBuildable(spot));
}

function sight(name: string, kind: string, spot: Spot, address?: [string, string]): Marker {
  const [key, value] = kind.split('=');
  return { spot, tags: { name, [key]: value, ...(address && addressTags(spot, ...address)) } };
}

export const POINTS_OF_INTEREST: Marker[] = [
  sight('Universität Nord', 'amenity=university', [22.17, 36.15], ['Campusallee', '1']),
  sight('Universitätsbibliothek', 'amenity=library', [-3.85, 1.17], ['Am Wall', '8']),
  sight('Mensa am Campus', 'amenity=restaurant', [23.5, 35.85], ['Campusallee', '10']),
  sight('Klinikum Lindach', 'amenity=hospital', [10.5, 25.15], ['Klinikstraße', '22']),
  sight('Rathaus', 'amenity=townhall', [0.5, 0.15], ['Marktplatz', '3']),
  sight('Stadttheater', 'amenity=theatre', [2.17, 0.15], ['Theaterstraße', '7']),
  sight('Stadtmuseum', 'tourism=museum', [-1.85, 1.5], ['Klostergasse', '22']),
  sight('Café Lindenblüte', 'amenity=cafe', [-1.15, 1.5], ['Lindenstraße', '21']),
  sight('Löwen-Apotheke', 'amenity=pharmacy', [-0.15, 1.5], ['Marktstraße', '21']),
  sight('Hotel zur Post', 'tourism=hotel', [-1.5, 9.85], ['Poststraße', '9']),
  sight('Kino Capitol', 'amenity=cinema', [-0.15, 6.5], ['Bahnhofstraße', '15']),
  sight('Markthalle', 'amenity=marketplace', [0.85, -0.83], ['Salzgasse', '30']),
  sight('Stiftskirche St. Martin', 'amenity=place_of_worship', [1.5, 2.15]),
  sight('Burg Lindeck', 'historic=castle', [2, 22.1]),
  sight('Goethe-Gymnasium', 'amenity=school', [-10.5, 6.15]),
  sight('Stadthalle', 'amenity=arts_centre', [-5.5, 0.15]),
  sight('Ach-Center', 'shop=mall', [12.5, 0.15]),
  sight('Achtalstadion', 'leisure=stadium', [13.5, -11.8]),
  sight('Freibad Gerberau', 'leisure=water_park', [-16.8, -11.8]),
  sight('Gründerzentrum', 'amenity=coworking_space', [26.5, 2.85]),
  sight('Tierpark Sonnenberg', 'tourism=zoo', [-6.8, 26.2]),
  sight('Therme Waldheim', 'amenity=public_bath', [19.85, 73.5]),
  sight('Gasthof Hirsch', 'amenity=restaurant', [48.15, 30.5]),
  sight('Strandbad Rosenau', 'leisure=water_park', [41.8, -24.3]),
];

export const PLACE_NAMES: Marker[] = SETTLEMENTS.map(({ name, kind, centre }) => ({
  spot: centre,
  tags: { name, place: kind },
}));
