/** A private web view that fills its parent. */
export interface WebPageProps {
  url: string;
  title: string;
  /** The origin and path at which the page's job is done. */
  redirectUri: string;
  /** Called once, with the whole address. */
  onRedirect: (url: string) => void;
  /** Tells which host's page has loaded. */
  onLoaded: (host: string) => void;
  onLoadFailure: () => void;
}

/** Open while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  value: Date;
  /** The picker shows this zone's clock, whatever the phone's. */
  timeZone: string;
  minimum?: Date;
  maximum?: Date;
  minuteStep?: number;
  onPick: (value: Date) => void;
  onCancel: () => void;
}
