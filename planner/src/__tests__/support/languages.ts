import { followLanguage, type Language } from '@halto/contract';

export function speaking<Result>(language: Language, work: () => Result) {
  followLanguage(() => language);
  try {
    return work();
  } finally {
    followLanguage(() => 'en');
  }
}
