import { act, fireEvent, screen } from '@testing-library/react-native';
import type { LocalNotification } from '../../mobile/src/device';
import { REDIRECT_URI, type Sharing } from '../api/handlers/sharing';
import { at } from '../fixtures';
import { between, link, stations } from '../fixtures/sharing';
import { renderApp, tap } from './renderApp';

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** The app of a signed-in customer with a working link, unless `has` says otherwise. */
export async function renderSharing({
  has,
  ...options
}: AppOptions & { has?: Partial<Sharing> } = {}) {
  const scheduled = new Map<string, LocalNotification & { inMinutes: number }>();
  const permission = {
    granted: options.phone?.allowsWhenAsked ?? true,
    exactAlarms: options.phone?.exactAlarms ?? true,
  };

  const app = await renderApp({
    signedIn: true,
    ...options,
    device: {
      notifications: {
        hasPermission: async () => permission.granted,
        requestPermission: async () => permission.granted,
        isPunctual: async () => permission.exactAlarms,
        openAlarmSettings: async () => void (permission.exactAlarms = true),
        show: async () => {},
        async schedule(notification, delay) {
          scheduled.set(notification.id, {
            ...notification,
            inMinutes: Math.round(delay / 60_000),
          });
        },
        async cancel(prefix) {
          for (const id of scheduled.keys()) if (id.startsWith(prefix)) scheduled.delete(id);
        },
      },
    },
    prepare(api) {
      Object.assign(api.controls.sharing, structuredClone({ link, ...has }));
      return options.prepare?.(api);
    },
  });

  return {
    ...app,
    permission,
    sharing: app.api.controls.sharing as Sharing,
    reminders: () => [...scheduled.values()].map(({ inMinutes, title }) => [inMinutes, title]),
    openStation: (times = between('14:00', '17:00')) =>
      app.open('MobilityDetail', { stationId: stations.theaterplatz.id, ...times }),
  };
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
