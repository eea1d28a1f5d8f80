import { AsyncLocalStorage } from 'node:async_hooks';
import { DEFAULT_LANGUAGE, followLanguage, setAppName, type Language } from '@halto/contract';

export const APP_NAME = 'Halto';

const languages = new AsyncLocalStorage<Language>();

followLanguage(() => languages.getStore() ?? DEFAULT_LANGUAGE);
setAppName(APP_NAME);

/** Every text that `work` words, however late, is in that language. */
export function inLanguage<Result>(language: Language, work: () => Result): Result {
  return languages.run(language, work);
}
