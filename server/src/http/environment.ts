import type { Language } from '@halto/contract';
import type { HttpBindings } from '@hono/node-server';
import type { Customer } from '../db/tables';

export interface HttpEnvironment {
  Bindings: HttpBindings;
  Variables: {
    /** Who is calling, as far as limits go. */
    client: string;
    /** Null when the request names none. */
    language: Language | null;
    /** Set on `customer` endpoints. */
    customer: Customer;
  };
}
