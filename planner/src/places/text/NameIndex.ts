import SearchableMap from 'minisearch/SearchableMap';
import { beginningOf, termsOf } from './terms';
import { foldUmlauts, readingsOf } from './words';

/** How one typed word fits each name, by the name's number. */
export interface WordMatches {
  /** The names that it fits at all. */
  names: number[];
  /** From 0 for no fit to 1 for the very word. */
  quality: Float32Array;
  part: Int32Array;
}

interface Posting {
  name: number;
  part: number;
  weight: number;
}

const WEIGHT = { word: 1, fragment: 0.85, context: 0.6 };
/** "Fr." fits "Friedrich", but also "Friedhof". It takes the rest of the name to confirm it. */
export const VAGUE_QUALITY = 0.125;
const QUALITY = { exact: 1, beginning: 0.72, mostOfIt: 0.15, clearStem: 0.9, typo: 0.75 };
const TYPOS_FROM_LENGTH = 4;

/** Finds the names that a word fits: whole, as a beginning, abbreviated or with one typo. */
export class NameIndex {
  private readonly postings = new SearchableMap<Posting[]>();
  private readonly letters = new Set<string>();
  private size = 0;

  /** Names are numbered from 0. Words of the context may be typed too, but are no part of the name. */
  add(text: string, context = ''): void {
    const name = this.size++;
    for (const term of termsOf(text)) {
      this.post(term.text, {
        name,
        part: term.part,
        weight: term.fragment ? WEIGHT.fragment : WEIGHT.word,
      });
    }
    for (const term of termsOf(context))
      this.post(term.text, { name, part: 0, weight: WEIGHT.context });
  }

  match(word: string, forgiveTypo: boolean): WordMatches {
    const matches: WordMatches = {
      names: [],
      quality: new Float32Array(this.size),
      part: new Int32Array(this.size),
    };
    const isNumber = /^\d/.test(word);

    for (const reading of readingsOf(word).map(foldUmlauts)) {
      note(matches, this.postings.get(reading), QUALITY.exact);
      this.noteAbbreviations(matches, reading);
    }
    if (isNumber) return matches;

    this.noteBeginnings(matches, foldUmlauts(word), 1);
    if (forgiveTypo && word.length >= TYPOS_FROM_LENGTH) {
      for (const meant of this.corrections(word)) this.noteBeginnings(matches, meant, QUALITY.typo);
    }
    return matches;
  }

  private post(term: string, posting: Posting): void {
    const postings = this.postings.fetch(term, () => []);
    if (postings.length === 0)
      for (const letter of term.match(/\p{L}/gu) ?? []) this.letters.add(letter);
    postings.push(posting);
  }

  private noteAbbreviations(matches: WordMatches, word: string): void {
    for (let length = 1; length <= word.length; length++) {
      const clear = length === word.length || (length > 5 && length >= word.length / 2);
      note(
        matches,
        this.postings.get(`${word.slice(0, length)}.`),
        clear ? QUALITY.clearStem : VAGUE_QUALITY,
      );
    }
  }

  private noteBeginnings(matches: WordMatches, beginning: string, factor: number): void {
    for (const [term, postings] of this.postings.atPrefix(beginning)) {
      const typed = beginning.length / term.length;
      note(matches, postings, factor * (QUALITY.beginning + QUALITY.mostOfIt * typed), typed);
    }
  }

  /** The word with one letter dropped, added, changed or swapped with the next. */
  private corrections(word: string): Set<string> {
    const corrections: string[] = [];

    for (let at = 0; at < word.length; at++) {
      const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
      if (!this.beginsATerm(head)) break;

      corrections.push(head + tail, head + tail.slice(0, 1) + word[at] + tail.slice(1));
      for (const letter of this.letters) {
        if (this.beginsATerm(head + letter))
          corrections.push(head + letter + tail, head + letter + word[at] + tail);
      }
    }
    return new Set(corrections.map(foldUmlauts).filter(meant => meant.length >= TYPOS_FROM_LENGTH));
  }

  private beginsATerm(text: string): boolean {
    return !this.postings.atPrefix(foldUmlauts(text)).values().next().done;
  }
}

function note(matches: WordMatches, postings: Posting[] = [], quality: number, typed = 1): void {
  for (const { name, part, weight } of postings) {
    if (quality * weight <= matches.quality[name]) continue;
    if (matches.quality[name] === 0) matches.names.push(name);
    matches.quality[name] = quality * weight;
    matches.part[name] = beginningOf(part, typed);
  }
}
