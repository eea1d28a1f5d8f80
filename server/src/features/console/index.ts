import type { Feature } from '../../feature';
import { serveConsole } from './routes';
import { forgetExpiredSessions } from './sessions';
import { createSite, type ConsoleParts } from './site';

export function createConsole(parts: ConsoleParts): Feature {
  const site = createSite(parts);

  return {
    routes: api => serveConsole(api, site),
    sweeps: [
      {
        name: 'forget_staff_sessions',
        cron: '47 2 * * *',
        run: now => forgetExpiredSessions(site, now),
      },
    ],
  };
}
