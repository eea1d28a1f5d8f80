import { formatAmount } from './speech';

/** "120 m", "1.4 km" or "23 km". */
export function formatDistance(metres: number): string {
  const rounded = metres < 10 ? Math.round(metres) : Math.round(metres / 10) * 10;
  if (rounded < 1000) return formatAmount(rounded, 'metres');

  return formatAmount(Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0)), 'kilometres');
}
