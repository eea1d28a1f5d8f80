import type { Place, Point } from '@halto/contract';
import { Ruler, type EntryIndex, type Gazetteer } from './gazetteer';
import { VAGUE_QUALITY } from './text/matchWord';
import { shareOfName } from './text/terms';
import type { TextId } from './text/texts';
import type { TypedWord } from './TypedWord';

export interface Hit {
  entry: EntryIndex;
  score: number;
  /** From 0 to 1: how much of the name was typed. */
  share: number;
  /** The words name a town, and the entry lies in its neighbour. */
  inOtherTown: boolean;
  houseNumber: string | undefined;
}

/** Where nearness is measured from, and the most that it adds to a score. */
export interface Origin extends Point {
  points: number;
}

interface Attempt {
  words: readonly TypedWord[];
  /** This many words may fit nothing. With any, only whole names count. */
  strayWords: number;
  kind: Place['kind'] | undefined;
  houseNumber: string | undefined;
}

/** Several times a page, since an entry is there once for each of its names that fits. */
const LENGTH = 60;
/** What each consideration adds to a score at most. Importance adds up to 1. */
const POINTS = {
  quality: 2.5,
  share: 1,
  startOfName: 0.1,
  inRegion: 0.6,
  typedTown: 0.5,
  otherTown: -10,
};
/** At these distances, nearness is worth half its points. Long-distance trains call far outside the region. */
const HALF_METRES = { near: 3000, inRegion: 50_000 };
const LEAST_QUALITY = 0.45;
const CONFIRMED_GUESS_QUALITY = 0.8;
/** This many words of a name confirm what an abbreviation beside them stands for. */
const CONFIRMING_WORDS = 2;
/** Takes most of a town's name. */
const TYPED_TOWN_QUALITY = 0.8;

/**
 * The best entries that all typed words fit, each word by the entry's name, details or town.
 * Two letters may fit 200,000 entries, so only those that make the list become objects.
 */
export class Shortlist {
  private hits: Hit[] = [];
  private scoreToBeat = -Infinity;
  private readonly fromOrigin: Ruler;
  private readonly ranges: Record<Place['kind'] | 'any', { first: EntryIndex; end: EntryIndex }>;

  constructor(
    private readonly gazetteer: Gazetteer,
    private readonly origin: Origin,
  ) {
    const { firstPoi, firstStop, entries } = gazetteer;
    this.fromOrigin = new Ruler(origin);
    this.ranges = {
      address: { first: 0, end: firstPoi },
      poi: { first: firstPoi, end: firstStop },
      stop: { first: firstStop, end: entries.name.length },
      any: { first: 0, end: entries.name.length },
    };
  }

  consider(attempt: Attempt): void {
    // The rarest word goes first, since it rules out most.
    const words = attempt.words.toSorted((a, b) => a.inTexts.texts.length - b.inTexts.texts.length);
    if (words.at(attempt.strayWords)?.inTexts.texts.length === 0) return;

    const sorted = { ...attempt, words };
    const seen = new Uint8Array(this.gazetteer.terms.textCount);
    for (const word of words) {
      for (const text of word.inTexts.texts) {
        if (seen[text]++ === 0) this.considerName(text, sorted);
      }
    }
  }

  /** Best first. Another town's places are there only if the typed town has none. */
  best(): Hit[] {
    this.trim();
    return this.hits.filter(hit => hit.inOtherTown === this.hits[0].inOtherTown);
  }

