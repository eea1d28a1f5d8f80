import { focusManager } from '@tanstack/react-query';
import type { Device, LocalNotification } from '../../../device';
import { useNotificationAccess } from '../../../hooks';
import { toServerTime, usePreferences } from '../../../store';
import { forSpeech } from '../../../utils';
import type { Whereabouts } from '../../../whereabouts';
import { cuesOf } from '../utils/cues';
import type { Cue } from '../utils/guidanceCues';
import { remember, useTrip } from './trip';

const ID_PREFIX = 'companion:';
/** An app that is awake has this long to give a cue itself and withdraw its notification. */
const HEAD_START_MS = 5000;

function notificationOf({ id, title, body }: Cue): LocalNotification {
  const { signalSound: sound, signalVibrate: vibrate } = usePreferences.getState();
  return { id: ID_PREFIX + id, title, body, sound, vibrate };
}

/** Gets each cue to the rider once: from the app while it runs, and from the system otherwise. */
export class Announcer {
  private readonly device: Device;
  private lastSchedule = '';

  constructor(device: Device) {
    this.device = device;
  }

  update(whereabouts: Whereabouts): void {
    const trip = useTrip.getState();
    const notified = trip.scheduled.filter(({ dueAt }) => dueAt <= Date.now()).map(({ id }) => id);
    const told = [...trip.given, ...notified];
    const { due, coming, given } = cuesOf(whereabouts, told);

    remember('given', given);
    this.schedule(coming);
    if (due.length === 0) return;

    this.say(forSpeech(() => cuesOf(whereabouts, told).due));
    this.signal(due);
  }

  silence(): void {
    this.lastSchedule = '';
    this.device.speech.stop();
    void this.device.notifications.reschedule(ID_PREFIX, []);
  }

  private schedule(cues: Cue[]): void {
    const { notifications } = this.device;
    const clockOffset = toServerTime(0).getTime();
    const { mayNotify, exactAlarms } = useNotificationAccess.getState();
    const entries = (mayNotify ? cues : []).map(cue => ({
      id: cue.id,
      dueAt: cue.from - clockOffset + HEAD_START_MS,
      notification: notificationOf(cue),
    }));

    const schedule = JSON.stringify([exactAlarms, entries]);
    if (schedule === this.lastSchedule) return;
    this.lastSchedule = schedule;

    // A notification that may come late cannot count as given when its time has passed.
    const dependable = exactAlarms ? entries : [];
    useTrip.setState({ scheduled: dependable.map(({ id, dueAt }) => ({ id, dueAt })) });
    void notifications.reschedule(
      ID_PREFIX,
      entries.map(({ notification, dueAt }) => ({
        ...notification,
        inMilliseconds: dueAt - Date.now(),
      })),
    );
  }

  private say(cues: Cue[]): void {
    if (!usePreferences.getState().signalVoice) return;
    for (const { title, body } of cues) void this.device.speech.speak(`${title}. ${body}`);
  }

  /** Cues that fall due together share one vibration and one sound. */
  private signal(cues: Cue[]): void {
    const { device } = this;
    const { signalVibrate, signalSound } = usePreferences.getState();
    // A locked phone may keep the voice silent, so there the cue is always shown.
    const isLocked = !!useNotificationAccess.getState().mayNotify && !focusManager.isFocused();

    cues.forEach((cue, index) => {
      const sound = signalSound && index === 0;
      const vibrate = signalVibrate && index === 0;
      if (vibrate && !isLocked) device.vibrate();
      if (sound || isLocked)
        void device.notifications.show({
          ...notificationOf(cue),
          sound,
          vibrate: vibrate && isLocked,
        });
    });
  }
}
