import { isRide, t, type Journey, type Leg, type Point } from '@halto/contract';
import type { Device } from '../../../device';
import { askToNotify, checkNotificationAccess } from '../../../hooks/useNotificationAccess';
import { now as serverNow } from '../../../store';
import {
  arrivalOf,
  isAtStop,
  noteFix,
  positionAt,
  trailAboard,
  useFix,
  type Trail,
} from '../../../whereabouts';
import type { GuidedJourney } from '../routes';
import { Announcer } from './Announcer';
import { follow, refreshTrip, setTrip, useGuideStatus, useTrip } from './trip';

const REFRESH_MS = 30_000;
// A locked phone cannot start a watch, and one that ran all night would drain it.
const WATCHES_AHEAD_MS = 60 * 60_000;
const ENDS_AFTER_ARRIVAL_MS = 30 * 60_000;

interface Guide {
  device: Device;
  announcer: Announcer;
  stopWatch?: () => void;
  /** The last time that the phone was asked for a position, and the old one that caused it. */
  question?: { about: Point; isOpen: boolean };
}

/** Lives outside React, which Android unmounts when the app is swiped away. */
let guide: Guide | undefined;

function watchIf(isWanted: boolean): void {
  if (!guide) return;

  if (isWanted) {
    const options = { background: { notice: t('companion.watchNotice') } };
    guide.stopWatch ??= guide.device.location.watch(position => {
      noteFix(position);
      // Timers stand still on a locked phone, while positions keep coming.
      advance();
    }, options);
  } else {
    guide.stopWatch?.();
    guide.stopWatch = undefined;
  }
}

/** A rider last seen at their stop may be there still, so the phone is asked before the clock counts. */
function awaitsPosition({ legs }: Journey, now: number): boolean {
  const { fix } = useFix.getState();
  if (!guide || !fix || positionAt(now)) return false;
  if (guide.question?.about === fix) return guide.question.isOpen;
  if (!legs.some(leg => isRide(leg) && isAtStop(fix, leg, 'from'))) return false;

  const question = { about: fix, isOpen: true };
  guide.question = question;
  void guide.device.location.current().then(position => {
    if (position) noteFix(position);
    question.isOpen = false;
  });
  return true;
}

/** Does whatever is due. It may be called at any moment. */
export function advance(): void {
  const { journey } = useTrip.getState();
  if (!journey) return;

  const now = serverNow().getTime();
  if (awaitsPosition(journey, now)) return;

  const whereabouts = follow(journey, now);
  const arrives = Math.max(...whereabouts.journey.legs.map(arrivalOf));
  if (now > arrives + ENDS_AFTER_ARRIVAL_MS) return stopGuiding();

  guide?.announcer.update(whereabouts);

  const { askedAt } = useGuideStatus.getState();
  const isSoon = now >= Date.parse(journey.departAt) - WATCHES_AHEAD_MS;
  watchIf(isSoon && whereabouts.stage.kind !== 'arrived');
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
export async function startGuiding(guided: GuidedJourney): Promise<void> {
  if (!guide || useTrip.getState().journey?.id === guided.journey.id) return;
  const { notifications, location } = guide.device;

  guide.announcer.silence();
  setTrip(guided);
  advance();

  await askToNotify(notifications);
  advance();
  if ((await location.permission()) === 'undetermined')
    await location.requestPermission('whileUsing');
}

/** What the companion knows of this journey, or null if it is not the one under way. */
export function guidedAs({ id }: Journey): { journey: Journey; trail: Trail } | null {
  const { journey, trail } = useTrip.getState();
  return journey?.id === id ? { journey, trail } : null;
}

/** Takes the rider's word over the guess that the vehicle left without them. */
export function confirmAboard(ride: Leg): void {
  const { journey, trail } = useTrip.getState();
  if (journey) useTrip.setState({ trail: trailAboard(journey, ride, trail) });
  advance();
}

export function stopGuiding(): void {
  setTrip(null);
  watchIf(false);
  guide?.announcer.silence();
}
