import type { Clock } from '@halto/server';
import { Hono } from 'hono';
import { z } from 'zod';
import { DEMO_FEED_ID } from '../../demo-region/landmarks';
import { STOPS } from '../../demo-region/network/stops';
import { TRIPS } from '../../demo-region/network/trips';
import { TRAFFIC_STATES, type SimulatorStatus } from './controlTypes';
import type { Traffic } from './Traffic';

const stateSchema = z.strictObject({ state: z.enum(TRAFFIC_STATES) });
const changeSchema = z.strictObject({
  delayMinutes: z.int().min(-30).max(240).default(0),
  cancelled: z.boolean().default(false),
});

const stops = STOPS.map(({ id, name }) => ({ id, name })).sort((a, b) =>
  a.name.localeCompare(b.name),
);

export function trafficControls(traffic: Traffic, clock: Clock): Hono {
  const controls = new Hono();

  controls.get('/', context =>
    context.json({ state: traffic.state, stops } satisfies SimulatorStatus),
  );

  controls.put('/', async context => {
    traffic.state = stateSchema.parse(await context.req.json()).state;
    return context.json({});
  });

  controls.get('/stops/:id/runs', context =>
    context.json({ runs: traffic.upcomingAt(context.req.param('id'), clock.now()) }),
  );

  controls.put('/runs/:id', async context => {
    const tripId = context.req.param('id');
    const trip = TRIPS.find(({ id }) => `${DEMO_FEED_ID}:${id}` === tripId);
    if (!trip) return context.json({ message: `The demo region has no trip ${tripId}.` }, 404);

    traffic.change(trip, changeSchema.parse(await context.req.json()));
    return context.json({});
  });

  return controls.onError((error, context) => {
    if (error instanceof SyntaxError)
      return context.json({ message: 'The body is not JSON.' }, 400);
    if (error instanceof z.ZodError) return context.json({ message: z.prettifyError(error) }, 400);
    throw error;
  });
}
