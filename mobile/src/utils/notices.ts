import type { Notice } from '@halto/contract';
import type { Tone } from '../theme/tokens';

const TONES = { info: 'neutral', warning: 'warning', severe: 'danger' } as const;

/** A notice whose operator gives no severity is a warning. */
export function toneOfNotice({ severity = 'warning' }: Notice): Tone {
  return TONES[severity];
}
