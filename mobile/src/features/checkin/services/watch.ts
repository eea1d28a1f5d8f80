import { t } from '@halto/contract';
import type { Device, Position } from '../../../device';
import { holdSentPositions } from '../../../hooks/useSentPosition';
import { toServerTime } from '../../../store';
import { hasLeft } from '../utils/beOut';
import { advance } from '../utils/track';
import { describeCorrection, describeEnding } from '../utils/tripWords';
import { useFollowing, type Ending, type FollowedTrip } from './followedTrip';
import { answerAbout, tripSender } from './reports';
import { createSilenceAlarm } from './silenceAlarm';
import { knownStops } from './stopList';

function endingOf({ track, deadline }: FollowedTrip, at: Date): Ending | null {
  const { stop, timestamp } = track.end;
  if (hasLeft(track, knownStops())) return { stop, at: new Date(timestamp).toISOString() };

  return at.getTime() > deadline ? { stop: null, at: at.toISOString() } : null;
}

/** The rider hears of it at once. If the last ride turns out to end elsewhere, the text is mended. */
async function checkOut({ notifications }: Device, id: string, ending: Ending): Promise<void> {
  const notify = (body: string, isNews: boolean): void =>
    void notifications.show({
      id: 'checked-out',
      title: t('checkIn.checkOut.done'),
      body,
      sound: isNews,
      vibrate: isNews,
    });

  notify(describeEnding(ending), true);
  await tripSender.sendNow();

  const answer = answerAbout(id);
  const correction = answer && describeCorrection(ending, answer);
  if (correction) notify(correction, false);
}

function onPosition(device: Device, position: Position): void {
  const before = useFollowing.getState().trip;
  if (!before || before.ending) return;

  const at = toServerTime(position.timestamp);
  const track = advance(before.track, { ...position, timestamp: at.getTime() }, knownStops());
  const ending = endingOf({ ...before, track }, at);
  useFollowing.setState({ trip: { ...before, track, ending } });

  if (ending) void checkOut(device, before.id, ending);
  else if (track.end !== before.track.end) void tripSender.sendNow();
}

let stopFollowing: (() => void) | undefined;

/** Lives outside React, which Android unmounts when the app is swiped away. */
export function followTrips(device: Device): void {
  const alarm = createSilenceAlarm(device.notifications);
  let stopWatch: (() => void) | undefined;

  function onFix(position: Position): void {
    alarm.postpone();
    onPosition(device, position);
  }

  function watchIf(isWanted: boolean): void {
    holdSentPositions(isWanted);
    if (isWanted) {
      const options = { background: { notice: t('checkIn.following') } };
      stopWatch ??= device.location.watch(onFix, options);
    } else if (stopWatch) {
      alarm.callOff();
      stopWatch();
      stopWatch = undefined;
    }
  }
  const update = (): void => watchIf(useFollowing.getState().trip?.ending === null);

  stopFollowing?.();
  const unsubscribe = useFollowing.subscribe(update);
  stopFollowing = () => {
    unsubscribe();
    watchIf(false);
  };
  update();
}
