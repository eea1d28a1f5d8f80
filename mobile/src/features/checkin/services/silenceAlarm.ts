import { t } from '@halto/contract';
import type { Notifications } from '../../../device';

const ID = 'trip-lost';
const LONGEST_SILENCE_MS = 10 * 60_000;
const POSTPONE_EVERY_MS = 60_000;

interface SilenceAlarm {
  postpone(): void;
  callOff(): void;
}

/** A killed app can say nothing, so the system holds a warning that each fix puts off. */
export function createSilenceAlarm(notifications: Notifications): SilenceAlarm {
  let postponedAt = -Infinity;

  return {
    postpone() {
      if (Math.abs(Date.now() - postponedAt) < POSTPONE_EVERY_MS) return;

      postponedAt = Date.now();
      void notifications.reschedule(ID, [
        {
          id: ID,
          title: t('phone.tripLost.title'),
          body: t('phone.tripLost.body'),
          sound: true,
          vibrate: true,
          inMilliseconds: LONGEST_SILENCE_MS,
        },
      ]);
    },

    callOff() {
      postponedAt = -Infinity;
      void notifications.reschedule(ID, []);
    },
  };
}
