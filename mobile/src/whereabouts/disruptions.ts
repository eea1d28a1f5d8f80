import {
  changesOf,
  expectedDeparture,
  spareSeconds,
  t,
  type Change,
  type Leg,
} from '@halto/contract';
import {
  describeCancellation,
  describeFallback,
  formatDuration,
  formatLine,
  formatTime,
  riskOf,
} from '../utils';
import type { Whereabouts } from './whereabouts';

/** A reason to look for another way. */
export interface Disruption {
  kind: 'tight' | 'doubtful' | 'missed' | 'skipped' | 'cancelled' | 'leftBehind';
  /** The ride that is at risk. */
  ride: Leg;
  tone: 'warning' | 'danger';
  title: string;
  /** What missing the ride costs, once the server has said. */
  fallback: string | null;
}

type Trouble = Pick<Disruption, 'kind' | 'tone' | 'title'>;

/** A transfer that was this tight in the timetable is one that the rider chose. */
function hasBecomeTight(change: Change): boolean {
  const { off, onto } = change;
  const planned = { ...change, off: { ...off, liveArr: null }, onto: { ...onto, liveDep: null } };
  return riskOf(change) !== 'easy' && spareSeconds(change) < spareSeconds(planned);
}

function tightChange(change: Change): Trouble {
  const { onto } = change;
  const minutes = Math.floor(spareSeconds(change) / 60);
  if (minutes < 0) {
    const title = t('journey.disruption.doubtful', {
      line: formatLine(onto),
      stop: onto.from.name,
    });
    return { kind: 'doubtful', tone: 'danger', title };
  }

  const title = t(minutes === 0 ? 'journey.disruption.tightUnder' : 'journey.disruption.tight', {
    spare: formatDuration(Math.max(1, minutes)),
  });
  return { kind: 'tight', tone: 'warning', title };
}

export function describeLoss(ride: Leg): string {
  return ride.cancelled
    ? describeCancellation(ride)
    : t('journey.disruption.missed', { line: formatLine(ride), stop: ride.from.name });
}

function loss(ride: Leg): Trouble {
  const absence = ride.skips ? 'skipped' : 'cancelled';
  return { kind: ride.cancelled ? absence : 'missed', tone: 'danger', title: describeLoss(ride) };
}

/** A vehicle with no live data may simply be late. */
function leftBehind(ride: Leg): Trouble {
  const title = t(ride.liveDep ? 'journey.disruption.left' : 'journey.disruption.wasDue', {
    line: formatLine(ride),
    time: formatTime(expectedDeparture(ride)),
  });
  return { kind: 'leftBehind', tone: 'warning', title };
}

/** What threatens the rides that are not behind the rider, the worst first. */
export function disruptionsOf(whereabouts: Whereabouts): Disruption[] {
  const { journey, now, state, ahead, ride: next, lost } = whereabouts;

  function about(ride: Leg, trouble: Trouble): Disruption {
    const hasLeft = !!ride.ifMissed && Date.parse(ride.ifMissed.departAt) < now;
    const isOnIt = state === 'aboard' && ride === next;
    const fallback = hasLeft || isOnIt ? null : describeFallback(ride, trouble.kind !== 'tight');
    return { ...trouble, ride, fallback };
  }

  if (state === 'leftBehind' && next) return [about(next, leftBehind(next))];

  const isInReach = ({ onto }: Change): boolean =>
    ahead.some(({ kind, leg }) => kind === 'ride' && leg === onto) &&
    onto.index < (lost?.index ?? Infinity);
  const tight = changesOf(journey.legs)
    .filter(change => isInReach(change) && hasBecomeTight(change))
    .map(change => about(change.onto, tightChange(change)));
  return lost ? [about(lost, loss(lost)), ...tight] : tight;
}
