import { metresBetween } from '@halto/contract';
import type { Entry } from './catalogue';
import type { Town } from './gazetteer';
import { NameIndex, VAGUE_QUALITY, type WordMatches } from './text/NameIndex';
import { shareOfName } from './text/terms';

export interface Match {
  entry: Entry;
  /** From 0 to 1: how well the typed words fit, on average. */
  quality: number;
  /** From 0 to 1: how much of the name was typed. */
  share: number;
  /** The words name a town, and the entry lies in its neighbour. */
  inOtherTown: boolean;
}

/** How a typed word fits the names of entries and of towns. */
export interface TypedWord {
  inNames: WordMatches;
  inTowns: WordMatches;
}

interface EntryName {
  text: string;
  entry: Entry;
  weight: number;
}

const NAME_WEIGHT = { own: 1, alias: 0.9, category: 0.75 };
const LEAST_QUALITY = 0.45;
const CONFIRMED_GUESS_QUALITY = 0.8;
const TOWN_REACH_METRES = 12_000;

/** Finds the entries that all typed words fit, each word by the entry's name or by its town. */
export class EntryMatcher {
  private readonly names: EntryName[];
  private readonly nameIndex: NameIndex;
  private readonly townIndex: NameIndex;

  constructor(
    entries: readonly Entry[],
    private readonly towns: readonly Town[],
  ) {
    this.names = entries.flatMap(namesOf);
    this.nameIndex = new NameIndex(
      this.names.map(({ text, entry }) => ({ text, context: entry.address })),
    );
    this.townIndex = new NameIndex(towns.map(town => ({ text: town.name })));
  }

  lookUp(word: string, forgiveTypo: boolean): TypedWord {
    return {
      inNames: this.nameIndex.match(word, forgiveTypo),
      inTowns: this.townIndex.match(word, forgiveTypo),
    };
  }

  /**
   * An entry is there once for each of its names that fits. Beside a whole name, `strayWords`
   * words may fit nothing.
   */
  match(
    words: readonly TypedWord[],
    strayWords: number,
    wanted: (entry: Entry) => boolean,
  ): Match[] {
    const matches: Match[] = [];
    for (const name of candidates(words, strayWords)) {
      const match = wanted(this.names[name].entry) && this.judge(name, words, strayWords);
      if (match) matches.push(match);
    }
    return matches;
  }

  private judge(name: number, words: readonly TypedWord[], strayWords: number): Match | null {
    const { entry, weight } = this.names[name];
    let [total, parts, strays, guesses, inOtherTown] = [0, 0, 0, 0, false];

    for (const { inNames, inTowns } of words) {
      const fit = inNames.quality[name];
      const asTown = fit <= VAGUE_QUALITY ? this.townFit(entry, inTowns) : null;

      if (asTown) {
        total += asTown.quality;
        inOtherTown ||= asTown.inOtherTown;
      } else if (fit > 0) {
        if (fit === VAGUE_QUALITY) guesses++;
        total += fit === VAGUE_QUALITY ? CONFIRMED_GUESS_QUALITY : fit;
        parts |= inNames.part[name];
      } else if (++strays > strayWords) {
        return null;
      }
    }

    const [quality, share] = [total / words.length, shareOfName(parts)];
    const doubts = strays + guesses;
    const confirmed = doubts === 0 ? share > 0 : share === 1 && doubts < words.length;
    return confirmed && quality >= LEAST_QUALITY
      ? { entry, quality: quality * weight, share: share * weight, inOtherTown }
      : null;
  }

  /** Town limits are not known exactly, so a place near a town fits it a little too. */
  private townFit(entry: Entry, typed: WordMatches): Pick<Match, 'quality' | 'inOtherTown'> | null {
    let best = 0;
    for (const town of typed.names) {
      if (this.towns[town].name === entry.town)
        return { quality: typed.quality[town], inOtherTown: false };
      best = Math.max(
        best,
        typed.quality[town] * (1 - metresBetween(entry, this.towns[town]) / TOWN_REACH_METRES),
      );
    }

    const inOtherTown = entry.town !== null;
    return best > 0 ? { quality: inOtherTown ? best / 2 : best, inOtherTown } : null;
  }
}

function namesOf(entry: Entry): EntryName[] {
  const { name, kind, category } = entry.listing;

  return [
    { text: name, entry, weight: NAME_WEIGHT.own },
    ...entry.aliases.map(text => ({ text, entry, weight: NAME_WEIGHT.alias })),
    ...(kind === 'poi' ? [{ text: category, entry, weight: NAME_WEIGHT.category }] : []),
  ];
}

/** A word that is no town must be in the name, so the rarest of them narrows the search. */
function candidates(words: readonly TypedWord[], strayWords: number): Iterable<number> {
  const required = words
    .filter(word => word.inTowns.names.length === 0)
    .sort((a, b) => a.inNames.names.length - b.inNames.names.length);
  const narrowest = required.length > strayWords ? required.slice(0, strayWords + 1) : words;
  const sources = narrowest.map(word => word.inNames);
  return sources.length === 1
    ? sources[0].names
    : new Set(sources.flatMap(matches => matches.names));
}
