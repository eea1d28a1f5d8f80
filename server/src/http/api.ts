import { errorBodySchema, type Endpoint, type RequestOf, type ResponseOf } from '@halto/contract';
import type { OpenAPIHono, RouteConfig } from '@hono/zod-openapi';
import type { Context, MiddlewareHandler } from 'hono';
import type { Customer } from '../db/tables';
import type { HttpEnvironment } from './environment';

export type HttpContext = Context<HttpEnvironment>;

/** The parsed request, with the signed-in customer if the endpoint needs one. */
export type Call<E extends Endpoint> = RequestOf<E> &
  (E['access'] extends 'customer' ? { customer: Customer } : unknown);

/** A handler may give a finished Response, to pass on JSON that a worker thread wrote. */
type Answer<E extends Endpoint> = ResponseOf<E> | Response;

export interface Api {
  serve<E extends Endpoint>(
    endpoint: E,
    handle: (call: Call<E>, context: HttpContext) => Answer<E> | Promise<Answer<E>>,
  ): void;
  /** For what is no JSON call: the console and the link's callback page. */
  pages: OpenAPIHono<HttpEnvironment>;
}

function routeOf(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, params, query, headers, body, response, status = 200 } = endpoint;

  return {
    method,
    path,
    summary,
    security: endpoint.access === 'customer' ? [{ bearer: [] }] : [],
    request: {
      params,
      query,
      headers,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: {
      [status]: { description: summary, content: { 'application/json': { schema: response } } },
      default: {
        description: 'A refusal',
        content: { 'application/json': { schema: errorBodySchema } },
      },
    },
  };
}

type ParsedParts = { out: Record<'param' | 'query' | 'header' | 'json', object> };

export function createApi(
  http: OpenAPIHono<HttpEnvironment>,
  requireCustomer: MiddlewareHandler<HttpEnvironment>,
): Api {
  http.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });

  return {
    pages: http,
    serve(endpoint, handle) {
      const middleware = endpoint.access === 'customer' ? [requireCustomer] : [];
      const route: RouteConfig = { ...routeOf(endpoint), middleware };

      async function respond(
        context: Context<HttpEnvironment, string, ParsedParts>,
      ): Promise<Response> {
        const call: unknown = {
          params: context.req.valid('param'),
          query: context.req.valid('query'),
          headers: context.req.valid('header'),
          body: context.req.valid('json'),
          customer: context.var.customer,
        };
        const answer = await handle(call as Call<typeof endpoint>, context);
        return answer instanceof Response
          ? answer
          : context.json(answer as object, endpoint.status ?? 200);
      }

      // Hono types a handler by its literal route; here the endpoint's own types do that job.
      http.openapi(route, respond as never);
    },
  };
}
