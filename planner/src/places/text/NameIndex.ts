import { beginningOf, termsOf } from './terms';
import { TermTable, type Posting } from './TermTable';
import { foldUmlauts, readingsOf } from './words';

/** How one typed word fits each name, by the name's number. */
export interface WordMatches {
  /** The names that it fits at all. */
  names: number[];
  /** From 0 for no fit to 1 for the very word. */
  quality: Float32Array;
  part: Int32Array;
}

interface Name {
  text: string;
  /** Words that may be typed too, but are no part of the name. */
  context?: string | null;
}

const WEIGHT = { word: 1, fragment: 0.85, context: 0.6 };
/** "Fr." fits "Friedrich", but also "Friedhof". It takes the rest of the name to confirm it. */
export const VAGUE_QUALITY = 0.125;
const QUALITY = { exact: 1, beginning: 0.72, mostOfIt: 0.15, clearStem: 0.9, typo: 0.75 };
const TYPOS_FROM_LENGTH = 4;

/** Finds the names that a word fits: whole, as a beginning, abbreviated or with one typo. */
export class NameIndex {
  private readonly table: TermTable;
  private readonly size: number;

  constructor(names: readonly Name[]) {
    this.table = new TermTable(names.flatMap(postingsOf));
    this.size = names.length;
  }

  match(word: string, forgiveTypo: boolean): WordMatches {
    const matches: WordMatches = {
      names: [],
      quality: new Float32Array(this.size),
      part: new Int32Array(this.size),
    };
    const isNumber = /^\d/.test(word);

    for (const reading of readingsOf(word).map(foldUmlauts)) {
      this.note(matches, this.table.find(reading), QUALITY.exact);
      this.noteAbbreviations(matches, reading);
    }
    if (isNumber) return matches;

    this.noteBeginnings(matches, foldUmlauts(word), 1);
    if (forgiveTypo && word.length >= TYPOS_FROM_LENGTH) {
      for (const meant of this.corrections(word)) this.noteBeginnings(matches, meant, QUALITY.typo);
    }
    return matches;
  }

  private noteAbbreviations(matches: WordMatches, word: string): void {
    for (let length = 1; length <= word.length; length++) {
      const clear = length === word.length || (length > 5 && length >= word.length / 2);
      const abbreviation = this.table.find(`${word.slice(0, length)}.`);
      this.note(matches, abbreviation, clear ? QUALITY.clearStem : VAGUE_QUALITY);
    }
  }

  private noteBeginnings(matches: WordMatches, beginning: string, factor: number): void {
    const { first, end } = this.table.beginningWith(beginning);

    for (let term = first; term < end; term++) {
      const typed = beginning.length / this.table.terms[term].length;
      this.note(matches, term, factor * (QUALITY.beginning + QUALITY.mostOfIt * typed), typed);
    }
  }

  private note(matches: WordMatches, term: number | null, quality: number, typed = 1): void {
    if (term === null) return;
    const { firstPosting, postings } = this.table;

    for (let at = firstPosting[term]; at < firstPosting[term + 1]; at++) {
      const name = postings.name[at];
      const fit = quality * postings.weight[at];
      if (fit <= matches.quality[name]) continue;

      if (matches.quality[name] === 0) matches.names.push(name);
      matches.quality[name] = fit;
      matches.part[name] = beginningOf(postings.part[at], typed);
    }
  }

  /** The word with one letter dropped, added, changed or swapped with the next. */
  private corrections(word: string): Set<string> {
    const corrections: string[] = [];

    for (let at = 0; at < word.length; at++) {
      const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
      if (!this.beginsATerm(head)) break;

      corrections.push(head + tail, head + tail.slice(0, 1) + word[at] + tail.slice(1));
      for (const letter of this.table.letters) {
        if (this.beginsATerm(head + letter))
          corrections.push(head + letter + tail, head + letter + word[at] + tail);
      }
    }
    return new Set(corrections.map(foldUmlauts).filter(meant => meant.length >= TYPOS_FROM_LENGTH));
  }

  private beginsATerm(text: string): boolean {
    return this.table.hasBeginning(foldUmlauts(text));
  }
}

function postingsOf({ text, context }: Name, name: number): Posting[] {
  const postings = termsOf(text).map(({ text: term, part, fragment }) => ({
    term,
    name,
    part,
    weight: fragment ? WEIGHT.fragment : WEIGHT.word,
  }));

  for (const { text: term } of context ? termsOf(context) : [])
    postings.push({ term, name, part: 0, weight: WEIGHT.context });
  return postings;
}
