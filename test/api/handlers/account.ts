import { accountApi } from '@halto/contract';
import { randomInt, randomUUID } from 'node:crypto';
import { rider } from '../../fixtures';
import type { StandIn } from '../standIn';

export function install({ on, sessions }: StandIn): { mailedCodes: Map<string, string> } {
  const mailedCodes = new Map<string, string>();

  on(accountApi.requestCode, ({ body }) => {
    mailedCodes.set(body.email, String(randomInt(100_000, 1_000_000)));
    return {};
  });

  on(accountApi.signIn, () => {
    const user = { ...rider };
    const token = randomUUID();
    sessions.set(token, user);
    return { token, user };
  });

  on(accountApi.signOut, (_, user) => {
    for (const [token, owner] of sessions) if (owner === user) sessions.delete(token);
    return {};
  });

  on(accountApi.read, (_, user) => user);
  on(accountApi.update, ({ body }, user) => Object.assign(user, body));

  return { mailedCodes };
}
