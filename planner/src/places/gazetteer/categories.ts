import type { Tags } from '../../osm';

export interface Category {
  /** In a rider's words. */
  category: string;
  /** From 0 to 1: how likely it is that riders travel there. */
  importance: number;
}

/** The keys that make a named thing a destination, each with the word for a vague value. */
const GENERAL_WORDS = new Map(
  Object.entries({
    place: 'Area',
    amenity: 'Place',
    shop: 'Shop',
    leisure: 'Leisure',
    historic: 'Historic site',
    tourism: 'Sight',
    healthcare: 'Health care',
    office: 'Office',
    craft: 'Workshop',
    aeroway: 'Airport',
    natural: 'Nature',
    landuse: 'Area',
    building: 'Building',
  }),
);

const KEYS = [...GENERAL_WORDS.keys()];

const words = (text: string): Set<string> => new Set(text.trim().split(/\s+/));

// Values that read well as they are, or with a word below, by how many riders go there.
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

const RIDERS_WORDS = new Map(
  Object.entries({
    aerodrome: 'Airport',
    attraction: 'Sight',
    biergarten: 'Beer garden',
    cafe: 'Café',
    doctors: 'Doctor',
    fitness_centre: 'Gym',
    fuel: 'Petrol station',
    grave_yard: 'Cemetery',
    mall: 'Shopping centre',
    parking: 'Car park',
    peak: 'Summit',
    pitch: 'Sports ground',
    quarter: 'District',
    suburb: 'District',
    terminal: 'Airport terminal',
    townhall: 'Town hall',
    water_park: 'Swimming pool',
  }),
);

const IMPORTANCE: [Set<string>, number][] = [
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
export function categorise(tags: Tags): Category | null {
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
    return { category: GENERAL_WORDS.get(keys[0]) ?? '', importance: VAGUE_IMPORTANCE };

  const spelledOut = value[0].toUpperCase() + value.slice(1).replaceAll('_', ' ');
  const importance = rank[1] + (tags.wikipedia ? FAME_IMPORTANCE : 0);
  return { category: RIDERS_WORDS.get(value) ?? spelledOut, importance };
}
