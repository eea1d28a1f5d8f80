import { foldUmlauts, isKey, joinWords, spellOut, wordsOf } from './words';

/** One way to type a part of a name. */
interface Term {
  /** An abbreviation ends in a full stop. */
  text: string;
  /** Which part of the name it stands for: a run of the lowest `NAME_BITS` bits. */
  part: number;
  /** It is half of a written word, as "haupt" and "strasse" are in "Hauptstraße". */
  fragment: boolean;
}

/** A word of a name, or half of a compound. */
interface Piece {
  text: string;
  /** How many letters the name has up to here. */
  end: number;
  fragment: boolean;
  startsWord: boolean;
}

const NAME_BITS = 24;
const BIT_COUNTS = Uint8Array.from(
  { length: 256 },
  (_, byte) => byte.toString(2).replaceAll('0', '').length,
);

/** Endings that people write both joined and apart. */
const COMPOUND_ENDING =
  /(?<=...)(strasse|platz|weg|allee|gasse|ring|ufer|damm|brucke|bahnhof|kirche|schule|klinik|klinikum|krankenhaus|museum|theater|bibliothek|friedhof|park|halle|bad|katu|tori|asema|gatan)$/;

/** "Alte Hauptstr." gives alte, haupt, strasse, hauptstrasse, altehaupt and altehauptstrasse. */
export function termsOf(name: string): Term[] {
  if (isKey(name)) return [{ text: name, part: bitsOf(1), fragment: false }];

  const pieces = piecesOf(name);
  const length = pieces.at(-1)?.end ?? 0;
  const terms: Term[] = [];

  pieces.forEach(({ text, end, fragment, startsWord }, first) => {
    const before = bitsOf((end - text.length) / length);
    terms.push({ text, part: bitsOf(end / length) - before, fragment });

    const lastJoined = first === 0 ? pieces.length - 1 : Math.min(first + 1, pieces.length - 1);
    let joined = text;
    for (let last = first + 1; last <= lastJoined && startsWord; last++) {
      joined = joinWords(joined, pieces[last].text);
      terms.push({
        text: joined,
        part: bitsOf(pieces[last].end / length) - before,
        fragment: false,
      });
    }
  });
  return terms;
}

function piecesOf(name: string): Piece[] {
  const pieces: Piece[] = [];
  let end = 0;

  for (const written of wordsOf(name)) {
    const word = foldUmlauts(spellOut(written));
    const joint = word.search(COMPOUND_ENDING);
    const fragment = joint > 0;

    if (fragment)
      pieces.push({ text: word.slice(0, joint), end: end + joint, fragment, startsWord: true });
    end += word.length;
    pieces.push({
      text: fragment ? word.slice(joint) : word,
      end,
      fragment,
      startsWord: !fragment,
    });
  }
  return pieces;
}

function bitsOf(share: number): number {
  return (1 << Math.round(share * NAME_BITS)) - 1;
}

/** From 0 to 1: how much of a name some of its terms' parts make up together. */
export function shareOfName(parts: number): number {
  return (
    (BIT_COUNTS[parts & 0xff] + BIT_COUNTS[(parts >> 8) & 0xff] + BIT_COUNTS[parts >> 16]) /
    NAME_BITS
  );
}

/** The first bits of a part, for a term of which only a share was typed. */
export function beginningOf(part: number, share: number): number {
  if (share === 1) return part;
  return part & (part >> Math.floor(shareOfName(part) * NAME_BITS * (1 - share)));
}
