import { currentLanguage } from '@halto/contract';

/** By language, such as "de". A region holds all that its feeds have, with or without a catalogue. */
export type Translations = Record<string, string | undefined>;

/** Its translation is for riders whose own language has none. */
export const OTHER_LANGUAGES = '*';

export interface Named {
  /** The feed's own, which ids and comparisons use. Riders see `shownName`. */
  name: string;
  translations?: Translations;
}

export function shownName({ name, translations }: Named): string {
  return translations?.[currentLanguage()] ?? translations?.[OTHER_LANGUAGES] ?? name;
}

export function allNames({ name, translations = {} }: Named): string[] {
  return [name, ...Object.values(translations).filter(text => text !== undefined)];
}
