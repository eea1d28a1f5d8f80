import SearchableMap from 'minisearch/SearchableMap';
import { termsOf } from './terms';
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

const WEIGHT = { word: 1, inner: 0.85, context: 0.6 };
const QUALITY = {
  exact: 1,
  beginning: 0.75,
  mostOfIt: 0.2,
  clearStem: 0.9,
  vagueStem: 0.3,
  typo: 0.7,
};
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
        weight: term.inner ? WEIGHT.inner : WEIGHT.word,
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
    const folded = foldUmlauts(word);

    for (const reading of readingsOf(word).map(foldUmlauts)) {
      note(matches, this.postings.get(reading), QUALITY.exact);
      note(matches, this.postings.get(`${reading}.`), QUALITY.exact);
    }
    this.noteBeginnings(matches, folded, 1);

    for (let length = 1; length < folded.length; length++) {
      const quality =
        length > 4 && length >= folded.length / 2 ? QUALITY.clearStem : QUALITY.vagueStem;
      note(matches, this.postings.get(`${folded.slice(0, length)}.`), quality);
    }

    if (forgiveTypo && word.length >= TYPOS_FROM_LENGTH && !/^\d/.test(word)) {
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

  private noteBeginnings(matches: WordMatches, beginning: string, factor: number): void {
    for (const [term, postings] of this.postings.atPrefix(beginning)) {
      note(
        matches,
        postings,
        factor * (QUALITY.beginning + (QUALITY.mostOfIt * beginning.length) / term.length),
      );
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

function note(matches: WordMatches, postings: Posting[] = [], quality: number): void {
  for (const { name, part, weight } of postings) {
    if (quality * weight <= matches.quality[name]) continue;
    if (matches.quality[name] === 0) matches.names.push(name);
    matches.quality[name] = quality * weight;
    matches.part[name] = part;
  }
}
