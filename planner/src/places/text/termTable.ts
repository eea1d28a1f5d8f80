import { Columns } from '../../gtfs/columns';
import { sharedCopy } from '../../sharedArrays';
import { sharedColumns } from '../sharedColumns';
import { termsOf } from './terms';
import { packTexts, textAt, TextPool, type Texts } from './texts';

/** Terms in sorted order and their postings in columns, so one beginning is one stretch of memory. */
export interface TermTable {
  terms: Texts;
  firstPosting: Int32Array;
  /** Where the terms occur: in which text, and as which `Term`. */
  postings: { text: Uint32Array; part: Int32Array; fragment: Uint8Array };
  textCount: number;
}

export function buildTermTable(texts: readonly string[]): TermTable {
  const found = new TextPool([]);
  const postings = new Columns(rows => ({
    term: new Int32Array(rows),
    text: new Uint32Array(rows),
    part: new Int32Array(rows),
    fragment: new Uint8Array(rows),
  }));

  texts.forEach((text, id) => {
    for (const term of termsOf(text)) {
      const row = postings.addRow();
      postings.arrays.term[row] = found.idOf(term.text);
      postings.arrays.text[row] = id;
      postings.arrays.part[row] = term.part;
      postings.arrays.fragment[row] = Number(term.fragment);
    }
  });

  const sorted = found.texts.toSorted();
  const ranks = new Int32Array(sorted.length);
  sorted.forEach((term, rank) => (ranks[found.idOf(term)] = rank));

  const { term, ...kept } = postings.arrays;
  const ranked = term.subarray(0, postings.length).map(id => ranks[id]);
  const firstPosting = postings.sort(ranked, kept.text, sorted.length);
  return {
    terms: packTexts(sorted),
    firstPosting: sharedCopy(Int32Array, firstPosting),
    postings: sharedColumns(kept, postings.length),
    textCount: texts.length,
  };
}

export function findTerm({ terms }: TermTable, text: string): number | null {
  const term = countBefore(terms, text);
  return textAt(terms, term) === text ? term : null;
}

export function termsBeginningWith(
  { terms }: TermTable,
  text: string,
): { first: number; end: number } {
  return { first: countBefore(terms, text), end: countBefore(terms, `${text}\uffff`) };
}

/** The letters that follow a beginning in some term. */
export function lettersAfter(table: TermTable, beginning: string): string[] {
  const letters: string[] = [];
  const { first, end } = termsBeginningWith(table, beginning);

  for (let term = first; term < end;) {
    const letter = textAt(table.terms, term).charAt(beginning.length);
    if (letter) letters.push(letter);
    term = letter ? termsBeginningWith(table, beginning + letter).end : term + 1;
  }
  return letters.filter(sign => /\p{L}/u.test(sign));
}

function countBefore(terms: Texts, text: string): number {
  let [low, high] = [0, terms.first.length - 1];

  while (low < high) {
    const middle = (low + high) >> 1;
    if (textAt(terms, middle) < text) low = middle + 1;
    else high = middle;
  }
  return low;
}
