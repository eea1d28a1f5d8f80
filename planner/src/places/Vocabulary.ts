import { inEveryLanguage } from '@halto/contract';
import type { Category, Gazetteer } from './gazetteer';
import { matchWord, type Leeway, type WordMatches } from './text/matchWord';
import { buildTermTable, type TermTable } from './text/termTable';
import { textAt, type TextId } from './text/texts';

/** What can be typed: the gazetteer's texts, and every language's words for its categories. */
export class Vocabulary {
  private readonly categoryWords: TermTable;
  /** By word: its category's text in the gazetteer. */
  private readonly categories: TextId[];

  constructor(private readonly gazetteer: Gazetteer) {
    const { entries, texts, firstPoi, firstStop } = gazetteer;
    const words = [...new Set(entries.category.subarray(firstPoi, firstStop))].flatMap(text => {
      const category = textAt(texts, text) as Category;
      return inEveryLanguage(`planning.category.${category}`).map(word => ({ word, text }));
    });

    this.categoryWords = buildTermTable(words.map(({ word }) => word));
    this.categories = words.map(({ text }) => text);
  }

  match(word: string, leeway: Leeway): WordMatches {
    const matches = matchWord(this.gazetteer.terms, word, leeway);
    const { texts, quality, part } = matchWord(this.categoryWords, word, leeway);

    for (const text of texts) matches.keepBest(this.categories[text], quality[text], part[text]);
    return matches;
  }
}
