import { MINUTE } from './clock';

/** Nobody spends longer than this to save one transfer. */
const MOST_SECONDS_PER_SAVED_TRANSFER = 90 * MINUTE;

/** The latest end at which a journey that starts no later is worth showing beside a rival. */
export function latestEndBeside(
  rival: { end: number; transfers: number },
  transfers: number,
): number {
  const saved = rival.transfers - transfers;
  return saved > 0 ? rival.end + saved * MOST_SECONDS_PER_SAVED_TRANSFER : rival.end - MINUTE;
}
