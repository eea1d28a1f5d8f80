import type { Tags } from '../../osm';
import { NAME_WEIGHT, type NewEntry } from './EntryTable';

/** Short forms and other languages, each with the key of its tag. */
export type Aliases = readonly (readonly [key: string, text: string])[];

const NONE: Aliases = [];
const OTHER_NAME_KEY = /^(?:(?:alt|short|official|loc)_name|name:[a-z]{2,3}|iata)$/;
/** A language that this share of the streets has names in is spoken in the region. */
const LOCAL_LANGUAGE_SHARE = 0.1;

export function aliasesIn(tags: Tags): Aliases {
  let aliases = NONE;
  for (const key in tags) {
    if (OTHER_NAME_KEY.test(key)) aliases = [...aliases, [key, tags[key] ?? '']];
  }
  return aliases;
}

/** Learns from a region's street names which languages its riders type in. */
export class Languages {
  private streets = 0;
  private readonly uses = new Map<string, number>();

  noteStreet(aliases: Aliases): void {
    this.streets++;
    for (const [key] of aliases) this.uses.set(key, (this.uses.get(key) ?? 0) + 1);
  }

  otherNames(name: string, aliases: Aliases): NewEntry['otherNames'] {
    if (aliases.length === 0) return [];

    const texts = aliases.flatMap(([key, text]) => (this.isTyped(key) ? text.split(';') : []));
    return [...new Set(texts)].filter(text => text !== name).map(text => [text, NAME_WEIGHT.alias]);
  }

  private isTyped(key: string): boolean {
    if (key === 'name:en' || !key.startsWith('name:')) return true;
    return (this.uses.get(key) ?? 0) > this.streets * LOCAL_LANGUAGE_SHARE;
  }
}
