import type { Endpoint, RequestOf, ResponseOf, User } from '@halto/contract';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** Thrown by a handler to answer with an error body. */
export class Refusal extends Error {
  readonly status: ContentfulStatusCode;
  readonly code: string;

  constructor(status: ContentfulStatusCode, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function found<Item>(item: Item | undefined): Item {
  if (!item) throw new Refusal(404, 'not_found', 'This was not found.');
  return item;
}

export type Handler<E extends Endpoint> = (
  request: RequestOf<E>,
  user: E['access'] extends 'customer' ? User : null,
) => ResponseOf<E> | Promise<ResponseOf<E>>;

/** What a file in handlers/ builds on. */
export interface StandIn {
  /** A later handler replaces an earlier one, so a test can put in its own. */
  on<E extends Endpoint>(endpoint: E, handler: Handler<E>): void;
  now(): Date;
  /** The signed-in customers, by token. */
  sessions: Map<string, User>;
}
