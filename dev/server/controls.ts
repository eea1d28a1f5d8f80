import { instantSchema } from '@halto/contract';
import type { App } from '@halto/server';
import { Hono } from 'hono';
import { z } from 'zod';
import type { SettableClock } from './clock';
import type { Inbox } from './inbox';
import { mapRoutes } from './map';
import { runDueJobs } from './runDueJobs';
import type { StandIn } from './standIn';

interface ControlDeps {
  app: App;
  clock: SettableClock;
  inbox: Inbox;
  demo: boolean;
  /** Each one's controls appear under /dev/<name>. */
  standIns: Record<string, StandIn>;
}

const clockSchema = z.object({ now: instantSchema });

export async function refreshFeeds({ features }: App): Promise<void> {
  await Promise.all([features.realtime.refresh(), features.stations.refresh()]);
}

/** What the dev panel and the acceptance tests steer. It listens apart from the API. */
export function createControls({ app, clock, inbox, demo, standIns }: ControlDeps): Hono {
  const { publicUrl, regionDir, staffEmails } = app.services.settings;
  const controls = new Hono().basePath('/dev');

  // A switch takes effect at once, and not at the server's next poll.
  controls.on(['POST', 'PUT', 'PATCH', 'DELETE'], '*', async (_, next) => {
    await next();
    await refreshFeeds(app);
  });

  controls.get('/info', context =>
    context.json({ demo, staffEmail: staffEmails[0] ?? null, consoleUrl: `${publicUrl}/console` }),
  );
  controls.get('/inbox', context => context.json({ messages: inbox.messages }));
  controls.get('/clock', context => context.json({ now: clock.now() }));

  controls.put('/clock', async context => {
    const wanted = clockSchema.safeParse(await context.req.json().catch(() => null));
    if (!wanted.success) return context.json({ message: z.prettifyError(wanted.error) }, 400);

    clock.set(wanted.data.now);
    await runDueJobs(app);
    return context.json({ now: clock.now() });
  });

  controls.post('/jobs', async context => {
    await runDueJobs(app);
    return context.json({});
  });

  controls.route('/map', mapRoutes(regionDir));
  for (const [name, standIn] of Object.entries(standIns))
    controls.route(`/${name}`, standIn.controls);
  return controls;
}
