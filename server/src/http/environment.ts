import type { HttpBindings } from '@hono/node-server';
import type { Customer } from '../db/tables';

export interface HttpEnvironment {
  Bindings: HttpBindings;
  Variables: {
    /** Who is calling, as far as limits go. */
    client: string;
    /** Set on `customer` endpoints. */
    customer: Customer;
  };
}
