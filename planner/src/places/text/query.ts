import { pointSchema, type Point } from '@halto/contract';
import { MAIN_STATION_KEY, TYPED_MAIN_STATION } from './mainStation';
import { translationsOf } from './synonyms';
import { keyOf, withoutStop, wordsOf } from './words';

/** One way to understand a typed text. */
export interface Reading {
  words: string[];
  /** In lower case and without spaces, as in "83a" or "12-14". */
  houseNumber?: string;
}

/** Far more than any name and its town have. */
const MAX_WORDS = 12;
/** A single letter begins a large part of all names, so it is slow to look up. */
const MAX_INITIALS = 4;
/** Names mostly do without these. As the last word, each may be the beginning of another. */
const FILLERS = new Set(['and', 'at', 'near', 'the', 'ul', 'ulica', 'al']);
const POSTCODE = /\b(\d{5}|\d\d-\d{3})\b/g;
/** Digits after a single letter belong to a name, such as "B37". */
const HOUSE_NUMBER =
  /(?<!\d|(?<!\p{L})\p{L})[1-9]\d{0,3}(?:\s?[a-z]|\s?[-–/]\s?\d{1,4})?(?![\p{L}\d])/giu;
const DEGREES = String.raw`([-+]?\d{1,3}[.,]\d+)\s*°?\s*`;
const COORDINATE = new RegExp(String.raw`^\(?${DEGREES}([ns])?[\s,;]+${DEGREES}([eow])?\)?$`, 'i');

/** The text as a name, as a stop's code, in other words and as an address. */
export function readingsOf(text: string): Reading[] {
  const words = queryWords(text);
  return [
    ...[words, [keyOf(text)], ...rewordings(words)].map(read => ({ words: read })),
    ...addressReadings(text),
  ];
}

function rewordings(words: string[]): string[][] {
  const asStation = words.join(' ').replace(TYPED_MAIN_STATION, MAIN_STATION_KEY).split(' ');
  if (asStation.includes(MAIN_STATION_KEY)) return [asStation];

  const pair = words.findIndex(
    (word, at) => at > 0 && translationsOf(words[at - 1] + word).length > 0,
  );
  return pair < 0 ? [] : [words.toSpliced(pair - 1, 2, words[pair - 1] + words[pair])];
}

function queryWords(text: string): string[] {
  const withoutPostcode = wordsOf(text.replace(POSTCODE, ' '));
  const words = (withoutPostcode.length > 0 ? withoutPostcode : wordsOf(text))
    .map(withoutStop)
    .filter((word, at, all) => at === all.length - 1 || !FILLERS.has(word));

  const surplus = words.filter(word => word.length === 1).slice(MAX_INITIALS);
  return words.filter(word => !surplus.includes(word)).slice(0, MAX_WORDS);
}

/** The first or the last number may be the house's. */
function addressReadings(text: string): Reading[] {
  const plain = text.replace(POSTCODE, ' ');
  const numbers = [...plain.matchAll(HOUSE_NUMBER)];

  return numbers
    .filter((_, at) => at === 0 || at === numbers.length - 1)
    .map(({ 0: number, index }) => ({
      houseNumber: plainHouseNumber(number),
      words: queryWords(`${plain.slice(0, index)} ${plain.slice(index + number.length)}`),
    }));
}

export function plainHouseNumber(number: string): string {
  return number.toLowerCase().replace(/\s/g, '').replace('–', '-');
}

/** Reads "49.41, 8.69", "49,41 8,69" and "49.41° N, 8.69° E". */
export function typedPoint(text: string): Point | null {
  const match = COORDINATE.exec(text.trim());
  if (!match) return null;

  const degrees = (number: string, side = ''): number =>
    Number(number.replace(',', '.')) * (/[sw]/i.test(side) ? -1 : 1);
  return (
    pointSchema.safeParse({ lat: degrees(match[1], match[2]), lon: degrees(match[3], match[4]) })
      .data ?? null
  );
}
