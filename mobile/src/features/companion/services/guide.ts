import { expectedArrival, type Journey, type Place } from '@halto/contract';
import type { Device } from '../../../device';
import { askToNotify, checkNotificationAccess } from '../../../hooks/useNotificationAccess';
import { now as serverNow } from '../../../store';
import { currentStage } from '../utils/stages';
import { Announcer } from './Announcer';
import { noteFix, positionAt, refreshTrip, setTrip, useGuideStatus, useTrip } from './trip';

const REFRESH_MS = 30_000;
// A locked phone cannot start a watch, and one that ran all night would drain it.
const WATCHES_AHEAD_MS = 60 * 60_000;
const ENDS_AFTER_ARRIVAL_MS = 30 * 60_000;
const WATCH_OPTIONS = { background: { notice: 'Halto is guiding you on your journey.' } };

/** Lives outside React, which Android unmounts when the app is swiped away. */
let guide: { device: Device; announcer: Announcer; stopWatch?: () => void } | undefined;

function watchIf(isWanted: boolean): void {
  if (!guide) return;

  if (isWanted) {
    guide.stopWatch ??= guide.device.location.watch(position => {
      noteFix(position);
      // Timers stand still on a locked phone, while positions keep coming.
      advance();
    }, WATCH_OPTIONS);
  } else {
    guide.stopWatch?.();
    guide.stopWatch = undefined;
  }
}

/** Does whatever is due. It may be called at any moment. */
export function advance(): void {
  const { journey } = useTrip.getState();
  if (!journey) return;

  const now = serverNow().getTime();
  const arrives = Math.max(...journey.legs.map(leg => Date.parse(expectedArrival(leg))));
  if (now > arrives + ENDS_AFTER_ARRIVAL_MS) return stopGuiding();

  const { fix, askedAt } = useGuideStatus.getState();
  const progress = { journey, now, position: positionAt(now, fix) };
  guide?.announcer.update(progress);

  const isSoon = now >= Date.parse(journey.departAt) - WATCHES_AHEAD_MS;
  watchIf(isSoon && currentStage(progress).kind !== 'arrived');
  if (Math.abs(Date.now() - askedAt) >= REFRESH_MS) void refreshTrip();
}

/** Carries on after a start of the app, a spell in the background or a gap in the signal. */
export async function resumeGuiding(): Promise<void> {
  if (!guide || !useTrip.getState().journey) return;

  void refreshTrip();
  await checkNotificationAccess(guide.device.notifications);
  advance();
}

export function setUpGuide(device: Device): void {
  watchIf(false);
  guide = { device, announcer: new Announcer(device) };
  void resumeGuiding();
}

/** Takes the place of any other journey. The one under way carries on where it is. */
export async function startGuiding(journey: Journey, via?: Place): Promise<void> {
  if (!guide || useTrip.getState().journey?.id === journey.id) return;
  const { notifications, location } = guide.device;

  guide.announcer.silence();
  setTrip(journey, via);
  advance();

  await askToNotify(notifications);
  advance();
  if ((await location.permission()) === 'undetermined')
    await location.requestPermission('whileUsing');
}

export function stopGuiding(): void {
  setTrip(null);
  watchIf(false);
  guide?.announcer.silence();
}
