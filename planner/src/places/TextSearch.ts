import type { Place, Point } from '@halto/contract';
import { getOrCompute } from '../timetable/lists';
import type { Catalogue, Listing } from './Catalogue';
import type { Gazetteer } from './gazetteer';
import { HouseFinder } from './HouseFinder';
import { Shortlist, type Hit, type Origin } from './Shortlist';
import type { Leeway } from './text/matchWord';
import { readingsOf } from './text/query';
import { textAt } from './text/texts';
import { wordsOf } from './text/words';
import { TypedWord } from './TypedWord';
import { Vocabulary } from './Vocabulary';

/** Few rows are shown, so each is written out only when its turn comes. */
interface Row {
  score: number;
  write(): Listing;
}

const MAX_RESULTS = 12;
/** Typos are looked for only with fewer hits than this, none of which is a whole name. */
const FEW_HITS = 3;
const WHOLE_NAME_SHARE = 0.8;

/** What each consideration adds at most, beside those of the shortlist. */
const POINTS = {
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

/** Ranks what fits a typed text. */
export class TextSearch {
  private readonly houses: HouseFinder;
  private readonly vocabulary: Vocabulary;

  constructor(
    private readonly gazetteer: Gazetteer,
    private readonly catalogue: Catalogue,
    private readonly centre: Point = { lat: 0, lon: 0 },
  ) {
    this.houses = new HouseFinder(gazetteer);
    this.vocabulary = new Vocabulary(gazetteer);
  }

  find(text: string, position: Point | null, kind?: Place['kind']): Listing[] {
    const { lat, lon } = position ?? this.centre;
    const origin = { lat, lon, points: position ? POINTS.nearRider : POINTS.nearCentre };
    const rows = this.hits(text, origin, kind)
      .flatMap(hit => this.rowsOf(hit, text))
      .sort((a, b) => b.score - a.score);

    const distinct = new Map<string, Listing>();
    for (const row of rows) {
      const written = row.write();
      if (!distinct.has(written.id)) distinct.set(written.id, written);
      if (distinct.size === MAX_RESULTS) break;
    }
    return [...distinct.values()];
  }

  /** Takes the text as it is, then with a typo, then with one word too many. */
  private hits(text: string, origin: Origin, kind?: Place['kind']): Hit[] {
    const readings = readingsOf(text).filter(
      ({ houseNumber }) => !houseNumber || !kind || kind === 'address',
    );
    const attempt = (read: (word: string) => TypedWord, strayWords: number): Hit[] => {
      const shortlist = new Shortlist(this.gazetteer, origin);
      for (const { words, houseNumber } of readings) {
        const wanted = houseNumber ? 'address' : kind;
        shortlist.consider({ words: words.map(read), strayWords, kind: wanted, houseNumber });
      }
      return shortlist.best();
    };

    const isOnlyWord = wordsOf(text).length === 1;
    const asTyped = attempt(this.wordReader({ forgiveTypo: false, isOnlyWord }), 0);
    if (asTyped.length >= FEW_HITS || asTyped.some(hit => hit.share > WHOLE_NAME_SHARE))
      return asTyped;

    const forgiving = this.wordReader({ forgiveTypo: true, isOnlyWord });
    const corrected = attempt(forgiving, 0);
    return corrected.length > 0 ? corrected : attempt(forgiving, 1);
  }

  private wordReader(leeway: Leeway): (word: string) => TypedWord {
    const known = new Map<string, TypedWord>();
    return word =>
      getOrCompute(
        known,
        word,
        () => new TypedWord(this.gazetteer, this.vocabulary.match(word, leeway)),
      );
  }

  private rowsOf({ entry, houseNumber, share, score }: Hit, text: string): Row[] {
    const write = (): Listing => this.catalogue.entry(entry);
    if (!houseNumber) return [{ score, write }];

    const street = textAt(this.gazetteer.texts, this.gazetteer.entries.name[entry]);
    // The 17 of "Straße des 17. Juni" is no house.
    if (share < 1 && wordsOf(street).includes(houseNumber)) return [{ score, write }];

    const asSpelled = text.toLowerCase().includes(street.toLowerCase());
    const asAddress =
      score + share * POINTS.readsAsAddress + (asSpelled ? POINTS.streetAsSpelled : 0);
    const { exact, related } = this.houses.find(entry, houseNumber);
    const row = (house: number, points: number): Row => ({
      score: asAddress + points,
      write: () => this.catalogue.house(house),
    });

    return [
      exact === null
        ? { score: asAddress, write: () => ({ ...write(), unmappedNumber: houseNumber }) }
        : row(exact, POINTS.mappedNumber),
      ...related.map(house => row(house, POINTS.relatedNumber)),
    ];
  }
}
