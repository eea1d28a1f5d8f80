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

/** No typed word and no name starts with it. */
const KEY_MARK = '\0';

export const naturalOrder = new Intl.Collator('en', { numeric: true }).compare;

/** The words of a text in lower case, without accents. An abbreviated one keeps its full stop. */
export function wordsOf(text: string): string[] {
  const plain = withoutAccents(text.replace(/['’`´]/g, ''))
    .replace(/(?<=\d)(st|nd|rd|th)\b/g, '')
    .replace(/\d(?<=\p{L}{3}\d)/gu, ' $&');

  return plain.match(/[\p{L}\p{N}]+(?:(?<=\p{L})\.)?/gu) ?? [];
}

function withoutAccents(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();

  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(SPECIAL_LETTER, letter => PLAIN_LETTERS[letter]);
}

/** A name that fits only when all of it is typed, such as the code on a stop's pole. */
export function keyOf(text: string): string {
  return KEY_MARK + wordsOf(text).map(withoutStop).join('');
}

export function isKey(text: string): boolean {
  return text.startsWith(KEY_MARK);
}

/** Takes words whose umlauts are folded. */
export function joinWords(head: string, tail: string): string {
  const joined = withoutStop(head) + withoutStop(tail);
  return tail.startsWith('e') ? foldUmlauts(joined) : joined;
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

/** The same for all ways to write one name, such as "Haupt-Str." and "Hauptstraße". */
export function spellingOf(name: string): string {
  return wordsOf(name)
    .map(word => foldUmlauts(withoutStop(spellOut(word))))
    .join('');
}
