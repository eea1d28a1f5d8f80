import type { Leg } from '@halto/contract';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import Rss from 'lucide-react-native/icons/rss';
import type { IconSource } from '../../../components/ui';
import { punctualityOf } from '../../../utils';
import { bookingFlags, type Flag, type Needs } from './flags';

interface Mark extends Flag {
  icon?: IconSource;
}

function timingMarks(ride: Leg): Mark[] {
  const timing = punctualityOf(ride);
  if (!timing) return [];

  const words = timing.onArrival ? `arrives ${timing.words}` : timing.words;
  return [{ label: words[0].toUpperCase() + words.slice(1), tone: timing.tone, icon: Rss }];
}

function accessMark({ stepFree }: Leg, needs: Needs): Mark {
  const icon = Accessibility;
  if (stepFree === null)
    return { label: 'Access unknown', tone: needs.stepFree ? 'warning' : 'neutral', icon };

  return stepFree
    ? { label: 'Step-free', tone: 'good', icon }
    : { label: 'Not step-free', tone: 'warning', icon };
}

function bikeMark({ bikeAllowed }: Leg): Mark {
  return bikeAllowed
    ? { label: 'Takes bikes', tone: 'good', icon: Bike }
    : { label: 'Bike carriage not confirmed', tone: 'warning', icon: Bike };
}

/** The badges of a ride, with those that a screen reader should hear first set apart. */
export function marksOf(ride: Leg, needs: Needs, now: Date): { problems: Mark[]; facts: Mark[] } {
  if (ride.cancelled) return { problems: [{ label: 'Cancelled', tone: 'danger' }], facts: [] };

  const marks: Mark[] = [...timingMarks(ride), ...bookingFlags(ride, now), accessMark(ride, needs)];
  if (ride.staySeated)
    marks.unshift({ label: 'Stay seated: same vehicle', tone: 'primary', icon: Armchair });
  if (needs.bikeCarriage) marks.push(bikeMark(ride));

  const isProblem = ({ tone }: Mark): boolean => tone !== 'good' && tone !== 'neutral';
  return { problems: marks.filter(isProblem), facts: marks.filter(mark => !isProblem(mark)) };
}
