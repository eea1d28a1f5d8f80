import { t, type Leg } from '@halto/contract';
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

  const leaving = timing.tone === 'good' ? t('plan.mark.onTime') : timing.words;
  const label = timing.onArrival ? t('plan.mark.arrives', { delay: timing.words }) : leaving;
  return [{ label, tone: timing.tone, icon: isCurrent ? Rss : undefined }];
}

function accessMark({ stepFree }: Leg, needs: Needs): Mark {
  const icon = Accessibility;
  if (stepFree === null)
    return {
      label: t('plan.mark.accessUnknown'),
      tone: needs.stepFree ? 'warning' : 'neutral',
      icon,
    };

  return stepFree
    ? { label: t('plan.mark.stepFree'), tone: 'good', icon }
    : { label: t('plan.mark.notStepFree'), tone: 'warning', icon };
}

function bikeMark({ bikeAllowed }: Leg): Mark {
  return bikeAllowed
    ? { label: t('plan.mark.takesBikes'), tone: 'good', icon: Bike }
    : { label: t('plan.flag.bikeUnknown'), tone: 'warning', icon: Bike };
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
    marks.unshift({ label: t('plan.mark.staySeated'), tone: 'primary', icon: Armchair });
  if (ride.longDistance)
    marks.push({ label: t('plan.flag.longDistance'), tone: 'primary', icon: TrainFront });
  if (needs.bikeCarriage) marks.push(bikeMark(ride));

  const isProblem = ({ tone }: Mark): boolean => tone !== 'good' && tone !== 'neutral';
  return { problems: marks.filter(isProblem), facts: marks.filter(mark => !isProblem(mark)) };
}
