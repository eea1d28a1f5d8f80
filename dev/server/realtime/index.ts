import { listen, type Clock } from '@halto/server';
import { Hono } from 'hono';
import { DEMO_FEED_ID } from '../../demo-region/landmarks';
import type { StandIn } from '../standIn';
import { trafficControls } from './controls';
import { feedResponse } from './messages';
import { Traffic } from './Traffic';

/** Serves GTFS-Realtime for the demo region, by the development clock. */
export async function startLiveSimulator({ clock }: { clock: Clock }): Promise<StandIn> {
  const traffic = new Traffic();

  const feeds = new Hono()
    .use(async (context, next) => (traffic.state === 'down' ? context.body(null, 503) : next()))
    .get('/trip-updates.pb', () => feedResponse(traffic.tripUpdates(clock.now()), clock.now()))
    .get('/alerts.pb', () => feedResponse(traffic.alerts(), clock.now()));
  const { url, close } = await listen(feeds.fetch, { host: '127.0.0.1', port: 0 });

  const realtime = ['trip-updates', 'alerts'].map(name => ({
    feed: DEMO_FEED_ID,
    url: `${url}/${name}.pb`,
  }));
  return {
    controls: trafficControls(traffic, clock),
    feeds: { realtime },
    reset: () => traffic.reset(),
    close,
  };
}
