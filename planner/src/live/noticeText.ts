import type { Notice } from '@halto/contract';
import { decodeHTMLStrict } from 'entities';
import type { WireAlert, WireText } from './wire';

const LONGEST_TITLE = 200;
const LONGEST_TEXT = 4000;
const LONGEST_LINK = 2000;
const APP_LANGUAGE = /^en(-|$)/i;

// The standard asks for plain text, but editors paste from web pages.
const LINE_TAGS = /<\/?(?:br|p|div|ul|ol|li|tr|h[1-6])(?:\s[^<>]*)?\/?>/gi;
const INLINE_TAGS =
  /<\/?(?:a|b|i|u|em|strong|span|font|img|sup|table|tbody|td|th)(?:\s+[\w-]+=[^<>]*)?>/gi;

/** By the number of `Alert.Effect`, for an alert that comes without words. */
const EFFECT_TITLES: Record<number, string | undefined> = {
  1: 'No service',
  2: 'Reduced service',
  3: 'Severe delays',
  4: 'Diversion',
  5: 'Extra service',
  6: 'Changed service',
  9: 'Stop moved',
  11: 'Limited step-free access',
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

function inBestLanguage(text: WireText | null): string {
  const versions = (text?.translation ?? []).filter(version => version.text.trim() !== '');
  const best =
    versions.find(({ language }) => APP_LANGUAGE.test(language)) ??
    versions.find(({ language }) => !language) ??
    versions.at(0);

  return best?.text.trim() ?? '';
}

/** The app opens it, so only a secure web address passes. */
function linkOf(text: string): string | undefined {
  const url = URL.parse(text);
  return url?.protocol === 'https:' && url.href.length <= LONGEST_LINK ? url.href : undefined;
}

/** Null when the alert has nothing to tell a rider. */
export function noticeOf(id: string, alert: WireAlert): Notice | null {
  const header = plainText(inBestLanguage(alert.headerText)).replaceAll('\n', ' ');
  const description = plainText(inBestLanguage(alert.descriptionText));
  const whole =
    [...new Set([header, description])].join('\n').trim() || EFFECT_TITLES[alert.effect];
  if (!whole) return null;

  const [firstLine] = whole.split('\n', 1);
  const title = shortened(firstLine, LONGEST_TITLE);
  const text = title === firstLine ? whole.slice(firstLine.length + 1) : whole;
  const url = linkOf(inBestLanguage(alert.url));
  const severity = SEVERITY_LEVELS[alert.severityLevel];

  return {
    id,
    title,
    text: shortened(text, LONGEST_TEXT) || null,
    ...(url && { url }),
    ...(severity && { severity }),
  };
}
