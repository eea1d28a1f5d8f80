import { t } from '@halto/contract';
import type { Tone } from '../../../theme/tokens';

interface Period {
  validFrom: string;
  validUntil: string;
}

// The app's clock trails the server's by the time that an answer takes to arrive.
const CLOCK_SLACK_MS = 15_000;

export function hasExpired({ validUntil }: Period, now: Date): boolean {
  return Date.parse(validUntil) <= now.getTime();
}

export function hasBegun({ validFrom }: Period, now: Date): boolean {
  return Date.parse(validFrom) <= now.getTime() + CLOCK_SLACK_MS;
}

export function periodStatus(period: Period, now: Date): { label: string; tone: Tone } {
  if (hasExpired(period, now)) return { label: t('payments.period.expired'), tone: 'neutral' };
  return hasBegun(period, now)
    ? { label: t('payments.period.valid'), tone: 'good' }
    : { label: t('payments.period.upcoming'), tone: 'warning' };
}
