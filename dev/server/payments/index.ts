import type { Clock, PaymentProvider } from '@halto/server';
import { Hono } from 'hono';
import type { StandIn } from '../standIn';

export function createLocalPayments(parts: {
  clock: Clock;
}): StandIn & { provider: PaymentProvider } {
  void parts;
  return { controls: new Hono(), reset() {}, provider: {} };
}
