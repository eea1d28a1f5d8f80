/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Each short form stands for one word only, alone or at the end of a compound. */
const SHORT_FORMS: [RegExp, string][] = [
  [/^hbf\.?$/, 'hauptbahnhof'],
  [/bh?f\.?$/, 'bahnhof'],
  [/str\.?$/, 'strasse'],
  [/(?<=...)pl\.?$/, 'platz'],
];

/** Short forms that stand for several words, or that are words of their own elsewhere. */
const SYNONYMS = [
  ['st', 'street'],
  ['st', 'sankt', 'saint'],
  ['pl', 'platz'],
  ['pl', 'place'],
  ['av', 'ave', 'avenue'],
  ['rd', 'road'],
  ['sq', 'square'],
  ['blvd', 'boulevard'],
  ['pkwy', 'parkway'],
  ['ctr', 'center', 'centre'],
  ['uni', 'universitat', 'university'],
];

export const naturalOrder = new Intl.Collator('en', { numeric: true }).compare;

/** The words of a text in lower case, without accents. An abbreviated one keeps its full stop. */
export function wordsOf(text: string): string[] {
  const plain = text
    .replace(/['’`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter])
    .replace(/(?<=\d)(st|nd|rd|th)\b/g, '')
    .replace(/(?<=\p{L}{3})(?=\d)/gu, ' ');

  return plain.match(/[\p{L}\p{N}]+(?:(?<=\p{L})\.)?/gu) ?? [];
}

export function withoutStop(word: string): string {
  return word.replace('.', '');
}

/** Makes "muenster" the same as "munster", which is what is left of "Münster". */
export function foldUmlauts(word: string): string {
  return word.replace(/(?<=[aou])e+/g, '');
}

export function spellOut(word: string): string {
  return SHORT_FORMS.reduce((spelled, [short, full]) => spelled.replace(short, full), word);
}

/** A word and the others that mean the same. */
export function readingsOf(word: string): string[] {
  return [
    ...new Set([word, spellOut(word), ...SYNONYMS.filter(group => group.includes(word)).flat()]),
  ];
}
