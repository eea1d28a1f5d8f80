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
  /** Beside a whole name, this many words may fit nothing. */
  strayWords: number;
  kind: Place['kind'] | undefined;
  houseNumber: string | undefined;
}

/** Several times a page, since an entry is there once for each of its names that fits. */
const LENGTH = 60;
/** What each consideration adds to a score at most. Importance adds up to 1. */
const POINTS = { quality: 2.5, share: 1, typedTown: 0.5, otherTown: -10 };
/** At this distance, nearness is worth half its points. */
const HALF_NEAR_METRES = 3000;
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

  constructor(
    private readonly gazetteer: Gazetteer,
    private readonly origin: Origin,
  ) {
    this.fromOrigin = new Ruler(origin);
  }

  consider(attempt: Attempt): void {
    const { firstName, names, entries, firstPoi, firstStop } = this.gazetteer;
    const count = entries.name.length;
    const ranges = { address: [0, firstPoi], poi: [firstPoi, firstStop], stop: [firstStop, count] };
    const [first, end] = attempt.kind ? ranges[attempt.kind] : [0, count];

    // The rarest word goes first, since it rules out most.
    const words = attempt.words.toSorted((a, b) => a.inTexts.texts.length - b.inTexts.texts.length);
    const sorted = { ...attempt, words };

    for (const word of words) {
      for (const text of word.inTexts.texts) {
        if (words.find(earlier => earlier.inTexts.quality[text] > 0) !== word) continue;

        for (let name = firstName[text]; name < firstName[text + 1]; name++) {
          const entry = names.entry[name];
          if (entry >= first && entry < end) this.judge(entry, text, names.weight[name], sorted);
        }
      }
    }
  }

  /** Best first. Another town's places are there only if the typed town has none. */
  best(): Hit[] {
    this.trim();
    return this.hits.filter(hit => hit.inOtherTown === this.hits[0].inOtherTown);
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
      if (asTown >= TYPED_TOWN_QUALITY && words.length > 1) townPoints ||= POINTS.typedTown;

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

    const points = (quality * POINTS.quality + share * POINTS.share) * weight + townPoints;
    const score = points + this.standingOf(entry);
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

  /** What an entry scores whatever was typed. */
  private standingOf(entry: EntryIndex): number {
    const { importance, lat, lon } = this.gazetteer.entries;
    const metres = this.fromOrigin.metresTo(lat[entry], lon[entry]);
    return (
      importance[entry] + (this.origin.points * HALF_NEAR_METRES) / (HALF_NEAR_METRES + metres)
    );
  }

  private trim(): void {
    this.hits = this.hits.sort((a, b) => b.score - a.score).slice(0, LENGTH);
    this.scoreToBeat = this.hits.at(LENGTH - 1)?.score ?? -Infinity;
  }
}
