import type { Notice } from '@halto/contract';
import { decodeHTMLStrict } from 'entities';
import type { transit_realtime as Wire } from 'gtfs-realtime-bindings';

const LONGEST_TITLE = 200;
const LONGEST_TEXT = 4000;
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

function plainText(text: string): string {
  return decodeHTMLStrict(text.replace(LINE_TAGS, '\n').replace(INLINE_TAGS, ''))
    .split(/[\r\n]/)
    .map(line => line.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .filter(line => line !== '')
    .join('\n');
}

function shortened(text: string, longest: number): string {
  return text.length <= longest ? text : `${text.slice(0, longest - 1).toWellFormed()}…`;
}

function inBestLanguage(text: Wire.ITranslatedString | null | undefined): string {
  const versions = (text?.translation ?? []).filter(version => version.text.trim() !== '');
  const best =
    versions.find(({ language }) => APP_LANGUAGE.test(language ?? '')) ??
    versions.find(({ language }) => !language) ??
    versions.at(0);

  return plainText(best?.text ?? '');
}

/** Null when the alert has nothing to tell a rider. */
export function noticeOf(id: string, alert: Wire.IAlert): Notice | null {
  const header = inBestLanguage(alert.headerText).replaceAll('\n', ' ');
  const description = inBestLanguage(alert.descriptionText);
  const whole =
    [...new Set([header, description])].join('\n').trim() || EFFECT_TITLES[alert.effect ?? 0];
  if (!whole) return null;

  const [firstLine] = whole.split('\n', 1);
  const title = shortened(firstLine, LONGEST_TITLE);
  const text = title === firstLine ? whole.slice(firstLine.length + 1) : whole;
  return { id, title, text: shortened(text, LONGEST_TEXT) || null };
}
