import { formatNumber, t } from '@halto/contract';

type Part = string | false | null | undefined;
type Unit = 'days' | 'hours' | 'minutes' | 'kilometres' | 'metres';

let medium: 'written' | 'spoken' = 'written';

/** What `describe` words is for the ear: "4 minutes" where the screen has "4 min". */
export function forSpeech<Words>(describe: () => Words): Words {
  const outer = medium;
  medium = 'spoken';

  try {
    return describe();
  } finally {
    medium = outer;
  }
}

/** One sentence for a screen reader or the voice. Its parts must be worded inside `describe`. */
export function aloud(describe: () => Part[]): string {
  return forSpeech(() => dotted(...describe()));
}

/** "Stop · Lindach · 12, 33", without the parts that are missing. */
export function dotted(...parts: Part[]): string {
  return parts.filter(Boolean).join(medium === 'spoken' ? ', ' : ' · ');
}

export function formatAmount(count: number, unit: Unit): string {
  return t(`formats.${medium}.${unit}`, { count, amount: formatNumber(count) });
}
