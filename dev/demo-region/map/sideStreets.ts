import { along, keyOf, trace, type Spot } from '../grid';
import { chance, shuffled } from '../random';
import { isBuildable } from './landscape';
import type { Way } from './roads';
import { SETTLEMENTS } from './settlements';

const NAME_STEMS = `Ahorn Akazien Amsel Anger Astern Bach Bären Beethoven Berg Birken Blumen Brahms
  Brunnen Buchen Büchner Bunsen Dahlien Diesel Distel Drossel Dürer Eiben Eichen Eichendorff Elster
  Enzian Erlen Eulen Falken Färber Fasanen Feld Fichten Finken Flieder Fontane Forellen Fuchs Gauß
  Ginster Glocken Grimm Gutenberg Hafer Händel Hasel Haydn Hegel Heide Heine Herder Hirsch Hölderlin
  Holunder Hopfen Humboldt Jäger Kant Kapellen Kastanien Kelter Kepler Kiefern Kirsch Klee Kleist
  Kollwitz Korn Kranich Küfer Lärchen Leibniz Lessing Liebig Lilien Liszt Malven Meisen Mohn Mörike
  Mozart Nelken Nussbaum Ohm Pappel Planck Platanen Quellen Raben Reben Reiher Rilke Röntgen Rosen
  Sand Schäfer Schlehen Schmiede Schubert Schumann Schwalben Seiler Specht Sperber Storchen Tannen
  Töpfer Tulpen Uhland Ulmen Veilchen Wacholder Wagner Weber Weiden Wiesen Winzer Zeisig Ziegel`;
const NAME_ENDINGS = ['straße', 'weg', 'gasse', 'allee'];

const GAP_CHANCE = 0.16;
const LONGEST_STREET_BLOCKS = 9;
const ONE_WAY_CHANCE = 0.12;

type Block = readonly [from: Spot, to: Spot];

function middleOf([from, to]: Block): string {
  return keyOf(along(from, to, 0.5));
}

function builtUpCorners(): Map<string, Spot> {
  const found = new Map<string, Spot>();

  for (const { centre, reach } of SETTLEMENTS) {
    for (let east = -Math.floor(reach[0]); east <= reach[0]; east++) {
      for (let north = -Math.floor(reach[1]); north <= reach[1]; north++) {
        const spot: Spot = [centre[0] + east, centre[1] + north];
        const inReach = Math.hypot(east / reach[0], north / reach[1]) <= 1;
        if (inReach && isBuildable(spot)) found.set(keyOf(spot), spot);
      }
    }
  }
  return found;
}

/** The sides of blocks that no road takes yet, less a few, so that blocks differ in size. */
function freeBlocks(onRoad: Set<string>): Block[] {
  const builtUp = builtUpCorners();

  return [...builtUp.values()]
    .sort((a, b) => a[0] - b[0] || a[1] - b[1])
    .flatMap((from): Block[] => [
      [from, [from[0] + 1, from[1]]],
      [from, [from[0], from[1] + 1]],
    ])
    .filter(([from, to]) => builtUp.has(keyOf(to)) && isBuildable(along(from, to, 0.5)))
    .filter(block => !onRoad.has(middleOf(block)) && chance(middleOf(block)) > GAP_CHANCE);
}

function reachableFrom(onRoad: Set<string>, blocks: Block[]): Block[] {
  const reached = new Set(onRoad);
  const ends = blocks.map(block => block.map(keyOf));

  for (let before = 0; reached.size > before;) {
    before = reached.size;
    for (const [from, to] of ends) {
      if (reached.has(from) || reached.has(to)) reached.add(from).add(to);
    }
  }
  return blocks.filter(([from]) => reached.has(keyOf(from)));
}

function joinIntoStreets(blocks: Block[]): Spot[][] {
  const streets: Spot[][] = [];
  const endingAt = new Map<string, Spot[]>();

  for (const [from, to] of blocks) {
    const heading = from[0] === to[0] ? 'north' : 'east';
    let street = endingAt.get(heading + keyOf(from));
    if (!street || street.length > LONGEST_STREET_BLOCKS) {
      street = [from];
      streets.push(street);
    }
    street.push(to);
    endingAt.set(heading + keyOf(to), street);
  }
  return streets;
}

/** Fills the settlements with named streets, each connected to one of `roads`. */
export function sideStreets(roads: Way[]): Way[] {
  const onRoad = new Set(roads.flatMap(road => road.spots.map(keyOf)));
  const streets = joinIntoStreets(reachableFrom(onRoad, freeBlocks(onRoad)));
  const stems = NAME_STEMS.split(/\s+/);
  const names = NAME_ENDINGS.flatMap(ending => shuffled(stems.map(stem => stem + ending)));

  return streets
    .sort((a, b) => b.length - a.length)
    .map((line, index) => {
      const name = names[index % names.length];
      // Only a street between two roads can be one-way without trapping a driver.
      const isThrough = onRoad.has(keyOf(line[0])) && onRoad.has(keyOf(line[line.length - 1]));
      const isOneWay = isThrough && chance(name, 'one-way') < ONE_WAY_CHANCE;

      return {
        spots: trace(line),
        tags: { highway: 'residential', name, ...(isOneWay && { oneway: 'yes' }) },
      };
    });
}
