import type { InboxMessage } from '../../../dev/server/inbox';
import { createApiClient, newEmail, newestCode, signInByMail } from '../../server/apiClient';

/** What a test does behind the rider's back: the dev panel's switches, and calls to the API. */
export function backstageOf(appUrl: string) {
  const apiUrl = `${appUrl}/api`;

  async function control(method: string, path: string, body?: unknown): Promise<any> {
    const response = await fetch(`${appUrl}/dev${path}`, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} /dev${path} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  const inbox = async (): Promise<InboxMessage[]> => (await control('GET', '/inbox')).messages;

  return {
    control,
    inbox,
    guest: createApiClient(apiUrl),
    signIn: (email = newEmail()) => signInByMail(apiUrl, email, inbox),
    codeFor: async (email: string) => newestCode(await inbox(), email),
    /** Also runs the jobs that are due then. */
    setClock: (now: string | Date) => control('PUT', '/clock', { now }),
    runJobs: () => control('POST', '/jobs'),
  };
}

export type Backstage = ReturnType<typeof backstageOf>;
