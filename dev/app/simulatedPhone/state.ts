import type { Point } from '@halto/contract';
import type { LocalNotification, LocationPermission, Position } from '../../../mobile/src/device';

export const PHONE_STORAGE_KEY = 'halto-dev-phone';

export interface PhoneEvent {
  kind: 'spoke' | 'vibrated' | 'notified' | 'opened' | 'shared';
  text: string;
  notification?: LocalNotification;
}

export interface PhoneState {
  /** Null until the page has put the phone at its starting point. */
  position: Position | null;
  /** Tells when the server has been started on another region. */
  startPoint: Point | null;
  /** False is a tunnel: no position reaches the app. */
  hasFix: boolean;
  locationPermission: LocationPermission;
  notificationPermission: 'undetermined' | 'denied' | 'granted';
  /** Android's permission to show a scheduled notification on the minute. */
  exactAlarms: boolean;
  /** How the rider answers the system's permission prompts. */
  allowsWhenAsked: boolean;
  language: string;
  scheme: 'system' | 'light' | 'dark';
  online: boolean;
  hasMapsKey: boolean;
  tilesFail: boolean;
  speaksAloud: boolean;
  /** The keystore's content. */
  token: string | null;
  /** Each increase sends the app to the background and brings it back. */
  returnsToFront: number;
  scheduled: { notification: LocalNotification; dueAt: number }[];
  /** Oldest first. */
  log: PhoneEvent[];
}

export const newPhone: PhoneState = {
  position: null,
  startPoint: null,
  hasFix: true,
  locationPermission: 'whileUsing',
  notificationPermission: 'undetermined',
  exactAlarms: true,
  allowsWhenAsked: true,
  language: 'en',
  scheme: 'system',
  online: true,
  hasMapsKey: true,
  tilesFail: false,
  speaksAloud: false,
  token: null,
  returnsToFront: 0,
  scheduled: [],
  log: [],
};

export type Move = Point & Partial<Position>;

/** A good fix of a phone at rest, unless the move says otherwise. */
export function positionAfter(move: Move, now: number): Position {
  const { lat, lon, accuracyMetres = 10, metresPerSecond = 0, timestamp = now } = move;
  return { lat, lon, accuracyMetres, metresPerSecond, timestamp };
}
