import { t } from '@halto/contract';
import { disruptionsOf, type Disruption, type Whereabouts } from '../../../whereabouts';
import { cueId, guidanceCues, type Cue } from './guidanceCues';

interface Cues {
  due: Cue[];
  coming: Cue[];
  /** The ids to remember once the due cues have been given. */
  given: string[];
}

/** These are told anew if they come back after all was well. A tight transfer would nag. */
const RECURRING: Disruption['kind'][] = ['missed', 'skipped', 'cancelled', 'leftBehind'];

function troubleCue({ journey, now }: Whereabouts, disruption: Disruption): Cue {
  const { ride, kind, title, fallback } = disruption;
  const cue = { id: cueId(journey.legs, ride, kind), from: now, until: Infinity };
  const offer = t('companion.cue.offer');
  if (kind !== 'leftBehind') return { ...cue, title, body: offer };

  return {
    ...cue,
    title: t('companion.cue.missed', { reason: title }),
    body: fallback ? `${fallback}.` : offer,
  };
}

/** The beginnings of the ids of cues that turned out not to hold, and so may be needed again. */
function lapsed(
  { journey: { legs }, state, ride }: Whereabouts,
  disruptions: Disruption[],
): string[] {
  const over = legs
    .filter(leg => !disruptions.some(disruption => disruption.ride === leg))
    .flatMap(leg => RECURRING.map(kind => cueId(legs, leg, kind)));
  if (state !== 'leftBehind' || !ride) return over;

  return [...over, cueId(legs, ride, 'start'), cueId(legs, ride, 'alight')];
}

/** What to tell the rider now and later, in order. `told` holds the ids of what they have had. */
export function cuesOf(whereabouts: Whereabouts, told: readonly string[]): Cues {
  const { now } = whereabouts;
  const disruptions = disruptionsOf(whereabouts);
  const forgotten = lapsed(whereabouts, disruptions);
  const given = told.filter(id => !forgotten.some(start => id.startsWith(start)));

  const cues = guidanceCues(whereabouts, given)
    .concat(disruptions.map(disruption => troubleCue(whereabouts, disruption)))
    .filter(cue => !given.includes(cue.id) && Math.max(now, cue.from) < cue.until);
  const due = cues.filter(cue => cue.from <= now);

  return {
    due,
    coming: cues.filter(cue => cue.from > now),
    given: [...given, ...due.map(cue => cue.id)],
  };
}
