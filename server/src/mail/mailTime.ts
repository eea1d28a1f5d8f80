import { formatInTimeZone } from 'date-fns-tz';
import type { Services } from '../feature';

export function mailTime({ region }: Services, instant: Date): string {
  return formatInTimeZone(instant, region.timeZone, 'EEE d MMM yyyy, HH:mm');
}
