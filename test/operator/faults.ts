import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import type { Context, MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Exchange, Fault, OperatorEnvironment, OperatorState, Step } from './state';

type OperatorContext = Context<OperatorEnvironment>;

const SLOW_MS = 2500;
const EXCHANGES_KEPT = 1000;

function switchedEffect(
  { switches }: OperatorState,
  step: Step,
  when: Fault['when'],
): Fault['effect'] | null {
  if (when === 'before')
    return ({ up: null, slow: null, hanging: 'hang', down: 503 } as const)[switches.service];
  if (step !== 'commit' || switches.commitReply === 'sent') return null;

  if (switches.commitReply === 'droppedThenDown') switches.service = 'down';
  return 'drop';
}

function takeEffect(
  state: OperatorState,
  call: Exchange,
  when: Fault['when'],
): Fault['effect'] | null {
  const fault = state.faults.find(
    ({ step, times = 1, customerId = call.customerId, ...planned }) =>
      step === call.step && planned.when === when && times > 0 && customerId === call.customerId,
  );
  if (!fault) return switchedEffect(state, call.step, when);

  fault.times = (fault.times ?? 1) - 1;
  return fault.effect;
}

async function applyEffect(
  context: OperatorContext,
  effect: Fault['effect'] | null,
): Promise<Response | null> {
  if (typeof effect === 'number') return context.json({ title: 'Not now', status: effect }, effect);
  if (typeof effect !== 'string') {
    effect?.();
    return null;
  }

  const { outgoing } = context.env;
  if (effect === 'hang' && !outgoing.closed) await once(outgoing, 'close');
  outgoing.destroy();
  return RESPONSE_ALREADY_SENT;
}

async function recordCall(
  state: OperatorState,
  context: OperatorContext,
  routeStep: Step,
): Promise<Exchange> {
  const isJson = context.req.header('content-type') === 'application/json';
  const body = isJson ? await context.req.json() : undefined;

  const call: Exchange = {
    // COMMIT and CANCEL share a route.
    step: body?.operation === 'CANCEL' ? 'cancel' : routeStep,
    customerId: context.var.customerId,
    method: context.req.method,
    route: routePath(context)
      .replace(/^\/tomp/, '')
      .replace(':id', '{id}'),
    headers: context.req.header(),
    body,
  };
  if (state.exchanges.push(call) > EXCHANGES_KEPT) state.exchanges.shift();
  return call;
}

/** Notes each call, and makes it go wrong as the switches and the planned faults say. */
export function injectFaults(
  state: OperatorState,
  step: Step,
): MiddlewareHandler<OperatorEnvironment> {
  return async (context, next) => {
    const call = await recordCall(state, context, step);
    if (state.switches.service === 'slow') await sleep(SLOW_MS);

    const early = await applyEffect(context, takeEffect(state, call, 'before'));
    if (early) return early;

    const started = performance.now();
    await next();
    call.milliseconds = performance.now() - started;

    // oidc-provider answers by itself.
    if (context.env.outgoing.headersSent) return;
    call.status = context.res.status;
    call.answer = await context.res
      .clone()
      .json()
      .catch(() => undefined);

    const late = await applyEffect(context, takeEffect(state, call, 'after'));
    if (late) context.res = late;
  };
}
