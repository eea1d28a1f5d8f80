import { act, fireEvent, screen } from '@testing-library/react-native';
import { toServerTime } from '../../mobile/src/store';
import { REDIRECT_URI, type Sharing } from '../api/handlers/sharing';
import { at, region } from '../fixtures';
import { between, link, stations } from '../fixtures/sharing';
import { renderApp, tap } from './renderApp';

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** The app of a signed-in customer with a working link, unless `has` says otherwise. */
export async function renderSharing({
  has,
  ...options
}: AppOptions & { has?: Partial<Sharing> } = {}) {
  const app = await renderApp({
    signedIn: true,
    ...options,
    prepare(api) {
      Object.assign(api.controls.sharing, structuredClone({ link, ...has }));
      return options.prepare?.(api);
    },
  });

  return {
    ...app,
    sharing: app.api.controls.sharing as Sharing,
    /** Each with its minutes from the start of the test. */
    reminders: () =>
      app.phone.state.scheduled.map(({ dueAt, notification }) => [
        Math.round((toServerTime(dueAt).getTime() - Date.parse(region.now)) / 60_000),
        notification.title,
      ]),
    openStation: (times = between('14:00', '17:00')) =>
      app.open('MobilityDetail', { stationId: stations.theaterplatz.id, ...times }),
  };
}

/** Rental times as the app writes them in a request. */
export function asSent(pickUp: string, back: string) {
  const [pickUpAt, returnAt] = [pickUp, back].map(time => new Date(at(time)).toISOString());
  return { pickUpAt, returnAt };
}

export async function pickTime(field: 'Pick up' | 'Return', time: string) {
  await tap(new RegExp(`^${field}:`));
  fireEvent(screen.getByTestId('date-time-picker'), 'pick', new Date(at(time)));
}

/** Ends the open consent page as the web view would. */
export async function leaveConsentPage(event: 'redirect' | 'loadFailure' = 'redirect') {
  const page = await screen.findByTestId('web-page');
  await act(async () => fireEvent(page, event, `${REDIRECT_URI}?code=abc&state=xyz`));
}
