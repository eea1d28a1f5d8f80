import { groupBy } from '../../groupBy';
import { firstsOf } from '../../timetable/lists';

/** One place where a term occurs. */
export interface Posting {
  term: string;
  name: number;
  part: number;
  weight: number;
}

/** Terms in sorted order and their postings in columns, so one beginning is one stretch of memory. */
export class TermTable {
  readonly terms: readonly string[];
  readonly letters: readonly string[];
  readonly firstPosting: Int32Array;
  readonly postings: { name: Int32Array; part: Int32Array; weight: Float64Array };

  constructor(postings: readonly Posting[]) {
    const byTerm = groupBy(postings, posting => posting.term);
    this.terms = [...byTerm.keys()].sort();
    this.letters = [...new Set(this.terms.join(''))].filter(sign => /\p{L}/u.test(sign));

    const lists = this.terms.map(term => byTerm.get(term) ?? []);
    const sorted = lists.flat();
    this.firstPosting = firstsOf(lists.map(list => list.length));
    this.postings = {
      name: new Int32Array(sorted.map(posting => posting.name)),
      part: new Int32Array(sorted.map(posting => posting.part)),
      weight: new Float64Array(sorted.map(posting => posting.weight)),
    };
  }

  find(text: string): number | null {
    const term = this.countBefore(text);
    return this.terms.at(term) === text ? term : null;
  }

  beginningWith(text: string): { first: number; end: number } {
    return { first: this.countBefore(text), end: this.countBefore(`${text}\uffff`) };
  }

  hasBeginning(text: string): boolean {
    return this.terms.at(this.countBefore(text))?.startsWith(text) ?? false;
  }

  private countBefore(text: string): number {
    let [low, high] = [0, this.terms.length];

    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.terms[middle] < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
