import type { z } from 'zod';

/** One API call. The server's routes, the app's client and /openapi.json all come from these. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI's form: `/stops/{id}/departures`. */
  path: string;
  summary: string;
  /** The app sends its token with `customer` calls only, so searches are linked to no one. */
  access: 'public' | 'customer';
  params?: z.ZodObject;
  /** Values travel as `String(value)`; see query.ts for the schemas that read them back. */
  query?: z.ZodObject;
  /** Keys are lower-case header names. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
  /** The status of a success, when it is not 200. */
  status?: 201 | 202;
}

export const REQUEST_PARTS = ['params', 'query', 'headers', 'body'] as const;

/** What a caller passes and a handler receives: only the parts that the endpoint declares. */
export type RequestOf<E extends Endpoint> = {
  [Part in keyof E & (typeof REQUEST_PARTS)[number]]: z.output<E[Part]>;
};

export type ResponseOf<E extends Endpoint> = z.output<E['response']>;

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

export interface HttpRequest {
  method: Endpoint['method'];
  /** Path and query, already escaped. */
  url: string;
  headers: Record<string, string>;
  body: unknown;
}

interface AnyRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: unknown;
}

export function toHttpRequest<E extends Endpoint>(call: E, request?: RequestOf<E>): HttpRequest {
  const { params = {}, query = {}, headers = {}, body } = (request ?? {}) as AnyRequest;
  const escape = (value: unknown): string => encodeURIComponent(String(value));

  const path = call.path.replace(/{(\w+)}/g, (_, name: string) => escape(params[name]));
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${escape(value)}`)
    .join('&');

  return { method: call.method, url: search ? `${path}?${search}` : path, headers, body };
}
