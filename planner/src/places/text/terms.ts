import { foldUmlauts, spellOut, withoutStop, wordsOf } from './words';

/** One way to type a part of a name. */
interface Term {
  /** An abbreviation ends in a full stop. */
  text: string;
  /** Which part of the name it stands for: a run of the lowest `NAME_BITS` bits. */
  part: number;
  /** It is half of a written word, as "haupt" and "strasse" are in "Hauptstraße". */
  fragment: boolean;
}

const NAME_BITS = 24;

/** Endings that people write both joined and apart. */
const COMPOUND =
  /^(.{3,}?)(strasse|platz|weg|allee|gasse|ring|ufer|damm|brucke|bahnhof|kirche|schule|klinik|klinikum|krankenhaus|museum|theater|bibliothek|friedhof|park|halle|bad|katu|tori|asema|gatan)$/;

/** "Alte Hauptstr." gives alte, haupt, strasse, hauptstrasse, altehaupt and altehauptstrasse. */
export function termsOf(name: string): Term[] {
  const pieces = wordsOf(name).flatMap(written => {
    const word = foldUmlauts(spellOut(written));
    const halves = COMPOUND.exec(word)?.slice(1);
    return (halves ?? [word]).map((text, at) => ({
      text,
      fragment: Boolean(halves),
      startsWord: at === 0,
    }));
  });

  const starts = [0];
  for (const { text } of pieces) starts.push(starts[starts.length - 1] + text.length);
  const bitsBefore = (piece: number): number =>
    2 ** Math.round((starts[piece] / starts[pieces.length]) * NAME_BITS) - 1;

  return pieces.flatMap(({ text, fragment, startsWord }, first) => {
    const terms = [{ text, part: bitsBefore(first + 1) - bitsBefore(first), fragment }];
    const lastJoined = first === 0 ? pieces.length - 1 : Math.min(first + 1, pieces.length - 1);

    let joined = text;
    for (let last = first + 1; last <= lastJoined && startsWord; last++) {
      joined = foldUmlauts(withoutStop(joined) + withoutStop(pieces[last].text));
      terms.push({ text: joined, part: bitsBefore(last + 1) - bitsBefore(first), fragment: false });
    }
    return terms;
  });
}

/** From 0 to 1: how much of a name some of its terms' parts make up together. */
export function shareOfName(parts: number): number {
  let bits = 0;
  for (let left = parts; left !== 0; left &= left - 1) bits++;
  return bits / NAME_BITS;
}

/** The first bits of a part, for a term of which only a share was typed. */
export function beginningOf(part: number, share: number): number {
  if (share === 1) return part;
  return part & (part >> Math.floor(shareOfName(part) * NAME_BITS * (1 - share)));
}
