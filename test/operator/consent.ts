import { linkedAccountsApi } from '@halto/contract';
import type { ApiClient } from '../server/apiClient';
import { COMPANY, type OperatorCustomer } from './company';

/** Goes through the operator's pages as a browser would, and gives the address that they lead to. */
export async function answerConsent(
  authorizationUrl: string,
  { email, password }: OperatorCustomer,
  answer: 'allow' | 'decline' = 'allow',
): Promise<string> {
  const { origin } = new URL(authorizationUrl);
  const cookies: string[] = [];

  async function visit(url: URL, form?: Record<string, string>): Promise<URL> {
    if (url.origin !== origin) return url;

    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: { cookie: cookies.join('; ') },
      redirect: 'manual',
    });
    await response.arrayBuffer();
    cookies.push(...response.headers.getSetCookie().map(cookie => cookie.split(';')[0]));

    const location = response.headers.get('location');
    return location ? visit(new URL(location, url)) : url;
  }

  const signInPage = await visit(new URL(authorizationUrl));
  const consentPage = await visit(signInPage, { email, password });
  return (await visit(consentPage, { answer })).href;
}

export async function startLink(rider: ApiClient): Promise<string> {
  const started = await rider.call(linkedAccountsApi.start, { body: { provider: COMPANY.id } });
  return started.authorizationUrl;
}

export async function linkAccount(rider: ApiClient, customer: OperatorCustomer): Promise<void> {
  const callbackUrl = await answerConsent(await startLink(rider), customer);
  await rider.call(linkedAccountsApi.complete, { body: { callbackUrl } });
}
