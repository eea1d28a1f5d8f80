const MAX_LENGTH = 200;

/** An outside party's name for something, made fit for a screen, a mail's subject and the database. */
export function oneLine(words: string): string {
  return words
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_LENGTH)
    .toWellFormed();
}
