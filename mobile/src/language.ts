// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import { followLanguage, pickLanguage, setAppName } from '@halto/contract';
import app from '../app.json';

export const APP_NAME = app.displayName;

/** Words the app in the first of the rider's languages that it has a catalogue for. */
export function speakOneOf(tags: readonly string[]): void {
  const language = pickLanguage(tags);
  followLanguage(() => language);
  setAppName(APP_NAME);
}
