export interface Speech {
  /** Queues behind what is being said. Never rejects: a phone with no voice stays silent. */
  speak(text: string): Promise<void>;
  stop(): void;
}

export interface LocalNotification {
  /** A notification with the same id replaces this one, whether shown or scheduled. */
  id: string;
  title: string;
  body: string;
  sound: boolean;
  vibrate: boolean;
}

export interface ScheduledNotification extends LocalNotification {
  /** A delay and no instant, since the phone's clock may differ from the server's. */
  inMilliseconds: number;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** False while Android may put scheduled notifications off, as it does by default from 14 on. */
  canScheduleExactAlarms(): Promise<boolean>;
  /** Opens the system's switch for that. */
  openAlarmSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Makes these the only scheduled notifications whose id starts with `idPrefix`. */
  reschedule(idPrefix: string, notifications: ScheduledNotification[]): Promise<void>;
  /** Takes those that were shown off the lock screen and the list. */
  clearShown(): Promise<void>;
}

interface PushMessage {
  title: string;
  body: string;
}

export interface Push {
  requestPermission(): Promise<boolean>;
  register(): Promise<void>;
  show(message: PushMessage): Promise<void>;
}
