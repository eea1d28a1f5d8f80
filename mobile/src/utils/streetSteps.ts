import type { StreetStep, Turn } from '@halto/contract';

const TURNS: Record<Turn, string> = {
  start: 'Start',
  straight: 'Continue',
  slight_left: 'Bear left',
  left: 'Turn left',
  sharp_left: 'Turn sharp left',
  slight_right: 'Bear right',
  right: 'Turn right',
  sharp_right: 'Turn sharp right',
  u_turn: 'Turn round',
};

/** "Turn left into Marktstraße". */
export function describeStep({ turn, street, stairs, sign }: StreetStep): string {
  const goesStraight = turn === 'start' || turn === 'straight';
  if (sign) return stairs ? `Take the steps signed “${sign}”` : `Follow the signs for “${sign}”`;
  if (stairs) return goesStraight ? 'Take the steps' : `${TURNS[turn]} and take the steps`;
  if (!street) return turn === 'start' ? 'Set off along the path' : TURNS[turn];

  return `${TURNS[turn]} ${goesStraight ? 'along' : 'into'} ${street}`;
}
