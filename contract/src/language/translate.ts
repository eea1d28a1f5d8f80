import { createInstance } from 'i18next';
import { catalogues } from './catalogues';
import { currentLanguage, DEFAULT_LANGUAGE, LANGUAGES } from './languages';

type WithoutPlural<Key> = Key extends `${infer Stem}_${Intl.LDMLPluralRule}` ? Stem : Key;

type PathsOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? WithoutPlural<Key>
    : `${Key}.${PathsOf<Texts[Key]>}`;
}[keyof Texts & string];

export type TextKey = PathsOf<typeof catalogues.en.texts>;

/** `count` chooses the plural. */
export type TextValues = Record<string, string | number> & { count?: number };

const everywhere = { appName: '' };

const i18next = createInstance();
void i18next.init({
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, { translation: catalogues[language].texts }]),
  ),
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // A text is plain text. Whoever puts one into HTML escapes it there.
  interpolation: { escapeValue: false },
});

/** Gives every text its `{{appName}}`. */
export function setAppName(name: string): void {
  everywhere.appName = name;
}

/** A text in the current language. Call it where the text is needed, never as a module loads. */
export function t(key: TextKey, values?: TextValues): string {
  // With `replace`, no value can be taken for one of i18next's options.
  const replace = { ...everywhere, ...values };
  return i18next.t(key, { lng: currentLanguage(), count: values?.count, replace });
}

/** For finding a word in whichever language it is typed. */
export function inEveryLanguage(key: TextKey): string[] {
  return LANGUAGES.map(lng => i18next.t(key, { lng }));
}

export function isTextKey(key: string): key is TextKey {
  return i18next.exists(key);
}
