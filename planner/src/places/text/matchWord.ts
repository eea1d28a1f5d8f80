import { synonymsOf, translationsOf } from './synonyms';
import { beginningOf } from './terms';
import { findTerm, lettersAfter, termsBeginningWith, type TermTable } from './termTable';
import type { TextId } from './texts';
import { foldUmlauts, isKey, spellOut } from './words';

/** How one typed word fits each text, by the text's number. */
export interface WordMatches {
  /** The texts that it fits at all. */
  texts: TextId[];
  /** From 0 for no fit to 1 for the very word. */
  quality: Float32Array;
  part: Int32Array;
  keepBest(text: TextId, quality: number, part: number): void;
}

export interface Leeway {
  forgiveTypo: boolean;
  /** Alone, "st" is the beginning of a name, and not short for "street". */
  isOnlyWord: boolean;
}

const FRAGMENT_WEIGHT = 0.85;
/** "Fr." fits "Friedrich", but also "Friedhof". It takes the rest of the name to confirm it. */
export const VAGUE_QUALITY = 0.125;
const QUALITY = {
  exact: 1,
  beginning: 0.72,
  mostOfIt: 0.15,
  clearStem: 0.9,
  translated: 0.9,
  typo: 0.75,
};
const TYPOS_FROM_LENGTH = 4;
const INFLECTED_FROM_LENGTH = 8;

/** Finds the texts that a word fits: whole, as a beginning, abbreviated or with one typo. */
export function matchWord(
  table: TermTable,
  word: string,
  { forgiveTypo, isOnlyWord }: Leeway,
): WordMatches {
  const matches = new Tally(table);
  if (isKey(word)) {
    matches.noteTerm(word, QUALITY.exact);
    return matches;
  }

  const readings = [word, spellOut(word), ...(isOnlyWord ? [] : synonymsOf(word))];
  for (const reading of new Set(readings.map(foldUmlauts))) {
    matches.noteTerm(reading, QUALITY.exact);
    matches.noteAbbreviations(reading);
  }
  for (const local of translationsOf(word))
    matches.noteTerm(foldUmlauts(local), QUALITY.translated);
  if (/^\d/.test(word)) return matches;

  matches.noteBeginnings(foldUmlauts(word), 1);
  if (forgiveTypo && word.length >= TYPOS_FROM_LENGTH) {
    for (const meant of corrections(table, word)) matches.noteBeginnings(meant, QUALITY.typo);
  }
  return matches;
}

/** Keeps the best fit of each text. */
class Tally implements WordMatches {
  readonly texts: TextId[] = [];
  readonly quality: Float32Array;
  readonly part: Int32Array;

  constructor(private readonly table: TermTable) {
    this.quality = new Float32Array(table.textCount);
    this.part = new Int32Array(table.textCount);
  }

  noteTerm(text: string, quality: number): void {
    const term = findTerm(this.table, text);
    if (term !== null) this.note(term, quality, 1);
  }

  noteAbbreviations(word: string): void {
    for (let length = 1; length <= word.length; length++) {
      const clear = isClearStem(length, word.length - length);
      this.noteTerm(`${word.slice(0, length)}.`, clear ? QUALITY.clearStem : VAGUE_QUALITY);
    }
  }

  noteBeginnings(beginning: string, factor: number): void {
    const { first, end } = termsBeginningWith(this.table, beginning);
    const starts = this.table.terms.first;

    for (let term = first; term < end; term++) {
      const typed = beginning.length / (starts[term + 1] - starts[term]);
      this.note(term, factor * (QUALITY.beginning + QUALITY.mostOfIt * typed), typed);
    }
  }

  keepBest(text: TextId, quality: number, part: number): void {
    if (quality <= this.quality[text]) return;

    if (this.quality[text] === 0) this.texts.push(text);
    this.quality[text] = quality;
    this.part[text] = part;
  }

  private note(term: number, quality: number, typed: number): void {
    const { firstPosting, postings } = this.table;

    for (let at = firstPosting[term]; at < firstPosting[term + 1]; at++) {
      const fit = postings.fragment[at] ? quality * FRAGMENT_WEIGHT : quality;
      this.keepBest(postings.text[at], fit, beginningOf(postings.part[at], typed));
    }
  }
}

/** "Pädagog." is clear for its length, and "Alt." since it lacks only an ending. */
function isClearStem(kept: number, dropped: number): boolean {
  return dropped === 0 || (kept > 5 && dropped <= kept) || (kept > 2 && dropped <= 2);
}

/** The word with one letter dropped, added, changed or swapped with the next, or without its ending. */
function corrections(table: TermTable, word: string): Set<string> {
  // "Meilahti" is in "Meilahden sairaala".
  const found = word.length >= INFLECTED_FROM_LENGTH ? [word.slice(0, -2)] : [];

  for (let at = 0; at < word.length; at++) {
    const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
    const letters = lettersAfter(table, foldUmlauts(head));

    found.push(head + tail, head + tail.slice(0, 1) + word[at] + tail.slice(1));
    for (const letter of letters) found.push(head + letter + tail, head + letter + word[at] + tail);
    if (letters.length === 0) break;
  }
  return new Set(found.map(foldUmlauts).filter(meant => meant.length >= TYPOS_FROM_LENGTH));
}
