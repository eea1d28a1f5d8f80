import { corners, trace, type Spot } from '../grid';

export type Tags = Record<string, string>;

export interface Way {
  spots: Spot[];
  tags: Tags;
}

function way(highway: string, name: string, line: string, tags: Tags = {}): Way {
  return { spots: trace(corners(line)), tags: { highway, name, ...tags } };
}

const BRIDGE = { bridge: 'yes', layer: '1' };
const ONE_WAY = { oneway: 'yes' };
const OPEN_ROAD = { maxspeed: '80' };

/** Main roads with houses on them. Numbers rise from the first corner. */
export const TOWN_ROADS: Way[] = [
  way('secondary', 'Marktstraße', '0,-2 0,4'),
  way('secondary', 'Bahnhofstraße', '0,4 0,10'),
  way('secondary', 'Südstraße', '0,-5 0,-17'),
  way('secondary', 'Marktplatz', '0,0 1,0'),
  way('secondary', 'Theaterstraße', '1,0 7,0'),
  way('secondary', 'Kaiserstraße', '0,0 -8,0'),
  way('tertiary', 'Am Wall', '-4,0 -4,2 -2,4 2,4 4,2 4,0'),
  way('primary', 'Weststraße', '-8,0 -19,0'),
  way('primary', 'Industriestraße', '7,0 16,0 19,3'),
  way('primary', 'Zeppelinallee', '19,3 28,3'),
  way('primary', 'Westring', '-8,-3 -8,14 -5,17'),
  way('primary', 'Nordring', '-5,17 4,17 7,14'),
  way('primary', 'Ostring', '7,14 7,-3'),
  way('primary', 'Südring', '7,-6 7,-7 4,-10 -5,-10 -8,-7 -8,-6'),
  way('tertiary', 'Poststraße', '0,10 -8,10'),
  way('tertiary', 'Güterstraße', '0,10 12,10'),
  way('tertiary', 'Schillerstraße', '4,2 12,10'),
  way('tertiary', 'Goethestraße', '-4,2 -8,6 -14,6'),
  way('tertiary', 'Kasernenstraße', '-14,6 -14,14 -8,14'),
  way('tertiary', 'Gerberstraße', '-7,-8 -11,-12 -17,-12'),
  way('secondary', 'Stadionstraße', '6,-8 10,-12 17,-12'),
  way('tertiary', 'Sonnenbergstraße', '0,17 0,22 -4,26 -7,26'),
  way('secondary', 'Universitätsstraße', '7,14 14,21 14,32 18,36 22,36'),
  way('tertiary', 'Klinikstraße', '14,25 10,25'),
  way('tertiary', 'Gartenstadtallee', '14,21 24,21'),
  way('tertiary', 'Campusallee', '22,36 28,36'),
  way('primary', 'Hauptstraße', '-31,10 -38,10'),
  way('primary', 'Hauptstraße', '-52,10 -60,10'),
  way('primary', 'Hauptstraße', '44,10 52,10'),
  way('secondary', 'Hauptstraße', '20,49 20,56'),
  way('secondary', 'Kurstraße', '20,66 20,74'),
  way('secondary', 'Dorfstraße', '-8,-32 -8,-38'),
  way('secondary', 'Dorfstraße', '-8,-53 -8,-59'),
  way('secondary', 'Seestraße', '36,-24 42,-24'),
  way('tertiary', 'Riedstraße', '48,28 48,33'),
  way('tertiary', 'Hafenstraße', '136,10 144,10'),
  way('tertiary', 'Talstraße', '-126,10 -134,10'),
];

export const BRIDGES_AND_COUNTRY_ROADS: Way[] = [
  way('secondary', 'Alte Brücke', '0,-2 0,-5', BRIDGE),
  way('primary', 'Westbrücke', '-8,-3 -8,-6', BRIDGE),
  way('primary', 'Friedensbrücke', '7,-3 7,-6', BRIDGE),
  way('primary', 'Weilerer Landstraße', '-19,0 -21,0 -31,10', OPEN_ROAD),
  way('primary', 'Eschenauer Straße', '-38,10 -41,7 -49,7 -52,10', OPEN_ROAD),
  way('primary', 'Bergener Landstraße', '-60,10 -64,6 -122,6 -126,10', OPEN_ROAD),
  way('primary', 'Mühlhauser Straße', '28,3 37,3 44,10', OPEN_ROAD),
  way('primary', 'Seestädter Landstraße', '52,10 56,6 132,6 136,10', OPEN_ROAD),
  way('secondary', 'Birkenfelder Straße', '18,36 18,47 20,49', OPEN_ROAD),
  way('secondary', 'Waldheimer Straße', '20,56 17,59 17,63 20,66', OPEN_ROAD),
  way('secondary', 'Talheimer Straße', '0,-17 0,-24 -8,-32', OPEN_ROAD),
  way('secondary', 'Steinbacher Straße', '-8,-38 -8,-53', OPEN_ROAD),
  way('secondary', 'Rosenauer Straße', '17,-12 24,-12 36,-24', OPEN_ROAD),
  way('tertiary', 'Oberrieder Straße', '48,10 48,28', OPEN_ROAD),
  way('tertiary', 'Hohenbucher Straße', '48,33 45,36 28,36', OPEN_ROAD),
];

export const OLD_TOWN_STREETS: Way[] = [
  way('residential', 'Lindenstraße', '-1,-2 -1,7'),
  way('pedestrian', 'Rathausgasse', '-4,1 4,1'),
  way('residential', 'Klostergasse', '-2,-2 -2,4', ONE_WAY),
  way('residential', 'Salzgasse', '1,4 1,-2', ONE_WAY),
  way('residential', 'Spitalgasse', '-4,2 4,2', ONE_WAY),
  way('living_street', 'Fischergasse', '-4,-2 4,-2'),
];

export const PATHS: Way[] = [
  way('footway', 'Bahnhofspassage', '0,10 0,12'),
  way('footway', 'Mühlsteg', '-3,-2 -3,-6', { ...BRIDGE, bicycle: 'yes' }),
  way('cycleway', 'Uferweg', '-8,-6 7,-6', { foot: 'designated' }),
  way('footway', 'Parkpromenade', '2,4 2,5 6,9 6,10', { bicycle: 'yes' }),
  way('footway', 'Rosengartenweg', '0,9 2,9 6,5 7,5'),
  way('steps', 'Burgstaffel', '0,22 1,22', { step_count: '112' }),
  way('footway', 'Burghof', '1,22 2,22'),
  way('footway', 'Burgweg', '0,20 3,20 4,21 3,22 2,22'),
];
