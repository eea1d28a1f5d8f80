import { z } from 'zod';
import { catalogues } from './catalogues';

export type Language = keyof typeof catalogues;

export const LANGUAGES = Object.keys(catalogues) as Language[];
export const DEFAULT_LANGUAGE: Language = 'en';

let readLanguage = (): Language => DEFAULT_LANGUAGE;

/** Says where the language comes from: in the app the phone, on the server the request or rider. */
export function followLanguage(read: () => Language): void {
  readLanguage = read;
  z.config({ localeError: issue => currentCatalogue().inputErrors(issue) });
}

export function currentLanguage(): Language {
  return readLanguage();
}

export function currentCatalogue(): (typeof catalogues)[Language] {
  return catalogues[readLanguage()];
}

/** The first of someone's languages, such as "de-AT", that has a catalogue. */
export function pickLanguage(tags: readonly string[]): Language {
  const codes = tags.map(tag => tag.toLowerCase().split(/[-_]/)[0]);
  return (
    codes.find((code): code is Language => Object.hasOwn(catalogues, code)) ?? DEFAULT_LANGUAGE
  );
}
