import type { Leg } from '@halto/contract';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Armchair from 'lucide-react-native/icons/armchair';
import Bike from 'lucide-react-native/icons/bike';
import Rss from 'lucide-react-native/icons/rss';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { IconSource } from '../../../components/ui';
import { cancellationLabel, punctualityOf } from '../../../utils';
import { bookingFlags, type Flag, type Needs, type FlagContext } from './flags';

interface Mark extends Flag {
  icon?: IconSource;
}

/** A delay stands until there is other news, but only current data can say "On time". */
function timingMarks(ride: Leg, isCurrent: boolean): Mark[] {
  const timing = punctualityOf(ride);
  if (!timing || (timing.tone === 'good' && !isCurrent)) return [];

  const words = timing.onArrival ? `arrives ${timing.words}` : timing.words;
  const label = words[0].toUpperCase() + words.slice(1);
  return [{ label, tone: timing.tone, icon: isCurrent ? Rss : undefined }];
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
export function marksOf(
  ride: Leg,
  context: FlagContext,
  now: Date,
): { problems: Mark[]; facts: Mark[] } {
  if (ride.cancelled)
    return { problems: [{ label: cancellationLabel(ride), tone: 'danger' }], facts: [] };

  const { needs, isCurrent } = context;
  const marks: Mark[] = [
    ...timingMarks(ride, isCurrent),
    ...bookingFlags(ride, context, now),
    accessMark(ride, needs),
  ];
  if (ride.staySeated)
    marks.unshift({ label: 'Stay seated: same vehicle', tone: 'primary', icon: Armchair });
  if (ride.longDistance) marks.push({ label: 'Long-distance', tone: 'primary', icon: TrainFront });
  if (needs.bikeCarriage) marks.push(bikeMark(ride));

  const isProblem = ({ tone }: Mark): boolean => tone !== 'good' && tone !== 'neutral';
  return { problems: marks.filter(isProblem), facts: marks.filter(mark => !isProblem(mark)) };
}
