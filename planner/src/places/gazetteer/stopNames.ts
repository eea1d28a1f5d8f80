import { MAIN_STATION_NAME } from '../text/mainStation';
import { withoutStop, wordsOf } from '../text/words';

/** "Ludwigshafen(Rh)Hbf" and "Amsterdam Centraal" */
const TOWN_AND_STATION =
  /^(\p{Lu}\p{Ll}[^(,]+?)\s*(?:\(.*\))?[\s,]*\b(?:Hbf|HB|Hauptbahnh(?:of)?|Centraal)\.?$/u;
/** "MA Rathaus" and "Viernh. Kapellenberg", but not "AV X/E 3 ST", which is all capitals. */
const SHORT_FORM = /^(?:\p{Lu}{2,3}(?=[ ,-].*\p{Ll})|\p{Lu}\p{Ll}{3,}\.)/u;

export function isMainStationName(name: string): boolean {
  return MAIN_STATION_NAME.test(plainWords(name));
}

/** The town that a main station is named after. */
export function townOfStation(name: string): string | null {
  return TOWN_AND_STATION.exec(name)?.[1] ?? null;
}

/** "Frankenthal (Pfalz)" and "Ludwigshafen am Rhein" without what tells them from namesakes. */
export function everydayName(town: string): string {
  return town.replace(/\s*[(/].*|\s\p{Ll}.*/u, '') || town;
}

/** How a stop's name starts if it starts with this town, in full or for short. */
export function townPrefix(stopName: string, town: string): string | null {
  if (stopName[0] !== town[0]) return null;
  if (stopName.startsWith(town)) return /\p{L}/u.test(stopName.charAt(town.length)) ? null : town;

  const short = SHORT_FORM.exec(stopName)?.[0];
  if (!short) return null;
  return new RegExp(plainWords(short).split('').join('.*')).test(plainWords(town)) ? short : null;
}

export function withoutPrefix(stopName: string, prefix: string): string {
  return stopName.slice(prefix.length).replace(/^\s*(\(.*?\))?[\s,-]*/, '');
}

function plainWords(text: string): string {
  return wordsOf(text).map(withoutStop).join(' ');
}
