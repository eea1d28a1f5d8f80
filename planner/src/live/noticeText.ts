import {
  currentLanguage,
  DEFAULT_LANGUAGE,
  LANGUAGES,
  t,
  type Language,
  type Notice,
  type TextKey,
} from '@halto/contract';
import { decodeHTMLStrict } from 'entities';
import { languageOf } from '../gtfs/field';
import type { WireAlert, WireText } from './wire';

/** A title is empty where the alert has only its effect to tell. */
type Words = Pick<Notice, 'title' | 'text' | 'url'>;

/** One snapshot serves all riders, so a notice is kept in every language of the app. */
export interface TranslatedNotice extends Pick<Notice, 'id' | 'severity'> {
  effect: number;
  words: Record<Language, Words>;
}

const LONGEST_TITLE = 200;
const LONGEST_TEXT = 4000;
const LONGEST_LINK = 2000;

// The standard asks for plain text, but editors paste from web pages.
const LINE_TAGS = /<\/?(?:br|p|div|ul|ol|li|tr|h[1-6])(?:\s[^<>]*)?\/?>/gi;
const INLINE_TAGS =
  /<\/?(?:a|b|i|u|em|strong|span|font|img|sup|table|tbody|td|th)(?:\s+[\w-]+=[^<>]*)?>/gi;

/** By the number of `Alert.Effect`, for an alert that comes without words. */
const EFFECT_TITLES: Record<number, TextKey> = {
  1: 'planning.effect.noService',
  2: 'planning.effect.reducedService',
  3: 'planning.effect.delays',
  4: 'planning.effect.diversion',
  5: 'planning.effect.extraService',
  6: 'planning.effect.changedService',
  9: 'planning.effect.stopMoved',
  11: 'planning.effect.limitedAccess',
};

/** By the number of `Alert.SeverityLevel`. */
const SEVERITY_LEVELS: Record<number, Notice['severity']> = {
  2: 'info',
  3: 'warning',
  4: 'severe',
};

export function plainText(text: string): string {
  return decodeHTMLStrict(text.replace(LINE_TAGS, '\n').replace(INLINE_TAGS, ''))
    .split(/[\r\n]/)
    .map(line => line.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .filter(line => line !== '')
    .join('\n');
}

function shortened(text: string, longest: number): string {
  return text.length <= longest ? text : `${text.slice(0, longest - 1).toWellFormed()}…`;
}

/** In the standard's order, and then rather any language than no notice. */
function inBestLanguage(text: WireText | null, wanted: Language): string {
  const versions = (text?.translation ?? []).filter(version => version.text.trim() !== '');
  const tagged = versions.map(({ language }) => (language ? languageOf(language) : null));
  const best = [wanted, DEFAULT_LANGUAGE, null]
    .map(language => tagged.indexOf(language))
    .find(at => at >= 0);

  return versions.at(best ?? 0)?.text.trim() ?? '';
}

/** The app opens it, so only a secure web address passes. */
function linkOf(text: string): string | undefined {
  const url = URL.parse(text);
  return url?.protocol === 'https:' && url.href.length <= LONGEST_LINK ? url.href : undefined;
}

function wordsOf(alert: WireAlert, language: Language): Words {
  const header = plainText(inBestLanguage(alert.headerText, language)).replaceAll('\n', ' ');
  const description = plainText(inBestLanguage(alert.descriptionText, language));
  const whole = [...new Set([header, description])].join('\n').trim();

  const [firstLine] = whole.split('\n', 1);
  const title = shortened(firstLine, LONGEST_TITLE);
  const text = title === firstLine ? whole.slice(firstLine.length + 1) : whole;
  const url = linkOf(inBestLanguage(alert.url, language));
  return { title, text: shortened(text, LONGEST_TEXT) || null, ...(url && { url }) };
}

/** Null when the alert has nothing to tell a rider. */
export function noticeOf(id: string, alert: WireAlert): TranslatedNotice | null {
  const { effect, severityLevel } = alert;
  const versions = LANGUAGES.map(language => wordsOf(alert, language));
  const worded = versions.find(({ title }) => title);
  if (!worded && !(effect in EFFECT_TITLES)) return null;

  const words = Object.fromEntries(
    versions.map((own, at) => [LANGUAGES[at], own.title ? own : (worded ?? own)]),
  ) as TranslatedNotice['words'];
  const severity = SEVERITY_LEVELS[severityLevel];
  return { id, effect, words, ...(severity && { severity }) };
}

export function shownNotice({ effect, words, ...notice }: TranslatedNotice): Notice {
  const own = words[currentLanguage()];
  return { ...notice, ...own, title: own.title || t(EFFECT_TITLES[effect]) };
}
