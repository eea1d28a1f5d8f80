export interface NamePart {
  text: string;
  matched: boolean;
}

const SEPARATORS = /([\s,./()-]+)/;

function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function plainWords(text: string): string[] {
  return plain(text)
    .split(SEPARATORS)
    .filter(word => !SEPARATORS.test(word));
}

/** Whether each typed word starts a word of the name. */
export function fitsTyped(name: string, typed: string): boolean {
  const words = plainWords(name);
  return plainWords(typed).every(start => words.some(word => word.startsWith(start)));
}

/** Splits a name so that the start of each word that the rider typed can stand out. */
export function highlight(name: string, typed: string): NamePart[] {
  const typedWords = plainWords(typed);
  const parts: NamePart[] = [];

  function add(text: string, matched: boolean): void {
    const last = parts[parts.length - 1];
    if (last?.matched === matched) last.text += text;
    else if (text) parts.push({ text, matched });
  }

  for (const word of name.split(SEPARATORS)) {
    const starts = typedWords.filter(start => plain(word).startsWith(start));
    const length = Math.max(0, ...starts.map(start => start.length));
    add(word.slice(0, length), true);
    add(word.slice(length), false);
  }
  return parts;
}
