import { instantSchema } from '@halto/contract';
import { Hono } from 'hono';
import { z } from 'zod';
import type { StandInOperator } from '../../../test/operator';
import { moveSchema, switchesSchema } from '../../../test/operator/switches';
import { TEST_CUSTOMER } from './customer';
import type { OperatorReport } from './report';

const time = instantSchema.transform(Date.parse);
const occupySchema = z.object({
  stationId: z.string(),
  carId: z.string().optional(),
  from: time,
  until: time,
});

function reportOn({ state }: StandInOperator): OperatorReport {
  const bookings = state.ledger
    .all()
    .filter(booking => booking.customerId)
    .map(({ id, car: { model }, from, until, ...booking }) => ({
      id,
      state: booking.state,
      car: `${model.make} ${model.model}`,
      from: new Date(from).toISOString(),
      until: new Date(until).toISOString(),
      reports: booking.reports?.map(report => report.comment) ?? [],
    }));
  return { switches: state.switches, customer: TEST_CUSTOMER, bookings };
}

export function operatorControls(operator: StandInOperator): Hono {
  const controls = new Hono();

  function control(method: string, path: string, act: (body: unknown) => void): void {
    controls.on(method, path, async context => {
      act(await context.req.json().catch(() => null));
      return context.json(reportOn(operator));
    });
  }

  controls.get('/', context => context.json(reportOn(operator)));
  control('PATCH', '/', body =>
    Object.assign(operator.state.switches, switchesSchema.partial().parse(body)),
  );
  control('POST', '/expire-links', () => operator.tokens.revoke());
  control('POST', '/cancel-bookings', () => operator.cancelBookings());
  control('POST', '/move-bookings', body =>
    operator.moveBookings(z.object({ move: moveSchema }).parse(body).move),
  );
  control('POST', '/occupy', body => {
    const { from, until, ...cars } = occupySchema.parse(body);
    operator.occupy(cars, { from, until });
  });

  return controls.onError((error, context) => {
    if (!(error instanceof z.ZodError)) throw error;
    return context.json({ message: z.prettifyError(error) }, 400);
  });
}
