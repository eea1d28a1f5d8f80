import { sharedCopy } from '../../sharedArrays';
import { firstsOf } from '../../timetable/lists';

/** The number of a text among `Texts`. */
export type TextId = number;

/** The empty text, which a `TextPool` starts with. */
export const NO_TEXT: TextId = 0;

/** Many texts as one, which loads far quicker than an array of them. */
export interface Texts {
  joined: string;
  /** Where each text starts, and where the last one ends. */
  first: Int32Array;
}

export function packTexts(texts: readonly string[]): Texts {
  const first = firstsOf(texts.map(text => text.length));
  return { joined: texts.join(''), first: sharedCopy(Int32Array, first) };
}

export function textAt({ joined, first }: Texts, id: TextId): string {
  return joined.slice(first[id], first[id + 1]);
}

/** Numbers texts in the order in which they first come. */
export class TextPool {
  readonly texts: string[] = [];
  private readonly ids = new Map<string, TextId>();

  constructor(known: readonly string[] = ['']) {
    for (const text of known) this.idOf(text);
  }

  idOf(text = ''): TextId {
    let id = this.ids.get(text);
    if (id === undefined) this.ids.set(text, (id = this.texts.push(text) - 1));
    return id;
  }
}
