import { setTimeout as sleep } from 'node:timers/promises';
import type { InboxMessage } from '../../dev/server/inbox';
import { STAFF_EMAIL } from '../../dev/server/settings';
import { newestCode } from './apiClient';

interface ConsolePage {
  status: number;
  headers: Headers;
  html: string;
}

/** Gets a page of the console, or posts a form to it. */
export type Visit = (path: string, form?: Record<string, string>) => Promise<ConsolePage>;

export function visitConsole(apiUrl: string, headers: Record<string, string> = {}): Visit {
  return async (path, form) => {
    const response = await fetch(`${apiUrl}/console${path}`, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      headers: { 'sec-fetch-site': 'same-origin', ...headers },
      redirect: 'manual',
    });
    return { status: response.status, headers: response.headers, html: await response.text() };
  };
}

export async function signInAsStaff(
  apiUrl: string,
  readInbox: () => InboxMessage[] | Promise<InboxMessage[]>,
  email = STAFF_EMAIL,
): Promise<{ visit: Visit; cookie: string; answer: ConsolePage }> {
  const mailCount = async (): Promise<number> =>
    (await readInbox()).filter(({ to }) => to === email).length;
  const before = await mailCount();

  // The console answers first and mails afterwards.
  await visitConsole(apiUrl)('/sign-in/code', { email });
  while ((await mailCount()) === before) await sleep(10);

  const answer = await visitConsole(apiUrl)('/sign-in', {
    email,
    code: newestCode(await readInbox(), email),
  });
  const [cookie] = answer.headers.getSetCookie()[0].split(';');
  return { visit: visitConsole(apiUrl, { cookie }), cookie, answer };
}
