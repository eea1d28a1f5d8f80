import { metresBetween, type Place, type Point } from '@halto/contract';
import { getOrCompute } from '../timetable/lists';
import { houseListing, type Entry, type Listing } from './catalogue';
import { EntryMatcher, type Match, type TypedWord } from './EntryMatcher';
import type { Gazetteer } from './gazetteer';
import { findHouses } from './houseNumbers';
import { addressQueries, queryWords } from './text/query';

interface Hit extends Match {
  houseNumber?: string;
}

type WordReader = (word: string) => TypedWord;

interface Ranked<Item> {
  item: Item;
  score: number;
}

const MAX_RESULTS = 12;
/** House numbers are looked up on this many of the best streets. */
const SHORTLIST = 60;
/** Typos are looked for only with fewer hits than this, none of which is a whole name. */
const FEW_HITS = 3;
const WHOLE_NAME_SHARE = 0.8;

/** What each consideration adds to a score at most. Importance adds up to 1. */
const POINTS = {
  quality: 2.5,
  share: 1,
  nearRider: 0.9,
  nearCentre: 0.2,
  /** A number in the text makes it an address, whether the map has that number or not. */
  readsAsAddress: 0.3,
  /** Less than nearness adds, or another town's number would beat the street at hand. */
  mappedNumber: 0.22,
  relatedNumber: 0.1,
  /** Tells Försterstraße 2 from Forster Straße 2, which are otherwise the same words. */
  streetAsSpelled: 0.25,
};
/** At this distance, nearness is worth half its points. */
const HALF_NEAR_METRES = 3000;

/** Ranks what fits a typed text. */
export class TextSearch {
  private readonly matcher: EntryMatcher;

  constructor(
    entries: readonly Entry[],
    private readonly gazetteer: Gazetteer,
    private readonly centre: Point | undefined,
  ) {
    this.matcher = new EntryMatcher(entries, gazetteer.towns);
  }

  find(text: string, position: Point | null, kind?: Place['kind']): Listing[] {
    const forgiving = this.wordReader({ forgiveTypo: true });
    let hits = this.hits(text, this.wordReader({ forgiveTypo: false }), 0, kind);
    if (hits.length < FEW_HITS && !hits.some(hit => hit.share > WHOLE_NAME_SHARE)) {
      hits = this.hits(text, forgiving, 0, kind);
    }
    if (hits.length === 0) hits = this.hits(text, forgiving, 1, kind);

    const inTown = hits.filter(hit => !hit.inOtherTown);
    const ranked = (inTown.length > 0 ? inTown : hits).map(hit => ({
      item: hit,
      score: this.score(hit, position),
    }));
    const rows = bestFirst(ranked)
      .slice(0, SHORTLIST)
      .flatMap(hit => this.rowsOf(hit, text));

    const distinct = new Map(bestFirst(rows).map(({ item }) => [item.id, item]));
    return [...distinct.values()].slice(0, MAX_RESULTS);
  }

  private wordReader({ forgiveTypo }: { forgiveTypo: boolean }): WordReader {
    const known = new Map<string, TypedWord>();
    return word => getOrCompute(known, word, () => this.matcher.lookUp(word, forgiveTypo));
  }

  private hits(text: string, read: WordReader, strayWords: number, kind?: Place['kind']): Hit[] {
    const byName = this.matcher.match(
      queryWords(text).map(read),
      strayWords,
      entry => !kind || entry.listing.kind === kind,
    );
    if (kind && kind !== 'address') return byName;

    const byAddress = addressQueries(text).flatMap(({ words, houseNumber }) =>
      this.matcher
        .match(words.map(read), strayWords, entry => entry.street !== undefined)
        .map(match => ({ ...match, houseNumber })),
    );
    return byName.concat(byAddress);
  }

  private score({ entry, quality, share }: Hit, position: Point | null): number {
    const from = position ?? this.centre;
    const nearness = from ? HALF_NEAR_METRES / (HALF_NEAR_METRES + metresBetween(from, entry)) : 0;

    return (
      quality * POINTS.quality +
      share * POINTS.share +
      entry.importance +
      nearness * (position ? POINTS.nearRider : POINTS.nearCentre)
    );
  }

  private rowsOf(
    { item: { entry, houseNumber, share }, score }: Ranked<Hit>,
    text: string,
  ): Ranked<Listing>[] {
    if (!entry.street || !houseNumber) return [{ item: entry.listing, score }];

    const asSpelled = text.toLowerCase().includes(entry.street.name.toLowerCase());
    const asAddress =
      score + share * POINTS.readsAsAddress + (asSpelled ? POINTS.streetAsSpelled : 0);
    const { exact, related } = findHouses(this.gazetteer.houses, entry.street, houseNumber);
    const row = (house: number, points: number): Ranked<Listing> => ({
      item: houseListing(this.gazetteer, house),
      score: asAddress + points,
    });

    return [
      exact === null ? { item: entry.listing, score: asAddress } : row(exact, POINTS.mappedNumber),
      ...related.map(house => row(house, POINTS.relatedNumber)),
    ];
  }
}

function bestFirst<Item>(ranked: Ranked<Item>[]): Ranked<Item>[] {
  return ranked.sort((a, b) => b.score - a.score);
}
