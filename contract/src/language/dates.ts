import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import type { catalogues } from './catalogues';
import { currentCatalogue } from './languages';
import { t } from './translate';

export type DateStyle = keyof typeof catalogues.en.texts.formats.date;

/** By the catalogue's date-fns pattern: `weekdayDay` is "Tue 5 Jan" or "Di., 5. Jan.". */
export function formatDate(instant: Date | string, timeZone: string, style: DateStyle): string {
  const locale = currentCatalogue().dates;
  return formatInTimeZone(instant, timeZone, t(`formats.date.${style}`), { locale });
}
