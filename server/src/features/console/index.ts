import type { Feature } from '../../feature';
import { serveConsole } from './routes';
import { forgetExpiredSessions } from './sessions';
import { createSite, type ConsoleDeps } from './site';

export function createConsole(deps: ConsoleDeps): Feature {
  const site = createSite(deps);

  return {
    routes: api => serveConsole(api, site),
    cronJobs: [
      {
        name: 'forget_staff_sessions',
        cron: '47 2 * * *',
        run: now => forgetExpiredSessions(site, now),
      },
    ],
  };
}
