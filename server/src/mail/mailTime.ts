import { formatDate } from '@halto/contract';
import type { Services } from '../feature';

export function mailTime({ region }: Services, instant: Date): string {
  return formatDate(instant, region.timeZone, 'moment');
}
