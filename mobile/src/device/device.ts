import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { LocationService } from './location';
import type { MapProps } from './map';
import type { Notifications, Push, Speech } from './signals';
import type { DateTimePickerProps, WebPageProps } from './views';

/** Holds the session token. */
export interface Keystore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

/** Everything that differs between a phone, the browser and a test. An entry point hands it in. */
export interface Device {
  /** Null when the build has no maps key. */
  Map: ComponentType<MapProps> | null;
  WebPage: ComponentType<WebPageProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The rider's languages, such as "de-AT", the favourite first. */
  languages(): readonly string[];
  location: LocationService;
  keystore: Keystore;
  speech: Speech;
  notifications: Notifications;
  vibrate(): void;
  /** Reports the connection's state now and at each change. Returns a function that stops it. */
  watchConnection(listener: (online: boolean) => void): () => void;
  /** Opens an https or tel address outside the app. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Offers the text in the phone's share sheet. */
  share(text: string): Promise<void>;
  /** Null when the publisher has handed none in. */
  billing: Billing | null;
  push: Push | null;
}
