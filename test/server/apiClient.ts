import {
  accountApi,
  errorBodySchema,
  toHttpRequest,
  type Endpoint,
  type ErrorBody,
  type RequestOf,
  type ResponseOf,
  type User,
} from '@halto/contract';
import type { InboxMessage } from '../../dev/server/inbox';

export interface ApiClient {
  /** The answer, checked against the contract. Throws on a refusal. */
  call<E extends Endpoint>(endpoint: E, request?: RequestOf<E>): Promise<ResponseOf<E>>;
  /** The refusal. Throws on a success. */
  refusal<E extends Endpoint>(
    endpoint: E,
    request?: RequestOf<E>,
  ): Promise<ErrorBody & { status: number }>;
  send<E extends Endpoint>(endpoint: E, request?: RequestOf<E>): Promise<Response>;
}

export interface SignedInClient extends ApiClient {
  token: string;
  user: User;
}

export function createApiClient(
  apiUrl: string,
  extraHeaders: Record<string, string> = {},
): ApiClient {
  const send: ApiClient['send'] = (endpoint, request) => {
    const { method, url, headers, body } = toHttpRequest(endpoint, request);
    return fetch(apiUrl + url, {
      method,
      headers: { 'content-type': 'application/json', ...extraHeaders, ...headers },
      body: JSON.stringify(body),
    });
  };

  async function unexpected({ method, path }: Endpoint, response: Response): Promise<Error> {
    return new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  }

  return {
    send,
    async call(endpoint, request) {
      const response = await send(endpoint, request);
      if (!response.ok) throw await unexpected(endpoint, response);
      return endpoint.response.parse(await response.json()) as ResponseOf<typeof endpoint>;
    },
    async refusal(endpoint, request) {
      const response = await send(endpoint, request);
      if (response.ok) throw await unexpected(endpoint, response);
      return { status: response.status, ...errorBodySchema.parse(await response.json()) };
    },
  };
}

export function newestCode(messages: InboxMessage[], email: string): string {
  const mail = messages.find(({ to, subject }) => to === email && subject.endsWith('sign-in code'));
  const code = mail?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No sign-in code was mailed to ${email}.`);
  return code;
}

export function newEmail(): string {
  return `rider-${crypto.randomUUID().slice(0, 8)}@example.org`;
}

/** Signs in as a rider does, with the code from the mail. */
export async function signInByMail(
  apiUrl: string,
  email: string,
  readInbox: () => InboxMessage[] | Promise<InboxMessage[]>,
): Promise<SignedInClient> {
  const guest = createApiClient(apiUrl);
  await guest.call(accountApi.requestCode, { body: { email } });

  const code = newestCode(await readInbox(), email);
  const { token, user } = await guest.call(accountApi.signIn, { body: { email, code } });
  return { ...createApiClient(apiUrl, { authorization: `Bearer ${token}` }), token, user };
}