  /** Judges the entries that go by one name, but not those that the name alone rules out. */
  private considerName(text: TextId, attempt: Attempt): void {
    const { firstName, names, firstPoi } = this.gazetteer;
    const { words, strayWords, kind } = attempt;
    let [total, parts, townPoints, unfitForStreets] = [0, 0, 0, 0];

    for (const word of words) {
      const asName = word.inTexts.quality[text];
      total += Math.max(
        asName,
        asName > 0 && asName <= VAGUE_QUALITY ? CONFIRMED_GUESS_QUALITY : 0,
        word.bestBesideName,
      );
      parts |= word.inTexts.part[text];
      townPoints ||= pointsForTown(word.bestBesideName, attempt);
      if (asName === 0 && !word.mayDescribeStreet) unfitForStreets++;
    }
    if (strayWords > 0 && shareOfName(parts) < 1) return;

    const mostPoints = pointsForName(total / words.length, parts);
    const { first, end } = this.ranges[kind ?? 'any'];
    const firstFit = unfitForStreets > strayWords ? Math.max(first, firstPoi) : first;

    for (let name = firstName[text + 1] - 1; name >= firstName[text]; name--) {
      const entry = names.entry[name];
      if (entry < firstFit) break;

      const weight = names.weight[name];
      if (entry < end && this.makesList(entry, mostPoints * weight + townPoints))
        this.judge(entry, text, weight, attempt);
    }
  }

  private judge(entry: EntryIndex, text: TextId, weight: number, attempt: Attempt): void {
    const { words, strayWords, houseNumber } = attempt;
    let total = 0;
    let parts = 0;
    let sure = 0;
    let guesses = 0;
    let strays = 0;
    let townPoints = 0;

    for (const word of words) {
      const asName = word.inTexts.quality[text];
      const asTown = word.asOwnTown(entry);
      let fit = Math.max(asName, asTown);
      townPoints ||= pointsForTown(asTown, attempt);

      if (asName > VAGUE_QUALITY) {
        sure++;
        parts |= word.inTexts.part[text];
      } else {
        fit = asTown || Math.max(word.asDetail(entry), word.asNearTown(entry, false));
      }

      if (fit === 0 && asName > 0) {
        guesses++;
        fit = CONFIRMED_GUESS_QUALITY;
        parts |= word.inTexts.part[text];
      } else if (fit === 0) {
        fit = word.asNearTown(entry, true);
        if (fit > 0) townPoints = POINTS.otherTown;
        else if (++strays > strayWords) return;
      }
      total += fit;
    }

    const quality = total / words.length;
    const share = shareOfName(parts);
    const isDoubtful = strays > 0 || (guesses > 0 && sure < CONFIRMING_WORDS);
    const isConfirmed = isDoubtful ? share === 1 && strays + guesses < words.length : share > 0;
    if (!isConfirmed || quality < LEAST_QUALITY) return;

    const score = pointsForName(quality, parts) * weight + townPoints + this.standingOf(entry);
    if (score <= this.scoreToBeat) return;

    this.hits.push({
      entry,
      score,
      share: share * weight,
      inOtherTown: townPoints < 0,
      houseNumber,
    });
    if (this.hits.length === 2 * LENGTH) this.trim();
  }

  private makesList(entry: EntryIndex, points: number): boolean {
    const lacking = this.scoreToBeat - points;
    const ifNearest =
      this.gazetteer.entries.importance[entry] + this.origin.points + POINTS.inRegion;
    return lacking < 0 || (ifNearest > lacking && this.standingOf(entry) > lacking);
  }

  /** What an entry scores whatever was typed. */
  private standingOf(entry: EntryIndex): number {
    const { importance, lat, lon } = this.gazetteer.entries;
    const metres = this.fromOrigin.metresTo(lat[entry], lon[entry]);
    const near = this.origin.points / (1 + metres / HALF_METRES.near);
    return importance[entry] + near + POINTS.inRegion / (1 + (metres / HALF_METRES.inRegion) ** 2);
  }

  private trim(): void {
    this.hits = this.hits.sort((a, b) => b.score - a.score).slice(0, LENGTH);
    this.scoreToBeat = this.hits.at(LENGTH - 1)?.score ?? -Infinity;
  }
}

function pointsForName(quality: number, parts: number): number {
  return (
    quality * POINTS.quality + shareOfName(parts) * POINTS.share + (parts & 1) * POINTS.startOfName
  );
}

function pointsForTown(quality: number, { words }: Attempt): number {
  return quality >= TYPED_TOWN_QUALITY && words.length > 1 ? POINTS.typedTown : 0;
}
