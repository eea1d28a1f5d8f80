import type { TextKey } from '@halto/contract';
import type { Tags } from '../../osm';

type CategoryIn<Key> = Key extends `planning.category.${infer Name}` ? Name : never;

/** What a place is. The catalogues have the words for it. */
export type Category = CategoryIn<TextKey>;

export interface Kind {
  category: Category;
  /** From 0 to 1: how likely it is that riders travel there. */
  importance: number;
}

/** The keys that make a named thing a destination, each with the category of a vague value. */
const GENERAL_CATEGORIES = new Map(
  Object.entries<Category>({
    place: 'area',
    amenity: 'place',
    shop: 'shop',
    leisure: 'leisure',
    historic: 'historicSite',
    tourism: 'sight',
    healthcare: 'healthCare',
    office: 'office',
    craft: 'workshop',
    aeroway: 'airport',
    natural: 'nature',
    landuse: 'area',
    building: 'building',
  }),
);

const KEYS = [...GENERAL_CATEGORIES.keys()];

const words = (text: string): Set<string> => new Set(text.trim().split(/\s+/));

// Values that are a category of their own, or are given one below, by how many riders go there.
const SETTLEMENTS = words('city town village suburb');
const MAJOR = words(`
  aerodrome terminal university college hospital townhall stadium zoo theme_park castle museum
  theatre mall attraction conference_centre exhibition_centre library cinema department_store
`);
const COMMON = words(`
  quarter neighbourhood hamlet square island school park place_of_worship hotel hostel clinic
  marketplace sports_centre swimming_pool water_park ice_rink cemetery grave_yard courthouse police
  arts_centre community_centre ferry_terminal supermarket beach peak camp_site garden ruins
`);
const MINOR = words(`
  restaurant cafe bar pub biergarten fast_food nightclub pharmacy doctors dentist bank post_office
  kindergarten bakery hairdresser kiosk fuel fitness_centre playground gallery viewpoint monument
  fire_station guest_house public_bath sauna ice_cream
`);
const TRIVIAL = words('parking artwork memorial fountain pitch');

/** Street furniture, and what the app lists from better sources. */
const LEFT_OUT = words(`
  bench vending_machine recycling waste_basket post_box telephone atm clock toilets shelter
  information charging_station parking_entrance bicycle_parking bicycle_rental car_sharing
  bus_station taxi city_block tree grass coastline boundary_stone
`);
/** Any other aeroway is a part of an airfield, or the helipad on a hospital or a tower. */
const AIRPORTS = words('aerodrome terminal');

const RENAMED = new Map(
  Object.entries<Category>({
    aerodrome: 'airport',
    attraction: 'sight',
    biergarten: 'beerGarden',
    doctors: 'doctor',
    fitness_centre: 'gym',
    fuel: 'petrolStation',
    grave_yard: 'cemetery',
    mall: 'shoppingCentre',
    parking: 'carPark',
    peak: 'summit',
    pitch: 'sportsGround',
    quarter: 'district',
    suburb: 'district',
    terminal: 'airportTerminal',
    townhall: 'townHall',
    water_park: 'swimmingPool',
  }),
);

export const IMPORTANCE: [Set<string>, number][] = [
  [SETTLEMENTS, 0.5],
  [MAJOR, 0.4],
  [COMMON, 0.25],
  [MINOR, 0.15],
  [TRIVIAL, 0],
];
const VAGUE_IMPORTANCE = 0.1;
/** For a place that has an article in Wikipedia. */
const FAME_IMPORTANCE = 0.1;

/** Null for what nobody searches for. Stops come from the timetable, and streets stand apart. */
export function categorise(tags: Tags): Kind | null {
  const isSight = tags.tourism === 'attraction';
  if ((tags.highway ?? tags.railway ?? tags.public_transport) && !isSight) return null;

  const tagged = KEYS.filter(key => tags[key] && (key !== 'aeroway' || AIRPORTS.has(tags[key])));
  const keys = tagged.filter(key => !LEFT_OUT.has(tags[key] ?? ''));
  const values = keys.filter(key => key !== 'building').map(key => tags[key] ?? '');
  const isBareBuilding = keys.length > 0 && tagged.length === 1;
  if (values.length === 0 && !isBareBuilding) return null;

  const value = values.find(candidate => IMPORTANCE.some(([known]) => known.has(candidate)));
  const rank = IMPORTANCE.find(([known]) => values.some(candidate => known.has(candidate)));
  if (!value || !rank)
    return { category: GENERAL_CATEGORIES.get(keys[0]) ?? 'place', importance: VAGUE_IMPORTANCE };

  const own = value.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()) as Category;
  const importance = rank[1] + (tags.wikipedia ? FAME_IMPORTANCE : 0);
  return { category: RENAMED.get(value) ?? own, importance };
}
