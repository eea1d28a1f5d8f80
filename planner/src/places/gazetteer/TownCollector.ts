import { metresAlong, type Point } from '@halto/contract';
import { groupBy } from '../../groupBy';
import type { MapFeature } from '../../osm';
import { getOrCompute } from '../../timetable/lists';
import { aliasesIn, type Aliases, type Languages } from './aliases';
import { outlineOf, type Outline } from './boundaries';
import { NO_TOWN, type Town, type TownIndex } from './gazetteer';
import { cellBeside, cellOf, mostCentral } from './points';
import { CITY_RADIUS_METRES, TownLocator, type TownClues } from './TownLocator';

interface Named extends Point {
  name: string;
  aliases?: Aliases;
}

/** The town that leads among the addresses of a cell, since a single one may be misspelt. */
interface Vote extends Named {
  lead: number;
}

/** Districts can be typed, but lend no place their name. */
const RADIUS_METRES = new Map([
  ['city', CITY_RADIUS_METRES],
  ['town', 5000],
  ['village', 2000],
  ['hamlet', 500],
  ['borough', 0],
  ['suburb', 0],
]);

/** A city may rank as a county or a state, as Mannheim and Berlin do. */
const ADMIN_LEVEL = { state: 4, largeMunicipality: 7, municipality: 8 };
/** Tells such a city from a state of the same name. */
const LONGEST_CITY_BORDER_METRES = 400_000;

/** The cells in which an address still says what the town is, nearest first. */
const STEPS = [-3, -2, -1, 0, 1, 2, 3];
const NEARBY_CELLS = STEPS.flatMap(north => STEPS.map(east => [north, east]))
  .filter(steps => Math.hypot(...steps) < 3.5)
  .sort((a, b) => Math.hypot(...a) - Math.hypot(...b));

export class TownCollector {
  private readonly settlements: (Named & { radiusMetres: number })[] = [];
  private readonly boundaries: (Named & { level: number; outline: Outline })[] = [];
  private readonly votes = new Map<number, Vote>();

  add(feature: MapFeature): void {
    const { name, place = '', boundary, 'addr:city': addressed } = feature.tags;
    if (addressed) this.vote(addressed, feature);
    if (!name) return;

    const radiusMetres = RADIUS_METRES.get(place);
    if (radiusMetres !== undefined) this.settlements.push({ ...named(feature), radiusMetres });
    if (boundary === 'administrative') this.addBoundary(feature);
  }

  finish(languages: Languages): TownClues {
    const towns: Town[] = [];
    const byName = new Map<string, TownIndex>();
    const addTown = ({ name, aliases = [], lat, lon }: Named): TownIndex => {
      const names = [name, ...languages.otherNames(name, aliases).map(([text]) => text)];
      towns.push({ names, lat, lon, partOf: NO_TOWN });
      return getOrCompute(byName, name, () => towns.length - 1);
    };

    const centres = this.settlements
      .map(settlement => ({ ...settlement, town: addTown(settlement) }))
      .filter(centre => centre.radiusMetres > 0);
    for (const [name, cells] of groupBy(this.votes.values(), vote => vote.name)) {
      if (!byName.has(name)) addTown({ ...mostCentral(cells), name });
    }
    const boundaries = this.boundaries
      .filter(({ name, level }) => level >= ADMIN_LEVEL.largeMunicipality || byName.has(name))
      .sort((a, b) => b.level - a.level)
      .map(area => ({ town: byName.get(area.name) ?? addTown(area), outline: area.outline }));

    const clues = { towns, boundaries, centres, addressed: this.spreadVotes(byName) };
    const locator = new TownLocator(clues);
    for (const town of towns) {
      const around = locator.townAt(town);
      if (around !== byName.get(town.names[0])) town.partOf = around;
    }
    return clues;
  }

  /** Boyer and Moore's majority vote, which keeps one name however many addresses come. */
  private vote(name: string, { lat, lon }: Point): void {
    const cell = cellOf({ lat, lon });
    const vote = this.votes.get(cell);

    if (!vote?.lead) this.votes.set(cell, { name, lat, lon, lead: 1 });
    else vote.lead += vote.name === name ? 1 : -1;
  }

  private spreadVotes(towns: Map<string, TownIndex>): TownClues['addressed'] {
    const addressed: TownClues['addressed'] = new Map();
    for (const [north, east] of NEARBY_CELLS) {
      this.votes.forEach(({ name }, cell) => {
        const beside = cellBeside(cell, north, east);
        if (!addressed.has(beside)) addressed.set(beside, towns.get(name) ?? NO_TOWN);
      });
    }
    return addressed;
  }

  private addBoundary(feature: MapFeature): void {
    const level = Number(feature.tags.admin_level);
    if (!(level >= ADMIN_LEVEL.state && level <= ADMIN_LEVEL.municipality)) return;

    const { lines, innerLines } = feature;
    if (lines.length === innerLines.length) return;

    const metres = lines.reduce((sum, line) => sum + metresAlong(line), 0);
    if (level < ADMIN_LEVEL.largeMunicipality && metres > LONGEST_CITY_BORDER_METRES) return;

    const outline = outlineOf(lines);
    if (outline) this.boundaries.push({ ...named(feature), level, outline });
  }
}

function named({ tags, lat, lon }: MapFeature): Named {
  return { name: tags.name ?? '', aliases: aliasesIn(tags), lat, lon };
}
